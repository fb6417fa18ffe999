import { once } from 'node:events';
import { setImmediate as flushEvents } from 'node:timers/promises';

import { nativeSockets } from '../../../../test/fakes/FakeNativeSockets';
import { openNativeSocket } from './openNativeSocket';

// The library's real JavaScript runs on a fake native module.
jest.mock('react-native', () =>
  jest
    .requireActual('../../../../test/fakes/FakeNativeSockets')
    .nativeSockets.createReactNativeMock(),
);
jest.mock('react-native-quick-base64', () => ({
  toByteArray: (text) => new Uint8Array(Buffer.from(text, 'base64')),
}));

function connectSocket() {
  nativeSockets.calls = [];
  const opening = openNativeSocket('gpu.example', 22, 10_000);
  nativeSockets.emitEvent('connect', { connection: {} });
  return opening;
}

function emitData(data: Buffer) {
  nativeSockets.emitEvent('data', { data: data.toString('base64') });
}

test('passes connectTimeout', async () => {
  await connectSocket();
  expect(nativeSockets.getCalls('connect')[0][2]).toMatchObject({ connectTimeout: 10_000 });
});

test('sets no-delay', async () => {
  await connectSocket();
  expect(nativeSockets.getCalls('setNoDelay')).toEqual([[true]]);
});

test('rejects with the native connect error', async () => {
  const opening = openNativeSocket('gpu.example', 22, 10_000);
  nativeSockets.emitEvent('error', { error: 'Connection refused' });
  await expect(opening).rejects.toThrow('Connection refused');
});

test('has the stream state that ssh2 checks before each write', async () => {
  expect(await connectSocket()).toMatchObject({ writable: true, _readableState: { ended: false } });
});

test('joins the writes of one packet into one native write', async () => {
  const socket = await connectSocket();
  for (const part of ['length', 'payload', 'mac']) socket.write(Buffer.from(part));
  await flushEvents();
  expect(nativeSockets.getCalls('write')).toEqual([[btoa('lengthpayloadmac'), 0]]);
});

test('sends a single write', async () => {
  (await connectSocket()).write(Buffer.from('a'));
  await flushEvents();
  expect(nativeSockets.getCalls('write')).toEqual([[btoa('a'), 0]]);
});

test('closes only after the pending write is confirmed', async () => {
  const socket = await connectSocket();
  socket.write(Buffer.from('last'));
  socket.end();
  await flushEvents();
  const closeCountBeforeConfirmation = nativeSockets.getCalls('close').length;
  nativeSockets.emitEvent('written', { msgId: 0 });
  await flushEvents();
  expect([closeCountBeforeConfirmation, nativeSockets.getCalls('close').length]).toEqual([0, 1]);
});

test('pauses the native reader until the buffer drains', async () => {
  const socket = await connectSocket();
  emitData(Buffer.alloc(300_000));
  socket.resume();
  await flushEvents();
  expect(nativeSockets.calls.map(({ method }) => method).slice(-2)).toEqual(['pause', 'resume']);
});

test('makes no native call on a socket that it has closed', async () => {
  const socket = await connectSocket();
  emitData(Buffer.alloc(300_000));
  await once(socket.end(), 'finish');
  await once(socket.resume(), 'close');
  expect(nativeSockets.calls.at(-1)?.method).toBe('close');
});

test('delivers data that was in flight when the reader paused and the peer closed', async () => {
  const socket = await connectSocket();
  emitData(Buffer.alloc(300_000));
  emitData(Buffer.alloc(16_384));
  nativeSockets.emitEvent('end');
  expect(Buffer.concat(await socket.toArray())).toHaveLength(316_384);
});

test('closes when the peer closes during an unconfirmed write', async () => {
  const socket = await connectSocket();
  socket.write(Buffer.from('unconfirmed'));
  await flushEvents();
  nativeSockets.emitEvent('close');
  await once(socket.resume(), 'close');
  expect(socket.destroyed).toBe(true);
});

test('delivers data that arrives before the connect event', async () => {
  const opening = openNativeSocket('gpu.example', 22, 10_000);
  emitData(Buffer.from('SSH-2.0-OpenSSH'));
  nativeSockets.emitEvent('connect', { connection: {} });
  expect(String((await opening).read())).toBe('SSH-2.0-OpenSSH');
});
