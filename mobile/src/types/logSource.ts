export type LogSource =
  | { kind: 'file'; path: string }
  | { kind: 'container'; engine: 'docker' | 'podman' | 'nerdctl'; id: string }
  | { kind: 'tmux'; socketPath: string; paneId: string };

export type LogPosition = 'start' | 'end' | 'lastError';

export interface LogViewerParams {
  profileId: string;
  source: LogSource;
  title?: string;
  /** Default: `end`, which also follows new output. */
  startAt?: LogPosition;
}
