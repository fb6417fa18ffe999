import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
} from '../../../../test/fakes/createFakeRuntime';
import { FakeProbeServer, formatGpuRow } from '../../../../test/fakes/FakeProbeServer';
import { getFinishTime, getStallSeconds } from './jobStatus';
import { listVisibleJobs } from './listVisibleJobs';

let runtime, server, profileId;

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const listStates = () => runtime.jobs.store.getState()[profileId].jobs.map(({ state }) => state);
const getNotice = () => runtime.notices.store.getState().notice?.text;
const getJob = () => runtime.jobs.store.getState()[profileId].jobs[0];
const formatOutput = (text) => [`changed ${Math.floor(Date.now() / 1000)}\n${text}`];

function endJob() {
  server.replies.nvidiaSmi = [formatGpuRow(), ''];
  server.replies.processDetails = ['', '', ''];
}

async function openNewSession() {
  closeSessions(runtime);
  await connectProfile(runtime, profileId);
  await advanceSeconds(4);
}

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createFakeRuntime();
  server = new FakeProbeServer(runtime.adapters.sshTransport);
  Object.assign(server.replies, {
    machineIdentity: ['train-01', 'first-boot', '7200', ''],
    nvidiaSmi: [formatGpuRow(), 'GPU-0, 42, 2048, python'],
    processDetails: ['42 S 1 0 0 900 10 python', '42 1000 ml', '42 python train.py --token secret'],
    jobContext: [
      '1000',
      '',
      '',
      '42 42/fd/1 file',
      '42/fd/1 /home/ml/train.log\n42/cwd /home/ml',
      '',
    ],
    jobOutput: formatOutput('step 10/100 loss 2.5 token secret'),
  });
  profileId = (await addProfile(runtime)).id;
  await openNewSession();
});
afterEach(() => {
  closeSessions(runtime);
  jest.useRealTimers();
});

test('keeps a job running across sessions', async () => {
  await openNewSession();
  expect(listStates()).toEqual(['running']);
});

describe('a job in a pane', () => {
  beforeEach(async () => {
    server.replies.processDetails = [
      '42 S 7 0 0 900 10 python\n7 S 1 0 0 800 10 tmux',
      '42 1000 ml\n7 1000 ml',
      '42 python train.py\n7 tmux',
    ];
    server.replies.jobContext = [
      '1000',
      '7',
      '',
      '42 42/fd/1 other',
      '42/fd/1 /dev/pts/1\n42/cwd /home/ml',
      '',
    ];
    server.replies.tmuxPanes = ['socket /tmp/tmux-1000/default\n%0 7 main:0'];
    await openNewSession();
  });

  test('keeps its pane when tmux does not answer', async () => {
    server.replies.tmuxPanes = 'hang';
    await openNewSession();
    await advanceSeconds(60);
    expect(getJob().sources).toMatchObject([{ kind: 'tmux', paneId: '%0' }]);
  });
});

test('announces an end once', async () => {
  server.replies.endedJobOutput = formatOutput("KeyError: 'label'");
  endJob();
  await advanceSeconds(6);
  expect(getNotice()).toBe('train.py on train-01: Crashed (KeyError)');
  runtime.notices.dismissNotice();
  await openNewSession();
  expect(getNotice()).toBeUndefined();
});

test('records a job that ended while the app was in the background', async () => {
  runtime.adapters.deviceEvents.setForeground(false);
  endJob();
  await advanceSeconds(600);
  runtime.adapters.deviceEvents.setForeground(true);
  await advanceSeconds(4);
  expect(listStates()).toEqual(['ended']);
});

test('ends a job whose PID now belongs to another process', async () => {
  server.replies.processDetails[0] = '42 S 1 0 0 7777 10 python';
  await openNewSession();
  expect(listStates()).toEqual(['ended', 'running']);
});

test('does not end a job that has only released its GPU', async () => {
  server.replies.nvidiaSmi = [formatGpuRow(), ''];
  await openNewSession();
  expect(listStates()).toEqual(['running']);
});

test('reports a reboot when the GPU driver then fails', async () => {
  server.replies.machineIdentity[1] = 'second-boot';
  server.replies.nvidiaSmi = [{ output: 'Driver Not Loaded', exitCode: 9 }];
  await openNewSession();
  expect(getNotice()).toBe('train-01 has restarted.\ntrain.py on train-01: Stopped');
});

test('does not end the jobs of another login node', async () => {
  server.replies.machineIdentity = ['login-02', 'second-boot'];
  endJob();
  await openNewSession();
  expect(listStates()).toEqual(['running']);
});

test('measures the time left of a job that prints only its step', async () => {
  await advanceSeconds(16);
  server.replies.jobOutput = formatOutput('step 20/100 loss 2.4');
  await advanceSeconds(16);
  expect(getJob().progress.remainingSeconds).toBeCloseTo(160, -1);
});

test('shows no finish time for a job whose output has stalled', async () => {
  server.replies.jobOutput = formatOutput('20%|█| 20/100 [00:10<00:40, 2it/s]');
  await advanceSeconds(840);
  expect(getStallSeconds(getJob())).toBeGreaterThan(800);
  expect(getFinishTime(getJob())).toBeNull();
});

test('stores neither arguments nor output', async () => {
  closeSessions(runtime);
  await advanceSeconds(1);
  const row = runtime.adapters.storage.items.get(`lastVisits.${profileId}`);
  expect(row).toContain('"step":10');
  expect(row).not.toContain('secret');
});

test('hides the jobs of a protected server until it is connected', () => {
  const profiles = [{ ...runtime.profiles.findProfile(profileId), requireBiometric: true }];
  const countJobs = (connectedIds) =>
    listVisibleJobs(profiles, runtime.jobs.store.getState(), connectedIds).length;
  expect([countJobs([]), countJobs([profileId])]).toEqual([0, 1]);
});

test('reads only the output, once, in 30 s of steady samples', async () => {
  server.startedNames.length = 0;
  await advanceSeconds(30);
  const jobProbeNames = [
    'processDetails',
    'jobContext',
    'tmuxPanes',
    'jobOutput',
    'machineIdentity',
  ];
  expect(server.startedNames.filter((name) => jobProbeNames.includes(name))).toEqual(['jobOutput']);
});
