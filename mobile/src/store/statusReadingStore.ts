import PQueue from 'p-queue';

import { createStatusSnapshot } from '../services/status/createStatusSnapshot';
import { statusReadingSchema, type StatusReading } from '../services/status/statusReading';
import { splitByKey } from '../services/storage/profileRows';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import type { PlatformAdapters } from '../types/adapters';
import type { DeviceStore } from './deviceStore';
import type { ProfileStore } from './profileStore';

/** For the readings of all sessions together: both platforms ration widget updates. */
const PUBLISH_INTERVAL_MS = 60_000;

interface Dependencies {
  adapters: PlatformAdapters;
  records: RecordRegistry;
  profiles: ProfileStore;
  device: DeviceStore;
}

export type StatusReadingStore = ReturnType<typeof createStatusReadingStore>;

/** Keeps the snapshot of widgets and voice actions in step with the profiles and their readings. */
export function createStatusReadingStore({ adapters, records, profiles, device }: Dependencies) {
  const cache = records.defineProfileCache<StatusReading>({
    key: 'statusReadings',
    schema: statusReadingSchema,
    splitSharedRow: splitByKey,
    isRouteBound: true,
    getOldestTime: ({ updatedAt }) => updatedAt,
  });
  // In order, so that an older snapshot never replaces a newer one.
  const publishQueue = new PQueue({ concurrency: 1 });

  let nextPublishTime = 0;

  function publishSnapshot(): void {
    void publishQueue.add(() =>
      adapters.publishStatus(
        createStatusSnapshot(profiles.store.getState(), cache.store.getState()),
      ),
    );
  }

  function publishReadings(): void {
    nextPublishTime = Date.now() + PUBLISH_INTERVAL_MS;
    publishSnapshot();
  }

  function saveReading(profileId: string, reading: StatusReading): void {
    cache.setValue(profileId, reading);
    void cache.saveValues();
  }

  records.onReady(() => {
    publishSnapshot();
    profiles.store.subscribe(publishSnapshot);
    cache.store.subscribe(() => {
      if (Date.now() >= nextPublishTime) publishReadings();
    });
    device.store.subscribe(({ isForeground }, previous) => {
      // The widget is about to be seen. The microtask lets the sessions save their readings first.
      if (previous.isForeground && !isForeground) queueMicrotask(publishReadings);
    });
  });

  return { store: cache.store, saveReading };
}
