import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, hexToBytes, managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { z } from 'zod';

import { CodedError } from '../../types/errors';
import type { KeySecret, PrivateFiles } from '../../types/keyAdapters';
import type { SshKey } from '../../types/sshKey';
import type { SecretStore } from '../storage/SecretStore';
import type { StoredFormat } from '../storage/storedFormat';

const FILE_KEY_BYTES = 32;
const createCipher = managedNonce(xchacha20poly1305);

/** The derived key is kept too, because the WebView that derives it does not run in the background. */
const PASSPHRASE_FORMAT: StoredFormat<KeySecret> = {
  schema: z.object({ passphrase: z.string(), derivedKey: z.array(z.number()).optional() }),
};

function getPassphraseName(key: SshKey): string {
  return `passphrase.${key.id}`;
}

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

  async readPassphrase(key: SshKey): Promise<KeySecret | undefined> {
    if (!key.isPassphraseRemembered) return undefined;
    return (await this.secrets.readValue(getPassphraseName(key), PASSPHRASE_FORMAT)) ?? undefined;
  }

  /** Null deletes it. If `saveRecord` rejects, the previous value is restored. */
  writePassphrase(
    key: SshKey,
    secret: KeySecret | null,
    saveRecord: () => Promise<void>,
  ): Promise<void> {
    return this.secrets.writeValue(getPassphraseName(key), PASSPHRASE_FORMAT, secret, saveRecord);
  }

  async deletePrivateKey(key: SshKey): Promise<void> {
    await this.secrets.deleteSecret(getPassphraseName(key));
    await this.secrets.deleteSecret(getSecretName(key));
    await this.files.deleteFile(key.id);
  }
}
