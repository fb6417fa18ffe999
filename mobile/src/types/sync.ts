import type { PullResponse, SyncRecord } from '@tensorside/shared';

export const SYNC_TIMEOUT_MS = 8000;

/** The encrypted records of one sync code. */
export interface SyncStore {
  /** The store keeps a record only if its `updatedAt` is greater than the stored one's. */
  push(records: SyncRecord[]): Promise<void>;
  /** Returns one page of the records written after the cursor `since`. The first cursor is 0. */
  pull(since: number): Promise<PullResponse>;
  deleteRecords(): Promise<void>;
}

export interface BuildSettings {
  version: string;
  syncUrl?: string;
  desktopUrl?: string;
}

export interface SyncAdapters {
  buildSettings: BuildSettings;
  createSyncStore(url: string, token: string): SyncStore;
}
