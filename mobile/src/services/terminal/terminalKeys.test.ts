import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { applyModifiers, encodeSpecialKey, NO_MODIFIERS } from './encodeKeys';
import { wrapPosixScript } from './paneLaunch';
import { quoteShellArgument } from '../shell/quoteShellArgument';
import { encodeTmuxAction, encodeTmuxKey, parseTmuxStatus } from './tmuxStatus';

const CTRL = { ctrl: true, alt: false };
const ALT = { ctrl: false, alt: true };

test.each([
  ['Left', CTRL, '\x1b[1;5D'],
  ['Home', NO_MODIFIERS, '\x1b[H'],
  ['PageUp', ALT, '\x1b[5;3~'],
  ['F1', NO_MODIFIERS, '\x1bOP'],
  ['F10', NO_MODIFIERS, '\x1b[21~'],
  ['Tab', ALT, '\x1b\t'],
])('encodes %s with %j', (key, modifiers, expected) => {
  expect(encodeSpecialKey(key, modifiers, false)).toBe(expected);
});

test.each([
  ['d', CTRL, '\x04'],
  ['D', CTRL, '\x04'],
  [' ', CTRL, '\0'],
  ['.', ALT, '\x1b.'],
  ['🚀', CTRL, '🚀'],
])('modifies %j with %j', (text, modifiers, expected) => {
  expect(applyModifiers(text, modifiers)).toBe(expected);
});

test.each([
  ['C-a', '\x01'],
  ['C-Space', '\0'],
  ['M-a', '\x1ba'],
  ['`', '`'],
  ['F12', '\x1b[24~'],
  ['None', undefined],
])('encodes the tmux key %s', (name, expected) => {
  expect(encodeTmuxKey(name)).toBe(expected);
});

test('sends nothing for a tmux action whose default key does something else', () => {
  const status = parseTmuxStatus('bind-key    -T prefix d       kill-session\n');
  expect(encodeTmuxAction(status, 'C-b', 'detach')).toBeUndefined();
});

test('passes any text through a wrapped script', () => {
  const arbitraryText = fc.string({ unit: fc.constantFrom(...`a '"\\$\`!%\n-ü🚀`) });
  fc.assert(
    fc.property(arbitraryText, (text) => {
      const command = wrapPosixScript(`printf %s ${quoteShellArgument(text)}`);
      expect(execFileSync('sh', ['-c', command], { encoding: 'utf8' })).toBe(text);
    }),
    { seed: 1, numRuns: 40 },
  );
});
