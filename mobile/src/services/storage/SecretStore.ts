import PQueue from 'p-queue';
import { z } from 'zod';

import type { Keychain, KeyValueStorage } from '../../types/adapters';
import { CodedError } from '../../types/errors';
import { decodeValue, encodeValue, envelopeSchema, type StoredFormat } from './storedFormat';

const INDEX_KEY = 'index';
const INSTALLATION_KEY = 'installed';

/**
 * Secrets in the keychain, with an index because keychain entries cannot be listed.
 * A secret whose name contains a profile id is deleted with that profile.
 */
export class SecretStore {
  private readonly queue = new PQueue({ concurrency: 1 });

  constructor(private readonly keychain: Keychain) {}

  readSecret(name: string): Promise<string | null> {
    return this.runOperation(() => this.keychain.getItem(name));
  }

  writeSecret(name: string, value: string): Promise<void> {
    return this.runOperation(async () => {
      const names = await this.readIndex();
      if (!names.includes(name)) await this.writeIndex([...names, name]);
      await this.keychain.setItem(name, value);
    });
  }

  /** For a secret with a structure. Version 1 stored the bare value, without an envelope. */
  async readValue<Value>(name: string, format: StoredFormat<Value>): Promise<Value | null> {
    const text = await this.readSecret(name);
    if (text === null) return null;
    try {
      const value: unknown = JSON.parse(text);
      return decodeValue(format, envelopeSchema.safeParse(value).data ?? { version: 1, value });
    } catch {
      // The cause is omitted because its message can quote the secret.
      throw new CodedError('keychainFailed', `Secret is unreadable: name=${name}`);
    }
  }

  /** Null deletes the secret. If `saveRecord` then rejects, the previous secret is restored. */
  async writeValue<Value>(
    name: string,
    format: StoredFormat<Value>,
    value: Value | null,
    saveRecord?: () => Promise<void>,
  ): Promise<void> {
    const writeText = (text: string | null) =>
      text === null ? this.deleteSecret(name) : this.writeSecret(name, text);
    const previousText = await this.readSecret(name);
    await writeText(value === null ? null : encodeValue(format, value));
    try {
      await saveRecord?.();
    } catch (error) {
      await writeText(previousText);
      throw error;
    }
  }

  /** Stores each secret of one profile under the id of another as well. */
  async copySecrets(sourceProfileId: string, targetProfileId: string): Promise<void> {
    const names = await this.runOperation(() => this.readIndex());
    for (const name of names.filter((candidate) => candidate.includes(sourceProfileId))) {
      const text = await this.readSecret(name);
      if (text !== null)
        await this.writeSecret(name.replace(sourceProfileId, targetProfileId), text);
    }
  }

  deleteSecret(name: string): Promise<void> {
    return this.deleteSecrets((candidate) => candidate === name);
  }

  deleteSecrets(isMatch: (name: string) => boolean): Promise<void> {
    return this.runOperation(() => this.removeMatches(isMatch));
  }

  /** iOS keeps keychain entries after an uninstall; `storage` does not survive one. */
  deleteSecretsOfPreviousInstallation(storage: KeyValueStorage): Promise<void> {
    return this.runOperation(async () => {
      if ((await storage.getItem(INSTALLATION_KEY)) !== null) return;
      // Written first: a failed write must not repeat the deletion at a later launch.
      await storage.setItem(INSTALLATION_KEY, 'true');
      await this.removeMatches(() => true);
    });
  }

  private async removeMatches(isMatch: (name: string) => boolean): Promise<void> {
    const names = await this.readIndex();
    const matches = names.filter(isMatch);
    if (matches.length === 0) return;
    await Promise.all(matches.map((name) => this.keychain.removeItem(name)));
    await this.writeIndex(names.filter((name) => !isMatch(name)));
  }

  private async readIndex(): Promise<string[]> {
    return z.array(z.string()).parse(JSON.parse((await this.keychain.getItem(INDEX_KEY)) ?? '[]'));
  }

  private writeIndex(names: string[]): Promise<void> {
    return this.keychain.setItem(INDEX_KEY, JSON.stringify(names));
  }

  private runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.queue.add(operation).catch((error: unknown) => {
      throw new CodedError('keychainFailed', `Keychain operation failed: ${error}`);
    });
  }
}
