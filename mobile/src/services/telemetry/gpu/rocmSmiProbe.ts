import { z } from 'zod';

import { createToolError, type Probe } from '../engine/probe';
import { parseJson, parseNumber } from '../parseValues';
import { AMD_ERROR_PATTERNS } from './amdSmiProbe';
import { createGpu, GPU_TIMEOUT_MS, type GpuProcess, type GpuReport } from './gpu';

const documentSchema = z.record(z.string(), z.record(z.string(), z.coerce.string()));

/** Entries read `"PID104225": "name, GPU count, VRAM bytes, SDMA, CU occupancy"`. */
function parseProcesses(system: Record<string, string>): GpuProcess[] {
  return Object.entries(system).flatMap(([key, value]) => {
    if (!/^PID\d+$/.test(key)) return [];
    const cells = value.split(', ');
    // rocm-smi also turns each space of a name into a comma. In a container it finds no name.
    const name = cells.slice(0, -4).join(' ');
    return {
      pid: Number(key.slice(3)),
      name: name === 'unknown' ? null : name,
      memUsed: parseNumber(cells[cells.length - 3]),
    };
  });
}

/** Old versions print a PCI id in place of a name that they do not know. */
function getCardName(card: Record<string, string>): string {
  const name = card['Card Series'] ?? card['Card series'];
  return name && !/^(0x|N\/A)/.test(name) ? name : 'AMD GPU';
}

export const rocmSmiProbe: Probe<GpuReport> = {
  name: 'rocmSmi',
  timeoutMs: GPU_TIMEOUT_MS,
  changeUnit: 'field',
  commands: [
    'exec rocm-smi --showuse --showtemp --showpower --showmaxpower --showdriverversion --showmeminfo vram --showproductname --showbus --showpids --json',
  ],
  parse(result) {
    if (!/"card\d/.test(result.output)) throw createToolError(result, AMD_ERROR_PATTERNS);
    const { system = {}, ...devices } = parseJson(result.output, documentSchema);
    const cards = Object.entries(devices).filter(([key]) => /^card\d+$/.test(key));
    // rocm-smi does not say which GPU a process uses.
    const processes = parseProcesses(system);
    const isAssignable = cards.length === 1 || processes.length === 0;

    const gpus = cards.map(([key, card]) =>
      createGpu(Number(key.slice(4)), {
        name: getCardName(card),
        busId: card['PCI Bus'] ?? null,
        util: parseNumber(card['GPU use (%)']),
        memUsed: parseNumber(card['VRAM Total Used Memory (B)']),
        memTotal: parseNumber(card['VRAM Total Memory (B)']),
        tempC:
          parseNumber(card['Temperature (Sensor edge) (C)']) ??
          parseNumber(card['Temperature (Sensor junction) (C)']),
        powerWatts:
          parseNumber(card['Average Graphics Package Power (W)']) ??
          parseNumber(card['Current Socket Graphics Package Power (W)']),
        powerLimitWatts: parseNumber(card['Max Graphics Package Power (W)']),
        processes: isAssignable ? processes : null,
      }),
    );
    return {
      tool: 'rocm-smi',
      gpus,
      driverVersion: system['Driver version'] ?? null,
      unassignedProcesses: isAssignable ? [] : processes,
    };
  },
};
