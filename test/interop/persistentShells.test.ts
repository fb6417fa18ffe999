import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { stopTmuxServers } from '../../dev/stopTmuxServers';
import { wrapPosixScript } from '../../mobile/src/services/terminal/paneLaunch';
import { listPersistentShells } from '../../mobile/src/services/terminal/persistent/shellDirectory';
import { formatCreateScript } from '../../mobile/src/services/terminal/persistent/shellScripts';
import { disconnectSession } from '../../mobile/src/store/session/disconnectSession';
import { closeSessions, connectProfile } from '../fakes/createFakeRuntime';
import { findProgram } from '../support/findProgram';
import { PaneScreen } from '../support/PaneScreen';
import { startLinkProxy } from '../support/startLinkProxy';
import { startOpenSsh } from '../support/startSshDaemon';
import { connectLogin, createSshRuntime } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

let daemon, link, runtimes, runtime, session, group, pane, screen;

beforeEach(() => {
  runtimes = [];
});
afterEach(async () => {
  runtimes.forEach(closeSessions);
  link.stop();
  await daemon.stop();
});

const getHomePath = (name) => path.join(daemon.homeDirectory, name);
const readHomeFile = (name) =>
  existsSync(getHomePath(name)) ? readFileSync(getHomePath(name), 'utf8') : '';
const getState = (target = pane) => target.shell.store.getState();
const waitForStatus = (status, target = pane) =>
  waitUntil(() => getState(target).status === status);
const waitForText = (text) => waitUntil(() => screen.getText().includes(text));
const listShells = () => listPersistentShells(session.getConnection());

async function startServer(options = {}) {
  daemon = await startOpenSsh(options);
  link = await startLinkProxy(daemon.login.port);
}

async function showFirstPane() {
  group = runtime.windows.openPaneGroup(session.profileId, 'main');
  pane = group.getFocusedPane();
  screen = new PaneScreen(pane.shell);
  await waitForStatus('running');
}

async function connectDevice(fields = {}) {
  runtimes.push((runtime = await createSshRuntime()));
  session = await connectLogin(runtime, { ...daemon.login, port: link.port }, fields);
  await showFirstPane();
}

async function runCommand(command) {
  pane.sendInput(`${command}; echo "done-$((40 + 2))"\r`);
  await waitForText('done-42');
}

async function cutLink(whileDisconnected = () => {}) {
  link.cutConnections();
  await waitForStatus('waiting');
  await whileDisconnected();
  await session.connect();
}

/** Hides the installed tmux behind one that is too old. */
function installOldTmux() {
  mkdirSync(getHomePath('old'));
  writeFileSync(getHomePath('old/tmux'), '#!/bin/sh\necho tmux 3.0a\n', { mode: 0o755 });
  writeFileSync(getHomePath('.bashrc'), 'PATH=~/old:$PATH\n');
  writeFileSync(getHomePath('.bash_profile'), 'PATH=~/old:$PATH\n');
}

describe('with tmux', () => {
  beforeEach(async () => {
    await startServer();
    await connectDevice();
  });

  test('shows a counter with no gap or duplicate across 20 cuts', async () => {
    const getNumbers = () =>
      screen
        .getLines()
        .flatMap((line) => /^count (\d+)$/.exec(line)?.[1] ?? [])
        .map(Number);
    pane.sendInput(
      'i=0; until [ -e stop ]; do i=$((i + 1)); echo count $i; sleep 0.01; done; echo $i > total\r',
    );
    for (let cutCount = 0; cutCount < 20; cutCount += 1) {
      const lastNumber = getNumbers().at(-1) ?? 0;
      await waitUntil(
        () => getState().status === 'running' && getNumbers().at(-1) > lastNumber + cutCount,
      );
      await cutLink();
    }
    writeFileSync(getHomePath('stop'), '');
    const total = Number(await waitUntil(() => readHomeFile('total')));
    await waitUntil(() => getNumbers()[0] === 1 && getNumbers().at(-1) === total);
    expect(getNumbers()).toEqual(Array.from({ length: total }, (_, index) => index + 1));
  });

  test('restores both screens of a shell that runs vim', async () => {
    await runCommand('seq 100 > numbers');
    pane.sendInput(`${findProgram('vim')} -N -u NONE -n -i NONE numbers\r`);
    await waitForText('"numbers"');
    pane.sendInput('5GAüber');
    await waitUntil(() => screen.getLines()[4] === '5über' && screen.getText().includes('INSERT'));
    const readScreen = () => [
      screen.getText(),
      screen.terminal.buffer.active.cursorX,
      screen.terminal.modes.applicationCursorKeysMode,
    ];
    const expectedScreen = readScreen();
    await pane.shell.channel.confirmDelivery();
    await cutLink(() => screen.terminal.reset());
    await waitForText('5über');
    expect(readScreen()).toEqual(expectedScreen);
    pane.shell.input.discardHeldText();
    pane.sendInput('\x0f:q!\r');
    await waitForText('done-42');
  });

  test('reopens the panes in their layout after an app restart', async () => {
    group.splitPane('row');
    await showFirstPane();
    await runCommand('kept=yes');
    const { layout } = group.store.getState();
    const { storage, keychain } = runtime.adapters;
    await runtime.records.saveCaches();
    closeSessions(runtime);
    runtimes.push((runtime = await createSshRuntime({ storage, keychain })));
    session = await connectProfile(runtime, session.profileId);
    await showFirstPane();
    pane.sendInput('echo "kept: $kept"\r');
    await waitForText('kept: yes');
    expect(group.store.getState().layout).toEqual(layout);
  });

  test('lets a program print during a silent link', async () => {
    await runCommand('true');
    pane.sendInput(
      'echo > started; until [ -e go ]; do sleep 0.05; done; seq 2000000; echo done > marker\r',
    );
    await waitUntil(() => readHomeFile('started'));
    link.setSilent(true);
    writeFileSync(getHomePath('go'), '');
    expect(await waitUntil(() => readHomeFile('marker'), 40_000)).toBe('done\n');
  });

  test('catches up after tmux has paused a slow link', async () => {
    pane.sendInput(
      'echo > started; until [ -e go ]; do sleep 0.05; done; seq 1000000; sleep 2; seq 5; echo > marker\r',
    );
    await waitUntil(() => readHomeFile('started'));
    link.setStalled(true);
    writeFileSync(getHomePath('go'), '');
    await waitUntil(() => readHomeFile('marker'), 40_000);
    link.setStalled(false);
    const expectedLines = Array.from({ length: 5000 }, (_, index) => 995_001 + index);
    await waitForText([...expectedLines, 1, 2, 3, 4, 5].join('\n'));
  });

  test('leaves no client attached after a cut during a flood', async () => {
    const { shellId } = getState();
    pane.sendInput('yes\r');
    await waitForText('y\ny\ny');
    link.setStalled(true);
    link.cutConnections();
    closeSessions(runtime);
    await connectDevice({ persistentShells: false });
    await waitUntil(async () =>
      (await listShells()).some((shell) => shell.shellId === shellId && !shell.isAttached),
    );
  });

  test('reports the exit status', async () => {
    pane.sendInput('exit 7\r');
    await waitForStatus('exited');
    expect(getState().exitCode).toBe(7);
  });

  test('leaves no tmux server after an exit', async () => {
    pane.sendInput('exit\r');
    await waitForStatus('exited');
    await waitUntil(async () => (await listShells()).length === 0);
  });

  test('reports an exit that happened without a connection', async () => {
    pane.sendInput('echo > started; until [ -e go ]; do sleep 0.05; done; seq 200; exit 9\r');
    await waitUntil(() => readHomeFile('started'));
    await cutLink(() => writeFileSync(getHomePath('go'), ''));
    await waitForStatus('exited');
    expect(getState().exitCode).toBe(9);
  });

  test('says that a shell is gone', async () => {
    await cutLink(() => stopTmuxServers(daemon.directory));
    await waitForStatus('missing');
  });

  test('ends the shell of a pane that was closed while disconnected', async () => {
    await cutLink(() => group.closePane());
    await waitUntil(async () => (await listShells()).length === 0);
  });

  test('lists the programs of a shell', async () => {
    await runCommand('sleep 100 & true');
    expect(await listShells()).toMatchObject([
      { shellId: getState().shellId, programs: ['sleep'] },
    ]);
  });

  test('ends only the idle shell when Disconnect leaves programs running', async () => {
    await runCommand('sleep 100 & true');
    group.splitPane('row');
    await showFirstPane();
    const result = disconnectSession(runtime, { id: session.profileId, name: 'server' });
    (await waitUntil(() => runtime.prompts.store.getState().prompts[0])).respond('leave');
    await result;
    session = await connectProfile(runtime, session.profileId);
    expect(await listShells()).toMatchObject([{ programs: ['sleep'] }]);
  });

  test('ends no program when its server is deleted', async () => {
    await runCommand('sleep 100 & true');
    await runtime.profiles.deleteProfile(session.profileId);
    await connectDevice({ persistentShells: false });
    expect(await listShells()).toMatchObject([{ programs: ['sleep'] }]);
  });

  test('does not take a shell back from another device by itself', async () => {
    const [firstPane, firstSession] = [pane, session];
    const { shellId } = getState();
    firstSession.disconnect();
    await connectDevice();
    await group.openLaunch({ kind: 'attach', shellId });
    await showFirstPane();
    await firstSession.connect();
    await waitForStatus('displaced', firstPane);
    firstPane.shell.restartShell();
    await waitForStatus('displaced');
  });

  test('holds Enter when the keys before it may be lost', async () => {
    await runCommand('mkdir -p ckpt/old');
    pane.sendInput('rm -rf ckpt/');
    await waitForText('rm -rf ckpt/');
    link.setSilent(true);
    pane.sendInput('old');
    await cutLink(() => link.setSilent(false));
    await waitForStatus('running');
    pane.sendInput('\r');
    await pane.shell.channel.confirmDelivery();
    expect(pane.shell.input.store.getState()).toMatchObject({
      heldText: '\r',
      warning: 'uncertainKeys',
    });
    expect(existsSync(getHomePath('ckpt/old'))).toBe(true);
  });

  test('ends only the abandoned shell that has no child process', async () => {
    const options = {
      ownerId: 'a',
      size: { columns: 80, rows: 24 },
      colors: { foreground: 'white', background: 'black' },
      expiry: { idleSeconds: 2, checkIntervalSeconds: 1 },
    };
    for (const [shellId, script] of [
      ['b1', 'sleep 100; true'],
      ['b2', undefined],
    ]) {
      const channel = await session
        .getConnection()
        .openExec(wrapPosixScript(formatCreateScript({ ...options, shellId, script })));
      await new Promise((resolve) =>
        channel.listen({
          onData: (data) => String(data).includes('ready:') && channel.end(),
          onClose: resolve,
        }),
      );
    }
    const listIds = async () => (await listShells()).map(({ shellId }) => shellId);
    await waitUntil(async () => !(await listIds()).includes('b2'));
    expect(await listIds()).toContain('b1');
  });
});

test.each(['fish', 'tcsh', 'zsh'])('opens a persistent %s', async (shell) => {
  await startServer({ shell });
  await connectDevice();
  expect(await listShells()).toMatchObject([{ shellId: getState().shellId }]);
});

test('finds a tmux that only the login shell has on its PATH', async () => {
  await startServer();
  installOldTmux();
  mkdirSync(getHomePath('conda'));
  symlinkSync(findProgram('tmux'), getHomePath('conda/tmux'));
  writeFileSync(getHomePath('.bash_profile'), 'PATH=~/conda:$PATH\n');
  await connectDevice();
  expect(getState().shellId).not.toBeNull();
});

test('opens an ordinary shell on a server without a recent tmux', async () => {
  await startServer();
  installOldTmux();
  await connectDevice();
  await runCommand('true');
  expect(getState().shellId).toBeNull();
});

describe('an ordinary shell', () => {
  const runTmux = (...tmuxArguments) =>
    execFileSync(findProgram('tmux'), tmuxArguments, {
      env: { PATH: process.env.PATH, TMUX_TMPDIR: daemon.directory },
    });

  beforeEach(() => startServer());

  test('survives 60 s of silence', async () => {
    await connectDevice({ persistentShells: false });
    await runCommand('kept=yes');
    link.setStalled(true);
    await waitUntil(
      () => Date.now() - (session.store.getState().silentSince ?? Infinity) > 60_000,
      80_000,
    );
    link.setStalled(false);
    await waitUntil(() => pane.shell.input.store.getState().isOpen);
    pane.sendInput('echo "kept: $kept"\r');
    await waitForText('kept: yes');
  }, 100_000);

  test('reattaches a tmux session that was renamed meanwhile', async () => {
    await connectDevice({ persistentShells: false, startupMode: 'tmux' });
    await waitUntil(() => getState().tmuxSessionName);
    await cutLink(() => runTmux('rename-session', 'renamed'));
    await waitUntil(() => getState().tmuxSessionName === 'renamed');
  });

  test('names no tmux session after a failed reattach', async () => {
    await connectDevice({ persistentShells: false, startupMode: 'tmux' });
    await waitUntil(() => getState().tmuxSessionName);
    await cutLink(() => runTmux('kill-server'));
    await waitForText('The tmux session has ended.');
    await waitForStatus('exited');
    expect(getState().tmuxSessionName).toBeNull();
  });
});
