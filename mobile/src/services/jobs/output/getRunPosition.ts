import type { JobProgress } from '../jobProgress';

/** The latest step counter, from a bar or a line. */
export interface StepState {
  count: number | null;
  total: number | null;
  fraction: number | null;
  isPerEpoch: boolean;
  countPerSecond: number | null;
  remainingSeconds: number | null;
}

export interface EpochState {
  /** As printed. */
  count: number;
  total: number | null;
  /** The number of whole epochs before the current position. Null when that is uncertain. */
  completedCount: number | null;
}

type RunPosition = Omit<JobProgress, 'loss' | 'isLossNan'>;

/** Converts counters, which may restart in each epoch, to a position in the whole run. */
export function getRunPosition(step: StepState | null, epoch: EpochState | null): RunPosition {
  const { completedCount = null, total: totalEpochs = null } = epoch ?? {};
  const getFraction = (epochFraction: number) =>
    completedCount !== null && totalEpochs
      ? Math.min(1, (completedCount + epochFraction) / totalEpochs)
      : null;
  const position: RunPosition = {
    step: step?.count ?? null,
    totalSteps: step?.total ?? null,
    epoch: epoch?.count ?? null,
    totalEpochs,
    fraction: step?.fraction ?? getFraction(0),
    epochFraction: null,
    stepsPerSecond: step?.countPerSecond ?? null,
    remainingSeconds: step?.remainingSeconds ?? null,
  };
  if (!step?.isPerEpoch) return position;

  const { count, total, countPerSecond } = step;
  const runStep =
    completedCount !== null && count !== null && total ? completedCount * total + count : null;
  const totalSteps = total && totalEpochs ? total * totalEpochs : null;
  const fraction = getFraction(step.fraction ?? 0);
  return {
    ...position,
    step: runStep,
    totalSteps,
    fraction,
    epochFraction: fraction === null ? step.fraction : null,
    remainingSeconds:
      runStep !== null && totalSteps && countPerSecond
        ? Math.max(0, totalSteps - runStep) / countPerSecond
        : null,
  };
}
