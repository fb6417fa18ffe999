import { existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { ProbeRunner } from '../../mobile/src/services/telemetry/engine/ProbeRunner';
import { closeSessions } from '../fakes/createFakeRuntime';
import { findProgram } from '../support/findProgram';
import { startOpenSsh } from '../support/startSshDaemon';
import { connectLogin, createSshRuntime } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

const COMMON_PROGRAMS = ['cat', 'grep', 'sed', 'sleep', 'timeout', 'true'];
const SHORT_TIMEOUT = { timeoutMs: 2000 };

let runtime, daemon, directory, runner;

/** The server's PATH has only `programs`, by name, and `COMMON_PROGRAMS`. */
async function connectServer(programs) {
  directory = mkdtempSync(path.join(os.tmpdir(), 'tensorside-tools-'));
  for (const name of [...COMMON_PROGRAMS, ...Object.keys(programs)])
    symlinkSync(findProgram(programs[name] ?? name), path.join(directory, name));
  daemon = await startOpenSsh({ environment: { PATH: directory } });
  runtime = await createSshRuntime();
  // Stops the session's own readings.
  runtime.adapters.system.appClosures.emit();
  const session = await connectLogin(runtime, daemon.login);
  runner = new ProbeRunner(session.getConnection(), 1);
}

async function runCommand(command, options = {}) {
  const parse = ({ output }) => output.trim();
  return runner.runProbe({ name: 'test', commands: [command], parse, ...options });
}

/** Starts a probe whose grandchild hangs. `result` resolves to the probe's error. */
async function startHungProbe(options = {}) {
  await runCommand(':');
  const pidPath = path.join(directory, 'pid');
  const command = `sh -c 'sleep 600 & echo $! >${pidPath}; wait' | cat`;
  const result = runCommand(command, { ...SHORT_TIMEOUT, ...options, name: 'hung' }).catch(
    (error) => error,
  );
  const pid = await waitUntil(() => existsSync(pidPath) && readFileSync(pidPath, 'utf8').trim());
  return { pid, result };
}

function hasExited(pid) {
  try {
    return readFileSync(`/proc/${pid}/stat`, 'utf8').includes(') Z ');
  } catch {
    return true;
  }
}

afterEach(async () => {
  runner.dispose();
  closeSessions(runtime);
  await daemon.stop();
  rmSync(directory, { recursive: true });
});

describe.each([
  ['dash', { sh: 'dash', bash: 'bash' }],
  ['bash', { sh: 'bash' }],
  ['BusyBox', { sh: 'busybox' }],
  ['no shell that can be a watchdog', { sh: 'dash' }],
])('with %s', (_name, programs) => {
  beforeEach(() => connectServer(programs));

  test('kills every process of a probe at its timeout', async () => {
    const { pid, result } = await startHungProbe();
    expect(await result).toMatchObject({ code: 'timeout' });
    expect(await waitUntil(() => hasExited(pid))).toBe(true);
  });

  test('runs the next probe in the same shell after a timeout', async () => {
    const shellPid = await runCommand('echo $$', { isInline: true });
    await startHungProbe({ changeUnit: 'line' });
    expect(await runCommand('echo $$', { isInline: true })).toBe(shellPid);
  });

  test('kills a probe at its timeout after the connection has closed', async () => {
    const { pid } = await startHungProbe();
    closeSessions(runtime);
    expect(await waitUntil(() => hasExited(pid))).toBe(true);
  });
});

describe('the watchdog', () => {
  beforeEach(() => connectServer({ sh: 'dash', bash: 'bash' }));

  test('replaces the timeout process', async () => {
    const command = 'read -r _ _ _ parent_pid _ </proc/self/stat; cat /proc/$parent_pid/comm';
    expect(await runCommand(command)).toBe('sh');
  });

  test("does not apply a probe's timeout to the next probe", async () => {
    await runCommand(':');
    await runCommand(':', SHORT_TIMEOUT);
    expect(await runCommand('sleep 2.5; echo ended')).toBe('ended');
  });

  test('exits with the connection, although the login and a probe left daemons', async () => {
    const startDaemon = `${findProgram('sleep')} 600 >/dev/null 2>&1 &`;
    writeFileSync(path.join(daemon.homeDirectory, '.bash_profile'), startDaemon);
    await runCommand(startDaemon);
    const watchdogPid = await runCommand('echo $!', { isInline: true });
    expect(readFileSync(`/proc/${watchdogPid}/comm`, 'utf8')).toBe('bash\n');
    closeSessions(runtime);
    expect(await waitUntil(() => hasExited(watchdogPid))).toBe(true);
  });
});
