import net from 'node:net';

import { startDemoServer } from '../../../../dev/demo-server/startDemoServer';
import { closeSessions } from '../../../../test/fakes/createFakeRuntime';
import { nativeSockets } from '../../../../test/fakes/FakeNativeSockets';
import { connectLogin, createSshRuntime } from '../../../../test/support/testRuntime';
import { waitUntil } from '../../../../test/support/waitUntil';
import { runScript } from '../../services/shell/runScript';
import { createSshTransport } from '../ssh/createSshTransport';
import { openNativeSocket } from './openNativeSocket';

jest.mock('react-native', () =>
  jest
    .requireActual('../../../../test/fakes/FakeNativeSockets')
    .nativeSockets.createReactNativeMock(),
);
jest.mock('react-native-quick-base64', () => ({
  toByteArray: (text) => new Uint8Array(Buffer.from(text, 'base64')),
}));

/** Backs the fake native module with a real TCP socket. */
function forwardNativeCalls() {
  let socket;
  const emitEvent = (name, fields) => nativeSockets.emitEvent(name, fields);
  const handlers = {
    connect(host, port) {
      socket = net.connect({ host, port, allowHalfOpen: true }, () =>
        emitEvent('connect', { connection: {} }),
      );
      socket.on('data', (data) => emitEvent('data', { data: data.toString('base64') }));
      for (const name of ['end', 'error']) socket.on(name, () => emitEvent('end'));
    },
    write: (text, msgId) => socket.write(text, 'base64', () => emitEvent('written', { msgId })),
    close: () => socket.destroy(),
  };
  nativeSockets.onCall = (method, parameters) => handlers[method]?.(...parameters);
}

let server;
let runtime;
let session;

beforeEach(async () => {
  forwardNativeCalls();
  server = await startDemoServer({ workloads: 'none' });
  runtime = await createSshRuntime({ sshTransport: createSshTransport(openNativeSocket) });
  session = await connectLogin(runtime, server.login);
});
afterEach(async () => {
  closeSessions(runtime);
  await server.stop();
});

test('carries an SSH session in both directions', async () => {
  const text = 'payload '.repeat(100_000);
  const { stdout } = await runScript(session.getConnection(), `cat <<'END'\n${text}\nEND`);
  expect(stdout === `${text}\n`).toBe(true);
});

test('closes the native socket when the server closes', async () => {
  server.dropConnections();
  await waitUntil(() => session.store.getState().status === 'disconnected');
  expect(nativeSockets.calls.at(-1).method).toBe('close');
});
