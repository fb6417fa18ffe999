import { quoteShellArgument } from '../shell/quoteShellArgument';
import type { PaneLaunch } from '../terminal/paneLaunch';
import type { Probe } from '../telemetry/engine/probe';
import { EXTEND_PATH_COMMAND } from '../telemetry/engine/toolPath';
import { splitLines } from '../telemetry/parseValues';

// A tmux that only the login shell's PATH has, as with conda, is found through its running server.
const TMUX_PROGRAM = `"$(command -v tmux || readlink "/proc/$(pgrep -o -u "$(id -u)" '^tmux')/exe" || echo tmux)"`;

export interface TmuxPane {
  socketPath: string;
  /** Such as "%3". It stays the same when the pane is moved or its session is renamed. */
  id: string;
  pid: number;
  /** "session:window". */
  label: string;
}

/** An empty `socketPath` selects the default server. */
export function buildTmuxCommand(socketPath: string): string {
  return socketPath === ''
    ? `${TMUX_PROGRAM} -u`
    : `${TMUX_PROGRAM} -u -S ${quoteShellArgument(socketPath)}`;
}

/**
 * The panes on every socket in the login's tmux directory, and on those that `pids` inherited.
 * A link there leads to a forwarded agent, which would never answer tmux.
 */
export function createTmuxPanesProbe(pids: number[]): Probe<TmuxPane[]> {
  const environmentPaths = pids.map((pid) => `/proc/${pid}/environ`).join(' ');
  return {
    name: 'tmuxPanes',
    timeoutMs: 3000,
    commands: [
      `{ printf '%s\\n' "\${TMUX_TMPDIR:-/tmp}/tmux-$(id -u)"/*
cat ${environmentPaths} | tr '\\0' '\\n' | sed -n 's/^TMUX=\\([^,]*\\).*/\\1/p'; } 2>/dev/null | sort -u |
while read -r socket; do
  [ -S "$socket" ] && [ ! -L "$socket" ] && [ -O "$socket" ] && echo "socket $socket" &&
    ${TMUX_PROGRAM} -u -S "$socket" list-panes -a -F '#{pane_id} #{pane_pid} #{session_name}:#{window_index}' </dev/null
done`,
    ],
    parse({ output }) {
      let socketPath = '';
      return splitLines(output).flatMap((line) => {
        socketPath = /^socket (.*)/.exec(line)?.[1] ?? socketPath;
        const [, id, pid, label = ''] = /^(%\d+) (\d+) (.*)$/.exec(line) ?? [];
        return id ? { socketPath, id, pid: Number(pid), label } : [];
      });
    },
  };
}

/** Set when the pane is one of the app's persistent shells. */
function getShellId({ socketPath }: TmuxPane): string | undefined {
  return /\/tensorside-([^/]+)$/.exec(socketPath)?.[1];
}

export function describePane(pane: TmuxPane): string {
  return getShellId(pane) === undefined ? `tmux ${pane.label}` : 'persistent shell';
}

/** The terminal continues as a login shell after a detach, or when the pane no longer exists. */
export function createAttachLaunch(pane: TmuxPane): PaneLaunch {
  const { socketPath, id, label } = pane;
  const shellId = getShellId(pane);
  if (shellId !== undefined) return { kind: 'attach', shellId };
  const target = `-t ${quoteShellArgument(id)}`;
  return {
    kind: 'script',
    title: `tmux ${label}`,
    script: [
      `(${EXTEND_PATH_COMMAND}`,
      `exec ${buildTmuxCommand(socketPath)} select-window ${target} \\; select-pane ${target} \\; attach-session ${target})`,
      'exec "${SHELL:-sh}" -l',
    ].join('\n'),
  };
}
