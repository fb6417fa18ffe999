import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { runScript } from '../../mobile/src/services/shell/runScript';
import type { AppRuntime } from '../../mobile/src/store/appRuntime';
import type { ShellChannel } from '../../mobile/src/types/ssh';
import { addProfile, closeSessions } from '../fakes/createFakeRuntime';
import { startLinkProxy } from '../support/startLinkProxy';
import { startDropbear, startOpenSsh, type SshDaemon } from '../support/startSshDaemon';
import { connectLogin, createSshRuntime } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

const TERMINAL_SIZE = { columns: 80, rows: 24 };

let runtime: AppRuntime;
let daemon: SshDaemon;

beforeEach(async () => {
  runtime = await createSshRuntime();
});
afterEach(async () => {
  closeSessions(runtime);
  await daemon.stop();
});

function collectOutput(channel: Pick<ShellChannel, 'listen'>) {
  const output = { text: '', isClosed: false };
  channel.listen({
    onData: (data) => (output.text += Buffer.from(data).toString()),
    onClose: () => (output.isClosed = true),
  });
  return output;
}

describe.each([
  ['OpenSSH', startOpenSsh],
  ['dropbear', startDropbear],
])('%s', (_name, startDaemon) => {
  beforeEach(async () => {
    daemon = await startDaemon();
  });

  test('returns the output and exit code of a script', async () => {
    const session = await connectLogin(runtime, daemon.login);
    const result = await runScript(session.getConnection(), 'echo out; echo err >&2; exit 3');
    expect(result).toEqual({ exitCode: 3, stdout: 'out\n', stderr: 'err\n' });
  });

  test('resizes the pty of a shell', async () => {
    const shell = await (
      await connectLogin(runtime, daemon.login)
    )
      .getConnection()
      .openShell(TERMINAL_SIZE);
    const output = collectOutput(shell);
    shell.resize({ columns: 101, rows: 33 });
    await shell.write(Buffer.from('stty size; exit\n'));
    await waitUntil(() => output.isClosed);
    expect(output.text).toContain('33 101');
  });

  test('asks for the password after the saved one is rejected', async () => {
    const connecting = connectLogin(runtime, { ...daemon.login, password: 'wrong' });
    const prompt = await waitUntil(() =>
      runtime.prompts.store.getState().prompts.find((candidate) => candidate.kind === 'input'),
    );
    prompt.respond({ values: [daemon.password], isOptionChecked: false });
    expect((await connecting).store.getState().status).toBe('connected');
  });

  test('measures the latency', async () => {
    const session = await connectLogin(runtime, daemon.login);
    await waitUntil(() => session.store.getState().latencyMs !== null);
    expect(session.store.getState().latencyMs).toBeGreaterThanOrEqual(0);
  });
});

test('trusts the fingerprint that ssh-keygen prints', async () => {
  daemon = await startOpenSsh();
  await connectLogin(runtime, daemon.login);
  const listing = execFileSync(
    'ssh-keygen',
    ['-l', '-f', path.join(daemon.directory, 'host_ed25519')],
    { encoding: 'utf8' },
  );
  expect(runtime.trustedHosts.store.getState()[0].fingerprint).toBe(listing.split(' ')[1]);
});

async function restartWithHostKeys(initialTypes: string[], laterTypes: string[]) {
  daemon = await startOpenSsh({ hostKeyTypes: initialTypes });
  await connectLogin(runtime, daemon.login);
  closeSessions(runtime);
  await daemon.stop({ isAccountKept: true });
  daemon = await startOpenSsh({
    account: daemon,
    port: daemon.login.port,
    hostKeyTypes: laterTypes,
  });
}

test('negotiates the trusted key type when the server adds another', async () => {
  await restartWithHostKeys(['rsa'], ['ed25519', 'rsa']);
  expect((await connectLogin(runtime, daemon.login)).store.getState().status).toBe('connected');
});

test('reports a mismatch when the server offers only another key type', async () => {
  await restartWithHostKeys(['ecdsa'], ['ed25519']);
  await expect(connectLogin(runtime, daemon.login)).rejects.toMatchObject({
    code: 'hostKeyMismatch',
  });
});

test('sends no authentication request before the host key is trusted', async () => {
  daemon = await startOpenSsh({ configLines: ['LogLevel DEBUG1'] });
  const profile = await addProfile(runtime, daemon.login, daemon.password);
  const connecting = runtime.sessions.openSession(profile.id).connect();
  (
    await waitUntil(() =>
      runtime.prompts.store.getState().prompts.find((prompt) => prompt.kind === 'hostKey'),
    )
  ).respond(false);
  await connecting;
  await waitUntil(() => /Connection (closed|reset)/.test(daemon.getLog()));
  expect(daemon.getLog()).not.toContain('userauth-request');
});

test('reports that a key-only server accepts no password', async () => {
  daemon = await startOpenSsh({ configLines: ['PasswordAuthentication no'] });
  await expect(connectLogin(runtime, daemon.login)).rejects.toMatchObject({
    code: 'passwordNotAccepted',
  });
});

test('names the session limit above MaxSessions', async () => {
  daemon = await startOpenSsh({ configLines: ['MaxSessions 2'] });
  const connection = (await connectLogin(runtime, daemon.login)).getConnection();
  const results = await Promise.allSettled(
    [1, 2, 3].map(() => connection.openShell(TERMINAL_SIZE)),
  );
  expect(results.at(-1)).toMatchObject({ reason: { code: 'sessionLimit' } });
});

test('excludes the text that .bashrc prints from script output', async () => {
  daemon = await startOpenSsh();
  writeFileSync(path.join(daemon.homeDirectory, '.bashrc'), 'echo Welcome\n');
  const session = await connectLogin(runtime, daemon.login);
  expect((await runScript(session.getConnection(), 'echo result')).stdout).toBe('result\n');
});

test('keeps a channel intact across rekeys', async () => {
  daemon = await startOpenSsh({ configLines: ['RekeyLimit 256K'] });
  const session = await connectLogin(runtime, daemon.login);
  const { stdout } = await runScript(session.getConnection(), 'seq 500000');
  expect(stdout).toBe(execFileSync('seq', ['500000'], { encoding: 'utf8', maxBuffer: 2 ** 23 }));
});

test('reports a silent link within 10 s', async () => {
  daemon = await startOpenSsh();
  const proxy = await startLinkProxy(daemon.login.port);
  const session = await connectLogin(runtime, { ...daemon.login, port: proxy.port });
  proxy.setSilent(true);
  await waitUntil(() => session.store.getState().silentSince, 10_000);
  expect(session.store.getState().status).toBe('connected');
  proxy.stop();
});

test('stays connected while a download saturates an 800 kbit/s link', async () => {
  daemon = await startOpenSsh();
  const proxy = await startLinkProxy(daemon.login.port, { bitsPerSecond: 800_000 });
  const session = await connectLogin(runtime, { ...daemon.login, port: proxy.port });
  // 16 s of data is queued ahead of each keepalive reply.
  const { stdout } = await runScript(session.getConnection(), 'head -c 1600000 /dev/zero', {
    timeoutMs: 40_000,
  });
  proxy.stop();
  expect(stdout).toHaveLength(1_600_000);
});
