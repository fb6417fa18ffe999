import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { IncrementalHash } from '../mobile/src/types/files';

/** SHA-256 in JavaScript, for the preview and for tests. The phone uses native code. */
export function createPortableSha256(): IncrementalHash {
  const hash = sha256.create();
  return {
    addBytes: (data) => void hash.update(data),
    getHexDigest: () => bytesToHex(hash.digest()),
  };
}
