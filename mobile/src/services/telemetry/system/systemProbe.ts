import { quoteShellArgument } from '../../shell/quoteShellArgument';
import { ToolError, type Probe } from '../engine/probe';
import { getPercent, getRate, parseNumber, scaleValue, splitLines } from '../parseValues';
import type { HostInfo } from './hostProbe';

export interface CpuTicks {
  busy: number;
  total: number;
}

export interface SystemSample {
  /** Of the container's quota where it has one. Null in the first sample. */
  cpuPct: number | null;
  loadAverages: (number | null)[];
  memUsed: number | null;
  memTotal: number | null;
  /** True when `memTotal` is a cgroup limit. */
  isMemoryLimited: boolean;
  swapUsed: number | null;
  swapTotal: number | null;
  uptimeSeconds: number;
  /** Degrees Celsius by sensor label. */
  temps: Record<string, number>;
  cpuTicks: CpuTicks;
  cgroupCpuSeconds: number | null;
}

const CGROUP_FILES = {
  1: {
    memoryUsage: 'memory/memory.usage_in_bytes',
    memoryStat: 'memory/memory.stat',
    inactiveKey: 'total_inactive_file',
    cpuUsage: 'cpuacct/cpuacct.usage',
    cpuUnitSeconds: 1e-9,
  },
  2: {
    memoryUsage: 'memory.current',
    memoryStat: 'memory.stat',
    inactiveKey: 'inactive_file',
    cpuUsage: 'cpu.stat',
    cpuUnitSeconds: 1e-6,
  },
};

/** Reads a `cpu` line of /proc/stat. Guest time is already part of user time. */
export function parseCpuTicks(line: string): CpuTicks {
  const ticks = line.trim().split(/\s+/).slice(1, 9).map(Number);
  const total = ticks.reduce((sum, value) => sum + value, 0);
  return { total, busy: total - (ticks[3] ?? 0) - (ticks[4] ?? 0) };
}

export function getCpuPercent(current: CpuTicks, previous: CpuTicks | undefined): number | null {
  if (!previous || current.total <= previous.total) return null;
  const percent = (100 * (current.busy - previous.busy)) / (current.total - previous.total);
  return Math.min(100, Math.max(0, percent));
}

function subtractValues(first: number | null, second: number | null): number | null {
  return first === null || second === null ? null : Math.max(0, first - second);
}

// Shell builtins only: this runs every 2 s and starts no process. The "key value" lines are
// collected as arguments and printed in one write, which sshd sends as one packet.
function buildScript({ cgroup, sensors }: HostInfo): string {
  const files = CGROUP_FILES[cgroup.version];
  const collectLine = (key: string, path: string) =>
    `read -r line <${quoteShellArgument(path)} && set -- "$@" "${key} $line"`;
  const collectFields = (path: string, keyPattern: string, lastKey: string) =>
    `while read -r key value _; do case $key in ${keyPattern}) set -- "$@" "$key $value";; esac; [ "$key" = ${lastKey} ] && break; done <${path}`;

  const lines = [
    collectLine('cpu', '/proc/stat'),
    collectLine('load', '/proc/loadavg'),
    collectLine('uptime', '/proc/uptime'),
    collectFields('/proc/meminfo', 'Mem*|SwapTotal:|SwapFree:', 'SwapFree:'),
    ...sensors.map(({ path }, index) => collectLine(`t${index}`, path)),
  ];
  if (cgroup.memoryBytes !== null) {
    lines.push(
      collectLine('cgroupMemory', `/sys/fs/cgroup/${files.memoryUsage}`),
      collectFields(`/sys/fs/cgroup/${files.memoryStat}`, files.inactiveKey, files.inactiveKey),
    );
  }
  if (cgroup.coreCount !== null) {
    lines.push(collectLine('cgroupCpu', `/sys/fs/cgroup/${files.cpuUsage}`));
  }
  return `read_sample() {\n${lines.join('\n')}\nprintf '%s\\n' "$@"\n}; read_sample 2>/dev/null`;
}

function parseSample(output: string, host: HostInfo, previous: SystemSample | null): SystemSample {
  const fields = new Map(
    splitLines(output).map((line) => {
      const spaceIndex = line.indexOf(' ');
      return [line.slice(0, spaceIndex), line.slice(spaceIndex + 1)];
    }),
  );
  const getNumber = (key: string, factor = 1) => scaleValue(parseNumber(fields.get(key)), factor);
  const uptimeSeconds = getNumber('uptime');
  const cpuLine = fields.get('cpu');
  if (uptimeSeconds === null || !cpuLine) throw new ToolError('malformedOutput', output);

  const { cgroup } = host;
  const files = CGROUP_FILES[cgroup.version];
  const hostMemory = getNumber('MemTotal:', 1024);
  const isMemoryLimited = (cgroup.memoryBytes ?? Infinity) < (hostMemory ?? Infinity);
  const cpuTicks = parseCpuTicks(cpuLine);
  const cgroupCpuSeconds = scaleValue(
    parseNumber(fields.get('cgroupCpu')?.replace('usage_usec ', '')),
    files.cpuUnitSeconds,
  );
  const usedCoreCount = getRate(
    cgroupCpuSeconds,
    previous?.cgroupCpuSeconds,
    uptimeSeconds - (previous?.uptimeSeconds ?? 0),
  );

  const temps: Record<string, number> = {};
  host.sensors.forEach(({ label }, index) => {
    const temperature = getNumber(`t${index}`, 0.001);
    if (temperature !== null) temps[label] = temperature;
  });

  return {
    cpuPct:
      cgroupCpuSeconds === null
        ? getCpuPercent(cpuTicks, previous?.cpuTicks)
        : getPercent(usedCoreCount, cgroup.coreCount),
    loadAverages: (fields.get('load') ?? '').split(' ', 3).map(parseNumber),
    memTotal: isMemoryLimited ? cgroup.memoryBytes : hostMemory,
    memUsed: isMemoryLimited
      ? subtractValues(getNumber('cgroupMemory'), getNumber(files.inactiveKey) ?? 0)
      : subtractValues(hostMemory, getNumber('MemAvailable:', 1024)),
    isMemoryLimited,
    swapTotal: getNumber('SwapTotal:', 1024),
    swapUsed: subtractValues(getNumber('SwapTotal:', 1024), getNumber('SwapFree:', 1024)),
    uptimeSeconds,
    temps,
    cpuTicks,
    cgroupCpuSeconds,
  };
}

export function createSystemProbe(
  host: HostInfo,
  previous: SystemSample | null,
): Probe<SystemSample> {
  return {
    name: 'system',
    isInline: true,
    commands: [buildScript(host)],
    parse: ({ output }) => parseSample(output, host, previous),
  };
}
