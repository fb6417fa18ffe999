import { randomBytes } from 'node:crypto';

import { utils } from 'ssh2';

export function generatePassword(): string {
  return randomBytes(12).toString('base64url');
}

/** An ECDSA P-256 key pair in OpenSSH format. */
export function generateKeyPair(): { private: string; public: string } {
  return utils.generateKeyPairSync('ecdsa', { bits: 256 });
}
