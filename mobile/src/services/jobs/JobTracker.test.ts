import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
} from '../../../../test/fakes/createFakeRuntime';
import { FakeProbeServer, formatGpuRow } from '../../../../test/fakes/FakeProbeServer';

let runtime, server, profileId;

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const getChanges = () => runtime.sessions.getServices(profileId).jobs.store.getState().changes;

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
    machineIdentity: ['train-01', 'first-boot'],
    nvidiaSmi: [formatGpuRow(), 'GPU-0, 42, 2048, python'],
    processDetails: ['42 S 1 0 0 900 10 python', '42 1000 ml', '42 python train.py --token secret'],
    jobContext: ['1000', '', '', '42 1 file /home/ml/train.log'],
  });
  profileId = (await addProfile(runtime)).id;
  await openNewSession();
});
afterEach(() => {
  closeSessions(runtime);
  jest.useRealTimers();
});

test('reports no changes while the job still runs', async () => {
  await openNewSession();
  expect(getChanges()).toBeNull();
});

test('reports a job that ended between two sessions, once', async () => {
  endJob();
  await openNewSession();
  expect(getChanges()).toMatchObject({
    hasRebooted: false,
    endedJobs: [{ title: 'python train.py' }],
  });
  await openNewSession();
  expect(getChanges()).toBeNull();
});

test('reports a job that ended while the app was in the background', async () => {
  runtime.adapters.deviceEvents.setForeground(false);
  endJob();
  await advanceSeconds(600);
  runtime.adapters.deviceEvents.setForeground(true);
  await advanceSeconds(4);
  expect(getChanges().endedJobs).toHaveLength(1);
});

test('reports a job whose PID now belongs to another process', async () => {
  server.replies.processDetails[0] = '42 S 1 0 0 7777 10 python';
  await openNewSession();
  expect(getChanges().endedJobs).toHaveLength(1);
});

test('does not report a job that has only released its GPU', async () => {
  server.replies.nvidiaSmi = [formatGpuRow(), ''];
  await openNewSession();
  expect(getChanges()).toBeNull();
});

test('reports a reboot when the GPU driver then fails', async () => {
  server.replies.machineIdentity = ['train-01', 'second-boot'];
  server.replies.nvidiaSmi = [{ output: 'Driver Not Loaded', exitCode: 9 }];
  await openNewSession();
  expect(getChanges()).toMatchObject({ hasRebooted: true, endedJobs: [{ pid: 42 }] });
});

test('reports no changes from another login node', async () => {
  server.replies.machineIdentity = ['login-02', 'second-boot'];
  endJob();
  await openNewSession();
  expect(getChanges()).toBeNull();
});

test('reports no changes when a job ends normally while connected', async () => {
  endJob();
  await advanceSeconds(6);
  expect(getChanges()).toBeNull();
});

test('reports a job that runs out of memory while connected', async () => {
  server.replies.endedJobOutput = ['RuntimeError: CUDA out of memory.', ''];
  endJob();
  await advanceSeconds(6);
  expect(getChanges().endedJobs).toMatchObject([{ lastOutput: { isOutOfMemory: true } }]);
});

test('stores no command arguments', async () => {
  closeSessions(runtime);
  await advanceSeconds(1);
  expect([...runtime.adapters.storage.items.values()].join()).toMatch(/"title":"python train.py",/);
});

test('runs no job probe in a steady sample', async () => {
  server.startedNames.length = 0;
  await advanceSeconds(30);
  const jobProbeNames = [
    'processDetails',
    'jobContext',
    'tmuxPanes',
    'jobOutput',
    'machineIdentity',
  ];
  expect(server.startedNames.filter((name) => jobProbeNames.includes(name))).toEqual([]);
});
