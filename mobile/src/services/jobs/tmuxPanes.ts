import { quoteShellArgument } from '../shell/quoteShellArgument';
import type { TerminalRequest } from '../terminal/paneLaunch';
import type { Probe } from '../telemetry/engine/probe';
import { EXTEND_PATH_COMMAND } from '../telemetry/engine/ProbeShell';
import { splitLines } from '../telemetry/parseValues';

export interface TmuxPane {
  /** Such as "%3". It stays the same when the pane is moved or its session is renamed. */
  id: string;
  pid: number;
  /** "session:window". */
  label: string;
}

/** The panes of the login's default tmux server. Empty without tmux or without a server. */
export const tmuxPanesProbe: Probe<TmuxPane[]> = {
  name: 'tmuxPanes',
  timeoutMs: 3000,
  commands: [
    `exec tmux -u list-panes -a -F '#{pane_id} #{pane_pid} #{session_name}:#{window_index}'`,
  ],
  parse: ({ output }) =>
    splitLines(output).flatMap((line) => {
      const [, id, pid, label = ''] = /^(%\d+) (\d+) (.*)$/.exec(line) ?? [];
      return id ? { id, pid: Number(pid), label } : [];
    }),
};

/** The terminal continues as a login shell after a detach, or when the pane no longer exists. */
export function createAttachRequest({ id, label }: TmuxPane): TerminalRequest {
  const target = `-t ${quoteShellArgument(id)}`;
  return {
    title: `tmux ${label}`,
    script: [
      `(${EXTEND_PATH_COMMAND}`,
      `exec tmux -u select-window ${target} \\; select-pane ${target} \\; attach-session ${target})`,
      'exec "${SHELL:-sh}" -l',
    ].join('\n'),
  };
}
