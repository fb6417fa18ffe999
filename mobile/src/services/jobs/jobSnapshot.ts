import { z } from 'zod';

import { timestampSchema } from '../../types/profile';
import { requireOutput, type Probe } from '../telemetry/engine/probe';
import type { ProbeRunner } from '../telemetry/engine/ProbeRunner';
import { createProcessDetailsProbe } from '../telemetry/processes/processDetailsProbe';
import { shortenCommand } from './findJobRoot';
import { getJobId, type GpuJob } from './groupJobs';
import { parseJobOutput, type JobProgress } from './parseJobOutput';
import { createJobOutputProbe, getReadablePaneId } from './readJobProgress';

const trackedJobSchema = z.object({
  pid: z.number().int(),
  startTime: z.string(),
  title: z.string(),
  user: z.string(),
  gpuIndexes: z.array(z.number()),
  logPaths: z.array(z.string()),
  paneId: z.string().nullable(),
  seenAt: timestampSchema,
});

/** What ran on a server when the app last read it. */
export const jobSnapshotSchema = z.object({
  hostName: z.string(),
  bootId: z.string(),
  seenAt: timestampSchema,
  jobs: z.array(trackedJobSchema),
});

export type TrackedJob = z.infer<typeof trackedJobSchema>;
export type JobSnapshot = z.infer<typeof jobSnapshotSchema>;
export type MachineIdentity = Pick<JobSnapshot, 'hostName' | 'bootId'>;

/** `lastOutput` is what its log or pane shows now. The exit status is unknown. */
export type EndedJob = TrackedJob & { lastOutput: JobProgress | null };

export const machineIdentityProbe: Probe<MachineIdentity> = {
  name: 'machineIdentity',
  commands: ['uname -n', 'exec cat /proc/sys/kernel/random/boot_id'],
  parse: (hostName, bootId) => ({
    hostName: requireOutput(hostName).trim(),
    bootId: bootId.exitCode === 0 ? bootId.output.trim() : '',
  }),
};

/** The program and its script or module. Other arguments can hold secrets, and are not stored. */
export function getJobTitle(command: string): string {
  const programText = shortenCommand(command);
  const [title = ''] = /^python[\d.]* (-\w )*[\w./-]+|^\S*/.exec(programText) ?? [];
  return title.replace(/ \S*\//, ' ');
}

export function createTrackedJob(job: GpuJob, seenAt: number): TrackedJob {
  const { pid, startTime, user } = job.launcher;
  return {
    pid,
    startTime,
    user,
    title: getJobTitle(job.command),
    gpuIndexes: job.gpuIndexes,
    logPaths: job.logFiles.map(({ path }) => path),
    paneId: getReadablePaneId(job),
    seenAt,
  };
}

/** A job that has only released its GPU has not ended. */
export async function findEndedJobs(
  runner: ProbeRunner,
  jobs: TrackedJob[],
): Promise<TrackedJob[]> {
  if (jobs.length === 0) return [];
  const processes = await runner.runProbe(createProcessDetailsProbe(jobs.map(({ pid }) => pid)));
  // A zombie has no command line.
  const runningIds = processes.filter(({ command, name }) => command !== `[${name}]`).map(getJobId);
  return jobs.filter((job) => !runningIds.includes(getJobId(job)));
}

/** Skips a log or pane that one of `runningJobs` has taken over. */
export async function readLastOutputs(
  runner: ProbeRunner,
  endedJobs: TrackedJob[],
  runningJobs: TrackedJob[],
): Promise<EndedJob[]> {
  if (endedJobs.length === 0) return [];
  const usedNames = new Set(runningJobs.flatMap(({ logPaths, paneId }) => [...logPaths, paneId]));
  const sources = endedJobs.map(({ logPaths, paneId }) => ({
    logPaths: logPaths.filter((path) => !usedNames.has(path)),
    paneId: usedNames.has(paneId) ? null : paneId,
  }));
  const outputs = await runner.runProbe(createJobOutputProbe(sources, true)).catch(() => []);
  return endedJobs.map((job, index) => ({
    ...job,
    lastOutput: parseJobOutput(outputs[index] ?? '', null),
  }));
}
