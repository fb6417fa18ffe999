import { quoteShellArgument } from '../../shell/quoteShellArgument';
import type { DatabaseSettings } from '../monitorSettings';

export interface DatabaseStatus {
  version: string;
  uptimeSeconds: number | null;
  connectionCount: number | null;
  maxConnectionCount: number | null;
  /** Commits in PostgreSQL, statements in MySQL. */
  operationCount: number | null;
  operationsPerSecond: number | null;
  /** PostgreSQL only. */
  cacheHitPct?: number | null;
  isReplica?: boolean;
  /** MySQL only. */
  runningThreadCount?: number | null;
  slowQueryCount?: number | null;
  readAt: number;
}

// A client in a container outlives the engine's `exec` command, so it gets its own limit.
const CONTAINER_TIMEOUT_SECONDS = 8;

/** Runs `script` on the server, or in the container of `settings`. */
export function wrapClientScript(script: string, { container }: DatabaseSettings): string {
  if (!container) return script;
  const limitedScript = `command -v timeout >/dev/null && exec timeout ${CONTAINER_TIMEOUT_SECONDS} sh -c "$1"; exec sh -c "$1"`;
  const words = [container.name, 'sh', '-c', limitedScript, 'sh', script].map(quoteShellArgument);
  return `exec ${container.engine} exec ${words.join(' ')}`;
}
