export interface ProgressBar {
  /** What the bar counts, such as "Epoch 3". */
  label: string | null;
  percent: number;
  /** As printed: "12600/20000", or "1.2k/20.0k" with tqdm's `unit_scale`. */
  step: string;
  elapsedSeconds: number | null;
  remainingSeconds: number | null;
}

// " 63%|██▌ | 126/200 [06:12<03:38, 1.2it/s]". A narrow pane truncates the line anywhere.
const TQDM_PATTERN =
  /(\d{1,3})%\|[^|]{0,400}\| *([\d.]+[kMG]?\/[\d.]+[kMG]?) \[(?:([\d:]+)<(?:([\d:]+)[,\]])?)?/g;
// Lightning with Rich: "Epoch 3/9 ━━━╺━━ 450/1000 0:01:10 • 0:01:25 6.4it/s".
const RICH_PATTERN = /^(\w[^━╸╺]{0,40}) [━╸╺][━╸╺ ]* (\d+)\/(\d+) +([\d:]+) • ([\d:]+)?/;
// Keras 3: "450/1875 ━━━━ 12s 8ms/step". Keras 2: "450/1875 [==>...] - ETA: 1:12".
const KERAS_PATTERN = /^ *(\d+)\/(\d+) (?:━+|\[[=>.]+\] -(?: ETA:)?) ([\d:]+)s?(?: |$)/;

/** Reads "SS", "MM:SS" or "H:MM:SS". */
function parseClock(text: string | undefined): number | null {
  return text?.split(':').reduce((seconds, part) => 60 * seconds + Number(part), 0) ?? null;
}

function createCounter(count = '', total = ''): Pick<ProgressBar, 'percent' | 'step'> {
  return {
    percent: Math.floor((100 * Number(count)) / Math.max(1, Number(total))),
    step: `${count}/${total}`,
  };
}

function parseTqdmBar(line: string): ProgressBar | null {
  // A bar that is wider than its pane is redrawn after its own start, so a line can hold several.
  const [, percent, step, elapsed, remaining] = [...line.matchAll(TQDM_PATTERN)].at(-1) ?? [];
  // A rate in bytes is a download, not the job's own work.
  if (!step || /B\/s[,\]]/.test(line)) return null;
  const description = line.slice(0, line.search(/\d{1,3}%\|/)).trim();
  return {
    label: description.replace(/:$/, '') || null,
    percent: Number(percent),
    step,
    elapsedSeconds: parseClock(elapsed),
    remainingSeconds: parseClock(remaining),
  };
}

function parseRichBar(line: string): ProgressBar | null {
  const [, label, count, total, elapsed, remaining] = RICH_PATTERN.exec(line) ?? [];
  if (!label) return null;
  return {
    label: label.trim(),
    ...createCounter(count, total),
    elapsedSeconds: parseClock(elapsed),
    remainingSeconds: parseClock(remaining),
  };
}

function parseKerasBar(line: string, epochLabel: string | null): ProgressBar | null {
  const [, count, total, time] = KERAS_PATTERN.exec(line) ?? [];
  if (!count) return null;
  return {
    // Keras always counts within one epoch, also when its heading has left the output.
    label: epochLabel ?? 'This epoch',
    ...createCounter(count, total),
    elapsedSeconds: null,
    // On the last step, Keras prints the time taken instead.
    remainingSeconds: count === total ? 0 : parseClock(time),
  };
}

/** `epochLabel` is the latest "Epoch 3/10" heading, which Keras prints on a line of its own. */
export function parseProgressBar(line: string, epochLabel: string | null): ProgressBar | null {
  return parseTqdmBar(line) ?? parseRichBar(line) ?? parseKerasBar(line, epochLabel);
}
