import { z } from 'zod';

import { clearCache } from '../services/files/cacheRemoteImage';
import {
  StagingArea,
  type TemporaryFile,
  type TemporaryFileJournal,
} from '../services/files/StagingArea';
import { DEVICE_ID, splitByField } from '../services/storage/profileRows';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import type { PlatformAdapters } from '../types/adapters';

interface Dependencies {
  adapters: PlatformAdapters;
  records: RecordRegistry;
}

export type TemporaryFileStore = ReturnType<typeof createTemporaryFileStore>;

/** The partial files on each server and on this device, which must not be left behind. */
export function createTemporaryFileStore({ adapters, records }: Dependencies) {
  const record = records.defineProfileRecord<TemporaryFile[]>({
    key: 'temporaryFiles',
    label: 'list of partial files',
    schema: z.array(z.object({ path: z.string(), originalPath: z.string().optional() })),
    splitSharedRow: splitByField('owner'),
    defaultValue: [],
  });

  function createJournal(profileId: string): TemporaryFileJournal {
    return {
      listFiles: () => record.getValue(profileId),
      addFile: (file) =>
        record.updateValue(profileId, (files) =>
          files.some(({ path }) => path === file.path) ? files : [...files, file],
        ),
      removeFile: (path) =>
        record.updateValue(profileId, (files) => {
          const remainingFiles = files.filter((file) => file.path !== path);
          return remainingFiles.length < files.length ? remainingFiles : files;
        }),
    };
  }

  const localStagingArea = new StagingArea(adapters.localFiles, createJournal(DEVICE_ID));
  records.onReady(() => {
    void localStagingArea.removeOrphanedFiles();
    clearCache(adapters.cacheFiles).catch(() => {});
  });

  return { store: record.store, localStagingArea, createJournal };
}
