import type { KeyBinding, ShortcutModifier } from '../../types/systemAdapters';

interface ShortcutDefinition {
  title: string;
  section: 'Servers' | 'Tools' | 'Panes' | 'Terminal' | 'App';
  key: string;
  /** Replaces `key` where Ctrl and Shift with it would be a control character, such as Ctrl-_. */
  ctrlShiftKey?: string;
  /** Outside a terminal these keys belong to the system. */
  isTerminalOnly?: boolean;
}

const DEFINITIONS = {
  chooseServer: { section: 'Servers', title: 'Connect to a server', key: 'k' },
  nextServer: { section: 'Servers', title: 'Next open server', key: 'j' },
  previousServer: { section: 'Servers', title: 'Previous open server', key: 'u' },
  toggleSessions: { section: 'Servers', title: 'Show or hide sessions', key: 'b' },
  showTerminal: { section: 'Tools', title: 'Terminal', key: '1', ctrlShiftKey: 't' },
  showMonitor: { section: 'Tools', title: 'Monitor', key: '2', ctrlShiftKey: 'm' },
  showFiles: { section: 'Tools', title: 'Files', key: '3', ctrlShiftKey: 'o' },
  showWeb: { section: 'Tools', title: 'Web', key: '4', ctrlShiftKey: 'l' },
  showPorts: { section: 'Tools', title: 'Ports', key: '5', ctrlShiftKey: 'p' },
  splitRight: { section: 'Panes', title: 'Split right', key: 'd' },
  splitDown: { section: 'Panes', title: 'Split down', key: 'e' },
  nextPane: { section: 'Panes', title: 'Next pane', key: ']' },
  previousPane: { section: 'Panes', title: 'Previous pane', key: '[' },
  maximizePane: { section: 'Panes', title: 'Maximise or restore', key: '\r' },
  closePane: { section: 'Panes', title: 'Close pane', key: 'w' },
  search: { section: 'Terminal', title: 'Search scrollback', key: 'f' },
  snippets: { section: 'Terminal', title: 'Snippets', key: 's' },
  copy: { section: 'Terminal', title: 'Copy', key: 'c', isTerminalOnly: true },
  paste: { section: 'Terminal', title: 'Paste', key: 'v', isTerminalOnly: true },
  escape: { section: 'Terminal', title: 'Esc', key: '.', ctrlShiftKey: '`', isTerminalOnly: true },
  zoomIn: { section: 'Terminal', title: 'Larger text', key: '=', ctrlShiftKey: '.' },
  zoomOut: { section: 'Terminal', title: 'Smaller text', key: '-', ctrlShiftKey: ',' },
  toggleKeyBar: { section: 'Terminal', title: 'Show or hide the key bar', key: 'y' },
  newWindow: { section: 'App', title: 'New window', key: 'n' },
  showHelp: { section: 'App', title: 'Keyboard shortcuts', key: '/', ctrlShiftKey: 'h' },
} satisfies Record<string, ShortcutDefinition>;

export type ShortcutId = keyof typeof DEFINITIONS;
export type Shortcut = ShortcutDefinition & { id: ShortcutId };

/** Drives the system's key bindings, the terminal page and the help sheet. */
export const SHORTCUTS = Object.entries(DEFINITIONS).map(
  ([id, definition]) => ({ id, ...definition }) as Shortcut,
);

/** Shift changes the character of these keys, so they are found by position. */
const UNSHIFTED_KEYS: Partial<Record<string, string>> = {
  BracketLeft: '[',
  BracketRight: ']',
  Period: '.',
  Comma: ',',
  Backquote: '`',
};
/** With Ctrl these are control characters, wherever a keyboard layout puts them. */
const SHIFTED_CONTROL_KEYS = ['@', '^', '_', '?'];

/** The fields of a DOM KeyboardEvent that identify a shortcut. */
interface KeyPress {
  key: string;
  code: string;
  ctrlKey: boolean;
  shiftKey: boolean;
  altKey: boolean;
  metaKey: boolean;
}

export function getShortcutKey(shortcut: Shortcut, modifier: ShortcutModifier): string {
  return modifier === 'ctrlShift' ? (shortcut.ctrlShiftKey ?? shortcut.key) : shortcut.key;
}

export function listKeyBindings(modifier: ShortcutModifier): KeyBinding[] {
  return SHORTCUTS.filter(({ isTerminalOnly }) => !isTerminalOnly).map((shortcut) => ({
    shortcutId: shortcut.id,
    title: shortcut.title,
    key: getShortcutKey(shortcut, modifier),
  }));
}

export function findShortcut(press: KeyPress, modifier: ShortcutModifier): Shortcut | undefined {
  const isCommand = modifier === 'command';
  const hasModifier = isCommand
    ? press.metaKey && !press.ctrlKey
    : press.ctrlKey && press.shiftKey && !press.metaKey;
  if (!hasModifier || press.altKey || SHIFTED_CONTROL_KEYS.includes(press.key)) return undefined;
  const character = press.key === 'Enter' ? '\r' : press.key.toLowerCase();
  const isPositional = !isCommand && !/^[a-z]$/.test(character);
  const key = isPositional ? (UNSHIFTED_KEYS[press.code] ?? character) : character;
  return SHORTCUTS.find((shortcut) => getShortcutKey(shortcut, modifier) === key);
}

/** The keycaps to press, in order. */
export function describeShortcut(shortcut: Shortcut, modifier: ShortcutModifier): string[] {
  const key = getShortcutKey(shortcut, modifier);
  const keycap = key === '\r' ? 'Enter' : key.toUpperCase();
  return modifier === 'command' ? ['⌘', keycap] : ['Ctrl', 'Shift', keycap];
}
