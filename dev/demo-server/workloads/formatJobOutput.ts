const BAR_WIDTH = 6;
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

/** Without the rate, so that the line fits a phone. */
function formatTqdmBar(
  count: number,
  total: number,
  seconds: number,
  remainingSeconds: number,
): string {
  const bar = '█'.repeat(Math.round((BAR_WIDTH * count) / total)).padEnd(BAR_WIDTH);
  const percent = String(Math.round((100 * count) / total)).padStart(3);
  return `${percent}%|${bar}| ${count}/${total} [${formatClock(seconds)}<${formatClock(remainingSeconds)}]`;
}

export function formatEvaluationOutput(
  suite: string,
  seconds: number,
  totalSeconds: number,
): string {
  const count = Math.floor((PROMPT_COUNT * seconds) / totalSeconds);
  return `\r${suite}: ${formatTqdmBar(count, PROMPT_COUNT, seconds, totalSeconds - seconds)}`;
}

/** A run that resumed from a checkpoint `seconds` ago, as the Transformers Trainer prints it. */
export function formatTrainingOutput(seconds: number): string {
  const step = Math.min(TOTAL_STEP_COUNT, RESUMED_STEP + Math.floor(seconds / SECONDS_PER_STEP));
  const loss = (1.82 - seconds / 1e5 + 0.01 * Math.sin(step)).toFixed(3);
  const remainingSeconds = (TOTAL_STEP_COUNT - step) * SECONDS_PER_STEP;
  const bar = formatTqdmBar(step, TOTAL_STEP_COUNT, seconds, remainingSeconds);
  const isLoggingDue = Math.floor(seconds) % 10 === 0;
  const logLine = `\r\x1b[K{'loss': ${loss}, 'learning_rate': 0.00011}\n`;
  return `${isLoggingDue ? logLine : ''}\r${bar}`;
}
