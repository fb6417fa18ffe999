import { z } from 'zod';

import { createToolError, type CommandResult, type Probe } from '../engine/probe';
import { MEBIBYTE, parseJson, parseNumber, scaleValue, splitLines } from '../parseValues';
import { createGpu, GPU_TIMEOUT_MS, type Gpu, type GpuProcess, type GpuReport } from './gpu';

const discoverySchema = z.object({
  device_list: z.array(
    z.object({
      device_id: z.number(),
      device_name: z.string(),
      memory_physical_size_byte: z.unknown().optional(),
    }),
  ),
});

function parseDevices({ output }: CommandResult): Gpu[] {
  if (!output.includes('"device_list"')) return [];
  return parseJson(output, discoverySchema).device_list.map((device) =>
    createGpu(device.device_id, {
      name: device.device_name,
      memTotal: parseNumber(device.memory_physical_size_byte),
    }),
  );
}

/** Reads the columns "PID Command DeviceID SHR MEM", with memory in kB. */
function parseProcesses({ output, exitCode }: CommandResult, index: number): GpuProcess[] | null {
  if (exitCode !== 0 || !/^PID\s+Command\s+DeviceID\s+SHR\s+MEM/m.test(output)) return null;
  return splitLines(output).flatMap((line) => {
    const [, pid, name = '', deviceId, memory] =
      /^(\d+)\s+(.*?)\s+(\d+)\s+\d+\s+(\d+)\s*$/.exec(line) ?? [];
    if (Number(deviceId) !== index || name === 'xpu-smi') return [];
    return { pid: Number(pid), name, memUsed: Number(memory) * 1024 };
  });
}

export function createXpuSmiProbe(previous: GpuReport | null): Probe<GpuReport> {
  return {
    name: 'xpuSmi',
    timeoutMs: GPU_TIMEOUT_MS,
    commands: [
      previous ? ':' : 'xpu-smi discovery -j',
      'xpu-smi ps',
      // Without -n it never exits.
      'exec xpu-smi dump -d -1 -m 0,1,3,5,18 -n 1',
    ],
    parse(discoveryResult, processResult, dumpResult) {
      const devices = previous?.gpus ?? parseDevices(discoveryResult);
      const rows = splitLines(dumpResult.output).map((line) => line.split(','));
      const header = rows.find((cells) => cells[0] === 'Timestamp') ?? [];
      const gpusByIndex = new Map<number, Gpu>();

      for (const cells of rows) {
        const getNumber = (title: string) =>
          parseNumber(cells[header.findIndex((cell) => cell.trim().startsWith(title))]);
        const index = getNumber('DeviceId');
        if (index === null) continue;
        const device = devices.find((candidate) => candidate.index === index);
        const usedFraction = scaleValue(getNumber('GPU Memory Utilization'), 0.01);
        const memUsed = scaleValue(getNumber('GPU Memory Used'), MEBIBYTE);
        // The short device list has no memory size. Below 1 % the quotient is too coarse.
        const memTotal =
          device?.memTotal ??
          (usedFraction !== null && usedFraction >= 0.01
            ? scaleValue(memUsed, 1 / usedFraction)
            : null);
        gpusByIndex.set(
          index,
          createGpu(index, {
            name: device?.name ?? 'Intel GPU',
            util: getNumber('GPU Utilization'),
            powerWatts: getNumber('GPU Power'),
            tempC: getNumber('GPU Core Temperature'),
            memUsed: memUsed ?? (memTotal === null ? null : scaleValue(usedFraction, memTotal)),
            memTotal,
            processes: parseProcesses(processResult, index),
          }),
        );
      }
      if (gpusByIndex.size === 0) throw createToolError(dumpResult);
      const gpus = [...gpusByIndex.values()];
      return { tool: 'xpu-smi', gpus, driverVersion: null, unassignedProcesses: [] };
    },
  };
}
