import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import type { ShellChannel, SshConnection, TerminalSize } from '../../types/ssh';
import { encodeUtf8 } from './binaryText';
import { OutputStream } from './OutputStream';
import { getLaunchCommand, SHELL_LAUNCH, type PaneLaunch } from './paneLaunch';
import { isAlternateScreen } from './terminalModes';

// A login shell that has been quiet this long has printed its prompt.
export const STARTUP_COMMAND_DELAY_MS = 250;
// Two window changes closer than this reach the program as one signal with the old size.
const REDRAW_DELAY_MS = 100;

export interface ShellState {
  /** `waiting` starts with the next connection. `exited`, `interrupted` and `failed` need Restart. */
  status: 'waiting' | 'opening' | 'running' | 'exited' | 'interrupted' | 'failed';
  exitCode: number | null;
  error: unknown;
  tmuxSessionName: string | null;
  isFullScreen: boolean;
}

/** The remote program of one pane. It outlives connections and views. */
export class PaneShell {
  readonly store = createStore<ShellState>(() => ({
    status: 'waiting',
    exitCode: null,
    error: null,
    tmuxSessionName: null,
    isFullScreen: false,
  }));
  hasReceivedInput = false;
  readonly output: OutputStream;
  /** The reply to XTVERSION. tmux lists it as `client_termtype`, which identifies this pane. */
  readonly terminalName = `Tensorside(${createUuid().slice(0, 8)})`;
  private readonly abortController = new AbortController();
  private connection: SshConnection | null = null;
  private channel: ShellChannel | null = null;
  private nextLaunch: PaneLaunch;
  private isPaused = false;
  private startupTimer: ReturnType<typeof setTimeout> | undefined;
  private redrawTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly launch: PaneLaunch,
    private size: TerminalSize,
    onVersionQuery: () => void,
  ) {
    this.nextLaunch = launch;
    this.output = new OutputStream(size, {
      onBackpressureChange: (isPaused) => {
        this.isPaused = isPaused;
        if (isPaused) this.channel?.pause();
        else this.channel?.resume();
      },
      onVersionQuery: () => {
        void this.channel?.write(encodeUtf8(`\x1bP>|${this.terminalName}\x1b\\`));
        onVersionQuery();
      },
      onRedrawNeeded: () => this.requestRedraw(),
    });
  }

  /** Pass null when the connection ends. */
  setConnection(connection: SshConnection | null): void {
    this.connection = connection;
    const { status } = this.store.getState();
    if (connection && status === 'waiting') void this.openChannel(connection);
    else if (!connection && (status === 'opening' || status === 'running')) this.handleLoss();
  }

  /** Runs the pane's original launch again. */
  restartShell(): void {
    if (!['exited', 'interrupted', 'failed'].includes(this.store.getState().status)) return;
    this.nextLaunch = this.launch;
    this.store.setState({ status: 'waiting' });
    this.setConnection(this.connection);
  }

  /** Input without an open channel is dropped, so that it is never replayed into another shell. */
  writeInput(data: Uint8Array): void {
    this.hasReceivedInput = true;
    this.output.expectEcho();
    void this.channel?.write(data);
  }

  resizePty(size: TerminalSize): void {
    if (size.columns === this.size.columns && size.rows === this.size.rows) return;
    this.size = size;
    this.output.setSize(size);
    this.channel?.resize(size);
  }

  dispose(): void {
    this.connection = null;
    this.abortController.abort();
    this.closeChannel();
    this.output.detachPage();
  }

  private async openChannel(connection: SshConnection): Promise<void> {
    const { nextLaunch: launch, size } = this;
    this.store.setState({ status: 'opening' });
    try {
      const { signal } = this.abortController;
      const channel = await connection.openShell(size, getLaunchCommand(launch), { signal });
      if (connection !== this.connection) return channel.close();
      if (size !== this.size) channel.resize(this.size);
      this.attachChannel(channel, launch);
    } catch (error) {
      if (connection === this.connection) this.store.setState({ status: 'failed', error });
    }
  }

  private attachChannel(channel: ShellChannel, launch: PaneLaunch): void {
    let startupCommand = launch.kind === 'shell' ? launch.startupCommand : undefined;
    const scheduleStartupCommand = () => {
      clearTimeout(this.startupTimer);
      this.startupTimer = setTimeout(() => {
        this.writeInput(encodeUtf8(`${startupCommand}\r`));
        startupCommand = undefined;
      }, STARTUP_COMMAND_DELAY_MS);
    };

    this.channel = channel;
    this.store.setState({
      status: 'running',
      tmuxSessionName: launch.kind === 'tmux' ? launch.sessionName : null,
    });
    channel.listen({
      onData: (data) => {
        if (channel !== this.channel) return;
        this.output.appendOutput(data);
        this.updateScreenState();
        if (startupCommand) scheduleStartupCommand();
      },
      onClose: (exitCode) => {
        if (channel !== this.channel) return;
        this.endProgram('Session ended', { status: 'exited', exitCode, tmuxSessionName: null });
      },
    });
    if (this.isPaused) channel.pause();
  }

  private updateScreenState(): void {
    const isFullScreen = isAlternateScreen(this.output.tracker.modes);
    if (isFullScreen === this.store.getState().isFullScreen) return;
    // A tmux client leaves the alternate screen only when it detaches or exits.
    this.store.setState(isFullScreen ? { isFullScreen } : { isFullScreen, tmuxSessionName: null });
  }

  /** Decides what the next connection runs. A script or startup command is never repeated. */
  private handleLoss(): void {
    const { status, tmuxSessionName: sessionName } = this.store.getState();
    if (sessionName !== null)
      this.nextLaunch = { kind: 'tmux', sessionName, createsSession: false };
    else if (status === 'running' && this.nextLaunch.kind !== 'script')
      this.nextLaunch = SHELL_LAUNCH;
    this.endProgram('Connection lost', {
      status: this.nextLaunch.kind === 'script' ? 'interrupted' : 'waiting',
    });
  }

  private endProgram(notice: string, state: Partial<ShellState>): void {
    this.closeChannel();
    this.output.appendNotice(notice);
    this.store.setState({ ...state, isFullScreen: false });
  }

  private closeChannel(): void {
    clearTimeout(this.startupTimer);
    clearTimeout(this.redrawTimer);
    this.channel?.close();
    this.channel = null;
  }

  /** SIGWINCH makes a full-screen program draw everything again. */
  private requestRedraw(): void {
    clearTimeout(this.redrawTimer);
    this.channel?.resize({ ...this.size, columns: this.size.columns - 1 });
    this.redrawTimer = setTimeout(() => this.channel?.resize(this.size), REDRAW_DELAY_MS);
  }
}
