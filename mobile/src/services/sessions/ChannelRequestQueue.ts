import pTimeout from 'p-timeout';

import { CodedError } from '../../types/errors';
import type { ChannelOptions, ChannelPriority } from '../../types/ssh';

const PRIORITY_ORDER: ChannelPriority[] = ['terminal', 'interactive', 'background', 'optional'];

// Outlasts the slowest probe, and keeps an action from running long after its tap.
export const USER_WAIT_TIMEOUT_MS = 35_000;
// Outlasts a handover from an idle channel. The owner tries again on its own schedule.
export const BACKGROUND_WAIT_TIMEOUT_MS = 5000;
// A handover takes less, and a notice for it would only flicker.
export const WAIT_NOTICE_DELAY_MS = 1000;

export interface ChannelRequest extends ChannelOptions {
  priority: ChannelPriority;
}

interface QueuedRequest<Slot> {
  priority: ChannelPriority;
  isNoticeDue: boolean;
  grant(slot: Slot): void;
  reject(error: Error): void;
}

/** Sorts the highest priority first. */
export function comparePriorities(
  first: { priority: ChannelPriority },
  second: { priority: ChannelPriority },
): number {
  return PRIORITY_ORDER.indexOf(first.priority) - PRIORITY_ORDER.indexOf(second.priority);
}

/** The requests that wait for a session slot, with their timeouts and cancellation. */
export class ChannelRequestQueue<Slot> {
  private readonly requests = new Set<QueuedRequest<Slot>>();
  private isWaiting = false;
  private isDisposed = false;

  constructor(private readonly onWaitingChange: (isWaiting: boolean) => void) {}

  /** By priority, then by arrival. */
  listRequests(): QueuedRequest<Slot>[] {
    return [...this.requests].sort(comparePriorities);
  }

  /** Resolves with the slot that is passed to the request's `grant`. */
  addRequest({ priority, signal }: ChannelRequest): Promise<Slot> {
    if (this.isDisposed) return Promise.reject(createClosedError());
    if (signal?.aborted) return Promise.reject(createCancelledError());
    const isForUser = priority === 'terminal' || priority === 'interactive';
    const timeoutMs = isForUser ? USER_WAIT_TIMEOUT_MS : BACKGROUND_WAIT_TIMEOUT_MS;

    let request!: QueuedRequest<Slot>;
    const result = new Promise<Slot>((resolve, reject) => {
      const cancelRequest = () => request.reject(createCancelledError());
      const noticeTimer = setTimeout(() => {
        request.isNoticeDue = isForUser;
        this.reportWaiting();
      }, WAIT_NOTICE_DELAY_MS);
      const removeRequest = () => {
        clearTimeout(noticeTimer);
        signal?.removeEventListener('abort', cancelRequest);
        this.requests.delete(request);
        this.reportWaiting();
      };
      request = {
        priority,
        isNoticeDue: false,
        grant(slot) {
          resolve(slot);
          removeRequest();
        },
        reject(error) {
          reject(error);
          removeRequest();
        },
      };
      signal?.addEventListener('abort', cancelRequest);
      this.requests.add(request);
    });

    return pTimeout(result, {
      milliseconds: timeoutMs,
      fallback: () => {
        const message = `No session channel became free: priority=${priority} timeoutMs=${timeoutMs}`;
        request.reject(new CodedError('sessionLimit', message));
        return result;
      },
    });
  }

  dispose(): void {
    this.isDisposed = true;
    this.requests.forEach((request) => request.reject(createClosedError()));
  }

  private reportWaiting(): void {
    const isWaiting = [...this.requests].some(({ isNoticeDue }) => isNoticeDue);
    if (isWaiting === this.isWaiting) return;
    this.isWaiting = isWaiting;
    this.onWaitingChange(isWaiting);
  }
}

function createClosedError(): CodedError {
  return new CodedError('connectionLost', 'Connection closed before a session channel was free');
}

function createCancelledError(): CodedError {
  return new CodedError('cancelled', 'Session channel request was cancelled');
}
