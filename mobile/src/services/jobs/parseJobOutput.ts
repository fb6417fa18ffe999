import { parseProgressBar, type ProgressBar } from './parseProgressBar';

export interface JobProgress {
  bar: ProgressBar | null;
  /** As printed. */
  loss: string | null;
  isLossNan: boolean;
  isOutOfMemory: boolean;
}

const CONTROL_PATTERN = /\x1b\[[\d;?]*[A-Za-z]|\x08+/g;
// "(env) ml@host:~$ ", "[ml@host dir]$ ", "ml@host ~> ", "bash-5.2$ ", "$ " or "❯ ".
const PROMPT_PATTERN =
  /^(\(\S+\) )?(\[?[\w.-]+@[\w.-]+[^$#%>]{0,200}[$#%>]|(\w*sh-[\d.]+)?\$|\w*sh-[\d.]+#|[❯➜])( |$)/;
const OUT_OF_MEMORY_PATTERN =
  /(CUDA|HIP|XPU)( error:)? out of memory|CUDA_ERROR_OUT_OF_MEMORY|OOM when allocating tensor|RESOURCE_EXHAUSTED: Out of memory/;
// "loss=1.8", "'loss': 1.8", "train_loss: 1.8" and "train/loss_step=nan", but not "val_loss=1.8".
const LOSS_PATTERN =
  /(?:^|[ ,{'"[])(?:train(?:ing)?[_/])?loss(?:_step)?['"]? ?[:=] ?['"]?(-?(?:nan|inf|\d+(?:\.\d+)?(?:e[-+]?\d+)?))/gi;
const VALIDATION_LOSS_PATTERN = /\b(val|valid|validation|eval|test) loss/gi;
// The job's age is known only to within a sample.
const ELAPSED_TOLERANCE_SECONDS = 10;

function splitOutputLines(output: string): string[] {
  return output
    .replace(CONTROL_PATTERN, '')
    .split(/[\r\n]/)
    .filter((line) => line.trim() !== '');
}

/** The output of the last command in a pane. For an ended job, the prompts after it are skipped. */
export function selectCommandOutput(paneText: string, hasEnded: boolean): string {
  const lines = splitOutputLines(paneText);
  const promptFlags = lines.map((line) => PROMPT_PATTERN.test(line));
  const endIndex = hasEnded ? promptFlags.lastIndexOf(false) + 1 : lines.length;
  const startIndex = promptFlags.slice(0, endIndex).lastIndexOf(true) + 1;
  return lines.slice(startIndex, endIndex).join('\n');
}

function parseLoss(line: string): string | undefined {
  // A tqdm line without its closing bracket was truncated, possibly inside the number.
  if (line.includes('%|') && !line.trimEnd().endsWith(']') && !line.includes('{')) return undefined;
  return [...line.replace(VALIDATION_LOSS_PATTERN, '').matchAll(LOSS_PATTERN)].at(-1)?.[1];
}

/** Of nested bars, such as training and its evaluation, the outer one has run longest. */
function selectBar(bars: ProgressBar[]): ProgressBar | undefined {
  // A label changes between redraws, so the total identifies a bar.
  return [...new Map(bars.map((bar) => [bar.step.split('/')[1], bar])).values()]
    .filter(({ percent }) => percent < 100)
    .sort((first, second) => (first.elapsedSeconds ?? 0) - (second.elapsedSeconds ?? 0))
    .at(-1);
}

/**
 * Reads the end of a job's output. Null when nothing in it is recognised. A bar that has run for
 * longer than `runSeconds` is from a previous run, and so is everything before it.
 */
export function parseJobOutput(output: string, runSeconds: number | null): JobProgress | null {
  const maxElapsedSeconds = (runSeconds ?? Infinity) + ELAPSED_TOLERANCE_SECONDS;
  let bars: ProgressBar[] = [];
  let lastLineBar: ProgressBar | null = null;
  let epochLabel: string | null = null;
  let loss: string | null = null;
  let isOutOfMemory = false;
  let isPreviousRun = false;

  for (const line of splitOutputLines(output)) {
    epochLabel = /^Epoch \d+\/\d+$/.exec(line.trim())?.[0] ?? epochLabel;
    lastLineBar = parseProgressBar(line, epochLabel);
    if (lastLineBar) isPreviousRun = (lastLineBar.elapsedSeconds ?? 0) > maxElapsedSeconds;
    if (isPreviousRun) {
      [bars, lastLineBar, loss, isOutOfMemory] = [[], null, null, false];
      continue;
    }
    if (lastLineBar) {
      // tqdm prints its bar once more after a traceback. Only a new step shows a recovery.
      if (bars.length > 0 && lastLineBar.step !== bars.at(-1)?.step) isOutOfMemory = false;
      bars.push(lastLineBar);
    }
    loss = parseLoss(line) ?? loss;
    isOutOfMemory ||= OUT_OF_MEMORY_PATTERN.test(line);
  }

  // A finished bar that other output follows, such as a server's model loading, is history.
  const bar = selectBar(bars) ?? lastLineBar;
  if (!bar && loss === null && !isOutOfMemory) return null;
  return { bar, loss, isLossNan: /nan/i.test(loss ?? ''), isOutOfMemory };
}
