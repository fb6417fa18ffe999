import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';

import { DiskUsageBrowser } from '../../mobile/src/services/diskUsage/DiskUsageBrowser';
import { deletePanelEntries } from '../../mobile/src/services/files/deletePanelEntries';
import { startFileFixture } from '../support/startFileFixture';
import { waitUntil } from '../support/waitUntil';

const MEBIBYTE = 1024 * 1024;
// Without its capabilities, root obeys permission bits too.
const COMMAND_PREFIX = process.getuid() === 0 ? 'setpriv --inh-caps=-all --bounding-set=-all ' : '';

let fixture;
let directory;
let browser;

beforeEach(async () => {
  fixture = await startFileFixture();
  const connection = fixture.session.getConnection();
  const { openExec } = connection;
  connection.openExec = (command, options) => openExec(COMMAND_PREFIX + command, options);
  directory = fixture.getRemotePath('data');
  await fixture.staging.fileSystem.createDirectory(directory);
  browser = new DiskUsageBrowser(fixture.session, fixture.staging, directory);
});
afterEach(() => fixture.stop());

/** Runs as the login user, in the measured directory. */
const runOnServer = (script) =>
  fixture.staging.fileSystem.runScript(`cd '${directory}' && ${script}`);
const writeMebibytes = (count, name) => `head -c ${count * MEBIBYTE} /dev/urandom >${name}`;

async function measureEntries() {
  await browser.openDirectory(directory);
  return browser.store.getState().entries;
}

test('lists the largest entry first, whatever its name', async () => {
  await runOnServer(`mkdir runs; ${writeMebibytes(1, 'runs/a')}; ${writeMebibytes(2, "'-x\ny'")}`);
  const entries = await measureEntries();
  expect(entries.map(({ name, byteCount }) => [name, Math.round(byteCount / MEBIBYTE)])).toEqual([
    ['-x\ny', 2],
    ['runs', 1],
  ]);
});

test('marks the entry that contains an unreadable directory', async () => {
  await runOnServer('mkdir -p open closed/private; chmod 0 closed/private');
  const statuses = Object.fromEntries(
    (await measureEntries()).map(({ name, status }) => [name, status]),
  );
  expect(statuses).toEqual({ open: 'measured', closed: 'partial' });
});

test('does not enter another file system', async () => {
  await browser.openDirectory('/dev');
  expect(browser.store.getState().entries.find(({ name }) => name === 'pts').status).toBe(
    'otherDisk',
  );
});

test.each([
  [['a'], 0],
  [['a', 'b'], 1],
])('deleting the hard links %j frees %i MiB', async (names, expectedMebibytes) => {
  await runOnServer(`${writeMebibytes(1, 'a')}; ln a b`);
  expect(Math.round((await browser.measureFreedBytes(directory, names)) / MEBIBYTE)).toBe(
    expectedMebibytes,
  );
});

test('deletes a symlink and not its target', async () => {
  await runOnServer('mkdir kept; touch kept/a; ln -s kept link');
  await browser.deleteEntries(directory, ['link']);
  expect(fs.readdirSync(directory, { recursive: true })).toEqual(['kept', 'kept/a']);
});

test('reports an entry that may not be deleted', async () => {
  await runOnServer('mkdir locked; touch locked/a; chmod 500 locked');
  await expect(browser.deleteEntries(directory, ['locked'])).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

test('deletes only the name that is not UTF-8 among similar ones', async () => {
  await runOnServer(String.raw`touch "$(printf 'caf\351')" café cafe`);
  await deletePanelEntries(fixture.staging, directory, ['caf\uFFFD']);
  expect(fs.readdirSync(directory).sort()).toEqual(['cafe', 'café']);
});

test('deletes neither of two names that look the same', async () => {
  await runOnServer(String.raw`touch "$(printf 'caf\351')" "$(printf 'caf\350')"`);
  await expect(deletePanelEntries(fixture.staging, directory, ['caf\uFFFD'])).rejects.toMatchObject(
    { code: 'nameNotUtf8' },
  );
  expect(fs.readdirSync(directory)).toHaveLength(2);
});

describe('with a du that stalls after one entry', () => {
  let duPid;

  beforeEach(async () => {
    await runOnServer(String.raw`touch first second; mkdir ../bin
printf '%s\n' '#!/bin/sh' 'echo $$ >../du.pid' 'printf "8\t./first\n"' 'exec sleep 60' >../bin/du; chmod +x ../bin/du`);
    const connection = fixture.session.getConnection();
    const openExec = (command, options) =>
      connection.openExec(`env PATH='${fixture.getRemotePath('bin')}':$PATH ${command}`, options);
    browser = new DiskUsageBrowser(
      { getConnection: () => ({ openExec }) },
      fixture.staging,
      directory,
    );
    void browser.openDirectory(directory);
    await waitUntil(() => browser.store.getState().entries[0]?.status === 'measured');
    duPid = fixture.readRemoteText('du.pid').trim();
  });
  afterEach(() => browser.stopScan());

  test('shows the result that has arrived', () => {
    expect(browser.store.getState().entries.map(({ status }) => status)).toEqual([
      'measured',
      'pending',
    ]);
  });

  test('runs it at the lowest CPU priority', () => {
    expect(Number(execFileSync('ps', ['-o', 'ni=', '-p', duPid]))).toBe(19);
  });

  test('ends it when the scan is stopped', async () => {
    browser.stopScan();
    await expect(waitUntil(() => spawnSync('ps', ['-p', duPid]).status === 1)).resolves.toBe(true);
  });
});
