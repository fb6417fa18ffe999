import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import type { RecordRegistry } from '../services/storage/RecordRegistry';
import type { SecretStore } from '../services/storage/SecretStore';
import { exchangeRecords } from '../services/sync/exchangeRecords';
import { generateSyncCode, parseSyncCode } from '../services/sync/syncCode';
import { limitSyncDuration } from '../services/sync/syncContext';
import type { SyncLedger } from '../services/sync/SyncedCollection';
import { PAYLOAD_SCHEMA_VERSION } from '../services/sync/syncedItems';
import { syncUrlSchema } from '../services/sync/syncForm';
import { SyncScheduler } from '../services/sync/SyncScheduler';
import { INITIAL_SYNC_STATE, omitServerRecords, restartPull } from '../services/sync/syncState';
import type { PlatformAdapters } from '../types/adapters';
import { CodedError, getErrorCode } from '../types/errors';
import type { AppSettingsStore } from './appSettingsStore';
import type { DeviceStore } from './deviceStore';
import { mergeJoinedDuplicates } from './mergeJoinedDuplicates';
import type { ProfileStore } from './profileStore';
import type { SnippetStore } from './snippetStore';
import type { TrustedHostStore } from './trustedHostStore';

const CODE_SECRET_NAME = 'sync-code';

export interface SyncStatus {
  phase: 'syncing' | 'synced' | 'pending';
  /** Why the last attempt failed. */
  error: unknown;
  rejectedCount: number;
  oversizedCount: number;
  /** Records that only a later release can read. */
  heldCount: number;
  isServerEmpty: boolean;
  url: string | null;
  lastSyncedAt: number | null;
}

const INITIAL_RESULT = {
  phase: 'pending',
  error: null,
  rejectedCount: 0,
  oversizedCount: 0,
} as const;

interface Dependencies {
  adapters: PlatformAdapters;
  records: RecordRegistry;
  secrets: SecretStore;
  settings: AppSettingsStore;
  device: DeviceStore;
  syncLedger: SyncLedger;
  profiles: ProfileStore;
  snippets: SnippetStore;
  trustedHosts: TrustedHostStore;
}

export function createSyncStore(dependencies: Dependencies) {
  const { adapters, records, secrets, settings, device, profiles, snippets, trustedHosts } =
    dependencies;
  const { state, isEnabled } = dependencies.syncLedger;
  const store = createStore<SyncStatus>(() => ({
    ...INITIAL_RESULT,
    heldCount: 0,
    isServerEmpty: true,
    url: null,
    lastSyncedAt: null,
  }));
  const queue = new PQueue({ concurrency: 1 });
  const collections = [profiles.collection, snippets.collection, trustedHosts.collection];
  const scheduler = new SyncScheduler(
    () => void syncNow(),
    () => device.store.getState().isForeground,
  );

  const readSyncCode = () => secrets.readSecret(CODE_SECRET_NAME);

  function openStore(url: string | null, code: string | null) {
    const credentials = parseSyncCode(code ?? '');
    if (!credentials || !url)
      throw new CodedError('syncCodeMissing', 'Sync has no code or no address');
    return {
      store: adapters.createSyncStore(url, credentials.token),
      encryptionKey: credentials.encryptionKey,
    };
  }

  /** Rejects unless a sync server answers. Resolves with null if it has an outage. */
  async function readFirstPage(url: string, code: string | null) {
    return limitSyncDuration(openStore(url, code).store.pull(0)).catch((error: unknown) => {
      if (getErrorCode(error) === 'syncOutage') return null;
      throw error;
    });
  }

  async function runExchange(): Promise<void> {
    const context = {
      ...openStore(state.getValue().url, await readSyncCode()),
      collections,
      state,
    };
    const { oversizedCount } = await exchangeRecords(context, {
      readerVersion: `${PAYLOAD_SCHEMA_VERSION}/${adapters.buildSettings.version}`,
      mergeDuplicates: () =>
        mergeJoinedDuplicates(dependencies, (id) => id in state.getValue().serverRecords),
      onRejected: (count) =>
        store.setState(({ rejectedCount }) => ({ rejectedCount: rejectedCount + count })),
    });
    store.setState({ phase: 'synced', error: null, oversizedCount });
  }

  /** Never rejects: the result is in `store`. */
  function syncNow(): Promise<void> {
    // A run that has not started yet will include the latest changes.
    if (queue.size > 0) return queue.onIdle();
    return queue.add(async () => {
      if (!isEnabled()) return;
      scheduler.cancelRun();
      store.setState({ phase: 'syncing' });
      await runExchange().catch((error: unknown) => store.setState({ phase: 'pending', error }));
      scheduler.scheduleNextRun(store.getState().phase === 'synced');
    });
  }

  /**
   * Joins `code`, or starts with a new one. Local data is merged with the server's. Rejects, and
   * leaves sync off, when `urlText` is not the address of a sync server.
   */
  async function enableSync(urlText: string, code = generateSyncCode()) {
    const url = syncUrlSchema.parse(urlText);
    const firstPage = await readFirstPage(url, code);
    await queue.add(async () => {
      await state.updateValue(() => ({ ...INITIAL_SYNC_STATE, url, isJoining: true }));
      await secrets.writeSecret(CODE_SECRET_NAME, code.trim());
      await settings.updateSettings({ syncEnabled: true });
    });
    await syncNow();
    return { wasServerEmpty: firstPage?.records.length === 0 && !firstPage.hasMore };
  }

  /** Keeps the code and the unsent changes. Rejects as `enableSync` does. */
  async function changeUrl(urlText: string): Promise<void> {
    const url = syncUrlSchema.parse(urlText);
    await readFirstPage(url, await readSyncCode());
    await queue.add(() => state.updateValue((value) => ({ ...restartPull(value), url })));
    await syncNow();
  }

  /** Sends the records that the server has lost. */
  async function uploadAgain(): Promise<void> {
    await queue.add(() =>
      state.updateValue((value) => omitServerRecords(value, value.unconfirmedIds)),
    );
    await syncNow();
  }

  /** Keeps local data. Sync stays on if the server's copy cannot be deleted, so the user can retry. */
  function disableSync({ isServerCopyDeleted }: { isServerCopyDeleted: boolean }): Promise<void> {
    return queue.add(async () => {
      if (isServerCopyDeleted)
        await limitSyncDuration(
          openStore(state.getValue().url, await readSyncCode()).store.deleteRecords(),
        );
      await settings.updateSettings({ syncEnabled: false });
      scheduler.cancelRun();
      await secrets.deleteSecret(CODE_SECRET_NAME);
      await state.updateValue(({ url }) => ({ ...INITIAL_SYNC_STATE, url }));
      store.setState(INITIAL_RESULT);
    });
  }

  for (const collection of collections)
    collection.onChange(() => isEnabled() && scheduler.scheduleAfterEdit());
  state.store.subscribe(({ url, lastSyncedAt, serverRecords, position }) => {
    const heldCount = Object.values(serverRecords).filter(({ status }) => status === 'held').length;
    store.setState({ url, lastSyncedAt, heldCount, isServerEmpty: position === null });
  });
  records.onReady(() => void syncNow());
  device.store.subscribe(({ resumeCount }, previous) => {
    if (resumeCount !== previous.resumeCount) void syncNow();
  });

  return { store, syncNow, enableSync, changeUrl, uploadAgain, disableSync, readSyncCode };
}
