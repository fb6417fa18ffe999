import { DisposableStore, type Disposable } from '../../services/DisposableStore';
import { createStatusReading } from '../../services/status/statusReading';
import type { ServerTelemetry } from '../../services/telemetry/createServerTelemetry';
import type { DeviceStore } from '../deviceStore';
import type { StatusReadingStore } from '../statusReadingStore';

// The first CPU value needs two samples.
const FIRST_SAVE_DELAY_MS = 5000;
const SAVE_INTERVAL_MS = 60_000;

interface Dependencies {
  statusReadings: StatusReadingStore;
  device: DeviceStore;
}

/** Passes a session's readings to the widgets and voice actions. */
export function recordStatusReadings(
  profileId: string,
  { system, gpus }: ServerTelemetry,
  { statusReadings, device }: Dependencies,
): Disposable {
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let saveDelayMs = FIRST_SAVE_DELAY_MS;

  function saveReading(): void {
    if (saveTimer === undefined) return;
    clearTimeout(saveTimer);
    saveTimer = undefined;
    saveDelayMs = SAVE_INTERVAL_MS;
    const { value: sample, updatedAt } = system.store.getState();
    if (!sample || updatedAt === null) return;
    // After a failed read, the last GPU values are older than `updatedAt`.
    const { value: report, error } = gpus.store.getState();
    const reading = createStatusReading(sample, error ? [] : (report?.gpus ?? []), updatedAt);
    statusReadings.saveReading(profileId, reading);
  }

  const disposables = new DisposableStore();
  disposables.add({ dispose: saveReading });
  disposables.addSubscription(
    system.store.subscribe(() => (saveTimer ??= setTimeout(saveReading, saveDelayMs))),
  );
  disposables.addSubscription(
    device.store.subscribe(({ isForeground }) => isForeground || saveReading()),
  );
  return disposables;
}
