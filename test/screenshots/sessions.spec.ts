import { findFreePort } from '../../dev/network';
import { connectToServer, expect, pressButton, test } from '../support/previewTest';
import { captureScreen } from '../support/screenshots';

test('first launch and the server editor', async ({ page, openApp }) => {
  await openApp();
  await captureScreen(page, 'sessions-empty', [320, 390, 820, 1366]);
  await pressButton(page, 'Add server');
  await captureScreen(page, 'editor', [320, 390, 820]);
  await page.getByLabel('Port', { exact: true }).fill('70000');
  await pressButton(page, 'Save');
  await expect(page.getByText('Use a number from 1 to 65535')).toBeVisible();
  await captureScreen(page, 'editor-invalid');
});

test('connection states', async ({ page, openApp, startServer }) => {
  const server = await startServer();
  const offlineLogin = { ...server.login, name: 'homelab', port: await findFreePort() };
  await openApp([{ ...server.login, password: '' }, offlineLogin]);
  await pressButton(page, 'homelab, Not connected');
  await expect(page.getByText('Connection refused')).toBeVisible();
  await captureScreen(page, 'connection-refused');
  await pressButton(page, 'Details');
  await captureScreen(page, 'connection-details');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, 'train-01, Not connected');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'host-key-new');
  await pressButton(page, 'Trust');
  await page.getByLabel('Password', { exact: true }).fill(server.login.password);
  await captureScreen(page, 'password-prompt');
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('tab', { name: 'Terminal' })).toBeVisible();

  server.replaceHostKey();
  server.dropConnections();
  await expect(page.getByRole('button', { name: 'Reconnect' })).toBeVisible();
  await captureScreen(page, 'disconnected');
  await pressButton(page, /Details$/);
  await captureScreen(page, 'connection-details-lost');
  await pressButton(page, 'Close');
  await pressButton(page, 'Reconnect');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'host-key-changed');
});

test('the diagnostic log', async ({ page, openApp, startServer }) => {
  const server = await startServer({ workloads: 'none' });
  await openApp([server.login, { ...server.login, name: 'homelab', port: await findFreePort() }]);
  await connectToServer(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'homelab, Not connected');
  await expect(page.getByText('Connection refused')).toBeVisible();
  for (const name of ['Back', 'Settings', /^About/, 'Diagnostic log'])
    await pressButton(page, name);
  await captureScreen(page, 'diagnostic-log', [320, 390, 820]);
});

test('key recovery', async ({ page, openApp, startServer }) => {
  await openApp([{ ...(await startServer({ workloads: 'none' })).login, password: '' }]);
  await page.evaluate(
    `runtime.profiles.updateProfile(runtime.profiles.store.getState()[0].id, { authType: 'key' })`,
  );
  await pressButton(page, 'train-01, Not connected');
  await captureScreen(page, 'connection-key-missing');
  await pressButton(page, 'Choose a key');
  await captureScreen(page, 'connection-key-choice');
  await pressButton(page, 'Create a key');
  await pressButton(page, 'Create');
  await pressButton(page, 'Trust');
  await expect(page.getByText('Key rejected')).toBeVisible();
  await captureScreen(page, 'connection-key-rejected');
  await pressButton(page, 'Install key with password');
  for (const password of ['wrong-1', 'wrong-2', 'wrong-3']) {
    await expect(page.getByLabel('Password', { exact: true })).toHaveValue('');
    await page.getByLabel('Password', { exact: true }).fill(password);
    await pressButton(page, 'Sign in');
  }
  await expect(page.getByText('Could not set up')).toBeVisible();
  await captureScreen(page, 'connection-key-install-failed');
});

test('server list', async ({ page, openApp, startServer }) => {
  const { login } = await startServer();
  await openApp([login, { ...login, name: 'a-very-long-server-name-in-the-basement-rack' }]);
  await connectToServer(page);
  await pressButton(page, 'Back');
  await captureScreen(page, 'sessions');
  await pressButton(page, 'Actions for train-01');
  await captureScreen(page, 'profile-menu');
});

test('unreadable storage', async ({ page, openApp }) => {
  await openApp();
  await page.evaluate(`runtime.adapters.storage.setItem('profiles', 'corrupt')`);
  await page.reload();
  await expect(page.getByText('Could not read your servers')).toBeVisible();
  await captureScreen(page, 'storage-error');
  await pressButton(page, 'Diagnostic log');
  await captureScreen(page, 'storage-error-log');
});
