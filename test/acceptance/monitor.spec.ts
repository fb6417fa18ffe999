import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { openMonitor } from '../support/openMonitor';
import { expect, pressButton, selectTab, test } from '../support/previewTest';

test('acceptance check 7: the GPU tab shows each GPU', async ({ page, startServer, openApp }) => {
  await openApp([(await startServer()).login]);
  await openMonitor(page, 'GPU');
  const gpuName = /^GPU \d, utilisation \d+%, [\d.]+ \/ 79\.6 GiB, \d+ °C/;
  await expect(page.getByRole('button', { name: gpuName })).toHaveCount(8);
});

test('acceptance check 7: the GPU tab reports a missing GPU tool', async ({
  page,
  startServer,
  openApp,
}) => {
  await openApp([(await startServer({ workloads: 'none' })).login]);
  await openMonitor(page, 'GPU');
  await expect(page.getByText('Tool not found on server')).toBeVisible();
});

test('acceptance check 8: a GPU above its threshold enters the alert history', async ({
  page,
  startServer,
  openApp,
}) => {
  await openApp([(await startServer()).login]);
  await openMonitor(page, 'GPU');
  await pressButton(page, /^Alerts/);
  await pressButton(page, 'GPU temperature, On');
  await page.getByLabel('Threshold (°C)').fill('50');
  await page.getByLabel('Duration (seconds)').fill('1');
  await pressButton(page, 'Save');

  await pressButton(page, /^GPU running hot, train-01/);
  await expect(page.getByText('GPU running hot')).toHaveCount(1);
  await expect(page.getByText(/^GPU 0, 1, 2, 3, 4, 5 · \d+\s°C$/)).toBeVisible();
});

test('acceptance check 9: Kill on a stale row aborts with "process changed"', async ({
  page,
  startServer,
  openApp,
}) => {
  const server = await startServer({ workloads: 'none' });
  const argv0 = `runaway-${server.login.port}`;
  const startProcess = () => spawn('/bin/bash', { argv0, env: server.host.environment });
  const original = startProcess();
  await openApp([server.login]);
  await openMonitor(page, 'Processes');
  await page.getByRole('searchbox', { name: 'Search processes' }).fill(argv0);
  await pressButton(page, new RegExp(`^Process ${original.pid},`));
  await pressButton(page, 'Kill process');

  original.kill();
  await once(original, 'exit');
  const replacement = startProcess();
  try {
    await pressButton(page, 'Kill');
    await expect(page.getByText(/process changed/)).toBeVisible();
    expect(replacement.signalCode).toBeNull();
  } finally {
    replacement.kill();
  }
});

test('acceptance check 10: a container is exited after Stop is confirmed', async ({
  page,
  startServer,
  openApp,
}) => {
  await openApp([(await startServer()).login]);
  await openMonitor(page, 'System');
  await selectTab(page, 'Containers');
  await pressButton(page, 'redis, running');
  await pressButton(page, 'Stop');
  await expect(page.getByText('Stop redis?')).toBeVisible();
  await pressButton(page, 'Confirm');
  await expect(page.getByRole('button', { name: 'redis, exited' })).toBeVisible();
});
