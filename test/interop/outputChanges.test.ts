import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { ProbeRunner } from '../../mobile/src/services/telemetry/engine/ProbeRunner';
import { closeSessions } from '../fakes/createFakeRuntime';
import { findProgram } from '../support/findProgram';
import { startLinkProxy } from '../support/startLinkProxy';
import { startOpenSsh } from '../support/startSshDaemon';
import { connectLogin, createSshRuntime } from '../support/testRuntime';
import { waitUntil } from '../support/waitUntil';

const ROWS = Array.from({ length: 500 }, (_value, index) => `${index}, ${'x'.repeat(200)}`);
const LONG_TEXT = ROWS.join('\n');
// Each is sent as a change to the one before it.
const AWKWARD_TEXTS = [
  'a, 1\nb, 2\nc, 3',
  'new\na, 1\nc, 3\na, 1',
  '+1\n0 2\n\n,,*,$HOME `id` \\n %s "\' é,',
  '1.0\n1\n01',
  '1\n01\n1.0',
  '',
  '\n\n,',
  'a',
];

let runtime, daemon, link, directory, session, runner;

/** `programs` has the command line that replaces each name. */
async function connectServer(programs) {
  directory = mkdtempSync(path.join(os.tmpdir(), 'tensorside-tools-'));
  for (const [name, [program, ...options]] of Object.entries(programs)) {
    const script = `#!/bin/sh\nexec ${findProgram(program)} ${options.join(' ')} "$@"\n`;
    writeFileSync(path.join(directory, name), script, { mode: 0o755 });
  }
  daemon = await startOpenSsh({ environment: { PATH: `${directory}:/usr/bin:/bin` } });
  link = await startLinkProxy(daemon.login.port);
  runtime = await createSshRuntime();
  // The session's own readings would add to the bytes that are counted.
  runtime.adapters.system.appClosures.emit();
  session = await connectLogin(runtime, { ...daemon.login, port: link.port });
  runner = new ProbeRunner(session.getConnection(), 1);
}

async function disconnectServer() {
  runner.dispose();
  closeSessions(runtime);
  link.stop();
  await daemon.stop();
  rmSync(directory, { recursive: true });
}

function runCommands(commands, options) {
  return runner.runProbe({ name: 'test', commands, parse: (...results) => results, ...options });
}

async function readText(text, changeUnit = 'line') {
  writeFileSync(path.join(directory, 'text'), text);
  return (await runCommands([`exec cat ${directory}/text`], { changeUnit }))[0].output;
}

describe.each([
  ['dash', { sh: ['dash'] }],
  ['bash', { sh: ['bash', '--posix'] }],
  ['busybox', { sh: ['busybox', 'sh'], mawk: ['busybox', 'awk'] }],
  ['a failing awk', { mawk: ['false'] }],
])('with %s', (_name, programs) => {
  beforeAll(() => connectServer(programs));
  afterAll(disconnectServer);

  test.each(['line', 'field'])('restores every output from %s changes', async (changeUnit) => {
    const outputs = [];
    for (const text of AWKWARD_TEXTS) outputs.push(await readText(text, changeUnit));
    expect(outputs).toEqual(AWKWARD_TEXTS);
  });

  test('keeps the output and exit code of each command', async () => {
    const commands = ['echo a, b; false', 'echo c >&2; exit 3'];
    await runCommands(commands, { changeUnit: 'field' });
    expect(await runCommands(commands, { changeUnit: 'field' })).toEqual([
      { output: 'a, b\n', exitCode: 1 },
      { output: 'c', exitCode: 3 },
    ]);
  });
});

describe('after a long output', () => {
  beforeEach(async () => {
    await connectServer({});
    await readText(LONG_TEXT);
  });
  afterEach(disconnectServer);

  test.each([
    ['no change', 'line', LONG_TEXT],
    [
      'a new first line and a removed one',
      'line',
      ['new', ...ROWS.filter((row) => row !== ROWS[9])].join('\n'),
    ],
    ['a changed field', 'field', LONG_TEXT.replace('250,', '251,')],
  ])('sends little for %s', async (_name, changeUnit, text) => {
    const startByteCount = link.byteCounts.toClient;
    expect(await readText(text, changeUnit)).toBe(text);
    expect(link.byteCounts.toClient - startByteCount).toBeLessThan(LONG_TEXT.length / 20);
  });

  test('gets the whole output from a shell that replaced the first', async () => {
    await runCommands(['exit'], { isInline: true }).catch(() => {});
    expect(await readText(LONG_TEXT)).toBe(LONG_TEXT);
  });

  test('gets the whole output after a reconnection', async () => {
    const firstConnection = session.getConnection();
    link.cutConnections();
    await waitUntil(() => ![null, firstConnection].includes(session.store.getState().connection));
    runner.dispose();
    runner = new ProbeRunner(session.getConnection(), 1);
    expect(await readText(LONG_TEXT)).toBe(LONG_TEXT);
  });

  test('gets the whole output after a read that was killed at its timeout', async () => {
    const read = runCommands(['echo partial; sleep 60'], { changeUnit: 'line', timeoutMs: 1000 });
    await expect(read).rejects.toMatchObject({ code: 'timeout' });
    expect(await readText(LONG_TEXT)).toBe(LONG_TEXT);
  });
});
