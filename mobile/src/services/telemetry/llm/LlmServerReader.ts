import { getErrorCode } from '../../../types/errors';
import type { ContainerListing } from '../containers/containerListProbe';
import type { PortPublishers } from '../containers/PortPublishers';
import type { Probe } from '../engine/probe';
import type { ProbeContext, ServerPoller } from '../engine/probeContext';
import { getConnectAddress, socketProbe, type ListeningSocket } from '../network/listenerProbe';
import { splitLines } from '../parseValues';
import { createProcessDetailsProbe, type ProcessDetails } from '../processes/processDetailsProbe';
import { findLlmEndpoints } from './findLlmEndpoints';
import { LLM_PROGRAM_PATTERN, type LlmEndpoint } from './llmKinds';
import { createLlmServer, readLlmServer, type LlmServer } from './readLlmServer';

const MAX_CANDIDATE_COUNT = 500;
// Longer than the interval of service discovery, so that both use one scan.
const MAX_SOCKET_AGE_MS = 12_000;

export interface LlmSources {
  listeners: ServerPoller<ListeningSocket[]>;
  portPublishers: PortPublishers;
  getAddedPorts(): number[];
  readApiKey(port: number): Promise<string | null>;
}

interface Discovery {
  sockets: ListeningSocket[];
  listing: ContainerListing | null;
  endpoints: LlmEndpoint[];
}

const candidateProbe: Probe<number[]> = {
  name: 'llmProcesses',
  commands: [`cd /proc; exec grep -slaE '${LLM_PROGRAM_PATTERN}' [0-9]*/cmdline`],
  parse: ({ output }) =>
    splitLines(output)
      .map((line) => parseInt(line, 10))
      .filter(Number.isInteger)
      .slice(0, MAX_CANDIDATE_COUNT),
};

/** Finds and reads the LLM servers of one session, and remembers those that have disappeared. */
export class LlmServerReader {
  private readonly discoveredEndpoints = new Map<number, LlmEndpoint>();
  private processCache: { socketKey: string; processes: ProcessDetails[] } | null = null;
  private discovery: Discovery | null = null;

  constructor(private readonly sources: LlmSources) {}

  async readServers(context: ProbeContext, previous: LlmServer[] | null): Promise<LlmServer[]> {
    const { sockets, listing, endpoints } =
      (await this.findValidDiscovery(context)) ?? (await this.discoverServers(context));
    const addedPorts = this.sources.getAddedPorts();
    const readServer = async (port: number) => {
      const foundEndpoint = endpoints.find((endpoint) => endpoint.port === port);
      const knownEndpoint = this.discoveredEndpoints.get(port);
      const isAdded = addedPorts.includes(port);
      if (knownEndpoint && !foundEndpoint && !isAdded) {
        // Whatever listens there now is unidentified, so it is not contacted.
        const isKnown = !knownEndpoint.containerName || listing?.failures.length === 0;
        return createLlmServer(knownEndpoint, isKnown ? 'down' : 'unknown');
      }
      const host = getConnectAddress(sockets.find((socket) => socket.port === port)?.address ?? '');
      return readLlmServer(
        context.connection,
        foundEndpoint ?? { kind: null, host, port, metricsPort: port, containerName: null },
        isAdded ? await this.sources.readApiKey(port) : null,
        previous?.find((server) => server.port === port),
        { isHealthOnly: context.isBackground },
      );
    };
    return Promise.all(this.listPorts().map(readServer));
  }

  clearServerState(port: number): void {
    this.discoveredEndpoints.delete(port);
  }

  private listPorts(): number[] {
    const ports = new Set([...this.discoveredEndpoints.keys(), ...this.sources.getAddedPorts()]);
    return [...ports].sort((first, second) => first - second);
  }

  private async discoverServers(context: ProbeContext): Promise<Discovery> {
    const sockets = await this.sources.listeners.readRecentValue(MAX_SOCKET_AGE_MS);
    const listing = await this.sources.portPublishers.readListing(sockets).catch((error: unknown) =>
      // Any other failure leaves the state of the containers unknown.
      getErrorCode(error) === 'engineStopped' ? { containers: [], failures: [] } : null,
    );
    const processes = await this.readProcesses(context, sockets);
    const endpoints = findLlmEndpoints(processes, sockets, listing?.containers ?? []);
    for (const endpoint of endpoints) this.discoveredEndpoints.set(endpoint.port, endpoint);
    this.discovery = { sockets, listing, endpoints };
    return this.discovery;
  }

  /** In the background, the last discovery holds until a new socket listens on a known port. */
  private async findValidDiscovery({
    runner,
    isBackground,
  }: ProbeContext): Promise<Discovery | null> {
    const { discovery } = this;
    if (!isBackground || !discovery) return null;
    const ports = this.listPorts();
    const sockets = ports.length > 0 ? await runner.runProbe(socketProbe) : [];
    const knownInodes = new Set(discovery.sockets.map(({ inode }) => inode));
    const hasNewSocket = sockets.some(
      ({ port, inode }) => ports.includes(port) && !knownInodes.has(inode),
    );
    return hasNewSocket ? null : discovery;
  }

  /** Command lines are searched again only when the set of listening sockets has changed. */
  private async readProcesses({ runner }: ProbeContext, sockets: ListeningSocket[]) {
    const socketKey = sockets.map(({ inode }) => inode).join();
    if (this.processCache?.socketKey !== socketKey) {
      const pids = await runner.runProbe(candidateProbe);
      const processes =
        pids.length > 0 ? await runner.runProbe(createProcessDetailsProbe(pids)) : [];
      this.processCache = { socketKey, processes };
    }
    return this.processCache.processes;
  }
}
