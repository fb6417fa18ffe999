import { formatListenerFilter } from '../../dev/demo-server/isolateListeners';
import { expect, pressButton, selectTab, test } from '../support/previewTest';
import { installServerTool } from '../support/startGpuServer';
import { startLinkProxy } from '../support/startLinkProxy';
import { startSlurmCluster } from '../support/startSlurmCluster';
import { expectTerminalText, runInTerminal } from '../support/terminalPage';
import { createTrainingProject } from '../support/trainingProject';
import { waitUntil } from '../support/waitUntil';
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

let cluster, project, link;

const waitForBatchJob = (expectedState: string) =>
  waitUntil(async () => {
    const state = await cluster.runCommand('squeue --noheader --states all --name sft --format %T');
    return state.trim() === expectedState;
  });

test.use({ isRestrictedToOwnListeners: true });
test.beforeEach(async () => {
  cluster = await startSlurmCluster();
  const { daemon, directory } = cluster;
  installServerTool(directory, 'sed', formatListenerFilter(daemon.homeDirectory));
  project = await createTrainingProject(daemon, directory);
  link = await startLinkProxy(daemon.login.port, { roundTripMs: ROUND_TRIP_MS });
});
test.afterEach(async () => {
  link.stop();
  await Promise.all([project.stop(), cluster.stop()]);
});

test('a new user follows a run on Slurm, over a link that drops', async ({ page, openApp }) => {
  await openApp();

  await test.step('import an ssh_config', () => importHost(page, 'cluster', cluster.daemon, link));

  await test.step('get a shell with a free GPU', async () => {
    await openFreeGpus(page, 'cluster');
    await pressButton(page, /^Partition gpu, 2 of 2 free, H100/);
    await pressButton(page, 'Run in a terminal');
    await expectTerminalText(page, 'srun --partition=gpu');
  });

  await test.step('launch a run', async () => {
    await runInTerminal(page, 'cd llm && sbatch train.sh');
    await waitForBatchJob('RUNNING');
    await selectTab(page, 'Monitor');
    await pressButton(page, /^Refresh the cluster/);
    await expect(page.getByRole('button', { name: 'Job sft, Running' })).toBeVisible();
  });

  await test.step('leave', () => restartApp(page, link));

  await test.step('return to its curve and its GPU', async () => {
    await openCurve(page, 'sft');
    await expect(page.getByRole('button', { name: /^GPU 0, / })).toBeVisible();
  });

  await test.step('meet a crash', async () => {
    project.fillDisk();
    await waitForBatchJob('FAILED');
    await expect(page.getByText('The job may have ended')).toBeVisible();
    await pressButton(page, 'Check again');
    await expect(page.getByText(/^Exit code 1 after/)).toBeVisible();
    await expect(page.getByRole('heading', { name: 'OSError' })).toBeVisible();
  });

  await test.step('read the log', () => readCrashLog(page));

  await test.step('free disk space', () => deleteCheckpoint(page, project));

  await test.step('git pull on the login node', async () => {
    await pressButton(page, 'Server: options');
    await pressButton(page, 'Open terminal here');
    await pullProject(page, 2);
  });

  await test.step('find the shell with the GPU still allocated', async () => {
    await runInTerminal(page, 'echo "job $SLURM_JOB_ID"');
    await expectTerminalText(page, /^job 1$/m);
  });
});
