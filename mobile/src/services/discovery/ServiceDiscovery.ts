import pTimeout from 'p-timeout';
import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '../../types/subscription';
import { DISCOVERY_INTERVAL_MS, type ServerTelemetry } from '../telemetry/createServerTelemetry';
import type { ProbeContext, ServerPoller } from '../telemetry/engine/probeContext';
import type { ListeningSocket } from '../telemetry/network/listenerProbe';
import { FIRST_EPHEMERAL_PORT, identifyPorts, type ServerPort } from './identifyPorts';
import { probeService } from './probeService';
import type { ServiceKind } from './serviceKinds';

// A slower container engine must not delay the sockets, so the scan then uses its last answer.
const CONTAINER_WAIT_MS = 2000;

export interface DiscoveredPort extends ServerPort {
  /** When the port appeared. Null if it was already open at the first scan. */
  firstSeen: number | null;
}

function isUnidentifiedEphemeral({ kind, port, container }: ServerPort): boolean {
  return kind === null && container === null && port >= FIRST_EPHEMERAL_PORT;
}

/** Scans one server's ports for as long as its session is open. */
export class ServiceDiscovery {
  readonly ports: ServerPoller<DiscoveredPort[]>;
  /** New unidentified ephemeral ports, which get a badge and no notice. */
  readonly store = createStore(() => ({ unacknowledgedPorts: [] as number[] }));
  private readonly stopPolling: Unsubscribe;
  private probedKinds = new Map<string, ServiceKind | null>();
  private lastScan: { ports: DiscoveredPort[]; hasContainers: boolean } | null = null;

  constructor(
    private readonly telemetry: ServerTelemetry,
    private readonly onPortsOpened: (ports: DiscoveredPort[]) => void,
    /** True for a remote forward of the app, which is no service of the server. */
    private readonly isOwnPort: (port: number) => boolean,
  ) {
    this.ports = telemetry.engine.createPoller({
      intervalMs: DISCOVERY_INTERVAL_MS,
      read: (context) => this.scanPorts(context),
    });
    this.stopPolling = this.ports.retain();
  }

  findPort(port: number): DiscoveredPort | undefined {
    return this.ports.store.getState().value?.find((entry) => entry.port === port);
  }

  acknowledgeNewPorts(): void {
    this.store.setState({ unacknowledgedPorts: [] });
  }

  dispose(): void {
    this.stopPolling();
  }

  private async scanPorts({ connection }: ProbeContext): Promise<DiscoveredPort[]> {
    const { listeners, containers } = this.telemetry;
    await listeners.refresh();
    const sockets = await listeners.readRecentValue();
    await this.updateContainers(sockets);
    const listing = containers.store.getState().value;
    const entries = identifyPorts(sockets, listing?.containers ?? []).filter(
      ({ port }) => !this.isOwnPort(port),
    );

    // A result lasts as long as its socket, so each listener is probed once.
    const inodesByPort = new Map(sockets.map(({ port, inode }) => [port, inode]));
    const probedKinds = new Map<string, ServiceKind | null>();
    const probeEntry = async (entry: ServerPort): Promise<ServerPort> => {
      if (!entry.probeKind) return entry;
      const key = `${entry.port} ${inodesByPort.get(entry.port) ?? entry.container}`;
      const knownKind = this.probedKinds.get(key);
      const kind = knownKind === undefined ? await probeService(connection, entry) : knownKind;
      probedKinds.set(key, kind);
      return { ...entry, kind };
    };
    const probedEntries = await Promise.all(entries.map(probeEntry));
    this.probedKinds = probedKinds;
    return this.recordScan(probedEntries, listing !== null);
  }

  /** A failure stays in the store of the containers, and the scan uses their last list. */
  private async updateContainers(sockets: ListeningSocket[]): Promise<void> {
    const listing = this.telemetry.portPublishers.readListing(sockets).catch(() => null);
    await pTimeout(listing, { milliseconds: CONTAINER_WAIT_MS, message: false });
  }

  private recordScan(entries: ServerPort[], hasContainers: boolean): DiscoveredPort[] {
    const { lastScan } = this;
    const knownPorts = new Map(lastScan?.ports.map(({ port, firstSeen }) => [port, firstSeen]));
    const isNew = ({ port, container }: ServerPort) =>
      lastScan !== null && !knownPorts.has(port) && (container === null || lastScan.hasContainers);
    const ports = entries.map((entry) => ({
      ...entry,
      firstSeen: isNew(entry) ? Date.now() : (knownPorts.get(entry.port) ?? null),
    }));
    this.lastScan = { ports, hasContainers };

    const unacknowledgedPorts = new Set(this.store.getState().unacknowledgedPorts);
    this.store.setState({
      unacknowledgedPorts: ports
        .filter((entry) => isUnidentifiedEphemeral(entry))
        .filter((entry) => isNew(entry) || unacknowledgedPorts.has(entry.port))
        .map(({ port }) => port),
    });
    const openedPorts = ports.filter((entry) => isNew(entry) && !isUnidentifiedEphemeral(entry));
    if (openedPorts.length > 0) this.onPortsOpened(openedPorts);
    return ports;
  }
}
