import type { Probe } from '../engine/probe';
import { parseNumber, splitLines } from '../parseValues';
import { parseMounts, type Mount } from './parseMounts';

const TOOL_NAMES = [
  ...['nvidia-smi', 'amd-smi', 'rocm-smi', 'xpu-smi'],
  ...['docker', 'podman', 'nerdctl'],
  ...['kubectl', 'psql', 'mariadb', 'mysql', 'sinfo'],
];
const MAX_SENSOR_COUNT = 24;
// The inode of the kernel's initial PID namespace (PROC_PID_INIT_INO).
const INITIAL_PID_NAMESPACE = 'pid:[4026531836]';

export interface Sensor {
  label: string;
  path: string;
}

export interface CgroupLimits {
  version: 1 | 2;
  memoryBytes: number | null;
  coreCount: number | null;
}

/** Properties of a server that rarely change. */
export interface HostInfo {
  kernelName: string;
  kernelRelease: string;
  /** Such as "Ubuntu 24.04". */
  distribution: string | null;
  coreCount: number | null;
  pageSize: number;
  /** PIDs that a GPU driver reports may then belong to the host. */
  isInPidNamespace: boolean;
  cgroup: CgroupLimits;
  sensors: Sensor[];
  mounts: Mount[];
  /** Those of `TOOL_NAMES` that are installed. */
  tools: string[];
}

const DISTRIBUTION_NAMES: Record<string, string> = {
  ubuntu: 'Ubuntu',
  debian: 'Debian',
  fedora: 'Fedora',
  'opensuse-leap': 'openSUSE Leap',
  'opensuse-tumbleweed': 'openSUSE Tumbleweed',
  arch: 'Arch Linux',
  gentoo: 'Gentoo',
};
const ROLLING_RELEASES = new Set(['opensuse-tumbleweed', 'arch', 'gentoo']);

export function parseDistribution(osRelease: string): string | null {
  const getField = (name: string) =>
    new RegExp(`^${name}=["']?([^"'\\r\\n]*)`, 'm').exec(osRelease)?.[1];
  const id = getField('ID') ?? '';
  const name = DISTRIBUTION_NAMES[id] ?? getField('NAME');
  const version = ROLLING_RELEASES.has(id) ? undefined : getField('VERSION_ID');
  return name ? [name, version].filter(Boolean).join(' ') : null;
}

/** Reads `grep -H` output of one-line files, by path. */
function parseFiles(output: string): Map<string, string> {
  return new Map(
    splitLines(output).map((line) => {
      const colonIndex = line.indexOf(':');
      return [line.slice(0, colonIndex), line.slice(colonIndex + 1)];
    }),
  );
}

export function parseCgroupLimits(output: string): CgroupLimits {
  const files = parseFiles(output);
  const version = files.has('memory.max') || files.has('cpu.max') ? 2 : 1;
  const memoryBytes = parseNumber(
    files.get('memory.max') ?? files.get('memory/memory.limit_in_bytes'),
  );
  const [quota = null, period = null] = (
    files.get('cpu.max')?.split(' ') ?? [
      files.get('cpu/cpu.cfs_quota_us'),
      files.get('cpu/cpu.cfs_period_us'),
    ]
  ).map(parseNumber);
  return {
    version,
    // Version 1 reports "unlimited" as a value near 2^63.
    memoryBytes: memoryBytes !== null && memoryBytes < 2 ** 62 ? memoryBytes : null,
    coreCount: quota !== null && quota > 0 && period ? quota / period : null,
  };
}

export function parseSensors(output: string): Sensor[] {
  const files = parseFiles(output);
  const sensors = [...files].flatMap(([path, value]): Sensor[] => {
    if (path.endsWith('/type')) return [{ label: value, path: path.replace(/type$/, 'temp') }];
    if (!path.endsWith('_input')) return [];
    const chipName = files.get(path.replace(/[^/]+$/, 'name')) ?? 'sensor';
    const label = files.get(path.replace(/input$/, 'label')) ?? '';
    // Reading drivetemp keeps a disk spinning, and the package sensor covers the cores.
    if (chipName === 'drivetemp' || /^Core \d/.test(label)) return [];
    return [{ label: `${chipName} ${label}`.trim(), path }];
  });
  return sensors.slice(0, MAX_SENSOR_COUNT).map((sensor, index) => {
    const previousCount = sensors
      .slice(0, index)
      .filter(({ label }) => label === sensor.label).length;
    return previousCount > 0
      ? { ...sensor, label: `${sensor.label} (${previousCount + 1})` }
      : sensor;
  });
}

export const hostProbe: Probe<HostInfo> = {
  name: 'host',
  commands: [
    'uname -sr',
    'cat /etc/os-release 2>/dev/null || cat /usr/lib/os-release',
    "grep -cs '^cpu[0-9]' /proc/stat",
    'getconf PAGESIZE',
    'readlink /proc/self/ns/pid',
    'cd /sys/fs/cgroup && grep -sH . memory.max cpu.max memory/memory.limit_in_bytes cpu/cpu.cfs_quota_us cpu/cpu.cfs_period_us',
    `grep -sH . /sys/class/hwmon/*/name /sys/class/hwmon/*/temp*_label /sys/class/thermal/thermal_zone*/type
for path in /sys/class/hwmon/*/temp*_input; do [ -e "$path" ] && echo "$path:"; done`,
    `for tool in ${TOOL_NAMES.join(' ')}; do command -v $tool >/dev/null && echo $tool; done`,
    "exec grep -Ev ' - (tmpfs|squashfs|nsfs|cgroup2?) |^([^ ]+ ){4}/[^ ].* - overlay ' /proc/self/mountinfo",
  ],
  parse(kernel, osRelease, cores, pageSize, pidNamespace, cgroup, sensors, tools, mounts) {
    const [kernelName = '', kernelRelease = ''] = kernel.output.trim().split(' ');
    return {
      kernelName,
      kernelRelease,
      distribution: parseDistribution(osRelease.output),
      coreCount: parseNumber(cores.output) || null,
      pageSize: parseNumber(pageSize.output) ?? 4096,
      isInPidNamespace: pidNamespace.output.trim() !== INITIAL_PID_NAMESPACE,
      cgroup: parseCgroupLimits(cgroup.output),
      sensors: parseSensors(sensors.output),
      tools: splitLines(tools.output),
      mounts: parseMounts(mounts.output),
    };
  },
};

/** "Ubuntu 24.04 · 6.8.0-51". */
export function formatSystemLabel({ distribution, kernelName, kernelRelease }: HostInfo): string {
  const shortRelease = /^[\d.]*\d(-\d+)?/.exec(kernelRelease)?.[0] ?? kernelRelease;
  return [distribution ?? kernelName, shortRelease].filter(Boolean).join(' · ');
}
