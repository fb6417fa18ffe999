import { z } from 'zod';

import type { RecordRegistry } from '../services/storage/RecordRegistry';
import { appSettingsSchema, DEFAULT_APP_SETTINGS, type AppSettings } from '../types/settings';
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '../types/fontSize';

export type AppSettingsStore = ReturnType<typeof createAppSettingsStore>;

export function createAppSettingsStore({ records }: { records: RecordRegistry }) {
  const record = records.defineRecord<AppSettings>({
    key: 'settings',
    label: 'settings',
    schema: appSettingsSchema,
    migrations: [(value) => ({ ...z.looseObject({}).parse(value), predictiveEcho: true })],
    defaultValue: DEFAULT_APP_SETTINGS,
    // The unreadable settings may have had the lock on.
    recoveryValue: { ...DEFAULT_APP_SETTINGS, appLock: true },
  });

  function updateSettings(changes: Partial<AppSettings>): Promise<void> {
    return record.updateValue((settings) => ({ ...settings, ...changes }));
  }

  function setFontSize(requestedSize: number): Promise<void> {
    const fontSize = Math.min(MAX_FONT_SIZE, Math.max(MIN_FONT_SIZE, Math.round(requestedSize)));
    return updateSettings({ fontSize });
  }

  return { store: record.store, isLoaded: () => record.isLoaded, updateSettings, setFontSize };
}
