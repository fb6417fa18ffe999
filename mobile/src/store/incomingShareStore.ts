import PQueue from 'p-queue';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import { deleteEntries } from '../services/files/fileOperations';
import { getEntryName } from '../services/files/paths';
import { storePickedFiles } from '../services/files/storePickedFiles';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import type { TransferQueue } from '../services/transfers/TransferQueue';
import type { PlatformAdapters } from '../types/adapters';
import type { FileEntry, PickedFile } from '../types/files';
import type { AppLockStore } from './appLockStore';
import type { DeviceStore } from './deviceStore';
import type { NoticeStore } from './noticeStore';

export interface IncomingShare {
  /** In `cacheFiles`, which is emptied at each launch. */
  directory: string;
  entries: FileEntry[];
}

interface Dependencies {
  adapters: PlatformAdapters;
  records: RecordRegistry;
  device: DeviceStore;
  appLock: AppLockStore;
  notices: NoticeStore;
}

/** Files from other apps that await a destination. None is read while the app is locked. */
export function createIncomingShareStore({
  adapters,
  records,
  device,
  appLock,
  notices,
}: Dependencies) {
  const { cacheFiles } = adapters;
  const store = createStore<{ shares: IncomingShare[] }>(() => ({ shares: [] }));
  const receiveQueue = new PQueue({ concurrency: 1 });

  async function storeShare(files: PickedFile[]): Promise<void> {
    const directory = `/${createUuid()}`;
    await cacheFiles.createDirectory(directory);
    await storePickedFiles(cacheFiles, directory, files);
    const entries = await cacheFiles.listDirectory(directory);
    store.setState(({ shares }) => ({ shares: [...shares, { directory, entries }] }));
  }

  function receiveShare(): void {
    const isReady =
      records.store.getState().status === 'ready' &&
      device.store.getState().isForeground &&
      !appLock.store.getState().isLocked;
    if (!isReady) return;
    receiveQueue
      .add(() => adapters.receiveSharedFiles(storeShare))
      .catch((error) => notices.showError(error, { feature: 'files' }));
  }

  /** False if the share was answered already. */
  function removeShare(share: IncomingShare): boolean {
    const { shares } = store.getState();
    store.setState({ shares: shares.filter((other) => other !== share) });
    return shares.includes(share);
  }

  function deleteFiles({ directory }: IncomingShare): void {
    deleteEntries(cacheFiles, '/', new Set([getEntryName(directory)])).catch(() => {});
  }

  // A share opens the app with a link, which says nothing about its files.
  adapters.appLinks.onLink(receiveShare);
  for (const source of [records.store, device.store, appLock.store]) source.subscribe(receiveShare);

  return {
    store,
    discardShare(share: IncomingShare): void {
      if (removeShare(share)) deleteFiles(share);
    },
    async uploadShare(
      share: IncomingShare,
      queue: TransferQueue,
      destinationDirectory: string,
    ): Promise<void> {
      if (!removeShare(share)) return;
      const { status } = await queue.startTransfer({
        direction: 'upload',
        source: cacheFiles,
        sourceDirectory: share.directory,
        entries: share.entries,
        destinationDirectory,
      });
      // Otherwise Retry still needs them.
      if (status === 'done') deleteFiles(share);
    },
  };
}
