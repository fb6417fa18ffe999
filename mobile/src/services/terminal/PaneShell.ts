import { createStore } from 'zustand/vanilla';

import { CodedError, getErrorCode } from '../../types/errors';
import type { TerminalSize } from '../../types/ssh';
import { encodeUtf8 } from './binaryText';
import { OutputStream } from './OutputStream';
import { PaneAttention } from './PaneAttention';
import type { ChannelEnd, PaneChannel, PersistentShellInfo } from './paneChannel';
import { PaneInput } from './PaneInput';
import { getLaunchScript, SHELL_LAUNCH, type PaneLaunch } from './paneLaunch';
import { createShellId, type OpenRequest, type ShellOpener } from './ShellOpener';
import { INITIAL_SHELL_STATE, isShellLive, NO_TMUX_SESSION, type ShellState } from './shellState';
import { isAlternateScreen } from './terminalModes';

// A login shell that has been quiet this long has printed its prompt.
export const STARTUP_COMMAND_DELAY_MS = 250;
// Two window changes closer than this reach the program as one signal with the old size.
const REDRAW_DELAY_MS = 100;

/** The remote program of one pane. It outlives connections and views. */
export class PaneShell {
  readonly store = createStore<ShellState>(() => INITIAL_SHELL_STATE);
  readonly output: OutputStream;
  readonly input = new PaneInput();
  readonly attention = new PaneAttention();
  /** Marks a persistent shell as this pane's. */
  readonly ownerId: string;
  /** An ordinary shell's reply to XTVERSION, which tmux lists as `client_termtype`. */
  readonly terminalName: string;
  hasReceivedInput = false;
  private readonly abortController = new AbortController();
  private opener: ShellOpener | null = null;
  private channel: PaneChannel | null = null;
  private nextLaunch: PaneLaunch;
  private attachMode: OpenRequest['mode'] = 'resume';
  private startupCommand: string | undefined;
  /** Printed above the next new shell. Until then the last screen stays as it was. */
  private pendingNotice: string | null = null;
  private isPaused = false;
  private isTerminated = false;
  private startupTimer: ReturnType<typeof setTimeout> | undefined;
  private redrawTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly launch: PaneLaunch,
    public size: TerminalSize,
    private readonly onTmuxChange: () => void,
  ) {
    const saved = launch.kind === 'attach' ? launch.saved : undefined;
    this.nextLaunch = launch;
    this.ownerId = saved?.ownerId ?? createShellId();
    this.terminalName = `Tensorside(${this.ownerId})`;
    if (launch.kind === 'attach') {
      this.attachMode = saved ? 'resume' : 'takeOver';
      this.store.setState({
        shellId: launch.shellId,
        info: { hostName: saved?.hostName ?? '', tty: '' },
      });
    }
    this.output = new OutputStream(size, {
      onBackpressureChange: (isPaused) => {
        this.isPaused = isPaused;
        if (isPaused) this.channel?.pause();
        else this.channel?.resume();
      },
      onVersionQuery: () => {
        this.writeReply(`\x1bP>|${this.terminalName}\x1b\\`);
        onTmuxChange();
      },
      onRedrawNeeded: () => this.requestRedraw(),
    });
  }

  /** True for a login shell that nobody has typed into. */
  isUnused(): boolean {
    return this.launch === SHELL_LAUNCH && !this.hasReceivedInput;
  }

  /** True when the end of the connection could end a program. */
  isConnectionBound(): boolean {
    const { status, shellId, tmuxSession } = this.store.getState();
    return status === 'running' && shellId === null && tmuxSession === null && !this.isUnused();
  }

  /** Pass null when the connection ends. */
  setOpener(opener: ShellOpener | null): void {
    this.opener = opener;
    const { status, shellId } = this.store.getState();
    // A persistent shell that could not be reached is tried again with the next connection.
    const isInterrupted =
      status === 'opening' || status === 'running' || (status === 'failed' && shellId !== null);
    if (opener && status === 'waiting') void this.openChannel(opener);
    else if (!opener && isInterrupted) this.handleLoss();
  }

  /** Opens a persistent shell again if it may still exist, and otherwise the pane's launch. */
  restartShell(): void {
    const state = this.store.getState();
    if (isShellLive(state)) return;
    this.nextLaunch = this.launch;
    this.attachMode = state.status === 'displaced' ? 'takeOver' : this.attachMode;
    if (state.shellId === null) this.input.resetInput();
    this.store.setState({ status: 'waiting' });
    this.setOpener(this.opener);
  }

  writeInput(text: string): void {
    if (!isShellLive(this.store.getState())) return;
    this.noteInput(text);
    this.input.writeText(text);
  }

  noteInput(text: string): void {
    this.hasReceivedInput = true;
    this.output.expectEcho();
    this.attention.observeInput(text);
  }

  /** tmux answers the queries of a persistent shell itself. */
  writeReply(text: string): void {
    if (this.store.getState().shellId === null) this.channel?.write(encodeUtf8(text));
  }

  resizePty(size: TerminalSize): void {
    if (size.columns === this.size.columns && size.rows === this.size.rows) return;
    this.size = size;
    this.output.setSize(size);
    this.channel?.resize(size);
  }

  /** Ends the shell and disposes of this object. Resolves with whether the server confirmed it. */
  async terminate(): Promise<boolean> {
    const { channel } = this;
    this.channel = null;
    this.isTerminated = true;
    this.dispose();
    return (await channel?.terminate()) ?? false;
  }

  /** Ends an ordinary shell, and leaves a persistent one running. */
  dispose(): void {
    this.opener = null;
    this.abortController.abort();
    this.closeChannel();
    this.output.detachPage();
  }

  private async openChannel(opener: ShellOpener): Promise<void> {
    const { size, ownerId, nextLaunch } = this;
    const previousId = this.store.getState().shellId;
    const shellId = previousId ?? (opener.canCreatePersistentShell() ? createShellId() : null);
    const mode = previousId ? this.attachMode : 'create';
    this.store.setState({ status: 'opening', shellId, ...(previousId ? {} : { info: null }) });
    try {
      const script = getLaunchScript(nextLaunch);
      const { signal } = this.abortController;
      const channel = await opener.openChannel({ shellId, ownerId, mode, script, size, signal });
      if (this.isTerminated) return void channel?.terminate();
      if (opener !== this.opener) return channel?.close();
      if (!channel) return this.handleEnd({ reason: 'unsupported' }, opener);
      if (size !== this.size) channel.resize(this.size);
      this.attachChannel(channel, opener, mode === 'create');
    } catch (error) {
      if (opener !== this.opener) return;
      // After any other failure, the server may have created the shell.
      const isRefused = getErrorCode(error) === 'sessionLimit';
      this.store.setState({ status: 'failed', error, shellId: isRefused ? previousId : shellId });
    }
  }

  private attachChannel(channel: PaneChannel, opener: ShellOpener, isNewShell: boolean): void {
    const isCurrent = () => channel === this.channel;
    this.channel = channel;
    if (isNewShell && this.pendingNotice) this.printNotice(this.pendingNotice);
    this.startupCommand =
      isNewShell && this.nextLaunch.kind === 'shell' ? this.nextLaunch.startupCommand : undefined;
    channel.listen({
      onReady: (info) => isCurrent() && this.handleReady(channel, info, isNewShell),
      onOutput: (binaryText) => isCurrent() && this.handleOutput(binaryText),
      onCapture: (capture) => {
        if (!isCurrent()) return;
        this.output.replaceScreen(capture);
        this.updateScreenState();
      },
      onEnd: (end) => isCurrent() && this.handleEnd(end, opener),
    });
    if (this.isPaused) channel.pause();
  }

  private handleReady(
    channel: PaneChannel,
    info: PersistentShellInfo | null,
    isNewShell: boolean,
  ): void {
    const { nextLaunch } = this;
    this.attachMode = 'resume';
    this.pendingNotice = null;
    // The user's tmux session keeps its line, although the shell around it is new.
    const isSameSession = nextLaunch.kind === 'tmuxSession';
    this.input.attachChannel(channel, !isNewShell || isSameSession);
    this.store.setState({ status: 'running', info });
    if (!isNewShell && this.store.getState().isFullScreen) this.onTmuxChange();
  }

  private handleOutput(binaryText: string): void {
    this.input.observeOutput(binaryText);
    this.attention.observeOutput(binaryText);
    this.output.appendBinaryText(binaryText);
    this.updateScreenState();
    if (!this.startupCommand) return;
    clearTimeout(this.startupTimer);
    this.startupTimer = setTimeout(() => {
      this.writeInput(`${this.startupCommand}\r`);
      this.startupCommand = undefined;
    }, STARTUP_COMMAND_DELAY_MS);
  }

  private updateScreenState(): void {
    const isFullScreen = isAlternateScreen(this.output.tracker.modes);
    if (isFullScreen === this.store.getState().isFullScreen) return;
    this.input.line.resetLine();
    // A tmux client leaves the alternate screen only when it detaches or exits.
    this.store.setState(isFullScreen ? { isFullScreen } : { isFullScreen, ...NO_TMUX_SESSION });
    if (isFullScreen && this.nextLaunch.kind.startsWith('tmux')) this.onTmuxChange();
  }

  private handleEnd(end: ChannelEnd, opener: ShellOpener): void {
    this.closeChannel();
    const hasNeverRun = this.store.getState().info === null;
    if (end.reason === 'unsupported') opener.isTmuxUnsupported ||= hasNeverRun;
    // A script may have run and ended while its first reply was lost, so it is not repeated.
    const canStartAgain =
      end.reason === 'unsupported' ||
      (end.reason === 'missing' && this.nextLaunch.kind !== 'script');
    if (hasNeverRun && canStartAgain) {
      this.store.setState({ shellId: null });
      return void this.openChannel(opener);
    }
    if (end.reason === 'exited' || end.reason === 'missing') this.input.resetInput();
    switch (end.reason) {
      case 'exited':
        this.printNotice('Session ended');
        return this.store.setState({ status: 'exited', exitCode: end.exitCode, shellId: null });
      case 'missing':
        this.pendingNotice = 'The shell was gone';
        return this.store.setState({
          status: 'missing',
          currentHostName: end.hostName,
          shellId: null,
          ...NO_TMUX_SESSION,
        });
      case 'displaced':
        return this.store.setState({ status: 'displaced' });
      case 'unsupported':
        return this.store.setState({
          status: 'failed',
          error: new CodedError('tmuxTooOld', 'tmux did not attach to the persistent shell'),
        });
    }
  }

  /** Decides what the next connection runs. A script or startup command is never repeated. */
  private handleLoss(): void {
    const { status, shellId, tmuxSession, isFullScreen } = this.store.getState();
    this.closeChannel();
    if (shellId !== null) return this.store.setState({ status: 'waiting' });
    const isTmuxStarting = isFullScreen && this.nextLaunch.kind.startsWith('tmux');
    if (tmuxSession) this.nextLaunch = { kind: 'tmuxSession', session: tmuxSession };
    else if (status === 'running' && this.nextLaunch.kind !== 'script' && !isTmuxStarting)
      this.nextLaunch = SHELL_LAUNCH;
    if (status === 'running') this.pendingNotice = 'Connection lost';
    this.store.setState({ status: this.nextLaunch.kind === 'script' ? 'interrupted' : 'waiting' });
  }

  private printNotice(text: string): void {
    this.pendingNotice = null;
    this.output.appendNotice(text);
    this.store.setState({ isFullScreen: false, ...NO_TMUX_SESSION });
  }

  private closeChannel(): void {
    clearTimeout(this.startupTimer);
    clearTimeout(this.redrawTimer);
    this.channel?.close();
    this.channel = null;
    this.input.detachChannel();
  }

  /** SIGWINCH makes a full-screen program draw everything again. */
  private requestRedraw(): void {
    clearTimeout(this.redrawTimer);
    this.channel?.resize({ ...this.size, columns: this.size.columns - 1 });
    this.redrawTimer = setTimeout(() => this.channel?.resize(this.size), REDRAW_DELAY_MS);
  }
}
