import type { KeyValueStorage } from '../../types/adapters';
import { CodedError } from '../../types/errors';
import { CacheStorage } from './CacheStorage';
import { getByteCount, MAX_ROW_BYTES } from './storageLimits';

// A write also needs free pages for the database's journal and indexes.
const WRITE_OVERHEAD_BYTES = 64 * 1024;

function throwReadError(error: unknown): never {
  throw new CodedError('recordUnreadable', `Read failed: ${error}`);
}

/** Key-value storage that refuses an unreadable row, and gives user data precedence over caches. */
export class RowStorage {
  readonly caches: CacheStorage;
  private readonly byteCounts = new Map<string, number>();

  constructor(
    private readonly storage: KeyValueStorage,
    readonly logError: (error: unknown) => void,
  ) {
    this.caches = new CacheStorage(storage, logError);
  }

  listKeys(): Promise<readonly string[]> {
    return this.storage.getAllKeys().catch(throwReadError);
  }

  async readRow(key: string): Promise<string | null> {
    const text = await this.storage.getItem(key).catch(throwReadError);
    if (text !== null) this.byteCounts.set(key, getByteCount(text));
    return text;
  }

  async writeRow(key: string, text: string): Promise<void> {
    const byteCount = getByteCount(text);
    // iOS can read a larger row that version 1 wrote. Such a row may still shrink.
    const maxByteCount = Math.max(MAX_ROW_BYTES, this.byteCounts.get(key) ?? 0);
    if (byteCount > maxByteCount) {
      throw new CodedError(
        'recordTooLarge',
        `Record is too large: key=${key} byteCount=${byteCount} maxByteCount=${maxByteCount}`,
      );
    }
    try {
      await this.storage.setItem(key, text).catch(async () => {
        await this.caches.releaseSpace(byteCount + WRITE_OVERHEAD_BYTES);
        await this.storage.setItem(key, text);
      });
    } catch (error) {
      throw new CodedError('storageFailed', `Write failed: key=${key} cause=${error}`);
    }
    this.byteCounts.set(key, byteCount);
  }

  async removeRow(key: string): Promise<void> {
    await this.storage.removeItem(key);
    this.byteCounts.delete(key);
  }

  /** Never rejects: an oversized row cannot be read, and a full disk takes no copy. */
  async backUpRow(key: string): Promise<void> {
    try {
      const text = await this.storage.getItem(key);
      if (text !== null) await this.storage.setItem(`unreadable.${Date.now()}.${key}`, text);
    } catch (error) {
      this.logError(new CodedError('storageFailed', `Backup failed: key=${key} cause=${error}`));
    }
  }
}
