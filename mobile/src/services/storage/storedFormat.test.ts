import { z } from 'zod';

import { createUnreadableError, decodeValue, encodeValue, parseEnvelope } from './storedFormat';

const FORMAT = {
  schema: z.array(z.string()),
  migrations: [(steps) => [...steps, 'to 2'], (steps) => [...steps, 'to 3']],
};

test.each([
  [1, ['to 2', 'to 3']],
  [2, ['to 3']],
  [3, []],
])('runs the migrations after version %i in order', (version, expectedSteps) => {
  expect(decodeValue(FORMAT, { version, value: [] })).toEqual(expectedSteps);
});

test('rejects a version from a later release', () => {
  expect(() => decodeValue(FORMAT, { version: 4, value: [] })).toThrow('version=4');
});

test('writes the latest version', () => {
  expect(parseEnvelope(encodeValue(FORMAT, ['a']))).toEqual({ version: 3, value: ['a'] });
});

test('omits stored text from the cause of a JSON error', async () => {
  const cause = await Promise.resolve('secret')
    .then(parseEnvelope)
    .catch((error) => error);
  expect(createUnreadableError('snippets', cause).message).toBe(
    'Record is unreadable: key=snippets cause=invalid JSON',
  );
});

test("omits the message of a migration's error", () => {
  expect(createUnreadableError('snippets', new TypeError('secret')).message).toBe(
    'Record is unreadable: key=snippets cause=TypeError',
  );
});
