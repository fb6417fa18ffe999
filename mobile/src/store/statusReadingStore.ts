import PQueue from 'p-queue';

import { createStatusSnapshot } from '../services/status/createStatusSnapshot';
import { statusReadingSchema, type StatusReading } from '../services/status/statusReading';
import { splitByKey } from '../services/storage/profileRows';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import type { PlatformAdapters } from '../types/adapters';
import type { ProfileStore } from './profileStore';

interface Dependencies {
  adapters: PlatformAdapters;
  records: RecordRegistry;
  profiles: ProfileStore;
}

export type StatusReadingStore = ReturnType<typeof createStatusReadingStore>;

/** Keeps the snapshot of widgets and voice actions in step with the profiles and their readings. */
export function createStatusReadingStore({ adapters, records, profiles }: Dependencies) {
  const cache = records.defineProfileCache<StatusReading>({
    key: 'statusReadings',
    schema: statusReadingSchema,
    splitSharedRow: splitByKey,
    isRouteBound: true,
    getOldestTime: ({ updatedAt }) => updatedAt,
  });
  // In order, so that an older snapshot never replaces a newer one.
  const publishQueue = new PQueue({ concurrency: 1 });

  function publishSnapshot(): void {
    void publishQueue.add(() =>
      adapters.publishStatus(
        createStatusSnapshot(profiles.store.getState(), cache.store.getState()),
      ),
    );
  }

  function saveReading(profileId: string, reading: StatusReading): void {
    cache.setValue(profileId, reading);
    void cache.saveValues();
  }

  records.onReady(() => {
    publishSnapshot();
    profiles.store.subscribe(publishSnapshot);
    cache.store.subscribe(publishSnapshot);
  });

  return { store: cache.store, saveReading };
}
