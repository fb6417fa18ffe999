import { createStore } from 'zustand/vanilla';

import { describeError } from '../services/describeError';

export interface Notice {
  text: string;
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress(): void };
}

export type NoticeStore = ReturnType<typeof createNoticeStore>;

/** The transient message on screen. A new notice replaces the previous one. */
export function createNoticeStore() {
  const store = createStore<{ notice: Notice | null }>(() => ({ notice: null }));
  return {
    store,
    showNotice: (notice: Notice) => store.setState({ notice }),
    /** For `promise.catch(notices.showError)`. */
    showError: (error: unknown) =>
      store.setState({ notice: { text: describeError(error).message, tone: 'error' } }),
    dismissNotice: () => store.setState({ notice: null }),
  };
}
