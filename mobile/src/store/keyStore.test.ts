import { generateKeyPairSync } from 'node:crypto';

import { utils } from 'ssh2';

import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
  type FakeRuntime,
} from '../../../test/fakes/createFakeRuntime';
import { FAKE_PASSWORD } from '../../../test/fakes/FakeSshTransport';
import {
  addKey,
  answerInputs,
  generateOpenSshKey,
  generatePemKey,
  PASSPHRASE,
  runKeyDerivations,
} from '../../../test/support/keyFixtures';
import { waitUntil } from '../../../test/support/waitUntil';

let runtime: FakeRuntime;
beforeEach(async () => {
  runtime = await createFakeRuntime();
});
afterEach(() => closeSessions(runtime));

const getBodyLine = (pem: string) => pem.split('\n')[3];

describe('import', () => {
  const keyPair = generateOpenSshKey();

  test.each([
    ['CRLF line ends', (text) => text.replace(/\n/g, '\r\n')],
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['blank lines around it', (text) => `\n\n${text}\n\n`],
    ['indentation', (text) => text.replace(/^/gm, '    ')],
    ['line breaks replaced by spaces', (text) => text.replace(/\n/g, ' ')],
    ['its public key before it', (text) => `${keyPair.public}\n${text}`],
  ])('reads a key with %s', async (_name, changeText) => {
    const { key } = await runtime.keys.importKey('id', changeText(keyPair.private));
    expect(key.publicKey).toBe(keyPair.public);
  });

  test('reads a key whose comment is not UTF-8', async () => {
    const [begin, ...lines] = generateOpenSshKey(undefined, 'caf?@home').private.trim().split('\n');
    const end = lines.pop();
    const bytes = Buffer.from(lines.join(''), 'base64');
    bytes[bytes.lastIndexOf('?@home')] = 0xe9;
    const { key } = await runtime.keys.importKey(
      'id',
      [begin, bytes.toString('base64'), end].join('\n'),
    );
    expect(key.publicKey).toMatch(/^ssh-ed25519 \S+ caf @home$/);
  });

  test('keeps a comment with a line break on one line', async () => {
    const { key } = await runtime.keys.importKey(
      'id',
      generateOpenSshKey(undefined, 'a\nb').private,
    );
    expect(key.publicKey).toMatch(/^\S+ \S+ a b$/);
  });

  test.each([
    ['rsa', 'pkcs1', undefined, { type: 'rsa', bits: 2048 }],
    ['rsa', 'pkcs1', 'des-ede3-cbc', { type: 'rsa', isEncrypted: true }],
    ['ec', 'sec1', 'aes-128-cbc', { curve: 'P-384', isEncrypted: true }],
    ['ec', 'pkcs8', undefined, { curve: 'P-384', isEncrypted: false }],
    ['ed25519', 'pkcs8', 'aes-256-cbc', { type: 'ed25519', isEncrypted: true }],
  ])('reads %s in %s with cipher %s', async (algorithm, format, cipher, expected) => {
    answerInputs(runtime, [PASSPHRASE]);
    const { key } = await runtime.keys.importKey('id', generatePemKey(algorithm, format, cipher));
    expect(key).toMatchObject(expected);
  });

  const pemEncoding = { type: 'pkcs8', format: 'pem' };
  test.each([
    ['a .pub file', keyPair.public, 'keyIsPublic'],
    ['a PuTTY key', 'PuTTY-User-Key-File-3: ssh-ed25519', 'keyIsPutty'],
    ['other text', 'Host a', 'keyNotFound'],
    ['a key without its last line', keyPair.private.slice(0, -40), 'keyCorrupt'],
    [
      'a key without a middle line',
      keyPair.private.replace(getBodyLine(keyPair.private), ''),
      'keyCorrupt',
    ],
    ['text over 64 KiB', 'a'.repeat(64 * 1024 + 1), 'keyFileTooLarge'],
    ['an Ed448 key', generateKeyPairSync('ed448').privateKey.export(pemEncoding), 'keyUnsupported'],
  ])('rejects %s', async (_name, text, code) => {
    await expect(runtime.keys.importKey('id', text)).rejects.toMatchObject({ code });
  });

  test('does not add a key twice', async () => {
    await runtime.keys.importKey('first', keyPair.private);
    await runtime.keys.importKey('second', keyPair.private);
    expect(runtime.keys.store.getState()).toMatchObject([{ name: 'first' }]);
  });

  test('restores a key whose keychain entry is missing', async () => {
    const { key } = await runtime.keys.importKey('id', keyPair.private);
    runtime.adapters.keychain.items.clear();
    await runtime.keys.importKey('id', keyPair.private);
    expect(await runtime.keys.isKeyAvailable(key.id)).toBe(true);
  });
});

describe('passphrase', () => {
  const encryptedKey = generateOpenSshKey(PASSPHRASE);

  async function importEncryptedKey() {
    runKeyDerivations(runtime);
    return (await runtime.keys.importKey('id', encryptedKey.private)).key;
  }

  test('is asked again after a wrong or empty answer', async () => {
    const requests = answerInputs(runtime, ['wrong', '', PASSPHRASE]);
    await importEncryptedKey();
    expect(requests.map(({ error }) => error !== undefined)).toEqual([false, true, true]);
  });

  test('is asked once for a key that two hops share', async () => {
    const requests = answerInputs(runtime, [PASSPHRASE, PASSPHRASE]);
    const fields = { authType: 'key', keyId: (await importEncryptedKey()).id };
    const bastion = await addProfile(runtime, fields);
    await connectProfile(
      runtime,
      (await addProfile(runtime, { ...fields, jumpHostId: bastion.id })).id,
    );
    // The first request belongs to the import.
    expect(requests).toHaveLength(2);
  });

  test('yields a key that the transport can read', async () => {
    answerInputs(runtime, [PASSPHRASE, PASSPHRASE]);
    const { id } = await importEncryptedKey();
    await connectProfile(runtime, (await addProfile(runtime, { authType: 'key', keyId: id })).id);
    const [{ privateKey }] = runtime.adapters.sshTransport.attempts;
    expect(utils.parseKey(privateKey).comment).toBe('me@laptop');
  });

  test('stores nothing when the derivation is cancelled', async () => {
    answerInputs(runtime, [PASSPHRASE]);
    const importing = runtime.keys.importKey('id', encryptedKey.private);
    (await waitUntil(() => runtime.keyDerivations.store.getState().jobs[0])).cancel();
    await expect(importing).rejects.toMatchObject({ code: 'cancelled' });
    expect(runtime.adapters.keyFiles.files.size).toBe(0);
  });
});

describe('storage', () => {
  test('writes no password or private key to AsyncStorage', async () => {
    const createdKey = await addKey(runtime);
    const { key: importedKey } = await runtime.keys.importKey('id', generateOpenSshKey().private);
    await connectProfile(runtime, (await addProfile(runtime)).id);
    const pems = await Promise.all([createdKey, importedKey].map(runtime.keys.readKeyFile));

    const storedText = [...runtime.adapters.storage.items.values()].join();
    expect(storedText).toContain(createdKey.fingerprint);
    for (const secret of [FAKE_PASSWORD, 'PRIVATE KEY', ...pems.map(getBodyLine)]) {
      expect(storedText).not.toContain(secret);
    }
  });

  test('encrypts the file of an imported key', async () => {
    const { key } = await runtime.keys.importKey('id', generateOpenSshKey().private);
    expect(Buffer.from(runtime.adapters.keyFiles.files.get(key.id)).includes('PRIVATE KEY')).toBe(
      false,
    );
  });

  test('cannot read an imported key without the keychain', async () => {
    const { key } = await runtime.keys.importKey('id', generateOpenSshKey().private);
    runtime.adapters.keychain.items.clear();
    await expect(runtime.keys.readKeyFile(key)).rejects.toMatchObject({ code: 'keyMissing' });
  });

  test('deletes the file and the keychain entry with the key', async () => {
    const { key } = await runtime.keys.importKey('id', generateOpenSshKey().private);
    await runtime.keys.deleteKey(key);
    expect([
      ...runtime.adapters.keyFiles.files.keys(),
      ...runtime.adapters.keychain.items.keys(),
    ]).toEqual(['index']);
  });

  test('leaves no secret when the key list cannot be saved', async () => {
    jest.spyOn(runtime.adapters.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
    await expect(addKey(runtime)).rejects.toMatchObject({ code: 'storageFailed' });
    expect([...runtime.adapters.keychain.items.keys()]).toEqual(['index']);
  });
});
