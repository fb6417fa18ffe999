import { createPrivateKey, createPublicKey, type KeyObject } from 'crypto';

import { utils, type ParsedKey } from 'ssh2';

import type { DecodedKey, DecodeResult, KeyCodec, KeySecret } from '../../types/keyAdapters';
import type { KeyParameters, KeyType } from '../../types/sshKey';
import { describePublicKey } from '../ssh/describePublicKey';

type KeyPair = utils.KeyPairReturn;
type ParseError = Error & { kdf?: { salt: Buffer; rounds: number; length: number } };

/** What patches/ adds to ssh2's utilities. */
const patchedUtils = utils as unknown as {
  parseKey(
    pem: string,
    passphrase: undefined,
    derivedKey?: Buffer,
  ): ParsedKey | ParseError | undefined;
  convertSignature(signature: Buffer, keyType: string): Buffer;
  convertKeys(type: string, spki: Buffer, pkcs8: Buffer, options: { comment: string }): KeyPair;
};

const KEY_TYPES: Record<string, { type: KeyType; curve: string | null }> = {
  'ssh-ed25519': { type: 'ed25519', curve: null },
  'ssh-rsa': { type: 'rsa', curve: null },
  'ecdsa-sha2-nistp256': { type: 'ecdsa', curve: 'P-256' },
  'ecdsa-sha2-nistp384': { type: 'ecdsa', curve: 'P-384' },
  'ecdsa-sha2-nistp521': { type: 'ecdsa', curve: 'P-521' },
};

/** An RSA blob holds three length-prefixed fields: the type, the exponent and the modulus. */
function getModulusBitCount(keyBlob: Buffer): number {
  const exponentOffset = 4 + keyBlob.readUInt32BE(0);
  const modulusOffset = exponentOffset + 4 + keyBlob.readUInt32BE(exponentOffset);
  return BigInt(`0x${keyBlob.toString('hex', modulusOffset + 4)}`).toString(2).length;
}

function describeKeyPair(keyPair: KeyPair): DecodedKey {
  const keyBlob = Buffer.from(keyPair.public.split(' ')[1] ?? '', 'base64');
  const { keyType, fingerprint } = describePublicKey(keyBlob);
  const algorithm = KEY_TYPES[keyType];
  if (!algorithm) throw new Error(`Unsupported key: keyType=${keyType}`);
  return {
    ...algorithm,
    bits: algorithm.type === 'rsa' ? getModulusBitCount(keyBlob) : null,
    fingerprint,
    publicKey: keyPair.public,
    privateKey: keyPair.private,
  };
}

/** Rewrites a key in the OpenSSH format, the only one in which ssh2 reads every key type. */
function convertKeyObject(privateKey: KeyObject, comment: string): DecodeResult {
  try {
    const keyPair = patchedUtils.convertKeys(
      privateKey.asymmetricKeyType ?? '',
      createPublicKey(privateKey).export({ type: 'spki', format: 'der' }),
      privateKey.export({ type: 'pkcs8', format: 'der' }),
      // A line break in the comment would add a line to authorized_keys.
      { comment: comment.replace(/[\p{Cc}\uFFFD]+/gu, ' ').trim() },
    );
    return { status: 'decoded', key: describeKeyPair(keyPair) };
  } catch {
    // convertKeys throws for any algorithm or curve that is not in KEY_TYPES.
    return { status: 'unsupported' };
  }
}

/** Undefined when OpenSSL cannot read the key, which does not tell a wrong passphrase from damage. */
function readKeyObject(pem: string, passphrase?: string): KeyObject | undefined {
  try {
    return createPrivateKey({ key: pem, format: 'pem', passphrase });
  } catch {
    return undefined;
  }
}

/** The length-prefixed cipher name follows the 15-byte magic string of an OpenSSH key. */
function getCipherName(pem: string): string {
  const header = Buffer.from(pem.split('\n')[1] ?? '', 'base64');
  return header.toString('latin1', 19, 19 + header.readUInt32BE(15));
}

function decodeOpenSshKey(pem: string, secret?: KeySecret): DecodeResult {
  const derivedKey = secret?.derivedKey && Buffer.from(secret.derivedKey);
  const parsed = patchedUtils.parseKey(pem, undefined, derivedKey);
  if (parsed === undefined) return { status: 'damaged' };
  if ('getPrivatePEM' in parsed) {
    const privateKey = readKeyObject(parsed.getPrivatePEM());
    return privateKey ? convertKeyObject(privateKey, parsed.comment) : { status: 'damaged' };
  }
  if (parsed.kdf) {
    // ssh2 accepts this cipher's name but cannot decrypt with it, so no passphrase would work.
    if (getCipherName(pem).startsWith('chacha20')) return { status: 'unsupported' };
    return { status: 'encrypted', bcrypt: { ...parsed.kdf, salt: Array.from(parsed.kdf.salt) } };
  }
  // "Unsupported state or unable to authenticate data" is how GCM reports a wrong secret.
  if (/^Unsupported (?!state)/.test(parsed.message)) return { status: 'unsupported' };
  const isCorrupt = !secret || parsed.message.startsWith('Malformed');
  return isCorrupt ? { status: 'damaged' } : decodeOpenSshKey(pem);
}

function decodePemKey(pem: string, secret?: KeySecret): DecodeResult {
  const isEncrypted = /BEGIN ENCRYPTED|^Proc-Type: *4,ENCRYPTED/m.test(pem);
  const privateKey = isEncrypted && !secret ? undefined : readKeyObject(pem, secret?.passphrase);
  if (privateKey) return convertKeyObject(privateKey, '');
  return isEncrypted ? { status: 'encrypted', bcrypt: null } : { status: 'damaged' };
}

function generateKeyPair({ type, bits, comment }: KeyParameters): Promise<KeyPair> {
  return new Promise((resolve, reject) => {
    // The asynchronous form searches for RSA primes on a native thread.
    utils.generateKeyPair(type as 'rsa', { bits, comment }, (error, keyPair) =>
      error ? reject(error) : resolve(keyPair),
    );
  });
}

async function signData(privateKey: string, data: Uint8Array, hashName?: string): Promise<Buffer> {
  const key = utils.parseKey(privateKey);
  if (key instanceof Error) throw key;
  const signature: Buffer | Error = key.sign(Buffer.from(data), hashName);
  if (signature instanceof Error) throw signature;
  return patchedUtils.convertSignature(signature, key.type);
}

export const sshKeyCodec: KeyCodec = {
  signData,
  generateKey: async (parameters) => describeKeyPair(await generateKeyPair(parameters)),
  decodeKey: async (pem, secret) =>
    pem.startsWith('-----BEGIN OPENSSH')
      ? decodeOpenSshKey(pem, secret)
      : decodePemKey(pem, secret),
};
