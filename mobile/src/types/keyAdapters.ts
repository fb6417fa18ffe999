import type { BcryptParameters } from './keyDerivation';
import type { PrivateKeyText } from './ssh';
import type { KeyParameters, PublicKeyFields } from './sshKey';

export interface DecodedKey extends PublicKeyFields {
  privateKey: PrivateKeyText;
}

export interface KeySecret {
  passphrase: string;
  /** The output of bcrypt_pbkdf, which an OpenSSH key needs in place of its passphrase. */
  derivedKey?: number[];
}

export type DecodeResult =
  | { status: 'decoded'; key: DecodedKey }
  /** The secret is missing or wrong. `bcrypt` is null for PEM and PKCS#8. */
  | { status: 'encrypted'; bcrypt: BcryptParameters | null }
  | { status: 'unsupported' }
  | { status: 'damaged' };

export interface KeyCodec {
  generateKey(parameters: KeyParameters): Promise<DecodedKey>;
  /** `pem` is one OpenSSH, PEM or PKCS#8 block. */
  decodeKey(pem: string, secret?: KeySecret): Promise<DecodeResult>;
  /** The signature in SSH encoding, without its algorithm name. Only RSA takes `hashName`. */
  signData(privateKey: PrivateKeyText, data: Uint8Array, hashName?: string): Promise<Uint8Array>;
}

export type BiometricKind = 'face' | 'fingerprint';

export interface Biometrics {
  /** The kinds that the device can use now. Empty when it has only a passcode. */
  getKinds(): Promise<BiometricKind[]>;
  /** False when the device has neither a passcode nor enrolled biometrics. */
  hasScreenLock(): Promise<boolean>;
  /** Shows the system prompt, with the device passcode as fallback. */
  authenticate(reason: string): Promise<boolean>;
}

/** Files in app storage that no file browser shows. */
export interface PrivateFiles {
  readFile(name: string): Promise<Uint8Array | null>;
  writeFile(name: string, content: Uint8Array): Promise<void>;
  deleteFile(name: string): Promise<void>;
}

export interface PickedTextFile {
  name: string;
  /** Null when the file is larger than the limit; it is then not read. */
  text: string | null;
}

/** The system's file picker and share sheet. Neither leaves a copy of the file behind. */
export interface TextFileExchange {
  /** Resolves with null when the user cancels. */
  pickTextFile(maxBytes: number): Promise<PickedTextFile | null>;
  shareTextFile(name: string, text: string): Promise<void>;
}

export interface KeyAdapters {
  keyCodec: KeyCodec;
  biometrics: Biometrics;
  keyFiles: PrivateFiles;
  textFiles: TextFileExchange;
  setAppSwitcherPrivacy(isEnabled: boolean): Promise<void>;
}
