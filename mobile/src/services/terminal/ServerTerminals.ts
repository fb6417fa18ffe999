import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '../../types/subscription';
import type { Prompter } from '../../types/prompt';
import type { SshConnection, TerminalSize } from '../../types/ssh';
import type { ServerSession } from '../sessions/ServerSession';
import { PaneGroup } from './PaneGroup';
import type { PaneLaunch } from './paneLaunch';
import { PaneShell } from './PaneShell';
import { TmuxController } from './TmuxController';

export interface TerminalDependencies {
  prompter: Prompter;
  getProfileLaunch(profileId: string): PaneLaunch;
  /** The best guess for a pty whose page has not measured itself yet. */
  getInitialSize(): TerminalSize;
  onResize(size: TerminalSize): void;
}

/** Every terminal pane of one session, grouped by window. */
export class ServerTerminals {
  readonly store = createStore<{ shells: PaneShell[]; groups: Partial<Record<string, PaneGroup>> }>(
    () => ({
      shells: [],
      groups: {},
    }),
  );
  readonly tmux: TmuxController;
  private connection: SshConnection | null = null;
  /** Exists before any view, so that its shell opens with the connection. The first window takes it. */
  private unassignedGroup: PaneGroup | null;
  private readonly unsubscribe: Unsubscribe;

  constructor(
    session: ServerSession,
    private readonly dependencies: TerminalDependencies,
  ) {
    this.tmux = new TmuxController(session, () => this.store.getState().shells);
    const firstGroup = this.createGroup();
    this.unassignedGroup = firstGroup;
    let isFirstConnection = true;
    this.unsubscribe = session.onConnected((connection) => {
      this.setConnection(connection);
      // The profile is read now: the user may have edited it after a failed attempt.
      if (isFirstConnection && !firstGroup.getFocusedPane())
        firstGroup.splitPane('column', dependencies.getProfileLaunch(session.profileId));
      isFirstConnection = false;
      return () => this.setConnection(null);
    });
  }

  /** Returns the window's panes. A further window starts with one login shell. */
  openGroup(windowId: string): PaneGroup {
    const { groups } = this.store.getState();
    const existingGroup = groups[windowId];
    if (existingGroup) return existingGroup;
    const group = this.unassignedGroup ?? this.createGroup();
    if (!this.unassignedGroup) group.splitPane('column');
    this.unassignedGroup = null;
    this.store.setState({ groups: { ...groups, [windowId]: group } });
    return group;
  }

  /** Ends the shells of a window that has closed. */
  closeGroup(windowId: string): void {
    const { [windowId]: group, ...groups } = this.store.getState().groups;
    group?.store.getState().panes.forEach(({ shell }) => this.closeShell(shell));
    this.store.setState({ groups });
  }

  listConnectionBoundShells(): PaneShell[] {
    return this.store.getState().shells.filter((shell) => shell.hasReceivedInput);
  }

  dispose(): void {
    this.store.getState().shells.forEach((shell) => this.closeShell(shell));
    this.unsubscribe();
  }

  private setConnection(connection: SshConnection | null): void {
    this.connection = connection;
    if (!connection) this.tmux.cancelRefresh();
    this.store.getState().shells.forEach((shell) => shell.setConnection(connection));
  }

  private createGroup(): PaneGroup {
    return new PaneGroup({
      prompter: this.dependencies.prompter,
      openShell: (launch) => this.openShell(launch),
      closeShell: (shell) => this.closeShell(shell),
      onResize: this.dependencies.onResize,
      onInput: (shell) => this.tmux.handleInput(shell),
    });
  }

  private openShell(launch: PaneLaunch): PaneShell {
    const shell = new PaneShell(launch, this.dependencies.getInitialSize(), () =>
      this.tmux.handleVersionQuery(),
    );
    this.store.setState(({ shells }) => ({ shells: [...shells, shell] }));
    shell.setConnection(this.connection);
    return shell;
  }

  private closeShell(shell: PaneShell): void {
    shell.dispose();
    this.store.setState(({ shells }) => ({
      shells: shells.filter((candidate) => candidate !== shell),
    }));
  }
}
