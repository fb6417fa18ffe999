import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { createServerLogReader } from '../../mobile/src/services/logs/createLogReader';
import { LogSearch } from '../../mobile/src/services/logs/LogSearch';
import { LogWindow } from '../../mobile/src/services/logs/LogWindow';
import { closeSessions } from '../fakes/createFakeRuntime';
import { findProgram } from '../support/findProgram';
import { startOpenSsh } from '../support/startSshDaemon';
import { connectLogin, createSshRuntime } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

const LOG_TEXT = Array.from({ length: 50_000 }, (_value, step) => `step ${step} \0\xff\n`).join('');

let daemon, runtime, logWindow, search;

const listTexts = () =>
  logWindow.store.getState().rows.map(({ data }) => Buffer.from(data).toString());

async function openLog(source) {
  runtime = await createSshRuntime();
  const { profileId } = await connectLogin(runtime, daemon.login);
  const { files, telemetry } = runtime.sessions.getServices(profileId);
  const reader = createServerLogReader(source, files.panels.remote.fileSystem, telemetry.engine);
  logWindow = new LogWindow(reader);
  search = new LogSearch(reader, logWindow);
  await logWindow.showEnd();
}

async function openFile(content, daemonOptions) {
  daemon = await startOpenSsh(daemonOptions);
  const logPath = path.join(daemon.homeDirectory, "run one's $(id).log");
  fs.writeFileSync(logPath, content, 'latin1');
  await openLog({ kind: 'file', path: logPath });
}

afterEach(async () => {
  closeSessions(runtime);
  await daemon.stop();
});

test.each([
  ['on the server', []],
  ['in the app for an SFTP-only account', ['ForceCommand internal-sftp']],
  ['with MaxSessions 2', ['MaxSessions 2']],
])('finds a line among invalid bytes %s', async (_description, configLines) => {
  await openFile(LOG_TEXT, { configLines });
  await search.findText('STEP 1234 ');
  expect(search.store.getState().match).toEqual({
    number: 1,
    offset: LOG_TEXT.indexOf('step 1234 '),
  });
});

test('counts more matches than one search returns', async () => {
  await openFile(LOG_TEXT);
  await search.findText('step');
  expect(search.store.getState().totalCount).toBe(50_000);
});

test('takes shell and pattern characters in a search as text', async () => {
  await openFile("a\n-e '$(id)' .*\n");
  await search.findText("-e '$(id)' .*");
  expect(search.store.getState().match).toEqual({ number: 1, offset: 2 });
});

describe('a tmux pane', () => {
  let socketPath;

  const runTmux = (...commandArguments) =>
    execFileSync(findProgram('tmux'), ['-S', socketPath, '-f', '/dev/null', ...commandArguments], {
      encoding: 'utf8',
    });

  beforeEach(async () => {
    daemon = await startOpenSsh();
    socketPath = path.join(daemon.directory, 'log-socket');
    runTmux('new-session', '-d', 'seq -f "line %g" 1500; cat');
    await waitUntil(() => runTmux('capture-pane', '-p').includes('line 1500'));
    await openLog({ kind: 'tmux', socketPath, paneId: '%0' });
  });
  afterEach(() => runTmux('kill-server'));

  test('follows its output', async () => {
    runTmux('send-keys', 'typed');
    await waitUntil(() => runTmux('capture-pane', '-p').includes('typed'));
    await logWindow.readNewOutput();
    expect(listTexts().at(-1)).toBe('typed');
  });

  test('scrolls back to the start of its history', async () => {
    while (logWindow.store.getState().hasEarlier) await logWindow.loadEarlier();
    expect(listTexts()[0]).toBe('line 1');
  });

  test('reports a pane that is gone', async () => {
    closeSessions(runtime);
    await openLog({ kind: 'tmux', socketPath, paneId: '%9' });
    expect(logWindow.store.getState().error.detail).toContain("can't find pane");
  });
});
