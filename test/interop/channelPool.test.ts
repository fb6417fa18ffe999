import { createRemoteFileSystem } from '../../mobile/src/services/files/createRemoteFileSystem';
import type { ServerSession } from '../../mobile/src/services/sessions/ServerSession';
import { runScript } from '../../mobile/src/services/shell/runScript';
import { PaneShell } from '../../mobile/src/services/terminal/PaneShell';
import { SHELL_LAUNCH } from '../../mobile/src/services/terminal/paneLaunch';
import { ShellOpener } from '../../mobile/src/services/terminal/ShellOpener';
import { TmuxController } from '../../mobile/src/services/terminal/TmuxController';
import type { AppRuntime } from '../../mobile/src/store/appRuntime';
import { closeSessions } from '../fakes/createFakeRuntime';
import { startOpenSsh, type SshDaemon } from '../support/startSshDaemon';
import { getTelemetry, readPoller } from '../support/telemetry';
import { connectLogin, createSshRuntime } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

let runtime: AppRuntime;
let daemon: SshDaemon;
let session: ServerSession;
let extraShells: PaneShell[];

afterEach(async () => {
  extraShells.forEach((shell) => shell.dispose());
  closeSessions(runtime);
  await daemon.stop();
});

/** The session opens its first pane by itself. */
async function connectDaemon(maxSessionCount: number) {
  extraShells = [];
  daemon = await startOpenSsh({ configLines: [`MaxSessions ${maxSessionCount}`] });
  runtime = await createSshRuntime();
  session = await connectLogin(runtime, daemon.login);
  await readUptime();
}

async function openPane() {
  const shell = new PaneShell(SHELL_LAUNCH, { columns: 80, rows: 24 }, () => {});
  extraShells.push(shell);
  shell.setOpener(
    new ShellOpener(session.getConnection(), {
      isPersistenceEnabled: () => true,
      getColors: () => ({ foreground: 'white', background: 'black' }),
    }),
  );
  await waitUntil(() => shell.store.getState().status !== 'opening');
  return shell;
}

async function readUptime() {
  const telemetry = getTelemetry(runtime, session);
  return (await readPoller(telemetry, telemetry.system)).uptimeSeconds;
}

async function queryTmux() {
  const tmux = new TmuxController(session, () => []);
  await tmux.refreshStatus();
  return tmux.store.getState().error;
}

const readHomePath = () => createRemoteFileSystem(session).getRealPath('.');
const getStatus = (shell: PaneShell) => shell.store.getState().status;

/** Three slow probes, which make the runner open all four of its shells. */
function runSlowProbes() {
  const { engine } = getTelemetry(runtime, session);
  return Promise.all(
    ['a', 'b', 'c'].map((name) =>
      engine.runProbe({ name, commands: ['sleep 2; echo done'], parse: ({ output }) => output }),
    ),
  );
}

describe('MaxSessions 10', () => {
  beforeEach(() => connectDaemon(10));

  test('serves four panes, probes, SFTP and a tmux query at once', async () => {
    const shells = await Promise.all([openPane(), openPane(), openPane()]);
    const results = await Promise.all([runSlowProbes(), readHomePath(), queryTmux(), readUptime()]);
    expect([shells.map(getStatus), ...results]).toEqual([
      ['running', 'running', 'running'],
      Array(3).fill('done\n'),
      expect.stringMatching(/^\//),
      null,
      expect.any(Number),
    ]);
  });

  test('gives the channels of the probes to ten panes', async () => {
    await runSlowProbes();
    const shells = await Promise.all(Array.from({ length: 9 }, openPane));
    expect(shells.map(getStatus)).toEqual(Array(9).fill('running'));
  });

  test('runs 30 scripts that start at once', async () => {
    const results = await Promise.all(
      Array.from({ length: 30 }, () => runScript(session.getConnection(), 'echo done')),
    );
    expect(results.map(({ stdout }) => stdout)).toEqual(Array(30).fill('done\n'));
  });
});

describe('MaxSessions 2', () => {
  beforeEach(() => connectDaemon(2));

  test("gives the probe's channel to a second pane", async () => {
    expect(getStatus(await openPane())).toBe('running');
  });

  test('refuses the third and fourth of four panes', async () => {
    const shells = await Promise.all([openPane(), openPane(), openPane()]);
    expect(shells.map(getStatus)).toEqual(['running', 'failed', 'failed']);
  });

  test('shares one channel between probes, SFTP and a tmux query', async () => {
    expect(await Promise.all([readHomePath(), queryTmux(), readUptime()])).toEqual([
      expect.stringMatching(/^\//),
      null,
      expect.any(Number),
    ]);
  });

  test('reuses a slot directly after each close', async () => {
    for (let index = 0; index < 20; index += 1) {
      expect((await runScript(session.getConnection(), 'echo done')).stdout).toBe('done\n');
    }
  });

  test('opens SFTP when the pane that it waited for closes', async () => {
    const shell = await openPane();
    const homePath = readHomePath();
    await waitUntil(() => session.store.getState().isWaitingForChannel);
    shell.dispose();
    expect(await homePath).toMatch(/^\//);
  });

  test('resumes the probes after the second pane closes', async () => {
    (await openPane()).dispose();
    expect(await readUptime()).toBeGreaterThan(0);
  });
});
