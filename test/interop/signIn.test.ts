import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { generatePassword } from '../../dev/credentials';
import { installPublicKey } from '../../mobile/src/services/keys/installPublicKey';
import { runScript } from '../../mobile/src/services/shell/runScript';
import { addProfile } from '../fakes/createFakeRuntime';
import { addKey, answerInputs, PASSPHRASE } from '../support/keyFixtures';
import { PaneScreen } from '../support/PaneScreen';
import { runSshKeygen, startSignInFixture } from '../support/signInFixture';
import { startLinkProxy } from '../support/startLinkProxy';
import { connectLogin } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

const PAM_MATRIX = readdirSync('/usr/lib')
  .map((name) => `/usr/lib/${name}/pam_wrapper/pam_matrix.so`)
  .find(existsSync);
const PASSWORD = generatePassword();
const SCRATCH_CODE = '73190455';
// Longer than SSH_TIMEOUT_MS, and than the silence after which a connection is replaced.
const WAIT_COMMAND = 'pam_exec.so quiet /bin/sleep 13';

let fixture;
let runtime;

beforeEach(async () => {
  fixture = await startSignInFixture();
  ({ runtime } = fixture);
});
afterEach(() => fixture.stop());

const getPasswordFile = () => path.join(fixture.directory, 'passwords');
const getLabels = (requests) => requests.map(({ fields }) => fields[0].label);

/** `stack` adds lines to a PAM stack that checks `PASSWORD`. */
async function startPamLogin(stack) {
  writeFileSync(getPasswordFile(), `tester:${PASSWORD}:sshd\n`);
  const matrix = `${PAM_MATRIX} passdb=${getPasswordFile()}`;
  const { login } = await fixture.startDaemon({
    configLines: ['PasswordAuthentication no'],
    pamLines: [
      `auth required ${matrix}`,
      `password required ${matrix}`,
      ...stack,
      'account required pam_permit.so',
      'session required pam_permit.so',
    ],
  });
  return { ...login, password: PASSWORD };
}

function startCodeLogin() {
  const secretFile = path.join(fixture.directory, 'codes');
  writeFileSync(secretFile, `${'A'.repeat(26)}\n" TOTP_AUTH\n${SCRATCH_CODE}\n`, { mode: 0o400 });
  return startPamLogin([`auth required pam_google_authenticator.so secret=${secretFile}`]);
}

async function importEncryptedKey(cipher) {
  const keyFile = path.join(fixture.directory, 'key');
  runSshKeygen('-t', 'ed25519', '-a', '1', '-Z', cipher, '-N', PASSPHRASE, '-f', keyFile);
  return (await runtime.keys.importKey('laptop', readFileSync(keyFile, 'utf8'))).key;
}

test('waits for a push approval that follows the password', async () => {
  const session = await connectLogin(
    runtime,
    await startPamLogin([`auth required ${WAIT_COMMAND}`]),
  );
  expect(session.store.getState().status).toBe('connected');
}, 40_000);

test('waits for a session that PAM is slow to open', async () => {
  const session = await connectLogin(
    runtime,
    await startPamLogin([`session required ${WAIT_COMMAND}`]),
  );
  expect((await runScript(session.getConnection(), 'echo ready')).stdout).toBe('ready\n');
}, 40_000);

test('shows what PAM says without a prompt', async () => {
  const login = await startPamLogin(['auth required pam_echo.so Enter 731904 in the app']);
  const session = await connectLogin(runtime, login);
  expect(session.store.getState().banner).toContain('Enter 731904 in the app');
});

test('asks only for the code after a mistyped code', async () => {
  const requests = answerInputs(runtime, ['00000000', SCRATCH_CODE]);
  await connectLogin(runtime, await startCodeLogin());
  expect(getLabels(requests)).toEqual(['Verification code', 'Verification code']);
});

test('asks for the password when a second code is rejected too', async () => {
  const requests = answerInputs(runtime, ['00000000', '00000000', PASSWORD, SCRATCH_CODE]);
  await connectLogin(runtime, { ...(await startCodeLogin()), password: 'outdated' });
  expect(getLabels(requests).slice(2)).toEqual(['Password', 'Verification code']);
});

test('replaces an expired password on both sides', async () => {
  const newPassword = generatePassword();
  answerInputs(runtime, [newPassword, newPassword]);
  const login = await startPamLogin(['account required pam_debug.so acct=new_authtok_reqd']);
  const { profileId } = await connectLogin(runtime, login);
  expect(readFileSync(getPasswordFile(), 'utf8')).toContain(newPassword);
  expect(await runtime.passwords.readPassword(runtime.profiles.findChain(profileId))).toBe(
    newPassword,
  );
});

test('keeps the saved password when its change is cancelled', async () => {
  answerInputs(runtime, [generatePassword()]);
  await connectLogin(
    runtime,
    await startPamLogin(['account required pam_debug.so acct=new_authtok_reqd']),
  );
  expect(await runtime.passwords.readPassword(runtime.profiles.store.getState())).toBe(PASSWORD);
});

test('opens the terminal of a server that changes an expired password only there', async () => {
  const scriptFile = path.join(fixture.directory, 'expired');
  const script = `echo 'WARNING: Your password has expired.' >&2; [ -t 0 ] || exit 1; printf 'New password: '; read -r line`;
  writeFileSync(scriptFile, script);
  const daemon = await fixture.startDaemon({ configLines: [`ForceCommand sh ${scriptFile}`] });
  const { profileId } = await connectLogin(runtime, daemon.login);
  const screen = new PaneScreen(
    runtime.windows.openPaneGroup(profileId, 'main').getFocusedPane().shell,
  );
  await waitUntil(() => screen.getText().includes('New password:'));
});

test('connects when Trust is pressed after LoginGraceTime', async () => {
  const daemon = await fixture.startDaemon({ configLines: ['LoginGraceTime 2'] });
  const { password, ...fields } = daemon.login;
  const session = runtime.sessions.openSession((await addProfile(runtime, fields, password)).id);
  const connecting = session.connect();
  const prompt = await waitUntil(() => runtime.prompts.store.getState().prompts[0]);
  await waitUntil(() => spawnSync('pgrep', ['-P', String(daemon.pid)]).status === 1);
  prompt.respond(true);
  await connecting;
  expect(session.store.getState().status).toBe('connected');
});

test('names a host key that changed before an automatic reconnect', async () => {
  const daemon = await fixture.startDaemon();
  const proxy = await startLinkProxy(daemon.login.port);
  const session = await connectLogin(runtime, { ...daemon.login, port: proxy.port });
  await daemon.stop({ isAccountKept: true });
  rmSync(path.join(daemon.directory, 'host_ed25519'));
  rmSync(path.join(daemon.directory, 'host_ed25519.pub'));
  await fixture.startDaemon({ account: daemon, port: daemon.login.port });
  proxy.cutConnections();
  await waitUntil(() => session.store.getState().isLost).finally(() => proxy.stop());
  expect(session.store.getState().error.code).toBe('hostKeyMismatch');
});

test('writes nothing when the owner check of an installation is refused', async () => {
  const daemon = await fixture.startDaemon();
  const session = await connectLogin(runtime, daemon.login, { requireBiometric: true });
  const key = await addKey(runtime);
  runtime.adapters.biometrics.isMatch = false;
  await expect(
    installPublicKey(
      runtime.sessions.connectionDependencies,
      runtime.profiles.findProfile(session.profileId),
      key,
      {
        connection: session.getConnection(),
        isProfileKeyAvailable: true,
        signal: new AbortController().signal,
        onStep: () => {},
      },
    ),
  ).rejects.toMatchObject({ code: 'biometricsFailed' });
  expect(
    readFileSync(path.join(daemon.homeDirectory, '.ssh/authorized_keys'), 'utf8'),
  ).not.toContain(key.publicKey);
});

test('asks again after a wrong passphrase for an aes256-gcm key', async () => {
  const requests = answerInputs(runtime, ['wrong', PASSPHRASE]);
  await importEncryptedKey('aes256-gcm@openssh.com');
  expect(requests[1].error).toMatch(/^Wrong passphrase/);
});

test('reconnects by itself with a remembered passphrase', async () => {
  const requests = answerInputs(runtime, [PASSPHRASE, PASSPHRASE]);
  const key = await importEncryptedKey('aes256-ctr');
  await runtime.keys.rememberPassphrase(key);
  const daemon = await fixture.startDaemon();
  writeFileSync(path.join(daemon.homeDirectory, '.ssh/authorized_keys'), key.publicKey);
  const proxy = await startLinkProxy(daemon.login.port);
  const session = await connectLogin(
    runtime,
    { ...daemon.login, port: proxy.port },
    { authType: 'key', keyId: key.id },
  );
  const firstConnection = session.getConnection();
  proxy.cutConnections();
  await waitUntil(
    () => ![null, firstConnection].includes(session.store.getState().connection),
  ).finally(() => proxy.stop());
  expect(requests).toHaveLength(2);
});

test.each(['forgetPassphrase', 'deleteKey'])(
  '%s leaves no passphrase in the keychain',
  async (action) => {
    answerInputs(runtime, [PASSPHRASE, PASSPHRASE]);
    const key = await importEncryptedKey('aes256-ctr');
    await runtime.keys.rememberPassphrase(key);
    expect(await runtime.secrets.readSecret(`passphrase.${key.id}`)).not.toBeNull();
    await runtime.keys[action](key);
    expect(await runtime.secrets.readSecret(`passphrase.${key.id}`)).toBeNull();
  },
);

test('uses the post-quantum key exchange with OpenSSH 10, also for rekeys', async () => {
  const programDirectory = process.env.OPENSSH_10_DIRECTORY;
  if (!programDirectory) throw new Error('OPENSSH_10_DIRECTORY is not set. See docs/testing.md.');
  const daemon = await fixture.startDaemon({
    programDirectory,
    configLines: ['LogLevel DEBUG1', 'RekeyLimit 64K'],
  });
  const { key } = await runtime.keys.importKey(
    'client',
    readFileSync(daemon.privateKeyFile, 'utf8'),
  );
  const session = await connectLogin(runtime, daemon.login, { authType: 'key', keyId: key.id });
  const { stdout } = await runScript(session.getConnection(), 'yes | head -c 1000000');
  const algorithms = daemon.getLog().match(/(?<=kex: algorithm: )\S+/g);
  expect([stdout.length, algorithms.length > 2]).toEqual([1_000_000, true]);
  expect(new Set(algorithms)).toEqual(new Set(['mlkem768x25519-sha256']));
});
