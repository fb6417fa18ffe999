import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { selectEntries } from './filesPage';
import { expect, pressButton } from './previewTest';
import type { LinkProxy } from './startLinkProxy';
import type { SshDaemon } from './startSshDaemon';
import { expectTerminalText, runInTerminal, waitForPrompt } from './terminalPage';
import type { TrainingProject } from './trainingProject';

export const ROUND_TRIP_MS = 200;

/** From an empty Sessions screen: imports one host with its key, and forwards that key. */
export async function importHost(page: Page, name: string, daemon: SshDaemon, link: LinkProxy) {
  const configLines = [
    `Host ${name}`,
    `HostName ${daemon.login.host}`,
    `Port ${link.port}`,
    `User ${daemon.username}`,
    'IdentityFile ~/.ssh/id_ed25519',
    'ForwardAgent yes',
  ];
  await pressButton(page, 'Import from ssh_config');
  await page.getByLabel('ssh_config text').fill(configLines.join('\n  '));
  await pressButton(page, 'Read hosts');
  await pressButton(page, 'Import id_ed25519');
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox').fill(readFileSync(daemon.privateKeyFile, 'utf8'));
  await dialog.getByRole('button', { name: /^Import/ }).click();
  await page.getByRole('switch', { name: 'Agent forwarding' }).click();
  await page.getByRole('checkbox', { name: 'id_ed25519', exact: true }).click();
  await pressButton(page, 'Import 1 host');
}

/** From Sessions: Check all skips the new host, so the user connects to it. Ends in Free GPUs. */
export async function openFreeGpus(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Find a free GPU');
  await pressButton(page, 'Check all servers');
  await expect(page.getByText('No server was checked')).toBeVisible();
  await pressButton(page, name);
  await pressButton(page, 'Trust');
  await waitForPrompt(page);
  await pressButton(page, 'Back');
}

/** The phone suspends the app, and later ends it. Ends in Sessions, without a connection. */
export async function restartApp(page: Page, link: LinkProxy): Promise<void> {
  await page.evaluate(`dispatchEvent(new CustomEvent('stand-in:foreground', { detail: false }))`);
  link.cutConnections();
  await page.reload();
}

export async function openCurve(page: Page, jobName: string): Promise<void> {
  await pressButton(page, new RegExp(`^Job ${jobName}, `));
  await pressButton(page, 'Connect');
  await expect(page.getByLabel('loss chart')).toBeVisible();
}

/** Starts and ends on the screen of the crashed job. */
export async function readCrashLog(page: Page): Promise<void> {
  await pressButton(page, 'Open log here');
  await expect(page.getByText(/^Error \d+ of \d+$/)).toBeVisible();
  await expect(page.getByText(/\[Errno 28\]/).last()).toBeInViewport();
  await pressButton(page, 'Back');
}

/** Starts on a job's screen, and ends in the server's Files tab. */
export async function deleteCheckpoint(page: Page, project: TrainingProject): Promise<void> {
  await pressButton(page, 'Files');
  await expect(page.getByRole('button', { name: 'ckpt', exact: true })).toBeVisible();
  await pressButton(page, 'Server: options');
  await pressButton(page, 'What uses space');
  await pressButton(page, /^ckpt, \d/);
  // Rows are sorted again as each size arrives.
  await expect(page.getByRole('button', { name: /\.pt, \d/ })).toHaveCount(3);
  await selectEntries(page, ['step-1000.pt']);
  await pressButton(page, 'Delete');
  await expect(page.getByText(/^This frees /)).toBeVisible();
  await pressButton(page, 'Delete');
  await expect(page.getByRole('button', { name: /\.pt, \d/ })).toHaveCount(2);
  expect(existsSync(path.join(project.directory, 'ckpt/step-1000.pt'))).toBe(false);
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^ckpt, \d/ })).toBeVisible();
  await pressButton(page, 'Back');
}

/** In a pane whose directory is the project's. */
export async function pullProject(page: Page, paneNumber: number): Promise<void> {
  await runInTerminal(page, 'git pull', paneNumber);
  await pressButton(page, 'Allow once');
  await expectTerminalText(page, /Fast-forward\s+config\.yaml/, paneNumber);
}
