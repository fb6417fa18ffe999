import type { SshKey } from '../../types/sshKey';
import { describeError } from '../describeError';

const KEY_MESSAGES: Record<string, string> = {
  keyIsPublic:
    'This is the public half of a key. Choose the private one: usually the file of the same name without “.pub”.',
  keyDamaged: 'This key is damaged or incomplete. Copy it again from its source.',
  keyIsPutty:
    'This is a PuTTY key. In PuTTYgen, choose Conversions, then Export OpenSSH key, and import that file.',
  keyNotFound: 'No private key was found. A key starts with a “BEGIN … PRIVATE KEY” line.',
  notPlainText: 'This is not a plain text file. If it is a key, save it as UTF-8 and try again.',
  keyFileTooLarge: 'This is larger than 64 KB, so it is not an SSH key.',
  keyUnsupported:
    'This kind of key or its encryption is not supported. Use an Ed25519, RSA or ECDSA key; DSA and hardware (sk-) keys do not work.',
  keyMissing: 'The private key is not on this device. Import it again, or create a new key.',
  keyInstallFailed:
    'The server could not write to ~/.ssh/authorized_keys. Check that your home folder is writable and has free space.',
  keyNotAccepted:
    'The key is in ~/.ssh/authorized_keys, but the server did not accept it. The server may forbid key sign-in, or others may have write access to your home folder.',
};

export function describeKeyError(error: unknown): string {
  return describeError(error, KEY_MESSAGES);
}

/** "Ed25519", "RSA 4096" or "ECDSA P-256". */
export function formatKeyType({ type, bits, curve }: SshKey): string {
  return type === 'ed25519' ? 'Ed25519' : `${type.toUpperCase()} ${bits ?? curve}`;
}

/** The key's name as a file name that every platform accepts. */
export function getKeyFileName({ name, type }: SshKey): string {
  return name.replace(/[^\w.@-]+/g, '_').replace(/^[._-]+|_$/g, '') || `id_${type}`;
}
