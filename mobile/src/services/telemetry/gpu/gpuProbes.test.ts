import fc from 'fast-check';

import { formatGpuRow, parseReply } from '../../../../../test/fakes/FakeProbeServer';
import { MEBIBYTE } from '../parseValues';
import { createAmdSmiProbe } from './amdSmiProbe';
import { isGpuFree } from './gpu';
import { nvidiaSmiProbe } from './nvidiaSmiProbe';
import { parseNvidiaGpus } from './parseNvidiaGpus';
import { rocmSmiProbe } from './rocmSmiProbe';
import { createXpuSmiProbe } from './xpuSmiProbe';

describe('nvidia-smi', () => {
  const readGpu = async (row, processes = '') =>
    (await parseReply(nvidiaSmiProbe, formatGpuRow(row), processes)).gpus[0];

  test('reads a row, with memory in bytes', () => {
    expect(parseNvidiaGpus(formatGpuRow({ temperature: '41.50' }))).toMatchObject([
      {
        index: 0,
        name: 'NVIDIA H100 80GB HBM3',
        util: 97,
        memUsed: 40960 * MEBIBYTE,
        memTotal: 81920 * MEBIBYTE,
        tempC: 41.5,
        powerWatts: 612.4,
      },
    ]);
  });

  test('lists an idle GPU without processes as free', async () => {
    expect(isGpuFree(await readGpu({ util: 0, memory: '4, 81920' }))).toBe(true);
  });

  test.each([
    ['utilisation', { util: '[N/A]', memory: '4, 81920' }, { util: null }],
    ['memory', { util: 0, memory: '[N/A], [N/A]' }, { memUsed: null, memTotal: null }],
  ])('reads unreported %s as unknown and not free', async (_name, row, expected) => {
    const gpu = await readGpu(row);
    expect(gpu).toMatchObject(expected);
    expect(isGpuFree(gpu)).toBe(false);
  });

  test('shows the fault of one GPU and the readings of the others', () => {
    const fault = 'Unable to determine the device handle for GPU0000:07:00.0: Unknown Error\n';
    expect(parseNvidiaGpus(fault + formatGpuRow() + formatGpuRow({ index: 2 }))).toMatchObject([
      { index: 0, util: 97 },
      { index: 1, util: null, fault: 'Unknown Error' },
      { index: 2, util: 97 },
    ]);
  });

  test.each([
    [{ temperature: '[GPU requires reset]' }, 'GPU requires reset'],
    [{ util: '[GPU is lost]' }, 'GPU is lost'],
    [{ temperature: '[Unknown Error]' }, 'Unknown Error'],
    [{ temperature: '[N/A]' }, null],
  ])('reads the cells %j as the fault %s', async (row, expected) => {
    expect((await readGpu(row)).fault).toBe(expected);
  });

  test('does not list a faulted GPU as free', async () => {
    const gpu = await readGpu({ util: 0, memory: '4, 81920', temperature: '[GPU requires reset]' });
    expect(isGpuFree(gpu)).toBe(false);
  });

  test('names a driver mismatch', async () => {
    const result = {
      output: 'Failed to initialize NVML: Driver/library version mismatch',
      exitCode: 18,
    };
    await expect(parseReply(nvidiaSmiProbe, result, result)).rejects.toMatchObject({
      code: 'driverMismatch',
    });
  });

  test('keeps a process whose PID is not supported', async () => {
    const gpu = await readGpu({}, 'GPU-0, [Not Supported], 512, [Not Found]');
    expect(gpu.processes).toEqual([{ pid: null, name: null, memUsed: 512 * MEBIBYTE }]);
  });

  test.each([
    ['0x0000000000000001', []],
    ['0x0000000000000048', ['thermal']],
    ['0x0000000000000008', ['hardware']],
    ['[N/A]', []],
  ])('reads throttle bits %s', async (throttleBits, expected) => {
    expect((await readGpu({ throttleBits })).throttleReasons).toEqual(expected);
  });

  test('ignores arbitrary text between rows', () => {
    const property = fc.property(
      fc.string(),
      (text) => parseNvidiaGpus(`${text}\n${formatGpuRow()}`).length === 1,
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('amd-smi', () => {
  const createMetrics = (wrapValue) => [
    {
      gpu: 0,
      usage: { gfx_activity: wrapValue(42) },
      mem_usage: { used_vram: wrapValue(100), total_vram: wrapValue(8176) },
      temperature: { edge: 'N/A', hotspot: wrapValue(61) },
      power: 'N/A',
    },
  ];

  test.each([
    ['6 with bare numbers', createMetrics((value) => value)],
    ['7', { gpu_data: createMetrics((value) => ({ value })) }],
  ])('reads the shape of ROCm %s after advisory text', async (_version, document) => {
    const { gpus } = await parseReply(
      createAmdSmiProbe(null),
      '',
      '',
      `Advice\n${JSON.stringify(document)}`,
    );
    expect(gpus).toMatchObject([
      { util: 42, memUsed: 100 * MEBIBYTE, tempC: 61, powerWatts: null, processes: null },
    ]);
  });

  test('reads the keys of ROCm 6.0', async () => {
    const metrics = '[{"gpu":0,"usage":{"gfx_usage":42},"power":{"current_power":300}}]';
    const { gpus } = await parseReply(createAmdSmiProbe(null), '', '', metrics);
    expect(gpus).toMatchObject([{ util: 42, powerWatts: 300 }]);
  });

  test('skips a document about the CPUs', async () => {
    const documents = '[{"cpu":0}]\n[{"gpu":0,"bus":{"bdf":"0000:0c:00.0"}}]';
    const metrics = JSON.stringify(createMetrics((value) => value));
    const { gpus } = await parseReply(createAmdSmiProbe(null), documents, '', metrics);
    expect(gpus).toMatchObject([{ busId: '0000:0c:00.0' }]);
  });

  test('names missing permissions', async () => {
    const output =
      'Permission needed to access required GPU device node(s):\n[{"gpu":0,"usage":"N/A"}]';
    await expect(parseReply(createAmdSmiProbe(null), '', '', output)).rejects.toMatchObject({
      code: 'gpuPermissionDenied',
    });
  });
});

test('rocm-smi leaves processes unassigned on a host with two GPUs', async () => {
  const card = { 'GPU use (%)': '7', 'Card series': 'Instinct MI100' };
  const output = JSON.stringify({
    card0: card,
    card1: card,
    system: { PID42: 'python, 1, 2048, 0, 0' },
  });
  expect(await parseReply(rocmSmiProbe, output)).toMatchObject({
    gpus: [{ util: 7, processes: null }, { name: 'Instinct MI100' }],
    unassignedProcesses: [{ pid: 42, name: 'python', memUsed: 2048 }],
  });
});

test.each([
  ['ray::worker, 1, 1, 2048, 0, unknown', 'ray::worker 1'],
  ['unknown, 1, 2048, 0, 0', null],
])('reads the name in the rocm-smi process "%s"', async (entry, name) => {
  const output = JSON.stringify({ card0: {}, system: { PID42: entry } });
  const { gpus } = await parseReply(rocmSmiProbe, output);
  expect(gpus[0].processes).toEqual([{ pid: 42, name, memUsed: 2048 }]);
});

test('rocm-smi is asked for the power limit and the driver', () => {
  expect(rocmSmiProbe.commands[0]).toMatch(/--showmaxpower.*--showdriverversion/);
});

describe('xpu-smi', () => {
  const devices = '{"device_list":[{"device_id":0,"device_name":"Arc B580"}]}';
  const dump =
    'Timestamp, DeviceId, GPU Utilization (%), GPU Power (W), GPU Memory Utilization (%), GPU Memory Used (MiB)\n10:00:00.000,    0,     , 43.72, 25.00, 3000';
  const readGpus = async () => (await parseReply(createXpuSmiProbe(null), devices, '', dump)).gpus;

  test('reads columns by title', async () => {
    expect(await readGpus()).toMatchObject([
      { name: 'Arc B580', powerWatts: 43.72, memTotal: 12_000 * MEBIBYTE },
    ]);
  });

  test('reads the columns of version 2', async () => {
    const processes = 'PID Command Type DeviceID SHR (KiB) MEM (KiB) Cmp%\n7 my job C 0 0 2048 50';
    const table = 'Timestamp, DeviceId, utilization.gpu (%), temperature.gpu (C)\n10:00, 0, 50, 70';
    const { gpus } = await parseReply(createXpuSmiProbe(null), devices, processes, table);
    expect(gpus).toMatchObject([
      { util: 50, tempC: 70, processes: [{ pid: 7, name: 'my job', memUsed: 2 * MEBIBYTE }] },
    ]);
  });

  test('reads a blank cell as unknown', async () => {
    expect(await readGpus()).toMatchObject([{ util: null }]);
  });
});
