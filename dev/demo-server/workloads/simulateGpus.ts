import { spawn, type ChildProcess } from 'node:child_process';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';

import type { DemoHost } from '../demoHost';
import {
  getStateDirectory,
  getVaryingValue,
  installTool,
  writeStateFile,
  type Simulation,
} from './toolFiles';

export interface GpuJob {
  command: string;
  utilisation: number;
  memoryMebibytes: number;
}

export interface GpuFleet {
  name: string;
  memoryMebibytes: number;
  powerLimitWatts: number;
  /** By GPU index. Null leaves the GPU free. */
  jobs: (GpuJob | null)[];
}

const NVIDIA_SMI_SCRIPT = `case $* in
*--query-gpu*) exec cat "$state/gpus.csv";;
*--query-compute-apps*) exec cat "$state/compute-apps.csv";;
*) exec cat "$state/gpus.txt";;
esac`;

/** An idle process with the job's command line. It holds a stand-in for its GPU's device node. */
function startJobProcess(host: DemoHost, command: string, gpuIndex: number): ChildProcess {
  const deviceDirectory = path.join(getStateDirectory(host), 'dev');
  mkdirSync(deviceDirectory, { recursive: true });
  const device = openSync(path.join(deviceDirectory, `nvidia${gpuIndex}`), 'w');
  // The shell waits on stdin, so it also ends when this process does.
  const child = spawn('/bin/bash', {
    argv0: command,
    cwd: host.homeDirectory,
    env: host.environment,
    stdio: ['pipe', 'ignore', 'ignore', device],
  });
  closeSync(device);
  return child;
}

/** Installs `nvidia-smi`. A GPU becomes free when its job's process is killed. */
export function simulateGpus(host: DemoHost, fleet: GpuFleet): Simulation {
  const { name, memoryMebibytes, powerLimitWatts } = fleet;
  const processes = fleet.jobs.map(
    (job, index) => job && startJobProcess(host, job.command, index),
  );
  installTool(host, 'nvidia-smi', NVIDIA_SMI_SCRIPT);

  function sampleGpu(index: number) {
    const child = processes[index];
    const job = child?.exitCode === null && child.signalCode === null ? fleet.jobs[index] : null;
    const load = job ? getVaryingValue(job.utilisation, (104 - job.utilisation) / 2, index) : 0;
    const utilisation = Math.min(100, Math.round(load));
    const memoryUsed = job?.memoryMebibytes ?? 4;
    const temperature = Math.round(getVaryingValue(33 + 0.37 * (job?.utilisation ?? 0), 2, index));
    const power = powerLimitWatts * (0.1 + 0.0081 * utilisation);
    const uuid = `GPU-5e1f0c7${index.toString(16)}-83d2-4b6a-9c41-7a0d2e6f91b3`;
    const busId = `00000000:${(0x18 + 12 * index).toString(16).toUpperCase()}:00.0`;
    const throttleBits = `0x${(job ? (index === 1 ? '4' : '0') : '1').padStart(16, '0')}`;
    return {
      csvRow: [
        ...[index, uuid, busId, utilisation, Math.round(utilisation * 0.6)],
        ...[memoryUsed, memoryMebibytes, temperature, temperature + 6],
        ...[power.toFixed(2), powerLimitWatts.toFixed(2), '[N/A]', 'P0', 'Enabled', 'Disabled'],
        ...[throttleBits, '570.133.20', name],
      ].join(', '),
      processRows: job ? [`${uuid}, ${child?.pid}, ${memoryUsed - 12}, python`] : [],
      tableRow: `${index}  ${name}  ${temperature}C  ${`${memoryUsed}`.padStart(5)} / ${memoryMebibytes}MiB  ${`${utilisation}`.padStart(3)}%`,
    };
  }

  return {
    update() {
      const gpus = fleet.jobs.map((_job, index) => sampleGpu(index));
      writeStateFile(
        host,
        'gpus.csv',
        gpus.map(({ csvRow }) => csvRow),
      );
      writeStateFile(
        host,
        'compute-apps.csv',
        gpus.flatMap(({ processRows }) => processRows),
      );
      writeStateFile(host, 'gpus.txt', [
        'NVIDIA-SMI 570.133.20 (simulated)',
        ...gpus.map(({ tableRow }) => tableRow),
      ]);
    },
    stop: () => processes.forEach((child) => child?.kill('SIGKILL')),
  };
}
