import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createGpu } from '../telemetry/gpu/gpu';
import { createGpuTerminalRequest, KFD_NODES_DIRECTORY } from './createGpuTerminalRequest';
import { DEFAULT_GPU_FILTER, listGpuServers } from './listFreeGpus';

const createIdleGpu = (index, fields = {}) =>
  createGpu(index, { util: 0, memUsed: 0, memTotal: 80, processes: [], ...fields });

describe('listGpuServers', () => {
  function listIndexes(snapshots, filter = {}) {
    const profiles = Object.keys(snapshots).map((id) => ({ id }));
    const servers = listGpuServers(profiles, snapshots, { ...DEFAULT_GPU_FILTER, ...filter }, 0);
    return servers.map(({ profile, gpus }) => [profile.id, ...gpus.map(({ index }) => index)]);
  }
  const createSnapshot = (...gpus) => ({ seenAt: 0, gpus });

  test('sorts servers and their GPUs by free memory', () => {
    const small = createSnapshot(createIdleGpu(0, { memTotal: 24 }));
    const large = createSnapshot(createIdleGpu(0, { memTotal: 40 }), createIdleGpu(1));
    expect(listIndexes({ small, large })).toEqual([
      ['large', 1, 0],
      ['small', 0],
    ]);
  });

  test('puts an old reading after a recent one', () => {
    const old = { seenAt: -3_600_000, gpus: [createIdleGpu(0)] };
    const recent = createSnapshot(createIdleGpu(0, { memTotal: 24 }));
    expect(listIndexes({ old, recent })).toEqual([
      ['recent', 0],
      ['old', 0],
    ]);
  });

  test.each([{ util: null }, { memUsed: null }, { processes: null }, { processes: [42] }])(
    'leaves out a GPU with %j',
    (fields) => {
      expect(listIndexes({ server: createSnapshot(createIdleGpu(0, fields)) })).toEqual([
        ['server'],
      ]);
    },
  );

  test('applies the minimum memory to what a busy GPU has left', () => {
    const server = createSnapshot(
      createIdleGpu(0, { memUsed: 60 }),
      createIdleGpu(1, { memUsed: 30 }),
    );
    expect(listIndexes({ server }, { includesBusy: true, minFreeBytes: 40 })).toEqual([
      ['server', 1],
    ]);
  });
});

describe('createGpuTerminalRequest', () => {
  let directory;
  beforeEach(() => {
    directory = mkdtempSync(path.join(os.tmpdir(), 'tensorside-gpus-'));
    writeFileSync(path.join(directory, 'shell'), '#!/bin/sh\nenv\n', { mode: 0o755 });
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  function readShellEnvironment(tool, gpus) {
    const script = createGpuTerminalRequest(tool, gpus).script.replaceAll(
      KFD_NODES_DIRECTORY,
      directory,
    );
    const env = { PATH: process.env.PATH, SHELL: path.join(directory, 'shell') };
    return execFileSync('sh', ['-c', script], { env, encoding: 'utf8' }).split('\n');
  }

  function writeKfdNodes(...nodes) {
    nodes.forEach(([simdCount, locationId], index) => {
      mkdirSync(path.join(directory, `${index}`));
      const properties = `simd_count ${simdCount}\nlocation_id ${locationId}\ndomain 0\n`;
      writeFileSync(path.join(directory, `${index}/properties`), properties);
    });
  }

  test('selects NVIDIA GPUs by UUID, which stays text', () => {
    const gpus = [createGpu(6, { uuid: 'GPU-a' }), createGpu(7, { uuid: "$(echo b)'" })];
    expect(readShellEnvironment('nvidia-smi', gpus)).toContain(
      "CUDA_VISIBLE_DEVICES=GPU-a,$(echo b)'",
    );
  });

  test("selects an AMD GPU by its index in the kernel's topology", () => {
    writeKfdNodes([0, 0], [304, 0xc300], [304, 0x0500]);
    const gpus = [createGpu(0, { busId: '0000:05:00.0' })];
    expect(readShellEnvironment('amd-smi', gpus)).toContain('ROCR_VISIBLE_DEVICES=1');
  });

  test('starts no shell when an AMD GPU is not in the topology', () => {
    writeKfdNodes([304, 0xc300]);
    expect(() => readShellEnvironment('rocm-smi', [createGpu(0, {})])).toThrow('Command failed');
  });

  test('selects Intel GPUs by index', () => {
    expect(readShellEnvironment('xpu-smi', [createGpu(1, {})])).toContain('ZE_AFFINITY_MASK=1');
  });
});
