import { getErrorCode } from '../../../types/errors';
import type { ContainerListing } from '../containers/containerListProbe';
import type { Probe } from '../engine/probe';
import type { ProbeContext, ServerPoller } from '../engine/probeContext';
import { getConnectAddress, type ListeningSocket } from '../network/listenerProbe';
import { splitLines } from '../parseValues';
import { createProcessDetailsProbe, type ProcessDetails } from '../processes/processDetailsProbe';
import { findLlmEndpoints } from './findLlmEndpoints';
import { LLM_PROGRAM_PATTERN, type LlmEndpoint } from './llmKinds';
import { createLlmServer, readLlmServer, type LlmServer } from './readLlmServer';

const MAX_CANDIDATE_COUNT = 500;

export interface LlmSources {
  listeners: ServerPoller<ListeningSocket[]>;
  containers: ServerPoller<ContainerListing>;
  getAddedPorts(): number[];
  readApiKey(port: number): Promise<string | null>;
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

  constructor(private readonly sources: LlmSources) {}

  async readServers(context: ProbeContext, previous: LlmServer[] | null): Promise<LlmServer[]> {
    const sockets = await this.sources.listeners.readRecentValue();
    const listing = await this.sources.containers.readRecentValue().catch((error: unknown) =>
      // Any other failure leaves the state of the containers unknown.
      getErrorCode(error) === 'engineStopped' ? { containers: [], failures: [] } : null,
    );
    const processes = await this.readProcesses(context, sockets);
    const endpoints = findLlmEndpoints(processes, sockets, listing?.containers ?? []);
    for (const endpoint of endpoints) this.discoveredEndpoints.set(endpoint.port, endpoint);

    const addedPorts = this.sources.getAddedPorts();
    const ports = [...new Set([...this.discoveredEndpoints.keys(), ...addedPorts])];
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
      );
    };
    return Promise.all(ports.sort((first, second) => first - second).map(readServer));
  }

  clearServerState(port: number): void {
    this.discoveredEndpoints.delete(port);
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
