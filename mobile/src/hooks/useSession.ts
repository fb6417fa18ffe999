import { useStore, type StoreApi } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { IDLE_SESSION_STATE, type SessionState } from '../services/sessions/ServerSession';
import type { SessionServices } from '../store/createSessionServices';
import { useSessionStore } from './useStores';
import { useVisibleState } from './useVisibleState';

const idleSessionStore: StoreApi<SessionState> = createStore(() => IDLE_SESSION_STATE);

/** Undefined while the profile has no open session. */
export function useSessionServices(profileId: string): SessionServices | undefined {
  return useSessionStore(({ services }) => services[profileId]);
}

/** A profile without an open session reads as idle. */
export function useSessionState<Selection>(
  profileId: string,
  selector: (state: SessionState) => Selection,
): Selection {
  return useStore(useSessionServices(profileId)?.session.store ?? idleSessionStore, selector);
}

/** Changes with every ping, so it is followed only while the screen is visible. */
export function useLatencyMs(profileId: string): number | null {
  const store = useSessionServices(profileId)?.session.store ?? idleSessionStore;
  return useVisibleState(store, ({ latencyMs }) => latencyMs);
}

export function useIsConnected(profileId: string): boolean {
  return useSessionState(profileId, ({ status }) => status === 'connected');
}
