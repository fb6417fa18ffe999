import { createHash } from 'node:crypto';

import type { DemoServer } from '../../dev/demo-server/startDemoServer';
import { connectToServer, expect, pressButton, test } from '../support/previewTest';
import { expectTerminalText, waitForPrompt } from '../support/terminalPage';

function getFingerprint(server: DemoServer): string {
  const keyBlob = Buffer.from(server.getPublicHostKey().split(' ')[1], 'base64');
  return `SHA256:${createHash('sha256').update(keyBlob).digest('base64').replace(/=+$/, '')}`;
}

test('acceptance check 1: a fresh install shows the empty state with Add and Import', async ({
  page,
  openApp,
}) => {
  await openApp();
  await expect(page.getByText('Add your first server')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add server' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import from ssh_config' })).toBeVisible();
});

test.describe('acceptance check 2: a new profile', () => {
  let server: DemoServer;

  test.beforeEach(async ({ page, openApp, startServer }) => {
    server = await startServer({ workloads: 'none' });
    const { username, host, port, password } = server.login;
    await openApp();
    await pressButton(page, 'Add server');
    await page.getByLabel('Host', { exact: true }).fill(`ssh -p ${port} ${username}@${host}`);
    await page.getByRole('textbox', { name: 'Password' }).fill(password);
    await pressButton(page, 'Save');
    await pressButton(page, `${host}, Not connected`);
  });

  test('shows the fingerprint before it connects', async ({ page }) => {
    await expect(page.getByText(getFingerprint(server))).toBeVisible();
  });

  test('shows a shell prompt after Trust', async ({ page }) => {
    await pressButton(page, 'Trust');
    await expectTerminalText(page, 'ml@train-01:~$');
  });

  test('is listed in Trusted hosts after Trust', async ({ page }) => {
    await pressButton(page, 'Trust');
    await waitForPrompt(page);
    await pressButton(page, 'Back');
    await pressButton(page, 'Settings');
    await pressButton(page, /^Trusted hosts/);
    const { host, port } = server.login;
    await expect(page.getByRole('button', { name: `Remove ${host}:${port}` })).toBeVisible();
    await expect(page.getByText(getFingerprint(server))).toBeVisible();
  });
});

test('acceptance check 3: a changed host key blocks until Replace is confirmed', async ({
  page,
  openApp,
  startServer,
}) => {
  const server = await startServer({ workloads: 'none' });
  const oldFingerprint = getFingerprint(server);
  await openApp([server.login]);
  await connectToServer(page);
  server.replaceHostKey();
  server.dropConnections();

  await expect(page.getByText('Host key changed')).toBeVisible();
  await pressButton(page, 'Reconnect');
  await expect(page.getByText(oldFingerprint)).toBeVisible();
  await expect(page.getByText(getFingerprint(server))).toBeVisible();
  await pressButton(page, 'Replace');
  await expect(page.getByLabel('Status: Verifying').last()).toBeVisible();
  await pressButton(page, 'Replace key');
  await expect(page.getByLabel('Status: Connected').last()).toBeVisible();
});
