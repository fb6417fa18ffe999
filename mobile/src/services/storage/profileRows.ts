import { z } from 'zod';

import { yieldToEventLoop } from '../yieldToEventLoop';
import type { RowStorage } from './RowStorage';
import {
  createUnreadableError,
  decodeValue,
  parseEnvelope,
  type StoredFormat,
} from './storedFormat';

/** Takes the place of a profile id for a value that belongs to this device. */
export const DEVICE_ID = 'local';

// Validating this many rows takes about 10 ms without a JIT.
const LOAD_BATCH_SIZE = 50;

export type ValuesByProfile<Value> = Partial<Record<string, Value>>;

export interface ProfileRowFormat<Value> extends StoredFormat<Value> {
  /** Each profile's row is `key.profileId`. */
  key: string;
  /** Version 1 kept all profiles in one row at `key`. Returns its part for each profile id. */
  splitSharedRow?(value: unknown): Record<string, unknown>;
}

/** For a shared row that was an object keyed by profile id. */
export function splitByKey(value: unknown): Record<string, unknown> {
  return z.record(z.string(), z.unknown()).parse(value);
}

/** For a shared row that was a list of items with their profile id in `fieldName`. */
export function splitByField(fieldName: string) {
  return (value: unknown): Record<string, unknown[]> => {
    const itemsByProfile: Record<string, unknown[]> = {};
    for (const item of z.array(z.record(z.string(), z.unknown())).parse(value)) {
      (itemsByProfile[z.string().parse(item[fieldName])] ??= []).push(item);
    }
    return itemsByProfile;
  };
}

/** A copy of `value` for another profile. An id is a UUID, so no other text equals it. */
export function replaceProfileId<Value>(value: Value, sourceId: string, targetId: string): Value {
  return JSON.parse(JSON.stringify(value).replaceAll(sourceId, targetId));
}

export interface LoadedProfileRows<Value> {
  /** `text` is null for a value from the shared row, which has no row of its own yet. */
  entries: Map<string, { value: Value; text: string | null }>;
  hasSharedRow: boolean;
  unreadableKeys: string[];
}

/** Reads the rows of `format` among `storedKeys`, and logs why a row is unreadable. */
export async function readProfileRows<Value>(
  rows: RowStorage,
  format: ProfileRowFormat<Value>,
  storedKeys: readonly string[],
): Promise<LoadedProfileRows<Value>> {
  const prefix = `${format.key}.`;
  const entries: LoadedProfileRows<Value>['entries'] = new Map();
  const unreadableKeys: string[] = [];
  const hasSharedRow = storedKeys.includes(format.key);

  const handleFailure = (key: string) => (error: unknown) => {
    unreadableKeys.push(key);
    rows.logError(createUnreadableError(key, error));
  };

  async function readSharedRow(): Promise<void> {
    const envelope = parseEnvelope((await rows.readRow(format.key)) ?? '');
    const parts = Object.entries(format.splitSharedRow?.(envelope.value) ?? {});
    await runInBatches(parts, async ([profileId, value]) => {
      entries.set(profileId, { value: decodeValue(format, { ...envelope, value }), text: null });
    });
  }

  async function readOwnRow(key: string): Promise<void> {
    const text = (await rows.readRow(key)) ?? '';
    entries.set(key.slice(prefix.length), {
      value: decodeValue(format, parseEnvelope(text)),
      text,
    });
  }

  // A profile's own row is newer than its part of the shared row, so it is read last.
  if (hasSharedRow) await readSharedRow().catch(handleFailure(format.key));
  await runInBatches(
    // Version 1 kept the copy of a reset row at `key.unreadable.time`.
    storedKeys.filter((key) => key.startsWith(prefix) && !key.includes('.', prefix.length)),
    (key) => readOwnRow(key).catch(handleFailure(key)),
  );
  return { entries, hasSharedRow, unreadableKeys };
}

async function runInBatches<Item>(items: Item[], run: (item: Item) => Promise<void>) {
  for (let index = 0; index < items.length; index += LOAD_BATCH_SIZE) {
    if (index > 0) await yieldToEventLoop();
    await Promise.all(items.slice(index, index + LOAD_BATCH_SIZE).map(run));
  }
}
