import { createStore } from 'zustand/vanilla';

import { describeOpenedPorts } from '../services/discovery/describeOpenedPorts';
import type { ServerPort } from '../services/discovery/identifyPorts';
import { isServerHost } from '../services/discovery/links';
import { ServerPages } from '../services/discovery/ServerPages';
import { hostNameProbe } from '../services/discovery/serverProbes';
import { ServiceDiscovery } from '../services/discovery/ServiceDiscovery';
import { LocalPortRegistry } from '../services/forwards/LocalPortRegistry';
import { ServiceTunnels } from '../services/forwards/ServiceTunnels';
import type { ServerSession } from '../services/sessions/ServerSession';
import type { PageRequest } from '../types/webBrowser';
import type { FeatureContext } from './coreStores';
import { createForwardStore } from './forwardStore';
import type { createMonitorStores } from './monitorStores';
import type { createSecurityStores } from './securityStores';

type WebContext = FeatureContext &
  ReturnType<typeof createSecurityStores> &
  ReturnType<typeof createMonitorStores>;

interface WebState {
  /** The latest scan that found new ports. `port` is the one service to open, if there is one. */
  portNotice: { profileId: string; text: string; port: number | null } | null;
  /** The request whose browser holds the cookie jar, where all browsers share one. */
  activeRequestId: string | null;
}

export function createWebStores(context: WebContext) {
  const { adapters, records, profiles, sessions, notices, device, appLock } = context;
  const forwards = createForwardStore(context);
  const localPorts = new LocalPortRegistry(records, adapters.tcpSockets);
  const store = createStore<WebState>(() => ({ portNotice: null, activeRequestId: null }));
  const isAppActive = () => device.getState().isForeground && !appLock.store.getState().isLocked;

  function showPortNotice(profileId: string, ports: ServerPort[]): void {
    const profile = profiles.findProfile(profileId);
    const newPorts = ports.filter(({ port }) => !forwards.isRemoteForwardPort(profileId, port));
    if (!profile || newPorts.length === 0 || !isAppActive()) return;
    store.setState({ portNotice: { profileId, ...describeOpenedPorts(newPorts, profile.name) } });
  }

  /** A profile whose address was edited is another server, and so gets other local ports. */
  function getPortOwner({ profileId, store: sessionStore }: ServerSession, targetKey: string) {
    const { host, port, username, jumpHostId } = sessionStore.getState().currentHop ?? {};
    return [profileId, jumpHostId, username, host, port, targetKey].join(' ');
  }

  function createServerWeb(session: ServerSession) {
    const { profileId } = session;
    const telemetry = context.telemetry.getState()[profileId];
    if (!telemetry) throw new Error(`Session has no telemetry: profileId=${profileId}`);
    const { engine } = telemetry;
    const discovery = new ServiceDiscovery(telemetry, (ports) => showPortNotice(profileId, ports));
    const tunnels = new ServiceTunnels(session, {
      isAppActive,
      listen: (targetKey, onConnection) =>
        localPorts.listenForOwner(getPortOwner(session, targetKey), onConnection),
      getConnectHost: (port) => discovery.findPort(port)?.host ?? 'localhost',
    });
    const updatePins = () =>
      tunnels.setPinnedPorts(profiles.findProfile(profileId)?.pinnedServicePorts ?? []);
    updatePins();
    const cleanups = [
      profiles.record.store.subscribe(updatePins),
      device.subscribe(() => tunnels.updateTunnels()),
      appLock.store.subscribe(() => tunnels.updateTunnels()),
      () => discovery.dispose(),
      () => tunnels.dispose(),
    ];

    /** Replaces a link's host with null when it names this server. The server resolves any other. */
    async function resolveLink(link: PageRequest & { host: string }): Promise<PageRequest> {
      const isServer =
        isServerHost(link.host, [profiles.findProfile(profileId)?.host ?? '']) ||
        isServerHost(link.host, [await engine.runProbe(hostNameProbe).catch(() => '')]);
      return isServer ? { ...link, host: null } : link;
    }

    return {
      discovery,
      tunnels,
      pages: new ServerPages(engine, discovery, tunnels),
      resolveLink,
      dispose: () => cleanups.forEach((cleanup) => cleanup()),
    };
  }

  function setPortPinned(profileId: string, port: number, isPinned: boolean): Promise<void> {
    const pinnedPorts = profiles.findProfile(profileId)?.pinnedServicePorts ?? [];
    const otherPorts = pinnedPorts.filter((pinnedPort) => pinnedPort !== port);
    return profiles.updateProfile(profileId, {
      pinnedServicePorts: isPinned ? [...otherPorts, port] : otherPorts,
    });
  }

  profiles.onProfileDeleted((profileId) => {
    localPorts.releasePorts((owner) => owner.startsWith(profileId)).catch(notices.showError);
  });

  const scope = sessions.createScope(createServerWeb);
  return { forwards, web: { store, scope, setPortPinned } };
}

export type ServerWeb = NonNullable<
  ReturnType<ReturnType<typeof createWebStores>['web']['scope']['getState']>[string]
>;
