import { encodeEventRecord } from './encodeEvents';

const BAR_WIDTH = 3;
const SECONDS_PER_PROMPT = 2.4;
const PROMPT_COUNT = 1400;
const TOTAL_STEP_COUNT = 20_000;
const RESUMED_STEP = 12_600;
const SECONDS_PER_STEP = 1.77;

function formatClock(seconds: number): string {
  return new Date(seconds * 1000)
    .toISOString()
    .slice(11, 19)
    .replace(/^00:|^0/, '');
}

function formatTqdmBar(
  count: number,
  total: number,
  seconds: number,
  secondsPerItem: number,
): string {
  const bar = '█'.repeat(Math.round((BAR_WIDTH * count) / total)).padEnd(BAR_WIDTH);
  const percent = String(Math.round((100 * count) / total)).padStart(3);
  return `${percent}%|${bar}| ${count}/${total} [${formatClock(seconds)}<${formatClock((total - count) * secondsPerItem)}, ${secondsPerItem.toFixed(2)}s/it]`;
}

export const STALLED_OUTPUT = `Reading shards from /data/tokens\n\r${formatTqdmBar(30, 1000, 45, 1.5)}`;

export const EVALUATION_TRACEBACK = `
Traceback (most recent call last):
  File "eval.py", line 88, in <module>
    rows = load_split(args.suite)
  File "data.py", line 31, in load_split
    return open(path).readlines()
FileNotFoundError: [Errno 2] No such file or directory: 'data/mmlu/dev'
`;

export function formatEvaluationOutput(seconds: number): string {
  const count = Math.min(PROMPT_COUNT, 210 + Math.floor(seconds / SECONDS_PER_PROMPT));
  return `\rmmlu: ${formatTqdmBar(count, PROMPT_COUNT, seconds, SECONDS_PER_PROMPT)}`;
}

export function getTrainingStep(seconds: number): number {
  return Math.min(TOTAL_STEP_COUNT, RESUMED_STEP + Math.floor(seconds / SECONDS_PER_STEP));
}

function getMeanLoss(step: number): number {
  return 1.76 + 2.2 * Math.exp(-step / 3000);
}

function getLoss(step: number): number {
  return getMeanLoss(step) + 0.1 * Math.sin(step * step) * Math.sin(step);
}

/** The TensorBoard records of the steps after `previousStep`, up to `lastStep`. */
export function encodeTrainingEvents(previousStep: number, lastStep: number): Buffer {
  const records: Buffer[] = [];
  for (let step = previousStep + 1; step <= lastStep; step += 1) {
    if (step % 1500 === 0)
      records.push(encodeEventRecord(step, 'eval/loss', getMeanLoss(step) + 0.13));
    if (step % 20 !== 0) continue;
    records.push(
      encodeEventRecord(step, 'train/loss', getLoss(step)),
      encodeEventRecord(step, 'train/learning_rate', 3e-4 * (1 - step / TOTAL_STEP_COUNT)),
      encodeEventRecord(step, 'train/grad_norm', getLoss(step + 1) / 3),
    );
  }
  return Buffer.concat(records);
}

/** A run that resumed from a checkpoint `seconds` ago, as the Transformers Trainer prints it. */
export function formatTrainingOutput(seconds: number): string {
  const step = getTrainingStep(seconds);
  const isLoggingDue = Math.floor(seconds) % 5 === 0;
  const logLine = `\r\x1b[K{'loss': ${getLoss(step).toFixed(3)}, 'learning_rate': 0.00011}\n`;
  return `${isLoggingDue ? logLine : ''}\r${formatTqdmBar(step, TOTAL_STEP_COUNT, seconds, SECONDS_PER_STEP)}`;
}

/** How long the cluster's training job has run when the demo starts. */
export const PRETRAINING_SECONDS = 5 * 3600;
const PRETRAINING_SECONDS_PER_STEP = 2.53;

/** The redraws of a run of 14 hours between two of its moments, one in every ten steps. */
export function formatPretrainingOutput(previousSeconds: number, seconds: number): string {
  const getReportCount = (time: number) => Math.floor(time / PRETRAINING_SECONDS_PER_STEP / 10);
  const previousCount = getReportCount(previousSeconds);
  return Array.from({ length: getReportCount(seconds) - previousCount }, (_value, index) => {
    const step = 10 * (previousCount + index + 1);
    const bar = formatTqdmBar(
      step,
      TOTAL_STEP_COUNT,
      step * PRETRAINING_SECONDS_PER_STEP,
      PRETRAINING_SECONDS_PER_STEP,
    );
    return `\r${bar.slice(0, -1)}, loss=${getLoss(step).toFixed(3)}]`;
  }).join('');
}
