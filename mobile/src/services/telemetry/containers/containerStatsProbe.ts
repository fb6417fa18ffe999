import { z } from 'zod';

import { requireOutput, type Probe } from '../engine/probe';
import type { ProbeContext } from '../engine/probeContext';
import { getRate, parseNumber, parseWithSchema, scaleValue } from '../parseValues';
import { parseJsonEntries, type Container, type ContainerEngine } from './parseContainers';

export interface ContainerUsage {
  /** 100 is one core. */
  cpuPct: number | null;
  memUsed: number | null;
  memLimit: number | null;
  cpuSeconds: number | null;
  readAt: number;
}

/** By `getShortId`. */
export type ContainerStats = Map<string, ContainerUsage>;

const entrySchema = z.record(z.string(), z.unknown());
const SECONDS_PER_UNIT: Record<string, number> = {
  h: 3600,
  m: 60,
  s: 1,
  ms: 1e-3,
  µs: 1e-6,
  ns: 1e-9,
};

export function getShortId(id: string): string {
  return id.slice(0, 12);
}

/** Docker prints "2.352MiB" and Podman "1.769MB". */
function parseSize(text = ''): number | null {
  const [, amount, prefix = '', binaryFlag] = /^([\d.]+) ?([kKMGT]?)(i?)B$/.exec(text.trim()) ?? [];
  const exponent = prefix === '' ? 0 : 'KMGT'.indexOf(prefix.toUpperCase()) + 1;
  return scaleValue(parseNumber(amount), (binaryFlag ? 1024 : 1000) ** exponent);
}

/** Reads a Go duration, such as "1h2m3.5s". */
function parseSeconds(value: unknown): number | null {
  const parts = [...String(value).matchAll(/([\d.]+)(ms|µs|ns|h|m|s)/g)];
  if (parts.length === 0) return null;
  return parts.reduce(
    (sum, [, amount, unit = '']) => sum + Number(amount) * (SECONDS_PER_UNIT[unit] ?? 0),
    0,
  );
}

export function createContainerStatsProbe(
  engine: ContainerEngine,
  previous: ContainerStats | null,
): Probe<ContainerStats> {
  const format = engine === 'podman' ? 'json' : "'{{json .}}'";
  return {
    name: `${engine}Stats`,
    commands: [`exec ${engine} stats --no-stream --format ${format}`],
    parse(result) {
      const stats: ContainerStats = new Map();
      const readAt = Date.now();
      for (const item of parseJsonEntries(requireOutput(result))) {
        const entry = parseWithSchema(item, entrySchema);
        const id = getShortId(String(entry.ID ?? entry.id));
        const [used, limit] = String(entry.MemUsage ?? entry.mem_usage).split('/');
        const previousStats = previous?.get(id);
        // Podman's own percentage is the average over the container's lifetime.
        const cpuSeconds = parseSeconds(entry.cpu_time);
        const elapsedSeconds = (readAt - (previousStats?.readAt ?? 0)) / 1000;
        const cpuPct =
          parseNumber(entry.CPUPerc) ??
          scaleValue(getRate(cpuSeconds, previousStats?.cpuSeconds, elapsedSeconds), 100);
        const memLimit = parseSize(limit) || null;
        stats.set(id, {
          cpuPct,
          cpuSeconds,
          readAt,
          memLimit,
          memUsed: memLimit && parseSize(used),
        });
      }
      return stats;
    },
  };
}

export async function readContainerStats(
  { runner }: ProbeContext,
  containers: Container[],
  previous: ContainerStats | null,
): Promise<ContainerStats> {
  const engines = containers.filter(({ state }) => state === 'running').map(({ engine }) => engine);
  const entries: [string, ContainerUsage][] = [];
  for (const engine of new Set(engines)) {
    entries.push(...(await runner.runProbe(createContainerStatsProbe(engine, previous))));
  }
  return new Map(entries);
}
