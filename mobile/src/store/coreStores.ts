import { PasswordStore } from '../services/profiles/PasswordStore';
import { RecordRegistry } from '../services/storage/RecordRegistry';
import { SecretStore } from '../services/storage/SecretStore';
import type { PlatformAdapters } from '../types/adapters';
import { createAppSettingsStore } from './appSettingsStore';
import { createDeviceStore } from './deviceStore';
import { createDiagnosticLogStore } from './diagnosticLogStore';
import { createNoticeStore } from './noticeStore';
import { createProfileStore } from './profileStore';
import { createPromptStore } from './promptStore';
import type { SessionStore } from './sessionStore';
import { createTrustedHostStore } from './trustedHostStore';

/** The stores that need no connection. */
export type CoreStores = ReturnType<typeof createCoreStores>;

/** What the store of a feature is built from. */
export type FeatureContext = CoreStores & { sessions: SessionStore };

export function createCoreStores(adapters: PlatformAdapters) {
  const records = new RecordRegistry(adapters.storage);
  const secrets = new SecretStore(adapters.keychain);
  const passwords = new PasswordStore(secrets);
  return {
    adapters,
    records,
    secrets,
    passwords,
    device: createDeviceStore(adapters.deviceEvents),
    diagnosticLog: createDiagnosticLogStore(),
    prompts: createPromptStore(),
    notices: createNoticeStore(),
    settings: createAppSettingsStore(records),
    profiles: createProfileStore(records, secrets, passwords),
    trustedHosts: createTrustedHostStore(records),
  };
}
