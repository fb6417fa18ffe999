import type { Terminal } from '@xterm/xterm';

import type { SoftKeyboardRequest } from '../src/types/terminalPage';
import { postToHost } from './hostBridge';

export const IS_ANDROID = navigator.userAgent.includes('Android');

// The URL mode stops Android keyboards from composing words. On iOS it has no space bar.
const TYPING_INPUT_MODE = IS_ANDROID ? 'url' : 'text';

/** Focuses the terminal with or without the soft keyboard. Hardware keys arrive in both cases. */
export class KeyboardFocus {
  isKeyboardVisible = false;
  private readonly textarea: HTMLTextAreaElement;
  private hasHardwareKeyboard = false;

  constructor(private readonly terminal: Terminal) {
    this.textarea = terminal.textarea!;
    this.textarea.inputMode = 'none';
    // xterm.js itself turns off autocorrect, autocapitalize and spellcheck.
    this.textarea.autocomplete = 'off';
    terminal.onKey(({ domEvent }) => {
      // iOS hides the soft keyboard by itself. Android soft keyboards report no key position.
      if (IS_ANDROID && domEvent.code.startsWith('Key')) this.hasHardwareKeyboard = true;
    });
  }

  focusTerminal(request: SoftKeyboardRequest): void {
    if (request === 'keepClosed' && document.hasFocus() && document.activeElement === this.textarea)
      return;
    const showsKeyboard = request === 'show';
    if (showsKeyboard) this.hasHardwareKeyboard = false;
    const inputMode = showsKeyboard ? TYPING_INPUT_MODE : 'none';
    // The OS acts only when the element gains focus, and Android's Back closes the keyboard
    // without a blur.
    const needsNewFocus =
      inputMode !== this.textarea.inputMode || (showsKeyboard && !this.isKeyboardVisible);
    if (needsNewFocus) this.terminal.blur();
    this.textarea.inputMode = inputMode;
    this.terminal.focus();
    // Chromium opens no keyboard in a page without a user gesture, so the app does. The input
    // method learns of the focus with the next frame.
    if (IS_ANDROID && showsKeyboard && !this.isKeyboardVisible)
      requestAnimationFrame(() => setTimeout(() => postToHost({ type: 'keyboardRequest' })));
  }

  handleTap(): void {
    this.focusTerminal(this.hasHardwareKeyboard ? 'hide' : 'show');
  }
}
