import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
} from '../../../test/fakes/createFakeRuntime';
import { FakeProbeServer, formatGpuRow } from '../../../test/fakes/FakeProbeServer';

const HIDDEN_TEXT = { title: 'Tensorside', body: 'Open the app to see what happened.' };

let runtime, server, system, profileId;

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const postEvent = (id = profileId) =>
  runtime.notifications.postEvent({ kind: 'alert', profileId: id, text: 'GPU idle' });

function reportTransfers(...statuses) {
  const transfers = statuses.map((status, id) => ({
    id,
    status,
    direction: 'upload',
    failures: [],
  }));
  runtime.sessions.getServices(profileId).files.transferQueue.store.setState({ transfers });
}

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createFakeRuntime();
  system = runtime.adapters.system;
  server = new FakeProbeServer(runtime.adapters.sshTransport);
  profileId = (await addProfile(runtime)).id;
  await connectProfile(runtime, profileId);
  await advanceSeconds(2);
  runtime.adapters.deviceEvents.setForeground(false);
});
afterEach(() => {
  closeSessions(runtime);
  jest.useRealTimers();
});

test('asks for the permission once, at the first connection', () => {
  expect(system.permissionRequestCount).toBe(1);
});

test('posts an alert', async () => {
  server.replies.nvidiaSmi = [formatGpuRow({ temperature: 91 }), ''];
  await advanceSeconds(90);
  expect(system.notifications).toEqual([
    {
      title: 'train-01',
      body: 'GPU running hot: GPU 0 · 91\u00a0°C',
      target: { kind: 'alert', profileId },
    },
  ]);
});

test('posts the end of a job without its arguments', () => {
  const repository = runtime.jobs.getRepository(profileId);
  const job = {
    id: 'job',
    origin: { kind: 'process' },
    name: 'eval.py --suite mmlu',
    isOwn: true,
    state: 'running',
    endedAt: null,
  };
  repository.recordMachine({ hostName: 'host', bootId: 'boot', bootedAt: null });
  repository.saveJobs([job]);
  repository.recordEnds([{ ...job, state: 'crashed', endedAt: Date.now() }]);
  expect(system.notifications).toMatchObject([
    { body: 'eval.py: Crashed', target: { subjectId: 'job' } },
  ]);
});

test.each([
  [['done'], ['Upload finished']],
  [['done', 'failed'], ['1 of 2 transfers failed']],
  [['done', 'running'], []],
  [['cancelled'], []],
])('for transfers that become %j posts %j', (statuses, expected) => {
  reportTransfers(...statuses.map(() => 'running'));
  reportTransfers(...statuses);
  expect(system.notifications.map(({ body }) => body)).toEqual(expected);
});

test("posts a terminal's request for attention without its text", () => {
  runtime.attention.reportAttention({ profileId, paneId: 'pane', message: 'token=abc' });
  expect(system.notifications).toEqual([
    {
      title: 'train-01',
      body: 'A terminal needs you',
      target: { kind: 'attention', profileId, subjectId: 'pane' },
    },
  ]);
});

test('posts nothing for a connection that comes back', async () => {
  runtime.adapters.sshTransport.dropConnections();
  await advanceSeconds(60);
  expect(system.notifications).toEqual([]);
});

test('posts once for a connection that is lost for good', async () => {
  runtime.adapters.sshTransport.connectErrorCode = 'hostUnreachable';
  runtime.adapters.sshTransport.dropConnections();
  await advanceSeconds(600);
  expect(system.notifications).toMatchObject([{ target: { kind: 'connectionLoss' } }]);
});

test.each([
  ['in the foreground', () => runtime.adapters.deviceEvents.setForeground(true)],
  ['after removal from Recents', () => system.appClosures.emit()],
  ['for a kind that is switched off', () => runtime.notifications.setKindEnabled('alert', false)],
])('posts nothing %s', async (_name, prepare) => {
  await prepare();
  postEvent();
  expect(system.notifications).toEqual([]);
});

test('holds no details with the app lock on', async () => {
  await runtime.settings.updateSettings({ appLock: true });
  postEvent();
  expect(system.notifications).toMatchObject([HIDDEN_TEXT]);
});

test('holds no details of a protected server', async () => {
  postEvent((await addProfile(runtime, { name: 'vault', requireBiometric: true })).id);
  expect(system.notifications).toMatchObject([HIDDEN_TEXT]);
});

test('holds no details of a server behind a protected one', async () => {
  const jumpHost = await addProfile(runtime, { name: 'gateway', requireBiometric: true });
  postEvent((await addProfile(runtime, { name: 'node', jumpHostId: jumpHost.id })).id);
  expect(system.notifications).toMatchObject([HIDDEN_TEXT]);
});
