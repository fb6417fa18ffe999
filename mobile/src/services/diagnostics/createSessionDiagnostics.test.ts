import { MemoryFileSystem } from '../../../../dev/MemoryFileSystem';
import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
} from '../../../../test/fakes/createFakeRuntime';
import { FakeProbeServer } from '../../../../test/fakes/FakeProbeServer';
import { getFileWorkspace, transferNames } from '../../../../test/support/transfers';
import { CodedError } from '../../types/errors';

let runtime, transport, server;

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const connectServer = async (fields) =>
  connectProfile(runtime, (await addProfile(runtime, fields)).id);
const getEntries = (source) =>
  runtime.diagnosticLog.store.getState().filter((entry) => entry.source === source);
const getTitles = () => getEntries('connection').map(({ title }) => title);

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createFakeRuntime();
  transport = runtime.adapters.sshTransport;
  server = new FakeProbeServer(transport);
});
afterEach(() => {
  closeSessions(runtime);
  jest.useRealTimers();
});

describe('connection', () => {
  test('logs each step once', async () => {
    await connectServer();
    expect(getTitles()).toEqual([
      'Preparing to connect',
      'Reaching the server',
      'Checking the host key',
      'Signing in',
      'Connected',
    ]);
  });

  test('logs the hops in the order that they are reached', async () => {
    const bastion = await addProfile(runtime, { name: 'bastion', host: 'bastion.example' });
    await connectServer({ jumpHostId: bastion.id });
    const entries = getEntries('connection').filter(({ title }) => title === 'Reaching the server');
    expect(entries.map(({ serverName, message }) => [serverName, message])).toEqual([
      ['train-01', 'address=bastion.example:22'],
      ['train-01', 'address=gpu.example:22'],
    ]);
  });

  test('logs no network step when the key is missing', async () => {
    await connectServer({ authType: 'key' }).catch(() => {});
    expect(getTitles()).toEqual(['Preparing to connect', 'Key not on this device']);
  });

  test('logs an hour of failed retries as one entry', async () => {
    await connectServer();
    runtime.diagnosticLog.clearEntries();
    transport.connectErrorCode = 'hostUnreachable';
    transport.dropConnections();
    await advanceSeconds(3600);
    transport.connectErrorCode = null;
    await advanceSeconds(30);
    expect(getTitles()).toEqual(['Connection lost', 'Server unreachable', 'Connected']);
  });

  test('logs a disconnection by the user', async () => {
    (await connectServer()).disconnect();
    expect(getTitles().at(-1)).toBe('Disconnected');
  });

  test('logs the closing of a connected session', async () => {
    await connectServer();
    closeSessions(runtime);
    expect(getTitles().at(-1)).toBe('Disconnected');
  });
});

test('logs a poller that keeps failing once', async () => {
  server.replies.nvidiaSmi = [{ output: 'Driver/library version mismatch', exitCode: 18 }];
  await connectServer();
  await advanceSeconds(120);
  expect(getEntries('monitor')).toMatchObject([
    { message: 'code=driverMismatch operation=gpus', occurrenceCount: 1 },
  ]);
});

test('logs a transfer once for all files that fail with one code', async () => {
  jest.useRealTimers();
  const remoteFiles = (transport.sftpClient = new MemoryFileSystem());
  for (const path of ['/a', '/b']) remoteFiles.writeBytes(path, Buffer.from('text'));
  remoteFiles.openFile = (path) => Promise.reject(new CodedError('permissionDenied', path));
  await transferNames(getFileWorkspace(runtime, await connectServer()), 'download', ['a', 'b']);
  expect(getEntries('transfer')).toMatchObject([
    { message: 'code=permissionDenied', occurrenceCount: 1 },
  ]);
});
