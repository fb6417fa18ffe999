import { setImmediate as flushEvents } from 'node:timers/promises';

import { nativeSockets } from '../../../../test/fakes/FakeNativeSockets';
import { nativeTcpSockets } from './nativeTcpSockets';

// The library's real JavaScript runs on a fake native module.
jest.mock('react-native', () =>
  jest
    .requireActual('../../../../test/fakes/FakeNativeSockets')
    .nativeSockets.createReactNativeMock(),
);
jest.mock('react-native-quick-base64', () => ({
  toByteArray: (text) => new Uint8Array(Buffer.from(text, 'base64')),
}));

// Android numbers accepted sockets from -1 downward.
const ACCEPTED_SOCKET_ID = -1;

const nativeServer = {
  listen: jest.fn((id, _options) => (nativeSockets.lastSocketId = id)),
  close: jest.fn(),
};
Object.assign(nativeSockets.nativeModule, nativeServer);

function startListener(onConnection = jest.fn()) {
  const listening = nativeTcpSockets.listen(8000, onConnection);
  nativeSockets.emitEvent('listening', { connection: { localAddress: '127.0.0.1' } });
  return listening;
}

function acceptConnection() {
  const serverId = nativeSockets.lastSocketId;
  nativeSockets.nativeModule.connect(ACCEPTED_SOCKET_ID);
  const info = { id: ACCEPTED_SOCKET_ID, connection: {} };
  nativeSockets.emitEvent('connection', { id: serverId, info });
}

test('binds to loopback', async () => {
  await startListener();
  expect(nativeServer.listen.mock.lastCall[1]).toEqual({ port: 8000, host: '127.0.0.1' });
});

test('closes the native server', async () => {
  (await startListener()).close();
  expect(nativeServer.close).toHaveBeenCalledWith(nativeSockets.lastSocketId);
});

test('does not close a server that the library closed after an error', async () => {
  const listener = await startListener();
  const serverId = nativeSockets.lastSocketId;
  acceptConnection();
  nativeServer.close.mockClear();
  nativeSockets.emitEvent('error', { id: serverId, error: 'accept failed: EMFILE' });
  listener.close();
  expect(nativeServer.close).toHaveBeenCalledTimes(1);
});

test.each([
  ['bind failed: EADDRINUSE (Address already in use)', 'localPortInUse'],
  ['Address already in use', 'localPortInUse'],
  ['bind failed: EACCES (Permission denied)', 'localPortDenied'],
  ['Too many open files', 'listenFailed'],
])('converts "%s" to %s', async (error, expectedCode) => {
  const listening = nativeTcpSockets.listen(8001, jest.fn());
  nativeSockets.emitEvent('error', { error });
  await expect(listening).rejects.toMatchObject({ code: expectedCode });
});

describe('a port that the app has just closed', () => {
  const failListen = (id) =>
    queueMicrotask(() => nativeSockets.emitEvent('error', { id, error: 'Address already in use' }));
  const acceptListen = (id) =>
    queueMicrotask(() => nativeSockets.emitEvent('listening', { id, connection: {} }));

  beforeEach(async () => (await startListener()).close());

  test('is bound once the native close has run', async () => {
    nativeServer.listen.mockImplementationOnce(failListen).mockImplementationOnce(acceptListen);
    await expect(nativeTcpSockets.listen(8000, jest.fn())).resolves.toMatchObject({ port: 8000 });
  });

  test('is reported as in use when another app has taken it', async () => {
    await nativeServer.listen.withImplementation(failListen, () =>
      expect(nativeTcpSockets.listen(8000, jest.fn())).rejects.toMatchObject({
        code: 'localPortInUse',
      }),
    );
  });
});

test('delivers the data of an accepted connection', async () => {
  const onData = jest.fn();
  await startListener(jest.fn((stream) => stream.listen({ onData, onClose() {} })));
  acceptConnection();
  nativeSockets.emitEvent('data', { data: btoa('GET') });
  await flushEvents();
  expect(String(onData.mock.lastCall[0])).toBe('GET');
});

test('writes to a connection that it opened', async () => {
  const connecting = nativeTcpSockets.connect('localhost', 9000);
  nativeSockets.emitEvent('connect', { connection: {} });
  void (await connecting).write(Buffer.from('ping'));
  await flushEvents();
  expect(nativeSockets.getCalls('write')).toEqual([[btoa('ping'), 0]]);
});
