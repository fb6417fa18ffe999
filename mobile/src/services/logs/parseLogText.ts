import Anser from 'anser';

export type LogColor = 'muted' | 'primary' | 'success' | 'warning' | 'error' | 'info' | 'vram';

export interface LogSpan {
  text: string;
  color?: LogColor;
  isBold?: boolean;
}

// Theme colours keep their contrast in every theme, which a program's own RGB values do not.
const ANSI_COLORS: Partial<Record<string, LogColor>> = {
  black: 'muted',
  red: 'error',
  green: 'success',
  yellow: 'warning',
  blue: 'primary',
  magenta: 'vram',
  cyan: 'info',
};

const COLOR_SEQUENCE = /\x1b\[[\d;:]*m/g;
/** OSC sequences, CSI sequences other than colours, and control characters other than tab and ESC. */
const OTHER_CONTROLS =
  /\x1b\][^\x07\x1b]*(?:\x07|\x1b\\)?|\x1b\[[\d;:?]*[@-ln-~]|\x1b[()].|[\0-\x08\x0b-\x1a\x1c-\x1f]/g;
/** Groups: a leading timestamp, an error, a warning. */
const HIGHLIGHTS =
  /(^\[?(?:\d{4}-\d\d-\d\d[ T])?\d\d:\d\d:\d\d[\d.,Z]*\]?)|\b(ERROR|FATAL|CRITICAL|Traceback|[A-Za-z]{0,40}(?:Error|Exception)(?=:))\b|\b(WARN(?:ING)?)\b/;
const HIGHLIGHT_COLORS = [undefined, 'muted', 'error', 'warning'] as const;

/** What a terminal would leave of one line: only its last `\r` redraw. */
function getLastRedraw(line: string): string {
  let endIndex = line.length;
  while (line[endIndex - 1] === '\r') endIndex -= 1;
  return line.slice(line.lastIndexOf('\r', endIndex - 1) + 1, endIndex);
}

/** The lines of `text` without redraws, colours and control characters. Linear in its length. */
export function splitPlainLines(text: string): string[] {
  return text
    .replace(/\n$/, '')
    .split('\n')
    .map((line) => getLastRedraw(line).replace(OTHER_CONTROLS, '').replace(COLOR_SEQUENCE, ''));
}

/** One line in its own colours. Without any, its timestamp and log level are coloured. */
export function parseLogLine(line: string): LogSpan[] {
  const text = getLastRedraw(line).replace(OTHER_CONTROLS, '');
  if (text.includes('\x1b')) {
    return Anser.ansiToJson(text, { use_classes: true, remove_empty: true }).map((entry) => ({
      text: entry.content,
      color: ANSI_COLORS[entry.fg?.split('-').at(-1) ?? ''],
      isBold: entry.decoration === 'bold',
    }));
  }
  return text
    .split(HIGHLIGHTS)
    .map((part, index) => ({
      text: part,
      color: HIGHLIGHT_COLORS[index % HIGHLIGHT_COLORS.length],
    }))
    .filter((span) => span.text);
}
