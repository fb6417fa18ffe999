export interface ProgressBar {
  style: 'tqdm' | 'rich' | 'keras';
  /** The text before the bar, such as "Epoch 3". */
  label: string;
  count: number | null;
  total: number | null;
  percent: number | null;
  elapsedSeconds: number | null;
  remainingSeconds: number | null;
  countPerSecond: number | null;
  /** The metrics that belong to the bar. */
  postfix: string;
  /** What the program printed on the same line, while the bar was still open. */
  trailingText: string;
}

// " 63%|██▌ | 126/200 [06:12<03:38, 1.2it/s, loss=1.8]". A narrow pane truncates it anywhere.
const TQDM_PATTERN =
  /(\d{1,3})%(?:\|[^|]{0,400}\|| (?=[\d.]+[kMG]?\/[\d.]+[kMG]? \[))(?: *([\d.]+[kMG]?)\/([\d.]+[kMG]?) )?(?:\[([^\]]*)(\])?)?/g;
// A truncated bar has no closing bracket, so only these show where the program's text starts.
const APPENDED_TEXT_PATTERN = /(\^C|[A-Z][a-z]{4}[^=]*|loss\W+nan.*)$/;
// "126it [06:12, 1.2it/s]".
const TQDM_WITHOUT_TOTAL_PATTERN = /(?:^| )(\d+)[a-z]{2,8} \[(\d+:\d\d[^\]]*)\]/;
// Keras 3: "450/1875 ━━━━ 12s 8ms/step". Keras 2: "450/1875 [==>...] - ETA: 1:12".
const KERAS_PATTERN = /^ *(\d+)\/(\d+) (?:━+|\[[=>.]+\]|-(?= \d+s ))(.*)/;
// "Epoch 3/9 ━━━╺━━ 450/1000 0:01:10 • 0:01:25 6.4it/s" or "Training ━━╺━ 45% 0:01:25".
const RICH_PATTERN = /^([^━╸╺]{0,80})[━╸╺][━╸╺ ]*(?:(\d{1,3})% *)?(?:(\d+)\/(\d+)(?= |$))?(.*)/;
const RATE_PATTERN = /(\d+(?:\.\d+)?) ?(?:(ms|us|s)\/[a-z]+|[a-z]+\/s)\b/;
const BYTE_RATE_PATTERN = /B\/s\b/;

const SCALE_FACTORS: Record<string, number> = { k: 1e3, M: 1e6, G: 1e9 };
const SECONDS_PER_UNIT: Record<string, number> = { s: 1, ms: 1e-3, us: 1e-6 };

/** Reads "SS", "MM:SS" or "H:MM:SS". */
function parseClock(text: string | undefined): number | null {
  return text?.split(':').reduce((seconds, part) => 60 * seconds + Number(part), 0) ?? null;
}

function parseCount(text: string | undefined): number | null {
  if (text === undefined) return null;
  return Math.round(parseFloat(text) * (SCALE_FACTORS[text.slice(-1)] ?? 1));
}

function parseRate(text: string): number | null {
  const [, value, timeUnit] = RATE_PATTERN.exec(text) ?? [];
  if (!Number(value)) return null;
  return timeUnit ? 1 / (Number(value) * (SECONDS_PER_UNIT[timeUnit] ?? 1)) : Number(value);
}

function createBar(style: ProgressBar['style'], fields: Partial<ProgressBar>): ProgressBar {
  return {
    style,
    label: '',
    count: null,
    total: null,
    percent: null,
    elapsedSeconds: null,
    remainingSeconds: null,
    countPerSecond: null,
    postfix: '',
    trailingText: '',
    ...fields,
  };
}

/** `statistics` is the text between tqdm's brackets. */
function parseTqdmStatistics(statistics: string, isTruncated: boolean): Partial<ProgressBar> {
  // The last item of a truncated line can end inside a number.
  const [times = '', rate = '', ...metrics] = statistics
    .split(',')
    .slice(0, isTruncated ? -1 : undefined);
  const [, elapsed, remaining] = /^([\d:]+)(?:<([\d:]+))?/.exec(times) ?? [];
  return {
    elapsedSeconds: parseClock(elapsed),
    remainingSeconds: parseClock(remaining),
    countPerSecond: parseRate(rate),
    postfix: [rate, ...metrics].join(','),
  };
}

function parseTqdmBar(line: string): ProgressBar | null {
  if (!line.includes('%')) return null;
  // A bar that is wider than its pane is redrawn after its own start, so a line can hold several.
  const matches = [...line.matchAll(TQDM_PATTERN)];
  const match = matches.at(-1);
  if (!match) return null;
  const [text, percent, count, total, statistics = '', closingBracket] = match;
  return createBar('tqdm', {
    label: line.slice(0, matches[0]?.index).trim(),
    percent: Number(percent),
    count: parseCount(count),
    total: parseCount(total),
    ...parseTqdmStatistics(statistics, !closingBracket),
    trailingText: closingBracket
      ? line.slice(match.index + text.length)
      : (APPENDED_TEXT_PATTERN.exec(line.slice(match.index))?.[0] ?? ''),
  });
}

function parseTqdmCounter(line: string): ProgressBar | null {
  const match = TQDM_WITHOUT_TOTAL_PATTERN.exec(line);
  if (!match) return null;
  return createBar('tqdm', {
    label: line.slice(0, match.index).trim(),
    count: parseCount(match[1]),
    ...parseTqdmStatistics(match[2] ?? '', false),
    trailingText: line.slice(match.index + match[0].length),
  });
}

function parseKerasBar(line: string): ProgressBar | null {
  const [, count, total, postfix = ''] = KERAS_PATTERN.exec(line) ?? [];
  if (!count) return null;
  const secondsLeft = parseClock(/ETA: ([\d:]+)/.exec(postfix)?.[1]);
  const rateFromEta = secondsLeft ? (Number(total) - Number(count)) / secondsLeft : null;
  return createBar('keras', {
    count: Number(count),
    total: Number(total),
    countPerSecond: parseRate(/\d+[mu]?s\/step/.exec(postfix)?.[0] ?? '') ?? rateFromEta,
    postfix,
  });
}

function parseRichBar(line: string): ProgressBar | null {
  const [, label = '', percent, count, total, postfix = ''] = RICH_PATTERN.exec(line) ?? [];
  if (!percent && !count) return null;
  // A single clock can be either the elapsed or the remaining time.
  const clocks = postfix.match(/\d+:\d\d:\d\d/g) ?? [];
  const [elapsed, remaining] = clocks.length === 2 ? clocks : [];
  return createBar('rich', {
    label: label.trim(),
    percent: parseCount(percent),
    count: parseCount(count),
    total: parseCount(total),
    elapsedSeconds: parseClock(elapsed),
    remainingSeconds: parseClock(remaining),
    countPerSecond: parseRate(postfix),
    postfix,
  });
}

export function parseProgressBar(line: string): ProgressBar | null {
  const richBar = () => (/[━╸╺]/.test(line) ? parseRichBar(line) : null);
  return parseTqdmBar(line) ?? parseKerasBar(line) ?? richBar() ?? parseTqdmCounter(line);
}

const PREPARATION_PATTERN =
  /load|fetch|resolv|extract|tokeniz|shard|captur|compil|sanity|cach|scan|split|^(map|filter)\b|\.\w{2,11}:$/i;

/** True for a download or a step of start-up, which is not the job's own work. */
export function isPreparationBar({ label, postfix }: ProgressBar): boolean {
  if (/loss/i.test(label + postfix)) return false;
  return (
    BYTE_RATE_PATTERN.test(postfix) || PREPARATION_PATTERN.test(label.replace(/DataLoader/, ''))
  );
}

export function getBarFraction({ count, total, percent }: ProgressBar): number | null {
  if (count !== null && total) return count / total;
  return percent === null ? null : percent / 100;
}
