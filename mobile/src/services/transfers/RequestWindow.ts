/** Every SFTP server accepts this size, and with its header it fits one 32 KiB SSH packet. */
export const CHUNK_SIZE = 32 * 1024 - 512;

// Also the initial size: one second of data on a 256 kbit/s link.
const MIN_WINDOW_SIZE = CHUNK_SIZE;
// The replies to the initial window measure the link, and can raise the window to this at once.
const MAX_PROBED_WINDOW_SIZE = 1024 * 1024;
// The size of the SFTP channel's window.
const MAX_WINDOW_SIZE = 8 * 1024 * 1024;
// A small window is split, so that the link stays busy while one reply is on its way.
const MIN_CHUNKS_PER_WINDOW = 4;
// The headers of a request and its reply, which are all that an empty file costs.
const REQUEST_OVERHEAD_SIZE = 128;
// The queueing delay that transfers may add to every keystroke on the same link.
const TARGET_DELAY_MS = 50;
// Below the time that one chunk takes on a 50 Mbit/s link, so only a faster link stays under it.
const IDLE_DELAY_MS = 5;
// The window never grows beyond what the link has been seen to deliver in this time.
const MAX_DRAIN_TIME_MS = 1400;
// How long a measured rate is trusted, and so how late the window follows a link that slows down.
const PEAK_RATE_LIFETIME_MS = 1000;
// As in BBR's startup: while the rate keeps rising by a quarter, the link is not full yet.
const STARTUP = { growthFactor: 1.25, timeoutMs: 400, roundTripCount: 3 };

/**
 * Limits the bytes in flight for all transfers on a connection. It grows while replies are
 * prompt and shrinks when they queue, so that it fills the link but not the link's buffer.
 */
export class RequestWindow {
  private windowSize = MIN_WINDOW_SIZE;
  private inFlightByteCount = 0;
  private deliveredByteCount = 0;
  private minLatencyMs = Infinity;
  private isLinkIdle = true;
  private peakRate = { bytesPerMs: 0, time: -Infinity };
  private lastGrowth = { bytesPerMs: 0, time: -Infinity };
  private readonly waiters: { byteCount: number; resolve(inFlightByteCount: number): void }[] = [];

  get size(): number {
    return this.windowSize;
  }

  getChunkSize(): number {
    return Math.min(
      CHUNK_SIZE,
      Math.floor(this.windowSize / MIN_CHUNKS_PER_WINDOW) - REQUEST_OVERHEAD_SIZE,
    );
  }

  /** Runs `request`, in call order, when `payloadSize` more bytes may be in flight. */
  async runRequest<Result>(payloadSize: number, request: () => Promise<Result>): Promise<Result> {
    const byteCount = payloadSize + REQUEST_OVERHEAD_SIZE;
    const queuedByteCount = await new Promise<number>((resolve) => {
      this.waiters.push({ byteCount, resolve });
      this.resumeWaiters();
    });
    const startTime = performance.now();
    try {
      const result = await request();
      this.adjustSize(byteCount, queuedByteCount, performance.now() - startTime);
      return result;
    } finally {
      this.inFlightByteCount -= byteCount;
      this.resumeWaiters();
    }
  }

  /** Call when the path to the server may have changed. */
  resetEstimate(): void {
    this.windowSize = MIN_WINDOW_SIZE;
    this.deliveredByteCount = 0;
    this.minLatencyMs = Infinity;
    this.isLinkIdle = true;
    this.lastGrowth = { bytesPerMs: 0, time: -Infinity };
    this.peakRate = { bytesPerMs: 0, time: -Infinity };
  }

  /** `queuedByteCount` bytes, including the request's own, were delivered in `latencyMs`. */
  private adjustSize(byteCount: number, queuedByteCount: number, latencyMs: number): void {
    this.minLatencyMs = Math.min(this.minLatencyMs, latencyMs);
    const drainTimeMs = Math.max(MAX_DRAIN_TIME_MS, 1.25 * this.minLatencyMs);
    const bytesPerMs = queuedByteCount / Math.max(latencyMs, 1);
    const safeSize = Math.max(this.windowSize, bytesPerMs * drainTimeMs);
    const nextSize =
      this.deliveredByteCount < MIN_WINDOW_SIZE
        ? MAX_PROBED_WINDOW_SIZE
        : this.windowSize + this.getGain(latencyMs - this.minLatencyMs) * byteCount;
    this.deliveredByteCount += byteCount;
    // A busy JavaScript thread delays replies too, which must not shrink the window below what
    // the link has just carried.
    const provenSize = this.updatePeakRate(bytesPerMs) * this.getTargetLatencyMs();
    this.windowSize = Math.min(
      MAX_WINDOW_SIZE,
      Math.max(MIN_WINDOW_SIZE, provenSize, Math.min(safeSize, nextSize)),
    );
  }

  private updatePeakRate(bytesPerMs: number): number {
    const time = performance.now();
    if (bytesPerMs >= this.peakRate.bytesPerMs || time - this.peakRate.time > PEAK_RATE_LIFETIME_MS)
      this.peakRate = { bytesPerMs, time };
    if (bytesPerMs > STARTUP.growthFactor * this.lastGrowth.bytesPerMs)
      this.lastGrowth = { bytesPerMs, time };
    return this.peakRate.bytesPerMs;
  }

  private getTargetLatencyMs(): number {
    const isStarting = performance.now() - this.lastGrowth.time < STARTUP.timeoutMs;
    const startupLatencyMs = Math.min(
      STARTUP.roundTripCount * this.minLatencyMs,
      MAX_DRAIN_TIME_MS,
    );
    return Math.max(this.minLatencyMs + TARGET_DELAY_MS, isStarting ? startupLatencyMs : 0);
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
      const nextByteCount = this.inFlightByteCount + waiter.byteCount;
      // A request that is larger than the window goes alone.
      if (this.inFlightByteCount > 0 && nextByteCount > this.windowSize) return;
      this.inFlightByteCount = nextByteCount;
      this.waiters.shift();
      waiter.resolve(nextByteCount);
    }
  }
}
