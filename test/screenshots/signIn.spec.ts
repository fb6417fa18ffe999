import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { SshKey } from '../../mobile/src/types/sshKey';
import { createUnsignedCertificate } from '../support/keyFixtures';
import { connectToServer, expect, pressButton, test } from '../support/previewTest';
import { captureScreen } from '../support/screenshots';
import { startOpenSsh, type SshDaemon, type SshDaemonOptions } from '../support/startSshDaemon';

let daemon: SshDaemon;
test.afterEach(() => daemon.stop());

/** Without forwarding, discovery cannot reach the other listeners of the test machine. */
async function startDaemon(options: SshDaemonOptions = {}) {
  daemon = await startOpenSsh({ ...options, configLines: ['AllowTcpForwarding no'] });
  return { ...daemon.login, name: 'train-01' };
}

function createKey(page: Page, name: string) {
  return page.evaluate<SshKey>(
    `runtime.keys.createKey({ name: '${name}', type: 'ed25519', bits: 256, comment: 'me@phone' })`,
  );
}

async function captureAt(page: Page, text: string, name: string): Promise<void> {
  await page.getByText(text).last().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test('a push approval', async ({ page, openApp }) => {
  const pamLines = ['auth required pam_exec.so quiet /bin/sleep 15'];
  await openApp([await startDaemon({ pamLines })]);
  await pressButton(page, 'train-01, Not connected');
  await pressButton(page, 'Trust');
  await captureAt(page, 'approve that now', 'sign-in-push');
});

test('a session that is slow to start', async ({ page, openApp }) => {
  const pamLines = [
    'auth required pam_permit.so',
    'account required pam_permit.so',
    'session required pam_exec.so quiet /bin/sleep 15',
  ];
  await openApp([await startDaemon({ pamLines })]);
  await pressButton(page, 'train-01, Not connected');
  await pressButton(page, 'Trust');
  await captureAt(page, 'start the session', 'sign-in-session-start');
});

test('agent forwarding and certificates', async ({ page, openApp }) => {
  await openApp([await startDaemon()]);
  const key = await createKey(page, 'GitHub');
  await createKey(page, 'Lab cluster');
  writeFileSync(path.join(daemon.homeDirectory, 'key.pub'), key.publicKey);
  await pressButton(page, 'Actions for train-01');
  await pressButton(page, 'Edit');
  await page.getByRole('switch', { name: 'Agent forwarding' }).click();
  await page.getByRole('checkbox', { name: 'GitHub' }).click();
  await captureAt(page, 'Each use asks you first', 'editor-agent');
  await pressButton(page, 'Save');
  await connectToServer(page);
  await page.evaluate(`runtime.windows.openPaneGroup(runtime.profiles.store.getState()[0].id, 'main')
    .getFocusedPane().sendInput('ssh-keygen -Y sign -n git -f key.pub key.pub\\r')`);
  await captureAt(page, 'Allow once', 'agent-request');
  await pressButton(page, 'Allow once');
  await expect.poll(() => existsSync(path.join(daemon.homeDirectory, 'key.pub.sig'))).toBe(true);

  await page.evaluate(`(async () => {
    const [key] = runtime.keys.store.getState();
    const [session] = runtime.sessions.getSessions();
    await runtime.keys.attachCertificate(key, '${createUnsignedCertificate(key, 1_790_000_000)}');
    await runtime.profiles.updateProfile(session.profileId, { authType: 'key', keyId: key.id });
    session.disconnect();
    await session.connect();
  })()`);
  await captureAt(page, 'Certificate expired', 'session-key-remedies');
  await pressButton(page, 'Replace certificate');
  await captureScreen(page, 'certificate-sheet');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, 'Keys');
  await pressButton(page, /^GitHub/);
  await captureAt(page, 'Remove certificate', 'keys-certificate');
});
