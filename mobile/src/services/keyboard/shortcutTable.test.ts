import { findShortcut, getShortcutKey, listKeyBindings, SHORTCUTS } from './shortcutTable';

const createPress = (key, fields) => ({
  key,
  code: '',
  ctrlKey: false,
  shiftKey: false,
  altKey: false,
  metaKey: false,
  ...fields,
});
const CTRL_SHIFT = { ctrlKey: true, shiftKey: true };

it.each(['command', 'ctrlShift'])('gives each shortcut its own key with %s', (modifier) => {
  const keys = SHORTCUTS.map((shortcut) => getShortcutKey(shortcut, modifier));
  expect(new Set(keys).size).toBe(SHORTCUTS.length);
});

it.each([
  {},
  { ctrlKey: true },
  { altKey: true },
  { shiftKey: true },
  { ...CTRL_SHIFT, altKey: true },
])('leaves every key with %j to the shell', (modifiers) => {
  const matches = SHORTCUTS.flatMap(({ key }) =>
    ['command', 'ctrlShift'].map((modifier) => findShortcut(createPress(key, modifiers), modifier)),
  );
  expect(matches.filter(Boolean)).toEqual([]);
});

it.each(['@', '^', '_', '?'])('leaves Ctrl-%s to the shell on any layout', (key) => {
  expect(
    findShortcut(createPress(key, { ...CTRL_SHIFT, code: 'Period' }), 'ctrlShift'),
  ).toBeUndefined();
});

it('finds shifted punctuation by position', () => {
  const press = createPress('}', { ...CTRL_SHIFT, code: 'BracketRight' });
  expect(findShortcut(press, 'ctrlShift')?.id).toBe('nextPane');
});

it('finds a letter by character where Dvorak puts it on a punctuation key', () => {
  const press = createPress('W', { ...CTRL_SHIFT, code: 'Comma' });
  expect(findShortcut(press, 'ctrlShift')?.id).toBe('closePane');
});

it('leaves copy and paste to the system outside a terminal', () => {
  const keys = listKeyBindings('command').map(({ key }) => key);
  expect(keys.filter((key) => 'cv'.includes(key))).toEqual([]);
});
