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

const ARC_STATS_PATH = '/proc/spl/kstat/zfs/arcstats';

// `cacheKeys` are in the order of memory.stat.
const CGROUP_FILES = {
  1: {
    memoryUsage: 'memory/memory.usage_in_bytes',
    memoryStat: 'memory/memory.stat',
    cacheKeys: ['total_inactive_file', 'total_active_file'],
    cpuUsage: 'cpuacct/cpuacct.usage',
    cpuUnitSeconds: 1e-9,
  },
  2: {
    memoryUsage: 'memory.current',
    memoryStat: 'memory.stat',
    cacheKeys: ['inactive_file', 'active_file', 'slab_reclaimable'],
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
// `read` makes a system call per byte, so swap comes from /proc/swaps, not from far into meminfo.
function buildScript({ cgroup, sensors }: HostInfo): string {
  const files = CGROUP_FILES[cgroup.version];
  const collectLine = (key: string, path: string) =>
    `read -r line <${quoteShellArgument(path)} && set -- "$@" "${key} $line"`;
  const collectFields = (path: string, keys: string[]) =>
    `while read -r key value _; do case $key in ${keys.join('|')}) set -- "$@" "$key $value";; esac; [ "$key" = ${keys.at(-1)} ] && break; done <${path}`;

  const lines = [
    collectLine('cpu', '/proc/stat'),
    collectLine('load', '/proc/loadavg'),
    collectLine('uptime', '/proc/uptime'),
    collectFields('/proc/meminfo', ['MemTotal:', 'MemAvailable:']),
    `swap_size=0 swap_used=0
{ read -r line; while read -r _ _ size used _; do swap_size=$((swap_size + size)) swap_used=$((swap_used + used)); done; } </proc/swaps
set -- "$@" "SwapTotal: $swap_size" "SwapFree: $((swap_size - swap_used))"`,
    `[ -r ${ARC_STATS_PATH} ] && while read -r key _ value; do case $key in c_min) set -- "$@" "arcMin $value";; size) set -- "$@" "arcSize $value"; break;; esac; done <${ARC_STATS_PATH}`,
    ...sensors.map(({ path }, index) => collectLine(`t${index}`, path)),
  ];
  if (cgroup.memoryBytes !== null) {
    lines.push(
      collectLine('cgroupMemory', `/sys/fs/cgroup/${files.memoryUsage}`),
      collectFields(`/sys/fs/cgroup/${files.memoryStat}`, files.cacheKeys),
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
  const cgroupCacheBytes = files.cacheKeys.reduce((sum, key) => sum + (getNumber(key) ?? 0), 0);
  // MemAvailable leaves out the ZFS cache, which shrinks to its minimum when programs need room.
  const arcBytes = subtractValues(getNumber('arcSize'), getNumber('arcMin')) ?? 0;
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
      ? subtractValues(getNumber('cgroupMemory'), cgroupCacheBytes)
      : subtractValues(subtractValues(hostMemory, getNumber('MemAvailable:', 1024)), arcBytes),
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
