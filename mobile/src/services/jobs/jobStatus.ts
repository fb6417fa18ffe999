import { isActive, type JobRecord, type JobState } from './jobRecord';

// Evaluations and checkpoints pause the output of a healthy job for a minute or two.
const MIN_STALL_SECONDS = 180;
const STALL_INTERVAL_COUNT = 10;
const STALL_PAUSE_COUNT = 2;
// Longer than two of the slowest readings.
const MAX_CURRENT_AGE_MS = 75_000;

export const JOB_STATE_LABELS: Record<JobState, string> = {
  running: 'Running',
  finished: 'Finished',
  crashed: 'Crashed',
  outOfMemory: 'Out of memory',
  stopped: 'Stopped',
  ended: 'Ended',
  waiting: 'Waiting',
  failed: 'Failed',
  timedOut: 'Out of time',
  preempted: 'Preempted',
  nodeFailed: 'Node failed',
  cancelled: 'Cancelled',
};

export function hasFailed({ state }: JobRecord): boolean {
  return ['crashed', 'outOfMemory', 'failed', 'timedOut', 'preempted', 'nodeFailed'].includes(
    state,
  );
}

/** False for a Slurm job that has not started and for a whole array, which have no output. */
export function hasOwnRun({ slurm, startedAt }: JobRecord): boolean {
  return !slurm || (startedAt !== null && slurm.taskCounts === null);
}

/** How long a job had been silent when last seen, if that is far longer than its usual interval. */
export function getStallSeconds(job: JobRecord): number | null {
  const { outputAt, outputIntervalSeconds, seenAt } = job;
  if (job.state !== 'running' || outputAt === null || outputIntervalSeconds === null) return null;
  const seconds = (seenAt - outputAt) / 1000;
  return seconds >
    Math.max(
      MIN_STALL_SECONDS,
      STALL_INTERVAL_COUNT * outputIntervalSeconds,
      STALL_PAUSE_COUNT * job.longestPauseSeconds,
    )
    ? seconds
    : null;
}

/** True when the figures of a running job are not current, and must show their age. */
export function isReadingStale(job: JobRecord, isConnected: boolean, now: number): boolean {
  return isActive(job) && (!isConnected || now - job.seenAt > MAX_CURRENT_AGE_MS);
}

/** When the whole run is expected to finish. */
export function getFinishTime(job: JobRecord): number | null {
  const { progressAt, progress, errorType } = job;
  if (progressAt === null || !progress.remainingSeconds || errorType !== null) return null;
  return getStallSeconds(job) === null ? progressAt + 1000 * progress.remainingSeconds : null;
}

/** Running jobs first, then waiting ones, then the most recent. */
export function compareJobs(first: JobRecord, second: JobRecord): number {
  const getTime = ({ endedAt, startedAt }: JobRecord) => endedAt ?? startedAt ?? 0;
  if (isActive(first) !== isActive(second)) return isActive(first) ? -1 : 1;
  const countWaiting = ({ state }: JobRecord) => Number(state === 'waiting');
  const countFigures = ({ progress }: JobRecord) =>
    Number(progress.loss !== null) + Number(progress.step !== null);
  return (
    countWaiting(first) - countWaiting(second) ||
    (isActive(first) ? countFigures(second) - countFigures(first) : 0) ||
    getTime(second) - getTime(first)
  );
}

/** "sft-7b on train-01: Crashed (KeyError)". */
export function describeJobEnd({ name, state, errorType }: JobRecord, serverName: string): string {
  const cause =
    (state === 'crashed' || state === 'failed') && errorType !== null ? ` (${errorType})` : '';
  return `${name} on ${serverName}: ${JOB_STATE_LABELS[state]}${cause}`;
}
