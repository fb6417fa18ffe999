import type { AppSettings } from './settings';
import type { TerminalSize } from './ssh';

export type SpecialKey =
  | 'Escape'
  | 'Tab'
  | 'BackTab'
  | 'Delete'
  | 'Up'
  | 'Down'
  | 'Right'
  | 'Left'
  | 'Home'
  | 'End'
  | 'PageUp'
  | 'PageDown'
  | `F${1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12}`;

export interface KeyModifiers {
  ctrl: boolean;
  alt: boolean;
}

export interface TerminalColors {
  background: string;
  foreground: string;
  /** The cursor, the selection and its handles. */
  accent: string;
  searchMatch: string;
  /** ANSI colours 0 to 15. */
  ansi: string[];
}

export interface TerminalOptions extends Pick<
  AppSettings,
  'typeface' | 'fontSize' | 'optionAsMeta'
> {
  colors: TerminalColors;
  isScreenReaderEnabled: boolean;
}

export interface SearchResult {
  /** -1 when no highlighted match is the current one. */
  matchIndex: number;
  matchCount: number;
  /** True when the count stopped at the highlight limit. */
  isTruncated: boolean;
}

export interface SelectionMenuState {
  hasText: boolean;
  /** The file path that the selection names, as it was printed. */
  path: string | null;
  /** The edge of the pane that is clear of the selection. */
  edge: 'top' | 'bottom';
}

/** `keepClosed` opens no keyboard, and leaves one that a tap is already opening. */
export type SoftKeyboardRequest = 'show' | 'hide' | 'keepClosed';

export interface OutputMessage {
  type: 'output';
  base64: string;
  /** The stream offset that the page acknowledges after parsing. */
  endOffset: number;
  /** Present for past output: it is parsed at this size, and its queries get no reply. */
  replaySize?: TerminalSize;
}

/** From the app to the page. The first one must be `configure`. */
export type HostMessage =
  | { type: 'configure'; options: TerminalOptions }
  /** Replaces all content. `captureBase64` is a screen from the server, written before `snapshot`. */
  | { type: 'restore'; snapshot: string; captureBase64?: string; size: TerminalSize }
  /** Null turns predictive echo off. */
  | { type: 'setPrediction'; latencyMs: number | null }
  | OutputMessage
  | { type: 'requestSnapshot' }
  | { type: 'setVisible'; isVisible: boolean }
  | { type: 'focus'; softKeyboard: SoftKeyboardRequest }
  | { type: 'setKeyboardVisible'; isVisible: boolean }
  | { type: 'blur' }
  | { type: 'pressKey'; key: SpecialKey; modifiers: KeyModifiers }
  | { type: 'typeText'; text: string }
  | { type: 'paste'; text: string; isConfirmed?: boolean }
  /** In the user's tmux, the page reports scrolling instead of sending arrow keys. */
  | { type: 'setInTmux'; isInTmux: boolean }
  | { type: 'scrollRows'; rowCount: number }
  | { type: 'search'; query: string; direction: 'next' | 'previous' }
  | { type: 'selectAll' }
  | { type: 'copySelection' };

/** From the page to the app. */
export type PageMessage =
  | { type: 'ready' }
  | { type: 'acknowledge'; endOffset: number }
  | { type: 'snapshot'; snapshot: string; size: TerminalSize }
  | { type: 'resize'; size: TerminalSize }
  /** Typed text, to which the latched modifiers apply. */
  | { type: 'keystroke'; text: string }
  /** A paste or an encoded key. */
  | { type: 'input'; text: string }
  /** From the terminal itself: a mouse or focus report, or the reply to a query. */
  | { type: 'report'; text: string }
  /** One byte per character: a mouse report in the X10 encoding. */
  | { type: 'binaryInput'; bytes: string }
  | { type: 'confirmPaste'; text: string }
  | { type: 'copy'; text: string; isFromServer: boolean }
  | { type: 'touched' }
  /** The textarea has the focus, and the soft keyboard should open. */
  | { type: 'keyboardRequest' }
  | { type: 'pinch'; fontSize: number }
  /** A negative `rowCount` scrolls towards older output. */
  | { type: 'tmuxScroll'; rowCount: number }
  /** A drag has reached the last row of the scrollback. */
  | { type: 'scrolledToEnd' }
  | { type: 'shortcut'; shortcutId: string }
  | { type: 'title'; title: string }
  | { type: 'link'; url: string }
  | { type: 'searchResult'; result: SearchResult }
  | { type: 'selectionMenu'; menu: SelectionMenuState | null };
