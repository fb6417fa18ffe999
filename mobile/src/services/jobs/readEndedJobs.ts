import type { LogSource } from '../../types/logSource';
import type { ProbeRunner } from '../telemetry/engine/ProbeRunner';
import { createProcessDetailsProbe } from '../telemetry/processes/processDetailsProbe';
import { getJobId } from './groupJobs';
import { getScriptName } from './jobNames';
import { createJobOutputProbe, type JobOutput } from './jobOutputProbe';
import type { JobRecord, ProcessJobRecord } from './jobRecord';
import type { Machine } from './machineProbe';

export const NO_OUTPUT: JobOutput = { text: '', changedAt: null, exitStatus: null };

/** A job that has only released its GPU has not ended. */
export async function findEndedJobs(
  runner: ProbeRunner,
  jobs: ProcessJobRecord[],
): Promise<ProcessJobRecord[]> {
  if (jobs.length === 0) return [];
  const processes = await runner.runProbe(
    createProcessDetailsProbe(jobs.map(({ origin }) => origin.pid)),
  );
  // A zombie has no command line.
  const runningIds = processes.filter(({ command, name }) => command !== `[${name}]`).map(getJobId);
  return jobs.filter(({ origin }) => !runningIds.includes(getJobId(origin)));
}

/** Leaves out a log or pane that a later job has taken over. */
export function listRemainingSources(job: JobRecord, allJobs: JobRecord[]): LogSource[] {
  const usedSources = allJobs
    .filter(
      (other) =>
        other.id !== job.id &&
        other.origin.kind === job.origin.kind &&
        (other.startedAt ?? other.seenAt) > (job.startedAt ?? job.seenAt),
    )
    .flatMap(({ sources }) => sources.map((source) => JSON.stringify(source)));
  return job.sources.filter((source) => !usedSources.includes(JSON.stringify(source)));
}

export async function readFinalOutputs(
  runner: Pick<ProbeRunner, 'runProbe'>,
  jobs: JobRecord[],
  allJobs: JobRecord[],
  machine: Machine,
): Promise<JobOutput[]> {
  const requests = jobs.map((job) => ({
    // After a reboot, tmux and the kernel give the same ids to other panes and processes.
    sources: listRemainingSources(job, allJobs).filter(
      (source) =>
        job.origin.kind === 'slurm' ||
        job.origin.bootId === machine.bootId ||
        source.kind === 'container' ||
        (source.kind === 'file' && !source.path.startsWith('/proc/')),
    ),
    endedScript: getScriptName(job.title),
  }));
  if (requests.every(({ sources }) => sources.length === 0)) return jobs.map(() => NO_OUTPUT);
  return runner.runProbe(createJobOutputProbe(requests, machine.clockOffsetMs));
}
