import type { Disposable } from '../services/DisposableStore';
import { isWithoutGpus } from '../services/freeGpus/describeScanError';
import {
  createGpuSnapshot,
  gpuSnapshotSchema,
  type GpuSnapshot,
} from '../services/freeGpus/gpuSnapshot';
import { splitByKey } from '../services/storage/profileRows';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import type { ServerPoller } from '../services/telemetry/engine/probeContext';
import type { GpuReport } from '../services/telemetry/gpu/gpu';

export type GpuSnapshotStore = ReturnType<typeof createGpuSnapshotStore>;

/** The last GPU reading of every server, from its session or from "Check all". */
export function createGpuSnapshotStore({ records }: { records: RecordRegistry }) {
  const cache = records.defineProfileCache<GpuSnapshot>({
    key: 'gpuSnapshots',
    schema: gpuSnapshotSchema,
    splitSharedRow: splitByKey,
    isRouteBound: true,
    getOldestTime: ({ seenAt }) => seenAt,
  });

  function recordReport(profileId: string, report: GpuReport): void {
    cache.setValue(profileId, createGpuSnapshot(report));
  }

  function recordFailure(profileId: string, error: unknown): void {
    const snapshot = cache.getValue(profileId);
    if (isWithoutGpus(error)) void cache.deleteValue(profileId);
    else if (snapshot) cache.setValue(profileId, { ...snapshot, isOutdated: true });
  }

  function watchGpus(profileId: string, poller: ServerPoller<GpuReport>): Disposable {
    const dispose = poller.store.subscribe(({ value, error }) => {
      if (error !== null) recordFailure(profileId, error);
      else if (value) recordReport(profileId, value);
    });
    return { dispose };
  }

  return {
    store: cache.store,
    recordReport,
    recordFailure,
    watchGpus,
    saveSnapshots: () => cache.saveValues(),
  };
}
