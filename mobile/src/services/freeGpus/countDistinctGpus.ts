import type { ServerProfile } from '../../types/profile';
import { findJumpChain } from '../profiles/findJumpChain';
import { isGpuFree } from '../telemetry/gpu/gpu';
import type { GpuServer } from './listFreeGpus';

/** Like the route key, without the accounts. A private address repeats behind other jump hosts. */
function getMachineKey(profile: ServerProfile, profiles: ServerProfile[]): string {
  const chain = findJumpChain(profile, profiles) ?? [profile];
  return JSON.stringify(chain.map(({ host, port }) => [host.toLowerCase(), port]));
}

/**
 * Counts a GPU once, by its latest reading, however many profiles lead to it. NVIDIA's UUID is the
 * same at every address. Other GPUs are told apart by the server's address and their own.
 */
export function countDistinctGpus(
  servers: Pick<GpuServer, 'profile' | 'snapshot'>[],
  profiles: ServerProfile[],
): { freeCount: number; totalCount: number } {
  const isFreeByGpu = new Map<string, boolean>();
  const oldestFirst = [...servers].sort((a, b) => a.snapshot.seenAt - b.snapshot.seenAt);
  for (const { profile, snapshot } of oldestFirst) {
    for (const gpu of snapshot.gpus) {
      const key = gpu.uuid?.startsWith('GPU-')
        ? gpu.uuid
        : `${getMachineKey(profile, profiles)} ${gpu.busId} ${gpu.index}`;
      isFreeByGpu.set(key, isGpuFree(gpu));
    }
  }
  return {
    freeCount: [...isFreeByGpu.values()].filter(Boolean).length,
    totalCount: isFreeByGpu.size,
  };
}
