import type { SpecialKey } from '../../types/terminalPage';
import { applyModifiers, encodeSpecialKey } from './encodeKeys';
import { FIND_TMUX_FUNCTION } from './findTmux';
import type { TmuxSessionKey } from './shellState';

export type TmuxAction =
  'newWindow' | 'nextWindow' | 'previousWindow' | 'splitRight' | 'splitDown' | 'detach';

export interface TmuxSession extends TmuxSessionKey {
  name: string;
  windowCount: number;
  clientCount: number;
}

export interface TmuxClient {
  tty: string;
  /** The terminal's reply to XTVERSION; empty before tmux 3.2. */
  terminalName: string;
  prefix: string;
  sessionId: string;
}

export interface TmuxStatus {
  sessions: TmuxSession[];
  clients: TmuxClient[];
  globalPrefix: string;
  /** The prefix table: key names and their commands. */
  bindings: { key: string; command: string }[];
}

/** Makes `tmux` run the program that the user's login shell would. Exits with 127 without one. */
export const TMUX_PREAMBLE = `${FIND_TMUX_FUNCTION}
find_tmux
[ -n "$tmux" ] || exit 127
tmux() { "$tmux" "$@"; }`;

// A name comes last, since it can hold a colon. list-keys would start a server, so it needs one.
export const TMUX_STATUS_SCRIPT = `${TMUX_PREAMBLE}
tmux -u list-sessions -F 'session:#{session_id}:#{session_created}:#{session_windows}:#{session_attached}:#{session_name}' 2>/dev/null || exit 0
tmux -u list-clients -F 'client:#{client_tty}:#{session_id}:#{client_termtype}:#{prefix}'
echo "prefix:$(tmux show-options -gv prefix)"
tmux -u list-keys -T prefix`;

const ACTION_BINDINGS: Record<TmuxAction, { defaultKey: string; command: RegExp }> = {
  newWindow: { defaultKey: 'c', command: /^new-window( -c \S+)?$/ },
  nextWindow: { defaultKey: 'n', command: /^(next-window|select-window -t "?:\+"?)$/ },
  previousWindow: { defaultKey: 'p', command: /^(previous-window|select-window -t "?:-"?)$/ },
  splitRight: { defaultKey: '%', command: /^split-window -h( -c \S+)?$/ },
  splitDown: { defaultKey: '"', command: /^split-window( -v)?( -c \S+)?$/ },
  detach: { defaultKey: 'd', command: /^detach-client$/ },
};

const COMMAND_NAMES: Record<TmuxAction, string> = {
  newWindow: 'new-window',
  nextWindow: 'next-window',
  previousWindow: 'previous-window',
  splitRight: 'split-window',
  splitDown: 'split-window',
  detach: 'detach',
};

const NAMED_CHARACTERS: Record<string, string> = { Space: ' ', Enter: '\r', BSpace: '\x7f' };
const SPECIAL_KEY_NAME = /^(F[1-9]|F1[0-2]|Escape|Tab|Up|Down|Left|Right|Home|End)$/;

export function parseTmuxStatus(output: string): TmuxStatus {
  const findLines = (pattern: RegExp) =>
    Array.from(output.matchAll(pattern), (match) => match.slice(1));
  return {
    sessions: findLines(/^session:(\$\d+):(\d+):(\d+):(\d+):(.+)$/gm).map(
      ([id = '', createdAt, windowCount, clientCount, name = '']) => ({
        id,
        createdAt: Number(createdAt),
        name,
        windowCount: Number(windowCount),
        clientCount: Number(clientCount),
      }),
    ),
    clients: findLines(/^client:([^:\n]*):([^:\n]*):([^:\n]*):(.*)$/gm).map(
      ([tty = '', sessionId = '', terminalName = '', prefix = '']) => ({
        tty,
        sessionId,
        terminalName,
        prefix,
      }),
    ),
    globalPrefix: /^prefix:(.+)$/m.exec(output)?.[1] ?? 'C-b',
    bindings: findLines(/^bind-key +(?:-r +)?-T prefix +(\S+) +(.+)$/gm).map(
      ([key = '', command = '']) => ({
        // list-keys escapes or quotes a key that is special in a configuration file.
        key: key.replace(/^\\(.)$/, '$1').replace(/^(['"])(.+)\1$/, '$2'),
        command,
      }),
    ),
  };
}

/** The bytes for a tmux key name such as `C-a`; undefined for a key that a terminal cannot send. */
export function encodeTmuxKey(keyName: string): string | undefined {
  const [, modifierNames = '', name = ''] = /^((?:[CM]-)*)(.+)$/.exec(keyName) ?? [];
  const modifiers = { ctrl: modifierNames.includes('C'), alt: modifierNames.includes('M') };
  if (SPECIAL_KEY_NAME.test(name)) return encodeSpecialKey(name as SpecialKey, modifiers, false);
  const character = name.length === 1 ? name : NAMED_CHARACTERS[name];
  return character && applyModifiers(character, modifiers);
}

/** The prefix and the key that the server binds to `action`; undefined when it binds none. */
export function encodeTmuxAction(
  { bindings }: TmuxStatus,
  prefix: string,
  action: TmuxAction,
): string | undefined {
  const { defaultKey, command } = ACTION_BINDINGS[action];
  const boundKeys = bindings
    .filter((binding) => command.test(binding.command))
    .map(({ key }) => key);
  // The default key may have a customised command, such as a new-window that asks for a name.
  const defaultCommand = bindings.find(({ key }) => key === defaultKey)?.command ?? '';
  const isDefaultUsable = boundKeys.length === 0 && defaultCommand.includes(COMMAND_NAMES[action]);
  const keyBytes = (isDefaultUsable ? [defaultKey] : boundKeys).map(encodeTmuxKey).find(Boolean);
  const prefixBytes = encodeTmuxKey(prefix);
  return prefixBytes && keyBytes && prefixBytes + keyBytes;
}
