import type { ServerPoller } from '../engine/probeContext';
import type { ListeningSocket } from '../network/listenerProbe';
import type { ContainerListing } from './containerListProbe';

// Finds a port that is published through firewall rules alone, without a socket.
const MAX_LISTING_AGE_MS = 60_000;
// An engine binds a port some time before it lists the container as running.
const SETTLE_TIME_MS = 30_000;

/** Keeps the containers as recent as naming ports needs: an engine binds each port it publishes. */
export class PortPublishers {
  private socketKey: string | null = null;
  private changedAt = -Infinity;
  private refreshAfterChange: Promise<void> | null = null;

  constructor(private readonly containers: ServerPoller<ContainerListing>) {}

  /** Lists the containers again when `sockets` have changed, and otherwise once a minute. */
  async readListing(sockets: ListeningSocket[]): Promise<ContainerListing> {
    const socketKey = sockets.map(({ inode }) => inode).join();
    if (this.socketKey !== null && this.socketKey !== socketKey) {
      this.changedAt = Date.now();
      this.refreshAfterChange = this.containers.refresh();
    }
    this.socketKey = socketKey;
    await this.refreshAfterChange;
    const isSettled = Date.now() - this.changedAt > SETTLE_TIME_MS;
    return this.containers.readRecentValue(isSettled ? MAX_LISTING_AGE_MS : undefined);
  }
}
