import type { SshKey } from '../../types/sshKey';

/** "Ed25519", "RSA 4096" or "ECDSA P-256". */
export function formatKeyType({ type, bits, curve }: SshKey): string {
  return type === 'ed25519' ? 'Ed25519' : `${type.toUpperCase()} ${bits ?? curve}`;
}

/** The key's name as a file name that every platform accepts. */
export function getKeyFileName({ name, type }: SshKey): string {
  return name.replace(/[^\w.@-]+/g, '_').replace(/^[._-]+|_$/g, '') || `id_${type}`;
}
