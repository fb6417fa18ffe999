import type { Duplex } from 'stream';

import { KEEPALIVE_INTERVAL_MS } from '../../types/ssh';

interface KeepaliveOptions {
  socket: Duplex;
  sendPing(onReply: () => void): void;
  onLatency(latencyMs: number): void;
  onSilence(silenceMs: number): void;
}

export interface Keepalive {
  checkLink(intervalMs: number): void;
  stop(): void;
}

/**
 * Pings the server and reports silence. Any received byte ends a silence: on a saturated link, a
 * ping queues behind channel data. Intervals are counted instead of elapsed time, so a suspended
 * JavaScript thread does not take a healthy connection for a silent one.
 */
export function startKeepalive(options: KeepaliveOptions): Keepalive {
  const { socket, sendPing, onLatency, onSilence } = options;
  let timer: ReturnType<typeof setInterval> | undefined;
  let idleMs = 0;
  let isPingPending = false;
  let isSilent = false;
  let hasReceivedData = false;

  function handleData(): void {
    hasReceivedData = true;
    idleMs = 0;
    if (isSilent) onSilence(0);
    isSilent = false;
  }

  function measureLatency(): void {
    if (isPingPending || !socket.writable) return;
    isPingPending = true;
    const startedAt = Date.now();
    sendPing(() => {
      isPingPending = false;
      onLatency(Date.now() - startedAt);
    });
  }

  function handleInterval(intervalMs: number): void {
    idleMs += intervalMs;
    isSilent = isPingPending && !hasReceivedData;
    hasReceivedData = false;
    if (isSilent) onSilence(idleMs);
    else measureLatency();
  }

  function checkLink(intervalMs: number): void {
    clearInterval(timer);
    timer = setInterval(() => handleInterval(intervalMs), intervalMs);
    if (!isSilent) idleMs = 0;
    hasReceivedData = false;
    measureLatency();
  }

  socket.on('data', handleData);
  checkLink(KEEPALIVE_INTERVAL_MS);
  return {
    checkLink,
    stop() {
      clearInterval(timer);
      socket.off('data', handleData);
    },
  };
}
