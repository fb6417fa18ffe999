import type { JobOutput } from './jobOutputProbe';
import { hasPosition, type JobProgress } from './jobProgress';
import type { JobRecord, JobState } from './jobRecord';
import type { JobSummary } from './summarizeJobOutput';

// File times have a resolution of one second.
const MIN_SPEED_SPAN_SECONDS = 4;
// Over this time, a measured speed also includes evaluations and checkpoints, unlike a printed one.
const RELIABLE_SPEED_SPAN_SECONDS = 300;
// A longer gap between two readings can hide any number of outputs.
const MAX_CONTINUOUS_GAP_MS = 75_000;
const SIGNAL_EXIT_CODES = [130, 137, 143];

function selectProgress(summary: JobSummary): JobProgress {
  const { step, totalSteps, epoch, totalEpochs, fraction, epochFraction } = summary;
  const { stepsPerSecond, remainingSeconds, loss, isLossNan } = summary;
  return {
    ...{ step, totalSteps, epoch, totalEpochs, fraction, epochFraction },
    ...{ stepsPerSecond, remainingSeconds, loss, isLossNan },
  };
}

function getSpeed(
  value: number | null,
  originValue: number | null,
  seconds: number,
): number | null {
  const increase = (value ?? NaN) - (originValue ?? NaN);
  return increase > 0 && seconds >= MIN_SPEED_SPAN_SECONDS ? increase / seconds : null;
}

/** Adds the speed and time left that the output does not print, from the job's earlier position. */
function measureSpeed(job: JobRecord, progress: JobProgress, outputAt: number): Partial<JobRecord> {
  const { step, fraction, totalSteps } = progress;
  const previous = job.progress;
  const hasMoved = step !== previous.step || fraction !== previous.fraction;
  const progressAt = hasMoved ? outputAt : (job.progressAt ?? outputAt);
  const hasRestarted =
    totalSteps !== previous.totalSteps ||
    (fraction ?? step ?? 0) < (previous.fraction ?? previous.step ?? 0);
  const isOriginUsable = !hasRestarted && hasPosition(previous);
  const speedOrigin = (isOriginUsable && job.speedOrigin) || { time: progressAt, step, fraction };

  const seconds = (progressAt - speedOrigin.time) / 1000;
  const fractionPerSecond = getSpeed(fraction, speedOrigin.fraction, seconds);
  const measuredRemaining = fractionPerSecond && (1 - (fraction ?? 0)) / fractionPerSecond;
  const prefersMeasured = progress.totalEpochs !== null && seconds >= RELIABLE_SPEED_SPAN_SECONDS;
  return {
    progressAt,
    speedOrigin,
    progress: {
      ...progress,
      stepsPerSecond: progress.stepsPerSecond ?? getSpeed(step, speedOrigin.step, seconds),
      remainingSeconds:
        (prefersMeasured ? measuredRemaining : null) ??
        progress.remainingSeconds ??
        measuredRemaining,
    },
  };
}

function estimateOutputInterval(
  { progress, startedAt }: JobRecord,
  stepInterval: number | null,
  outputAt: number,
): number | null {
  const { step, epoch, stepsPerSecond } = progress;
  if (!hasPosition(progress)) return null;
  if (stepsPerSecond) return (stepInterval ?? 1) / stepsPerSecond;
  const reportCount = step === null ? epoch : step / (stepInterval ?? step);
  return (outputAt - (startedAt ?? outputAt)) / 1000 / (reportCount || 1);
}

/** The record of a running job after a reading of its output, which last changed at `outputAt`. */
export function applyRunningOutput(
  job: JobRecord,
  summary: JobSummary,
  outputAt: number,
  now: number,
): JobRecord {
  if (job.isProgressFromMetrics && !hasPosition(summary)) return { ...job, outputAt };
  const progress = selectProgress(summary);
  // The last loss can be further back than the part of the output that is read.
  const hasLoss = progress.loss !== null || progress.isLossNan || !hasPosition(progress);
  const { loss, isLossNan } = hasLoss ? progress : job.progress;
  const measuredJob = { ...job, ...measureSpeed(job, { ...progress, loss, isLossNan }, outputAt) };
  const isContinuous = now - job.seenAt < MAX_CONTINUOUS_GAP_MS;
  const pauseSeconds = isContinuous ? (outputAt - (job.outputAt ?? outputAt)) / 1000 : 0;
  return {
    ...measuredJob,
    isProgressFromMetrics: false,
    outputAt,
    outputIntervalSeconds: estimateOutputInterval(measuredJob, summary.stepInterval, outputAt),
    longestPauseSeconds: Math.max(job.longestPauseSeconds, pauseSeconds),
    errorType: summary.error?.kind === 'outOfMemory' ? summary.errorType : null,
  };
}

function getEndState(
  job: JobRecord,
  { error, isComplete }: JobSummary,
  { exitStatus }: JobOutput,
): JobState {
  if (exitStatus?.isOomKilled) return 'outOfMemory';
  if (job.endCause === 'killedInApp') return 'stopped';
  if (exitStatus?.code === 0) return 'finished';
  if (error) return error.kind;
  if (exitStatus) return SIGNAL_EXIT_CODES.includes(exitStatus.code) ? 'stopped' : 'crashed';
  if (isComplete) return 'finished';
  return job.endCause === 'reboot' ? 'stopped' : 'ended';
}

/** The record of a job whose process has gone. */
export function applyFinalOutput(
  job: JobRecord,
  summary: JobSummary,
  output: JobOutput,
  now: number,
): JobRecord {
  const state = getEndState(job, summary, output);
  const progress = hasPosition(summary) ? selectProgress(summary) : job.progress;
  const wasWatched = now - job.seenAt < MAX_CONTINUOUS_GAP_MS;
  // A pane also changes when the user types, so only a file tells when an unseen job ended.
  const isFileOnly = job.sources.every(({ kind }) => kind === 'file');
  const lastOutputAt = (isFileOnly ? output.changedAt : null) ?? now;
  return {
    ...job,
    state,
    endedAt: wasWatched ? now : Math.min(now, Math.max(job.seenAt, lastOutputAt)),
    errorType: state === 'crashed' || state === 'outOfMemory' ? summary.errorType : null,
    progress: { ...progress, remainingSeconds: null },
  };
}

/** Adds its last output to a job whose end Slurm has reported. Slurm cannot see a full GPU. */
export function applySlurmOutput(job: JobRecord, summary: JobSummary): JobRecord {
  const progress = hasPosition(summary) ? selectProgress(summary) : job.progress;
  const isFailure = job.state === 'failed' || job.state === 'outOfMemory';
  return {
    ...job,
    state: isFailure && summary.error?.kind === 'outOfMemory' ? 'outOfMemory' : job.state,
    errorType: isFailure ? summary.errorType : null,
    progress: { ...progress, remainingSeconds: null },
  };
}
