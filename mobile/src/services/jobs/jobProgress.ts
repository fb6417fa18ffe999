import { z } from 'zod';

const figureSchema = z.number().nullable();

/** Null means that the output does not say. */
export const jobProgressSchema = z.object({
  /** Counted over the whole run. */
  step: figureSchema,
  totalSteps: figureSchema,
  /** As printed, so it can start at 0. */
  epoch: figureSchema,
  totalEpochs: figureSchema,
  /** Of the whole run, from 0 to 1. */
  fraction: figureSchema,
  /** Of the current epoch. Set only when `fraction` is unknown. */
  epochFraction: figureSchema,
  stepsPerSecond: figureSchema,
  /** For the whole run. */
  remainingSeconds: figureSchema,
  /** The latest training loss. Null when `isLossNan`. */
  loss: figureSchema,
  /** Also true for an infinite loss. */
  isLossNan: z.boolean(),
});

export type JobProgress = z.infer<typeof jobProgressSchema>;

export const EMPTY_PROGRESS: JobProgress = {
  step: null,
  totalSteps: null,
  epoch: null,
  totalEpochs: null,
  fraction: null,
  epochFraction: null,
  stepsPerSecond: null,
  remainingSeconds: null,
  loss: null,
  isLossNan: false,
};

export function hasPosition({ step, epoch, fraction, epochFraction }: JobProgress): boolean {
  return (step ?? epoch ?? fraction ?? epochFraction) !== null;
}
