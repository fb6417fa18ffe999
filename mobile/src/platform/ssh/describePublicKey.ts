import { createHash } from 'crypto';

import type { HostKey } from '../../types/ssh';

/** `keyBlob` is a public key in SSH wire format, which starts with its length-prefixed type. */
export function describePublicKey(keyBlob: Buffer): HostKey {
  const digest = createHash('sha256').update(keyBlob).digest('base64');
  return {
    keyType: keyBlob.toString('latin1', 4, 4 + keyBlob.readUInt32BE(0)),
    fingerprint: `SHA256:${digest.replace(/=+$/, '')}`,
  };
}
