import { MEBIBYTE, parseNumber, scaleValue, splitLines } from '../parseValues';
import { createGpu, type Gpu, type ThrottleReason } from './gpu';

/** Every driver from 470 has these. One unknown field fails the whole query. */
export const NVIDIA_GPU_FIELDS = [
  'index',
  'uuid',
  'pci.bus_id',
  'utilization.gpu',
  'utilization.memory',
  'memory.used',
  'memory.total',
  'temperature.gpu',
  'temperature.memory',
  'power.draw',
  'power.limit',
  'fan.speed',
  'pstate',
  'persistence_mode',
  'mig.mode.current',
  'clocks_throttle_reasons.active',
  'driver_version',
  'name',
] as const;

export type NvidiaGpu = Gpu & { driverVersion: string | null };

// Bits of NVML's clock event reasons. 0x1 (idle) is not a slowdown.
const THROTTLE_MASKS: [ThrottleReason, number][] = [
  ['thermal', 0x20 | 0x40],
  ['powerSupply', 0x80],
  ['powerLimit', 0x4],
  ['clockSetting', 0x2],
];
const HARDWARE_SLOWDOWN_MASK = 0x8;

// Newer drivers print the index before the bus id: "for GPU2: 0000:07:00.0: Unknown Error".
const FAULT_PATTERN =
  /^Unable to determine the device handle for GPU ?(?:(\d+): )?([\da-f]+:[\da-f]+:[\da-f]+\.\d): ?(.*)/i;

function parseThrottleReasons(cell: string): ThrottleReason[] {
  const bits = parseInt(cell.slice(-4), 16) || 0;
  const reasons = THROTTLE_MASKS.filter(([, mask]) => bits & mask).map(([reason]) => reason);
  return reasons.length === 0 && bits & HARDWARE_SLOWDOWN_MASK ? ['hardware'] : reasons;
}

/** A faulted GPU can stay listed, with NVML's error in place of its readings. */
function findFault(cells: string[], temperatureCell: string): string | null {
  const faultCell =
    cells.find((cell) => /GPU (requires reset|is lost)/i.test(cell)) ??
    // In another cell, such as the fan's, this is the failure of one sensor.
    /Unknown Error|ERR!/.exec(temperatureCell)?.[0];
  return faultCell?.replace(/[[\]]/g, '') ?? null;
}

function parseRow(line: string): NvidiaGpu[] {
  const cells = line.split(',').map((cell) => cell.trim());
  if (cells.length < NVIDIA_GPU_FIELDS.length || !/^\d+$/.test(cells[0] ?? '')) return [];
  const getCell = (field: (typeof NVIDIA_GPU_FIELDS)[number]) =>
    cells[NVIDIA_GPU_FIELDS.indexOf(field)] ?? '';
  const fault = findFault(cells, getCell('temperature.gpu'));
  const gpu = createGpu(Number(getCell('index')), {
    fault,
    name: cells.slice(NVIDIA_GPU_FIELDS.length - 1).join(', '),
    uuid: getCell('uuid'),
    busId: getCell('pci.bus_id'),
    util: parseNumber(getCell('utilization.gpu')),
    memUsed: scaleValue(parseNumber(getCell('memory.used')), MEBIBYTE),
    memTotal: scaleValue(parseNumber(getCell('memory.total')), MEBIBYTE),
    tempC: parseNumber(getCell('temperature.gpu')),
    powerWatts: parseNumber(getCell('power.draw')),
    powerLimitWatts: parseNumber(getCell('power.limit')),
    isMigEnabled: getCell('mig.mode.current') === 'Enabled',
    throttleReasons: parseThrottleReasons(getCell('clocks_throttle_reasons.active')),
  });
  return [{ ...gpu, driverVersion: getCell('driver_version') }];
}

/** Reads `--query-gpu` CSV. A GPU that the driver cannot reach has a `fault`. */
export function parseNvidiaGpus(output: string): NvidiaGpu[] {
  // A GPU can be printed twice when the probe also queried each one alone.
  const lines = splitLines(output);
  const gpus = [...new Map(lines.flatMap(parseRow).map((gpu) => [gpu.index, gpu])).values()];
  for (const line of lines) {
    const [, reportedIndex, busId, fault = ''] = FAULT_PATTERN.exec(line) ?? [];
    if (!busId || gpus.some((gpu) => gpu.busId === busId)) continue;
    let index = Number(reportedIndex ?? 0);
    while (gpus.some((gpu) => gpu.index === index)) index += 1;
    gpus.push({ ...createGpu(index, { busId, fault: fault.trim() }), driverVersion: null });
  }
  return gpus.sort((first, second) => first.index - second.index);
}
