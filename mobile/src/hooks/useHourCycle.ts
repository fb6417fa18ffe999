import { useSyncExternalStore } from 'react';

import type { HourCycle } from '../types/hourCycle';
import { useRuntime } from './useRuntime';

/** The setting changes in another app, so it is read again on each return to the foreground. */
export function useHourCycle(): HourCycle {
  const { deviceEvents, getHourCycle } = useRuntime().adapters;
  return useSyncExternalStore(deviceEvents.onForegroundChange, getHourCycle);
}
