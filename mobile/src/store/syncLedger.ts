import type { RecordRegistry } from '../services/storage/RecordRegistry';
import type { SyncLedger } from '../services/sync/SyncedCollection';
import { INITIAL_SYNC_STATE, SYNC_STATE_FORMAT } from '../services/sync/syncState';
import type { AppSettingsStore } from './appSettingsStore';

interface Dependencies {
  records: RecordRegistry;
  settings: AppSettingsStore;
}

/** The state of sync, which the synced stores need for their tombstones. */
export function createSyncLedger({ records, settings }: Dependencies): SyncLedger {
  return {
    state: records.defineRecord({
      ...SYNC_STATE_FORMAT,
      key: 'sync',
      label: 'sync progress',
      defaultValue: INITIAL_SYNC_STATE,
    }),
    isEnabled: () =>
      records.store.getState().status === 'ready' && settings.store.getState().syncEnabled,
  };
}
