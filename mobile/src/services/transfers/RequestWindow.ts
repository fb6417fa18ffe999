/** Every SFTP server accepts this size, and with its header it fits one 32 KiB SSH packet. */
export const CHUNK_SIZE = 32 * 1024 - 512;

const MIN_WINDOW_SIZE = 2 * CHUNK_SIZE;
// 2.6 s of data on an 800 kbit/s link, well within the request timeout.
const INITIAL_WINDOW_SIZE = 8 * CHUNK_SIZE;
// The size of the SFTP channel's window.
const MAX_WINDOW_SIZE = 8 * 1024 * 1024;
// The queueing delay that transfers may add to every keystroke on the same link.
const TARGET_DELAY_MS = 50;
// Below the time that one chunk takes on a 50 Mbit/s link, so only a faster link stays under it.
const IDLE_DELAY_MS = 5;

/**
 * Limits the bytes in flight for all transfers on a connection. It grows while replies are
 * prompt and shrinks when they queue, so that it fills the link but not the link's buffer.
 */
export class RequestWindow {
  private windowSize = INITIAL_WINDOW_SIZE;
  private inFlightByteCount = 0;
  private minLatencyMs = Infinity;
  private isLinkIdle = true;
  private readonly waiters: { byteCount: number; resolve(): void }[] = [];

  /** Resolves, in call order, when `byteCount` more bytes may be in flight. */
  reserveBytes(byteCount: number): Promise<void> {
    return new Promise((resolve) => {
      this.waiters.push({ byteCount, resolve });
      this.resumeWaiters();
    });
  }

  /** `latencyMs` is null for a request that failed or was not sent. */
  releaseBytes(byteCount: number, latencyMs: number | null): void {
    this.inFlightByteCount -= byteCount;
    if (latencyMs !== null) {
      this.minLatencyMs = Math.min(this.minLatencyMs, latencyMs);
      const change = this.getGain(latencyMs - this.minLatencyMs) * byteCount;
      this.windowSize = Math.min(
        MAX_WINDOW_SIZE,
        Math.max(MIN_WINDOW_SIZE, this.windowSize + change),
      );
    }
    this.resumeWaiters();
  }

  /** Call when the path to the server may have changed. */
  resetEstimate(): void {
    this.windowSize = INITIAL_WINDOW_SIZE;
    this.minLatencyMs = Infinity;
    this.isLinkIdle = true;
  }

  /** The change of the window per byte of a reply that was queued for `delayMs`. */
  private getGain(delayMs: number): number {
    this.isLinkIdle &&= delayMs < IDLE_DELAY_MS;
    if (this.isLinkIdle) return 3;
    // Tapered: a full step up to the target would double the window once more after the link is full.
    return Math.max(-0.5, 1 - delayMs / TARGET_DELAY_MS);
  }

  private resumeWaiters(): void {
    for (let waiter = this.waiters[0]; waiter; waiter = this.waiters[0]) {
      if (this.inFlightByteCount + waiter.byteCount > this.windowSize) return;
      this.inFlightByteCount += waiter.byteCount;
      this.waiters.shift();
      waiter.resolve();
    }
  }
}
