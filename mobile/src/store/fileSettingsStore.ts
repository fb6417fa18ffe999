import { z } from 'zod';

import { SORT_FIELDS } from '../services/files/sortEntries';
import type { RecordRegistry } from '../services/storage/RecordRegistry';

const fileSettingsSchema = z.object({
  sortOrder: z.object({ field: z.enum(SORT_FIELDS), isDescending: z.boolean() }),
  isHiddenShown: z.boolean(),
  /** Applies when the panels have more height than width. */
  isSideBySide: z.boolean(),
});

export type FileSettings = z.infer<typeof fileSettingsSchema>;
export type FileSettingsStore = ReturnType<typeof createFileSettingsStore>;

export function createFileSettingsStore({ records }: { records: RecordRegistry }) {
  const record = records.defineRecord<FileSettings>({
    key: 'fileSettings',
    label: 'file view settings',
    schema: fileSettingsSchema,
    defaultValue: {
      sortOrder: { field: 'name', isDescending: false },
      isHiddenShown: false,
      isSideBySide: false,
    },
  });

  function updateSettings(changes: Partial<FileSettings>): Promise<void> {
    return record.updateValue((settings) => ({ ...settings, ...changes }));
  }

  return { store: record.store, updateSettings };
}
