import { createStore } from 'zustand/vanilla';

import { describeError, type ErrorContext } from '../services/describeError';
import type { DiagnosticLog } from '../services/diagnostics/logEntry';

export interface Notice {
  text: string;
  tone?: 'info' | 'success' | 'error';
  /** The failure that the notice reports, which is logged. `text` never is. */
  cause?: unknown;
  action?: { label: string; onPress(): void };
}

export type NoticeStore = ReturnType<typeof createNoticeStore>;

/** The transient message on screen. A new notice replaces the previous one. */
export function createNoticeStore({ diagnosticLog }: { diagnosticLog: DiagnosticLog }) {
  const store = createStore<{ notice: Notice | null }>(() => ({ notice: null }));

  function showNotice(notice: Notice): void {
    if ('cause' in notice) diagnosticLog.logError('action', notice.cause);
    store.setState({ notice });
  }

  return {
    store,
    showNotice,
    /** For `promise.catch(notices.showError)`. */
    showError: (error: unknown, context?: ErrorContext) =>
      showNotice({ text: describeError(error, context).message, tone: 'error', cause: error }),
    dismissNotice: () => store.setState({ notice: null }),
  };
}
