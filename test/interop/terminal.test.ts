import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { PaneGroup } from '../../mobile/src/services/terminal/PaneGroup';
import { hasBracketedPaste } from '../../mobile/src/services/terminal/terminalModes';
import type { TerminalPane } from '../../mobile/src/services/terminal/TerminalPane';
import type { AppRuntime } from '../../mobile/src/store/appRuntime';
import { closeSessions } from '../fakes/createFakeRuntime';
import { findProgram } from '../support/findProgram';
import { startLinkProxy, type LinkProxy } from '../support/startLinkProxy';
import { startOpenSsh, type SshDaemon, type SshDaemonOptions } from '../support/startSshDaemon';
import { connectLogin, createSshRuntime } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

let runtime: AppRuntime;
let daemon: SshDaemon;
let link: LinkProxy;

const getTmuxOptions = () => ({
  env: { PATH: process.env.PATH, HOME: daemon.homeDirectory, TMUX_TMPDIR: daemon.directory },
  encoding: 'utf8' as const,
});
const runTmux = (...tmuxArguments: string[]) =>
  execFileSync(findProgram('tmux'), ['-u', ...tmuxArguments], getTmuxOptions()).trim();
const getHomePath = (name: string) => path.join(daemon.homeDirectory, name);
const readHomeFile = (name: string) =>
  existsSync(getHomePath(name)) ? readFileSync(getHomePath(name), 'utf8') : '';
const getShellState = (pane: TerminalPane) => pane.shell.store.getState();

afterEach(async () => {
  closeSessions(runtime);
  link.stop();
  await daemon.stop();
});

/** Acts as a page that acknowledges everything. */
function recordOutput(pane: TerminalPane) {
  const output = { text: '' };
  pane.shell.output.attachPage((message) => {
    if (message.type !== 'output') return;
    output.text += Buffer.from(message.base64, 'base64').toString();
    queueMicrotask(() => pane.shell.output.acknowledgeOutput(message.endOffset));
  });
  return output;
}

async function openTerminal({
  tmuxConfig = '',
  startupMode = 'shell',
  persistentShells = true,
  ...options
}: SshDaemonOptions & {
  tmuxConfig?: string;
  startupMode?: 'shell' | 'tmux';
  persistentShells?: boolean;
} = {}) {
  daemon = await startOpenSsh(options);
  writeFileSync(getHomePath('.tmux.conf'), tmuxConfig);
  link = await startLinkProxy(daemon.login.port);
  runtime = await createSshRuntime();
  const session = await connectLogin(
    runtime,
    { ...daemon.login, port: link.port },
    { startupMode, persistentShells },
  );
  const group = runtime.windows.openPaneGroup(session.profileId, 'main')!;
  const pane = await waitForRunningPane(group);
  return {
    session,
    group,
    pane,
    tmux: runtime.sessions.getServices(session.profileId).terminals!.tmux,
  };
}

async function waitForRunningPane(group: PaneGroup): Promise<TerminalPane> {
  const pane = group.getFocusedPane()!;
  await waitUntil(() => getShellState(pane).status === 'running');
  return pane;
}

test.each(['bash', 'fish', 'tcsh', 'zsh'])(
  'runs a POSIX script unchanged when the login shell is %s',
  async (shell) => {
    const { group } = await openTerminal({ shell });
    const text = `it's "q" !! \\n \\\\ $HOME \`id\` 100% größe\nsecond line`;
    await group.openLaunch({
      kind: 'script',
      title: 'Script',
      script: `test -t 0 && cat > result <<'END'\n${text}\nEND\nexit 7`,
    });
    await waitUntil(() => getShellState(group.getFocusedPane()!).status === 'exited');
    expect(readHomeFile('result')).toBe(`${text}\n`);
    expect(getShellState(group.getFocusedPane()!).exitCode).toBe(7);
  },
);

test.each([
  ['default keys', ''],
  [
    'prefix C-a and rebound splits',
    `set -g prefix C-a\nunbind C-b\nunbind %\nunbind '"'\nbind | split-window -h -c "#{pane_current_path}"\nbind - split-window -v`,
  ],
])('drives tmux with %s', async (_name, tmuxConfig) => {
  const { pane, tmux } = await openTerminal({ startupMode: 'tmux', tmuxConfig });
  await waitUntil(() => tmux.store.getState().status?.clients.length);
  const expectedStates = [
    ['newWindow', '1:0:0'],
    ['previousWindow', '0:0:0'],
    ['nextWindow', '1:0:0'],
    ['splitRight', '1:41:0'],
    ['splitDown', '1:41:12'],
  ] as const;
  for (const [action, expectedState] of expectedStates) {
    await tmux.runAction(pane, action);
    await waitUntil(
      () => runTmux('display', '-p', '#{window_index}:#{pane_left}:#{pane_top}') === expectedState,
    );
  }
  await tmux.runAction(pane, 'detach');
  await waitUntil(() => getShellState(pane).tmuxSessionName === null);
  expect(runTmux('list-clients')).toBe('');
  expect(getShellState(pane).status).toBe('running');
});

test('reattaches each ordinary pane to its own session after a connection reset', async () => {
  const { group, pane: firstPane } = await openTerminal({
    startupMode: 'tmux',
    persistentShells: false,
  });
  await waitUntil(() => getShellState(firstPane).tmuxSessionName);
  group.splitPane('column');
  const secondPane = await waitForRunningPane(group);
  secondPane.sendInput(`tmux -u new -s "größe's run"\r`);
  await waitUntil(() => getShellState(secondPane).tmuxSessionName === "größe's run");
  const listClients = () =>
    runTmux('list-clients', '-F', '#{client_termtype} #{session_name}').split('\n').sort();
  const [expectedClients, paneIds] = [
    listClients(),
    runTmux('list-panes', '-a', '-F', '#{pane_pid}'),
  ];

  link.cutConnections();
  await waitUntil(() => getShellState(firstPane).status === 'waiting');
  firstPane.sendInput('touch replayed\r');
  await waitUntil(() =>
    [firstPane, secondPane].every((pane) => getShellState(pane).status === 'running'),
  );
  await waitUntil(() => listClients().join() === expectedClients.join());
  firstPane.shell.input.discardHeldText();
  firstPane.sendInput('echo done > marker\r');
  await waitUntil(() => readHomeFile('marker'));
  expect(runTmux('list-panes', '-a', '-F', '#{pane_pid}')).toBe(paneIds);
  expect(existsSync(getHomePath('replayed'))).toBe(false);
});

test('switches a pane that is in tmux to a new session', async () => {
  const { group, pane, tmux } = await openTerminal({ startupMode: 'tmux' });
  await waitUntil(() => tmux.store.getState().status?.clients[0]?.terminalName);
  await tmux.openSession(group, '-eval 2;');
  expect(getShellState(pane).tmuxSessionName).toBe('-eval 2;');
  expect(tmux.store.getState().status?.sessions.map(({ name }) => name)).toEqual([
    '-eval 2;',
    'tensorside',
  ]);
});

test('receives a copy from tmux as OSC 52', async () => {
  const { pane, tmux } = await openTerminal({ startupMode: 'tmux' });
  const output = recordOutput(pane);
  const client = await waitUntil(() => tmux.store.getState().status?.clients[0]);
  runTmux('set-buffer', '-w', '-t', client.tty, 'copied');
  await waitUntil(() => output.text.includes('\x1b]52;'));
  expect(output.text).toContain(btoa('copied'));
});

test('edits a file in vim with a 2,000-line paste', async () => {
  const { pane } = await openTerminal();
  pane.sendInput(`${findProgram('vim')} -N -u NONE -n -i NONE pasted\r`);
  await waitUntil(() => getShellState(pane).isFullScreen);
  const lines = Array.from({ length: 2000 }, (_, index) => `line ${index}`);
  pane.sendInput(`i\x1b[200~${lines.join('\r')}\x1b[201~\x0f:wq\r`);
  await waitUntil(() => !getShellState(pane).isFullScreen);
  expect(readHomeFile('pasted')).toBe(`${lines.join('\n')}\n`);
});

test('finishes a job that prints 20 MB while no view is attached', async () => {
  const { pane } = await openTerminal();
  pane.sendInput('head -c 20000000 /dev/zero | tr "\\0" x; echo done > marker\r');
  expect(await waitUntil(() => readHomeFile('marker'), 40_000)).toBe('done\n');
});

test('keeps the first pane and refuses a third under MaxSessions 2', async () => {
  const { group, pane } = await openTerminal({ configLines: ['MaxSessions 2'] });
  group.splitPane('row');
  group.splitPane('row');
  const error = await waitUntil(() => getShellState(group.getFocusedPane()!).error);
  expect(error).toMatchObject({ code: 'sessionLimit' });
  pane.sendInput('echo alive > marker\r');
  expect(await waitUntil(() => readHomeFile('marker'))).toBe('alive\n');
});

describe.each([true, false])('with persistentShells=%s', (persistentShells) => {
  const isBracketed = (pane: TerminalPane) => hasBracketedPaste(pane.shell.output.tracker.modes);
  async function openAtPrompt() {
    const terminal = await openTerminal({ persistentShells, shell: 'bash' });
    await waitUntil(() => isBracketed(terminal.pane));
    return terminal;
  }

  test('sends a draft of several lines unchanged', async () => {
    const { group, pane } = await openAtPrompt();
    const text = `--gpus "größe" 'x' $HOME \\n #{pane_id} ~ ;\n\t日本語 %1;`;
    group.draft.setText(`cat > result <<'END'\n${text}\nEND`);
    await group.draft.sendTo(pane);
    expect(await waitUntil(() => readHomeFile('result'))).toBe(`${text}\n`);
  });

  test('runs a snippet apart from a line that history recalled', async () => {
    const { pane } = await openAtPrompt();
    pane.sendInput('echo joined\r\x1b[A');
    await pane.commands.runCommand('echo alone > result');
    expect(await waitUntil(() => readHomeFile('result'))).toBe('alone\n');
  });

  test('sends no tmux keys to vim', async () => {
    const { pane, tmux } = await openAtPrompt();
    runTmux('new-session', '-d');
    pane.sendInput(`${findProgram('vim')} -N -u NONE -n -i NONE\r`);
    await waitUntil(() => getShellState(pane).isFullScreen);
    await expect(tmux.runAction(pane, 'detach')).rejects.toMatchObject({ code: 'notInTmux' });
  });

  test('resolves a printed path in the directory of the shell', async () => {
    const { session, pane } = await openAtPrompt();
    pane.sendInput('mkdir run; cd run; echo x > a.txt\r');
    await waitUntil(() => readHomeFile('run/a.txt'));
    const { terminals } = runtime.sessions.getServices(session.profileId);
    expect(await terminals.resolvePath(pane, './a.txt')).toBe(getHomePath('run/a.txt'));
  });
});

test('scrolls less inside tmux with arrow keys', async () => {
  const { pane } = await openTerminal({ startupMode: 'tmux' });
  await waitUntil(() => getShellState(pane).tmuxSession);
  pane.sendInput('seq 500 | less\r');
  await waitUntil(() => runTmux('capture-pane', '-p').startsWith('1\n'));
  await pane.history.scrollRows(5);
  expect(await waitUntil(() => runTmux('capture-pane', '-p').startsWith('6\n'))).toBe(true);
});

describe('attachments', () => {
  const DIRECTORY = '.cache/tensorside/attachments';
  const getMode = (filePath: string) => statSync(filePath).mode & 0o777;

  function attachFile(profileId: string): Promise<string> {
    return runtime.sessions.getServices(profileId).attachments.uploadFile({
      name: 'plot.png',
      async moveTo(localPath) {
        const handle = await runtime.adapters.localFiles.createFile(localPath, null);
        await handle.write(0, Buffer.from('pixels'));
        await handle.close();
      },
    });
  }

  test('are private to the account', async () => {
    const filePath = await attachFile((await openTerminal()).session.profileId);
    expect([getMode(getHomePath(DIRECTORY)), getMode(filePath)]).toEqual([0o700, 0o600]);
  });

  test('are removed by a later one when over 7 days old', async () => {
    const { profileId } = (await openTerminal()).session;
    const filePaths = [];
    for (const dayCount of [7.1, 6.9]) {
      const time = Date.now() / 1000 - dayCount * 86_400;
      filePaths.push(await attachFile(profileId));
      utimesSync(filePaths.at(-1), time, time);
    }
    await attachFile(profileId);
    expect(filePaths.map(existsSync)).toEqual([false, true]);
  });
});
