import type { PersistentShellInfo } from './paneChannel';

/** A session of the user's own tmux. Names change, and a new tmux server uses the ids again. */
export interface TmuxSessionKey {
  id: string;
  createdAt: number;
}

export interface ShellState {
  /** `waiting` starts with the next connection. The statuses after `running` wait for the user. */
  status:
    | 'waiting'
    | 'opening'
    | 'running'
    | 'exited'
    | 'interrupted'
    | 'failed'
    | 'missing'
    | 'displaced';
  exitCode: number | null;
  error: unknown;
  /** Set while the pane has a persistent shell on the server, even without a connection. */
  shellId: string | null;
  /** Where that shell runs, as of the last connection to it. */
  info: PersistentShellInfo | null;
  /** The host that answered when the shell was `missing`. */
  currentHostName: string;
  tmuxSessionName: string | null;
  tmuxSession: TmuxSessionKey | null;
  isFullScreen: boolean;
}

export const NO_TMUX_SESSION = { tmuxSessionName: null, tmuxSession: null };

export const INITIAL_SHELL_STATE: ShellState = {
  status: 'waiting',
  exitCode: null,
  error: null,
  shellId: null,
  info: null,
  currentHostName: '',
  isFullScreen: false,
  ...NO_TMUX_SESSION,
};

export function isShellLive({ status }: ShellState): boolean {
  return status === 'waiting' || status === 'opening' || status === 'running';
}
