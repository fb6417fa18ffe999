import { useEffect } from 'react';
import type { StoreApi } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { ServerTelemetry } from '../services/telemetry/createServerTelemetry';
import { EMPTY_READING, type Reading } from '../services/telemetry/engine/Poller';
import { useSessionServices } from './useSession';
import { useAlertStore } from './useStores';
import { useVisibleState } from './useVisibleState';

export interface ReadingSource<Value> {
  store: StoreApi<Reading<Value>>;
  retain(intervalMs?: number): () => void;
  refresh(): Promise<void>;
}

const emptyStore = createStore(() => EMPTY_READING);

/** Undefined while the profile has no open session. */
export function useTelemetry(profileId: string): ServerTelemetry | undefined {
  return useSessionServices(profileId)?.telemetry;
}

/** Follows a poller while the screen is visible, without causing it to poll. */
export function useReading<Value>(poller: ReadingSource<Value> | undefined): Reading<Value> {
  return useVisibleState(poller?.store ?? (emptyStore as StoreApi<Reading<Value>>));
}

/** Follows a poller, and keeps it polling while the component is mounted. */
export function usePolledReading<Value>(
  poller: ReadingSource<Value>,
  intervalMs?: number,
): Reading<Value> {
  useEffect(() => poller.retain(intervalMs), [poller, intervalMs]);
  return useReading(poller);
}

export function useActiveAlertCount(profileId: string): number {
  return useAlertStore(
    ({ history }) => history[profileId]?.filter(({ cleared }) => !cleared).length ?? 0,
  );
}
