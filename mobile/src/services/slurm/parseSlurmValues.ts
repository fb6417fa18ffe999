const MISSING_VALUES = new Set(['N/A', 'n/a', '(null)', 'None', 'None assigned', 'Unknown']);

/** Empty for each of Slurm's words for a missing value. */
export function parseText(text = ''): string {
  return MISSING_VALUES.has(text) ? '' : text;
}

/** Reads "[DAYS-][HOURS:]MINUTES:SECONDS". Null for "UNLIMITED" and any other word. */
export function parseDurationSeconds(text = ''): number | null {
  const match = /^(?:(\d+)-)?(?:(\d+):)?(\d+):(\d+)$/.exec(text);
  if (!match) return null;
  const [, days = 0, hours = 0, minutes, seconds] = match;
  return ((Number(days) * 24 + Number(hours)) * 60 + Number(minutes)) * 60 + Number(seconds);
}

/** Converts Unix seconds on the server's clock to a time on the device's. */
export function parseTime(text: string | undefined, clockOffsetMs: number): number | null {
  return Number(text) > 0 ? Math.round(1000 * Number(text) + clockOffsetMs) : null;
}

/** Reads "CODE:SIGNAL", and the wait status that older versions of squeue print. */
export function parseExitStatus(text = ''): { exitCode: number; signal: number } {
  const [code = 0, signal] = text.split(':').map((part) => Number(part) || 0);
  return signal === undefined
    ? { exitCode: (code >> 8) & 0xff, signal: code & 0x7f }
    : { exitCode: code, signal };
}

interface TaskRange {
  first: number;
  last: number;
  step: number;
}

/** Reads the indexes of array tasks, such as "4,6-8" or "1-99:2". */
export function parseTaskRanges(taskIds: string): TaskRange[] {
  return taskIds.split(',').flatMap((range) => {
    const [, first, last = first, step = 1] = /^(\d+)(?:-(\d+)(?::(\d+))?)?$/.exec(range) ?? [];
    return first ? { first: Number(first), last: Number(last), step: Number(step) } : [];
  });
}

/** True when `taskIds` is a list or a range, rather than one index. */
export function isTaskList(taskIds: string): boolean {
  return isNaN(Number(taskIds));
}

export function countTasks(taskIds: string): number {
  if (!isTaskList(taskIds)) return 1;
  return parseTaskRanges(taskIds).reduce(
    (sum, { first, last, step }) => sum + Math.floor((last - first) / step) + 1,
    0,
  );
}

export function includesTask(taskIds: string, index: number): boolean {
  return parseTaskRanges(taskIds).some(
    ({ first, last, step }) => index >= first && index <= last && (index - first) % step === 0,
  );
}

/** `taskIds` without `sortedIndexes`. Empty when no task is left. */
export function excludeTasks(taskIds: string, sortedIndexes: number[]): string {
  const ranges: string[] = [];
  let position = 0;
  for (const { first, last, step } of parseTaskRanges(taskIds)) {
    let start = first;
    for (; (sortedIndexes[position] ?? Infinity) <= last; position += 1) {
      const index = sortedIndexes[position] ?? 0;
      if (index < start || (index - first) % step !== 0) continue;
      if (index > start) ranges.push(`${start}-${index - step}:${step}`);
      start = index + step;
    }
    if (start <= last) ranges.push(`${start}-${last}:${step}`);
  }
  return ranges.join(',');
}
