import { createStore } from 'zustand/vanilla';

interface WebState {
  /** The latest scan that found new ports. `port` is the one service to open, if there is one. */
  portNotice: { profileId: string; text: string; port: number | null } | null;
  /** The request whose browser holds the cookie jar, where all browsers share one. */
  activeRequestId: string | null;
}

export type WebStore = ReturnType<typeof createWebStore>;

export function createWebStore() {
  return { store: createStore<WebState>(() => ({ portNotice: null, activeRequestId: null })) };
}
