import { describeOpenedPorts } from '../../services/discovery/describeOpenedPorts';
import type { ServerPort } from '../../services/discovery/identifyPorts';
import { isServerHost } from '../../services/discovery/links';
import { ServerPages } from '../../services/discovery/ServerPages';
import { hostNameProbe } from '../../services/discovery/serverProbes';
import { ServiceDiscovery } from '../../services/discovery/ServiceDiscovery';
import { DisposableStore, type Disposable } from '../../services/DisposableStore';
import type { LocalPortRegistry } from '../../services/forwards/LocalPortRegistry';
import { getPortOwner } from '../../services/forwards/portAssignments';
import { ServiceTunnels } from '../../services/forwards/ServiceTunnels';
import type { StartedForwards } from '../../services/forwards/StartedForwards';
import { getRouteKey } from '../../services/profiles/getRouteKey';
import type { ServerSession } from '../../services/sessions/ServerSession';
import type { ServerTelemetry } from '../../services/telemetry/createServerTelemetry';
import type { PageRequest } from '../../types/webBrowser';
import type { AppLockStore } from '../appLockStore';
import type { DeviceStore } from '../deviceStore';
import type { ProfileStore } from '../profileStore';
import type { WebStore } from '../webStore';

export interface ServerWeb extends Disposable {
  discovery: ServiceDiscovery;
  tunnels: ServiceTunnels;
  pages: ServerPages;
  /** Replaces a link's host with null when it names this server. The server resolves any other. */
  resolveLink(link: PageRequest & { host: string }): Promise<PageRequest>;
}

interface Server {
  session: ServerSession;
  telemetry: ServerTelemetry;
  forwards: StartedForwards;
}

interface Dependencies {
  profiles: ProfileStore;
  device: DeviceStore;
  appLock: AppLockStore;
  web: WebStore;
  localPorts: LocalPortRegistry;
}

export function createServerWeb(
  { session, telemetry, forwards }: Server,
  { profiles, device, appLock, web, localPorts }: Dependencies,
): ServerWeb {
  const { profileId } = session;
  const { engine } = telemetry;
  const disposables = new DisposableStore();
  const isAppActive = () =>
    device.store.getState().isForeground && !appLock.store.getState().isLocked;

  function showPortNotice(ports: ServerPort[]): void {
    const profile = profiles.findProfile(profileId);
    if (!profile || !isAppActive()) return;
    web.store.setState({
      portNotice: { profileId, ...describeOpenedPorts(ports, profile.name) },
    });
  }

  // Read at the first connection: a later edit of the profile does not move the session.
  let routeKey = '';
  disposables.addSubscription(
    session.onConnected(() => void (routeKey ||= getRouteKey(profiles.findChain(profileId) ?? []))),
  );

  const discovery = disposables.add(
    new ServiceDiscovery(telemetry, showPortNotice, (port) => forwards.hasRemotePort(port)),
  );
  const tunnels = disposables.add(
    new ServiceTunnels(session, {
      isAppActive,
      listen: (targetKey, onConnection) =>
        localPorts.listenForOwner(getPortOwner(profileId, routeKey, targetKey), onConnection),
      getConnectHost: (port) => discovery.findPort(port)?.host ?? 'localhost',
    }),
  );
  const updatePins = () =>
    tunnels.setPinnedPorts(profiles.findProfile(profileId)?.pinnedServicePorts ?? []);
  updatePins();
  disposables.addSubscription(profiles.store.subscribe(updatePins));
  disposables.addSubscription(device.store.subscribe(() => tunnels.updateTunnels()));
  disposables.addSubscription(appLock.store.subscribe(() => tunnels.updateTunnels()));

  return {
    discovery,
    tunnels,
    pages: new ServerPages(engine, discovery, tunnels),
    async resolveLink(link) {
      const isServer =
        isServerHost(link.host, [profiles.findProfile(profileId)?.host ?? '']) ||
        isServerHost(link.host, [await engine.runProbe(hostNameProbe).catch(() => '')]);
      return isServer ? { ...link, host: null } : link;
    },
    dispose: disposables.dispose,
  };
}
