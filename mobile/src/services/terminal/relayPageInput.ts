import type { PageMessage } from '../../types/terminalPage';
import { encodeSpecialKey, NO_MODIFIERS } from './encodeKeys';
import type { TerminalPane } from './TerminalPane';

const CURSOR_KEYS = ['Up', 'Down', 'Left', 'Right', 'Home', 'End'] as const;

/**
 * Passes on the input of a page that gets no output. Cursor keys and pastes depend on modes that
 * output sets, so the page that shows the pane encodes them again.
 */
export function relayPageInput(pane: TerminalPane, message: PageMessage): void {
  if (message.type === 'input' || message.type === 'confirmPaste') pane.pasteText(message.text);
  if (message.type !== 'keystroke') return;
  const key = CURSOR_KEYS.find(
    (name) => encodeSpecialKey(name, NO_MODIFIERS, false) === message.text,
  );
  if (key) pane.pressKey(key);
  else pane.typeText(message.text);
}
