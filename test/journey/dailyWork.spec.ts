import type { Page } from '@playwright/test';

import type { DemoServer } from '../../dev/demo-server/startDemoServer';
import { LOOPBACK_ADDRESS } from '../../dev/network';
import { listLocalPaths, selectEntries } from '../support/filesPage';
import { findProgram } from '../support/findProgram';
import { expect, pressButton, selectTab, test } from '../support/previewTest';
import { expectTerminalText, typeInTerminal } from '../support/terminalPage';

function formatConfigHost({ login }: DemoServer, ...extraLines: string[]): string {
  return [
    `Host ${login.name}`,
    `HostName ${login.host}`,
    `Port ${login.port}`,
    `User ${login.username}`,
    'IdentityFile ~/.ssh/id_laptop',
    ...extraLines,
  ].join('\n  ');
}

/** Collects the host name of every request and WebSocket of the page and its frames. */
function recordHostNames(page: Page): Set<string> {
  const hostNames = new Set<string>();
  const recordUrl = (url: string) => /^(http|ws)/.test(url) && hostNames.add(new URL(url).hostname);
  page.on('request', (request) => recordUrl(request.url()));
  page.on('websocket', (webSocket) => recordUrl(webSocket.url()));
  return hostNames;
}

async function installKey(page: Page, { login }: DemoServer): Promise<void> {
  await pressButton(page, 'Install key with password');
  await page.getByLabel('Password', { exact: true }).fill(login.password);
  await pressButton(page, 'Sign in');
}

const setOnline = (page: Page, isOnline: boolean) =>
  page.evaluate(`dispatchEvent(new CustomEvent('stand-in:network', { detail: ${isOnline} }))`);

test('a new user completes a working day', async ({ page, openApp, startServer }) => {
  findProgram('tmux');
  const bastion = await startServer({ name: 'bastion', workloads: 'none' });
  const gpuServer = await startServer();
  const jobName = `job-${gpuServer.login.port}`;
  const hostNames = recordHostNames(page);
  await openApp();

  await test.step('import an ssh_config with a new key', async () => {
    await pressButton(page, 'Import from ssh_config');
    await page
      .getByLabel('ssh_config text')
      .fill(`${formatConfigHost(bastion)}\n${formatConfigHost(gpuServer, 'ProxyJump bastion')}`);
    await pressButton(page, 'Read hosts');
    await pressButton(page, 'Use another key');
    await pressButton(page, 'Create a key');
    await pressButton(page, 'Create');
    await pressButton(page, 'Import 2 hosts');
  });

  await test.step('install the key on both hops and connect', async () => {
    await pressButton(page, 'train-01, Not connected');
    await pressButton(page, 'Trust');
    await installKey(page, bastion);
    await pressButton(page, 'Trust');
    await installKey(page, gpuServer);
    await expectTerminalText(page, 'ml@train-01:~$');
  });

  await test.step('start a job in tmux', async () => {
    await pressButton(page, /^tmux/);
    await pressButton(page, 'tmux sessions');
    await page.getByLabel('New session name').fill('train');
    await pressButton(page, 'Create session');
    await expectTerminalText(page, /\$\s+\[train\]/);
    await typeInTerminal(
      page,
      `echo loss=0.42 >result.txt; echo job-$((6*7)); (exec -a ${jobName} sleep 600)\n`,
    );
    await expectTerminalText(page, 'job-42');
  });

  await test.step('open Jupyter', async () => {
    await pressButton(page, /^Open Jupyter/);
    await expect(page.frameLocator('[title="Web page"]').getByText('analysis.ipynb')).toBeVisible();
    await pressButton(page, 'Close page');
  });

  await test.step('lose the network and resume without a tap', async () => {
    await setOnline(page, false);
    bastion.dropConnections();
    await expect(page.getByText('Disconnected')).toBeVisible();
    await setOnline(page, true);
    await expect(page.getByText('Reconnected')).toBeVisible();
  });

  await test.step('get an alert', async () => {
    await pressButton(page, /^Alerts/);
    await pressButton(page, 'GPU temperature, On');
    await page.getByLabel('Threshold (°C)').fill('50');
    await page.getByLabel('Duration (seconds)').fill('1');
    await pressButton(page, 'Save');
    await pressButton(page, 'Dismiss alert');
    await pressButton(page, 'Back');
  });

  await test.step('kill the job', async () => {
    await selectTab(page, 'Monitor');
    await selectTab(page, 'Processes');
    await page.getByRole('searchbox', { name: 'Search processes' }).fill(jobName);
    await pressButton(page, new RegExp(`^Process \\d+, ${jobName}`));
    await pressButton(page, 'Kill process');
    await pressButton(page, 'Kill');
    await selectTab(page, 'Terminal');
    // This output follows the reconnect, so the pane is attached to the same tmux session.
    await expectTerminalText(page, 'Terminated');
  });

  await test.step('download the results', async () => {
    await selectTab(page, 'Files');
    await selectEntries(page, ['result.txt']);
    await pressButton(page, 'Download');
    await expect.poll(() => listLocalPaths(page)).toEqual(['/result.txt']);
    await pressButton(page, 'result.txt');
    await expect(page.getByText('loss=0.42')).toBeVisible();
  });

  expect([...hostNames]).toEqual([LOOPBACK_ADDRESS]);
});
