// An ESC in pasted text could end the bracketed paste early and run the remainder.
const UNSAFE_PASTE_CHARACTERS = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f]/g;
const PREVIEW_LINE_COUNT = 6;
const PREVIEW_LENGTH = 400;

export function removeControlCharacters(text: string): string {
  return text.replace(UNSAFE_PASTE_CHARACTERS, '');
}

/** The question before a paste into a program without bracketed paste. */
export function describePaste(text: string) {
  const lines = text.trimEnd().split(/\r\n|\r|\n/);
  const preview = lines.slice(0, PREVIEW_LINE_COUNT).join('\n').slice(0, PREVIEW_LENGTH);
  return {
    title: lines.length === 1 ? 'Paste and run this line?' : `Paste ${lines.length} lines?`,
    message: 'This program treats each line break as Enter, so the text may run at once.',
    detail: preview.length < lines.join('\n').length ? `${preview}\n…` : preview,
    confirmLabel: 'Paste',
  };
}
