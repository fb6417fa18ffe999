import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';
import type { PulledRecord, SyncRecord } from '@tensorside/shared';

export type RecordHeader = Omit<SyncRecord, 'payload'>;

function createCipher(
  key: Uint8Array,
  { id, kind, isDeleted, updatedAt }: Omit<PulledRecord, 'payload'>,
) {
  const associatedData = new TextEncoder().encode(JSON.stringify([id, kind, isDeleted, updatedAt]));
  return managedNonce(xchacha20poly1305)(key, associatedData);
}

/** A deletion is encrypted too, with null as its content, so that it cannot be forged. */
export function encryptRecord(key: Uint8Array, header: RecordHeader, content: unknown): SyncRecord {
  const ciphertext = createCipher(key, header).encrypt(
    new TextEncoder().encode(JSON.stringify(content)),
  );
  return { ...header, payload: base64.encode(ciphertext) };
}

/** Throws when the payload or any field of the header was changed. */
export function decryptRecord(key: Uint8Array, record: PulledRecord): unknown {
  return JSON.parse(
    new TextDecoder().decode(createCipher(key, record).decrypt(base64.decode(record.payload))),
  );
}
