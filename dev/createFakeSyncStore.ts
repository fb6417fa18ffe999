import { SYNC_LIMITS, type SyncRecord } from '@tensorside/shared';

import type { SyncStore } from '../mobile/src/types/sync';

/** Holds the log of one code, oldest write first. A superseded record leaves null in its position. */
export interface SyncLogStorage {
  readLog(): (SyncRecord | null)[];
  writeLog(log: (SyncRecord | null)[]): void;
}

/** A `SyncStore` with the server's rules and no network. */
export function createFakeSyncStore({ readLog, writeLog }: SyncLogStorage): SyncStore {
  return {
    async push(records) {
      const log = readLog();
      for (const record of records) {
        const index = log.findIndex((stored) => stored?.id === record.id);
        if (record.updatedAt <= (log[index]?.updatedAt ?? -1)) continue;
        if (index >= 0) log[index] = null;
        log.push(record);
      }
      writeLog(log);
    },
    async pull(since) {
      const log = readLog();
      let pageLength = 0;
      const page = log
        .slice(since, since + SYNC_LIMITS.maxBatchSize)
        .filter(
          (record) => (pageLength += record?.payload.length ?? 0) <= SYNC_LIMITS.maxPageLength,
        );
      const cursor = since + page.length;
      return {
        records: page.filter((record) => record !== null),
        cursor,
        hasMore: cursor < log.length,
      };
    },
    deleteRecords: async () => writeLog(readLog().map(() => null)),
  };
}
