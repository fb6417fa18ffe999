import dayjs from 'dayjs';

import type { HourCycle } from '../types/hourCycle';

type TimePrecision = 'minute' | 'second';

const TIME_FORMATS: Record<HourCycle, Record<TimePrecision, string>> = {
  12: { minute: 'h:mm A', second: 'h:mm:ss A' },
  24: { minute: 'HH:mm', second: 'HH:mm:ss' },
};

const DAY_NAMES_BY_OFFSET = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** "21:40" or "9:40 PM". `hourCycle` comes from `useHourCycle()` or `adapters.getHourCycle()`. */
export function formatTime(
  timestamp: number,
  hourCycle: HourCycle,
  precision: TimePrecision = 'minute',
): string {
  return dayjs(timestamp).format(TIME_FORMATS[hourCycle][precision]);
}

/** "4 Jan 2027". */
export function formatDate(timestamp: number): string {
  return dayjs(timestamp).format('D MMM YYYY');
}

/** "4 Jan, 21:40". */
export function formatDateTime(
  timestamp: number,
  hourCycle: HourCycle,
  precision: TimePrecision = 'minute',
): string {
  return `${dayjs(timestamp).format('D MMM')}, ${formatTime(timestamp, hourCycle, precision)}`;
}

/** "Today 21:40", "Yesterday 09:30" or "Tomorrow 03:15"; else "4 Jan", with the year if it differs. */
export function formatRelativeDate(timestamp: number, hourCycle: HourCycle, now: number): string {
  const date = dayjs(timestamp);
  const dayOffset = date.startOf('day').diff(dayjs(now).startOf('day'), 'day');
  const dayName = DAY_NAMES_BY_OFFSET.get(dayOffset);
  if (dayName) return `${dayName} ${formatTime(timestamp, hourCycle)}`;
  return date.isSame(now, 'year') ? date.format('D MMM') : formatDate(timestamp);
}
