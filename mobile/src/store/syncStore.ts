import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import type { RecordRegistry } from '../services/storage/RecordRegistry';
import type { SecretStore } from '../services/storage/SecretStore';
import { generateSyncCode, parseSyncCode } from '../services/sync/syncCode';
import { createSyncedCollection, recordDeletions } from '../services/sync/SyncedCollection';
import { syncUrlSchema } from '../services/sync/syncForm';
import { PROFILE_POLICY, SNIPPET_POLICY, TRUSTED_HOST_POLICY } from '../services/sync/syncPolicies';
import { limitSyncDuration, SyncRun } from '../services/sync/SyncRun';
import { INITIAL_SYNC_STATE, syncStateSchema, type SyncState } from '../services/sync/syncTypes';
import type { PlatformAdapters } from '../types/adapters';
import { CodedError } from '../types/errors';
import type { AppSettingsStore } from './appSettingsStore';
import type { DeviceStore } from './deviceStore';
import type { NoticeStore } from './noticeStore';
import type { ProfileStore } from './profileStore';
import type { SnippetStore } from './snippetStore';
import type { TrustedHostStore } from './trustedHostStore';

const CODE_SECRET_NAME = 'sync-code';
// Joins a burst of edits, such as an import, into one sync.
const EDIT_DELAY_MS = 1000;

export interface SyncStatus {
  phase: 'syncing' | 'synced' | 'pending';
  /** Why the last attempt failed. */
  error: unknown;
  rejectedCount: number;
  oversizedCount: number;
}

const INITIAL_STATUS: SyncStatus = {
  phase: 'pending',
  error: null,
  rejectedCount: 0,
  oversizedCount: 0,
};

interface Dependencies {
  adapters: PlatformAdapters;
  records: RecordRegistry;
  secrets: SecretStore;
  settings: AppSettingsStore;
  device: DeviceStore;
  notices: NoticeStore;
  profiles: ProfileStore;
  snippets: SnippetStore;
  trustedHosts: TrustedHostStore;
}

export function createSyncStore({
  adapters,
  records,
  secrets,
  settings,
  device,
  notices,
  profiles,
  snippets,
  trustedHosts,
}: Dependencies) {
  const record = records.defineRecord({
    key: 'sync',
    label: 'sync progress',
    schema: syncStateSchema,
    defaultValue: INITIAL_SYNC_STATE,
  });
  const store = createStore<SyncStatus & Pick<SyncState, 'url' | 'lastSyncedAt'>>(() => ({
    ...INITIAL_STATUS,
    url: null,
    lastSyncedAt: null,
  }));
  const queue = new PQueue({ concurrency: 1 });
  const collections = [
    createSyncedCollection(profiles.store, profiles.updateProfiles, PROFILE_POLICY),
    createSyncedCollection(snippets.store, snippets.updateSnippets, SNIPPET_POLICY),
    createSyncedCollection(
      trustedHosts.store,
      trustedHosts.updateTrustedHosts,
      TRUSTED_HOST_POLICY,
    ),
  ];
  let editTimer: ReturnType<typeof setTimeout> | undefined;

  const isEnabled = () =>
    records.store.getState().status === 'ready' && settings.store.getState().syncEnabled;
  const readSyncCode = () => secrets.readSecret(CODE_SECRET_NAME);

  async function openStore() {
    const credentials = parseSyncCode((await readSyncCode()) ?? '');
    const { url } = record.getValue();
    if (!credentials || !url)
      throw new CodedError('syncCodeMissing', 'Sync is enabled without a code or an address');
    return {
      syncStore: adapters.createSyncStore(url, credentials.token),
      encryptionKey: credentials.encryptionKey,
    };
  }

  /** Never rejects: the result is in `store`. */
  function syncNow(): Promise<void> {
    clearTimeout(editTimer);
    // A run that has not started yet will include the latest changes.
    if (queue.size > 0) return queue.onIdle();
    return queue.add(async () => {
      if (!isEnabled()) return;
      store.setState({ phase: 'syncing' });
      try {
        const { syncStore, encryptionKey } = await openStore();
        const run = new SyncRun(syncStore, encryptionKey, collections, record);
        await run.exchangeRecords();
        const rejectedCount = store.getState().rejectedCount + run.rejectedCount;
        store.setState({
          phase: 'synced',
          error: null,
          rejectedCount,
          oversizedCount: run.oversizedCount,
        });
      } catch (error) {
        store.setState({ phase: 'pending', error });
      }
    });
  }

  /** Joins `code`, or starts with a new one. Local data is merged with the store's. */
  async function enableSync(url: string, code = generateSyncCode()): Promise<void> {
    await queue.add(async () => {
      await record.updateValue(() => ({ ...INITIAL_SYNC_STATE, url: syncUrlSchema.parse(url) }));
      await secrets.writeSecret(CODE_SECRET_NAME, code.trim());
      await settings.updateSettings({ syncEnabled: true });
    });
    await syncNow();
  }

  /** Keeps local data. Sync stays on if the server's copy cannot be deleted, so the user can retry. */
  function disableSync({ isServerCopyDeleted }: { isServerCopyDeleted: boolean }): Promise<void> {
    clearTimeout(editTimer);
    return queue.add(async () => {
      if (isServerCopyDeleted)
        await limitSyncDuration((await openStore()).syncStore.deleteRecords());
      await settings.updateSettings({ syncEnabled: false });
      await secrets.deleteSecret(CODE_SECRET_NAME);
      await record.updateValue(({ url }) => ({ ...INITIAL_SYNC_STATE, url }));
      store.setState(INITIAL_STATUS);
    });
  }

  for (const collection of collections) {
    collection.onChange((removedItems) => {
      if (!isEnabled()) return;
      record
        .updateValue((state) => recordDeletions(state, collection.kind, removedItems))
        .catch(notices.showError);
      clearTimeout(editTimer);
      editTimer = setTimeout(() => void syncNow(), EDIT_DELAY_MS);
    });
  }
  record.store.subscribe(({ url, lastSyncedAt }) => store.setState({ url, lastSyncedAt }));
  records.onReady(() => void syncNow());
  device.store.subscribe(({ resumeCount }, previous) => {
    if (resumeCount !== previous.resumeCount) void syncNow();
  });

  return { store, syncNow, enableSync, disableSync, readSyncCode };
}
