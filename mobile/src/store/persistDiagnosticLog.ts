import { z } from 'zod';

import { logEntrySchema } from '../services/diagnostics/logEntry';
import { DEVICE_ID } from '../services/storage/profileRows';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import type { DiagnosticLogStore } from './diagnosticLogStore';

interface Dependencies {
  records: RecordRegistry;
  diagnosticLog: DiagnosticLogStore;
}

/** The log starts in memory, because it must record why storage cannot be read. */
export function persistDiagnosticLog({ records, diagnosticLog }: Dependencies): void {
  const cache = records.defineProfileCache({
    key: 'diagnosticLog',
    schema: z.array(logEntrySchema),
    isRouteBound: false,
    getOldestTime: ([entry]) => entry?.at ?? 0,
    removeOldestEntry: (entries) => (entries.length > 1 ? entries.slice(1) : undefined),
  });

  records.onReady(() => {
    diagnosticLog.store.subscribe((entries) => {
      cache.setValue(DEVICE_ID, entries);
      // The app may not survive an error.
      if (entries.at(-1)?.level === 'error' || entries.length === 0) void cache.saveValues();
    });
    diagnosticLog.restoreEntries(cache.getValue(DEVICE_ID) ?? []);
  });
}
