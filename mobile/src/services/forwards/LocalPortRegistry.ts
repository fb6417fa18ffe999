import PQueue from 'p-queue';

import { CodedError, getErrorCode } from '../../types/errors';
import type { ByteStream } from '../../types/stream';
import type { TcpListener, TcpSockets } from '../../types/forwardAdapters';
import type { PersistedValue } from '../storage/PersistedValue';
import type { PortAssignments } from './portAssignments';

// Above every port that browsers block, and below the ephemeral range.
const FIRST_PORT = 20_000;
const PORT_COUNT = 12_768;
const MAX_BIND_ATTEMPTS = 20;

/**
 * Gives each web service a local port, and so a browser origin, that no other service ever gets.
 * Android keeps an origin's localStorage even for an incognito view.
 */
export class LocalPortRegistry {
  private readonly queue = new PQueue({ concurrency: 1 });

  constructor(
    private readonly record: PersistedValue<PortAssignments>,
    private readonly tcpSockets: TcpSockets,
  ) {}

  /** Listens on the port of `owner`, or assigns a new one when another app has taken it. */
  listenForOwner(owner: string, onConnection: (stream: ByteStream) => void): Promise<TcpListener> {
    return this.queue.add(async () => {
      let port = this.record.getValue().find((assignment) => assignment.owner === owner)?.port;
      for (let attemptCount = 1; ; attemptCount += 1) {
        port ??= await this.assignPort(owner);
        try {
          return await this.tcpSockets.listen(port, onConnection);
        } catch (error) {
          const isInUse = getErrorCode(error) === 'localPortInUse';
          if (!isInUse || attemptCount === MAX_BIND_ATTEMPTS) throw error;
          port = undefined;
        }
      }
    });
  }

  /** The search starts at a random port, so that a page cannot guess another service's port. */
  private async assignPort(owner: string): Promise<number> {
    const usedPorts = new Set(this.record.getValue().map(({ port }) => port));
    const startOffset = Math.floor(Math.random() * PORT_COUNT);
    for (let offset = startOffset; offset < startOffset + PORT_COUNT; offset += 1) {
      const port = FIRST_PORT + (offset % PORT_COUNT);
      if (usedPorts.has(port)) continue;
      await this.record.updateValue((assignments) => [
        ...assignments.map((other) => (other.owner === owner ? { ...other, owner: null } : other)),
        { port, owner },
      ]);
      return port;
    }
    throw new CodedError('listenFailed', `No local port is left: portCount=${PORT_COUNT}`);
  }
}
