import { z } from 'zod';

import { quoteShellArgument } from '../../shell/quoteShellArgument';
import { requireOutput, type ErrorPatterns, type Probe } from '../engine/probe';
import type { DatabaseSettings } from '../monitorSettings';
import { getPercent, getRate, parseJson } from '../parseValues';
import { wrapClientScript, type DatabaseStatus } from './databaseStatus';

// pg_stat_database needs no privileges.
const STATUS_QUERY = `select json_build_object('version',current_setting('server_version'),'uptime_seconds',extract(epoch from now()-pg_postmaster_start_time())::int,'max_connections',current_setting('max_connections')::int,'in_recovery',pg_is_in_recovery(),'connections',sum(numbackends),'commits',sum(xact_commit),'blocks_hit',sum(blks_hit),'blocks_read',sum(blks_read)) from pg_stat_database`;

const ERROR_PATTERNS: ErrorPatterns = [
  [/database ".*" does not exist/, 'databaseNotFound'],
  [
    /no password supplied|authentication failed|does not exist|no pg_hba\.conf entry|permission denied for/i,
    'databaseDenied',
  ],
  [/Is the server running|timeout expired|system is (starting|shutting)/, 'databaseUnreachable'],
  // Debian's wrapper is present without any client.
  [/must install at least one postgresql-client/, 'toolNotFound'],
];

const statusSchema = z.object({
  version: z.string(),
  uptime_seconds: z.number(),
  max_connections: z.number(),
  in_recovery: z.boolean(),
  connections: z.number(),
  commits: z.number(),
  blocks_hit: z.number(),
  blocks_read: z.number(),
});

function buildScript({ user, port, database, container }: DatabaseSettings): string {
  // Variables rather than options: psql would read a connection string from `-d`.
  const assignments = [
    'PGCONNECT_TIMEOUT=3',
    `PGDATABASE=${database ? quoteShellArgument(database) : '"${PGDATABASE:-postgres}"'}`,
  ];
  if (port !== null) assignments.push(`PGPORT=${port}`);
  if (user) assignments.push(`PGUSER=${quoteShellArgument(user)}`);
  else if (container) assignments.push('PGUSER="${POSTGRES_USER:-postgres}"');
  // -w never prompts, and -X skips .psqlrc.
  return `export ${assignments.join(' ')}; exec psql -XwAt -c ${quoteShellArgument(STATUS_QUERY)}`;
}

export function createPostgresProbe(
  settings: DatabaseSettings,
  previous: DatabaseStatus | null,
): Probe<DatabaseStatus> {
  return {
    name: 'postgres',
    commands: [wrapClientScript(buildScript(settings), settings)],
    parse(result) {
      const status = parseJson(requireOutput(result, ERROR_PATTERNS), statusSchema);
      const readAt = Date.now();
      const elapsedSeconds = (readAt - (previous?.readAt ?? 0)) / 1000;
      return {
        version: `PostgreSQL ${status.version.split(' ', 1)[0]}`,
        uptimeSeconds: status.uptime_seconds,
        connectionCount: status.connections,
        maxConnectionCount: status.max_connections,
        operationCount: status.commits,
        operationsPerSecond: getRate(status.commits, previous?.operationCount, elapsedSeconds),
        cacheHitPct: getPercent(status.blocks_hit, status.blocks_hit + status.blocks_read),
        isReplica: status.in_recovery,
        readAt,
      };
    },
  };
}
