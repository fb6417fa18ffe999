import type { Terminal } from '@xterm/xterm';

import { findShortcut } from '../src/services/keyboard/shortcutTable';
import { postToHost } from './hostBridge';
import { IS_ANDROID } from './KeyboardFocus';
import type { KeyboardInput } from './KeyboardInput';

/** Takes the app's shortcuts out of the key stream. xterm.js encodes every other key. */
export function installHardwareKeys(terminal: Terminal, input: KeyboardInput): void {
  /** xterm.js honours `macOptionIsMeta` on macOS only, and makes Option Meta on iOS. */
  function isOptionCharacter({ altKey, ctrlKey, metaKey, key }: KeyboardEvent): boolean {
    const isOptionMeta = IS_ANDROID || terminal.options.macOptionIsMeta;
    return !isOptionMeta && altKey && !ctrlKey && !metaKey && key.length === 1;
  }

  terminal.attachCustomKeyEventHandler((event) => {
    if (event.type !== 'keydown') return true;
    const shortcut = findShortcut(event, event.metaKey ? 'command' : 'ctrlShift');
    if (!shortcut && !isOptionCharacter(event)) return true;
    // The WebView's own paste needs no permission prompt on iOS.
    if (shortcut?.id === 'paste' && event.metaKey) return false;
    event.preventDefault();
    if (!shortcut) input.typeKeystroke(event.key);
    else if (!event.repeat) postToHost({ type: 'shortcut', shortcutId: shortcut.id });
    return false;
  });
}
