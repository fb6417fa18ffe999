import { readdirSync, readFileSync } from 'node:fs';

import { waitUntil } from './waitUntil';

/** The processes that logins to a test's own account started, found by its temporary home. */
export function listAccountProcesses(homeDirectory: string): number[] {
  return readdirSync('/proc')
    .map(Number)
    .filter((pid) => {
      try {
        return readFileSync(`/proc/${pid}/environ`, 'latin1')
          .split('\0')
          .includes(`HOME=${homeDirectory}`);
      } catch {
        return false;
      }
    });
}

/** Persistent shells outlive their SSH server, and one may still be starting. */
export async function stopAccountProcesses(homeDirectory: string): Promise<void> {
  await waitUntil(() => {
    const pids = listAccountProcesses(homeDirectory);
    for (const pid of pids) {
      try {
        process.kill(pid, 'SIGKILL');
      } catch {
        // It has exited meanwhile.
      }
    }
    return pids.length === 0;
  });
}
