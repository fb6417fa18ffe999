import { generateSyncCode, parseSyncCode } from './syncCode';
import { syncUrlSchema } from './syncForm';

const code = generateSyncCode();

test('holds a 128-bit token and a 256-bit key', () => {
  const { token, encryptionKey } = parseSyncCode(code);
  expect([token.length * 4, encryptionKey.length * 8]).toEqual([128, 256]);
});

test('ignores case, spaces and dashes', () => {
  expect(parseSyncCode(` ${code.toLowerCase().replaceAll('-', ' – ')}\n`)).toEqual(
    parseSyncCode(code),
  );
});

test('refuses a change of any one character', () => {
  const variants = [...code].map(
    (character, index) =>
      code.slice(0, index) + (character === 'A' ? 'B' : 'A') + code.slice(index + 1),
  );
  expect(variants.filter(parseSyncCode)).toEqual([]);
});

test.each(['', 'not a code', code.slice(0, -10)])('refuses the incomplete code %#', (text) => {
  expect(parseSyncCode(text)).toBeNull();
});

test.each([
  [' sync.example.org/ ', 'https://sync.example.org'],
  ['http://127.0.0.1:8787', 'http://127.0.0.1:8787'],
])('accepts the address %j', (text, expected) => {
  expect(syncUrlSchema.parse(text)).toBe(expected);
});

test.each([
  'http://sync.example.org',
  'http://localhost.example.org',
  'http://localhost@example.org',
  'ftp://localhost',
])('refuses the address %s', (text) => {
  expect(syncUrlSchema.safeParse(text).success).toBe(false);
});
