import { MAX_SAMPLE_SPACING_MS } from '../engine/Poller';
import type { ServerPoller } from '../engine/probeContext';
import type { GpuReport } from '../gpu/gpu';
import type { Disk } from '../system/diskProbe';
import type { SystemSample } from '../system/systemProbe';
import type { TelemetryEngine } from '../TelemetryEngine';
import type { GpuSample, MetricHistory } from './MetricHistory';

// Longer than a slow GPU tool takes in the background, so that its line is unbroken.
const MAX_READING_AGE_MS = 45_000;

function getCurrentValue<Value>(poller: ServerPoller<Value>): Value | null {
  const { value, error, updatedAt } = poller.store.getState();
  return error === null && Date.now() - (updatedAt ?? 0) < MAX_READING_AGE_MS ? value : null;
}

function createGpuSamples(report: GpuReport | null): GpuSample[] {
  return (report?.gpus ?? []).map(({ index, util, memUsed, memTotal, tempC }) => ({
    index,
    util,
    memUsed,
    memTotal,
    tempC,
  }));
}

/** Adds a sample for each system reading, with the disk and GPU readings that are current. */
export function recordHistory(
  history: MetricHistory,
  engine: TelemetryEngine,
  pollers: {
    system: ServerPoller<SystemSample>;
    disks: ServerPoller<Disk[]>;
    gpus: ServerPoller<GpuReport>;
  },
): void {
  let isAfterGap = true;
  engine.store.subscribe(() => (isAfterGap = true));
  pollers.gpus.store.subscribe(({ value, error }) => {
    if (error === null && !isAfterGap) history.fillLatestGpus(createGpuSamples(value));
  });
  pollers.system.store.subscribe(({ value, error }, previous) => {
    // The app was suspended.
    if (Date.now() - (previous.updatedAt ?? 0) > MAX_SAMPLE_SPACING_MS) isAfterGap = true;
    if (value === null || error !== null) {
      isAfterGap = true;
      return;
    }
    const disks = getCurrentValue(pollers.disks) ?? [];
    history.addSample({
      t: Date.now(),
      isAfterGap,
      cpuPct: value.cpuPct,
      memUsed: value.memUsed,
      memTotal: value.memTotal,
      temps: value.temps,
      diskUsedPct: disks.length > 0 ? Math.max(...disks.map(({ usedPct }) => usedPct)) : null,
      gpus: createGpuSamples(getCurrentValue(pollers.gpus)),
    });
    isAfterGap = false;
  });
}
