import type { InputState } from './PaneInput';

const MAX_SHOWN_LENGTH = 120;
const KEY_SYMBOLS: Record<string, string> = { '\r': '⏎', '\n': '⏎', '\t': '⇥', '\x7f': '⌫' };
const ARROW_SYMBOLS: Record<string, string> = { A: '↑', B: '↓', C: '→', D: '←' };

function formatKeys(text: string): string {
  return text
    .replace(/\x1b\[20[01]~/g, '')
    .replace(/\x1b[[O]([A-D])/g, (_key, letter: string) => ARROW_SYMBOLS[letter] ?? '')
    .replace(
      /[\0-\x1f\x7f]/g,
      (key) => KEY_SYMBOLS[key] ?? `^${String.fromCharCode(key.charCodeAt(0) + 64)}`,
    );
}

/** Masks a line that was not being echoed, and every later line: any of them may be a password. */
export function describeHeldText({ heldText, isEchoed }: InputState, isRevealed: boolean): string {
  const shownLength = isRevealed ? Infinity : isEchoed ? heldText.search(/[\r\n]|$/) : 0;
  const text = heldText.slice(0, MAX_SHOWN_LENGTH);
  const maskedText = text.slice(shownLength).replace(/[^\r\n]/gu, '•');
  return formatKeys(text.slice(0, shownLength) + maskedText) + (text === heldText ? '' : '…');
}
