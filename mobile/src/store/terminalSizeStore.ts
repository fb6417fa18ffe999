import { createStore } from 'zustand/vanilla';

import type { TerminalSize } from '../types/ssh';

export type TerminalSizeStore = ReturnType<typeof createTerminalSizeStore>;

/** The size of the last pane that was laid out. A new shell starts with it. */
export function createTerminalSizeStore() {
  const store = createStore<TerminalSize>(() => ({ columns: 80, rows: 24 }));
  return { store, setSize: (size: TerminalSize) => store.setState(size) };
}
