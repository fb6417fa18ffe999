import type { Terminal } from '@xterm/xterm';

import { encodeSpecialKey } from '../src/services/terminal/encodeKeys';
import { removeControlCharacters } from '../src/services/terminal/pastedText';
import type { KeyModifiers, SpecialKey } from '../src/types/terminalPage';
import { postToHost } from './hostBridge';
import type { OutputWriter } from './OutputWriter';
import type { PredictionOverlay } from './PredictionOverlay';
import { SoftKeyboardReader } from './SoftKeyboardReader';

/** Sends keystrokes, key bar presses, pastes and the terminal's own reports to the host. */
export class KeyboardInput {
  private readonly softKeyboard: SoftKeyboardReader;
  /** The origin of the `onData` event that is being dispatched. */
  private dataSource: 'keystroke' | 'command' | 'terminal' = 'terminal';

  constructor(
    private readonly terminal: Terminal,
    container: HTMLElement,
    output: OutputWriter,
    prediction: PredictionOverlay,
  ) {
    this.softKeyboard = new SoftKeyboardReader(terminal, container, (text) =>
      this.sendText(text, 'keystroke'),
    );
    terminal.onKey(() => (this.dataSource = 'keystroke'));
    terminal.onData((text) => {
      const source = this.dataSource;
      this.dataSource = 'terminal';
      if (source !== 'terminal') prediction.addInput(text);
      if (source === 'keystroke') postToHost({ type: 'keystroke', text });
      else if (source === 'command' || !text.startsWith('\x1b'))
        postToHost({ type: 'input', text });
      else if (!output.isReplaying) postToHost({ type: 'report', text });
    });
    terminal.onBinary((bytes) => postToHost({ type: 'binaryInput', bytes }));
    container.addEventListener(
      'paste',
      (event) => {
        event.preventDefault();
        event.stopPropagation();
        this.pasteText(event.clipboardData?.getData('text/plain') ?? '', {});
      },
      true,
    );
  }

  pressKey(key: SpecialKey, modifiers: KeyModifiers): void {
    this.softKeyboard.resetField();
    const { applicationCursorKeysMode } = this.terminal.modes;
    this.sendText(encodeSpecialKey(key, modifiers, applicationCursorKeysMode), 'command');
  }

  typeText(text: string): void {
    this.softKeyboard.resetField();
    this.sendText(text, 'command');
  }

  /** As `typeText`, for a key to which the latched modifiers still apply. */
  typeKeystroke(text: string): void {
    this.softKeyboard.resetField();
    this.sendText(text, 'keystroke');
  }

  pasteText(text: string, options: { isConfirmed?: boolean }): void {
    const safeText = removeControlCharacters(text);
    if (safeText === '') return;
    const runsCommands = /[\r\n]/.test(safeText) && !this.terminal.modes.bracketedPasteMode;
    if (runsCommands && !options.isConfirmed)
      return postToHost({ type: 'confirmPaste', text: safeText });
    this.softKeyboard.resetField();
    this.dataSource = 'command';
    this.terminal.paste(safeText);
    // xterm.js empties the textarea after a paste.
    this.softKeyboard.resetField();
  }

  private sendText(text: string, source: 'keystroke' | 'command'): void {
    this.dataSource = source;
    this.terminal.input(text);
  }
}
