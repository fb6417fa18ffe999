import { createStore } from 'zustand/vanilla';

import { CodedError } from '../../types/errors';
import type { ChannelPriority } from '../../types/ssh';
import type { ServerSession } from '../sessions/ServerSession';
import { quoteShellArgument } from '../shell/quoteShellArgument';
import { runScript } from '../shell/runScript';
import type { PaneGroup } from './PaneGroup';
import { quoteTmuxArgument } from './paneLaunch';
import type { PaneShell } from './PaneShell';
import type { TerminalPane } from './TerminalPane';
import { formatPaneContentScript, parsePaneContent, type TmuxPaneContent } from './tmuxPaneScripts';
import {
  encodeTmuxAction,
  parseTmuxStatus,
  TMUX_PREAMBLE,
  TMUX_STATUS_SCRIPT,
  type TmuxAction,
  type TmuxClient,
  type TmuxSession,
  type TmuxStatus,
} from './tmuxStatus';

const COMMAND_NOT_FOUND = 127;
// Lets a starting tmux client read the terminal's name first.
const ATTACH_REFRESH_DELAY_MS = 300;
// Any key can switch or rename the session. Each check costs a channel, so it is infrequent.
const INPUT_REFRESH_DELAY_MS = 10_000;
// 10,000 wide lines with colours, on a slow link.
const HISTORY_LIMITS = { maxOutputBytes: 16 * 1024 * 1024, timeoutMs: 60_000 };

/** Returns why tmux would change or reject `name`, in the user's words. */
export function validateSessionName(name: string): string | undefined {
  if (name === '') return 'Enter a name.';
  return /^[^.:#$\\\0-\x1f]+$/.test(name) ? undefined : 'A name cannot contain . : # $ or \\';
}

/** Knows which tmux session each pane of a server shows, and drives tmux with its own keys. */
export class TmuxController {
  readonly store = createStore<{ status: TmuxStatus | null; error: unknown }>(() => ({
    status: null,
    error: null,
  }));
  private refreshTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly session: ServerSession,
    private readonly getShells: () => PaneShell[],
  ) {}

  /** Never rejects: the result is in `store`. */
  async refreshStatus(priority: ChannelPriority = 'interactive'): Promise<void> {
    this.cancelRefresh();
    // A pane that changes while the script runs is newer than the script's result.
    const previousStates = new Map(
      this.getShells().map((shell) => [shell, shell.store.getState()]),
    );
    try {
      const { exitCode, stdout } = await runScript(
        this.session.getConnection(),
        TMUX_STATUS_SCRIPT,
        { priority },
      );
      if (exitCode === COMMAND_NOT_FOUND)
        throw new CodedError('toolNotFound', 'tmux is not on PATH');
      if (exitCode === null)
        throw new CodedError('connectionLost', 'tmux status script was interrupted');
      this.store.setState({ status: parseTmuxStatus(stdout), error: null });
    } catch (error) {
      return this.store.setState({ error });
    }
    for (const [shell, state] of previousStates) {
      if (state.status === 'running' && state === shell.store.getState()) this.updateShell(shell);
    }
  }

  /** Call when a pane may have started a tmux client. */
  handleClientStart(): void {
    this.cancelRefresh();
    this.scheduleRefresh(ATTACH_REFRESH_DELAY_MS);
  }

  handleInput(shell: PaneShell): void {
    if (shell.store.getState().tmuxSessionName !== null)
      this.scheduleRefresh(INPUT_REFRESH_DELAY_MS);
  }

  /** Runs a scheduled refresh now, before the OS suspends the app. */
  flushRefresh(): void {
    if (this.refreshTimer !== undefined) void this.refreshStatus('background');
  }

  cancelRefresh(): void {
    clearTimeout(this.refreshTimer);
    this.refreshTimer = undefined;
  }

  async runAction(pane: TerminalPane, action: TmuxAction): Promise<void> {
    if (!this.findActiveClient(pane.shell)) await this.refreshStatus();
    const { status, error } = this.store.getState();
    if (!status) throw error;
    const prefix = this.getActiveClient(pane.shell).prefix || status.globalPrefix;
    const keystrokes = encodeTmuxAction(status, prefix, action);
    if (!keystrokes)
      throw new CodedError('tmuxKeyUnbound', `No tmux binding: action=${action} prefix=${prefix}`);
    pane.sendInput(keystrokes);
  }

  async readPane(shell: PaneShell, includesHistory: boolean): Promise<TmuxPaneContent> {
    const script = formatPaneContentScript(this.getActiveClient(shell).tty, includesHistory);
    const connection = this.session.getConnection();
    const { exitCode, stdout } = await runScript(connection, script, HISTORY_LIMITS);
    if (exitCode !== 0)
      throw new CodedError('tmuxHistoryUnread', `Pane capture failed: exitCode=${exitCode}`);
    return parsePaneContent(stdout);
  }

  /** The client that runs in `shell` now. The status alone may list one that has detached since. */
  findActiveClient(shell: PaneShell): TmuxClient | undefined {
    return shell.store.getState().tmuxSession ? this.findClient(shell) : undefined;
  }

  /**
   * Switches the focused pane's tmux client to `target`, or attaches in another pane.
   * A name opens the session of that name, which is created if needed.
   */
  async openSession(group: PaneGroup, target: TmuxSession | string): Promise<void> {
    const shell = group.getFocusedPane()?.shell;
    const client = shell && this.findActiveClient(shell);
    const isName = typeof target === 'string';
    const launch = shell?.launch;
    if (isName && launch?.kind === 'script' && launch.isInheritedByTmux)
      return group.openLaunch({ kind: 'tmux', sessionName: target, shellScript: launch.script });
    if (!client?.terminalName)
      return group.openLaunch(
        isName ? { kind: 'tmux', sessionName: target } : { kind: 'tmuxSession', session: target },
      );

    const targetArgument = `-t ${quoteTmuxArgument(isName ? `=${target}` : target.id)}`;
    const { exitCode, stderr } = await runScript(
      this.session.getConnection(),
      [
        TMUX_PREAMBLE,
        isName
          ? `tmux has-session ${targetArgument} || tmux -u new-session -d -s ${quoteTmuxArgument(target)}`
          : '',
        `tmux switch-client -c ${quoteShellArgument(client.tty)} ${targetArgument}`,
      ].join('\n'),
    );
    await this.refreshStatus();
    if (exitCode !== 0)
      throw new CodedError('tmuxCommandFailed', `switch-client failed: stderr=${stderr}`);
  }

  private getActiveClient(shell: PaneShell): TmuxClient {
    const client = this.findActiveClient(shell);
    if (!client) throw new CodedError('notInTmux', 'The pane has no tmux client');
    return client;
  }

  private scheduleRefresh(delayMs: number): void {
    this.refreshTimer ??= setTimeout(() => void this.refreshStatus('background'), delayMs);
  }

  private updateShell(shell: PaneShell): void {
    const sessionId = this.findClient(shell)?.sessionId;
    const session = this.store.getState().status?.sessions.find(({ id }) => id === sessionId);
    shell.store.setState({ tmuxSession: session ?? null, tmuxSessionName: session?.name ?? null });
  }

  private findClient(shell: PaneShell): TmuxClient | undefined {
    const { clients = [], sessions = [] } = this.store.getState().status ?? {};
    const { info, isFullScreen } = shell.store.getState();
    if (info) return clients.find(({ tty }) => tty === info.tty);
    const namedClient = clients.find(({ terminalName }) => terminalName === shell.terminalName);
    if (namedClient || !isFullScreen) return namedClient;
    // Before 3.2 a client has no terminal name, so only the session that the app opened is known.
    const { launch } = shell;
    const launchedId =
      launch.kind === 'tmuxSession'
        ? launch.session.id
        : sessions.find(({ name }) => launch.kind === 'tmux' && name === launch.sessionName)?.id;
    return clients.find(
      ({ terminalName, sessionId }) => terminalName === '' && sessionId === launchedId,
    );
  }
}
