import { z } from 'zod';

import { timestampSchema } from '../../types/profile';
import { isGpuFree, type Gpu, type GpuReport } from '../telemetry/gpu/gpu';

// Long enough to check all servers and choose. After that, someone else may have taken the GPU.
const MAX_RECENT_AGE_MS = 5 * 60_000;

const readingSchema = z.number().nullable();

/** The last reading of a server's GPUs, kept between launches. */
export const gpuSnapshotSchema = z.object({
  seenAt: timestampSchema,
  /** True when a later attempt to read the server failed. */
  isOutdated: z.boolean(),
  tool: z.enum(['nvidia-smi', 'amd-smi', 'rocm-smi', 'xpu-smi']),
  gpus: z.array(
    z.object({
      index: z.number(),
      name: z.string(),
      uuid: z.string().nullable(),
      busId: z.string().nullable(),
      fault: z.string().nullable(),
      util: readingSchema,
      memUsed: readingSchema,
      memTotal: readingSchema,
      /** PIDs. Null when the tool did not list them. */
      processes: z.array(readingSchema).nullable(),
    }),
  ),
});

export type GpuSnapshot = z.infer<typeof gpuSnapshotSchema>;
export type SnapshotGpu = GpuSnapshot['gpus'][number];

export function createGpuSnapshot({ tool, gpus }: GpuReport): GpuSnapshot {
  return {
    seenAt: Date.now(),
    isOutdated: false,
    tool,
    gpus: gpus.map(({ index, name, uuid, busId, fault, util, memUsed, memTotal, processes }) => ({
      ...{ index, name, uuid, busId, fault, util, memUsed, memTotal },
      processes: processes?.map(({ pid }) => pid) ?? null,
    })),
  };
}

export function isSnapshotRecent(
  { seenAt, isOutdated }: Pick<GpuSnapshot, 'seenAt' | 'isOutdated'>,
  now: number,
): boolean {
  return !isOutdated && Math.abs(now - seenAt) < MAX_RECENT_AGE_MS;
}

/** The indexes of `chosenGpus` that are no longer free, or that have a new process. */
export function findTakenGpus(chosenGpus: SnapshotGpu[], currentGpus: Gpu[]): number[] {
  return chosenGpus.flatMap((chosen) => {
    const current = currentGpus.find(({ index }) => index === chosen.index);
    const hasNewProcess = current?.processes?.some(({ pid }) => !chosen.processes?.includes(pid));
    return hasNewProcess || (current && isGpuFree(chosen) && !isGpuFree(current))
      ? chosen.index
      : [];
  });
}
