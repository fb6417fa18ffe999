import type { JobProgress } from './jobProgress';
import { ErrorReader, type JobError } from './output/ErrorReader';
import { splitOutputLines } from './output/outputLines';
import { parseProgressBar, type ProgressBar } from './output/parseProgressBar';
import { ProgressReader } from './output/ProgressReader';

// A job's state is in the end of its output. Reading this many lines takes up to 70 ms without a JIT.
const MAX_LINE_COUNT = 600;
const LAST_LINE_COUNT = 6;
// The job's age is known only to within a sample.
const ELAPSED_TOLERANCE_SECONDS = 10;
// A program prints its results after its last step.
const MAX_LINES_AFTER_LAST_STEP = 30;

const COMPLETION_PATTERN =
  /train_runtime|`max_(epochs|steps)=\d+` reached|\b(training|run|evaluation) (is |has )?(complete|completed|finished|done)\b|\b(finished|done|completed) training\b|(^|INFO\W+)(all )?(done|finished)[.!]?$/i;

export interface JobSummary extends JobProgress {
  /** The exception or fatal signal that the output ends with. */
  errorType: string | null;
  error: JobError | null;
  /** True when the output shows that the work was completed. */
  isComplete: boolean;
  /** The steps between the last two reports. */
  stepInterval: number | null;
  /** With only the last redraw of a bar. */
  lastLines: string[];
}

export interface SummaryOptions {
  /** A bar that has run for longer is from a previous run, and so is everything before it. */
  runSeconds?: number | null;
  /** The run's total according to earlier output. */
  knownTotalSteps?: number | null;
}

interface OutputLine {
  line: string;
  bar: ProgressBar | null;
}

function isAtLastStep({ step, totalSteps, fraction }: JobProgress, stepInterval: number | null) {
  // A loop that counts from 0 prints its last report one step before its total.
  const isZeroBasedEnd = step !== null && step === (totalSteps ?? 0) - 1 && stepInterval !== null;
  return fraction === 1 || isZeroBasedEnd;
}

/** In a log that was appended to, the current run starts with its own first bar. */
function selectCurrentRun(lines: OutputLine[], runSeconds: number): OutputLine[] {
  const previousRunIndex = lines
    .map(({ bar }) => (bar?.elapsedSeconds ?? 0) > runSeconds + ELAPSED_TOLERANCE_SECONDS)
    .lastIndexOf(true);
  if (previousRunIndex < 0) return lines;
  const startIndex = lines.findIndex(({ bar }, index) => bar && index > previousRunIndex);
  return startIndex < 0 ? [] : lines.slice(startIndex);
}

/** Reads the end of a job's output. A figure is null when the text does not say. */
export function summarizeJobOutput(text: string, options: SummaryOptions = {}): JobSummary {
  const lines = selectCurrentRun(
    splitOutputLines(text, MAX_LINE_COUNT).map((line) => ({ line, bar: parseProgressBar(line) })),
    options.runSeconds ?? Infinity,
  );
  const reader = new ProgressReader(options.knownTotalSteps);
  const errors = new ErrorReader();
  let completionIndex = -Infinity;
  let hasCompletionMessage = false;
  lines.forEach(({ line, bar }, index) => {
    const message = bar ? bar.trailingText : line;
    const isError = message !== '' && errors.readLine(message, index === lines.length - 1);
    // A traceback quotes source code, and what follows it can repeat old values.
    if (isError && !bar) return;
    const { advanceCount } = reader;
    const hadError = errors.getError() !== null;
    if (hadError && !bar && !/loss|step|epoch|iter/i.test(line) && !COMPLETION_PATTERN.test(line))
      return;
    reader.readLine(line, bar && isError ? { ...bar, trailingText: '' } : bar);
    if (reader.advanceCount > advanceCount) {
      // tqdm prints its bar once more after a traceback, with the steps since its last redraw.
      const isClosingRedraw = bar !== null && index === lines.length - 1;
      if (!isError && !isClosingRedraw) errors.markSurvived();
      hasCompletionMessage = false;
      completionIndex = isAtLastStep(reader.getProgress(), reader.stepInterval) ? index : -Infinity;
    }
    if (COMPLETION_PATTERN.test(line)) {
      errors.markSurvived();
      hasCompletionMessage = true;
    }
  });

  const progress = reader.getProgress();
  const error = errors.getError();
  return {
    ...progress,
    error,
    errorType: error && error.type !== 'Signal' ? error.type : null,
    isComplete: hasCompletionMessage || lines.length - completionIndex <= MAX_LINES_AFTER_LAST_STEP,
    stepInterval: reader.stepInterval,
    lastLines: lines
      .filter(({ bar }, index) => !bar || bar.trailingText !== '' || index === lines.length - 1)
      .slice(-LAST_LINE_COUNT)
      .map(({ line }) => line),
  };
}
