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
  await pressButton(page, 'homelab, Offline');
  await expect(page.getByText('Connection refused')).toBeVisible();
  await captureScreen(page, 'connection-refused');
  await pressButton(page, 'Back');

  await pressButton(page, 'train-01, Offline');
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
  await pressButton(page, 'Reconnect');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'host-key-changed');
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
