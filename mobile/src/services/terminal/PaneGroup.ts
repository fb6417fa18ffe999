import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import type { Prompter } from '../../types/prompt';
import type { TerminalSize } from '../../types/ssh';
import type { KeyModifiers } from '../../types/terminalPage';
import { ComposeDraft } from './ComposeDraft';
import { NO_MODIFIERS } from './encodeKeys';
import { SHELL_LAUNCH, type PaneLaunch } from './paneLaunch';
import {
  listPaneIds,
  removeFromLayout,
  replaceInLayout,
  resizeSplit,
  splitLayout,
  type PaneLayout,
  type SplitDirection,
} from './paneLayout';
import type { PaneShell } from './PaneShell';
import type { SavedGroup } from './savedPanes';
import { TerminalPane } from './TerminalPane';
import type { TmuxPaneContent } from './tmuxPaneScripts';

export const MAX_PANE_COUNT = 4;

export type TerminalSheet =
  | { kind: 'snippets' | 'tmuxSessions' | 'paneMenu' | 'persistentShells' | 'attach' }
  | { kind: 'link'; url: string };

/** The row above the keys. */
export type TerminalAccessory = 'search' | 'tmux' | 'functionKeys';

export interface PaneGroupState {
  /** In creation order, which keeps each pane's view mounted when the layout changes. */
  panes: TerminalPane[];
  layout: PaneLayout | null;
  focusedPaneId: string | null;
  isMaximized: boolean;
  /** True while the panes do not all fit at a usable size, so that only the focused one shows. */
  isCrowded: boolean;
  isComposing: boolean;
  modifiers: KeyModifiers;
  accessory: TerminalAccessory | null;
  sheet: TerminalSheet | null;
}

export interface PaneGroupOwner {
  prompter: Prompter;
  openShell(launch: PaneLaunch): PaneShell;
  closeShell(shell: PaneShell): void;
  onResize(size: TerminalSize): void;
  onInput(shell: PaneShell): void;
  readTmuxPane(shell: PaneShell, includesHistory: boolean): Promise<TmuxPaneContent>;
  onError(error: unknown): void;
}

/** The panes of one server in one window. Touch controls and hardware shortcuts both call it. */
export class PaneGroup {
  readonly store = createStore<PaneGroupState>(() => ({
    panes: [],
    layout: null,
    focusedPaneId: null,
    isMaximized: false,
    isCrowded: false,
    isComposing: false,
    modifiers: NO_MODIFIERS,
    accessory: null,
    sheet: null,
  }));
  readonly draft = new ComposeDraft();

  constructor(private readonly owner: PaneGroupOwner) {}

  getFocusedPane(): TerminalPane | undefined {
    const { panes, focusedPaneId } = this.store.getState();
    return panes.find(({ id }) => id === focusedPaneId);
  }

  /** Splits the focused pane, or opens the first one. Does nothing at `MAX_PANE_COUNT`. */
  splitPane(direction: SplitDirection, launch = SHELL_LAUNCH): void {
    const { panes, layout, focusedPaneId } = this.store.getState();
    if (panes.length >= MAX_PANE_COUNT) return;
    const pane = this.createPane(launch);
    this.store.setState({
      panes: [...panes, pane],
      layout:
        layout && focusedPaneId ? splitLayout(layout, focusedPaneId, pane.id, direction) : pane.id,
      focusedPaneId: pane.id,
      isMaximized: false,
    });
  }

  /** Reopens the persistent shells of an earlier run of the app. */
  restorePanes({ panes, ...state }: SavedGroup): void {
    this.store.setState({
      ...state,
      panes: panes.map(({ id, shellId, title, ...saved }) =>
        this.createPane({ kind: 'attach', shellId, title, saved }, id),
      ),
    });
  }

  /** Shows `launch` in a pane of its own. It asks before it ends a program to make room. */
  async openLaunch(launch: PaneLaunch): Promise<void> {
    const { panes } = this.store.getState();
    const focusedPane = this.getFocusedPane();
    const shownPane =
      launch.kind === 'attach' &&
      panes.find(({ shell }) => shell.store.getState().shellId === launch.shellId);
    if (shownPane) {
      shownPane.shell.restartShell();
      return this.focusPane(shownPane.id);
    }
    if (!focusedPane) return this.splitPane('column', launch);
    if (panes.length === 1 && focusedPane.shell.isUnused())
      return this.replacePane(focusedPane, launch);
    if (panes.length < MAX_PANE_COUNT) {
      this.splitPane('column', launch);
      // A third pane would be too small to work in.
      return this.store.setState({ isMaximized: panes.length > 1 });
    }
    const exitedPane = panes.find(({ shell }) => shell.store.getState().status === 'exited');
    if (exitedPane) return this.replacePane(exitedPane, launch);
    const isConfirmed = await this.owner.prompter.requestConfirmation({
      title: `Replace pane ${this.getPaneNumber(focusedPane.id)}?`,
      message: 'All four panes are open. Whatever runs in this one outside your own tmux will end.',
      confirmLabel: 'Replace',
      isDestructive: true,
    });
    if (isConfirmed) this.replacePane(focusedPane, launch);
  }

  /** Asks first when closing could end the user's work. */
  async closePane(paneId = this.store.getState().focusedPaneId): Promise<void> {
    const pane = this.store.getState().panes.find(({ id }) => id === paneId);
    if (!pane) return;
    const { status, shellId } = pane.shell.store.getState();
    const needsConfirmation =
      shellId === null
        ? pane.shell.isConnectionBound()
        : status !== 'displaced' && !pane.shell.isUnused();
    const isConfirmed =
      !needsConfirmation ||
      (await this.owner.prompter.requestConfirmation({
        title: `Close pane ${this.getPaneNumber(pane.id)}?`,
        message: pane.shell.store.getState().tmuxSession
          ? 'Its shell will end. The tmux session keeps running.'
          : 'Its shell and whatever runs in it will end.',
        confirmLabel: 'Close',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    this.owner.closeShell(pane.shell);
    this.removeShell(pane.shell);
  }

  /** Removes the pane of a shell that has been closed, if it is in this group. */
  removeShell(shell: PaneShell): void {
    const { panes, layout, focusedPaneId } = this.store.getState();
    const pane = panes.find((candidate) => candidate.shell === shell);
    if (!pane) return;
    const remainingPanes = panes.filter((candidate) => candidate !== pane);
    this.store.setState({
      panes: remainingPanes,
      layout: layout && removeFromLayout(layout, pane.id),
      focusedPaneId:
        focusedPaneId === pane.id ? (remainingPanes.at(-1)?.id ?? null) : focusedPaneId,
      isMaximized: false,
    });
  }

  /** From 1, in reading order. */
  getPaneNumber(paneId: string): number {
    return this.getOrderedIds().indexOf(paneId) + 1;
  }

  focusPane(paneId: string): void {
    if (paneId !== this.store.getState().focusedPaneId)
      this.store.setState({ focusedPaneId: paneId, modifiers: NO_MODIFIERS });
  }

  focusAdjacentPane(step: 1 | -1): void {
    const paneIds = this.getOrderedIds();
    const index = paneIds.indexOf(this.store.getState().focusedPaneId ?? '');
    const paneId = paneIds.at((index + step) % paneIds.length);
    if (paneId) this.focusPane(paneId);
  }

  toggleMaximized(): void {
    this.store.setState(({ isMaximized, panes }) => ({
      isMaximized: !isMaximized && panes.length > 1,
    }));
  }

  resizeSplit(splitId: string, ratio: number): void {
    this.store.setState(({ layout }) => ({
      layout: layout && resizeSplit(layout, splitId, ratio),
    }));
  }

  toggleModifier(name: keyof KeyModifiers): void {
    this.store.setState(({ modifiers }) => ({
      modifiers: { ...modifiers, [name]: !modifiers[name] },
    }));
  }

  toggleAccessory(accessory: TerminalAccessory): void {
    this.store.setState((state) => ({
      accessory: state.accessory === accessory ? null : accessory,
    }));
  }

  toggleComposing(): void {
    this.store.setState(({ isComposing }) => ({ isComposing: !isComposing, accessory: null }));
  }

  /** Pass null to dismiss. */
  showSheet(sheet: TerminalSheet | null): void {
    this.store.setState({ sheet });
  }

  private getOrderedIds(): string[] {
    const { layout } = this.store.getState();
    return layout ? listPaneIds(layout) : [];
  }

  private consumeModifiers(): KeyModifiers {
    const { modifiers } = this.store.getState();
    if (modifiers !== NO_MODIFIERS) this.store.setState({ modifiers: NO_MODIFIERS });
    return modifiers;
  }

  private createPane(launch: PaneLaunch, id: string = createUuid()): TerminalPane {
    const { owner } = this;
    const shell = owner.openShell(launch);
    return new TerminalPane(id, shell, {
      prompter: owner.prompter,
      consumeModifiers: () => this.consumeModifiers(),
      onTouched: () => this.focusPane(id),
      onLink: (url) => this.showSheet({ kind: 'link', url }),
      onResize: owner.onResize,
      onInput: () => owner.onInput(shell),
      readTmuxPane: (includesHistory) => owner.readTmuxPane(shell, includesHistory),
      onError: owner.onError,
    });
  }

  private replacePane(previousPane: TerminalPane, launch: PaneLaunch): void {
    const { panes, layout } = this.store.getState();
    if (!layout || !panes.includes(previousPane)) return;
    this.owner.closeShell(previousPane.shell);
    const pane = this.createPane(launch);
    this.store.setState({
      panes: [...panes.filter((candidate) => candidate !== previousPane), pane],
      layout: replaceInLayout(layout, previousPane.id, pane.id),
      focusedPaneId: pane.id,
    });
  }
}
