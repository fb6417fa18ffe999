import { pbkdf } from 'bcrypt-pbkdf';

import type { KeyDerivationMessage, KeyDerivationRequest } from '../src/types/keyDerivation';

export function deriveKey(request: KeyDerivationRequest): KeyDerivationMessage {
  const passphrase = new TextEncoder().encode(request.passphrase);
  const salt = Uint8Array.from(request.salt);
  const key = new Uint8Array(request.length);
  const status = pbkdf(
    passphrase,
    passphrase.length,
    salt,
    salt.length,
    key,
    key.length,
    request.rounds,
  );
  return status === 0 ? { type: 'derived', derivedKey: [...key] } : { type: 'failed' };
}
