import { DisposableStore, type Disposable } from '../../services/DisposableStore';
import { createRemoteFileSystem } from '../../services/files/createRemoteFileSystem';
import { FilePanel } from '../../services/files/FilePanel';
import { StagingArea } from '../../services/files/StagingArea';
import type { ServerSession } from '../../services/sessions/ServerSession';
import { describeTransferStatus } from '../../services/transfers/describeTransfer';
import { TransferQueue } from '../../services/transfers/TransferQueue';
import type { PlatformAdapters } from '../../types/adapters';
import type { FileSide } from '../../types/files';
import type { FileConflictStore } from '../fileConflictStore';
import type { FileSettingsStore } from '../fileSettingsStore';
import type { NoticeStore } from '../noticeStore';
import type { TemporaryFileStore } from '../temporaryFileStore';

export interface FileWorkspace extends Disposable {
  panels: Record<FileSide, FilePanel>;
  stagingAreas: Record<FileSide, StagingArea>;
  transferQueue: TransferQueue;
}

interface Dependencies {
  adapters: PlatformAdapters;
  notices: NoticeStore;
  fileSettings: FileSettingsStore;
  fileConflicts: FileConflictStore;
  temporaryFiles: TemporaryFileStore;
}

export function createFileWorkspace(
  session: ServerSession,
  { adapters, notices, fileSettings, fileConflicts, temporaryFiles }: Dependencies,
): FileWorkspace {
  const disposables = new DisposableStore();
  const remoteFiles = createRemoteFileSystem(session);
  const stagingAreas = {
    local: temporaryFiles.localStagingArea,
    remote: new StagingArea(remoteFiles, temporaryFiles.createJournal(session.profileId)),
  };
  const getSortOrder = () => fileSettings.store.getState().sortOrder;
  const panels = {
    remote: new FilePanel('remote', remoteFiles, getSortOrder),
    local: new FilePanel('local', adapters.localFiles, getSortOrder),
  };
  const transferQueue = disposables.add(
    new TransferQueue({
      session,
      stagingAreas,
      requestConflictAnswer: fileConflicts.requestAnswer,
      onFinished(progress) {
        void panels[progress.direction === 'download' ? 'local' : 'remote'].reloadEntries();
        if (progress.status === 'cancelled') return;
        notices.showNotice({
          text: describeTransferStatus(progress),
          tone: progress.status === 'done' ? 'success' : 'error',
        });
      },
    }),
  );
  disposables.addSubscription(
    session.onConnected(() => void stagingAreas.remote.removeOrphanedFiles()),
  );
  disposables.addSubscription(
    fileSettings.store.subscribe(({ sortOrder }, previous) => {
      if (sortOrder !== previous.sortOrder)
        Object.values(panels).forEach((panel) => void panel.applySortOrder());
    }),
  );
  return { panels, stagingAreas, transferQueue, dispose: disposables.dispose };
}
