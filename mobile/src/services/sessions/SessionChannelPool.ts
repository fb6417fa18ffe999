import { getErrorCode } from '../../types/errors';
import type { ChannelPriority, PooledChannel, SessionChannel } from '../../types/ssh';
import { ChannelRequestQueue, comparePriorities, type ChannelRequest } from './ChannelRequestQueue';

// sshd frees a slot only after it has processed the close, so one refusal can be out of date.
const CONFIRMING_REFUSAL_COUNT = 2;

/** One of the server's session slots, from the open request until the close has been exchanged. */
interface Slot {
  priority: ChannelPriority;
  state: 'active' | 'closing' | 'reclaimed';
  /** Set while the channel is idle. It closes the channel. */
  reclaim: (() => void) | null;
}

/**
 * Grants the session channels of one connection, within the limit (MaxSessions) that the server's
 * refusals reveal. A request that finds no free slot takes that of an idle channel, or waits.
 */
export class SessionChannelPool {
  /** In the order in which the server received their open requests. */
  private readonly slots = new Set<Slot>();
  private readonly queue: ChannelRequestQueue<Slot>;
  private limit = Infinity;
  private closeCount = 0;

  /** `onWaitingChange` reports whether a request of the user is waiting for a slot. */
  constructor(onWaitingChange: (isWaiting: boolean) => void) {
    this.queue = new ChannelRequestQueue(onWaitingChange);
  }

  hasFreeSlot(): boolean {
    return this.slots.size < this.limit;
  }

  /** Runs `open` when a slot is free. Rejects with `sessionLimit` if none becomes free in time. */
  async openChannel<Channel extends SessionChannel>(
    open: () => Promise<Channel>,
    request: ChannelRequest,
  ): Promise<PooledChannel<Channel>> {
    for (;;) {
      const slot = this.canSkipQueue(request)
        ? this.addSlot(request.priority)
        : await this.waitForSlot(request);
      try {
        return this.trackChannel(slot, await this.sendOpenRequest(slot, open));
      } catch (error) {
        this.slots.delete(slot);
        if (getErrorCode(error) === 'sessionLimit' && this.canWait(request.priority)) continue;
        this.grantSlots();
        throw error;
      }
    }
  }

  /** Call when the connection ends. Rejects waiting and later requests with `connectionLost`. */
  dispose(): void {
    this.queue.dispose();
  }

  private canSkipQueue({ signal }: ChannelRequest): boolean {
    return this.hasFreeSlot() && this.queue.listRequests().length === 0 && !signal?.aborted;
  }

  private addSlot(priority: ChannelPriority): Slot {
    const slot: Slot = { priority, state: 'active', reclaim: null };
    this.slots.add(slot);
    return slot;
  }

  private async waitForSlot(request: ChannelRequest): Promise<Slot> {
    const grant = this.queue.addRequest(request);
    this.grantSlots();
    try {
      return await grant;
    } catch (error) {
      // The limit is too low if the server held a channel that the pool did not count, such as one
      // that opened after its timeout. The next request therefore asks the server again.
      if (this.queue.listRequests().length === 0) this.limit = Infinity;
      throw error;
    }
  }

  /** Rejects with `sessionLimit` only for a confirmed refusal, which sets the limit. */
  private async sendOpenRequest<Channel>(
    slot: Slot,
    open: () => Promise<Channel>,
  ): Promise<Channel> {
    for (let refusalCount = 0; ;) {
      const { closeCount } = this;
      this.slots.delete(slot);
      this.slots.add(slot);
      try {
        const channel = await open();
        this.limit = Math.max(this.limit, this.countEarlierSlots(slot) + 1);
        return channel;
      } catch (error) {
        if (getErrorCode(error) !== 'sessionLimit') throw error;
        refusalCount = closeCount === this.closeCount ? refusalCount + 1 : 0;
        if (refusalCount < CONFIRMING_REFUSAL_COUNT) continue;
        this.limit = this.countEarlierSlots(slot);
        throw error;
      }
    }
  }

  private countEarlierSlots(slot: Slot): number {
    return [...this.slots].indexOf(slot);
  }

  private trackChannel<Channel extends SessionChannel>(
    slot: Slot,
    channel: Channel,
  ): PooledChannel<Channel> {
    const releaseSlot = () => {
      this.closeCount += 1;
      this.slots.delete(slot);
      this.grantSlots();
    };
    channel.waitForClose().then(releaseSlot, releaseSlot);
    return {
      ...channel,
      close: () => {
        if (slot.state === 'active') slot.state = 'closing';
        channel.close();
      },
      markIdle: (reclaim) => {
        slot.reclaim = reclaim;
        this.grantSlots();
      },
      markBusy: () => {
        slot.reclaim = null;
      },
    };
  }

  /** False when waiting is pointless, so that the server's own answer decides. */
  private canWait(priority: ChannelPriority): boolean {
    if (priority === 'optional') return false;
    if (priority !== 'terminal') return this.slots.size > 0;
    return [...this.slots].some((slot) => slot.priority !== 'terminal' || slot.state !== 'active');
  }

  private grantSlots(): void {
    for (const request of this.queue.listRequests()) {
      if (!this.hasFreeSlot() && this.canWait(request.priority)) continue;
      request.grant(this.addSlot(request.priority));
    }
    this.reclaimIdleSlots();
  }

  /** Closes one idle channel for each waiting request, the lowest priority first. */
  private reclaimIdleSlots(): void {
    const slots = [...this.slots];
    // A channel that its owner closed is not counted: sshd holds it until its command exits.
    const reclaimedCount = slots.filter(({ state }) => state === 'reclaimed').length;
    const selectedSlots = slots
      .filter(({ state, reclaim }) => state === 'active' && reclaim)
      .sort(comparePriorities)
      .reverse()
      .slice(0, Math.max(0, this.queue.listRequests().length - reclaimedCount));
    for (const slot of selectedSlots) slot.state = 'reclaimed';
    for (const slot of selectedSlots) slot.reclaim?.();
  }
}
