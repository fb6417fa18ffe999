import { generateOpenSshKey, PASSPHRASE } from '../support/keyFixtures';
import { expect, pressButton, test } from '../support/previewTest';

test('acceptance check 4: an installed Ed25519 key signs in without a password', async ({
  page,
  startServer,
  openApp,
}) => {
  await openApp([(await startServer()).login]);
  await pressButton(page, 'Keys');
  await pressButton(page, 'Create key');
  await page.getByLabel('Key name').fill('phone');
  await pressButton(page, 'Create');
  await pressButton(page, 'Install on server');
  await pressButton(page, 'train-01');
  await pressButton(page, 'Trust');
  await pressButton(page, 'Use this key');

  await pressButton(page, 'train-01');
  await expect(page.getByRole('button', { name: 'Key, phone · Ed25519' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Forget the saved password' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Edit server' })).toBeHidden();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'train-01, Not connected');
  await expect(page.getByLabel('Status: Connected').filter({ visible: true }).last()).toBeVisible();
});

test('unlocks an encrypted key file in the key derivation page', async ({ page, openApp }) => {
  const keyPair = generateOpenSshKey(PASSPHRASE);
  await openApp();
  await pressButton(page, 'Keys');
  await pressButton(page, 'Import key');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose key file');
  await (
    await fileChooser
  ).setFiles({ name: 'id_ed25519', mimeType: 'text/plain', buffer: Buffer.from(keyPair.private) });
  await page.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE);
  await pressButton(page, 'Unlock');
  await expect(page.getByText(keyPair.public)).toBeVisible();
});
