import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { getErrorCode } from '../types/errors';
import { timestampSchema } from '../types/profile';

const MAX_ENTRY_COUNT = 500;

export const logEntrySchema = z.object({
  at: timestampSchema,
  level: z.enum(['step', 'error']),
  source: z.string(),
  message: z.string(),
});

export type LogEntry = z.infer<typeof logEntrySchema>;
export type DiagnosticLogStore = ReturnType<typeof createDiagnosticLogStore>;

/** Errors and connection steps, oldest first. */
export function createDiagnosticLogStore() {
  const store = createStore<LogEntry[]>(() => []);

  function addEntry(entry: Omit<LogEntry, 'at'>): void {
    const entries = [...store.getState(), { at: Date.now(), ...entry }];
    store.setState(entries.slice(-MAX_ENTRY_COUNT), true);
  }

  return {
    store,
    logStep: (source: string, message: string) => addEntry({ level: 'step', source, message }),
    logError: (source: string, error: unknown) =>
      addEntry({ level: 'error', source, message: getErrorCode(error) ?? 'unknown' }),
    /** Puts the entries of previous launches before those of this one. */
    restoreEntries: (entries: LogEntry[]) =>
      store.setState([...entries, ...store.getState()].slice(-MAX_ENTRY_COUNT), true),
  };
}
