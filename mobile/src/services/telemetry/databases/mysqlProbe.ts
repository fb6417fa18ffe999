import { quoteShellArgument } from '../../shell/quoteShellArgument';
import { requireOutput, ToolError, type ErrorPatterns, type Probe } from '../engine/probe';
import type { DatabaseSettings } from '../monitorSettings';
import { getRate, parseNumber, splitLines } from '../parseValues';
import { wrapClientScript, type DatabaseStatus } from './databaseStatus';

const STATUS_QUERY = `SHOW GLOBAL STATUS WHERE Variable_name IN ('Uptime','Threads_connected','Threads_running','Questions','Slow_queries'); SHOW GLOBAL VARIABLES WHERE Variable_name IN ('version','max_connections')`;

const ERROR_PATTERNS: ErrorPatterns = [
  // A user without global privileges gets 1044 for a database that does not exist.
  [/ERROR (1044|1049)/, 'databaseNotFound'],
  [/ERROR (1045|1130|1698)/, 'databaseDenied'],
  [/ERROR (2002|2003|2013)/, 'databaseUnreachable'],
];

// The official images keep root's password in their environment. It never leaves the container.
const USE_CONTAINER_PASSWORD =
  'export MYSQL_PWD="${MYSQL_PWD:-${MARIADB_ROOT_PASSWORD:-$MYSQL_ROOT_PASSWORD}}"; ';

// The client prompts only when it is given -p.
function buildScript({ user, port, database, container }: DatabaseSettings): string {
  const options = ['--batch', '--skip-column-names', '--connect-timeout=3'];
  if (user) options.push(`--user=${user}`);
  if (database) options.push(`--database=${database}`);
  // For "localhost" the client uses the socket and ignores the port.
  if (port !== null) options.push('--host=127.0.0.1', `--port=${port}`);
  const clientArguments = [...options, '-e', STATUS_QUERY].map(quoteShellArgument).join(' ');
  const passwordCommand = container && ['', 'root'].includes(user) ? USE_CONTAINER_PASSWORD : '';
  return `${passwordCommand}client=mysql; command -v mariadb >/dev/null && client=mariadb; exec $client ${clientArguments}`;
}

export function createMysqlProbe(
  settings: DatabaseSettings,
  previous: DatabaseStatus | null,
): Probe<DatabaseStatus> {
  return {
    name: 'mysql',
    commands: [wrapClientScript(buildScript(settings), settings)],
    parse(result) {
      const rows = splitLines(requireOutput(result, ERROR_PATTERNS));
      const variables = new Map(rows.map((row) => row.split('\t') as [string, string]));
      const getNumber = (name: string) => parseNumber(variables.get(name));
      const version = variables.get('version');
      if (!version) throw new ToolError('malformedOutput', result.output);
      const readAt = Date.now();
      const elapsedSeconds = (readAt - (previous?.readAt ?? 0)) / 1000;
      const operationCount = getNumber('Questions');
      return {
        version: `${version.includes('MariaDB') ? 'MariaDB' : 'MySQL'} ${version.split('-', 1)[0]}`,
        uptimeSeconds: getNumber('Uptime'),
        connectionCount: getNumber('Threads_connected'),
        maxConnectionCount: getNumber('max_connections'),
        operationCount,
        operationsPerSecond: getRate(operationCount, previous?.operationCount, elapsedSeconds),
        runningThreadCount: getNumber('Threads_running'),
        slowQueryCount: getNumber('Slow_queries'),
        readAt,
      };
    },
  };
}
