import { z } from 'zod';

import { isGpuFree, type Gpu } from '../telemetry/gpu/gpu';
import type { SystemSample } from '../telemetry/system/systemProbe';

const percentSchema = z.number().nullable();

export const statusReadingSchema = z.object({
  updatedAt: z.number(),
  cpuPercent: percentSchema,
  memoryPercent: percentSchema,
  gpuPercents: z.array(percentSchema),
  freeGpuCount: z.number(),
});

/** The last known load of a server. */
export type StatusReading = z.infer<typeof statusReadingSchema>;

export function computePercent(used: number | null, total: number | null): number | null {
  return used !== null && total ? (100 * used) / total : null;
}

/** The mean of the known values. */
export function computeMeanPercent(percents: (number | null)[]): number | null {
  const knownPercents = percents.filter((percent) => percent !== null);
  const sum = knownPercents.reduce((total, percent) => total + percent, 0);
  return knownPercents.length > 0 ? sum / knownPercents.length : null;
}

export function createStatusReading(
  system: SystemSample,
  gpus: Gpu[],
  updatedAt: number,
): StatusReading {
  return {
    updatedAt,
    cpuPercent: system.cpuPct,
    memoryPercent: computePercent(system.memUsed, system.memTotal),
    gpuPercents: gpus.map(({ util }) => util),
    freeGpuCount: gpus.filter(isGpuFree).length,
  };
}
