import { TICKS_PER_SECOND } from '../telemetry/processes/processStat';
import { listOutputSources, type GpuJob } from './groupJobs';
import { createJobName, getJobTitle } from './jobNames';
import { createJobRecord, type JobRecord } from './jobRecord';
import type { Machine } from './machineProbe';

// The uptime can be a moment older than the process. LXC reports the container's own uptime.
const START_TOLERANCE_MS = 5000;

export function getJobOrigin(
  { launcher }: GpuJob,
  { hostName, bootId }: Machine,
): JobRecord['origin'] {
  return { kind: 'process', hostName, bootId, pid: launcher.pid, startTime: launcher.startTime };
}

export function createRecordOfJob(job: GpuJob, machine: Machine, usedNames: string[]): JobRecord {
  return createJobRecord({
    origin: getJobOrigin(job, machine),
    name: createJobName(
      job.command,
      job.logFiles.map(({ path }) => path),
      usedNames,
    ),
    title: getJobTitle(job.command),
    user: job.launcher.user,
    isOwn: job.isOwn,
    seenAt: Date.now(),
  });
}

/** Copies what the GPU and /proc say about a running job into its record. */
export function syncJobRecord(record: JobRecord, job: GpuJob, machine: Machine): JobRecord {
  const startedAt =
    (machine.bootedAt ?? NaN) + (1000 * Number(job.launcher.startTime)) / TICKS_PER_SECOND;
  const sources = listOutputSources(job, 'path');
  return {
    ...record,
    isOwn: job.isOwn,
    startedAt:
      record.startedAt ??
      (startedAt < Date.now() + START_TOLERANCE_MS ? Math.round(startedAt) : null),
    gpuIndexes: job.gpuIndexes,
    pids: [...new Set([job.launcher.pid, ...job.pids])],
    peakMemUsed: Math.max(record.peakMemUsed ?? 0, job.memUsed ?? 0) || null,
    // A process that is exiting has already lost its descriptors and directory.
    directory: job.directory ?? record.directory,
    sources: sources.length > 0 || job.isOutputKnown ? sources : record.sources,
  };
}
