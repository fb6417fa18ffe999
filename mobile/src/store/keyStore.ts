import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { extractPrivateKey } from '../services/keys/extractPrivateKey';
import type { KeyDerivationQueue } from '../services/keys/KeyDerivationQueue';
import type { KeyForm } from '../services/keys/keyForm';
import { KeyUnlocker } from '../services/keys/KeyUnlocker';
import { PrivateKeyStorage } from '../services/keys/PrivateKeyStorage';
import type { Interaction } from '../services/sessions/connectionTypes';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import { upsertById } from '../services/storage/records';
import type { SecretStore } from '../services/storage/SecretStore';
import type { PlatformAdapters } from '../types/adapters';
import { CodedError } from '../types/errors';
import type { PrivateKeyText } from '../types/ssh';
import { sshKeySchema, type SshKey } from '../types/sshKey';
import type { PromptStore } from './promptStore';

interface Dependencies {
  adapters: PlatformAdapters;
  records: RecordRegistry;
  secrets: SecretStore;
  prompts: PromptStore;
  keyDerivations: KeyDerivationQueue;
}

export type KeyStore = ReturnType<typeof createKeyStore>;

export function createKeyStore({
  adapters,
  records,
  secrets,
  prompts,
  keyDerivations,
}: Dependencies) {
  const record = records.defineRecord<SshKey[]>({
    key: 'keys',
    label: 'keys',
    schema: z.array(sshKeySchema),
    defaultValue: [],
  });
  const storage = new PrivateKeyStorage(secrets, adapters.keyFiles);
  const unlocker = new KeyUnlocker(adapters.keyCodec, prompts, keyDerivations);

  function findKey(keyId: string | null): SshKey | undefined {
    return record.getValue().find(({ id }) => id === keyId);
  }

  async function isKeyAvailable(keyId: string | null): Promise<boolean> {
    const key = findKey(keyId);
    return key !== undefined && storage.hasPrivateKey(key);
  }

  async function saveKey(key: SshKey, pem: string): Promise<SshKey> {
    try {
      await storage.writePrivateKey(key, pem);
      await record.updateValue((keys) => upsertById(keys, key));
      return key;
    } catch (error) {
      await storage.deletePrivateKey(key);
      throw error;
    }
  }

  async function createKey({ name, ...parameters }: KeyForm): Promise<SshKey> {
    const { privateKey, ...publicFields } = await adapters.keyCodec.generateKey(parameters);
    const identity = { id: createUuid(), name, createdAt: Date.now() };
    return saveKey(
      { ...identity, ...publicFields, origin: 'created', storage: 'keychain', isEncrypted: false },
      privateKey,
    );
  }

  /** A key that is already here is not added again. One that lost its private half regains it. */
  async function importKey(name: string, text: string): Promise<{ key: SshKey; isNew: boolean }> {
    const pem = extractPrivateKey(text);
    const { key: decodedKey, isEncrypted } = await unlocker.unlockKey(pem, name);
    const { privateKey, ...publicFields } = decodedKey;
    const existingKey = record.getValue().find((key) => key.fingerprint === decodedKey.fingerprint);
    if (existingKey && (await storage.hasPrivateKey(existingKey))) {
      return { key: existingKey, isNew: false };
    }
    const identity = existingKey ?? { id: createUuid(), name, createdAt: Date.now() };
    const key = await saveKey(
      { ...identity, ...publicFields, origin: 'imported', storage: 'file', isEncrypted },
      isEncrypted ? pem : privateKey,
    );
    return { key, isNew: true };
  }

  async function loadPrivateKey(
    keyId: string | null,
    interaction: Interaction,
  ): Promise<PrivateKeyText> {
    const key = findKey(keyId);
    if (!key) throw new CodedError('keyMissing', `Key does not exist: keyId=${keyId}`);
    const pem = await storage.readPrivateKey(key);
    if (!key.isEncrypted) return pem;
    return (await unlocker.unlockKey(pem, key.name, interaction)).key.privateKey;
  }

  function renameKey(key: SshKey, name: string): Promise<void> {
    return record.updateValue((keys) => upsertById(keys, { ...key, name }));
  }

  /** Profiles keep their `keyId`, so they report a missing key instead of trying a password. */
  async function deleteKey(key: SshKey): Promise<void> {
    await record.updateValue((keys) => keys.filter(({ id }) => id !== key.id));
    await storage.deletePrivateKey(key);
  }

  return {
    store: record.store,
    isKeyAvailable,
    createKey,
    importKey,
    loadPrivateKey,
    /** The key as it is stored: still encrypted if it has a passphrase. */
    readKeyFile: (key: SshKey) => storage.readPrivateKey(key),
    renameKey,
    deleteKey,
  };
}
