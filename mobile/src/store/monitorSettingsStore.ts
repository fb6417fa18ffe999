import { z } from 'zod';

import { resolveJumpChain } from '../services/profiles/resolveJumpChain';
import {
  DEFAULT_MONITOR_SETTINGS,
  monitorSettingsSchema,
  type DatabaseKind,
  type DatabaseSettings,
  type MonitorSettings,
} from '../services/telemetry/monitorSettings';
import type { FeatureContext } from './coreStores';

const storedKeySchema = z.object({ route: z.string(), apiKey: z.string() });

export function createMonitorSettingsStore({
  records,
  profiles,
  secrets,
  notices,
}: FeatureContext) {
  /** By profile id. */
  const record = records.defineRecord<Record<string, MonitorSettings>>({
    key: 'monitorSettings',
    label: 'monitor settings',
    version: 1,
    schema: z.record(z.string(), monitorSettingsSchema),
    defaultValue: {},
  });

  const getSecretName = (profileId: string, port: number) => `llmApiKey.${profileId}.${port}`;

  /** A key is bound to the machine it was saved for, so that an edited profile cannot leak it. */
  function getRoute(profileId: string): string {
    const profile = profiles.findProfile(profileId);
    const chain = profile ? resolveJumpChain(profile, profiles.record.getValue()) : [];
    return chain.map(({ host, port }) => `${host}:${port}`).join('>');
  }

  function updateSettings(
    profileId: string,
    getChanges: (settings: MonitorSettings) => Partial<MonitorSettings>,
  ): Promise<void> {
    return record.updateValue((allSettings) => {
      const settings = allSettings[profileId] ?? DEFAULT_MONITOR_SETTINGS;
      return { ...allSettings, [profileId]: { ...settings, ...getChanges(settings) } };
    });
  }

  /** An empty `apiKey` deletes the saved one. */
  async function saveLlmPort(profileId: string, port: number, apiKey: string): Promise<void> {
    const name = getSecretName(profileId, port);
    if (apiKey === '') await secrets.deleteSecret(name);
    else await secrets.writeSecret(name, JSON.stringify({ route: getRoute(profileId), apiKey }));
    await updateSettings(profileId, ({ llmPorts }) => ({
      llmPorts: [...new Set([...llmPorts, port])],
    }));
  }

  async function removeLlmPort(profileId: string, port: number): Promise<void> {
    await updateSettings(profileId, ({ llmPorts }) => ({
      llmPorts: llmPorts.filter((candidate) => candidate !== port),
    }));
    await secrets.deleteSecret(getSecretName(profileId, port));
  }

  async function readApiKey(profileId: string, port: number): Promise<string | null> {
    const text = await secrets.readSecret(getSecretName(profileId, port));
    const storedKey = text === null ? null : storedKeySchema.parse(JSON.parse(text));
    return storedKey?.route === getRoute(profileId) ? storedKey.apiKey : null;
  }

  profiles.onProfileDeleted((profileId) => {
    record
      .updateValue(({ [profileId]: _removed, ...remaining }) => remaining)
      .catch(notices.showError);
  });

  return {
    record,
    getSettings: (profileId: string) => record.getValue()[profileId] ?? DEFAULT_MONITOR_SETTINGS,
    saveDatabaseSettings: (profileId: string, kind: DatabaseKind, settings: DatabaseSettings) =>
      updateSettings(profileId, () => ({ [kind]: settings })),
    saveLlmPort,
    removeLlmPort,
    readApiKey,
  };
}
