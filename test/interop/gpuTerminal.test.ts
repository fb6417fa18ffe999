import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createGpuTerminalRequest } from '../../mobile/src/services/freeGpus/createGpuTerminalRequest';
import { closeSessions } from '../fakes/createFakeRuntime';
import { startOpenSsh } from '../support/startSshDaemon';
import { connectLogin, createSshRuntime } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

const AUTO_ATTACH = '[ -z "$TMUX" ] && { tmux new-session -A -s login; exit; }';

let runtime, daemon, group, terminals;

async function openGpuTerminal(startupText) {
  writeFileSync(
    path.join(daemon.homeDirectory, '.bash_profile'),
    `case $- in *i*) ${startupText};; esac\n`,
  );
  const { profileId } = await connectLogin(runtime, daemon.login);
  terminals = runtime.sessions.getServices(profileId).terminals;
  group = runtime.windows.openPaneGroup(profileId, 'main');
  await group.openLaunch({
    kind: 'script',
    ...createGpuTerminalRequest('nvidia-smi', [{ index: 3, uuid: 'GPU-3' }]),
  });
}

async function typeLine(text) {
  await waitUntil(() => group.getFocusedPane().shell.store.getState().status === 'running');
  group.getFocusedPane().sendInput(`${text}\r`);
}

const PRINT_COMMAND = 'printenv CUDA_VISIBLE_DEVICES >~/result';

function readResult() {
  const resultPath = path.join(daemon.homeDirectory, 'result');
  return waitUntil(() => existsSync(resultPath) && readFileSync(resultPath, 'utf8').trim());
}

beforeEach(async () => {
  runtime = await createSshRuntime();
  daemon = await startOpenSsh();
});
afterEach(async () => {
  closeSessions(runtime);
  await daemon.stop();
});

test.each([
  ['sets the variable', 'export CUDA_VISIBLE_DEVICES=0'],
  ['attaches to tmux', AUTO_ATTACH],
])('keeps the chosen GPU when a login file %s', async (_name, startupText) => {
  await openGpuTerminal(startupText);
  await typeLine(PRINT_COMMAND);
  expect(await readResult()).toBe('GPU-3');
});

test('keeps the chosen GPU in a new session of a running tmux server', async () => {
  await openGpuTerminal(':');
  await typeLine(`env -u CUDA_VISIBLE_DEVICES tmux new -d; tmux new -d '${PRINT_COMMAND}'`);
  expect(await readResult()).toBe('GPU-3');
});

test('keeps the chosen GPU in a session that the app creates', async () => {
  await openGpuTerminal('export CUDA_VISIBLE_DEVICES=0');
  await terminals.tmux.openSession(group, 'train');
  await typeLine(`[ "$TMUX" ] && ${PRINT_COMMAND}`);
  expect(await readResult()).toBe('GPU-3');
});
