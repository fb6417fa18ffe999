import type { DemoHost } from '../demoHost';
import { getVaryingValue, installTool, writeStateFile, type Simulation } from './toolFiles';

/** Installs `psql` and `mariadb`, which answer the monitor's status queries. */
export function simulateDatabases(host: DemoHost): Simulation {
  let uptimeSeconds = 1_047_600;
  let operationCount = 48_000_000;
  installTool(host, 'psql', 'exec cat "$state/postgres.json"');
  installTool(host, 'mariadb', 'exec cat "$state/mariadb.tsv"');
  return {
    update() {
      uptimeSeconds += 1;
      operationCount += Math.round(getVaryingValue(140, 50));
      const connections = Math.round(getVaryingValue(23, 4));
      writeStateFile(host, 'postgres.json', [
        JSON.stringify({
          version: '16.9',
          uptime_seconds: uptimeSeconds,
          max_connections: 100,
          in_recovery: false,
          connections,
          commits: operationCount,
          blocks_hit: 9_870_000,
          blocks_read: 130_000,
        }),
      ]);
      const variables = {
        Questions: Math.round(operationCount / 3),
        Slow_queries: 12,
        Threads_connected: Math.round(connections / 2),
        Threads_running: 2,
        Uptime: uptimeSeconds - 700_000,
        max_connections: 151,
        version: '11.4.5-MariaDB',
      };
      writeStateFile(
        host,
        'mariadb.tsv',
        Object.entries(variables).map((row) => row.join('\t')),
      );
    },
    stop: () => {},
  };
}
