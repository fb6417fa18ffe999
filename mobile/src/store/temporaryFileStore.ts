import { z } from 'zod';

import { deleteEntries } from '../services/files/fileOperations';
import { StagingArea } from '../services/files/StagingArea';
import type { TemporaryFile, TemporaryFileJournal } from '../services/files/TemporaryFiles';
import { DEVICE_ID, splitByField } from '../services/storage/profileRows';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import type { PlatformAdapters } from '../types/adapters';
import type { FileSystem } from '../types/files';

interface Dependencies {
  adapters: PlatformAdapters;
  records: RecordRegistry;
}

export type TemporaryFileStore = ReturnType<typeof createTemporaryFileStore>;

/** Version 1 listed no directories. */
function addFileKind(files: unknown): unknown {
  return z
    .array(z.looseObject({}))
    .parse(files)
    .map((file) => ({ ...file, kind: 'file' }));
}

async function clearCache(cache: FileSystem): Promise<void> {
  const entries = await cache.listDirectory('/');
  await deleteEntries(cache, '/', new Set(entries.map(({ name }) => name)));
}

/** The partial files on each server and on this device, which must not be left behind. */
export function createTemporaryFileStore({ adapters, records }: Dependencies) {
  const record = records.defineProfileRecord<TemporaryFile[]>({
    key: 'temporaryFiles',
    label: 'list of partial files',
    schema: z.array(
      z.object({
        path: z.string(),
        kind: z.enum(['file', 'directory']),
        originalPath: z.string().optional(),
        abandonedAt: z.number().optional(),
      }),
    ),
    migrations: [addFileKind],
    splitSharedRow: splitByField('owner'),
    defaultValue: [],
  });

  function createJournal(profileId: string): TemporaryFileJournal {
    return {
      listFiles: () => record.getValue(profileId),
      addFile: (file) =>
        record.updateValue(profileId, (files) => [
          ...files.filter(({ path }) => path !== file.path),
          file,
        ]),
      removeFile: (path) =>
        record.updateValue(profileId, (files) => {
          const remainingFiles = files.filter((file) => file.path !== path);
          return remainingFiles.length < files.length ? remainingFiles : files;
        }),
    };
  }

  const localStagingArea = new StagingArea(adapters.localFiles, createJournal(DEVICE_ID));
  records.onReady(() => {
    void localStagingArea.temporaryFiles.removeOrphanedFiles();
    clearCache(adapters.cacheFiles).catch(() => {});
  });

  return { store: record.store, localStagingArea, createJournal };
}
