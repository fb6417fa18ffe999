import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { formatListenerFilter } from '../../dev/demo-server/isolateListeners';
import { formatGpuRow } from '../fakes/FakeProbeServer';
import { expect, pressButton, selectTab, test } from '../support/previewTest';
import { installServerTool, startGpuServer } from '../support/startGpuServer';
import { startLinkProxy } from '../support/startLinkProxy';
import { expectTerminalText, runInTerminal } from '../support/terminalPage';
import { createTrainingProject } from '../support/trainingProject';
import {
  deleteCheckpoint,
  importHost,
  openCurve,
  openFreeGpus,
  pullProject,
  readCrashLog,
  restartApp,
  ROUND_TRIP_MS,
} from '../support/workingDay';

let directory, daemon, project, link;

/** An nvidia-smi whose GPU is free until a program uses it. */
function formatGpuTool(): string {
  return `pids=$(for pid in $(ls ${directory}/gpu-pids); do [ -e /proc/$pid/fd/1 ] && echo $pid; done)
case $1 in
  --query-gpu*) [ -n "$pids" ] && printf '${formatGpuRow()}' || printf '${formatGpuRow({ util: 0, memory: '0, 81920' })}';;
  *) for pid in $pids; do echo "GPU-0, $pid, 40960, python"; done;;
esac`;
}

test.use({ isRestrictedToOwnListeners: true });
test.beforeEach(async () => {
  directory = mkdtempSync(path.join(os.tmpdir(), 'tensorside-day-'));
  daemon = await startGpuServer(directory, { 'nvidia-smi': formatGpuTool() });
  installServerTool(directory, 'sed', formatListenerFilter(daemon.homeDirectory));
  project = await createTrainingProject(daemon, directory);
  link = await startLinkProxy(daemon.login.port, { roundTripMs: ROUND_TRIP_MS });
});
test.afterEach(async () => {
  link.stop();
  await Promise.all([project.stop(), daemon.stop()]);
  rmSync(directory, { recursive: true, force: true });
});

test('a new user follows a run on a GPU server, over a link that drops', async ({
  page,
  openApp,
}) => {
  await openApp();

  await test.step('import an ssh_config', () => importHost(page, 'train-01', daemon, link));

  await test.step('find a free GPU', async () => {
    await openFreeGpus(page, 'train-01');
    await page.getByRole('checkbox', { name: /^train-01 GPU 0, Free/ }).click();
    await pressButton(page, 'Open terminal');
    await expectTerminalText(page, 'CUDA_VISIBLE_DEVICES is set to GPU 0.');
  });

  await test.step('launch a run', async () => {
    await runInTerminal(page, 'cd llm && python3 train.py');
    await expectTerminalText(page, /step \d+\/20000/);
    await selectTab(page, 'Monitor');
    await expect(page.getByRole('button', { name: 'Job train.py, Running' })).toBeVisible();
  });

  await test.step('leave', () => restartApp(page, link));

  await test.step('return to its curve', () => openCurve(page, 'train.py'));

  await test.step('meet a crash that happened during an outage', async () => {
    link.setSilent(true);
    project.fillDisk();
    await expect(page.getByText('train-01 is not connected')).toBeVisible();
    link.setSilent(false);
    link.cutConnections();
    await expect(page.getByRole('heading', { name: 'OSError' })).toBeVisible();
  });

  await test.step('read the log', () => readCrashLog(page));

  await test.step('free disk space', () => deleteCheckpoint(page, project));

  await test.step('git pull in the shell that ran the job', async () => {
    await selectTab(page, 'Terminal');
    await expectTerminalText(page, 'No space left on device');
    await pullProject(page, 1);
  });
});
