import type { RecordRegistry } from '../services/storage/RecordRegistry';
import { appSettingsSchema, DEFAULT_APP_SETTINGS, type AppSettings } from '../types/settings';

export function createAppSettingsStore(records: RecordRegistry) {
  const record = records.defineRecord<AppSettings>({
    key: 'settings',
    label: 'settings',
    version: 1,
    schema: appSettingsSchema,
    defaultValue: DEFAULT_APP_SETTINGS,
  });

  function updateSettings(changes: Partial<AppSettings>): Promise<void> {
    return record.updateValue((settings) => ({ ...settings, ...changes }));
  }

  return { record, updateSettings };
}
