import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Ends every tmux server under `temporaryDirectory`, a TMUX_TMPDIR that the caller created. */
export function stopTmuxServers(temporaryDirectory: string): void {
  const socketDirectory = path.join(temporaryDirectory, `tmux-${os.userInfo().uid}`);
  if (!existsSync(socketDirectory)) return;
  for (const name of readdirSync(socketDirectory))
    spawnSync('tmux', ['-S', path.join(socketDirectory, name), 'kill-server']);
}
