import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { finished } from 'node:stream/promises';

import { spawn as spawnPty, type IPty } from '@lydell/node-pty';
import type { ServerChannel, Session } from 'ssh2';

import type { DemoHost } from './demoHost';
import { handleSftp } from './handleSftp';

function runOnPty(
  channel: ServerChannel,
  host: DemoHost,
  size: { cols: number; rows: number },
  shellArguments: string[],
): IPty {
  const pty = spawnPty('bash', shellArguments, {
    ...size,
    name: 'xterm-256color',
    cwd: host.homeDirectory,
    env: host.environment,
    encoding: null,
  });
  pty.onData((data) => {
    if (channel.writable && !channel.write(data)) pty.pause();
  });
  channel.on('drain', () => pty.resume());
  channel.on('data', (data: Buffer) => pty.write(data as unknown as string));
  channel.on('close', () => pty.kill());
  pty.onExit(({ exitCode }) => {
    channel.exit(exitCode);
    channel.end();
  });
  return pty;
}

async function runWithoutPty(
  channel: ServerChannel,
  host: DemoHost,
  command: string,
): Promise<void> {
  const child = spawn('sh', ['-c', command], { cwd: host.homeDirectory, env: host.environment });
  child.stdin.on('error', () => {});
  channel.pipe(child.stdin);
  child.stdout.pipe(channel, { end: false });
  child.stderr.pipe(channel.stderr, { end: false });
  // As sshd does: close the pipes, and leave the command to notice.
  channel.on('close', () => child.stdio.forEach((stream) => stream?.destroy()));

  const [exitCode] = await once(child, 'close');
  channel.exit(exitCode ?? 255);
  await finished(channel.end(), { readable: false });
}

/** Serves one session channel: a shell, a command or SFTP. */
export function handleSession(session: Session, host: DemoHost): void {
  let ptySize: { cols: number; rows: number } | undefined;
  let pty: IPty | undefined;

  session.on('pty', (accept, _reject, { cols, rows }) => {
    ptySize = { cols, rows };
    accept?.();
  });
  session.on('window-change', (accept, _reject, { cols, rows }) => {
    try {
      pty?.resize(cols, rows);
    } catch {
      // node-pty throws once the shell has exited.
    }
    accept?.();
  });
  session.on('shell', (accept, reject) => {
    if (ptySize) pty = runOnPty(accept(), host, ptySize, []);
    else reject();
  });
  session.on('exec', (accept, _reject, { command }) => {
    if (ptySize) pty = runOnPty(accept(), host, ptySize, ['-c', command]);
    else runWithoutPty(accept(), host, command).catch(() => {});
  });
  session.on('sftp', (accept) => handleSftp(accept(), host.homeDirectory));
}
