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

/** Reads the columns "PID Command DeviceID SHR MEM", with memory in KiB. Version 2 adds more. */
function parseProcesses({ output, exitCode }: CommandResult, index: number): GpuProcess[] | null {
  const header = /^PID\s+Command\s+(Type\s+)?DeviceID\s+SHR.*MEM/m.exec(output);
  if (exitCode !== 0 || !header) return null;
  const rowPattern = header[1]
    ? /^(\d+)\s+(.*?)\s+[^\s\d]+\s+(\d+)\s+\d+\s+(\d+)\b/
    : /^(\d+)\s+(.*?)\s+(\d+)\s+\d+\s+(\d+)\s*$/;
  return splitLines(output).flatMap((line) => {
    const [, pid, name = '', deviceId, memory] = rowPattern.exec(line) ?? [];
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
      // Without a count it never exits. Version 2 has only the long options, and 1 only `-n`.
      'xpu-smi dump -d -1 --metrics 0,1,3,5,18 --number 1 || exec xpu-smi dump -d -1 -m 0,1,3,5,18 -n 1',
    ],
    parse(discoveryResult, processResult, dumpResult) {
      const devices = previous?.gpus ?? parseDevices(discoveryResult);
      const rows = splitLines(dumpResult.output).map((line) => line.split(','));
      const header = rows.find((cells) => cells[0] === 'Timestamp') ?? [];
      const gpusByIndex = new Map<number, Gpu>();

      for (const cells of rows) {
        const getNumber = (...titles: string[]) =>
          parseNumber(
            cells[
              header.findIndex((cell) => titles.some((title) => cell.trim().startsWith(title)))
            ],
          );
        const index = getNumber('DeviceId');
        if (index === null) continue;
        const device = devices.find((candidate) => candidate.index === index);
        const usedFraction = scaleValue(
          getNumber('GPU Memory Utilization', 'utilization.memory'),
          0.01,
        );
        const memUsed = scaleValue(getNumber('GPU Memory Used', 'memory.used'), MEBIBYTE);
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
            util: getNumber('GPU Utilization', 'utilization.gpu'),
            powerWatts: getNumber('GPU Power', 'power.draw'),
            tempC: getNumber('GPU Core Temperature', 'temperature.gpu'),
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
