import { generateOpenSshKey, PASSPHRASE } from '../../../../test/support/keyFixtures';
import { sshKeyCodec } from './sshKeyCodec';

// quick-crypto's generateKeyPair passes DER as ArrayBuffer, where Node passes Buffer.
jest.mock('crypto', () => {
  const crypto = jest.requireActual('crypto');
  return {
    ...crypto,
    generateKeyPair: (type, options, callback) =>
      crypto.generateKeyPair(type, options, (_error, ...keys) =>
        callback(undefined, ...keys.map((key) => Uint8Array.from(key).buffer)),
      ),
  };
});

test.each([
  ['ed25519', 256, { bits: null, curve: null }],
  ['rsa', 2048, { bits: 2048, curve: null }],
  ['ecdsa', 521, { bits: null, curve: 'P-521' }],
])('decodes a generated %s key to the same public key', async (type, bits, expected) => {
  const { privateKey, publicKey } = await sshKeyCodec.generateKey({
    type,
    bits,
    comment: 'me@phone',
  });
  expect((await sshKeyCodec.decodeKey(privateKey)).key).toMatchObject({
    ...expected,
    type,
    publicKey,
  });
});

test('leaves bcrypt_pbkdf to the caller, even with the passphrase', async () => {
  const result = await sshKeyCodec.decodeKey(generateOpenSshKey(PASSPHRASE).private, {
    passphrase: PASSPHRASE,
  });
  expect(result).toEqual({
    status: 'encrypted',
    bcrypt: { salt: expect.any(Array), rounds: 1, length: 48 },
  });
});
