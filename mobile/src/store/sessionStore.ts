import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConnectionDependencies } from '../services/sessions/connectionTypes';
import { ServerSession } from '../services/sessions/ServerSession';
import type { DeviceStore } from './deviceStore';
import type { ProfileStore } from './profileStore';

/** One object per open session, by profile id. */
export type SessionScope<Value> = StoreApi<Partial<Record<string, Value>>>;

export type SessionStore = ReturnType<typeof createSessionStore>;

export function createSessionStore(
  dependencies: ConnectionDependencies,
  profiles: ProfileStore,
  device: DeviceStore,
) {
  const store: SessionScope<ServerSession> = createStore(() => ({}));
  const scopes: {
    addSession(session: ServerSession): void;
    removeSession(profileId: string): void;
  }[] = [];

  function getSessions(): ServerSession[] {
    return Object.values(store.getState()).filter((session) => session !== undefined);
  }

  /** Returns the profile's session, and creates an idle one if it has none. */
  function openSession(profileId: string): ServerSession {
    const existingSession = store.getState()[profileId];
    if (existingSession) return existingSession;
    const session = new ServerSession(profileId, dependencies);
    for (const scope of scopes) scope.addSession(session);
    store.setState({ [profileId]: session });
    return session;
  }

  /** Disconnects, and disposes of everything that features hold for the session. */
  function closeSession(profileId: string): void {
    const session = store.getState()[profileId];
    if (!session) return;
    removeEntry(store, profileId);
    for (const scope of [...scopes].reverse()) scope.removeSession(profileId);
    session.disconnect();
  }

  /** Creates a feature's object for each session when it opens, and disposes of it when it closes. */
  function createScope<Value extends { dispose(): void }>(
    createValue: (session: ServerSession) => Value,
  ): SessionScope<Value> {
    const scope: SessionScope<Value> = createStore(() => ({}));
    scopes.push({
      addSession: (session) => scope.setState({ [session.profileId]: createValue(session) }),
      removeSession(profileId) {
        scope.getState()[profileId]?.dispose();
        removeEntry(scope, profileId);
      },
    });
    return scope;
  }

  const connectedProfileIds = createStore<string[]>(() => []);
  createScope((session) => ({
    dispose: session.onConnected(() => {
      connectedProfileIds.setState((ids) => [...ids, session.profileId], true);
      return () =>
        connectedProfileIds.setState((ids) => ids.filter((id) => id !== session.profileId), true);
    }),
  }));
  profiles.onProfileDeleted(closeSession);
  device.subscribe((state, previous) => {
    for (const session of getSessions()) {
      if (previous.isOnline && !state.isOnline) session.handleNetworkLoss();
      else if (state.resumeCount !== previous.resumeCount) session.retryImmediately();
    }
  });

  return {
    store,
    connectedProfileIds,
    dependencies,
    getSessions,
    openSession,
    closeSession,
    createScope,
  };
}

function removeEntry<Value>(scope: SessionScope<Value>, profileId: string): void {
  const { [profileId]: _removed, ...remaining } = scope.getState();
  scope.setState(remaining, true);
}
