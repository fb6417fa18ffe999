import { SYNC_TIMEOUT_MS, type SyncStore } from '../../types/sync';
import { withTimeout } from '../../types/withTimeout';
import type { PersistedValue } from '../storage/PersistedValue';
import type { SyncedCollection } from './SyncedCollection';
import type { SyncState } from './syncState';

/** The cipher runs in JavaScript: this many records take about 40 ms without a JIT. */
export const RECORDS_PER_STEP = 25;

/** What one exchange with the server works on. */
export interface SyncContext {
  store: SyncStore;
  encryptionKey: Uint8Array;
  collections: SyncedCollection[];
  state: PersistedValue<SyncState>;
}

export function limitSyncDuration<Result>(request: Promise<Result>): Promise<Result> {
  return withTimeout(request, 'Sync request', SYNC_TIMEOUT_MS);
}
