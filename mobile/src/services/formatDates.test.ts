import { formatDate, formatDateTime, formatRelativeDate, formatTime } from './formatDates';

/** A date and time without an offset is local time. */
const parseLocalTime = (text) => new Date(text).getTime();

test.each([
  ['21:40:05', 24, 'minute', '21:40'],
  ['21:40:05', 24, 'second', '21:40:05'],
  ['21:40:05', 12, 'minute', '9:40 PM'],
  ['21:40:05', 12, 'second', '9:40:05 PM'],
  ['00:05:00', 24, 'minute', '00:05'],
  ['00:05:00', 12, 'minute', '12:05 AM'],
])('formats %s on a %d-hour clock to the %s as %s', (time, hourCycle, precision, expected) => {
  expect(formatTime(parseLocalTime(`2027-01-04T${time}`), hourCycle, precision)).toBe(expected);
});

test('formats a date with its year', () => {
  expect(formatDate(parseLocalTime('2027-01-04T21:40'))).toBe('4 Jan 2027');
});

test('formats a date with its time', () => {
  expect(formatDateTime(parseLocalTime('2027-01-04T21:40'), 12)).toBe('4 Jan, 9:40 PM');
});

test.each([
  ['2027-01-11T21:40', 'Today 21:40'],
  ['2027-01-10T23:59', 'Yesterday 23:59'],
  ['2027-01-12T23:59', 'Tomorrow 23:59'],
  ['2027-01-09T23:59', '9 Jan'],
  ['2027-01-13T00:00', '13 Jan'],
  ['2026-12-31T09:30', '31 Dec 2026'],
])('formats %s as %s at 00:10 on 11 January 2027', (text, expected) => {
  const now = parseLocalTime('2027-01-11T00:10');
  expect(formatRelativeDate(parseLocalTime(text), 24, now)).toBe(expected);
});
