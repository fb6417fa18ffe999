import { formatNodeRow, formatQueueRow } from '../../../dev/demo-server/workloads/slurmListings';
import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
} from '../../../test/fakes/createFakeRuntime';
import { createHostReply, FakeProbeServer } from '../../../test/fakes/FakeProbeServer';
import { jobHistorySchema } from '../services/jobs/jobRecord';

const CONTROLLER_FAILURE = [{ output: 'Unable to contact slurm controller', exitCode: 1 }];

let runtime, server, profile, startSeconds;

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const getHistory = () => runtime.jobs.store.getState()[profile.id];
const getSlurm = () => runtime.sessions.getServices(profile.id).slurm;

function setQueue(...rows) {
  const defaults = {
    JobID: 7,
    Name: 'sft',
    State: 'RUNNING',
    NodeList: 'n1',
    StartTime: startSeconds,
  };
  server.replies.slurmQueue = [
    rows.map((row) => formatQueueRow({ ...defaults, ...row })).join('\n'),
  ];
}

function setAccountedState(state) {
  const times = [startSeconds, startSeconds + 30, '01:00:00'];
  server.replies.slurmHistory = [
    [7, 7, 'ml', state, 'gpu', 'n1', '', ...times, '0:0', '/w', 'sft'].join('\x1f'),
  ];
}

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createFakeRuntime();
  server = new FakeProbeServer(runtime.adapters.sshTransport);
  startSeconds = Math.floor(Date.now() / 1000);
  delete server.replies.nvidiaSmi;
  Object.assign(server.replies, {
    host: createHostReply({ tools: 'sinfo' }),
    machineIdentity: ['login1', 'boot', '100', String(startSeconds)],
    slurmSetup: ['/usr/bin/sinfo', '', 'slurm 24.05.4'],
    slurmNodes: [
      formatNodeRow({
        name: 'n1',
        partition: 'gpu',
        timeLimit: '30:00',
        model: 'a100',
        gpuCount: 4,
        usedCount: 1,
      }),
    ],
  });
  setQueue({});
  profile = await addProfile(runtime);
  await connectProfile(runtime, profile.id);
  await advanceSeconds(5);
});
afterEach(() => {
  closeSessions(runtime);
  jest.useRealTimers();
});

describe('load on the controller', () => {
  test('asks for the queue once a minute', async () => {
    await advanceSeconds(290);
    expect(server.countStarts('slurmQueue')).toBe(5);
  });

  test('does not ask again after a reconnection', async () => {
    const { session } = runtime.sessions.getServices(profile.id);
    session.disconnect();
    await connectProfile(runtime, profile.id);
    await advanceSeconds(10);
    expect(server.countStarts('slurmQueue')).toBe(1);
  });

  test('asks for nodes only while they are retained', async () => {
    const release = getSlurm().partitions.retain();
    await advanceSeconds(5);
    release();
    await advanceSeconds(300);
    expect(server.countStarts('slurmNodes')).toBe(1);
  });

  test('doubles its interval while the controller is down', async () => {
    server.replies.slurmQueue = CONTROLLER_FAILURE;
    await advanceSeconds(600);
    // At 0, 1, 3 and 7 minutes.
    expect(server.countStarts('slurmQueue')).toBe(4);
  });

  test('keeps the jobs while the controller is down', async () => {
    server.replies.slurmQueue = CONTROLLER_FAILURE;
    await advanceSeconds(600);
    expect(getHistory().jobs).toMatchObject([{ state: 'running' }]);
  });

  test('asks accounting once while no job goes missing', async () => {
    setAccountedState('RUNNING');
    await advanceSeconds(600);
    expect(server.countStarts('slurmHistory')).toBe(1);
  });
});

describe('the end of a job', () => {
  test.each([
    ['TIMEOUT', 'timedOut'],
    ['OUT_OF_MEMORY', 'outOfMemory'],
    ['PREEMPTED', 'preempted'],
    ['NODE_FAIL', 'nodeFailed'],
  ])('records %s', async (State, expected) => {
    setQueue({ State });
    await advanceSeconds(65);
    expect(getHistory().jobs).toMatchObject([{ state: expected }]);
  });

  test('comes from accounting when the queue has dropped the job', async () => {
    closeSessions(runtime);
    setQueue();
    setAccountedState('CANCELLED by 1000');
    await connectProfile(runtime, profile.id);
    await advanceSeconds(5);
    expect(getHistory().jobs).toMatchObject([{ state: 'cancelled' }]);
  });

  test('is unknown without accounting', async () => {
    setQueue();
    await advanceSeconds(65);
    expect(getHistory().jobs).toMatchObject([{ state: 'ended' }]);
  });

  test('is undone when the job is requeued', async () => {
    setQueue({ State: 'PREEMPTED' });
    await advanceSeconds(65);
    setQueue({ State: 'PENDING', NodeList: '' });
    await advanceSeconds(65);
    expect(getHistory().jobs).toMatchObject([{ state: 'waiting', startedAt: null, endedAt: null }]);
  });

  test('of an array is a failure when a task failed that has left the queue', async () => {
    setQueue({ ArrayJobID: 9, ArrayTaskID: 1, State: 'FAILED' }, { ArrayJobID: 9, ArrayTaskID: 2 });
    await advanceSeconds(65);
    setQueue({ ArrayJobID: 9, ArrayTaskID: 2, State: 'COMPLETED' });
    await advanceSeconds(65);
    expect(getHistory().jobs.at(-1)).toMatchObject({
      state: 'failed',
      slurm: { taskCounts: { total: 2, failed: 1, finished: 1 } },
    });
  });
});

test('counts each task once when accounting still lists a started task as waiting', async () => {
  closeSessions(runtime);
  const formatLine = (id, rawId) =>
    [
      id,
      rawId,
      'ml',
      'CANCELLED by 0',
      'gpu',
      'n1',
      '',
      startSeconds,
      startSeconds,
      '',
      '0:0',
      '/w',
      'sweep',
    ].join('\x1f');
  server.replies.slurmHistory = [
    [formatLine('2_1', 3), formatLine('2_4', 4), formatLine('2_[1-8%2]', 2)].join('\n'),
  ];
  await connectProfile(runtime, profile.id);
  await advanceSeconds(5);
  expect(getHistory().jobs.at(-1).slurm.taskCounts).toMatchObject({ total: 8, cancelled: 8 });
});

test('says how many jobs of a long queue it leaves out', async () => {
  setQueue(
    {},
    ...Array.from({ length: 399 }, (_value, index) => ({ JobID: 100 + index, State: 'PENDING' })),
  );
  await advanceSeconds(65);
  expect(getSlurm().queue.store.getState().value).toEqual({ omittedCount: 250 });
});

test('Check all reads a cluster without a session', async () => {
  closeSessions(runtime);
  void runtime.freeGpus.checkAllServers();
  await advanceSeconds(2);
  expect(runtime.slurm.store.getState()[profile.id]).toMatchObject({ freeCount: 3, totalCount: 4 });
  expect(runtime.freeGpus.store.getState().failures).toEqual({});
});

test('opens a record that was stored without the Slurm field', () => {
  const jobs = getHistory().jobs.map((job) => ({ ...job, slurm: undefined }));
  expect(jobHistorySchema.parse({ ...getHistory(), jobs }).jobs).toMatchObject([{ slurm: null }]);
});
