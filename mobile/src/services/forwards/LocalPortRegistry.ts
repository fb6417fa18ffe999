import PQueue from 'p-queue';
import { z } from 'zod';

import { CodedError, getErrorCode } from '../../types/errors';
import { portSchema } from '../../types/profile';
import type { ByteStream } from '../../types/stream';
import type { TcpListener, TcpSockets } from '../../types/forwardAdapters';
import type { PersistedValue } from '../storage/PersistedValue';
import type { RecordRegistry } from '../storage/RecordRegistry';

// Above every port that browsers block, and below the ephemeral range.
const FIRST_PORT = 20_000;
const PORT_COUNT = 12_768;
const MAX_BIND_ATTEMPTS = 20;

/** `owner` is null for a retired port. */
const assignmentSchema = z.object({ port: portSchema, owner: z.string().nullable() });
type Assignment = z.infer<typeof assignmentSchema>;

/**
 * Gives each web service a local port, and so a browser origin, that no other service ever gets.
 * Android keeps an origin's localStorage even for an incognito view.
 */
export class LocalPortRegistry {
  private readonly record: PersistedValue<Assignment[]>;
  private readonly queue = new PQueue({ concurrency: 1 });

  constructor(
    records: RecordRegistry,
    private readonly tcpSockets: TcpSockets,
  ) {
    this.record = records.defineRecord({
      key: 'serviceLocalPorts',
      label: 'web service ports',
      version: 1,
      schema: z.array(assignmentSchema),
      defaultValue: [],
    });
  }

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

  releasePorts(isReleased: (owner: string) => boolean): Promise<void> {
    return this.record.updateValue((assignments) =>
      assignments.map(({ port, owner }) => ({
        port,
        owner: owner === null || isReleased(owner) ? null : owner,
      })),
    );
  }

  /** The search starts at a random port, so that a page cannot guess another service's port. */
  private async assignPort(owner: string): Promise<number> {
    const usedPorts = new Set(this.record.getValue().map(({ port }) => port));
    const startOffset = Math.floor(Math.random() * PORT_COUNT);
    for (let offset = startOffset; offset < startOffset + PORT_COUNT; offset += 1) {
      const port = FIRST_PORT + (offset % PORT_COUNT);
      if (usedPorts.has(port)) continue;
      await this.releasePorts((candidate) => candidate === owner);
      await this.record.updateValue((assignments) => [...assignments, { port, owner }]);
      return port;
    }
    throw new CodedError('listenFailed', `No local port is left: portCount=${PORT_COUNT}`);
  }
}
