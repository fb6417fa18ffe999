import { createStore } from 'zustand/vanilla';

import { describeError } from '../services/describeError';
import { appendLogEntry, MAX_ENTRY_COUNT } from '../services/diagnostics/appendLogEntry';
import {
  CONNECTION_EVENT_TITLES,
  type DiagnosticLog,
  type LogEntry,
} from '../services/diagnostics/logEntry';
import { summarizeError } from '../services/diagnostics/summarizeError';
import { formatHostAndPort } from '../services/profiles/formatAddress';

// With `MAX_ENTRY_COUNT`, these bound the size of the stored record.
const MAX_MESSAGE_LENGTH = 300;
const MAX_SERVER_NAME_LENGTH = 60;

export type DiagnosticLogStore = ReturnType<typeof createDiagnosticLogStore>;

/** Errors and connection steps, oldest first. */
export function createDiagnosticLogStore() {
  const store = createStore<LogEntry[]>(() => []);

  function addEntry(fields: Omit<LogEntry, 'at' | 'occurrenceCount'>): void {
    const entry = {
      ...fields,
      at: Date.now(),
      serverName: fields.serverName?.slice(0, MAX_SERVER_NAME_LENGTH),
      message: fields.message.slice(0, MAX_MESSAGE_LENGTH),
      occurrenceCount: 1,
    };
    store.setState((entries) => appendLogEntry(entries, entry), true);
  }

  const log: DiagnosticLog = {
    logStep: (event, hop, { serverName }) =>
      addEntry({
        level: 'step',
        source: 'connection',
        serverName,
        title: CONNECTION_EVENT_TITLES[event],
        message: `address=${formatHostAndPort(hop)}`,
      }),
    logError: (source, error, { serverName, operation } = {}) =>
      addEntry({
        level: 'error',
        source,
        serverName,
        // A title is a constant, whereas the message for the user may quote the error.
        title: describeError(error).title,
        message: summarizeError(error, operation),
      }),
  };

  return {
    ...log,
    store,
    /** Puts the entries of previous launches before those of this one. */
    restoreEntries: (entries: LogEntry[]) =>
      store.setState([...entries, ...store.getState()].slice(-MAX_ENTRY_COUNT), true),
    clearEntries: () => store.setState([], true),
  };
}
