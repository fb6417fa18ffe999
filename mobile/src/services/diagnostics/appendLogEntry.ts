import type { LogEntry } from './logEntry';

export const MAX_ENTRY_COUNT = 500;

// Far above the longest retry delay (30 s), so that a lasting failure stays one entry.
const REPEAT_WINDOW_MS = 10 * 60_000;

/** Returns -1 unless `entry` repeats a recent error of a server that has had no step since. */
function findRepeatedIndex(entries: LogEntry[], entry: LogEntry): number {
  if (entry.level === 'step') return -1;
  for (let index = entries.length - 1; index >= 0; index -= 1) {
    const { at, level, source, serverName, message } = entries[index]!;
    if (entry.at - at > REPEAT_WINDOW_MS) return -1;
    if (serverName !== entry.serverName) continue;
    if (level === 'step') return -1;
    if (source === entry.source && message === entry.message) return index;
  }
  return -1;
}

/** Drops the oldest entries above `MAX_ENTRY_COUNT`. A repeated error replaces its earlier entry. */
export function appendLogEntry(entries: LogEntry[], entry: LogEntry): LogEntry[] {
  const repeatedIndex = findRepeatedIndex(entries, entry);
  const occurrenceCount = (entries[repeatedIndex]?.occurrenceCount ?? 0) + 1;
  const otherEntries = entries.filter((_entry, index) => index !== repeatedIndex);
  return [...otherEntries, { ...entry, occurrenceCount }].slice(-MAX_ENTRY_COUNT);
}
