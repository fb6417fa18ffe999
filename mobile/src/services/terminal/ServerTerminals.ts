import { createStore } from 'zustand/vanilla';

import type { Prompter } from '../../types/prompt';
import type { SshConnection, TerminalSize } from '../../types/ssh';
import { DisposableStore } from '../DisposableStore';
import type { ServerSession } from '../sessions/ServerSession';
import { PaneGroup } from './PaneGroup';
import type { PaneLaunch } from './paneLaunch';
import { PaneShell } from './PaneShell';
import { listPersistentShells, terminatePersistentShells } from './persistent/shellDirectory';
import { resolvePrintedPath } from './resolvePrintedPath';
import { createSavedGroup, type SavedGroup, type SavedPanes } from './savedPanes';
import { ShellOpener, type ShellSettings } from './ShellOpener';
import type { TerminalPane } from './TerminalPane';
import { TmuxController } from './TmuxController';

// Below this round trip, an echo is too quick for a prediction to help.
const MIN_PREDICTION_LATENCY_MS = 80;

export interface TerminalDependencies extends ShellSettings {
  prompter: Prompter;
  getProfileLaunch(profileId: string): PaneLaunch;
  /** The best guess for a pty whose page has not measured itself yet. */
  getInitialSize(): TerminalSize;
  isPredictionEnabled(): boolean;
  loadPanes(): SavedPanes | undefined;
  savePanes(panes: Omit<SavedPanes, 'savedAt'>): void;
  onResize(size: TerminalSize): void;
  /** A program has asked for attention in a pane that is not on screen. */
  onAttention(paneId: string, message: string): void;
  onTmuxError(error: unknown): void;
}

export interface ShellActivity {
  shell: PaneShell;
  /** The names of the programs that run in it. Null when the server could not be asked. */
  programs: string[] | null;
}

interface TerminalsState {
  shells: PaneShell[];
  groups: Partial<Record<string, PaneGroup>>;
  /** The number of panes that are marked for attention. */
  attentionCount: number;
}

/** Every terminal pane of one session, grouped by window. */
export class ServerTerminals {
  readonly store = createStore<TerminalsState>(() => ({
    shells: [],
    groups: {},
    attentionCount: 0,
  }));
  readonly tmux: TmuxController;
  private opener: ShellOpener | null = null;
  /** Exists before any view, so that its shell opens with the connection. The first window takes it. */
  private unassignedGroup: PaneGroup | null;
  /** Saved for windows that have not opened yet. */
  private unopenedGroups: SavedGroup[];
  private closedShells: SavedPanes['closedShells'];
  private hasConnected = false;
  private isDisposed = false;
  private readonly disposables = new DisposableStore();

  constructor(
    private readonly session: ServerSession,
    private readonly dependencies: TerminalDependencies,
  ) {
    const saved = dependencies.loadPanes();
    this.unopenedGroups = saved?.groups ?? [];
    this.closedShells = saved?.closedShells ?? [];
    this.tmux = new TmuxController(session, () => this.store.getState().shells);
    const firstGroup = this.createGroup();
    this.unassignedGroup = firstGroup;
    this.disposables.addSubscription(session.store.subscribe(this.updateTyping));
    this.disposables.addSubscription(
      session.onConnected((connection) => {
        this.setOpener(new ShellOpener(connection, dependencies));
        // The profile is read now: the user may have edited it after a failed attempt.
        if (!this.hasConnected && !firstGroup.getFocusedPane())
          firstGroup.splitPane('column', dependencies.getProfileLaunch(session.profileId));
        this.hasConnected = true;
        void this.terminateClosedShells(connection);
        return () => this.setOpener(null);
      }),
    );
  }

  /** Returns the window's panes. A further window starts with saved panes, or one login shell. */
  openGroup(windowId: string): PaneGroup {
    const { groups } = this.store.getState();
    const existingGroup = groups[windowId];
    if (existingGroup) return existingGroup;
    const group = this.unassignedGroup ?? this.createGroup();
    if (!this.unassignedGroup && !group.getFocusedPane()) group.splitPane('column');
    this.unassignedGroup = null;
    this.store.setState({ groups: { ...groups, [windowId]: group } });
    this.savePanes();
    return group;
  }

  /** For a window that has closed. A persistent shell that runs a program stays on the server. */
  async closeGroup(windowId: string): Promise<void> {
    const { [windowId]: group, ...groups } = this.store.getState().groups;
    if (!group) return;
    this.store.setState({ groups });
    const shells = group.store.getState().panes.map(({ shell }) => shell);
    for (const { shell, programs } of await this.inspectShells(shells)) {
      if (programs?.length === 0) void this.endShell(shell);
      else this.removeShell(shell).dispose();
    }
    this.savePanes();
  }

  /** Focuses the pane in whichever window has it. */
  focusPane(paneId: string): void {
    this.listGroups()
      .find(({ store }) => store.getState().panes.some(({ id }) => id === paneId))
      ?.focusPane(paneId);
  }

  /** The absolute form of a path that `pane` has printed. Rejects if nothing is there. */
  async resolvePath({ shell, store }: TerminalPane, path: string): Promise<string> {
    const location = {
      tmuxClientTty: this.tmux.findActiveClient(shell)?.tty,
      shellId: shell.store.getState().shellId,
      title: store.getState().title,
    };
    return resolvePrintedPath(this.session.getConnection(), location, path);
  }

  listConnectionBoundShells(): PaneShell[] {
    return this.store.getState().shells.filter((shell) => shell.isConnectionBound());
  }

  /** Finds what would end with each shell. A tmux client does not count: its session continues. */
  async inspectShells(shells = this.store.getState().shells): Promise<ShellActivity[]> {
    const { connection, silentSince } = this.session.store.getState();
    const canAsk =
      connection && silentSince === null && shells.some(({ store }) => store.getState().shellId);
    const listedShells = canAsk
      ? await listPersistentShells(connection, { priority: 'background' }).catch(() => null)
      : null;
    return shells.map((shell) => {
      const { shellId, status } = shell.store.getState();
      if (shellId === null) return { shell, programs: shell.isConnectionBound() ? null : [] };
      if (status === 'displaced') return { shell, programs: [] };
      if (!listedShells) return { shell, programs: shell.isUnused() ? [] : null };
      const programs = listedShells.find((listed) => listed.shellId === shellId)?.programs ?? [];
      return { shell, programs: programs.filter((name) => !/^tmux(:|$)/.test(name)) };
    });
  }

  /** Closes the panes of `shells` without asking, and waits briefly for the server to confirm. */
  async endShells(shells: PaneShell[]): Promise<void> {
    const endings = shells.map((shell) => this.endShell(shell));
    for (const group of this.listGroups()) shells.forEach((shell) => group.removeShell(shell));
    await Promise.all(endings);
  }

  /** Tells each pane whether keys can be sent, and whether to predict their echo. */
  readonly updateTyping = (): void => {
    const { latencyMs, silentSince } = this.session.store.getState();
    const isPredicting =
      this.dependencies.isPredictionEnabled() && (latencyMs ?? 0) > MIN_PREDICTION_LATENCY_MS;
    for (const group of this.listGroups()) {
      const { panes, modifiers } = group.store.getState();
      for (const pane of panes) {
        const { input } = pane.shell;
        input.setLinkSilent(silentSince !== null);
        const isLiteral = input.store.getState().isOpen && !modifiers.ctrl && !modifiers.alt;
        pane.setPredictionLatency(isPredicting && isLiteral ? latencyMs : null);
      }
    }
  };

  /** Ends the ordinary shells. Persistent ones keep running, and the next session reopens them. */
  dispose(): void {
    this.isDisposed = true;
    this.store.getState().shells.forEach((shell) => this.removeShell(shell).dispose());
    this.disposables.dispose();
  }

  private listGroups(): PaneGroup[] {
    return [this.unassignedGroup, ...Object.values(this.store.getState().groups)].filter(
      (group) => !!group,
    );
  }

  private setOpener(opener: ShellOpener | null): void {
    this.opener = opener;
    if (!opener) this.tmux.cancelRefresh();
    this.store.getState().shells.forEach((shell) => shell.setOpener(opener));
  }

  private createGroup(): PaneGroup {
    const group = new PaneGroup({
      prompter: this.dependencies.prompter,
      openShell: (launch) => this.openShell(launch),
      closeShell: (shell) => void this.endShell(shell),
      onResize: this.dependencies.onResize,
      onInput: (shell) => this.tmux.handleInput(shell),
      readTmuxPane: (shell, includesHistory) => this.tmux.readPane(shell, includesHistory),
      onError: this.dependencies.onTmuxError,
    });
    const [savedGroup, ...otherGroups] = this.unopenedGroups;
    if (savedGroup) group.restorePanes(savedGroup);
    this.unopenedGroups = otherGroups;
    this.disposables.addSubscription(group.store.subscribe(this.savePanes));
    this.disposables.addSubscription(group.store.subscribe(this.updateTyping));
    return group;
  }

  private openShell(launch: PaneLaunch): PaneShell {
    const shell = new PaneShell(launch, this.dependencies.getInitialSize(), () =>
      this.tmux.handleClientStart(),
    );
    // These subscriptions end with the shell.
    shell.attention.store.subscribe(() => this.handleAttention(shell));
    shell.store.subscribe(this.savePanes);
    shell.input.store.subscribe(this.updateTyping);
    this.store.setState(({ shells }) => ({ shells: [...shells, shell] }));
    shell.setOpener(this.opener);
    return shell;
  }

  private removeShell(shell: PaneShell): PaneShell {
    this.store.setState(({ shells }) => ({ shells: shells.filter((other) => other !== shell) }));
    shell.attention.clearRequest();
    return shell;
  }

  private handleAttention(shell: PaneShell): void {
    const { shells } = this.store.getState();
    this.store.setState({
      attentionCount: shells.filter(({ attention }) => attention.store.getState().request).length,
    });
    const { request } = shell.attention.store.getState();
    const pane = this.listGroups()
      .flatMap(({ store }) => store.getState().panes)
      .find((candidate) => candidate.shell === shell);
    if (request && pane && !pane.isOnScreen)
      this.dependencies.onAttention(pane.id, request.message);
  }

  private async endShell(shell: PaneShell): Promise<void> {
    const { shellId, status } = this.removeShell(shell).store.getState();
    if (shellId === null || status === 'displaced') return shell.dispose();
    const closedShell = { shellId, ownerId: shell.ownerId };
    this.closedShells = [...this.closedShells, closedShell];
    const isConfirmed = await shell.terminate();
    const { connection, silentSince } = this.session.store.getState();
    if (isConfirmed) this.forgetClosedShells([closedShell]);
    else if (connection && silentSince === null) await this.terminateClosedShells(connection);
  }

  /** A failure leaves the shells to the next connection. */
  private async terminateClosedShells(connection: SshConnection): Promise<void> {
    const { closedShells } = this;
    if (closedShells.length === 0) return;
    await terminatePersistentShells(connection, closedShells, { priority: 'background' }).then(
      () => this.forgetClosedShells(closedShells),
      () => {},
    );
  }

  private forgetClosedShells(endedShells: SavedPanes['closedShells']): void {
    this.closedShells = this.closedShells.filter((shell) => !endedShells.includes(shell));
    this.savePanes();
  }

  private readonly savePanes = (): void => {
    if (this.isDisposed) return;
    const groups = this.listGroups().flatMap(
      ({ store }) => createSavedGroup(store.getState()) ?? [],
    );
    this.dependencies.savePanes({
      groups: [...groups, ...this.unopenedGroups],
      closedShells: this.closedShells,
    });
  };
}
