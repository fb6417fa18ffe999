import { createStore } from 'zustand/vanilla';

// A program can ring in a loop. Its pane stays marked in between.
export const ATTENTION_INTERVAL_MS = 30_000;

export interface AttentionEvent {
  profileId: string;
  paneId: string;
  /** Text from the server. Empty for a bell. */
  message: string;
}

export type AttentionStore = ReturnType<typeof createAttentionStore>;

/** Requests for attention from panes that are not on screen, at most one per pane and interval. */
export function createAttentionStore() {
  const store = createStore<{ event: AttentionEvent | null }>(() => ({ event: null }));
  const lastEventTimes = new Map<string, number>();

  function reportAttention(event: AttentionEvent): void {
    if (Date.now() - (lastEventTimes.get(event.paneId) ?? -Infinity) < ATTENTION_INTERVAL_MS)
      return;
    lastEventTimes.set(event.paneId, Date.now());
    store.setState({ event });
  }

  return {
    reportAttention,
    onAttention: (listener: (event: AttentionEvent) => void) =>
      store.subscribe(({ event }) => event && listener(event)),
  };
}
