import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, hexToBytes, managedNonce, randomBytes } from '@noble/ciphers/utils.js';

import { CodedError } from '../../types/errors';
import type { PrivateFiles } from '../../types/keyAdapters';
import type { SshKey } from '../../types/sshKey';
import type { SecretStore } from '../storage/SecretStore';

const FILE_KEY_BYTES = 32;
const createCipher = managedNonce(xchacha20poly1305);

function getSecretName(key: SshKey): string {
  return `key.${key.id}`;
}

/**
 * A created key is a keychain entry. An imported key is a file, encrypted with a random key that
 * is a keychain entry: backups include the file on iOS, but not this device's keychain.
 */
export class PrivateKeyStorage {
  constructor(
    private readonly secrets: SecretStore,
    private readonly files: PrivateFiles,
  ) {}

  async writePrivateKey(key: SshKey, pem: string): Promise<void> {
    if (key.storage === 'keychain') return this.secrets.writeSecret(getSecretName(key), pem);
    const fileKey = randomBytes(FILE_KEY_BYTES);
    await this.files.writeFile(
      key.id,
      createCipher(fileKey).encrypt(new TextEncoder().encode(pem)),
    );
    await this.secrets.writeSecret(getSecretName(key), bytesToHex(fileKey));
  }

  /** False after a backup was restored on another device. */
  async hasPrivateKey(key: SshKey): Promise<boolean> {
    return (await this.secrets.readSecret(getSecretName(key))) !== null;
  }

  async readPrivateKey(key: SshKey): Promise<string> {
    const secret = await this.secrets.readSecret(getSecretName(key));
    if (secret !== null && key.storage === 'keychain') return secret;
    const content = await this.files.readFile(key.id);
    if (secret === null || content === null) {
      throw new CodedError('keyMissing', `Private key is not on this device: keyId=${key.id}`);
    }
    return new TextDecoder().decode(createCipher(hexToBytes(secret)).decrypt(content));
  }

  async deletePrivateKey(key: SshKey): Promise<void> {
    await this.secrets.deleteSecret(getSecretName(key));
    await this.files.deleteFile(key.id);
  }
}
