import { createStore } from 'zustand/vanilla';

import { findJumpChain } from '../services/profiles/findJumpChain';
import { pinChain } from '../services/profiles/pinRoute';
import type { ConnectionDependencies } from '../services/sessions/connectionTypes';
import { isConnectionStep, ServerSession } from '../services/sessions/ServerSession';
import type { ServerProfile } from '../types/profile';
import type { SessionServices } from './createSessionServices';
import type { DeviceStore } from './deviceStore';

interface SessionListState {
  /** By profile id, for each open session. */
  services: Partial<Record<string, SessionServices>>;
  /** In the order of their connection. */
  connectedProfileIds: string[];
  /** The route of each session that has connected. It stays until the session closes. */
  pinnedChains: Partial<Record<string, ServerProfile[]>>;
}

interface Dependencies {
  connectionDependencies: ConnectionDependencies;
  device: DeviceStore;
  createServices(session: ServerSession): SessionServices;
}

export type SessionStore = ReturnType<typeof createSessionStore>;

export function createSessionStore({
  connectionDependencies,
  device,
  createServices,
}: Dependencies) {
  const store = createStore<SessionListState>(() => ({
    services: {},
    connectedProfileIds: [],
    pinnedChains: {},
  }));

  /** Undefined while the profile has no open session. */
  function getServices(profileId: string): SessionServices | undefined {
    return store.getState().services[profileId];
  }

  function listServices(): SessionServices[] {
    return Object.values(store.getState().services).filter((services) => services !== undefined);
  }

  function getSessions(): ServerSession[] {
    return listServices().map(({ session }) => session);
  }

  function setConnected(profileId: string, isConnected: boolean): void {
    const otherIds = store.getState().connectedProfileIds.filter((id) => id !== profileId);
    store.setState({ connectedProfileIds: isConnected ? [...otherIds, profileId] : otherIds });
  }

  /** Its shells, transfers and forwards must not resume on an address that arrives by sync. */
  function createSession(profileId: string): ServerSession {
    const getProfiles = () =>
      pinChain(
        connectionDependencies.getProfiles(),
        store.getState().pinnedChains[profileId] ?? [],
      );
    const session = new ServerSession(
      profileId,
      { ...connectionDependencies, getProfiles },
      device.store.getState(),
    );
    let attemptedChain: ServerProfile[] | undefined;
    // These subscriptions end with the session, which is not used again once it is closed.
    session.store.subscribe(({ status }, previous) => {
      if (!isConnectionStep(status) || isConnectionStep(previous.status)) return;
      const profile = getProfiles().find(({ id }) => id === profileId);
      attemptedChain = (profile && findJumpChain(profile, getProfiles())) ?? undefined;
    });
    session.onConnected(() => {
      store.setState(({ pinnedChains }) => ({
        pinnedChains: { ...pinnedChains, [profileId]: attemptedChain },
      }));
      setConnected(profileId, true);
      return () => setConnected(profileId, false);
    });
    return session;
  }

  /** Returns the profile's session, and creates an idle one if it has none. */
  function openSession(profileId: string): ServerSession {
    const existingServices = getServices(profileId);
    if (existingServices) return existingServices.session;
    const session = createSession(profileId);
    const services = createServices(session);
    store.setState((state) => ({ services: { ...state.services, [profileId]: services } }));
    return session;
  }

  /** Disposes of the session's services, then disconnects. */
  function closeSession(profileId: string): void {
    const { [profileId]: closedServices, ...services } = store.getState().services;
    if (!closedServices) return;
    store.setState({ services });
    closedServices.dispose();
    closedServices.session.disconnect();
    store.setState(({ pinnedChains: { [profileId]: _closed, ...pinnedChains } }) => ({
      pinnedChains,
    }));
  }

  function closeAllSessions(): void {
    for (const { profileId } of getSessions()) closeSession(profileId);
  }

  device.store.subscribe((state) =>
    getSessions().forEach((session) => session.handleDeviceChange(state)),
  );

  return {
    store,
    connectionDependencies,
    getServices,
    listServices,
    getSessions,
    openSession,
    closeSession,
    closeAllSessions,
  };
}
