import type { ScreenCapture } from '../paneChannel';
import { unescapeOutput } from './ControlModeParser';

export const PANE_TARGET = '-t =main:';

const STATE_PREFIX = 'state:';
// tmux formats and the DEC private modes that they report. Before 3.7 the last one is empty.
const MODE_FORMATS = {
  cursor_flag: 25,
  wrap_flag: 7,
  keypad_cursor_flag: 1,
  mouse_standard_flag: 1000,
  mouse_button_flag: 1002,
  mouse_all_flag: 1003,
  mouse_sgr_flag: 1006,
  bracket_paste_flag: 2004,
};
// prettier-ignore
const NUMERIC_FORMATS = [
  'pane_width', 'pane_height', 'history_size', 'cursor_x', 'cursor_y',
  'alternate_on', 'alternate_saved_x', 'alternate_saved_y',
  'scroll_region_upper', 'scroll_region_lower', 'insert_flag', 'keypad_flag',
  ...(Object.keys(MODE_FORMATS) as (keyof typeof MODE_FORMATS)[]),
] as const;

type PaneState = Record<(typeof NUMERIC_FORMATS)[number], number>;

export interface PaneCapture extends ScreenCapture {
  title: string;
  historyLineCount: number;
}

/** The replies to `listCaptureCommands`. */
export const CAPTURE_REPLY_COUNT = 5;

/** tmux reads no output between the commands of one line, so they see one moment. */
export function listCaptureCommands(historyLineCount: number): string[] {
  const formats = NUMERIC_FORMATS.map((name) => `#{${name}}`).join();
  // Until a program sets the title, it is the host name.
  const title = '#{?#{==:#{pane_title},#{host}},,#{pane_title}}';
  return [
    `display -p ${PANE_TARGET} '${STATE_PREFIX}${formats} ${title}'`,
    `capture-pane ${PANE_TARGET} -peJ -S -${historyLineCount}`,
    `capture-pane ${PANE_TARGET} -peJqa`,
    `capture-pane ${PANE_TARGET} -peJ`,
    `capture-pane ${PANE_TARGET} -pPC`,
  ];
}

export function isCaptureStart([line]: string[]): boolean {
  return line?.startsWith(STATE_PREFIX) ?? false;
}

function formatLines(lines: string[]): string {
  return `${lines.join('\r\n')}\x1b[0m`;
}

function formatCursor(column: number, row: number): string {
  return `\x1b[${row + 1};${column + 1}H`;
}

function formatModes(state: PaneState): string {
  const modes = Object.entries(MODE_FORMATS).map(([name, mode]) => ({
    mode,
    isEnabled: state[name as keyof PaneState] === 1,
  }));
  const hasRegion =
    state.scroll_region_upper > 0 || state.scroll_region_lower < state.pane_height - 1;
  return [
    // Resetting one mouse mode turns off the others, so the resets come first.
    ...modes.map(({ mode, isEnabled }) => (isEnabled ? '' : `\x1b[?${mode}l`)),
    ...modes.map(({ mode, isEnabled }) => (isEnabled ? `\x1b[?${mode}h` : '')),
    state.insert_flag ? '\x1b[4h' : '',
    state.keypad_flag ? '\x1b=' : '',
    hasRegion ? `\x1b[${state.scroll_region_upper + 1};${state.scroll_region_lower + 1}r` : '',
  ].join('');
}

/** Turns the replies to `listCaptureCommands` into the escape sequences that redraw the pane. */
export function parseCapture(replies: string[][]): PaneCapture {
  const [[stateLine = ''] = [], history = [], savedScreen = [], screen = [], pending = []] =
    replies;
  const [values = '', ...titleWords] = stateLine.slice(STATE_PREFIX.length).split(' ');
  const numbers = values.split(',').map(Number);
  const state = Object.fromEntries(
    NUMERIC_FORMATS.map((name, index) => [name, numbers[index] ?? 0]),
  ) as PaneState;
  // Under a full-screen program, `history` ends with that program's screen, not the shell's.
  const alternateScreen = [
    `\x1b[H\x1b[J${formatLines(savedScreen)}`,
    formatCursor(state.alternate_saved_x, state.alternate_saved_y),
    `\x1b[?1049h\x1b[H${formatLines(screen)}`,
  ];
  return {
    content: [
      formatLines(history),
      ...(state.alternate_on ? alternateScreen : []),
      formatModes(state),
      formatCursor(state.cursor_x, state.cursor_y),
    ].join(''),
    pendingOutput: unescapeOutput(pending.join('')),
    size: { columns: state.pane_width, rows: state.pane_height },
    title: titleWords.join(' '),
    historyLineCount: state.history_size,
  };
}
