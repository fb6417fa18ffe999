import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  chmodSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  closeSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';

import { listenOnLoopback } from '../../dev/network';
import { readGpuProcessDetails } from '../../mobile/src/services/telemetry/gpu/readGpuProcessDetails';
import { createSignalProbe } from '../../mobile/src/services/telemetry/processes/signalProbe';
import { closeSessions } from '../fakes/createFakeRuntime';
import { formatGpuRow } from '../fakes/FakeProbeServer';
import { findProgram } from '../support/findProgram';
import { startOpenSsh } from '../support/startSshDaemon';
import { getTelemetry, readPoller } from '../support/telemetry';
import { connectLogin, createSshRuntime } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

const BUSYBOX_APPLETS =
  'sh timeout grep sed awk tr cat stat ls df who uname readlink sleep true'.split(' ');

let runtime, daemon, directory, session, telemetry;
const children = [];

function installTool(name, script, toolDirectory = directory) {
  writeFileSync(path.join(toolDirectory, name), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
}

function installNvidiaSmi(toolDirectory?) {
  installTool(
    'nvidia-smi',
    `case $1 in --query-gpu*) printf '${formatGpuRow()}';; esac`,
    toolDirectory,
  );
}

/** A shell that waits on stdin. */
function startProcess(program = '/bin/bash', options = {}) {
  const child = spawn(program, options);
  children.push(child);
  return child;
}

async function startDaemon(options = {}) {
  // The stubs hide this machine's own container engines.
  for (const name of ['docker', 'podman', 'nerdctl']) installTool(name, 'exit 127');
  const environment = {
    PATH: `${directory}:/usr/bin:/bin`,
    LANG: 'de_DE.UTF-8',
    LC_NUMERIC: 'de_DE.UTF-8',
  };
  daemon = await startOpenSsh({ environment, ...options });
}

async function connectDaemon() {
  session = await connectLogin(runtime, daemon.login);
  await runtime.alertRules.updateRule(session.profileId, 'llmDown', { enabled: false });
  telemetry = getTelemetry(runtime, session);
}

const runCommand = (command, options = {}) =>
  telemetry.engine.runProbe({
    name: 'test',
    commands: [command],
    parse: (result) => result,
    ...options,
  });
const readRow = async (pid) => (await readPoller(telemetry, telemetry.processes)).rows.get(pid);

function isRunning(pid) {
  try {
    return !readFileSync(`/proc/${pid}/stat`, 'utf8').includes(') Z ');
  } catch {
    return false;
  }
}

beforeEach(async () => {
  runtime = await createSshRuntime();
  directory = mkdtempSync(path.join(os.tmpdir(), 'tensorside-tools-'));
});
afterEach(async () => {
  closeSessions(runtime);
  children.splice(0).forEach((child) => child.kill('SIGKILL'));
  chmodSync(daemon.homeDirectory, 0o700);
  await daemon.stop();
  rmSync(directory, { recursive: true });
});

test.each(['bash', 'fish', 'tcsh', 'zsh', 'busybox'])(
  'gives the same readings with a %s login',
  async (name) => {
    if (name === 'busybox') {
      for (const applet of BUSYBOX_APPLETS)
        symlinkSync(findProgram('busybox'), path.join(directory, applet));
    }
    installNvidiaSmi();
    await startDaemon(
      name === 'busybox' ? { shell: 'sh', environment: { PATH: directory } } : { shell: name },
    );
    await connectDaemon();
    const child = startProcess('/bin/bash', { argv0: 'python\ntrain.py' });

    expect((await readPoller(telemetry, telemetry.system)).memTotal).toBeGreaterThan(0);
    expect((await readPoller(telemetry, telemetry.gpus)).gpus).toMatchObject([
      { util: 97, powerWatts: 612.4 },
    ]);
    expect(await readPoller(telemetry, telemetry.disks)).toContainEqual(
      expect.objectContaining({ path: '/' }),
    );
    expect((await readPoller(telemetry, telemetry.activity)).cores).toHaveLength(os.cpus().length);
    expect(await readPoller(telemetry, telemetry.listeners)).toContainEqual(
      expect.objectContaining({ address: '127.0.0.1', port: daemon.login.port, pid: daemon.pid }),
    );
    const { details } = await readRow(child.pid);
    expect(details.command).toBe('python train.py');
    expect(await telemetry.engine.runProbe(createSignalProbe(details, 'TERM'))).toBe('ended');
  },
);

describe('with bash', () => {
  beforeEach(async () => {
    await startDaemon();
  });

  async function readGpus() {
    await connectDaemon();
    return (await readPoller(telemetry, telemetry.gpus)).gpus;
  }

  test('ignores .bashrc output', async () => {
    writeFileSync(
      path.join(daemon.homeDirectory, '.bashrc'),
      'printf "Welcome, 0, 1"; echo warning >&2',
    );
    installNvidiaSmi();
    expect(await readGpus()).toMatchObject([{ powerWatts: 612.4 }]);
  });

  test('runs tools in the C locale', async () => {
    installTool('nvidia-smi', `[ "$LC_ALL" = C ] && printf '${formatGpuRow()}'`);
    expect(await readGpus()).toMatchObject([{ powerWatts: 612.4 }]);
  });

  test('reads GPUs with a read-only home directory', async () => {
    chmodSync(daemon.homeDirectory, 0o500);
    installNvidiaSmi();
    expect(await readGpus()).toMatchObject([{ powerWatts: 612.4 }]);
  });

  test('writes nothing to the home directory', async () => {
    installNvidiaSmi();
    await readGpus();
    expect(readdirSync(daemon.homeDirectory)).toEqual(['.ssh']);
  });

  test('finds a tool outside the non-interactive PATH', async () => {
    const toolDirectory = path.join(daemon.homeDirectory, '.local/bin');
    mkdirSync(toolDirectory, { recursive: true });
    installNvidiaSmi(toolDirectory);
    await connectDaemon();
    expect((await readPoller(telemetry, telemetry.gpus)).gpus).toHaveLength(1);
    expect((await runCommand('echo "$PATH"')).output.split(':')).toEqual(
      expect.arrayContaining(['/usr/sbin', '/opt/rocm/bin', '/snap/bin', '/usr/lib/wsl/lib']),
    );
  });

  describe('while df hangs', () => {
    beforeEach(async () => {
      installNvidiaSmi();
      installTool('df', `echo $$ >>${directory}/df.pids; sleep 60`);
      await connectDaemon();
    });

    const waitForDiskError = () => waitUntil(() => telemetry.disks.store.getState().error);

    test('keeps GPU readings live', async () => {
      let gpuReadCount = 0;
      telemetry.gpus.store.subscribe(() => (gpuReadCount += 1));
      await waitForDiskError();
      expect(gpuReadCount).toBeGreaterThan(1);
    });

    test('kills df at its timeout', async () => {
      const error = await waitForDiskError();
      const pids = readFileSync(`${directory}/df.pids`, 'utf8').trim().split('\n');
      expect([error.code, pids.length, isRunning(pids[0])]).toEqual(['timeout', 1, false]);
    });
  });

  test('rejects endless output with outputLimit', async () => {
    await connectDaemon();
    await expect(runCommand('yes')).rejects.toMatchObject({ code: 'outputLimit' });
  });

  test('runs the next command after outputLimit', async () => {
    await connectDaemon();
    await runCommand('yes').catch(() => {});
    expect(await runCommand('echo ok; exit 3')).toEqual({ output: 'ok\n', exitCode: 3 });
  });

  test('leaves no shell behind after the session closes', async () => {
    await connectDaemon();
    const pid = Number((await runCommand('echo $$', { isInline: true })).output);
    expect(isRunning(pid)).toBe(true);
    closeSessions(runtime);
    expect(await waitUntil(() => !isRunning(pid))).toBe(true);
  });

  test.each(['a) S (b c', 'x\n1 (forged'])(
    'reads a process named %j without forging a row',
    async (name) => {
      symlinkSync('/bin/bash', path.join(directory, name));
      const child = startProcess(path.join(directory, name), { argv0: 'job\n1/cmdline:forged' });
      await connectDaemon();
      expect((await readRow(child.pid)).details).toMatchObject({
        parentPid: process.pid,
        command: 'job 1/cmdline:forged',
      });
      expect(JSON.stringify((await readRow(1)) ?? '')).not.toContain('forged');
    },
  );

  test('does not signal a PID whose start time differs', async () => {
    const child = startProcess();
    await connectDaemon();
    const outcome = await telemetry.engine.runProbe(
      createSignalProbe({ pid: child.pid, startTime: '1' }, 'KILL'),
    );
    expect([outcome, isRunning(child.pid)]).toEqual(['processChanged', true]);
  });

  test('ends a process that ignores SIGTERM only with SIGKILL', async () => {
    const child = startProcess();
    child.stdin.write("trap '' TERM; echo\n");
    await Promise.all([once(child.stdout, 'data'), connectDaemon()]);
    const { details } = await readRow(child.pid);
    expect(await telemetry.engine.runProbe(createSignalProbe(details, 'TERM'))).toBe(
      'stillRunning',
    );
    expect(await telemetry.engine.runProbe(createSignalProbe(details, 'KILL'))).toBe('ended');
  });

  test('in a container, trusts only a PID that holds a GPU device', async () => {
    mkdirSync(path.join(directory, 'dev'));
    const device = openSync(path.join(directory, 'dev/nvidia0'), 'w');
    const deviceProcess = startProcess('/bin/bash', {
      stdio: ['pipe', 'ignore', 'ignore', device],
    });
    closeSync(device);
    const processes = [deviceProcess, startProcess()].map(({ pid }) => ({ pid }));
    await connectDaemon();
    const context = { runner: telemetry.engine, host: { isInPidNamespace: true } };
    const { byPid } = await readGpuProcessDetails(
      context,
      { gpus: [{ processes }], unassignedProcesses: [] },
      null,
    );
    expect([...byPid.keys()]).toEqual([deviceProcess.pid]);
  });

  test('lists a port only while it is open', async () => {
    await connectDaemon();
    const readPorts = async () =>
      (await readPoller(telemetry, telemetry.listeners)).map(({ port }) => port);
    await readPorts();
    const listener = net.createServer();
    const port = await listenOnLoopback(listener);
    expect(await readPorts().finally(() => listener.close())).toContain(port);
    expect(await readPorts()).not.toContain(port);
  });

  test('lists a port that is bound to every address, which is IPv6 where there is any', async () => {
    await connectDaemon();
    const listener = net.createServer().listen(0);
    await once(listener, 'listening');
    const { address, port } = listener.address();
    const sockets = await readPoller(telemetry, telemetry.listeners).finally(() =>
      listener.close(),
    );
    expect(sockets).toContainEqual(expect.objectContaining({ address, port }));
  });

  test('reads the same swap size as /proc/meminfo', async () => {
    await connectDaemon();
    const [, kibibytes] = /^SwapTotal: *(\d+)/m.exec(readFileSync('/proc/meminfo', 'utf8'));
    expect((await readPoller(telemetry, telemetry.system)).swapTotal).toBe(1024 * kibibytes);
  });

  test('notices a container that stops after the first listing', async () => {
    await connectDaemon();
    async function readStates(...states) {
      const rows = states.map((State, index) =>
        JSON.stringify({ ID: `${index}`, Image: 'app', State }),
      );
      installTool('docker', `echo '${rows.join('\n')}'`);
      const { containers } = await readPoller(telemetry, telemetry.containers);
      return containers.map(({ state }) => state);
    }
    await readStates('running', 'running');
    expect(await readStates('running', 'exited')).toEqual(['running', 'exited']);
  });

  test('reads the GPUs while the login shell is still starting', async () => {
    writeFileSync(path.join(daemon.homeDirectory, '.bash_profile'), 'sleep 60');
    installNvidiaSmi();
    await connectDaemon();
    await waitUntil(() => telemetry.gpus.store.getState().value);
    expect(telemetry.engine.store.getState().isPolling).toBe(false);
  });

  test('never connects to an unidentified listener', async () => {
    let connectionCount = 0;
    const listener = net.createServer((socket) => {
      connectionCount += 1;
      socket.destroy();
    });
    await listenOnLoopback(listener);
    await connectDaemon();
    await readPoller(telemetry, telemetry.llmServers).finally(() => listener.close());
    expect(connectionCount).toBe(0);
  });
});

test("shares MaxSessions 2 with the session's terminal pane", async () => {
  installNvidiaSmi();
  await startDaemon({ configLines: ['MaxSessions 2'] });
  await connectDaemon();
  expect((await readPoller(telemetry, telemetry.gpus)).gpus).toHaveLength(1);
});

test('resumes two panes under MaxSessions 2 without waiting for a slow GPU tool', async () => {
  installTool('nvidia-smi', 'sleep 60');
  await startDaemon({ configLines: ['MaxSessions 2'] });
  session = await connectLogin(runtime, daemon.login);
  const group = runtime.windows.openPaneGroup(session.profileId, 'main');
  const firstPane = group.getFocusedPane();
  group.splitPane('column');
  const shells = [firstPane, group.getFocusedPane()].map(({ shell }) => shell);
  const areRunning = () => shells.every(({ store }) => store.getState().status === 'running');
  await waitUntil(areRunning);
  session.disconnect();
  await waitUntil(() => !areRunning());
  await session.connect();
  expect(await waitUntil(areRunning)).toBe(true);
});
