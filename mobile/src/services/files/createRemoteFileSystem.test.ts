import { MemoryFileSystem } from '../../../../dev/MemoryFileSystem';
import { FakeSshTransport } from '../../../../test/fakes/FakeSshTransport';
import { createPooledConnection } from '../sessions/createPooledConnection';
import { SessionChannelPool } from '../sessions/SessionChannelPool';
import { createRemoteFileSystem } from './createRemoteFileSystem';
import { SFTP_IDLE_DELAY_MS } from './SftpChannel';

let server;
let connection;
let files;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeSshTransport();
  server.maxSessionCount = 1;
  server.sftpClient = new MemoryFileSystem();
  const transportConnection = await server.createConnection({}, { onClose: () => {} });
  connection = createPooledConnection(transportConnection, new SessionChannelPool(() => {}));
  files = createRemoteFileSystem({ getConnection: () => connection });
});
afterEach(() => jest.useRealTimers());

async function requestOtherChannel() {
  void connection.openExec('query');
  await jest.advanceTimersByTimeAsync(SFTP_IDLE_DELAY_MS);
}

const getOpenChannel = () => server.channels.find(({ isClosed }) => !isClosed);

test('keeps its channel while a file is open', async () => {
  await files.createFile('/a.bin', null);
  await requestOtherChannel();
  expect(getOpenChannel().kind).toBe('sftp');
});

test('releases its channel after the last file is closed', async () => {
  await (await files.createFile('/a.bin', null)).close();
  await requestOtherChannel();
  expect(getOpenChannel().kind).toBe('exec');
});

test('opens a new channel after its channel was reclaimed', async () => {
  await files.listDirectory('/');
  await requestOtherChannel();
  getOpenChannel().emitClose(0);
  await files.listDirectory('/');
  expect(getOpenChannel().kind).toBe('sftp');
});
