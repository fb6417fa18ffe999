import { z } from 'zod';

import {
  createToolError,
  type CommandResult,
  type ErrorPatterns,
  type Probe,
} from '../engine/probe';
import { MEBIBYTE, parseJson, parseNumber, scaleValue } from '../parseValues';
import { createGpu, GPU_TIMEOUT_MS, type GpuProcess, type GpuReport } from './gpu';

export const AMD_ERROR_PATTERNS: ErrorPatterns = [
  [/Permission (needed|denied)/i, 'gpuPermissionDenied'],
  [/driver not (initialized|loaded)|not found in modules/i, 'driverNotLoaded'],
];

const deviceListSchema = z.array(z.looseObject({ gpu: z.number() }));
// ROCm 7 wraps the list.
const documentSchema = z.union([
  deviceListSchema,
  z.object({ gpu_data: deviceListSchema }).transform((document) => document.gpu_data),
]);

/** "N/A" can replace a value, an object or a whole section, so no fixed schema fits. */
function getField(source: unknown, path: string): unknown {
  return path
    .split('.')
    .reduce<unknown>(
      (value, key) =>
        typeof value === 'object' && value ? (value as Record<string, unknown>)[key] : undefined,
      source,
    );
}

/** Early ROCm 6 releases print bare numbers, and later versions `{ value, unit }`. */
function getNumber(source: unknown, path: string): number | null {
  return parseNumber(getField(source, `${path}.value`) ?? getField(source, path));
}

function getText(source: unknown, path: string): string | null {
  const value = getField(source, path);
  return typeof value === 'string' && value !== 'N/A' ? value : null;
}

function parseOptionalDevices({ output }: CommandResult): z.infer<typeof deviceListSchema> {
  // With the amd_hsmp module, documents about the CPUs precede the one about the GPUs.
  return output.split(/^(?=[[{])/m).flatMap((document) => {
    try {
      return parseJson(document, documentSchema);
    } catch {
      // Also advisory text, and the error of a version that lacks the subcommand.
      return [];
    }
  });
}

function parseProcesses(device: unknown): GpuProcess[] | null {
  const entries = getField(device, 'process_list');
  if (!Array.isArray(entries)) return null;
  return entries.flatMap((entry: unknown) => {
    const pid = getNumber(entry, 'process_info.pid');
    if (pid === null) return [];
    const memUsed =
      getNumber(entry, 'process_info.memory_usage.vram_mem') ??
      getNumber(entry, 'process_info.mem_usage');
    return { pid, memUsed, name: getText(entry, 'process_info.name') };
  });
}

/** `static` is slow and constant, so its fields are taken from `previous` when there is one. */
export function createAmdSmiProbe(previous: GpuReport | null): Probe<GpuReport> {
  return {
    name: 'amdSmi',
    timeoutMs: GPU_TIMEOUT_MS,
    changeUnit: 'field',
    commands: [
      previous ? ':' : 'amd-smi static --json',
      'amd-smi process --json',
      'exec amd-smi metric --usage --mem-usage --temperature --power --json',
    ],
    parse(staticResult, processResult, metricResult) {
      const staticDevices = parseOptionalDevices(staticResult);
      const processDevices = parseOptionalDevices(processResult);
      const gpus = parseOptionalDevices(metricResult).map((metrics) => {
        const staticInfo = staticDevices.find(({ gpu }) => gpu === metrics.gpu);
        const previousGpu = previous?.gpus.find(({ index }) => index === metrics.gpu);
        return createGpu(metrics.gpu, {
          name: previousGpu?.name ?? getText(staticInfo, 'asic.market_name') ?? 'AMD GPU',
          busId: previousGpu?.busId ?? getText(staticInfo, 'bus.bdf'),
          powerLimitWatts:
            previousGpu?.powerLimitWatts ??
            getNumber(staticInfo, 'limit.ppt0.socket_power_limit') ??
            getNumber(staticInfo, 'limit.socket_power') ??
            getNumber(staticInfo, 'limit.max_power') ??
            getNumber(metrics, 'power.power_limit'),
          util: getNumber(metrics, 'usage.gfx_activity') ?? getNumber(metrics, 'usage.gfx_usage'),
          // Labelled MB, but counted in MiB.
          memUsed: scaleValue(getNumber(metrics, 'mem_usage.used_vram'), MEBIBYTE),
          memTotal: scaleValue(getNumber(metrics, 'mem_usage.total_vram'), MEBIBYTE),
          tempC:
            getNumber(metrics, 'temperature.edge') ?? getNumber(metrics, 'temperature.hotspot'),
          powerWatts:
            getNumber(metrics, 'power.socket_power') ??
            getNumber(metrics, 'power.average_socket_power') ??
            getNumber(metrics, 'power.current_power'),
          throttleReasons:
            getText(metrics, 'power.throttle_status') === 'THROTTLED' ? ['hardware'] : [],
          processes: parseProcesses(processDevices.find(({ gpu }) => gpu === metrics.gpu)),
        });
      });
      if (gpus.every(({ util, memTotal, tempC }) => (util ?? memTotal ?? tempC) === null)) {
        // The advice about permissions precedes the JSON.
        const [hint = ''] = metricResult.output.split(/^[[{]/m, 1);
        throw createToolError({ ...metricResult, output: hint }, AMD_ERROR_PATTERNS);
      }
      const driverVersion =
        previous?.driverVersion ??
        getText(staticDevices[0], 'driver.version') ??
        getText(staticDevices[0], 'driver.driver_version');
      return { tool: 'amd-smi', gpus, driverVersion, unassignedProcesses: [] };
    },
  };
}
