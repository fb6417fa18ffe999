import { z } from 'zod';

import { timestampSchema, type ServerProfile } from '../../types/profile';

/** The part of the app that an entry comes from. */
export type LogSource =
  'action' | 'connection' | 'monitor' | 'render' | 'storage' | 'sync' | 'transfer';

export const logEntrySchema = z.object({
  /** The time of the latest occurrence. */
  at: timestampSchema,
  level: z.enum(['step', 'error']),
  source: z.string(),
  serverName: z.string().optional(),
  /** In the user's words. */
  title: z.string(),
  /** Technical. */
  message: z.string(),
  occurrenceCount: z.number(),
});

export type LogEntry = z.infer<typeof logEntrySchema>;

export type ConnectionEvent =
  'preparing' | 'connecting' | 'hostCheck' | 'authenticating' | 'connected' | 'disconnected';

export interface LogContext {
  serverName?: string;
  /** A name from the source code, such as a poller's or a component's. */
  operation?: string;
}

/** Neither method takes a message, so a caller has no way to log a command or its output. */
export interface DiagnosticLog {
  logStep(event: ConnectionEvent, hop: ServerProfile, context: LogContext): void;
  logError(source: LogSource, error: unknown, context?: LogContext): void;
}

export const CONNECTION_EVENT_TITLES: Record<ConnectionEvent, string> = {
  preparing: 'Preparing to connect',
  connecting: 'Reaching the server',
  hostCheck: 'Checking the host key',
  authenticating: 'Signing in',
  connected: 'Connected',
  disconnected: 'Disconnected',
};
