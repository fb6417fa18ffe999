import PQueue from 'p-queue';
import { z } from 'zod';

import type { Keychain, KeyValueStorage } from '../../types/adapters';
import { CodedError } from '../../types/errors';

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
