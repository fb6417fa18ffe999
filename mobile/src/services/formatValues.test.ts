import { formatAge, formatBytes, formatDuration } from './formatValues';

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [2_400_000, '2.3 MiB'],
  [1_048_000, '1.0 MiB'],
  [184_000, '180 KiB'],
  [75_161_927_680, '70 GiB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
  [45, '45 s'],
  [3600, '1 h'],
  [22_320, '6 h 12 min'],
  [273_600, '3 d 4 h'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test('formats an age in its largest unit', () => {
  expect(formatAge(0, 8_000_000)).toBe('2 h ago');
});
