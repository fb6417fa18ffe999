import type { TerminalSize } from '../../types/ssh';

/** A screen that the server kept. Both texts have one byte per character. */
export interface ScreenCapture {
  /** Draws the scrollback and the screen on a terminal that was just reset. */
  content: string;
  /** The start of an escape sequence that later output completes. */
  pendingOutput: string;
  size: TerminalSize;
}

export interface PersistentShellInfo {
  hostName: string;
  /** The tty of the shell, which a tmux client inside it lists as `client_tty`. */
  tty: string;
}

export type ChannelEnd =
  | { reason: 'exited'; exitCode: number | null }
  /** The persistent shell does not exist on the host that answered. */
  | { reason: 'missing'; hostName: string }
  /** Another device has opened the persistent shell. */
  | { reason: 'displaced' }
  /** The server did not start tmux. */
  | { reason: 'unsupported' };

export interface PaneChannelListener {
  /** The screen is current, and input may follow. `info` is null for an ordinary shell. */
  onReady(info: PersistentShellInfo | null): void;
  /** One byte per character. */
  onOutput(binaryText: string): void;
  /** Replaces everything that was printed before. */
  onCapture(capture: ScreenCapture): void;
  onEnd(end: ChannelEnd): void;
}

/** A pane's program over one connection: an ordinary shell, or a persistent one. */
export interface PaneChannel {
  /** Starts delivery. Call it once. */
  listen(listener: PaneChannelListener): void;
  write(data: Uint8Array): void;
  /** Pastes with brackets if the program asked for them. Absent where the server cannot tell. */
  paste?(data: Uint8Array): void;
  /** Resolves when all earlier input has reached the server. Stays pending if it may not have. */
  confirmDelivery(): Promise<void>;
  resize(size: TerminalSize): void;
  pause(): void;
  resume(): void;
  /** Ends an ordinary shell, and leaves a persistent one running. */
  close(): void;
  /** Ends the shell. Resolves with whether the server confirmed that. */
  terminate(): Promise<boolean>;
}
