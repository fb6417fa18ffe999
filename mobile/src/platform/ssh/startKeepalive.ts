import type { Duplex } from 'stream';

// A silent link is detected after 10 to 12.5 s. Intervals are counted instead of elapsed time,
// so a suspended JavaScript thread does not drop a healthy connection when it resumes.
export const KEEPALIVE_INTERVAL_MS = 2500;
export const MAX_SILENT_INTERVALS = 4;

interface KeepaliveOptions {
  socket: Duplex;
  sendPing(onReply: () => void): void;
  onLatency(latencyMs: number): void;
  onSilence(): void;
}

/** Any received byte counts as a reply: on a saturated link, a ping queues behind channel data. */
export function startKeepalive({ socket, sendPing, onLatency, onSilence }: KeepaliveOptions) {
  let silentIntervalCount = 0;
  let isPingPending = false;

  const resetSilence = () => {
    silentIntervalCount = 0;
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
    silentIntervalCount += 1;
    if (silentIntervalCount > MAX_SILENT_INTERVALS) onSilence();
    else measureLatency();
  }, KEEPALIVE_INTERVAL_MS);

  socket.on('data', resetSilence);
  measureLatency();
  return function stopKeepalive(): void {
    clearInterval(timer);
    socket.off('data', resetSilence);
  };
}
