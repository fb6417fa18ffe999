import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { flatMapInBatches } from '../services/telemetry/parseValues';
import type { ServerProfile } from '../types/profile';
import type { FeatureContext } from './coreStores';

const SAVE_INTERVAL_MS = 60_000;
const VALIDATION_BATCH_SIZE = 50;

function getDestination({ host, port, jumpHostId }: ServerProfile): string {
  return `${host}:${port}>${jumpHostId}`;
}

/**
 * One entry per profile that changes with every sample. It is written at most once a minute, and
 * when a connection ends or the app leaves the foreground. An entry is removed when its profile is
 * deleted or points to another machine.
 */
export function createServerCache<Entry extends object>(
  { records, profiles, sessions, device, notices }: FeatureContext,
  { key, label, entrySchema }: { key: string; label: string; entrySchema: z.ZodType<Entry> },
) {
  // Each entry is checked once, as it arrives. Checking 500 at every save would take 80 ms.
  const validEntries = new WeakSet<Entry>();
  function validateEntry(entry: Entry): boolean {
    if (!validEntries.has(entry) && entrySchema.safeParse(entry).success) validEntries.add(entry);
    return validEntries.has(entry);
  }

  const record = records.defineRecord<Record<string, Entry>>({
    key,
    label,
    version: 1,
    schema: z.record(
      z.string(),
      z.custom<Entry>((entry) => validateEntry(entry as Entry)),
    ),
    defaultValue: {},
    async prevalidateValue(storedValue) {
      await flatMapInBatches(
        Object.values(storedValue ?? {}),
        validateEntry,
        VALIDATION_BATCH_SIZE,
      );
    },
  });
  const store = createStore<Record<string, Entry>>(() => ({}));
  let savedAt = 0;

  function saveEntries(): void {
    if (records.store.getState().status !== 'ready') return;
    savedAt = Date.now();
    record.updateValue(store.getState).catch(notices.showError);
  }

  function setEntry(profileId: string, entry: Entry): void {
    if (!profiles.findProfile(profileId) || !validateEntry(entry)) return;
    store.setState({ [profileId]: entry });
    if (Math.abs(Date.now() - savedAt) >= SAVE_INTERVAL_MS) saveEntries();
  }

  function removeEntry(profileId: string): void {
    const { [profileId]: removed, ...remaining } = store.getState();
    if (removed === undefined) return;
    store.setState(remaining, true);
    saveEntries();
  }

  records.onReady(() => store.setState(record.getValue(), true));
  device.subscribe(({ isForeground }) => isForeground || saveEntries());
  sessions.connectedProfileIds.subscribe((ids, previousIds) => {
    if (ids.length < previousIds.length) saveEntries();
  });
  profiles.record.store.subscribe(({ value }, previous) => {
    const destinations = new Map(value.map((profile) => [profile.id, getDestination(profile)]));
    for (const profile of previous.value) {
      if (destinations.get(profile.id) !== getDestination(profile)) removeEntry(profile.id);
    }
  });

  return { store, setEntry, removeEntry, saveEntries };
}
