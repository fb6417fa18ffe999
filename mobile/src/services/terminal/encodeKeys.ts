import type { KeyModifiers, SpecialKey } from '../../types/terminalPage';

export const NO_MODIFIERS: KeyModifiers = { ctrl: false, alt: false };

const ESC = '\x1b';

// Parameters and final bytes from xterm's "PC-Style Function Keys".
const CURSOR_KEY_FINALS: Partial<Record<SpecialKey, string>> = {
  Up: 'A',
  Down: 'B',
  Right: 'C',
  Left: 'D',
  Home: 'H',
  End: 'F',
};
const SS3_KEY_FINALS: Partial<Record<SpecialKey, string>> = { F1: 'P', F2: 'Q', F3: 'R', F4: 'S' };
const TILDE_KEY_CODES: Partial<Record<SpecialKey, number>> = {
  Delete: 3,
  PageUp: 5,
  PageDown: 6,
  F5: 15,
  F6: 17,
  F7: 18,
  F8: 19,
  F9: 20,
  F10: 21,
  F11: 23,
  F12: 24,
};
const FIXED_SEQUENCES: Partial<Record<SpecialKey, string>> = {
  Escape: ESC,
  Tab: '\t',
  BackTab: `${ESC}[Z`,
};
const CONTROL_ALIASES: Record<string, string> = {
  ' ': '\0',
  '/': '\x1f',
  '?': '\x7f',
  '\x7f': '\b',
};

export function encodeSpecialKey(
  key: SpecialKey,
  { ctrl, alt }: KeyModifiers,
  isApplicationCursorMode: boolean,
): string {
  const modifierParameter = ctrl || alt ? `;${1 + (alt ? 2 : 0) + (ctrl ? 4 : 0)}` : '';
  const tildeCode = TILDE_KEY_CODES[key];
  if (tildeCode) return `${ESC}[${tildeCode}${modifierParameter}~`;

  const finalByte = CURSOR_KEY_FINALS[key] ?? SS3_KEY_FINALS[key];
  if (!finalByte) return (alt ? ESC : '') + FIXED_SEQUENCES[key];
  if (modifierParameter) return `${ESC}[1${modifierParameter}${finalByte}`;
  return `${ESC}${isApplicationCursorMode || key in SS3_KEY_FINALS ? 'O' : '['}${finalByte}`;
}

function getControlCharacter(character: string): string {
  if (/[@-~]/.test(character)) return String.fromCharCode(character.charCodeAt(0) & 0x1f);
  return CONTROL_ALIASES[character] ?? character;
}

/** Modifies the first character of `text`. */
export function applyModifiers(text: string, { ctrl, alt }: KeyModifiers): string {
  const firstCharacter = text.charAt(0);
  return (
    (alt ? ESC : '') + (ctrl ? getControlCharacter(firstCharacter) : firstCharacter) + text.slice(1)
  );
}
