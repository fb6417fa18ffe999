import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createGpuTerminalRequest } from '../../mobile/src/services/freeGpus/createGpuTerminalRequest';
import { closeSessions } from '../fakes/createFakeRuntime';
import { PaneScreen } from '../support/PaneScreen';
import { startOpenSsh } from '../support/startSshDaemon';
import { connectLogin, createSshRuntime } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

const AUTO_ATTACH = '[ -z "$TMUX" ] && { tmux new-session -A -s login; exit; }';

// By shell: the file that it reads, and how that runs a command only in an interactive shell.
const STARTUP_FILES = {
  bash: ['.bash_profile', (command) => `case $- in *i*) ${command};; esac`],
  zsh: ['.zshrc', (command) => command],
  fish: ['.config/fish/config.fish', (command) => `status is-interactive; and ${command}`],
  tcsh: ['.login', (command) => `if ($?prompt) ${command}`],
};

let runtime, daemon, group, terminals, screen;

async function openGpuTerminal(startupCommand, shell = 'bash') {
  daemon = await startOpenSsh({ shell });
  const [fileName, formatStartupText] = STARTUP_FILES[shell];
  const filePath = path.join(daemon.homeDirectory, fileName);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, `${formatStartupText(startupCommand)}\n`);
  const { profileId } = await connectLogin(runtime, daemon.login);
  terminals = runtime.sessions.getServices(profileId).terminals;
  group = runtime.windows.openPaneGroup(profileId, 'main');
  await group.openLaunch({
    kind: 'script',
    ...createGpuTerminalRequest('nvidia-smi', [{ index: 3, uuid: 'GPU-3' }]),
  });
  screen = new PaneScreen(group.getFocusedPane().shell);
}

/** What the pane says about the choice. */
const readReport = () =>
  waitUntil(() => /is set to GPU 3|does NOT use/.exec(screen.getText())?.[0]);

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

test.each([
  ['zsh', 'export CUDA_VISIBLE_DEVICES=0'],
  ['zsh', AUTO_ATTACH],
  ['fish', 'set -gx CUDA_VISIBLE_DEVICES 0'],
  ['tcsh', 'setenv EDITOR vi'],
])('keeps the chosen GPU in %s, whose startup file runs `%s`', async (shell, startupCommand) => {
  await openGpuTerminal(startupCommand, shell);
  expect(await readReport()).toBe('is set to GPU 3');
  await typeLine(PRINT_COMMAND);
  expect(await readResult()).toBe('GPU-3');
});

test('still runs the startup files of zsh', async () => {
  await openGpuTerminal('export PROJECT=llm', 'zsh');
  await readReport();
  await typeLine('printenv PROJECT >~/result');
  expect(await readResult()).toBe('llm');
});

test.each(['setenv CUDA_VISIBLE_DEVICES 0', 'unsetenv CUDA_VISIBLE_DEVICES'])(
  'says that the choice did not hold in tcsh, whose startup file runs `%s`',
  async (startupCommand) => {
    await openGpuTerminal(startupCommand, 'tcsh');
    expect(await readReport()).toBe('does NOT use');
  },
);
