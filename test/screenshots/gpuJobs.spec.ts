import { rmSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { installTool } from '../../dev/demo-server/workloads/toolFiles';
import { formatGpuRow } from '../fakes/FakeProbeServer';
import { openMonitor } from '../support/openMonitor';
import { connectToServer, expect, pressButton, selectTab, test } from '../support/previewTest';
import { captureScreen } from '../support/screenshots';
import { startOpenSsh } from '../support/startSshDaemon';

const CLOSE_SESSION_SCRIPT =
  'runtime.sessions.closeSession(runtime.sessions.getSessions().at(-1).profileId)';

async function captureWhenShown(page: Page, text: string | RegExp, name: string) {
  const element = page.getByText(text).filter({ visible: true }).first();
  await expect(element).toBeVisible();
  await element.scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test('free GPUs', async ({ page, startServer, openApp }) => {
  const training = await startServer();
  const inference = await startServer({
    name: 'inference',
    username: 'ops',
    workloads: 'inference',
  });
  const plain = await startServer({ name: 'homelab', workloads: 'none' });
  const silent = await startServer({ name: 'old-rig', workloads: 'none' });
  await openApp([training.login, inference.login, plain.login, silent.login]);
  await silent.stop();
  await captureWhenShown(page, 'Find a free GPU', 'gpus-summary-empty');
  await pressButton(page, 'Find a free GPU');
  await captureWhenShown(page, 'Which GPU is free?', 'gpus-empty');
  await pressButton(page, 'Back');

  await connectToServer(page);
  await pressButton(page, 'Back');
  await openMonitor(page, 'GPU', 'inference');
  await captureWhenShown(page, 'ollama', 'gpus-inference');
  await page.evaluate(CLOSE_SESSION_SCRIPT);
  await captureWhenShown(page, '2 GPUs free', 'gpus-summary');

  installTool(inference.host, 'nvidia-smi', 'sleep 4; echo "Driver Not Loaded"; exit 9');
  await pressButton(page, '2 of 10 GPUs free');
  await pressButton(page, 'Check all');
  await captureWhenShown(page, 'Checked 3 of 4 servers', 'gpus-checking');
  await expect(page.getByText('GPU driver not loaded').filter({ visible: true })).toBeVisible();
  for (const index of [6, 7])
    await page.getByRole('checkbox', { name: `train-01 GPU ${index}` }).click();
  await captureWhenShown(page, 'Open terminal', 'gpus-selected');
  await page.getByRole('radio', { name: '35' }).click();
  await page.getByRole('checkbox', { name: 'Include GPUs in use' }).click();
  await captureWhenShown(page, /^In use/, 'gpus-in-use');
  await pressButton(page, 'Open terminal');
  await captureWhenShown(page, /^(\d )?GPU 6, 7$/, 'gpus-terminal');
});

test('jobs', async ({ page, startServer, openApp }) => {
  const { login, host } = await startServer({ workloads: 'trainingWithCrash' });
  await openApp([
    login,
    ...['01', '02'].map((number) => ({ ...login, name: `research-cluster-a100-node-${number}` })),
  ]);
  await openMonitor(page, 'GPU');
  await captureWhenShown(page, /min left$/, 'jobs-gpu-tab');
  await pressButton(page, /^GPU 1,/);
  await captureWhenShown(page, 'Held at its power limit', 'jobs-gpu-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Job sft-7b, Running');
  await captureWhenShown(page, /^From TensorBoard/, 'jobs-running');
  await pressButton(page, 'Attach');
  await captureWhenShown(page, /tmux · llm/, 'jobs-attached');
  await pressButton(page, 'Back');
  await captureWhenShown(page, /^Crashed$/, 'jobs-sessions');
  await pressButton(page, 'All jobs');
  await captureWhenShown(page, 'Last 30 days', 'jobs-list');
  await pressButton(page, /^Job eval.py/);
  await captureWhenShown(page, 'Copy error', 'jobs-crashed');
  await pressButton(page, 'Back');
  await pressButton(page, /^Job prep.py/);
  await captureWhenShown(page, /^No output for/, 'jobs-stalled');

  await page.evaluate('runtime.sessions.getSessions()[0].disconnect()');
  await captureWhenShown(page, 'train-01 is not connected', 'jobs-disconnected');
  installTool(host, 'cat', 'case $1 in */boot_id) echo second-boot;; *) exec /bin/cat "$@";; esac');
  installTool(
    host,
    'nvidia-smi',
    `case $1 in --query-gpu*) printf '${formatGpuRow({ util: 0, memory: '4, 81559' })}';; esac`,
  );
  await page.evaluate('runtime.sessions.getSessions()[0].connect()');
  await captureWhenShown(page, 'The server restarted.', 'jobs-restarted');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, '1 of 1 GPU free');
  installTool(host, 'nvidia-smi', `case $1 in --query-gpu*) printf '${formatGpuRow()}';; esac`);
  await captureWhenShown(page, 'No free GPU matches', 'gpus-none-free');
});

test('a lost GPU, a stopped engine and a server that is not Linux', async ({
  page,
  startServer,
  openApp,
}) => {
  const { login, host } = await startServer({ workloads: 'none' });
  const fault =
    'Unable to determine the device handle for GPU0000:01:00.0: GPU is lost. Reboot the system to recover this GPU';
  const output = `${formatGpuRow()}${fault}\n${formatGpuRow({ index: 2 })}`;
  installTool(host, 'nvidia-smi', `case $1 in --query-gpu*) printf '${output}';; esac`);
  installTool(
    host,
    'docker',
    'echo "Cannot connect to the Docker daemon at unix:///var/run/docker.sock. Is the docker daemon running?"; exit 1',
  );
  installTool(host, 'uname', 'echo FreeBSD 14.2-RELEASE');
  await openApp([login]);
  await connectToServer(page);
  await selectTab(page, 'Monitor');
  await captureWhenShown(page, 'The monitor needs Linux', 'monitor-not-linux');

  rmSync(path.join(host.binDirectory, 'uname'));
  await page.evaluate('runtime.sessions.listServices()[0].telemetry.engine.host.refresh()');
  await captureWhenShown(page, 'GPU 1 is not responding', 'monitor-lost-gpu');
  await selectTab(page, 'Containers');
  await captureWhenShown(page, 'The container engine is not running', 'monitor-stopped-engine');
});

test('MaxSessions 1', async ({ page, openApp }) => {
  const daemon = await startOpenSsh({ configLines: ['MaxSessions 1'] });
  try {
    await openApp([{ ...daemon.login, name: 'train-01' }]);
    await connectToServer(page);
    await selectTab(page, 'Monitor');
    await captureWhenShown(page, /MaxSessions/, 'monitor-max-sessions');
    await selectTab(page, 'Files');
    await captureWhenShown(page, /allows no more at once/, 'files-max-sessions');
  } finally {
    await daemon.stop();
  }
});
