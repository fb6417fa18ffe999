import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { runContainerAction } from '../../mobile/src/services/telemetry/containers/runContainerAction';
import { closeSessions } from '../fakes/createFakeRuntime';
import { startOpenSsh } from '../support/startSshDaemon';
import { getTelemetry } from '../support/telemetry';
import { connectLogin, createSshRuntime } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

let runtime, daemon, directory, session, telemetry;

function installTool(name, script) {
  writeFileSync(path.join(directory, name), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
  return path.join(directory, name);
}

async function connectDaemon({ startupFiles = {}, configLines = [] } = {}) {
  daemon = await startOpenSsh({ configLines, environment: { PATH: `${directory}:/usr/bin:/bin` } });
  for (const [name, text] of Object.entries(startupFiles))
    writeFileSync(path.join(daemon.homeDirectory, name), text);
  session = await connectLogin(runtime, daemon.login);
  telemetry = getTelemetry(runtime, session);
  const { store } = telemetry.engine.host;
  await waitUntil(() => store.getState().value ?? store.getState().error, 25_000);
  return store.getState();
}

beforeEach(async () => {
  runtime = await createSshRuntime();
  directory = mkdtempSync(path.join(os.tmpdir(), 'tensorside-logins-'));
  // The stubs hide this machine's own container engines.
  for (const name of ['docker', 'podman', 'nerdctl']) installTool(name, 'exit 127');
});
afterEach(async () => {
  closeSessions(runtime);
  await daemon.stop();
  rmSync(directory, { recursive: true });
});

test.each([
  ['passwordExpired', 'echo "WARNING: Your password has expired." >&2; exit 1'],
  ['terminalOnly', 'echo "Error: a PTY is required"'],
])('the monitor and Files report %s', async (code, script) => {
  const { error } = await connectDaemon({
    configLines: [`ForceCommand ${installTool('gateway', script)}`],
  });
  const panel = runtime.sessions.getServices(session.profileId).files.panels.remote;
  await panel.reloadEntries();
  expect([error.code, panel.store.getState().error.code]).toEqual([code, code]);
});

test('names a startup file that never runs the command', async () => {
  const { error } = await connectDaemon({ startupFiles: { '.bashrc': 'exec cat >/dev/null' } });
  expect(error.code).toBe('shellNotStarted');
}, 40_000);

test('finds a tool that only a login shell has on its PATH', async () => {
  mkdirSync(path.join(directory, 'login'));
  installTool('login/xpu-smi', 'exit 1');
  await connectDaemon({
    startupFiles: { '.bash_profile': `PATH=$PATH:${directory}/login` },
  });
  await waitUntil(() => telemetry.engine.store.getState().isPolling);
  expect(telemetry.engine.host.store.getState().value.tools).toContain('xpu-smi');
});

test('reports the result of a restart that outlives the connection', async () => {
  const statePath = path.join(directory, 'state');
  installTool(
    'docker',
    `case $1 in
restart) echo exited >${statePath}; sleep 2; echo progress; sleep 2; echo running >${statePath};;
ps) printf '{"ID":"abc","Names":"web","Image":"nginx","State":"%s","Status":""}\\n' $(cat ${statePath});;
esac`,
  );
  await connectDaemon();
  const outcome = runContainerAction(
    telemetry.engine,
    { engine: 'docker', id: 'abc' },
    'restart',
    () => {},
  );
  await waitUntil(() => existsSync(statePath) && readFileSync(statePath, 'utf8') !== '');
  session.disconnect();
  await session.connect();
  expect(await outcome).toMatchObject({ wasInterrupted: true, container: { state: 'running' } });
}, 40_000);
