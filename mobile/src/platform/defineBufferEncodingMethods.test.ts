import { defineBufferEncodingMethods } from './defineBufferEncodingMethods';

jest.mock('react-native-quick-base64', () => ({
  fromByteArray: (bytes) => Buffer.from(bytes).toString('base64'),
  toByteArray: (text) => new Uint8Array(Buffer.from(text, 'base64')),
}));

const { Buffer: PolyfillBuffer } = jest.requireActual('@craftzdog/react-native-buffer');
defineBufferEncodingMethods(PolyfillBuffer.prototype);

const TEXT_BY_ENCODING = { utf8: 'gpü€', latin1: 'gpü', hex: '00ff10', base64: 'AP8Q' };

describe.each(Object.entries(TEXT_BY_ENCODING))('%s', (encoding, text) => {
  test('slices as Node does', () => {
    const bytes = [1, ...Buffer.from('gpü€'), 2];
    expect(PolyfillBuffer.from(bytes)[`${encoding}Slice`](1, 8)).toBe(
      Buffer.from(bytes)[`${encoding}Slice`](1, 8),
    );
  });

  test.each([[[2, 8]], [[2]], [[]]])('writes as Node does with offset and length %j', (range) => {
    const [actual, expected] = [PolyfillBuffer.alloc(12), Buffer.alloc(12)];
    const byteCount = actual[`${encoding}Write`](text, ...range);
    expect([byteCount, ...actual]).toEqual([
      expected[`${encoding}Write`](text, ...range),
      ...expected,
    ]);
  });
});

test.each([
  ['a byte order mark', [0xef, 0xbb, 0xbf, 0x61]],
  ['invalid bytes', [0x61, 0xff, 0xe2, 0x82]],
])('decodes UTF-8 with %s as Node does', (_description, bytes) => {
  expect(PolyfillBuffer.from(bytes).utf8Slice()).toBe(Buffer.from(bytes).utf8Slice());
});
