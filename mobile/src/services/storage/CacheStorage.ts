import PQueue from 'p-queue';

import type { KeyValueStorage } from '../../types/adapters';
import { CodedError } from '../../types/errors';
import { getByteCount, MAX_CACHE_BYTES, MAX_ROW_BYTES } from './storageLimits';

// Readings change with every sample, and each write costs battery.
const SAVE_INTERVAL_MS = 60_000;

/** One profile's value in one cache. */
export interface CacheRow {
  key: string;
  oldestTime: number;
  encodeRow(): string;
  /** Updates the row through `setRow`, or removes it with its last entry. */
  removeOldestEntry(): void;
}

/** Writes the rows of every cache and history, within their shared byte budget. */
export class CacheStorage {
  private readonly rows = new Map<string, { row: CacheRow; byteCount?: number }>();
  private readonly unsavedKeys = new Set<string>();
  private readonly sharedKeys = new Set<string>();
  private readonly queue = new PQueue({ concurrency: 1 });
  private savedAt = 0;
  private isFailing = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly logError: (error: unknown) => void,
  ) {}

  addLoadedRow(row: CacheRow, text: string): void {
    this.rows.set(row.key, { row, byteCount: getByteCount(text) });
  }

  setRow(row: CacheRow): void {
    this.rows.set(row.key, { row });
    this.unsavedKeys.add(row.key);
  }

  removeRow(key: string): void {
    this.rows.delete(key);
    this.unsavedKeys.add(key);
  }

  /** Removes the row of version 1 that held all profiles, once its parts have their own rows. */
  removeSharedRow(key: string): void {
    this.sharedKeys.add(key);
  }

  saveRowsIfStale(): void {
    if (Math.abs(Date.now() - this.savedAt) >= SAVE_INTERVAL_MS) void this.saveRows();
  }

  /** Never rejects. A row that could not be written is tried again at the next save. */
  saveRows(): Promise<void> {
    this.savedAt = Date.now();
    return this.queue.add(async () => {
      const wasFailing = this.isFailing;
      try {
        await this.writeChanges();
        this.isFailing = false;
      } catch (error) {
        this.isFailing = true;
        // The log is a cache too, so logging each failure would cause the next one.
        if (!wasFailing)
          this.logError(new CodedError('storageFailed', `Cache write failed: cause=${error}`));
      }
    });
  }

  /** Removes the oldest rows from storage. They stay in memory, and return when there is space. */
  releaseSpace(byteCount: number): Promise<void> {
    return this.queue.add(async () => {
      const entries = [...this.rows.values()];
      entries.sort((first, second) => first.row.oldestTime - second.row.oldestTime);
      let releasedByteCount = 0;
      for (const { row } of entries) {
        if (releasedByteCount >= byteCount) break;
        releasedByteCount += getByteCount((await this.storage.getItem(row.key)) ?? '');
        this.unsavedKeys.add(row.key);
        await this.storage.removeItem(row.key);
      }
    });
  }

  private async writeChanges(): Promise<void> {
    if (this.unsavedKeys.size > 0) this.enforceBudget();
    const keys = [...this.unsavedKeys];
    // Removals come first, because they also succeed on a full disk.
    for (const key of keys.filter((key) => !this.rows.has(key))) await this.saveRow(key);
    for (const key of keys.filter((key) => this.rows.has(key))) await this.saveRow(key);
    for (const key of this.sharedKeys) await this.storage.removeItem(key);
    this.sharedKeys.clear();
  }

  private async saveRow(key: string): Promise<void> {
    const entry = this.rows.get(key);
    if (entry) await this.storage.setItem(key, entry.row.encodeRow());
    else await this.storage.removeItem(key);
    // The row can change during its write.
    if (this.rows.get(key) === entry) this.unsavedKeys.delete(key);
  }

  private enforceBudget(): void {
    for (let row = this.findExcessRow(); row; row = this.findExcessRow()) row.removeOldestEntry();
  }

  /** A row above the row limit, or else the oldest row while the total is above the budget. */
  private findExcessRow(): CacheRow | undefined {
    let totalByteCount = 0;
    let oldestRow: CacheRow | undefined;
    for (const entry of this.rows.values()) {
      entry.byteCount ??= getByteCount(entry.row.encodeRow());
      if (entry.byteCount > MAX_ROW_BYTES) return entry.row;
      totalByteCount += entry.byteCount;
      if (!oldestRow || entry.row.oldestTime < oldestRow.oldestTime) oldestRow = entry.row;
    }
    return totalByteCount > MAX_CACHE_BYTES ? oldestRow : undefined;
  }
}
