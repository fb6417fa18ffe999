import { createHostReply, parseReply } from '../../../../../test/fakes/FakeProbeServer';
import { formatDiskSpace } from '../formatReadings';
import { parseListeningSockets } from '../network/listenerProbe';
import { parseDisks } from './diskProbe';
import { hostProbe, parseCgroupLimits, parseDistribution, parseSensors } from './hostProbe';
import { parseMounts } from './parseMounts';
import { createSystemProbe } from './systemProbe';

async function readSample(hostFields, lines, previous = null) {
  const host = { ...(await parseReply(hostProbe, ...createHostReply())), ...hostFields };
  const defaults =
    'cpu cpu 100 0 100 800 0 0 0 0\nuptime 10\nMemTotal: 1000000000\nMemAvailable: 5';
  return parseReply(createSystemProbe(host, previous), `${defaults}\n${lines}`);
}

test.each([
  ['ID=ubuntu\nVERSION_ID="24.04"', 'Ubuntu 24.04'],
  ['VERSION_ID="12"\nID=debian', 'Debian 12'],
  ['ID=fedora\nVERSION_ID=42', 'Fedora 42'],
  ['ID="opensuse-leap"\nVERSION_ID="15.6"', 'openSUSE Leap 15.6'],
  ['ID=arch\nVERSION_ID=20260101.0', 'Arch Linux'],
  ["ID='gentoo'", 'Gentoo'],
  ['NAME="Rocky Linux"\nID="rocky"\nVERSION_ID="9.5"', 'Rocky Linux 9.5'],
])('reads os-release %j', (text, expected) => {
  expect(parseDistribution(text)).toBe(expected);
});

test('computes CPU use from two samples', async () => {
  const first = await readSample({}, '');
  const second = await readSample({}, 'cpu cpu 175 0 100 825 0 0 0 0', first);
  expect(second.cpuPct).toBe(75);
});

test('reports no CPU use from one sample', async () => {
  expect((await readSample({}, '')).cpuPct).toBeNull();
});

test.each([
  ['memory.max:90000000000', 'inactive_file'],
  ['memory/memory.limit_in_bytes:90000000000', 'total_inactive_file'],
])('shows the limit %s on a 1 TB host, without inactive cache', async (limits, inactiveKey) => {
  const sample = await readSample(
    { cgroup: parseCgroupLimits(limits) },
    `cgroupMemory 5000\n${inactiveKey} 1000`,
  );
  expect(sample).toMatchObject({ memTotal: 90e9, memUsed: 4000, isMemoryLimited: true });
});

test('computes CPU use against a cgroup quota', async () => {
  const cgroup = parseCgroupLimits('cpu.max:400000 100000');
  const first = await readSample({ cgroup }, 'cgroupCpu usage_usec 0');
  const second = await readSample({ cgroup }, 'uptime 12\ncgroupCpu usage_usec 4000000', first);
  expect(second.cpuPct).toBe(50);
});

test.each([
  'memory.max:max\ncpu.max:max 100000',
  'memory/memory.limit_in_bytes:9223372036854771712\ncpu/cpu.cfs_quota_us:-1',
])('reads %j as unlimited', (limits) => {
  expect(parseCgroupLimits(limits)).toMatchObject({ memoryBytes: null, coreCount: null });
});

test('reads package sensors and omits per-core ones', async () => {
  const sensors = parseSensors(
    '/h/name:coretemp\n/h/temp1_label:Package id 0\n/h/temp2_label:Core 0\n/h/temp1_input:\n/h/temp2_input:',
  );
  expect((await readSample({ sensors }, 't0 54000')).temps).toEqual({
    'coretemp Package id 0': 54,
  });
});

const formatMount = (root, path, options = 'rw', source = 'ext4 /dev/sda1') =>
  `2 1 8:1 ${root} ${path} ${options} shared:1 - ${source} rw`;

test.each([
  [
    'a bind mount',
    [
      ['/', '/'],
      ['/a', '/var/bind'],
    ],
    '/',
  ],
  [
    'a shorter bind mount',
    [
      ['/opt', '/opt'],
      ['/', '/mnt/storage'],
    ],
    '/mnt/storage',
  ],
  [
    'a container',
    [
      ['/a/hosts', '/etc/hosts'],
      ['/a/init', '/init'],
      ['/v', '/workspace'],
    ],
    '/workspace',
  ],
  [
    'an OSTree system',
    [
      ['/', '/sysroot', 'ro'],
      ['/ostree/e', '/etc'],
      ['/ostree/v', '/var'],
    ],
    '/var',
  ],
  [
    'a read-only root',
    [
      ['/@/1', '/', 'ro'],
      ['/@/opt', '/opt'],
      ['/@/home', '/home'],
    ],
    '/home',
  ],
])('shows one device with %s at the path of its data', (_name, mounts, path) => {
  const text = mounts.map((fields) => formatMount(...fields)).join('\n');
  expect(parseMounts(text)).toEqual([{ path, isNetwork: false }]);
});

test('omits read-only and virtual file systems', () => {
  const text = `${formatMount('/', '/mnt/image', 'ro')}\n${formatMount('/', '/proc', 'rw', 'proc proc')}`;
  expect(parseMounts(text)).toEqual([]);
});

test('marks a network mount', () => {
  expect(parseMounts(formatMount('/', '/mnt/data', 'rw', 'nfs4 nas:/x'))).toEqual([
    { path: '/mnt/data', isNetwork: true },
  ]);
});

test('decodes an escaped space in a mount path', () => {
  expect(parseMounts(formatMount('/', '/mnt/my\\040data'))).toMatchObject([
    { path: '/mnt/my data' },
  ]);
});

test('does not count the ZFS cache above its minimum as used', async () => {
  const sample = await readSample(
    {},
    'MemTotal: 128\nMemAvailable: 8\narcMin 4096\narcSize 102400',
  );
  expect(sample.memUsed).toBe(24 * 1024);
});

test("does not count a container's active file cache as used", async () => {
  const cgroup = parseCgroupLimits('memory.max:9000');
  expect((await readSample({ cgroup }, 'cgroupMemory 9000\nactive_file 7000')).memUsed).toBe(2000);
});

test('shows the figures that df -h prints for a disk', () => {
  const [disk] = parseDisks('/dev/sda1 102000000 24000000 72600000 25% /');
  expect(formatDiskSpace(disk)).toBe('70 GiB free of 98 GiB');
});

test('reads a df row whose path has a space', () => {
  expect(parseDisks('/dev/sdb 110 75 25 75% /mnt/my data')).toMatchObject([
    { path: '/mnt/my data', usedPct: 75, sizeBytes: 110 * 1024 },
  ]);
});

test.each([
  ['0100007F', '127.0.0.1'],
  ['00000000000000000000000000000000', '::'],
  ['00000000000000000000000001000000', '::1'],
  ['0000000000000000FFFF00000100007F', '127.0.0.1'],
])('reads the listening address %s', (hex, address) => {
  expect(parseListeningSockets(`0: ${hex}:22B8 0:0 0A 0:0 00:0 0 1000 0 77`)).toMatchObject([
    { address, port: 8888, uid: 1000, inode: 77 },
  ]);
});
