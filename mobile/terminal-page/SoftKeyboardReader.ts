import type { Terminal } from '@xterm/xterm';

import { IS_ANDROID } from './KeyboardFocus';

const BACKSPACE = '\x7f';
/** The `keyCode` of a key that the input method is processing. */
const IME_KEY_CODE = 229;
// An input event this soon after an identical key event is the same key press.
const DUPLICATE_INTERVAL_MS = 250;

// iOS repeats a held Backspace only while the field has text and the keydown is not cancelled.
const PLACEHOLDER = IS_ANDROID ? '' : '\u200b';

function isPlainBackspace({ key, ctrlKey, altKey, metaKey }: KeyboardEvent): boolean {
  return key === 'Backspace' && !ctrlKey && !altKey && !metaKey;
}

/** The keystrokes that turn `previousText` into `nextText`, with the cursor at the end. */
function getEditKeystrokes(previousText: string, nextText: string): string {
  const [previous, next] = [Array.from(previousText), Array.from(nextText)];
  let prefixLength = 0;
  while (prefixLength < previous.length && previous[prefixLength] === next[prefixLength])
    prefixLength += 1;
  const insertedText = next
    .slice(prefixLength)
    .join('')
    .replaceAll(PLACEHOLDER, '')
    .replace(/\n/g, '\r')
    .replace(/\u00a0/g, ' ');
  return BACKSPACE.repeat(previous.length - prefixLength) + insertedText;
}

/**
 * Reads soft keyboards by comparing the textarea before and after each edit. It replaces the input
 * and composition handlers of xterm.js, which repeat words on Android. It never cancels an input
 * event, because that shuts down Samsung's input method.
 */
export class SoftKeyboardReader {
  private readonly textarea: HTMLTextAreaElement;
  private readonly compositionView = document.createElement('div');
  /** The textarea's value when its edits were last sent. */
  private sentValue = '';
  private hasUnsentComposition = false;
  private handledKey: { text: string; time: number } | null = null;

  constructor(
    terminal: Terminal,
    container: HTMLElement,
    private readonly onText: (text: string) => void,
  ) {
    this.textarea = terminal.textarea!;
    this.compositionView.className = 'composition';
    this.textarea.after(this.compositionView);
    terminal.onKey(({ key, domEvent }) => {
      domEvent.preventDefault();
      this.handledKey = { text: key, time: performance.now() };
      this.restorePlaceholder();
    });

    const handlers = {
      beforeinput: (event: Event) => this.handleBeforeInput(event as InputEvent),
      input: (event: Event) => this.handleInput(event as InputEvent),
      compositionstart: () => {},
      compositionupdate: () => {},
      compositionend: () => this.commitComposition(),
    };
    for (const [type, handleEvent] of Object.entries(handlers)) {
      const interceptEvent = (event: Event) => {
        event.stopPropagation();
        handleEvent(event);
      };
      container.addEventListener(type, interceptEvent, true);
    }
    container.addEventListener('keydown', (event) => this.handleKeyDown(event), true);
    container.addEventListener('focus', () => this.restorePlaceholder(), true);
    container.addEventListener('blur', () => this.commitComposition(), true);
  }

  /** Call when the line changes by other means, so that the keyboard cannot revise stale text. */
  resetField(): void {
    this.commitComposition();
    this.textarea.value = PLACEHOLDER;
    this.sentValue = PLACEHOLDER;
  }

  private restorePlaceholder(): void {
    if (PLACEHOLDER !== '' && this.textarea.value === '') this.resetField();
  }

  private handleKeyDown(event: KeyboardEvent): void {
    this.handledKey = null;
    if (event.keyCode === IME_KEY_CODE || (event.isComposing && !IS_ANDROID))
      return event.stopPropagation();
    this.commitComposition();
    if (PLACEHOLDER === '' || !isPlainBackspace(event)) return;
    // The key deletes the placeholder, and that edit is sent.
    event.stopPropagation();
    if (this.textarea.value !== PLACEHOLDER) this.resetField();
  }

  private handleBeforeInput({ inputType }: InputEvent): void {
    if (this.hasUnsentComposition) return;
    // xterm.js clears the textarea on Enter and on blur.
    this.sentValue = this.textarea.value;
    // No input event follows a deletion in an empty field.
    if (inputType === 'deleteContentBackward' && this.sentValue === '') this.emitText(BACKSPACE);
  }

  private handleInput({ isComposing, data }: InputEvent): void {
    // Android keyboards also compose Latin words, but vim and less need each letter at once.
    const isLatinWord = IS_ANDROID && /^[ -~]*$/.test(data ?? '');
    if (!isComposing || isLatinWord) return this.sendEdits();
    this.hasUnsentComposition = true;
    const { left, top } = this.textarea.style;
    Object.assign(this.compositionView.style, { left, top });
    this.compositionView.textContent = data;
  }

  private commitComposition(): void {
    if (this.hasUnsentComposition) this.sendEdits();
  }

  private sendEdits(): void {
    const keystrokes = getEditKeystrokes(this.sentValue, this.textarea.value);
    this.sentValue = this.textarea.value;
    this.hasUnsentComposition = false;
    this.compositionView.textContent = '';
    this.emitText(keystrokes);
    if (keystrokes.endsWith('\r')) this.resetField();
    else this.restorePlaceholder();
  }

  private emitText(text: string): void {
    const { handledKey } = this;
    this.handledKey = null;
    const isDuplicate =
      handledKey?.text === text && performance.now() - handledKey.time < DUPLICATE_INTERVAL_MS;
    if (text !== '' && !isDuplicate) this.onText(text);
  }
}
