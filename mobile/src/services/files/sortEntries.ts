import type { FileEntry } from '../../types/files';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { getExtension } from './paths';

export const SORT_FIELDS = ['name', 'kind', 'size', 'date'] as const;

export interface SortOrder {
  field: (typeof SORT_FIELDS)[number];
  isDescending: boolean;
}

// About 15 ms of work without a JIT.
const ENTRIES_PER_STEP = 5000;
const NUMBER_WIDTH = 20;

function padNumber(digits: string | number): string {
  return String(digits).padStart(NUMBER_WIDTH, '0');
}

function getFieldKey(entry: FileEntry, field: SortOrder['field']): string {
  if (field === 'date') return padNumber(Math.round(entry.modifiedAt));
  if (field === 'name' || entry.kind === 'directory') return '';
  return field === 'size' ? padNumber(entry.size) : getExtension(entry.name).toLowerCase();
}

/**
 * Directories come first, and numbers in names compare by value. Each entry becomes one string
 * key, so that the engine sorts without calling a JavaScript comparator.
 */
export async function sortEntries<Entry extends FileEntry>(
  entries: Entry[],
  { field, isDescending }: SortOrder,
): Promise<Entry[]> {
  const entriesByKey = new Map<string, Entry>();
  for (const entry of entries) {
    const group = (entry.kind === 'directory') === isDescending ? 1 : 0;
    const naturalName = entry.name.toLowerCase().replace(/\d+/g, padNumber);
    entriesByKey.set([group, getFieldKey(entry, field), naturalName, entry.name].join('\0'), entry);
    if (entriesByKey.size % ENTRIES_PER_STEP === 0) await yieldToEventLoop();
  }
  const keys = [...entriesByKey.keys()].sort();
  if (keys.length >= ENTRIES_PER_STEP) await yieldToEventLoop();
  return (isDescending ? keys.reverse() : keys).map((key) => entriesByKey.get(key) as Entry);
}
