import { execFileSync } from 'node:child_process';
import { appendFileSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { describeError } from '../../mobile/src/services/describeError';
import { installPublicKey } from '../../mobile/src/services/keys/installPublicKey';
import { runScript } from '../../mobile/src/services/shell/runScript';
import type { AppRuntime } from '../../mobile/src/store/appRuntime';
import type { SshKey } from '../../mobile/src/types/sshKey';
import { addProfile, closeSessions, connectProfile } from '../fakes/createFakeRuntime';
import { findProgram } from '../support/findProgram';
import {
  addKey,
  answerInputs,
  generatePemKey,
  PASSPHRASE,
  runKeyDerivations,
  trustNewHosts,
} from '../support/keyFixtures';
import { startOpenSsh, type SshDaemon, type SshDaemonOptions } from '../support/startSshDaemon';
import { connectLogin, createSshRuntime } from '../support/testRuntime';

let runtime: AppRuntime;
let daemon: SshDaemon;
const daemons: SshDaemon[] = [];

async function startDaemon(options?: SshDaemonOptions) {
  daemon = await startOpenSsh(options);
  daemons.push(daemon);
  return daemon;
}

beforeEach(async () => {
  runtime = await createSshRuntime();
  runKeyDerivations(runtime);
});
afterEach(async () => {
  closeSessions(runtime);
  await Promise.all(daemons.splice(0).map((running) => running.stop()));
});

const getAuthorizedKeysFile = () => path.join(daemon.homeDirectory, '.ssh/authorized_keys');
const runSshKeygen = (...keygenArguments: string[]) =>
  execFileSync(findProgram('ssh-keygen'), keygenArguments, { encoding: 'utf8' }).trim();
const addLogin = ({ login: { password, ...login } }: SshDaemon, fields = {}) =>
  addProfile(runtime, { ...login, ...fields }, password);

async function signInWithKey(key: SshKey) {
  appendFileSync(getAuthorizedKeysFile(), `${key.publicKey}\n`);
  const session = await connectLogin(
    runtime,
    { ...daemon.login, password: '' },
    { authType: 'key', keyId: key.id },
  );
  return session.store.getState().status;
}

async function writeExportFile(key: SshKey) {
  const exportFile = path.join(daemon.directory, 'exported');
  writeFileSync(exportFile, await runtime.keys.readKeyFile(key), { mode: 0o600 });
  return exportFile;
}

describe.each([
  ['ed25519', 256],
  ['rsa', 2048],
  ['rsa', 3072],
  ['rsa', 4096],
  ['ecdsa', 256],
  ['ecdsa', 384],
  ['ecdsa', 521],
])('a created %s %i key', (type, bits) => {
  let key: SshKey;
  beforeEach(async () => {
    await startDaemon();
    key = await runtime.keys.createKey({ name: 'phone', type, bits, comment: 'me@phone' });
  });

  test('signs in', async () => {
    expect(await signInWithKey(key)).toBe('connected');
  });

  test('is read by ssh-keygen after export', async () => {
    const exportFile = await writeExportFile(key);
    expect(runSshKeygen('-y', '-f', exportFile)).toBe(key.publicKey);
    expect(runSshKeygen('-l', '-f', exportFile)).toContain(`${bits} ${key.fingerprint} me@phone`);
  });
});

describe('an imported key', () => {
  beforeEach(async () => {
    await startDaemon();
    answerInputs(runtime, [PASSPHRASE, PASSPHRASE]);
  });

  test.each([
    ['-t ed25519', ''],
    ['-t ed25519', PASSPHRASE],
    ['-t ecdsa -b 521 -a 2 -Z aes256-gcm@openssh.com', PASSPHRASE],
    ['-t rsa -b 2048 -a 2 -Z aes256-cbc', PASSPHRASE],
    ['-t ed25519 -a 2 -Z 3des-cbc', PASSPHRASE],
    ['-t rsa -b 2048 -m PEM', PASSPHRASE],
    ['-t ecdsa -m PEM', ''],
    ['-t rsa -b 2048 -m PKCS8', ''],
    ['-t ecdsa -m PKCS8', PASSPHRASE],
  ])('from ssh-keygen %s with passphrase %p signs in and exports', async (options, passphrase) => {
    const keyFile = path.join(daemon.directory, 'generated');
    runSshKeygen('-q', ...options.split(' '), '-N', passphrase, '-f', keyFile);
    const { key } = await runtime.keys.importKey('id', readFileSync(keyFile, 'utf8'));
    expect(await signInWithKey(key)).toBe('connected');
    const exportedPublicKey = runSshKeygen(
      '-y',
      '-P',
      passphrase,
      '-f',
      await writeExportFile(key),
    );
    expect(readFileSync(`${keyFile}.pub`, 'utf8')).toContain(exportedPublicKey);
  });

  test('that is encrypted with ChaCha20 is refused as unsupported', async () => {
    const keyFile = path.join(daemon.directory, 'generated');
    runSshKeygen(
      '-q',
      '-t',
      'ed25519',
      '-Z',
      'chacha20-poly1305@openssh.com',
      '-N',
      PASSPHRASE,
      '-f',
      keyFile,
    );
    await expect(runtime.keys.importKey('id', readFileSync(keyFile, 'utf8'))).rejects.toMatchObject(
      { code: 'keyUnsupported' },
    );
  });

  test('of type Ed25519 in PKCS#8 signs in', async () => {
    const { key } = await runtime.keys.importKey('id', generatePemKey('ed25519', 'pkcs8'));
    expect(await signInWithKey(key)).toBe('connected');
  });
});

describe('installPublicKey', () => {
  async function installKey(key: SshKey, fields = {}) {
    trustNewHosts(runtime);
    const options = {
      connection: null,
      isProfileKeyAvailable: true,
      signal: new AbortController().signal,
      onStep: () => {},
    };
    await installPublicKey(
      runtime.sessions.connectionDependencies,
      await addLogin(daemon, fields),
      key,
      options,
    );
  }

  test('keeps the last key of a file without a final newline', async () => {
    await startDaemon();
    const existingKey = readFileSync(getAuthorizedKeysFile(), 'utf8').trim();
    writeFileSync(getAuthorizedKeysFile(), existingKey);
    const key = await addKey(runtime);
    await installKey(key);
    expect(readFileSync(getAuthorizedKeysFile(), 'utf8')).toBe(
      `${existingKey}\n${key.publicKey}\n`,
    );
  });

  test('does not repeat a key that is there under another comment', async () => {
    await startDaemon();
    const key = await addKey(runtime);
    const content = `no-pty ${key.publicKey.replace('me@phone', 'other')}\n`;
    writeFileSync(getAuthorizedKeysFile(), content);
    await installKey(key);
    expect(readFileSync(getAuthorizedKeysFile(), 'utf8')).toBe(content);
  });

  test('adds a key that is only commented out', async () => {
    await startDaemon();
    const key = await addKey(runtime);
    writeFileSync(getAuthorizedKeysFile(), `# ${key.publicKey}\n`);
    await installKey(key);
    expect(readFileSync(getAuthorizedKeysFile(), 'utf8')).toBe(
      `# ${key.publicKey}\n${key.publicKey}\n`,
    );
  });

  test('creates ~/.ssh with modes 700 and 600', async () => {
    await startDaemon();
    const sshDirectory = path.dirname(getAuthorizedKeysFile());
    rmSync(sshDirectory, { recursive: true });
    await installKey(await addKey(runtime));
    expect(
      [sshDirectory, getAuthorizedKeysFile()].map((file) => statSync(file).mode & 0o777),
    ).toEqual([0o700, 0o600]);
  });

  test('writes shell syntax in a comment as text, with fish as the login shell', async () => {
    await startDaemon({ shell: 'fish' });
    const key = await runtime.keys.createKey({
      name: 'a',
      type: 'ed25519',
      bits: 256,
      comment: `it's $(id) \\n %s`,
    });
    await installKey(key);
    expect(readFileSync(getAuthorizedKeysFile(), 'utf8')).toContain(`${key.publicKey}\n`);
  });

  test('signs in with the password when the profile already names the key', async () => {
    await startDaemon();
    const key = await addKey(runtime);
    await installKey(key, { authType: 'key', keyId: key.id });
    expect(readFileSync(getAuthorizedKeysFile(), 'utf8')).toContain(key.publicKey);
  });

  test.each(['PubkeyAuthentication no', 'AuthorizedKeysFile .ssh/other'])(
    'fails its check with %s',
    async (configLine) => {
      await startDaemon({ configLines: [configLine] });
      await expect(installKey(await addKey(runtime))).rejects.toMatchObject({
        code: 'keyNotAccepted',
      });
    },
  );
});

describe('jump hosts', () => {
  async function addChain(innerOptions?: SshDaemonOptions) {
    const edge = await addLogin(await startDaemon(), { name: 'edge' });
    const innerDaemon = await startDaemon(innerOptions);
    const { key } = await runtime.keys.importKey(
      'id',
      readFileSync(innerDaemon.privateKeyFile, 'utf8'),
    );
    const inner = await addLogin(innerDaemon, {
      name: 'inner',
      jumpHostId: edge.id,
      authType: 'key',
      keyId: key.id,
    });
    return {
      inner,
      target: await addLogin(await startDaemon(), { name: 'target', jumpHostId: inner.id }),
    };
  }

  test('runs a command through two jump hosts', async () => {
    const session = await connectProfile(runtime, (await addChain()).target.id);
    expect((await runScript(session.getConnection(), 'echo "$HOME"')).stdout).toBe(
      `${daemon.homeDirectory}\n`,
    );
  });

  test('checks the host key of each hop', async () => {
    await connectProfile(runtime, (await addChain()).target.id);
    expect(runtime.trustedHosts.store.getState().map(({ jumpChain }) => jumpChain.length)).toEqual([
      0, 1, 2,
    ]);
  });

  test('names the hop that rejects its key', async () => {
    const { inner, target } = await addChain();
    await runtime.profiles.updateProfile(inner.id, { keyId: (await addKey(runtime)).id });
    const error = await connectProfile(runtime, target.id).catch((cause) => cause);
    expect(describeError(error, { profileId: target.id }).message).toMatch(
      /^At jump host inner: .*did not accept this key/,
    );
  });

  test('reports a jump host that forbids forwarding', async () => {
    const { target } = await addChain({ configLines: ['AllowTcpForwarding no'] });
    await expect(connectProfile(runtime, target.id)).rejects.toMatchObject({
      code: 'forwardingProhibited',
    });
  });
});
