import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
} from '../../../test/fakes/createFakeRuntime';
import { FakeProbeServer } from '../../../test/fakes/FakeProbeServer';
import { getTelemetry } from '../../../test/support/telemetry';
import { getContainerActions } from '../services/telemetry/containers/containerCommands';

const CONTAINER = { engine: 'docker', id: 'abc', name: 'web', image: 'nginx' };

let runtime, server, telemetry;

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const getNoticeText = () => runtime.notices.store.getState().notice?.text;
const getPrompts = () => runtime.prompts.store.getState().prompts;

async function confirmAction(action, State, Status) {
  server.replies.dockerList = [
    JSON.stringify({ ID: 'abc', Names: 'web', Image: 'nginx', State, Status }),
  ];
  void runtime.monitorActions.changeContainer(telemetry, CONTAINER, action);
  getPrompts()[0].respond(true);
  await advanceSeconds(1);
}

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createFakeRuntime();
  server = new FakeProbeServer(runtime.adapters.sshTransport);
  Object.assign(server.replies, { containerAction: [''], containerActionWait: [''] });
  telemetry = getTelemetry(runtime, await connectProfile(runtime, (await addProfile(runtime)).id));
  await advanceSeconds(2);
});
afterEach(() => {
  closeSessions(runtime);
  jest.useRealTimers();
});

test.each([
  ['start', 'running', 'Up 2 seconds', 'Started web.'],
  ['start', 'exited', 'Exited (1)', 'web has exited. Status: Exited (1).'],
  ['unpause', 'running', 'Up 1 hour', 'Unpaused web.'],
])('reports %s of a container that is then %s', async (action, state, status, expected) => {
  await confirmAction(action, state, status);
  expect(getNoticeText()).toBe(expected);
});

test('offers Unpause for a paused container', () => {
  expect(getContainerActions({ state: 'paused' })).toContain('unpause');
});

describe('a slow restart', () => {
  beforeEach(async () => {
    server.replies.containerAction = 'hang';
    await confirmAction('restart', 'running', 'Up 2 seconds');
    await advanceSeconds(600);
  });

  test('stays under way', () => {
    expect(telemetry.pendingActions.getState().abc).toBe('Restarting');
  });

  test('is not started twice', async () => {
    await confirmAction('restart', 'running', 'Up 2 seconds');
    expect(server.countStarts('containerAction')).toBe(1);
  });

  test('reports the state that it reached after a lost connection', async () => {
    runtime.adapters.sshTransport.dropConnections();
    await advanceSeconds(10);
    expect(getNoticeText()).toBe('web is running. Status: Up 2 seconds.');
  });
});

test('withdraws the offer of SIGKILL when the process exits', async () => {
  server.replies.signal = ['stillRunning'];
  void runtime.monitorActions.killProcess(telemetry, {
    pid: 7,
    startTime: '1',
    command: 'a',
    user: 'ml',
  });
  getPrompts()[0].respond(true);
  await advanceSeconds(5);
  server.replies.signal = ['processChanged'];
  await advanceSeconds(2);
  expect([getPrompts(), getNoticeText()]).toEqual([[], 'The process has ended.']);
});

test.each([
  ['postgres', 'FATAL:  database "mlflwo" does not exist'],
  ['mysql', "ERROR 1049 (42000): Unknown database 'mlflwo'"],
])('names a mistyped %s database', async (kind, output) => {
  server.replies[kind] = [{ output, exitCode: 2 }];
  telemetry.databases[kind].retain();
  await advanceSeconds(1);
  expect(telemetry.databases[kind].store.getState().error.code).toBe('databaseNotFound');
});
