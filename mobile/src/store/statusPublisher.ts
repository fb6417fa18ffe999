import PQueue from 'p-queue';
import { z } from 'zod';

import { createStatusSnapshot } from '../services/status/createStatusSnapshot';
import { createStatusReading, statusReadingSchema } from '../services/status/statusReading';
import type { FeatureContext } from './coreStores';
import type { createMonitorStores } from './monitorStores';

// The first CPU figure needs two samples.
const FIRST_SAVE_DELAY_MS = 5000;
const SAVE_INTERVAL_MS = 60_000;

type StatusContext = FeatureContext & Pick<ReturnType<typeof createMonitorStores>, 'telemetry'>;

/** Keeps the snapshot of widgets and voice actions in step with the profiles and their readings. */
export function startStatusPublisher(context: StatusContext): void {
  const { adapters, records, profiles, sessions, telemetry, device, notices } = context;
  const readings = records.defineRecord({
    key: 'statusReadings',
    label: 'widget readings',
    version: 1,
    schema: z.record(z.string(), statusReadingSchema),
    defaultValue: {},
  });
  // In order, so that an older snapshot never replaces a newer one.
  const publishQueue = new PQueue({ concurrency: 1 });

  function publishSnapshot(): void {
    void publishQueue.add(() =>
      adapters.publishStatus(createStatusSnapshot(profiles.record.getValue(), readings.getValue())),
    );
  }

  records.onReady(() => {
    publishSnapshot();
    profiles.record.store.subscribe(publishSnapshot);
    readings.store.subscribe(publishSnapshot);
  });
  profiles.onProfileDeleted((profileId) => {
    readings
      .updateValue(({ [profileId]: _deleted, ...remaining }) => remaining)
      .catch(notices.showError);
  });

  sessions.createScope(({ profileId }) => {
    const { system, gpus } = telemetry.getState()[profileId]!;
    let saveTimer: ReturnType<typeof setTimeout> | undefined;
    let saveDelayMs = FIRST_SAVE_DELAY_MS;

    function saveReading(): void {
      if (saveTimer === undefined) return;
      clearTimeout(saveTimer);
      saveTimer = undefined;
      saveDelayMs = SAVE_INTERVAL_MS;
      const { value: sample, updatedAt } = system.store.getState();
      if (!sample || updatedAt === null || !profiles.findProfile(profileId)) return;
      // After a failed read, the last GPU figures are older than `updatedAt`.
      const { value: report, error } = gpus.store.getState();
      const reading = createStatusReading(sample, error ? [] : (report?.gpus ?? []), updatedAt);
      readings.updateValue((all) => ({ ...all, [profileId]: reading })).catch(notices.showError);
    }

    const subscriptions = [
      system.store.subscribe(() => {
        saveTimer ??= setTimeout(saveReading, saveDelayMs);
      }),
      device.subscribe(({ isForeground }) => {
        if (!isForeground) saveReading();
      }),
    ];
    return {
      dispose() {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        saveReading();
      },
    };
  });
}
