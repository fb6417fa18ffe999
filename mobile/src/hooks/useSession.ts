import { useStore, type StoreApi } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { IDLE_SESSION_STATE, type SessionState } from '../services/sessions/ServerSession';
import type { SessionScope } from '../store/sessionStore';
import { useRuntime } from './useRuntime';

const idleSessionStore: StoreApi<SessionState> = createStore(() => IDLE_SESSION_STATE);

/** The object that `scope` holds for a profile; undefined while the profile has no open session. */
export function useScoped<Value>(scope: SessionScope<Value>, profileId: string): Value | undefined {
  return useStore(scope, (values) => values[profileId]);
}

/** A profile without an open session reads as idle. */
export function useSessionState<Selection>(
  profileId: string,
  selector: (state: SessionState) => Selection,
): Selection {
  const session = useScoped(useRuntime().sessions.store, profileId);
  return useStore(session?.store ?? idleSessionStore, selector);
}

export function useIsConnected(profileId: string): boolean {
  return useSessionState(profileId, ({ status }) => status === 'connected');
}
