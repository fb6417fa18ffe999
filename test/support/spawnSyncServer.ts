import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Runs server/src/main.ts as its own process. `stop` sends SIGTERM and resolves with the exit code. */
export async function spawnSyncServer(environment: Record<string, string>) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, '../../server/src/main.ts')],
    {
      env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  const url = /http:\S+/.exec(
    String(await Promise.race([once(child.stdout, 'data'), exited])),
  )?.[0];
  if (!url) throw new Error(`Sync server did not start: exitCode=${child.exitCode}`);
  return {
    url,
    async stop(): Promise<number> {
      child.kill();
      return (await exited)[0];
    },
  };
}
