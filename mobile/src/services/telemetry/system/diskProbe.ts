import { quoteShellArgument } from '../../shell/quoteShellArgument';
import { createToolError, type Probe } from '../engine/probe';
import type { ProbeContext } from '../engine/probeContext';
import { splitLines } from '../parseValues';

export interface Disk {
  path: string;
  /** With the blocks reserved for root, as in df's Size. */
  sizeBytes: number;
  usedBytes: number;
  /** Used plus available: blocks reserved for root are left out, as in df's percentage. */
  totalBytes: number;
  usedPct: number;
}

export function parseDisks(output: string): Disk[] {
  return splitLines(output).flatMap((line) => {
    const [, size, used, available, path] =
      /\s(\d+)\s+(\d+)\s+(\d+)\s+\d+%\s+(\/.*)$/.exec(line) ?? [];
    const usedBytes = Number(used) * 1024;
    const totalBytes = usedBytes + Number(available) * 1024;
    if (!path || totalBytes === 0) return [];
    return {
      path,
      sizeBytes: Number(size) * 1024,
      usedBytes,
      totalBytes,
      usedPct: (100 * usedBytes) / totalBytes,
    };
  });
}

function createDiskProbe(name: string, paths: string[]): Probe<Disk[]> {
  return {
    name,
    timeoutMs: 5000,
    commands: [`exec df -kP ${paths.map(quoteShellArgument).join(' ')}`],
    parse(result) {
      // df exits with 1 when one path is unreadable, and still prints the others.
      const disks = parseDisks(result.output);
      if (disks.length === 0 && result.exitCode !== 0) throw createToolError(result);
      return disks;
    },
  };
}

export async function readDisks(
  { runner, host }: ProbeContext,
  kind: 'local' | 'network',
): Promise<Disk[]> {
  const paths = host.mounts
    .filter(({ isNetwork }) => isNetwork === (kind === 'network'))
    .map(({ path }) => path);
  return paths.length === 0 ? [] : runner.runProbe(createDiskProbe(`${kind}Disks`, paths));
}
