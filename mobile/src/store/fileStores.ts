import { z } from 'zod';

import { clearCache } from '../services/files/cacheRemoteImage';
import { createRemoteFileSystem } from '../services/files/createRemoteFileSystem';
import { FilePanel } from '../services/files/FilePanel';
import { SORT_FIELDS } from '../services/files/sortEntries';
import { StagingArea, type TemporaryFileJournal } from '../services/files/StagingArea';
import type { ServerSession } from '../services/sessions/ServerSession';
import { describeTransferStatus } from '../services/transfers/describeTransfer';
import { TransferQueue } from '../services/transfers/TransferQueue';
import type { Conflict, ConflictAnswer } from '../services/transfers/transferTypes';
import type { FileSide } from '../types/files';
import type { FeatureContext } from './coreStores';
import { createPromptQueue } from './createPromptQueue';

const fileSettingsSchema = z.object({
  sortOrder: z.object({ field: z.enum(SORT_FIELDS), isDescending: z.boolean() }),
  isHiddenShown: z.boolean(),
  /** Applies when the panels have more height than width. */
  isSideBySide: z.boolean(),
});

// `owner` is a profile id, or LOCAL_OWNER.
const temporaryFilesSchema = z.array(
  z.object({ owner: z.string(), path: z.string(), originalPath: z.string().optional() }),
);
const LOCAL_OWNER = 'local';

export interface FileWorkspace {
  panels: Record<FileSide, FilePanel>;
  stagingAreas: Record<FileSide, StagingArea>;
  transferQueue: TransferQueue;
  dispose(): void;
}

export function createFileStores({
  adapters,
  records,
  sessions,
  profiles,
  notices,
}: FeatureContext) {
  const fileSettings = records.defineRecord<z.infer<typeof fileSettingsSchema>>({
    key: 'fileSettings',
    label: 'file view settings',
    version: 1,
    schema: fileSettingsSchema,
    defaultValue: {
      sortOrder: { field: 'name', isDescending: false },
      isHiddenShown: false,
      isSideBySide: false,
    },
  });
  const temporaryFiles = records.defineRecord({
    key: 'temporaryFiles',
    label: 'list of partial files',
    version: 1,
    schema: temporaryFilesSchema,
    defaultValue: [],
  });
  const conflicts = createPromptQueue<{
    conflict: Conflict;
    respond(answer: ConflictAnswer): void;
  }>();

  function removeTemporaryFiles(
    isMatch: (file: { owner: string; path: string }) => boolean,
  ): Promise<void> {
    return temporaryFiles.updateValue((files) =>
      files.some(isMatch) ? files.filter((file) => !isMatch(file)) : files,
    );
  }

  function createJournal(owner: string): TemporaryFileJournal {
    return {
      listFiles: () => temporaryFiles.getValue().filter((file) => file.owner === owner),
      addFile: (file) =>
        temporaryFiles.updateValue((files) =>
          files.some(({ path }) => path === file.path) ? files : [...files, { ...file, owner }],
        ),
      removeFile: (path) => removeTemporaryFiles((file) => file.path === path),
    };
  }

  const localStaging = new StagingArea(adapters.localFiles, createJournal(LOCAL_OWNER));
  records.onReady(() => {
    void localStaging.removeAbandonedFiles();
    clearCache(adapters.cacheFiles).catch(() => {});
  });
  profiles.onProfileDeleted(
    (profileId) =>
      void removeTemporaryFiles(({ owner }) => owner === profileId).catch(notices.showError),
  );

  function createWorkspace(session: ServerSession): FileWorkspace {
    const remoteFiles = createRemoteFileSystem(session);
    const stagingAreas = {
      local: localStaging,
      remote: new StagingArea(remoteFiles, createJournal(session.profileId)),
    };
    const getSortOrder = () => fileSettings.getValue().sortOrder;
    const panels = {
      remote: new FilePanel('remote', remoteFiles, getSortOrder),
      local: new FilePanel('local', adapters.localFiles, getSortOrder),
    };
    const transferQueue = new TransferQueue({
      session,
      stagingAreas,
      requestConflictAnswer: (conflict, signal) =>
        conflicts.enqueuePrompt<ConflictAnswer | null>(
          (respond) => ({ conflict, respond }),
          null,
          signal,
        ),
      onFinished(progress) {
        void panels[progress.direction === 'download' ? 'local' : 'remote'].reloadEntries();
        if (progress.status === 'cancelled') return;
        notices.showNotice({
          text: describeTransferStatus(progress),
          tone: progress.status === 'done' ? 'success' : 'error',
        });
      },
    });
    const subscriptions = [
      session.onConnected(() => void stagingAreas.remote.removeAbandonedFiles()),
      fileSettings.store.subscribe(({ value }, previous) => {
        if (value.sortOrder !== previous.value.sortOrder)
          Object.values(panels).forEach((panel) => void panel.applySortOrder());
      }),
    ];
    return {
      panels,
      stagingAreas,
      transferQueue,
      dispose() {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        transferQueue.dispose();
      },
    };
  }

  return {
    files: { settings: fileSettings, conflicts, workspaces: sessions.createScope(createWorkspace) },
  };
}
