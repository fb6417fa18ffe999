import { getCalendars } from 'expo-localization';

import type { HourCycle } from '../types/hourCycle';

/**
 * Reads `Locale.current.hourCycle` on iOS and `DateFormat.is24HourFormat` on Android. Both include
 * the user's override of the locale's default.
 */
export function getHourCycle(): HourCycle {
  return getCalendars()[0].uses24hourClock ? 24 : 12;
}
