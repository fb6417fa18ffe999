import { formatCount, formatDuration } from '../formatValues';
import type { JobRecord, SlurmDetails, TaskCounts } from '../jobs/jobRecord';
import { getFinishTime } from '../jobs/jobStatus';
import { formatNumber, joinLabels } from '../telemetry/formatReadings';
import { formatGpuModel } from './parseGres';

// An estimate that is this close to the limit says nothing.
const MIN_OVERRUN_MS = 60_000;

/** The first pattern that matches the state and the reason applies. */
const WAIT_REASONS: [pattern: RegExp, text: string][] = [
  [/^(SUSPENDED|STOPPED)/, 'Suspended'],
  [/^CONFIGURING/, 'Its nodes are starting'],
  [/Priority/, 'Others are ahead in the queue'],
  [/ Resources/, 'Waiting for nodes to become free'],
  [/DependencyNeverSatisfied/, 'Will never start: a job that it needs has failed'],
  [/Dependency/, 'Waiting for another job'],
  [/JobHeldUser/, 'Held by you'],
  [/JobHeldAdmin/, 'Held by an administrator'],
  [/requeued.held|JobHoldMaxRequeue/i, 'Held after a failed start'],
  [/BeginTime/, 'Waiting for its start time'],
  [/JobArrayTaskLimit/, 'The array’s limit of running tasks is reached'],
  [/maintenance/i, 'Its nodes are reserved for maintenance'],
  [/ReqNodeNotAvail|NodeDown|Nodes required/, 'Nodes that it needs are down or reserved'],
  [/Reservation/, 'Waiting for its reservation'],
  [/PartitionTimeLimit|MaxWall/, 'Asks for more time than is allowed'],
  [/Partition(Down|Inactive)/, 'Its partition is closed'],
  [/Partition(NodeLimit|Config)|BadConstraints|PerJob|QOSMin/, 'Its request cannot be met'],
  [/Invalid(Account|QOS)|NotAllowed/, 'Its account or QOS is not allowed'],
  [/(QOS|Assoc).*Minutes/, 'Your compute budget is used up'],
  [/QOS|Assoc|PerAccount/, 'You or your group are at a usage limit'],
  [/Licenses/, 'Waiting for a licence'],
];

export function describeWaitReason({
  slurmState,
  reason,
}: Pick<SlurmDetails, 'slurmState' | 'reason'>): string {
  const text = WAIT_REASONS.find(([pattern]) => pattern.test(`${slurmState} ${reason}`))?.[1];
  return text ?? (reason === '' ? 'Not yet considered by the scheduler' : `Slurm says: ${reason}`);
}

/** "8 A100" or "2 GPUs". */
export function formatJobGpus({ gpuCount, gpuModel }: SlurmDetails): string | null {
  if (gpuCount === 0) return null;
  return gpuModel ? `${gpuCount}\u00a0${formatGpuModel(gpuModel)}` : formatCount(gpuCount, 'GPU');
}

/** "48190 · gpu[07-08] · 8 A100". */
export function describeAllocation({ origin, slurm, endedAt }: JobRecord): string {
  if (origin.kind !== 'slurm' || !slurm) return '';
  const arraySize = slurm.taskCounts && `array of ${formatNumber(slurm.taskCounts.total)}`;
  if (endedAt !== null) return joinLabels(origin.jobId, arraySize);
  return joinLabels(origin.jobId, arraySize ?? slurm.nodeList, formatJobGpus(slurm));
}

/** "2 running · 5 waiting · 1 failed". */
export function describeTaskCounts(counts: TaskCounts): string {
  const states = ['running', 'waiting', 'failed', 'finished', 'cancelled'] as const;
  const unknownCount = states.reduce((count, state) => count - counts[state], counts.total);
  return joinLabels(
    ...states.map((state) => counts[state] > 0 && `${formatNumber(counts[state])} ${state}`),
    unknownCount > 0 && `${formatNumber(unknownCount)} ended`,
  );
}

/** Null unless the run is expected to finish after its time limit. */
export function describeOverrun(job: JobRecord): string | null {
  const overrunMs = (getFinishTime(job) ?? -Infinity) - (job.slurm?.limitAt ?? Infinity);
  if (job.state !== 'running' || overrunMs < MIN_OVERRUN_MS) return null;
  return `Time limit comes ${formatDuration(overrunMs / 1000)
    .split(' ', 2)
    .join(' ')} before the end`;
}

function describeEndCause({ state }: JobRecord, { exitCode, signal }: SlurmDetails): string {
  switch (state) {
    case 'finished':
      return 'Finished';
    case 'outOfMemory':
      return 'Ran out of memory';
    case 'timedOut':
      return 'Reached its time limit';
    case 'preempted':
      return 'Gave way to another job';
    case 'nodeFailed':
      return 'Lost a node';
    case 'cancelled':
      return 'Cancelled';
    default:
      if (signal !== 0) return `Killed by signal ${signal}`;
      return exitCode === 0 ? 'Failed' : `Exit code ${exitCode}`;
  }
}

/** "Ran out of memory after 41 min". */
export function describeSlurmEnd(job: JobRecord, slurm: SlurmDetails): string {
  const { state, startedAt, endedAt } = job;
  if (slurm.taskCounts) return describeTaskCounts(slurm.taskCounts);
  if (state === 'ended') return 'Slurm no longer says how it ended';
  const time =
    startedAt === null
      ? 'before it started'
      : `after ${formatDuration(((endedAt ?? startedAt) - startedAt) / 1000)}`;
  return `${describeEndCause(job, slurm)} ${time}`;
}
