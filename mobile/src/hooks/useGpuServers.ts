import { useMemo } from 'react';

import type { GpuSnapshot } from '../services/freeGpus/gpuSnapshot';
import { listGpuServers, type GpuFilter, type GpuServer } from '../services/freeGpus/listFreeGpus';
import { useNow } from './useNow';
import { useRuntime } from './useRuntime';
import { useIsConnected } from './useSession';
import { useGpuSnapshotStore, useProfileStore } from './useStores';
import { useVisibleState } from './useVisibleState';

export const AGE_REFRESH_INTERVAL_MS = 10_000;

/** Leaves out a cluster's login node, whose own GPUs are for Slurm to hand out. */
export function useGpuServers(filter: GpuFilter): GpuServer[] {
  const profiles = useProfileStore();
  const snapshots = useGpuSnapshotStore();
  const clusters = useVisibleState(useRuntime().slurm.store);
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  return useMemo(
    () =>
      listGpuServers(
        profiles.filter(({ id }) => !clusters[id]?.totalCount),
        snapshots,
        filter,
        now,
      ),
    [profiles, clusters, snapshots, filter, now],
  );
}

/** `isLive` is true while the profile's session keeps the snapshot up to date. */
export function useGpuSnapshot(profileId: string): { snapshot?: GpuSnapshot; isLive: boolean } {
  const { sessions } = useRuntime();
  const snapshot = useGpuSnapshotStore((snapshots) => snapshots[profileId]);
  const isConnected = useIsConnected(profileId);
  // Each change of the reading also replaces the snapshot, which renders again.
  const reading = sessions.getServices(profileId)?.telemetry.gpus.store.getState();
  return { snapshot, isLive: isConnected && !!reading?.value && reading.error === null };
}
