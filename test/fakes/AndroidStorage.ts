import { MemoryStorage } from './MemoryStorage';

const CURSOR_WINDOW_BYTES = 2 * 1024 ** 2;

/** AsyncStorage on Android: it writes a row that it cannot read, and has a total size. */
export class AndroidStorage extends MemoryStorage {
  maxByteCount = Infinity;

  getByteCount(): number {
    return [...this.items.values()].reduce((total, text) => total + Buffer.byteLength(text), 0);
  }

  override async getItem(key: string): Promise<string | null> {
    const text = await super.getItem(key);
    if (Buffer.byteLength(text ?? '') > CURSOR_WINDOW_BYTES)
      throw new Error('Row too big to fit into CursorWindow');
    return text;
  }

  override async setItem(key: string, value: string): Promise<void> {
    const addedByteCount = Buffer.byteLength(value) - Buffer.byteLength(this.items.get(key) ?? '');
    if (this.maxByteCount < Infinity && this.getByteCount() + addedByteCount > this.maxByteCount)
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    await super.setItem(key, value);
  }
}
