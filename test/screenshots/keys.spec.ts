import type { Page } from '@playwright/test';

import { generateOpenSshKey, PASSPHRASE } from '../support/keyFixtures';
import { expect, pressButton, test } from '../support/previewTest';
import { captureScreen } from '../support/screenshots';

const SSH_CONFIG = `Include ~/.orbstack/ssh/config
Host bastion
  HostName edge.lab.example
  User ops
Host h100-01 h100-02
  HostName %h.cluster.internal
  User ml
  ProxyJump bastion
  IdentityFile ~/.ssh/id_cluster
Host homelab
  HostName 192.168.1.20
  LocalForward 8888 localhost:8888
  RemoteCommand tmux new -A -s main
  ForwardAgent yes
  CertificateFile ~/.ssh/homelab-cert.pub
Host cloud
  ProxyCommand cloudflared access ssh --hostname %h
`;

async function captureAt(page: Page, text: string, name: string): Promise<void> {
  await page.getByText(text).last().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test('keys', async ({ page, startServer, openApp }) => {
  const { login } = await startServer();
  await openApp([login, { ...login, name: 'offline', port: 1 }]);
  await pressButton(page, 'Keys');
  await captureScreen(page, 'keys-empty');
  await pressButton(page, 'Create key');
  await page.getByRole('radio', { name: 'ECDSA' }).click();
  await page.getByLabel('Key name').fill('My phone');
  await captureScreen(page, 'keys-create');
  await pressButton(page, 'Create');
  await pressButton(page, 'Install on server');
  await captureScreen(page, 'keys-install-choose');
  await pressButton(page, 'train-01');
  await captureAt(page, 'Signing in…', 'keys-install-host-key');
  await pressButton(page, 'Trust');
  await captureAt(page, 'Installed on train-01', 'keys-installed');
  await pressButton(page, 'Use this key');
  await captureScreen(page, 'keys-details', [320, 390, 820]);
  await pressButton(page, 'Export private key');
  await captureScreen(page, 'keys-export');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete key');
  await captureScreen(page, 'keys-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Install on server');
  await pressButton(page, 'offline');
  await captureAt(page, 'Could not set up', 'keys-install-failed');
  await pressButton(page, 'Back');

  const keyPair = generateOpenSshKey(PASSPHRASE);
  await pressButton(page, 'Import key');
  await page.getByLabel('Or paste the private key').fill(keyPair.public);
  await pressButton(page, 'Import pasted key');
  await captureScreen(page, 'keys-import-error');
  await page.getByLabel('Or paste the private key').fill(keyPair.private);
  await pressButton(page, 'Import pasted key');
  await page.getByLabel('Passphrase', { exact: true }).fill('wrong');
  await pressButton(page, 'Unlock');
  await captureAt(page, 'Wrong passphrase', 'keys-passphrase');
  await page.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE);
  await pressButton(page, 'Unlock');
  await expect(page.getByText(keyPair.public)).toBeVisible();
  await pressButton(page, 'Back');
  await captureScreen(page, 'keys-list', [320, 390, 820]);
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Trusted hosts/);
  await captureScreen(page, 'trusted-hosts');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'Actions for offline');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'editor-password');
  await page.getByLabel('Port', { exact: true }).fill('2222');
  await pressButton(page, 'Save');
  await captureAt(page, 'will not be used', 'editor-password-dropped');
  await pressButton(page, 'Save anyway');
  await page.evaluate(`runtime.secrets.deleteSecrets((name) => name.startsWith('key.'))`);
  await pressButton(page, 'Keys');
  await pressButton(page, /^My phone/);
  await captureAt(page, 'Backups do not carry', 'keys-not-on-device');
});

test('a pasted ssh command', async ({ page, openApp }) => {
  await openApp();
  await pressButton(page, 'Add server');
  await page
    .getByLabel('Host', { exact: true })
    .fill('ssh -p 40122 -J ops@edge.lab.example -L 8080:localhost:8080 -X root@10.0.4.7 htop');
  await page.getByLabel('Host', { exact: true }).blur();
  await captureAt(page, 'Use only the address', 'editor-pasted-command');
});

test('ssh_config import and the server editor', async ({ page, openApp }) => {
  await openApp();
  await pressButton(page, 'Import from ssh_config');
  await captureScreen(page, 'config-source');
  await page.getByLabel('ssh_config text').fill('Host *\n  ForwardX11 yes');
  await pressButton(page, 'Read hosts');
  await captureAt(page, 'No hosts were found', 'config-no-hosts');
  await page.getByLabel('ssh_config text').fill(SSH_CONFIG);
  await pressButton(page, 'Read hosts');
  await page.getByLabel('Username for hosts without one').fill('pat');
  await captureScreen(page, 'config-review', [320, 390, 820]);
  await captureAt(page, 'Only jump hosts', 'config-review-end');
  await pressButton(page, 'Import 4 hosts');

  await pressButton(page, 'Actions for h100-01');
  await pressButton(page, 'Edit');
  await page.getByRole('switch', { name: 'Require Face ID' }).click();
  await captureAt(page, 'This device →', 'editor-key-and-route');
  await pressButton(page, 'Save');
  await captureScreen(page, 'sessions-credentials');
  await page.evaluate('window.isBiometricMatch = false');
  await pressButton(page, 'Actions for h100-01');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'editor-protected');
  await pressButton(page, 'Back');
  await pressButton(page, 'Actions for bastion');
  await pressButton(page, 'Edit');
  await pressButton(page, 'Jump host, None');
  await pressButton(page, 'h100-02');
  await captureAt(page, 'Alert thresholds', 'editor-jump-loop');
});

test('app lock', async ({ page, openApp }) => {
  await openApp();
  await pressButton(page, 'Settings');
  await pressButton(page, /^Trusted hosts/);
  await captureScreen(page, 'trusted-hosts-empty');
  await pressButton(page, 'Back');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await captureAt(page, 'Lock on leaving', 'settings-security');
  await pressButton(page, /^Lock on leaving/);
  await captureScreen(page, 'settings-lock-delay');
  await page.evaluate(`dispatchEvent(new CustomEvent('stand-in:foreground', { detail: false }))`);
  await captureScreen(page, 'app-lock', [320, 390, 820]);
});
