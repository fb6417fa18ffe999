import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import SshServer from 'ssh2/lib/server.js';

import { generateKeyPair, generatePassword } from '../../../../dev/credentials';
import {
  findFreePort,
  listenOnLoopback,
  LOOPBACK_ADDRESS,
  openNodeSocket,
} from '../../../../dev/network';
import { closeSessions } from '../../../../test/fakes/createFakeRuntime';
import { connectLogin, createSshRuntime } from '../../../../test/support/testRuntime';
import { waitUntil } from '../../../../test/support/waitUntil';
import { createSshTransport } from './createSshTransport';

const TIMEOUT_MS = 1000;
const ONE_TIME_CODE = '492817';
const password = generatePassword();
const hostKeys = [generateKeyPair().private];

let runtime;
let server;
let serverConnection;

beforeEach(async () => {
  runtime = await createSshRuntime({
    sshTransport: createSshTransport(openNodeSocket, TIMEOUT_MS),
  });
});
afterEach(() => {
  closeSessions(runtime);
  server?.close();
});

function connectToPort(port) {
  return connectLogin(runtime, {
    name: 'test',
    host: LOOPBACK_ADDRESS,
    port,
    username: 'ml',
    password,
  });
}

async function connectToServer(onAuthentication, banner?, onSession = (_accept) => {}) {
  server = new SshServer({ hostKeys, banner }, (connection) =>
    (serverConnection = connection)
      .on('error', () => {})
      .on('authentication', onAuthentication)
      .on('session', onSession)
      .on('tcpip', () => {}),
  );
  return connectToPort(await listenOnLoopback(server));
}

function requirePasswordAndCode(context) {
  if (context.method !== 'keyboard-interactive') return context.reject(['keyboard-interactive']);
  context.prompt([{ prompt: 'Password: ', echo: false }], ([passwordAnswer]) =>
    context.prompt([{ prompt: 'Verification code: ', echo: false }], ([codeAnswer]) =>
      passwordAnswer === password && codeAnswer === ONE_TIME_CODE
        ? context.accept()
        : context.reject(),
    ),
  );
}

function waitForInputPrompt() {
  return waitUntil(() =>
    runtime.prompts.store.getState().prompts.find(({ kind }) => kind === 'input'),
  );
}

test('reports a refused connection', async () => {
  await expect(connectToPort(await findFreePort())).rejects.toMatchObject({
    code: 'connectionRefused',
  });
});

test('times out when the server sends no identification', async () => {
  server = net.createServer((socket) => socket.resume());
  await expect(connectToPort(await listenOnLoopback(server))).rejects.toMatchObject({
    code: 'timeout',
  });
});

test('waits past the timeout for the answer to a login', async () => {
  const session = await connectToServer((context) =>
    setTimeout(() => context.accept(), TIMEOUT_MS * 1.5),
  );
  expect(session.store.getState().status).toBe('connected');
});

test('cancels a login that the server does not answer', async () => {
  const session = await connectToServer(() => runtime.sessions.getSessions()[0].disconnect());
  expect(session.store.getState()).toMatchObject({ status: 'idle', error: null });
});

test('shows instructions that come without a prompt', async () => {
  const session = await connectToServer((context) => {
    if (context.method !== 'keyboard-interactive') return context.reject(['keyboard-interactive']);
    context.prompt([], '', 'Enter 731904 in the app', () => context.accept());
  });
  expect(session.store.getState().banner).toBe('Enter 731904 in the app\n');
});

test('saves the password that answers a change request', async () => {
  const connecting = connectToServer((context) => {
    if (context.method !== 'password') return context.reject(['password']);
    context.requestChange('It has expired', (newPassword) =>
      newPassword === 'renewed' ? context.accept() : context.reject(),
    );
  });
  (await waitForInputPrompt()).respond({ values: ['renewed'] });
  const { profileId } = await connecting;
  expect(await runtime.passwords.readPassword(runtime.profiles.findChain(profileId))).toBe(
    'renewed',
  );
});

test.each([
  ['exec', (connection) => connection.openExec('true')],
  ['SFTP', (connection) => connection.openSftp()],
  ['direct-tcpip', (connection) => connection.openTcp(LOOPBACK_ADDRESS, 1)],
])('times out an unanswered %s request', async (_name, sendRequest) => {
  const session = await connectToServer((context) => context.accept());
  await expect(sendRequest(session.getConnection())).rejects.toMatchObject({ code: 'timeout' });
});

test('answers the password challenge from the keychain and asks only for the code', async () => {
  const connecting = connectToServer(requirePasswordAndCode);
  const prompt = await waitForInputPrompt();
  prompt.respond({ values: [ONE_TIME_CODE] });
  await connecting;
  expect(prompt.request.fields).toEqual([{ label: 'Verification code', isSecret: true }]);
});

test('runs no timeout during a prompt', async () => {
  const connecting = connectToServer(requirePasswordAndCode);
  const prompt = await waitForInputPrompt();
  await sleep(TIMEOUT_MS * 1.5);
  prompt.respond({ values: [ONE_TIME_CODE] });
  expect((await connecting).store.getState().status).toBe('connected');
});

test('schedules no retry for a login that needs a one-time code', async () => {
  const connecting = connectToServer(requirePasswordAndCode);
  (await waitForInputPrompt()).respond({ values: [ONE_TIME_CODE] });
  const session = await connecting;
  serverConnection.end();
  await waitUntil(() => session.store.getState().error);
  expect(session.store.getState()).toMatchObject({
    status: 'disconnected',
    isRetryScheduled: false,
  });
});

test('waits past the timeout after a banner with a sign-in URL', async () => {
  const banner = 'Sign in at https://login.example/a1\r\n';
  const session = await connectToServer(
    (context) => setTimeout(() => context.accept(), TIMEOUT_MS * 1.5),
    banner,
  );
  expect(session.store.getState()).toMatchObject({ status: 'connected', banner });
});

test.each([
  ['exec', (connection) => connection.openExec('true')],
  ['subsystem', (connection) => connection.openSftp()],
  ['shell', (connection) => connection.openShell({ columns: 80, rows: 24 })],
])('closes the channel of a refused %s request', async (_name, openChannel) => {
  const serverSessions = [];
  // A session without a listener for a request refuses it.
  const handleSession = (accept) => {
    const serverSession = { isClosed: false };
    serverSessions.push(serverSession);
    accept()
      .on('pty', (acceptPty) => acceptPty())
      .on('close', () => (serverSession.isClosed = true));
  };
  const session = await connectToServer((context) => context.accept(), undefined, handleSession);
  await expect(openChannel(session.getConnection())).rejects.toMatchObject({
    code: 'requestRefused',
  });
  const refusedSessions = [...serverSessions];
  await waitUntil(() => refusedSessions.every(({ isClosed }) => isClosed), 4000);
});
