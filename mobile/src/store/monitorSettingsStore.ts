import { splitByKey } from '../services/storage/profileRows';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import type { SecretStore } from '../services/storage/SecretStore';
import { ApiKeyStore } from '../services/telemetry/llm/ApiKeyStore';
import {
  DEFAULT_MONITOR_SETTINGS,
  monitorSettingsSchema,
  type DatabaseKind,
  type DatabaseSettings,
  type MonitorSettings,
} from '../services/telemetry/monitorSettings';
import type { ProfileStore } from './profileStore';

interface Dependencies {
  records: RecordRegistry;
  secrets: SecretStore;
  profiles: ProfileStore;
}

export type MonitorSettingsStore = ReturnType<typeof createMonitorSettingsStore>;

export function createMonitorSettingsStore({ records, secrets, profiles }: Dependencies) {
  const record = records.defineProfileRecord<MonitorSettings>({
    key: 'monitorSettings',
    label: 'monitor settings',
    schema: monitorSettingsSchema,
    splitSharedRow: splitByKey,
    defaultValue: DEFAULT_MONITOR_SETTINGS,
  });
  const apiKeys = new ApiKeyStore(secrets);

  function updateLlmPorts(profileId: string, getPorts: (ports: number[]) => number[]) {
    return record.updateValue(profileId, (settings) => ({
      ...settings,
      llmPorts: getPorts(settings.llmPorts),
    }));
  }

  /** An empty `apiKey` deletes the saved one. */
  async function saveLlmPort(profileId: string, port: number, apiKey: string): Promise<void> {
    await apiKeys.writeApiKey(profiles.resolveChain(profileId), port, apiKey || null, () =>
      updateLlmPorts(profileId, (ports) => [...new Set([...ports, port])]),
    );
  }

  async function removeLlmPort(profileId: string, port: number): Promise<void> {
    await apiKeys.writeApiKey(profiles.resolveChain(profileId), port, null, () =>
      updateLlmPorts(profileId, (ports) => ports.filter((candidate) => candidate !== port)),
    );
  }

  async function readApiKey(profileId: string, port: number): Promise<string | null> {
    const chain = profiles.findChain(profileId);
    return chain && apiKeys.readApiKey(chain, port);
  }

  return {
    store: record.store,
    getSettings: record.getValue,
    saveDatabaseSettings: (profileId: string, kind: DatabaseKind, database: DatabaseSettings) =>
      record.updateValue(profileId, (settings) => ({ ...settings, [kind]: database })),
    saveLlmPort,
    removeLlmPort,
    readApiKey,
  };
}
