import { createHash } from 'node:crypto';

import type { DemoHost } from '../demoHost';
import type { SimulatedJob } from './simulateJobs';
import { getVaryingValue, installTool, writeStateFile, type Simulation } from './toolFiles';

export interface GpuLoad {
  utilisation: number;
  memoryMebibytes: number;
}

export interface GpuConfiguration {
  name: string;
  memoryMebibytes: number;
  powerLimitWatts: number;
  /** By GPU index. Null leaves the GPU free. */
  loads: (GpuLoad | null)[];
  startJobs(host: DemoHost, hasCrash?: boolean): Promise<SimulatedJob[]>;
}

const NVIDIA_SMI_SCRIPT = `case $* in
*--query-gpu*) exec cat "$state/gpus.csv";;
*--query-compute-apps*) : >"$state/listed"; exec cat "$state/compute-apps.csv";;
*) exec cat "$state/gpus.txt";;
esac`;

// The app takes a job's age from the uptime. This makes the jobs as old as their progress.
const HEAD_SCRIPT = `[ "$*" = '-n 1 /proc/uptime' ] && exec awk '{ printf "%.2f", $1 + 22300 }' /proc/uptime
PATH=/usr/bin:/bin exec head "$@"`;

/** Installs `nvidia-smi`. A GPU becomes free when its job's process is killed. */
export async function simulateGpus(
  host: DemoHost,
  configuration: GpuConfiguration,
  hasCrash = false,
): Promise<Simulation> {
  const { name, memoryMebibytes, powerLimitWatts } = configuration;
  const jobs = await configuration.startJobs(host, hasCrash);
  installTool(host, 'nvidia-smi', NVIDIA_SMI_SCRIPT);
  installTool(host, 'head', HEAD_SCRIPT);

  // The app takes GPUs with one UUID for one GPU.
  const uuidSuffix = createHash('sha256').update(host.hostName).digest('hex').slice(0, 12);

  function sampleGpu(index: number) {
    const pids = jobs.flatMap((candidate) => candidate.getPid(index) ?? []);
    const job = pids.length === 0 ? null : configuration.loads[index];
    const load = job ? getVaryingValue(job.utilisation, (104 - job.utilisation) / 2, index) : 0;
    const utilisation = Math.min(100, Math.round(load));
    const memoryUsed = job?.memoryMebibytes ?? 4;
    const temperature = Math.round(getVaryingValue(33 + 0.37 * (job?.utilisation ?? 0), 2, index));
    const power = powerLimitWatts * (0.1 + 0.0081 * utilisation);
    const uuid = `GPU-5e1f0c7${index.toString(16)}-83d2-4b6a-9c41-${uuidSuffix}`;
    const busId = `00000000:${(0x18 + 12 * index).toString(16).toUpperCase()}:00.0`;
    const throttleBits = `0x${(job ? (index === 1 ? '4' : '0') : '1').padStart(16, '0')}`;
    return {
      csvRow: [
        ...[index, uuid, busId, utilisation, Math.round(utilisation * 0.6)],
        ...[memoryUsed, memoryMebibytes, temperature, temperature + 6],
        ...[power.toFixed(2), powerLimitWatts.toFixed(2), '[N/A]', 'P0', 'Enabled', 'Disabled'],
        ...[throttleBits, '570.133.20', name],
      ].join(', '),
      processRows: pids.map(
        (pid) => `${uuid}, ${pid}, ${Math.round((memoryUsed - 12) / pids.length)}, python`,
      ),
      tableRow: `${index}  ${name}  ${temperature}C  ${`${memoryUsed}`.padStart(5)} / ${memoryMebibytes}MiB  ${`${utilisation}`.padStart(3)}%`,
    };
  }

  return {
    update() {
      jobs.forEach((job) => job.update());
      const gpus = configuration.loads.map((_load, index) => sampleGpu(index));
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
    stop: () => jobs.forEach((job) => job.stop()),
  };
}
