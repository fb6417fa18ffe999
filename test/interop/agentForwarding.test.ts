import { appendFileSync, existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTmuxPanesProbe } from '../../mobile/src/services/jobs/tmuxPanes';
import { getRouteKey } from '../../mobile/src/services/profiles/getRouteKey';
import { wrapPosixScript } from '../../mobile/src/services/terminal/paneLaunch';
import { addProfile } from '../fakes/createFakeRuntime';
import { addKey } from '../support/keyFixtures';
import { createAuthority, startSignInFixture } from '../support/signInFixture';
import { startLinkProxy } from '../support/startLinkProxy';
import { connectLogin } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

const SIGN_COMMAND = 'ssh-add -T ~/key.pub';

let fixture, runtime, daemon, link, session, key;

beforeEach(async () => {
  fixture = await startSignInFixture();
  ({ runtime } = fixture);
  key = await addKey(runtime);
});
afterEach(async () => {
  link.stop();
  await fixture.stop();
});

const getHomePath = (name) => path.join(daemon.homeDirectory, name);

const formatOnwardLogin = () =>
  `ssh -F /dev/null -o BatchMode=yes -o StrictHostKeyChecking=accept-new -o UserKnownHostsFile=/dev/null -p ${daemon.login.port} tester@127.0.0.1 echo onward`;

async function connectServer({ configLines = [], createGrant = (grant) => grant } = {}) {
  daemon = await fixture.startDaemon({ configLines });
  link = await startLinkProxy(daemon.login.port);
  writeFileSync(getHomePath('key.pub'), key.publicKey);
  const login = { ...daemon.login, port: link.port };
  const agentGrant = createGrant({ keyIds: [key.id], routeKey: getRouteKey([login]) });
  session = await connectLogin(runtime, login, { agentGrant });
}

/** Answers each request for a signature with `choiceId`. Returns the requests as they arrive. */
function answerRequests(choiceId, beforeAnswer = () => {}) {
  const requests = [];
  runtime.prompts.store.subscribe(({ prompts: [prompt] }) => {
    if (prompt?.kind !== 'choice') return;
    requests.push(prompt.request);
    beforeAnswer();
    prompt.respond(choiceId);
  });
  return requests;
}

async function runInShell(script) {
  session.getConnection().forwardGrantedAgent();
  const channel = await session
    .getConnection()
    .openShell({ columns: 80, rows: 24 }, wrapPosixScript(script));
  let output = '';
  return new Promise((resolve) =>
    channel.listen({
      onData: (data) => (output += Buffer.from(data)),
      onClose: (exitCode) => resolve({ isSuccess: exitCode === 0, output }),
    }),
  );
}

const canSign = async () => (await runInShell(SIGN_COMMAND)).isSuccess;

test.each([
  ['by default', () => undefined],
  ['under a grant for another route', (grant) => ({ ...grant, routeKey: '[]' })],
])('forwards no agent %s', async (_name, createGrant) => {
  await connectServer({ createGrant });
  expect((await runInShell('test -z "$SSH_AUTH_SOCK"')).isSuccess).toBe(true);
});

test('opens a shell on a server that forbids agent forwarding', async () => {
  await connectServer({ configLines: ['AllowAgentForwarding no'] });
  expect((await runInShell('true')).isSuccess).toBe(true);
});

test('lists only the granted key', async () => {
  await addKey(runtime, 'other');
  await connectServer();
  expect((await runInShell('ssh-add -l')).output.trim()).toBe(
    `256 ${key.fingerprint} phone (ED25519)`,
  );
});

test.each([
  ['ed25519', 256],
  ['rsa', 2048],
  ['ecdsa', 521],
])('signs in onwards with an %s key', async (type, bits) => {
  key = await runtime.keys.createKey({ name: type, type, bits, comment: 'me@phone' });
  await connectServer();
  appendFileSync(getHomePath('.ssh/authorized_keys'), key.publicKey);
  const requests = answerRequests('allowOnce');
  const { output } = await runInShell(formatOnwardLogin());
  expect(output).toContain('onward');
  expect(requests[0].message).toContain('as “tester”');
});

test('signs in onwards with a certificate', async () => {
  const authority = createAuthority(fixture.directory);
  await runtime.keys.attachCertificate(key, authority.signKey(key, '-n', 'tester'));
  await connectServer({ configLines: [`TrustedUserCAKeys ${authority.publicKeyFile}`] });
  answerRequests('allowOnce');
  expect((await runInShell(formatOnwardLogin())).output).toContain('onward');
});

test('does not sign with a key that is not granted', async () => {
  await connectServer();
  writeFileSync(getHomePath('key.pub'), (await addKey(runtime, 'other')).publicKey);
  const requests = answerRequests('allowOnce');
  expect([await canSign(), requests]).toEqual([false, []]);
});

test('refuses to add or remove keys', async () => {
  await connectServer();
  expect((await runInShell(`ssh-add ${daemon.privateKeyFile} || ssh-add -D`)).isSuccess).toBe(
    false,
  );
});

test.each([
  ['allowOnce', true, 2],
  ['allowConnection', true, 1],
  [null, false, 2],
  ['denyConnection', false, 1],
])('answers two requests after the choice %s', async (choiceId, isSigned, requestCount) => {
  await connectServer();
  const requests = answerRequests(choiceId);
  expect([await canSign(), await canSign(), requests.length]).toEqual([
    isSigned,
    isSigned,
    requestCount,
  ]);
});

test.each([
  ['the app is in the background', () => runtime.adapters.deviceEvents.setForeground(false)],
  ['the app is locked', () => runtime.appLock.store.setState({ isLocked: true })],
  [
    'the grant is withdrawn',
    () => runtime.profiles.updateProfile(session.profileId, { agentGrant: undefined }),
  ],
])('does not use an allowed key once %s', async (_name, changeState) => {
  await connectServer();
  answerRequests('allowConnection');
  expect(await canSign()).toBe(true);
  await changeState();
  expect(await canSign()).toBe(false);
});

test('does not sign when the app locks during the prompt', async () => {
  await connectServer();
  answerRequests('allowOnce', () => runtime.appLock.store.setState({ isLocked: true }));
  expect(await canSign()).toBe(false);
});

test('checks the owner for each signature of a protected key', async () => {
  await addProfile(runtime, { authType: 'key', keyId: key.id, requireBiometric: true });
  await connectServer();
  answerRequests('allowConnection');
  expect(await canSign()).toBe(true);
  runtime.adapters.biometrics.isMatch = false;
  expect(await canSign()).toBe(false);
});

test('withdraws the prompt when the connection ends', async () => {
  await connectServer();
  void canSign();
  await waitUntil(() => runtime.prompts.store.getState().prompts.length > 0);
  session.disconnect();
  await waitUntil(() => runtime.prompts.store.getState().prompts.length === 0);
});

test('asks again and signs in a persistent shell after a reconnect', async () => {
  await connectServer();
  const requests = answerRequests('allowConnection');
  const pane = runtime.windows.openPaneGroup(session.profileId, 'main').getFocusedPane();
  const waitForStatus = (status) => waitUntil(() => pane.shell.store.getState().status === status);
  const signInPane = async (fileName) => {
    await waitForStatus('running');
    pane.sendInput(`${SIGN_COMMAND} && echo $$ $SSH_AUTH_SOCK >${fileName}\r`);
    const filePath = getHomePath(fileName);
    return waitUntil(() => existsSync(filePath) && readFileSync(filePath, 'utf8').trim());
  };
  const shellState = await signInPane('before');
  link.cutConnections();
  await waitForStatus('waiting');
  await session.connect();
  expect([await signInPane('after'), requests.length]).toEqual([shellState, 2]);
  expect(statSync(path.dirname(shellState.split(' ')[1])).mode & 0o777).toBe(0o700);
});

test('signs in a new pane after a grant during the connection', async () => {
  await connectServer({ createGrant: () => undefined });
  const group = runtime.windows.openPaneGroup(session.profileId, 'main');
  await waitUntil(() => group.getFocusedPane().shell.store.getState().status === 'running');
  const routeKey = getRouteKey([{ ...daemon.login, port: link.port }]);
  await runtime.profiles.updateProfile(session.profileId, {
    agentGrant: { keyIds: [key.id], routeKey },
  });
  answerRequests('allowOnce');
  await group.openLaunch({
    kind: 'script',
    title: 'sign',
    script: `${SIGN_COMMAND}; echo $? >status`,
  });
  const statusPath = getHomePath('status');
  expect(await waitUntil(() => existsSync(statusPath) && readFileSync(statusPath, 'utf8'))).toBe(
    '0\n',
  );
});

test('finds the pane of a persistent shell beside its agent link', async () => {
  await connectServer();
  const pane = runtime.windows.openPaneGroup(session.profileId, 'main').getFocusedPane();
  await waitUntil(() => pane.shell.store.getState().status === 'running');
  const { engine } = runtime.sessions.getServices(session.profileId).telemetry;
  expect(await engine.runProbe(createTmuxPanesProbe([daemon.pid]))).toContainEqual(
    expect.objectContaining({ label: 'main:0' }),
  );
});
