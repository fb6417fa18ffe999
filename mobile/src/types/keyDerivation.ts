/** The inputs of bcrypt_pbkdf that an encrypted OpenSSH key file holds. */
export interface BcryptParameters {
  salt: number[];
  rounds: number;
  /** Bytes to derive: the cipher key followed by its IV. */
  length: number;
}

/** The one message that the key derivation page receives. */
export interface KeyDerivationRequest extends BcryptParameters {
  passphrase: string;
}

/** The page sends `ready` when it has loaded, then one of the others. */
export type KeyDerivationMessage =
  { type: 'ready' } | { type: 'derived'; derivedKey: number[] } | { type: 'failed' };
