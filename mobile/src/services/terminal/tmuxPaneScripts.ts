import { quoteShellArgument } from '../shell/quoteShellArgument';
import { TMUX_PREAMBLE } from './tmuxStatus';

// The size of the page's scrollback.
const MAX_HISTORY_LINE_COUNT = 10_000;

/** The active pane of a client of the user's tmux. */
export interface TmuxPaneContent {
  /** A full-screen program, which has no history and scrolls with arrow keys. */
  isFullScreen: boolean;
  /** Copy mode or another of tmux's own modes, which also take arrow keys. */
  isInMode: boolean;
  /** The history and the screen, with colours. Empty unless it was requested. */
  history: string;
}

/** Prints `format` for the active pane of the client on `tty`. */
export function formatClientQuery(tty: string, format: string): string {
  return `tmux -u list-clients -F '#{client_tty} ${format}' | while read -r tty value; do
  [ "$tty" = ${quoteShellArgument(tty)} ] && printf '%s\\n' "$value"
done`;
}

export function formatPaneContentScript(tty: string, includesHistory: boolean): string {
  const capture = `[ "$2" = 1 ] || tmux -u capture-pane -peJ -S -${MAX_HISTORY_LINE_COUNT} -t "$1"`;
  return `${TMUX_PREAMBLE}
state=$(${formatClientQuery(tty, '#{pane_id} #{alternate_on} #{pane_in_mode}')})
set -- $state
[ $# = 3 ] || exit 1
echo "$2 $3"
${includesHistory ? capture : ''}`;
}

export function parsePaneContent(output: string): TmuxPaneContent {
  const lineEnd = output.indexOf('\n');
  const [alternateFlag, modeCount] = output.slice(0, lineEnd).split(' ');
  return {
    isFullScreen: alternateFlag === '1',
    isInMode: modeCount !== '0',
    history: output.slice(lineEnd + 1).replace(/\n$/, ''),
  };
}
