import { execFile } from 'node:child_process';
import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { WebSocket, WebSocketServer } from 'ws';

import { findFreePort } from '../../dev/network';
import type { ServerSession } from '../../mobile/src/services/sessions/ServerSession';
import type { AppRuntime } from '../../mobile/src/store/appRuntime';
import { closeSessions } from '../fakes/createFakeRuntime';
import { findProgram } from '../support/findProgram';
import { startLinkProxy, type LinkProxy } from '../support/startLinkProxy';
import { startOpenSsh, type SshDaemon } from '../support/startSshDaemon';
import { connectLogin, createSshRuntime } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';
import { addForward, getServerWeb, openPage } from '../support/webServices';

const MEBIBYTE = 1024 * 1024;
const BODY = randomBytes(3 * MEBIBYTE);

let runtime: AppRuntime;
let daemon: SshDaemon;
let proxy: LinkProxy;
let session: ServerSession;
let servers: net.Server[];

const getDigest = (data: Buffer) => createHash('sha256').update(data).digest('hex');
const createHttpServer = () => http.createServer((_request, response) => response.end(BODY));

async function connectDaemon(configLines: string[] = []) {
  daemon = await startOpenSsh({ configLines });
  proxy = await startLinkProxy(daemon.login.port);
  session = await connectLogin(runtime, { ...daemon.login, port: proxy.port });
}

async function startTarget(server: net.Server = createHttpServer(), address = '127.0.0.1') {
  servers.push(server);
  await once(server.listen(0, address), 'listening');
  return server.address().port;
}

async function startForward(kind, targetPort?: number) {
  const bindPort = await findFreePort();
  const target = kind === 'socks' ? {} : { targetHost: '127.0.0.1', targetPort };
  return { bindPort, ...(await addForward(runtime, session, { kind, bindPort, ...target })) };
}

async function downloadDigest(...curlArguments: string[]) {
  const options = { encoding: 'buffer', maxBuffer: 2 * BODY.length, env: {} };
  const { stdout } = await promisify(execFile)(
    findProgram('curl'),
    ['-qsSg', ...curlArguments],
    options,
  );
  return getDigest(stdout);
}

beforeEach(async () => {
  runtime = await createSshRuntime();
  servers = [];
});
afterEach(async () => {
  closeSessions(runtime);
  servers.forEach((server) => server.close());
  proxy.stop();
  await daemon.stop();
});

describe.each(['local', 'remote'])('%s forward', (kind) => {
  test('carries curl', async () => {
    await connectDaemon();
    const { bindPort } = await startForward(kind, await startTarget());
    expect(await downloadDigest(`http://127.0.0.1:${bindPort}/`)).toBe(getDigest(BODY));
  });

  test('restarts after a reconnect', async () => {
    await connectDaemon();
    const { bindPort, getState } = await startForward(kind, await startTarget());
    proxy.cutConnections();
    await waitUntil(() => getState().status === 'waiting');
    await waitUntil(() => getState().status === 'running');
    expect(await downloadDigest(`http://127.0.0.1:${bindPort}/`)).toBe(getDigest(BODY));
  });

  test('delivers the reply to a client that has half-closed', async () => {
    await connectDaemon();
    const echoServer = net.createServer({ allowHalfOpen: true }, (socket) => socket.pipe(socket));
    const { bindPort } = await startForward(kind, await startTarget(echoServer));
    const chunks = await net.connect(bindPort, '127.0.0.1').end(BODY).toArray();
    expect(getDigest(Buffer.concat(chunks))).toBe(getDigest(BODY));
  });

  test('reports a port in use', async () => {
    await connectDaemon();
    const bindPort = await startTarget();
    const fields = { kind, bindPort, targetHost: '127.0.0.1', targetPort: bindPort };
    const { getState } = await addForward(runtime, session, fields);
    expect(getState().error.code).toBe(`${kind}PortInUse`);
  });

  test('reports a refused target', async () => {
    await connectDaemon();
    const { bindPort, getState } = await startForward(kind, await findFreePort());
    await expect(downloadDigest(`http://127.0.0.1:${bindPort}/`)).rejects.toThrow();
    expect(getState().error.code).toBe(kind === 'local' ? 'targetRefused' : 'deviceTargetRefused');
  });

  test('reports AllowTcpForwarding no', async () => {
    await connectDaemon(['AllowTcpForwarding no']);
    const { bindPort, getState } = await startForward(kind, await startTarget());
    await expect(downloadDigest(`http://127.0.0.1:${bindPort}/`)).rejects.toThrow();
    expect(getState().error.code).toBe('forwardingProhibited');
  });
});

test.each([
  ['an IPv4 address', '--socks5', '127.0.0.1', '127.0.0.1'],
  ['an IPv6 address', '--socks5', '[::1]', '::1'],
  ['a name that the server resolves', '--socks5-hostname', 'localhost', '127.0.0.1'],
])('SOCKS5 carries curl to %s', async (_description, option, host, address) => {
  await connectDaemon();
  const port = await startTarget(createHttpServer(), address);
  const { bindPort } = await startForward('socks');
  const digest = await downloadDigest(option, `127.0.0.1:${bindPort}`, `http://${host}:${port}/`);
  expect(digest).toBe(getDigest(BODY));
});

test('a reader that has stalled stops the sender', async () => {
  await connectDaemon();
  let sentByteCount = 0;
  function* generateChunks() {
    for (; ; sentByteCount += MEBIBYTE) yield BODY.subarray(0, MEBIBYTE);
  }
  const sender = net.createServer((socket) => {
    const source = Readable.from(generateChunks(), { objectMode: false });
    source.pipe(socket.on('error', () => source.destroy()));
  });
  const { bindPort } = await startForward('local', await startTarget(sender));
  const reader = net.connect(bindPort, '127.0.0.1');
  await once(reader, 'readable');
  await waitUntil(async () => {
    const previousByteCount = sentByteCount;
    await sleep(500);
    return sentByteCount === previousByteCount;
  });
  reader.destroy();
  // The channel window, the app's queues and the kernel's buffer for the reader.
  expect(proxy.byteCounts.toClient).toBeLessThan(16 * MEBIBYTE);
});

test('200 connections leave no channel behind', async () => {
  await connectDaemon(['LogLevel DEBUG1']);
  const echoServer = net.createServer((socket) => socket.on('error', () => {}).pipe(socket));
  const { bindPort, getState } = await startForward('local', await startTarget(echoServer));
  for (let index = 0; index < 200; index += 1) {
    const socket = net.connect(bindPort, '127.0.0.1');
    // In turn: EOF without data, a normal close, and a reset.
    if (index % 3 > 0) {
      socket.write('ping');
      await once(socket, 'data');
    }
    await once(index % 3 === 2 ? socket.resetAndDestroy() : socket.resume().end(), 'close');
  }
  const countLogLines = (pattern) => daemon.getLog().match(pattern)?.length ?? 0;
  await waitUntil(() => getState().connectionCount === 0);
  await waitUntil(() => countLogLines(/free: direct-tcpip/g) >= 200);
  expect(countLogLines(/ctype direct-tcpip/g)).toBe(countLogLines(/free: direct-tcpip/g));
});

test('an unidentified listener is listed and receives no connection', async () => {
  await connectDaemon();
  const onConnection = jest.fn();
  const port = await startTarget(net.createServer(onConnection), '::1');
  const { discovery } = getServerWeb(runtime, session);
  await waitUntil(() => discovery.findPort(port));
  await discovery.ports.refresh();
  expect(discovery.findPort(port)).toMatchObject({ kind: null, host: '::1' });
  expect(onConnection).not.toHaveBeenCalled();
});

test('a page reaches its server over a WebSocket', async () => {
  await connectDaemon();
  const server = createHttpServer();
  new WebSocketServer({ server }).on('connection', (webSocket) => webSocket.send('kernel ready'));
  const { localPort } = await openPage(runtime, session, {
    host: null,
    port: await startTarget(server),
  });
  const [message] = await once(new WebSocket(`ws://127.0.0.1:${localPort}/`), 'message');
  expect(String(message)).toBe('kernel ready');
});
