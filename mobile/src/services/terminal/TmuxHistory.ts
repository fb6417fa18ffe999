import { createStore } from 'zustand/vanilla';

import type { HostMessage } from '../../types/terminalPage';
import { encodeUtf8 } from './binaryText';
import { encodeSpecialKey, NO_MODIFIERS } from './encodeKeys';
import type { PaneShell } from './PaneShell';
import { formatInputModes, hasApplicationCursorKeys } from './terminalModes';
import type { TmuxPaneContent } from './tmuxPaneScripts';

// Scroll steps closer than this are one gesture, for which the server is asked once.
const GESTURE_GAP_MS = 700;

export interface HistorySource {
  readTmuxPane(includesHistory: boolean): Promise<TmuxPaneContent>;
  onError(error: unknown): void;
}

/**
 * Shows a copy of the history of the user's tmux in a pane's page, in place of its live output.
 * The page then scrolls and searches it like its own scrollback, and tmux never enters copy mode.
 */
export class TmuxHistory {
  readonly store = createStore<{ status: 'live' | 'loading' | 'shown' }>(() => ({
    status: 'live',
  }));
  private postMessage: ((message: HostMessage) => void) | null = null;
  private request: Promise<TmuxPaneContent | null> | null = null;
  private pendingRowCount = 0;
  private gesture: { takesArrowKeys: boolean; time: number } | null = null;

  constructor(
    private readonly shell: PaneShell,
    private readonly source: HistorySource,
  ) {}

  private get isShown(): boolean {
    return this.store.getState().status === 'shown';
  }

  /** Call with each new page, which starts on the live screen. */
  setPage(postMessage: TmuxHistory['postMessage']): void {
    this.postMessage = postMessage;
    this.resetState();
  }

  /** A negative `rowCount` scrolls towards older output. */
  async scrollRows(rowCount: number): Promise<void> {
    if (this.isShown) return this.postMessage?.({ type: 'scrollRows', rowCount });
    const { gesture } = this;
    if (gesture && Date.now() - gesture.time < GESTURE_GAP_MS) {
      gesture.time = Date.now();
      if (gesture.takesArrowKeys) return this.sendArrowKeys(rowCount);
      if (rowCount > 0) return;
    }
    this.pendingRowCount += rowCount;
    if (this.request) return;
    const content = await this.requestContent(rowCount < 0);
    const totalRowCount = this.pendingRowCount;
    this.pendingRowCount = 0;
    if (!content) return;
    const takesArrowKeys = content.isFullScreen || content.isInMode;
    this.gesture = { takesArrowKeys, time: Date.now() };
    if (takesArrowKeys) return this.sendArrowKeys(totalRowCount);
    if (totalRowCount >= 0) return;
    this.showContent(content);
    await this.scrollRows(totalRowCount);
  }

  /** Resolves once the page has the history, or when there is none to show. */
  async showHistory(): Promise<void> {
    if (this.isShown) return;
    const content = await (this.request ?? this.requestContent(true));
    if (content) this.showContent(content);
  }

  /** Also drops a history that is still loading. */
  showLiveScreen(): void {
    const wasShown = this.isShown;
    this.resetState();
    if (wasShown && this.postMessage) this.shell.output.attachPage(this.postMessage);
  }

  private resetState(): void {
    this.request = null;
    this.gesture = null;
    this.pendingRowCount = 0;
    if (this.store.getState().status !== 'live') this.store.setState({ status: 'live' });
  }

  /** Resolves with null after a failure, or when the user has returned to the live screen. */
  private requestContent(includesHistory: boolean): Promise<TmuxPaneContent | null> {
    const request: Promise<TmuxPaneContent | null> = this.source
      .readTmuxPane(includesHistory)
      .catch((error: unknown) => void this.source.onError(error))
      .then((content) => {
        if (request !== this.request) return null;
        this.request = null;
        this.store.setState({ status: 'live' });
        return content ?? null;
      });
    this.request = request;
    if (includesHistory) {
      this.store.setState({ status: 'loading' });
      // The live screen then returns in one write, without a replay of the journal.
      this.shell.output.requestSnapshot();
    }
    return request;
  }

  private showContent({ history }: TmuxPaneContent): void {
    if (history === '' || this.isShown) return;
    const { output, size } = this.shell;
    output.detachPage();
    const snapshot = history.replaceAll('\n', '\r\n') + formatInputModes(output.tracker.modes);
    this.postMessage?.({ type: 'restore', snapshot, size });
    this.store.setState({ status: 'shown' });
  }

  private sendArrowKeys(rowCount: number): void {
    const isApplicationMode = hasApplicationCursorKeys(this.shell.output.tracker.modes);
    const key = encodeSpecialKey(rowCount < 0 ? 'Up' : 'Down', NO_MODIFIERS, isApplicationMode);
    this.shell.output.expectEcho();
    this.shell.input.writeReport(encodeUtf8(key.repeat(Math.abs(rowCount))));
  }
}
