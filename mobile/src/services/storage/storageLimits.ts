/** Android reads a row through a 2 MiB cursor window, which also holds the key. */
export const MAX_ROW_BYTES = 2_000_000;

/** For all caches and histories. It exceeds the 6 MB that version 1 could store on Android. */
export const MAX_CACHE_BYTES = 8 * 1024 ** 2;

export function getByteCount(text: string): number {
  return new TextEncoder().encode(text).length;
}
