import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findSyntaxErrors } from './findSyntaxErrors';

describe.each([
  'ios/AppWindows.swift',
  'android/src/main/java/app/tensorside/system/AppWindows.kt',
])('%s', (name) => {
  const source = readFileSync(path.join(__dirname, '../modules/system', name), 'utf8');

  test('has no syntax error', () => {
    expect(findSyntaxErrors(name, source)).toEqual([]);
  });

  test.each([
    ['a missing brace', /\}\s*$/, ''],
    ['a missing parenthesis', /\)\n/, '\n'],
    ['an unterminated string', '"closed"', '"closed'],
    ['a doubled operator', 'isPrivate = false', 'isPrivate = = false'],
  ])('is rejected with %s', (_description, pattern, replacement) => {
    expect(findSyntaxErrors(name, source.replace(pattern, replacement))).not.toEqual([]);
  });
});
