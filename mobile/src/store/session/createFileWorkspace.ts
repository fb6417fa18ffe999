import { createStore, type StoreApi } from 'zustand/vanilla';

import { DisposableStore, type Disposable } from '../../services/DisposableStore';
import { createRemoteFileSystem } from '../../services/files/createRemoteFileSystem';
import { FilePanel } from '../../services/files/FilePanel';
import {
  createLocalImageSource,
  ImageCache,
  type ImageSource,
} from '../../services/files/ImageCache';
import { RemoteStagingArea } from '../../services/files/RemoteStagingArea';
import type { StagingArea } from '../../services/files/StagingArea';
import type { ServerSession } from '../../services/sessions/ServerSession';
import { describeTransferStatus } from '../../services/transfers/describeTransfer';
import { TransferQueue } from '../../services/transfers/TransferQueue';
import type { PlatformAdapters } from '../../types/adapters';
import type { FileSide } from '../../types/files';
import type { Unsubscribe } from '../../types/subscription';
import type { FileConflictStore } from '../fileConflictStore';
import type { FileSettingsStore } from '../fileSettingsStore';
import type { NoticeStore } from '../noticeStore';
import type { TemporaryFileStore } from '../temporaryFileStore';

export interface FileWorkspace extends Disposable {
  panels: Record<FileSide, FilePanel>;
  stagingAreas: { local: StagingArea; remote: RemoteStagingArea };
  transferQueue: TransferQueue;
  imageSources: Record<FileSide, ImageSource>;
  /** `collapsedSide` is undefined until the user collapses or expands a panel. */
  layoutStore: StoreApi<{ collapsedSide?: FileSide | null }>;
}

interface Dependencies {
  adapters: PlatformAdapters;
  notices: NoticeStore;
  fileSettings: FileSettingsStore;
  fileConflicts: FileConflictStore;
  temporaryFiles: TemporaryFileStore;
}

// A folder on the device is listed in one step, so it is not listed on every progress update.
const RELOAD_INTERVAL_MS = 1000;

function reloadDuringDownloads(transferQueue: TransferQueue, panel: FilePanel): Unsubscribe {
  let lastReloadTime = 0;
  return transferQueue.store.subscribe(({ transfers }) => {
    const isDownloading = transfers.some(
      ({ direction, status }) => direction === 'download' && status === 'running',
    );
    if (!isDownloading || Date.now() - lastReloadTime < RELOAD_INTERVAL_MS) return;
    lastReloadTime = Date.now();
    void panel.reloadEntries();
  });
}

export function createFileWorkspace(
  session: ServerSession,
  { adapters, notices, fileSettings, fileConflicts, temporaryFiles }: Dependencies,
): FileWorkspace {
  const disposables = new DisposableStore();
  const remoteFiles = createRemoteFileSystem(session);
  const stagingAreas = {
    local: temporaryFiles.localStagingArea,
    remote: disposables.add(
      new RemoteStagingArea(remoteFiles, temporaryFiles.createJournal(session.profileId)),
    ),
  };
  const getSortOrder = () => fileSettings.store.getState().sortOrder;
  const panels = {
    remote: new FilePanel('remote', remoteFiles, getSortOrder),
    local: new FilePanel('local', adapters.localFiles, getSortOrder),
  };
  const transferQueue: TransferQueue = disposables.add(
    new TransferQueue({
      session,
      stagingAreas,
      createSha256: adapters.createSha256,
      requestConflictAnswer: fileConflicts.requestAnswer,
      onFinished(progress) {
        void panels[progress.direction === 'download' ? 'local' : 'remote'].reloadEntries();
        if (progress.status === 'cancelled') return;
        const hasOtherFailure = transferQueue.store
          .getState()
          .transfers.some(({ id, status }) => id !== progress.id && status === 'failed');
        notices.showNotice({
          text:
            describeTransferStatus(progress) +
            (hasOtherFailure ? '. Another transfer failed.' : ''),
          tone: progress.status === 'done' && !hasOtherFailure ? 'success' : 'error',
        });
      },
    }),
  );
  disposables.addSubscription(reloadDuringDownloads(transferQueue, panels.local));
  disposables.addSubscription(session.onConnected(() => stagingAreas.remote.startSweeping()));
  disposables.addSubscription(
    fileSettings.store.subscribe(({ sortOrder }, previous) => {
      if (sortOrder !== previous.sortOrder)
        Object.values(panels).forEach((panel) => void panel.applySortOrder());
    }),
  );
  return {
    panels,
    stagingAreas,
    transferQueue,
    imageSources: {
      local: createLocalImageSource(adapters.localFiles),
      remote: disposables.add(new ImageCache(remoteFiles, adapters.cacheFiles)),
    },
    layoutStore: createStore(() => ({})),
    dispose: disposables.dispose,
  };
}
