import { bytesToHex, concatBytes, equalBytes, randomBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base32crockford } from '@scure/base';

const TOKEN_LENGTH = 16;
const KEY_LENGTH = 32;
// Makes 55 bytes, which is a whole number of base32 characters.
const CHECKSUM_LENGTH = 7;

export interface SyncCredentials {
  /** The bearer token, in hexadecimal. */
  token: string;
  /** Never leaves the devices. */
  encryptionKey: Uint8Array;
}

function getChecksum(secret: Uint8Array): Uint8Array {
  return sha256(secret).subarray(0, CHECKSUM_LENGTH);
}

/** 88 characters in groups of four. */
export function generateSyncCode(): string {
  const secret = randomBytes(TOKEN_LENGTH + KEY_LENGTH);
  return base32crockford
    .encode(concatBytes(secret, getChecksum(secret)))
    .replace(/.{4}(?!$)/g, '$&-');
}

/** Ignores case, spaces and dashes. Returns null for a mistyped code. */
export function parseSyncCode(code: string): SyncCredentials | null {
  let bytes;
  try {
    // Messaging apps replace hyphens with other dashes and insert zero-width spaces.
    bytes = base32crockford.decode(code.replace(/[\s\-\u2010-\u2015\u200B]/g, ''));
  } catch {
    return null;
  }
  const secret = bytes.subarray(0, TOKEN_LENGTH + KEY_LENGTH);
  if (!equalBytes(bytes.subarray(secret.length), getChecksum(secret))) return null;
  return {
    token: bytesToHex(secret.subarray(0, TOKEN_LENGTH)),
    encryptionKey: secret.slice(TOKEN_LENGTH),
  };
}
