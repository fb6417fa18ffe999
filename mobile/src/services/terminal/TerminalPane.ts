import { createStore } from 'zustand/vanilla';

import type { Prompter } from '../../types/prompt';
import type { TerminalSize } from '../../types/ssh';
import type {
  HostMessage,
  KeyModifiers,
  PageMessage,
  SearchResult,
  SelectionMenuState,
  SoftKeyboardRequest,
  SpecialKey,
} from '../../types/terminalPage';
import { encodeUtf8 } from './binaryText';
import { applyModifiers } from './encodeKeys';
import { PaneCommands } from './PaneCommands';
import type { PaneShell } from './PaneShell';
import { describePaste } from './pastedText';
import { TmuxHistory, type HistorySource } from './TmuxHistory';

const MAX_TITLE_LENGTH = 200;
// A mouse or focus report, or the arrow key for a wheel. Any other report answers a query.
const USER_REPORT = /^\x1b(?:\[[<MIO]|[[O][AB]$)/;

/** A mounted terminal page, with the device functions that go with it. */
export interface PaneView {
  postMessage(message: HostMessage): void;
  requestFocus(): void;
  pasteClipboard(): void;
  copyText(text: string, isFromServer: boolean): void;
}

type InputPage = Pick<PaneView, 'postMessage' | 'requestFocus'>;

/** What a pane needs from the group that contains it. */
export interface PaneOwner extends HistorySource {
  prompter: Prompter;
  /** Returns the latched modifiers and releases them. */
  consumeModifiers(): KeyModifiers;
  onTouched(): void;
  onLink(url: string): void;
  onResize(size: TerminalSize): void;
  onInput(): void;
}

interface PaneState {
  /** As the remote program set it. */
  title: string;
  searchResult: SearchResult | null;
  selectionMenu: SelectionMenuState | null;
}

/** Connects a shell to the page that shows it, and offers the actions on one pane. */
export class TerminalPane {
  readonly store = createStore<PaneState>(() => ({
    title: '',
    searchResult: null,
    selectionMenu: null,
  }));
  readonly commands: PaneCommands;
  readonly history: TmuxHistory;
  /** True while a page shows the pane to the user. */
  isOnScreen = false;
  private latestQuery = '';
  private predictionLatencyMs: number | null = null;
  private view: PaneView | null = null;
  private inputPage: InputPage | null = null;

  constructor(
    readonly id: string,
    readonly shell: PaneShell,
    private readonly owner: PaneOwner,
  ) {
    this.commands = new PaneCommands(shell, owner.prompter, () => this.handleInput());
    this.history = new TmuxHistory(shell, owner);
    // The subscription ends with the shell.
    shell.store.subscribe(({ tmuxSession, status }, previous) => {
      const hasTmuxChanged = (tmuxSession === null) !== (previous.tmuxSession === null);
      if (hasTmuxChanged) this.view?.postMessage({ type: 'setInTmux', isInTmux: this.isInTmux() });
      if (hasTmuxChanged || status !== previous.status) this.history.showLiveScreen();
    });
  }

  /** Call once the page is configured. The pane restores its screen there. */
  attachView(view: PaneView): void {
    this.view = view;
    this.store.setState({ searchResult: null, selectionMenu: null });
    view.postMessage({ type: 'setPrediction', latencyMs: this.predictionLatencyMs });
    view.postMessage({ type: 'setInTmux', isInTmux: this.isInTmux() });
    this.history.setPage(view.postMessage);
    this.shell.output.attachPage(view.postMessage);
  }

  detachView(view: PaneView): void {
    if (view !== this.view) return;
    this.view = null;
    this.isOnScreen = false;
    this.history.setPage(null);
    this.shell.output.detachPage();
  }

  setVisible(isVisible: boolean): void {
    this.isOnScreen = isVisible;
    this.shell.output.setVisible(isVisible);
    this.view?.postMessage({ type: 'setVisible', isVisible });
  }

  /** The round trip that predicted keys wait for. Null turns prediction off. */
  setPredictionLatency(latencyMs: number | null): void {
    if (latencyMs === this.predictionLatencyMs) return;
    this.predictionLatencyMs = latencyMs;
    this.view?.postMessage({ type: 'setPrediction', latencyMs });
  }

  /** Gives the keyboard focus to a page other than the view, which is on an external display. */
  setInputPage(page: InputPage | null): void {
    this.inputPage = page;
  }

  focusInput(softKeyboard: SoftKeyboardRequest): void {
    const page = this.inputPage ?? this.view;
    page?.requestFocus();
    page?.postMessage({ type: 'focus', softKeyboard });
  }

  blurInput(): void {
    (this.inputPage ?? this.view)?.postMessage({ type: 'blur' });
  }

  pressKey(key: SpecialKey): void {
    this.view?.postMessage({ type: 'pressKey', key, modifiers: this.owner.consumeModifiers() });
  }

  /** Applies the latched modifiers. */
  typeText(text: string): void {
    this.view?.postMessage({
      type: 'typeText',
      text: applyModifiers(text, this.owner.consumeModifiers()),
    });
  }

  /** Asks first when `text` would run commands. */
  pasteText(text: string): void {
    this.view?.postMessage({ type: 'paste', text });
  }

  pasteClipboard(): void {
    this.view?.pasteClipboard();
  }

  copySelection(): void {
    this.view?.postMessage({ type: 'copySelection' });
  }

  selectAll(): void {
    this.view?.postMessage({ type: 'selectAll' });
  }

  /** An empty `query` ends the search. In the user's tmux, it searches tmux's history. */
  async findMatch(query: string, direction: 'next' | 'previous'): Promise<void> {
    this.latestQuery = query;
    if (query === '') this.store.setState({ searchResult: null });
    else if (this.isInTmux()) await this.history.showHistory();
    if (query === this.latestQuery) this.view?.postMessage({ type: 'search', query, direction });
  }

  /** Writes to the pty directly, without the page or the latched modifiers. */
  sendInput(text: string): void {
    this.shell.writeInput(text);
    this.handleInput();
  }

  handleMessage(view: PaneView, message: PageMessage): void {
    if (view !== this.view) return;
    const { shell, owner } = this;
    switch (message.type) {
      case 'acknowledge':
        return shell.output.acknowledgeOutput(message.endOffset);
      case 'snapshot':
        return shell.output.saveSnapshot(message.snapshot, message.size);
      case 'resize':
        owner.onResize(message.size);
        return shell.resizePty(message.size);
      case 'keystroke':
        return this.sendInput(applyModifiers(message.text, owner.consumeModifiers()));
      case 'input':
        return this.sendInput(message.text);
      case 'report':
        return this.sendReport(message.text);
      case 'binaryInput':
        return shell.input.writeReport(
          Uint8Array.from(message.bytes, (byte) => byte.charCodeAt(0)),
        );
      case 'confirmPaste':
        return void this.confirmPaste(message.text);
      case 'copy':
        return view.copyText(message.text, message.isFromServer);
      case 'touched':
        shell.attention.clearRequest();
        return owner.onTouched();
      case 'tmuxScroll':
        return void this.history.scrollRows(message.rowCount);
      case 'scrolledToEnd':
        return this.history.showLiveScreen();
      case 'link':
        return owner.onLink(message.url);
      case 'title':
        return this.store.setState({ title: message.title.slice(0, MAX_TITLE_LENGTH) });
      case 'searchResult':
        return this.store.setState({ searchResult: message.result });
      case 'selectionMenu':
        return this.store.setState({ selectionMenu: message.menu });
    }
  }

  private sendReport(text: string): void {
    if (!USER_REPORT.test(text)) return this.shell.writeReply(text);
    this.shell.output.expectEcho();
    this.shell.input.writeReport(encodeUtf8(text));
    this.owner.onInput();
  }

  private async confirmPaste(text: string): Promise<void> {
    const isConfirmed = await this.owner.prompter.requestConfirmation(describePaste(text));
    if (isConfirmed) this.view?.postMessage({ type: 'paste', text, isConfirmed });
  }

  private isInTmux(): boolean {
    return this.shell.store.getState().tmuxSession !== null;
  }

  private handleInput(): void {
    this.history.showLiveScreen();
    this.owner.onInput();
  }
}
