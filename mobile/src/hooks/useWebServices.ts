import { useCallback } from 'react';

import type { DiscoveredPort } from '../services/discovery/ServiceDiscovery';
import type { ServiceKind } from '../services/discovery/serviceKinds';
import type { ServerWeb } from '../store/session/createServerWeb';
import type { PageRequest } from '../types/webBrowser';
import { useAppNavigation } from './useAppNavigation';
import { useRuntime } from './useRuntime';
import { useSessionServices } from './useSession';
import { useProfile } from './useStores';
import { useReading } from './useTelemetry';

export interface ListedPort {
  port: number;
  kind: ServiceKind | null;
  isPinned: boolean;
  /** Undefined for a pinned port that no scan has found. */
  listener: DiscoveredPort | undefined;
}

/** Undefined while the profile has no open session. */
export function useServerWeb(profileId: string): ServerWeb | undefined {
  return useSessionServices(profileId)?.web;
}

/** `services` holds the pinned ports, then the identified ones. */
export function useListedPorts(profileId: string) {
  const listeners = useReading(useServerWeb(profileId)?.discovery.ports).value ?? [];
  const pinnedPorts = useProfile(profileId)?.pinnedServicePorts ?? [];
  const pinnedEntries = pinnedPorts.map((port): ListedPort => {
    const listener = listeners.find((entry) => entry.port === port);
    return { port, kind: listener?.kind ?? null, isPinned: true, listener };
  });
  const unpinnedEntries = listeners
    .filter(({ port }) => !pinnedPorts.includes(port))
    .map((listener) => ({ port: listener.port, kind: listener.kind, isPinned: false, listener }));
  return {
    services: [...pinnedEntries, ...unpinnedEntries.filter(({ kind }) => kind !== null)],
    otherPorts: unpinnedEntries.filter(({ kind }) => kind === null),
  };
}

/** Returns a function that shows a page of a server with an open session in the in-app browser. */
export function useOpenPage(): (profileId: string, request: PageRequest) => void {
  const navigation = useAppNavigation();
  const { sessions } = useRuntime();
  return useCallback(
    (profileId, request) => {
      const requestId = sessions.getServices(profileId)?.web.pages.addRequest(request);
      if (requestId) navigation.navigate('WebBrowser', { profileId, requestId });
    },
    [navigation, sessions],
  );
}
