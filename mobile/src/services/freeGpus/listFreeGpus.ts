import type { ServerProfile } from '../../types/profile';
import { isGpuFree } from '../telemetry/gpu/gpu';
import { isSnapshotRecent, type GpuSnapshot, type SnapshotGpu } from './gpuSnapshot';

export interface GpuFilter {
  minFreeBytes: number;
  /** Also lists a GPU that is in use and has `minFreeBytes` left. */
  includesBusy: boolean;
}

export interface GpuServer {
  profile: ServerProfile;
  snapshot: GpuSnapshot;
  isRecent: boolean;
  /** Those that pass the filter, most free memory first. */
  gpus: SnapshotGpu[];
  /** The sum over `gpus`. */
  freeBytes: number;
}

export const DEFAULT_GPU_FILTER: GpuFilter = { minFreeBytes: 0, includesBusy: false };

/** Zero when the memory is unknown. */
export function getFreeBytes({ memUsed, memTotal }: SnapshotGpu): number {
  return memUsed === null || memTotal === null ? 0 : Math.max(0, memTotal - memUsed);
}

function sumFreeBytes(gpus: SnapshotGpu[]): number {
  return gpus.reduce((sum, gpu) => sum + getFreeBytes(gpu), 0);
}

function selectGpus(gpus: SnapshotGpu[], { minFreeBytes, includesBusy }: GpuFilter): SnapshotGpu[] {
  return gpus
    .filter(
      (gpu) => getFreeBytes(gpu) >= Math.max(1, minFreeBytes) && (includesBusy || isGpuFree(gpu)),
    )
    .sort((first, second) => getFreeBytes(second) - getFreeBytes(first));
}

type GpuSelection = Pick<GpuServer, 'gpus' | 'freeBytes'>;

// The list is built again for every result of a scan, in which all snapshots but one are unchanged.
const selectionsByFilter = new WeakMap<GpuFilter, WeakMap<GpuSnapshot, GpuSelection>>();

function getSelection(snapshot: GpuSnapshot, filter: GpuFilter): GpuSelection {
  const selections = selectionsByFilter.get(filter) ?? new WeakMap<GpuSnapshot, GpuSelection>();
  selectionsByFilter.set(filter, selections);
  let selection = selections.get(snapshot);
  if (!selection) {
    const gpus = selectGpus(snapshot.gpus, filter);
    selection = { gpus, freeBytes: sumFreeBytes(gpus) };
    selections.set(snapshot, selection);
  }
  return selection;
}

/** Every server with a snapshot: those read recently first, then by the free memory of `gpus`. */
export function listGpuServers(
  profiles: ServerProfile[],
  snapshots: Partial<Record<string, GpuSnapshot>>,
  filter: GpuFilter,
  now: number,
): GpuServer[] {
  return profiles
    .flatMap((profile) => {
      const snapshot = snapshots[profile.id];
      if (!snapshot) return [];
      const { gpus, freeBytes } = getSelection(snapshot, filter);
      const isRecent = isSnapshotRecent(snapshot, now);
      return { profile, snapshot, gpus, isRecent, freeBytes };
    })
    .sort(
      (first, second) =>
        Number(second.isRecent) - Number(first.isRecent) || second.freeBytes - first.freeBytes,
    );
}
