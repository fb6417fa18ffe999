import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

// A control client with unwritten output would keep its server from exiting.
const STOP_SCRIPT = `kill -9 $(tmux -S "$1" list-clients -F '#{client_pid}'); tmux -S "$1" kill-server`;

/** Ends every tmux server under `temporaryDirectory`, a TMUX_TMPDIR that the caller created. */
export function stopTmuxServers(temporaryDirectory: string): void {
  const socketDirectory = path.join(temporaryDirectory, `tmux-${os.userInfo().uid}`);
  if (!existsSync(socketDirectory)) return;
  for (const entry of readdirSync(socketDirectory, { withFileTypes: true }))
    if (entry.isSocket())
      spawnSync('sh', ['-c', STOP_SCRIPT, 'sh', path.join(socketDirectory, entry.name)]);
}
