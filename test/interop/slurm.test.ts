import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import path from 'node:path';

import { listenOnLoopback } from '../../dev/network';
import { isActive, isPartOfOtherJob, isProcessJob } from '../../mobile/src/services/jobs/jobRecord';
import {
  describeSlurmEnd,
  describeWaitReason,
} from '../../mobile/src/services/slurm/describeSlurmJob';
import { JobGpuMonitor } from '../../mobile/src/services/slurm/JobGpuMonitor';
import {
  createAllocationRequest,
  createJobShellRequest,
} from '../../mobile/src/services/slurm/srunCommands';
import { closeSessions } from '../fakes/createFakeRuntime';
import { USE_GPU_SOURCE } from '../support/startGpuServer';
import { startSlurmCluster } from '../support/startSlurmCluster';
import { readPoller } from '../support/telemetry';
import { connectLogin, createSshRuntime } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

const SLEEP = 'exec sleep 300';

let cluster, runtime, services, profileId;

const getHomePath = (name) => path.join(cluster.daemon.homeDirectory, name);
const listJobs = () => runtime.jobs.store.getState()[profileId]?.jobs ?? [];
const findJob = (jobId) => listJobs().find(({ id }) => id === `slurm:${jobId}`);
const listSteps = () => cluster.runCommand('squeue --steps --noheader --format %j');
const readPartitions = () => readPoller(services.telemetry, services.slurm.partitions);

async function submitJob(options, script = SLEEP) {
  writeFileSync(getHomePath('job.sh'), `#!/bin/sh\n${script}\n`);
  return (await cluster.runCommand(`sbatch --parsable ${options} job.sh`)).trim();
}

function waitForJob(jobId, isExpected) {
  return waitUntil(async () => {
    await readPoller(services.telemetry, services.slurm.queue);
    return findJob(jobId) && isExpected(findJob(jobId)) && findJob(jobId);
  });
}

const waitForState = (jobId, expected) => waitForJob(jobId, ({ state }) => state === expected);
const startJob = async (options, script) =>
  waitForState(await submitJob(options, script), 'running');

async function cancelJob(job, isConfirmed = true) {
  const result = runtime.slurm.cancelJob(profileId, services.slurm, job);
  const prompt = await waitUntil(() => runtime.prompts.store.getState().prompts[0]);
  prompt.respond(isConfirmed);
  await result;
  return prompt.request;
}

async function readInTerminal(request, variables) {
  const group = runtime.windows.openPaneGroup(profileId, 'main');
  await group.openLaunch({ kind: 'script', ...request });
  await waitUntil(async () => (await listSteps()).includes('bash'));
  const resultPath = getHomePath(`result-${Date.now()}`);
  group.getFocusedPane().sendInput(`echo ${variables} >${resultPath}; exit\r`);
  return waitUntil(() => existsSync(resultPath) && readFileSync(resultPath, 'utf8').trim());
}

function startMonitor({ slurm }) {
  const monitor = new JobGpuMonitor();
  monitor.start(services.session.getConnection(), services.slurm.requireSetup(), slurm);
  return monitor;
}

beforeAll(async () => {
  cluster = await startSlurmCluster();
  runtime = await createSshRuntime();
  ({ profileId } = await connectLogin(runtime, cluster.daemon.login));
  services = runtime.sessions.getServices(profileId);
  await readPoller(services.telemetry, services.slurm.setup);
});
afterEach(() => cluster.cancelJobs());
afterAll(async () => {
  closeSessions(runtime);
  await cluster.stop();
});

test('finds the programs that only a login shell has on its PATH', () => {
  expect(services.slurm.requireSetup().binDirectory).toBe(`${cluster.directory}/slurm-bin`);
});

describe('jobs', () => {
  test('describes a job that waits for its start time', async () => {
    const { slurm } = await waitForJob(
      await submitJob('--begin=now+1hour --gpus=2'),
      ({ slurm }) => slurm.expectedStartAt !== null,
    );
    expect(describeWaitReason(slurm)).toBe('Waiting for its start time');
    expect((slurm.expectedStartAt - Date.now()) / 60_000).toBeCloseTo(60, 0);
    expect(slurm.gpuCount).toBe(2);
  });

  test('reads the progress and the curve of a running job from its log', async () => {
    const { id, origin } = await startJob(
      `--job-name='a|b c' --output=%x-%4j.log --gres=gpu:a100:2 --time=10`,
      `for step in 10 20 30; do echo "step $step/200 | loss 0.$step"; done; ${SLEEP}`,
    );
    expect(await waitForJob(origin.jobId, ({ progress }) => progress.step === 30)).toMatchObject({
      name: 'a|b c',
      slurm: { nodeList: 'gpu01', gpuCount: 2, gpuModel: 'a100', timeLimitSeconds: 600 },
    });
    const { curves } = await readPoller(services.telemetry, services.jobs.getCurvePoller(id));
    expect(curves).toHaveLength(1);
  });

  test('announces a failure with its exit code and error', async () => {
    const jobId = await submitJob('--job-name=eval', `python3 -c '{}["key"]'; exit 3`);
    const job = await waitForState(jobId, 'failed');
    expect(describeSlurmEnd(job, job.slurm)).toMatch(/^Exit code 3 after/);
    expect(JSON.stringify(runtime.notices.store.getState())).toContain('Failed (KeyError)');
  });

  test('lists a job once when it runs on the GPU of the login node itself', async () => {
    writeFileSync(getHomePath('train.py'), `${USE_GPU_SOURCE}time.sleep(300)`);
    await startJob(`--chdir=${cluster.directory}`, 'python3 ~/train.py');
    await waitUntil(async () => {
      await services.jobs.refreshJobs();
      return listJobs().some((job) => isProcessJob(job) && isPartOfOtherJob(job));
    });
    expect(listJobs().filter((job) => isActive(job) && !isPartOfOtherJob(job))).toHaveLength(1);
  });

  test('cancels a job only after a confirmation that names it', async () => {
    const job = await startJob('--job-name=sft');
    expect((await cancelJob(job, false)).title).toBe('Cancel job sft?');
    expect(await cluster.runCommand('squeue --noheader --format %T')).toBe('RUNNING\n');
    await cancelJob(job);
    await waitForState(job.origin.jobId, 'cancelled');
  });

  test('does not claim to have cancelled a job that had ended', async () => {
    const job = await waitForState(await submitJob('', 'true'), 'finished');
    expect(await services.slurm.cancelJob(job.origin.jobId)).toBe('alreadyEnded');
  });
});

describe('an array', () => {
  let array;
  const trackTask = (index) => {
    const { tasks } = runtime.jobs.getRepository(profileId).getDetails(array.id);
    services.slurm.tracker.trackTask(tasks.find(({ taskIds }) => taskIds === String(index)));
    return findJob(`${array.origin.jobId}_${index}`);
  };

  beforeEach(async () => {
    const jobId = await submitJob(
      '--array=1-900%2',
      `echo "step $SLURM_ARRAY_TASK_ID/9"; ${SLEEP}`,
    );
    array = await waitForJob(jobId, ({ slurm }) => slurm.taskCounts.running === 2);
  });

  test('is one record, whose tasks have their own logs', async () => {
    expect(array.slurm.taskCounts).toMatchObject({ total: 900, running: 2, waiting: 898 });
    await waitForJob(trackTask(2).origin.jobId, ({ progress }) => progress.step === 2);
  });

  test('cancels one task and leaves the others', async () => {
    await cancelJob(trackTask(1));
    const { slurm } = await waitForJob(array.origin.jobId, (job) => job.slurm.taskCounts.cancelled);
    expect(slurm.taskCounts.running + slurm.taskCounts.waiting).toBe(899);
  });

  test('cancels all tasks', async () => {
    expect((await cancelJob(array)).title).toBe('Cancel the whole array job.sh?');
    const { slurm } = await waitForState(array.origin.jobId, 'cancelled');
    expect(slurm.taskCounts).toMatchObject({ total: 900, cancelled: 900 });
  });
});

describe('free GPUs', () => {
  test('counts a node that is in two partitions once', async () => {
    await startJob('--gres=gpu:a100:1');
    expect(await readPartitions()).toMatchObject({
      totalCount: 6,
      freeCount: 5,
      pools: [
        { partition: 'debug', model: 'a100', freeCount: 3, timeLimitSeconds: 1800 },
        { partition: 'gpu', model: 'a100', freeCount: 3, maxFreePerNode: 3 },
        { partition: 'gpu', model: 'h100', freeCount: 2 },
      ],
    });
  });

  test.each([
    [
      'drained',
      'update NodeName=gpu02 State=DRAIN Reason=test',
      'update NodeName=gpu02 State=RESUME',
    ],
    [
      'reserved',
      'create reservation Reservation=test StartTime=now Duration=10 Users=$(id -u) Nodes=gpu02 Flags=IGNORE_JOBS',
      'delete Reservation=test',
    ],
  ])('does not count a %s node that runs a job', async (_name, command, undoCommand) => {
    const { origin } = await startJob('--gres=gpu:h100:1');
    await cluster.runCommand(`scontrol ${command}`);
    // The controller flags the nodes of a new reservation at its next sweep, within 5 s.
    await waitUntil(async () =>
      /DRAIN|RESERVED/.test(await cluster.runCommand('sleep 0.2; scontrol show node gpu02')),
    );
    const { freeCount } = await readPartitions();
    await cluster.runCommand(`scancel ${origin.jobId}; scontrol ${undoCommand}`);
    expect(freeCount).toBe(4);
  });

  test('opens a shell with the chosen GPUs', async () => {
    const { setup, pools } = await readPartitions();
    const request = createAllocationRequest(setup, pools[0], {
      gpuCount: '2',
      hours: 0.25,
      account: 'lab',
    });
    expect(await readInTerminal(request, '$SLURM_JOB_PARTITION $CUDA_VISIBLE_DEVICES')).toBe(
      'debug 0,1',
    );
  });
});

describe('an interactive shell', () => {
  let group, job;
  const waitForStatus = (expected) =>
    waitUntil(() => group.getFocusedPane().shell.store.getState().status === expected);

  beforeEach(async () => {
    const { setup, pools } = await readPartitions();
    const request = createAllocationRequest(setup, pools[0], {
      gpuCount: '1',
      hours: 0.25,
      account: '',
    });
    group = runtime.windows.openPaneGroup(profileId, 'main');
    await group.openLaunch({ kind: 'script', ...request });
    await waitUntil(async () => (await listSteps()).includes('bash'));
    await waitForStatus('running');
    const jobId = (await cluster.runCommand('squeue --noheader --format %i')).trim();
    group
      .getFocusedPane()
      .sendInput(`python3 -c 'print(f"step {5 * 6}/200 | loss 0.5"); input()'\r`);
    job = await waitForJob(jobId, ({ progress }) => progress.step === 30);
  });
  afterEach(async () => {
    await cluster.cancelJobs();
    await waitForStatus('exited');
    await group.closePane();
  });

  test('has the curve of the command in its pane', async () => {
    const { curves } = await readPoller(services.telemetry, services.jobs.getCurvePoller(job.id));
    expect(curves).toMatchObject([{ name: 'loss', training: [{ x: 30, value: 0.5 }] }]);
  });

  test('lets the app read the GPUs of its node', async () => {
    const monitor = startMonitor(job);
    await waitUntil(() => monitor.store.getState().updatedAt ?? monitor.store.getState().error);
    monitor.stop();
    expect(monitor.store.getState()).toMatchObject({ error: null, value: [{ index: 0 }] });
  });

  test('has no progress once that command has ended', async () => {
    group.getFocusedPane().sendInput('\r');
    await waitForJob(job.origin.jobId, ({ progress }) => progress.step === null);
  });
});

describe('inside a job', () => {
  test('opens a shell on its node', async () => {
    const job = await startJob('--gres=gpu:a100:1');
    const request = createJobShellRequest(services.slurm.requireSetup(), job.name, job.slurm);
    expect(await readInTerminal(request, '$SLURM_JOB_ID $SLURMD_NODENAME')).toBe(
      `${job.origin.jobId} gpu01`,
    );
  });

  test('holds one step only while it reads the GPUs', async () => {
    const job = await startJob('--gres=gpu:a100:1');
    const monitor = startMonitor(job);
    const first = await waitUntil(() => monitor.store.getState().updatedAt);
    await waitUntil(() => monitor.store.getState().updatedAt > first);
    expect(monitor.store.getState().value).toMatchObject([{ index: 0, util: 97 }]);
    const stepIds = await cluster.runCommand('squeue --steps --noheader --format %i');
    expect(stepIds.match(/\.\d+/g)).toEqual(['.0']);
    monitor.stop();
    await waitUntil(async () => (await listSteps()) === 'batch\n');
  });

  test('says that Slurm refused the step', async () => {
    const monitor = startMonitor(await waitForState(await submitJob('', 'true'), 'finished'));
    expect(await waitUntil(() => monitor.store.getState().error)).toMatchObject({
      code: 'slurmStepRefused',
      detail: expect.stringContaining('expired'),
    });
  });

  test('tells the end of the job from a refusal', async () => {
    const monitor = startMonitor(await startJob('--gres=gpu:a100:1'));
    await waitUntil(() => monitor.store.getState().updatedAt);
    await cluster.cancelJobs();
    expect((await waitUntil(() => monitor.store.getState().error)).code).toBe('slurmStepEnded');
  });

  test('opens a notebook from the link in its log', async () => {
    const server = http.createServer((request, response) => response.end(request.url));
    const port = await listenOnLoopback(server);
    const { id } = await startJob('', `echo "  http://127.0.0.1:${port}/lab?token=abc"; ${SLEEP}`);
    const poller = services.slurm.getLinkPoller(id);
    const link = await waitUntil(async () => (await readPoller(services.telemetry, poller))[0]);
    expect(link.host).toBe('gpu01');
    const releaseTarget = services.web.tunnels.retainTarget(link);
    try {
      const { url } = await services.web.pages.resolveAddress(link);
      expect(await (await fetch(url)).text()).toBe('/lab?token=abc');
    } finally {
      releaseTarget();
      server.closeAllConnections();
      server.close();
    }
  });
});
