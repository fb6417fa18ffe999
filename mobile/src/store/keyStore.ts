import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { parseCertificate } from '../services/keys/certificates';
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
import type { KeySecret } from '../types/keyAdapters';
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

  function updateKey({ id }: SshKey, changes: Partial<SshKey>): Promise<void> {
    return record.updateValue((keys) =>
      keys.map((key) => (key.id === id ? { ...key, ...changes } : key)),
    );
  }

  function savePassphrase(key: SshKey, secret: KeySecret | undefined): Promise<void> {
    return storage.writePassphrase(key, secret ?? null, () =>
      updateKey(key, { isPassphraseRemembered: secret !== undefined }),
    );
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
    const { key: decodedKey, secret, isRememberRequested } = await unlocker.unlockKey(pem, name);
    const isEncrypted = secret !== undefined;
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
    if (isEncrypted) await savePassphrase(key, isRememberRequested ? secret : undefined);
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
    const rememberedSecret = await storage.readPassphrase(key);
    const unlocked = await unlocker.unlockKey(pem, key.name, { interaction, rememberedSecret });
    if (unlocked.isRememberRequested) await savePassphrase(key, unlocked.secret);
    return unlocked.key.privateKey;
  }

  /** Asks for the passphrase, and keeps it once it has unlocked the key. */
  async function rememberPassphrase(key: SshKey): Promise<void> {
    const pem = await storage.readPrivateKey(key);
    const { secret } = await unlocker.unlockKey(pem, key.name, { isRememberOffered: false });
    await savePassphrase(key, secret);
  }

  /** Replaces the key's certificate. Text that is not a certificate of this key changes nothing. */
  async function attachCertificate(key: SshKey, text: string): Promise<void> {
    await updateKey(key, { certificate: parseCertificate(text, key) });
  }

  /** Profiles keep their `keyId`, so they report a missing key instead of trying a password. */
  async function deleteKey(key: SshKey): Promise<void> {
    await record.updateValue((keys) => keys.filter(({ id }) => id !== key.id));
    await storage.deletePrivateKey(key);
  }

  return {
    store: record.store,
    findKey,
    isKeyAvailable,
    createKey,
    importKey,
    loadPrivateKey,
    /** The key as it is stored: still encrypted if it has a passphrase. */
    readKeyFile: (key: SshKey) => storage.readPrivateKey(key),
    renameKey: (key: SshKey, name: string) => updateKey(key, { name }),
    rememberPassphrase,
    forgetPassphrase: (key: SshKey) => savePassphrase(key, undefined),
    attachCertificate,
    removeCertificate: (key: SshKey) => updateKey(key, { certificate: undefined }),
    deleteKey,
  };
}
