import type { Duplex } from 'stream';

// A silent link is detected after 10 to 12.5 s. Intervals are counted instead of elapsed time,
// so a suspended JavaScript thread does not drop a healthy connection when it resumes.
export const KEEPALIVE_INTERVAL_MS = 2500;
export const MAX_IDLE_INTERVALS = 4;

interface KeepaliveOptions {
  socket: Duplex;
  sendPing(onReply: () => void): void;
  onLatency(latencyMs: number): void;
  onIdleTimeout(): void;
}

/** Any received byte counts as a reply: on a saturated link, a ping queues behind channel data. */
export function startKeepalive({ socket, sendPing, onLatency, onIdleTimeout }: KeepaliveOptions) {
  let idleIntervalCount = 0;
  let isPingPending = false;

  const resetIdleCount = () => {
    idleIntervalCount = 0;
  };
  const measureLatency = () => {
    if (isPingPending || !socket.writable) return;
    isPingPending = true;
    const startedAt = Date.now();
    sendPing(() => {
      isPingPending = false;
      onLatency(Date.now() - startedAt);
    });
  };
  const timer = setInterval(() => {
    idleIntervalCount += 1;
    if (idleIntervalCount > MAX_IDLE_INTERVALS) onIdleTimeout();
    else measureLatency();
  }, KEEPALIVE_INTERVAL_MS);

  socket.on('data', resetIdleCount);
  measureLatency();
  return function stopKeepalive(): void {
    clearInterval(timer);
    socket.off('data', resetIdleCount);
  };
}
