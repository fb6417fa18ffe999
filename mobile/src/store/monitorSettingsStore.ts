import { z } from 'zod';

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
  const lastTab = records.defineProfileRecord<string | null>({
    key: 'monitorTab',
    label: 'last monitor tab',
    schema: z.string().nullable(),
    splitSharedRow: splitByKey,
    defaultValue: null,
  });
  const apiKeys = new ApiKeyStore(secrets);

  function updateLlmPorts(profileId: string, getPorts: (ports: number[]) => number[]) {
    return record.updateValue(profileId, (settings) => ({
      ...settings,
      llmPorts: getPorts(settings.llmPorts),
    }));
  }

  /** An empty `apiKey` keeps the saved one. `removeLlmPort` deletes it. */
  async function saveLlmPort(profileId: string, port: number, apiKey: string): Promise<void> {
    const addPort = () => updateLlmPorts(profileId, (ports) => [...new Set([...ports, port])]);
    if (apiKey === '') await addPort();
    else await apiKeys.writeApiKey(profiles.resolveChain(profileId), port, apiKey, addPort);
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
    getLastTab: lastTab.getValue,
    saveLastTab: (profileId: string, name: string) => lastTab.updateValue(profileId, () => name),
    saveLlmPort,
    removeLlmPort,
    readApiKey,
  };
}
