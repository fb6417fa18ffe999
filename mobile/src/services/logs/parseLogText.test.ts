import { markMatches } from './markMatches';
import { parseLogLine, splitPlainLines } from './parseLogText';

test.each([
  ['a coloured progress bar', 'start\r\n 10%\r\x1b[32m100%\x1b[0m\n', ['start', '100%']],
  ['a bar that ends with a carriage return', '1%\r2%\r', ['2%']],
  ['NUL bytes', 'a\0\0b', ['ab']],
  ['a window title', '\x1b]0;title\x07text', ['text']],
  ['cursor movement', '\x1b[2K\x1b[?25ltext\x1b[1A', ['text']],
  ['128,000 carriage returns', `${'\r'.repeat(128_000)}end`, ['end']],
])('reads the plain lines of %s', (_description, text, expectedLines) => {
  expect(splitPlainLines(text)).toEqual(expectedLines);
});

test("maps a program's colours to the theme's", () => {
  expect(parseLogLine('\x1b[1;92msaved\x1b[0m ckpt')).toEqual([
    { text: 'saved', color: 'success', isBold: true },
    { text: ' ckpt', color: undefined, isBold: false },
  ]);
});

test.each([
  ['22:43:07 step 1', '22:43:07', 'muted'],
  ['a WARNING overflow', 'WARNING', 'warning'],
  ["KeyError: 'loss'", 'KeyError', 'error'],
])('colours a part of the plain line %s', (line, text, color) => {
  expect(parseLogLine(line)).toContainEqual({ text, color });
});

test('marks a search term that has pattern characters', () => {
  const spans = markMatches([{ text: 'a.B(x axb(' }], { terms: ['a.b('], isCaseSensitive: false });
  expect(spans).toEqual([
    { text: 'a.B(', isMatch: true },
    { text: 'x axb(', isMatch: false },
  ]);
});
