import { execFileSync, spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {
  EXIT_CODES,
  formatAttachScript,
  formatCreateScript,
  READY_PREFIX,
} from '../../mobile/src/services/terminal/persistent/shellScripts';
import { stopAccountProcesses } from '../support/accountProcesses';
import { findProgram } from '../support/findProgram';

const SHELL_ID = 'a1';
const SIZE = { columns: 80, rows: 24 };
const ROUND_COUNT = 30;

let directory, env, firstClient;

/** Resolves once the client is ready or has ended. The server holds its pipes, as with sshd. */
function startClient(script) {
  const child = spawn('sh', ['-c', script], { env, stdio: ['pipe', 'pipe', 'ignore'] });
  let output = '';
  return new Promise((resolve) => {
    child.stdout.on('data', (data) => {
      output += data;
      if (output.includes(READY_PREFIX)) resolve({ child, isReady: true });
    });
    child.on('close', (exitCode) => resolve({ child, isReady: false, exitCode }));
  });
}

const attachClient = (ownerId, isTakeover = true) =>
  startClient(formatAttachScript({ shellId: SHELL_ID, ownerId }, SIZE, isTakeover));
const runTmux = (...tmuxArguments) =>
  execFileSync(findProgram('tmux'), ['-L', `tensorside-${SHELL_ID}`, ...tmuxArguments], {
    env,
    encoding: 'utf8',
  });
const listClientPids = () => runTmux('list-clients', '-t', '=main', '-F', '#{client_pid}');

beforeEach(async () => {
  directory = mkdtempSync(path.join(os.tmpdir(), 'tensorside-attach-'));
  env = { PATH: process.env.PATH, HOME: directory, TMUX_TMPDIR: directory, SHELL: '/bin/sh' };
  const colors = { foreground: 'white', background: 'black' };
  firstClient = await startClient(
    formatCreateScript({ shellId: SHELL_ID, ownerId: 'a', size: SIZE, colors }),
  );
});
afterEach(async () => {
  await stopAccountProcesses(directory);
  rmSync(directory, { recursive: true, force: true });
});

test('keeps the shell when four devices attach at once', async () => {
  for (let round = 0; round < ROUND_COUNT; round += 1)
    await Promise.all(['a', 'b', 'c', 'd'].map((ownerId) => attachClient(ownerId)));
  expect(listClientPids()).toMatch(/^\d+\n$/);
});

test('keeps the shell when the previous client ends during an attach', async () => {
  let client = firstClient;
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    const { stdin } = client.child;
    // The end falls into a different phase of the attach in each round.
    setTimeout(() => stdin.destroy(), round);
    client = await attachClient('a');
  }
  expect(listClientPids()).toBe(`${client.child.pid}\n`);
});

test('attaches after a device was refused as displaced', async () => {
  expect(await attachClient('b', false)).toMatchObject({ exitCode: EXIT_CODES.displaced });
  expect(await attachClient('a', false)).toMatchObject({ isReady: true });
});

test('attaches to a shell that has no lock, as an earlier release leaves it', async () => {
  runTmux('set', '-gqu', '@client', ';', 'set-hook', '-gu', 'client-detached');
  const { child } = await attachClient('b');
  expect(listClientPids()).toBe(`${child.pid}\n`);
});

test('attaches when the holder of the lock never releases it', async () => {
  runTmux('set-hook', '-gu', 'client-detached', ';', 'set', '-g', '@client', String(process.pid));
  const { child } = await attachClient('b');
  expect(listClientPids()).toBe(`${child.pid}\n`);
});
