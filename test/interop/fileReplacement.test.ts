import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';

import { moveEntries } from '../../mobile/src/services/files/moveEntries';
import {
  ConflictResolver,
  getConflictKind,
} from '../../mobile/src/services/transfers/ConflictResolver';
import { findProgram } from '../support/findProgram';
import { startFileFixture } from '../support/startFileFixture';
import { transferNames } from '../support/transfers';
import { waitUntil } from '../support/waitUntil';

const IS_ROOT = os.userInfo().uid === 0;
// Only root can give a file away.
const OWNER = IS_ROOT
  ? { uid: 1234, gid: 2345 }
  : { uid: os.userInfo().uid, gid: process.getgroups().at(-1) };
// Without its capabilities, root obeys permission bits too.
const UNPRIVILEGED_SFTP_SERVER = `${IS_ROOT ? 'setpriv --inh-caps=-all --bounding-set=-all ' : ''}/usr/lib/openssh/sftp-server`;

// user::rw- user:1234:r-- group::r-- mask::r-- other::---, as the kernel stores it.
const ACCESS_LIST_HEX =
  '0200000001000600ffffffff02000400d204000004000400ffffffff10000400ffffffff20000000ffffffff';

let fixture;

afterEach(() => fixture.stop());

async function startWithConfig(daemonOptions) {
  fixture = await startFileFixture(daemonOptions);
  fs.writeFileSync(fixture.getRemotePath('config'), 'old', { mode: 0o640 });
  return fixture.getRemotePath('config');
}

function runPython(statement, ...parameters) {
  const pythonArguments = ['-c', `import os, sys; ${statement}`, ...parameters];
  return execFileSync(findProgram('python3'), pythonArguments, { encoding: 'utf8' }).trim();
}

describe.each([
  ['Save', (name) => fixture.saveText(name, 'old', 'new')],
  ['Replace', (name) => fixture.replaceFile(name, 'new')],
])('%s', (_action, writeNewContent) => {
  test('keeps the owner, group and mode', async () => {
    const configPath = await startWithConfig();
    fs.chownSync(configPath, OWNER.uid, OWNER.gid);
    await writeNewContent('config');
    expect(fs.statSync(configPath)).toMatchObject({ ...OWNER, mode: 0o100640 });
    expect(fixture.readRemoteText('config')).toBe('new');
  });

  test('keeps a hard link', async () => {
    fs.linkSync(await startWithConfig(), fixture.getRemotePath('link'));
    await writeNewContent('config');
    expect([fixture.readRemoteText('link'), fixture.listPartialFiles()]).toEqual(['new', []]);
  });

  test.each([
    ['an extended attribute', 'user.checksum', 'c0ffee'],
    ['an access control list', 'system.posix_acl_access', ACCESS_LIST_HEX],
  ])('keeps %s', async (_kind, name, valueHex) => {
    const configPath = await startWithConfig();
    runPython(
      'os.setxattr(*sys.argv[1:3], bytes.fromhex(sys.argv[3]))',
      configPath,
      name,
      valueHex,
    );
    await writeNewContent('config');
    expect(runPython('print(os.getxattr(*sys.argv[1:]).hex())', configPath, name)).toBe(valueHex);
    expect(fixture.readRemoteText('config')).toBe('new');
  });

  test('writes through a symlink', async () => {
    fs.symlinkSync(await startWithConfig(), fixture.getRemotePath('link'));
    await writeNewContent('link');
    expect(fixture.readRemoteText('config')).toBe('new');
    expect(fs.lstatSync(fixture.getRemotePath('link')).isSymbolicLink()).toBe(true);
  });

  test('writes a file in a read-only directory', async () => {
    fixture = await startFileFixture({ sftpServer: UNPRIVILEGED_SFTP_SERVER });
    const directory = fixture.getRemotePath('etc');
    fs.mkdirSync(directory);
    fs.writeFileSync(`${directory}/config`, 'old');
    fs.symlinkSync('etc/config', fixture.getRemotePath('link'));
    fs.chmodSync(directory, 0o555);
    await writeNewContent('link').finally(() => fs.chmodSync(directory, 0o755));
    expect([fixture.readRemoteText('etc/config'), fixture.listPartialFiles()]).toEqual(['new', []]);
  });
});

test('says why a hard-linked file cannot be saved without exec', async () => {
  const configPath = await startWithConfig({ configLines: ['ForceCommand internal-sftp'] });
  fs.linkSync(configPath, fixture.getRemotePath('link'));
  await expect(fixture.saveText('config', 'old', 'new')).rejects.toMatchObject({
    code: 'commandsUnavailable',
  });
  expect([fixture.readRemoteText('config'), fixture.listPartialFiles()]).toEqual(['old', []]);
});

test('saves an ordinary file without exec', async () => {
  await startWithConfig({ configLines: ['ForceCommand internal-sftp'] });
  await fixture.saveText('config', 'old', 'new');
  expect(fixture.readRemoteText('config')).toBe('new');
});

test('rechecks the target in the command that copies over it', async () => {
  const configPath = await startWithConfig();
  fs.linkSync(configPath, fixture.getRemotePath('link'));
  const { fileSystem } = fixture.staging;
  const { runScript } = fileSystem;
  fileSystem.runScript = (...parameters) => {
    fs.writeFileSync(configPath, 'odd');
    return runScript(...parameters);
  };
  await expect(fixture.saveText('config', 'old', 'new')).rejects.toMatchObject({
    code: 'fileChanged',
  });
  expect(fixture.readRemoteText('config')).toBe('odd');
});

test('asks about a read-only file even after Replace was applied to all', async () => {
  fs.chmodSync(await startWithConfig(), 0o444);
  fs.writeFileSync(fixture.getRemotePath('a'), 'old');
  for (const name of ['a', 'config']) fs.writeFileSync(fixture.getLocalPath(name), 'new');
  const transfer = transferNames(fixture.workspace, 'upload', ['a', 'config']);
  await fixture.answerConflict('replace', true);
  expect(getConflictKind(await fixture.answerConflict('skip'))).toBe('readOnlyFile');
  await transfer;
});

test('keeps both files of a 255-byte name', async () => {
  fixture = await startFileFixture();
  const name = `${'é'.repeat(126)}.pt`;
  fs.writeFileSync(fixture.getRemotePath(name), 'old');
  fs.writeFileSync(fixture.getLocalPath(name), 'new');
  await Promise.all([
    transferNames(fixture.workspace, 'upload', [name]),
    fixture.answerConflict('keepBoth'),
  ]);
  expect(fixture.readRemoteText(`${'é'.repeat(125)} 2.pt`)).toBe('new');
});

function moveIntoRuns(names, resolution) {
  const conflicts = new ConflictResolver(
    async () => ({ resolution }),
    new AbortController().signal,
  );
  return moveEntries(fixture.staging, conflicts, {
    sourceDirectory: fixture.getRemotePath(''),
    names: new Set(names),
    destinationDirectory: fixture.getRemotePath('runs'),
  });
}

test.each([
  ['hard link', fs.linkSync],
  ['symlink', fs.symlinkSync],
])('keeps the contents of a file that is moved over its own %s', async (_kind, createLink) => {
  const configPath = await startWithConfig();
  fs.mkdirSync(fixture.getRemotePath('runs'));
  createLink(configPath, fixture.getRemotePath('runs/config'));
  await moveIntoRuns(['config'], 'replace');
  expect(fixture.readRemoteText('runs/config')).toBe('old');
});

test.each([
  ['skip', { a: 'old', b: 'new' }],
  ['replace', { a: 'new', b: 'new' }],
  ['keepBoth', { a: 'old', 'a 2': 'new', b: 'new' }],
])('moves past a name clash with %s', async (resolution, expectedFiles) => {
  fixture = await startFileFixture();
  const { getRemotePath, readRemoteText } = fixture;
  fs.mkdirSync(getRemotePath('runs'));
  for (const [name, text] of Object.entries({ a: 'new', b: 'new', 'runs/a': 'old' }))
    fs.writeFileSync(getRemotePath(name), text);
  await moveIntoRuns(['a', 'b'], resolution);
  const names = fs.readdirSync(getRemotePath('runs'));
  expect(Object.fromEntries(names.map((name) => [name, readRemoteText(`runs/${name}`)]))).toEqual(
    expectedFiles,
  );
});

test('an in-place save completes when the connection is cut during its write', async () => {
  const configPath = await startWithConfig();
  fs.linkSync(configPath, fixture.getRemotePath('link'));
  const { fileSystem } = fixture.staging;
  const { runScript } = fileSystem;
  // Holds the command after it has truncated the target, until the connection is gone.
  const gatedCat = `cat() {
if [ "$1" = "$claimed" ]; then until [ -e '${fixture.getRemotePath('gate')}' ]; do sleep 0.05; done; fi
command cat "$@"; }`;
  fileSystem.runScript = (script) => runScript(`${gatedCat}\n${script}`);

  const save = fixture.saveText('config', 'old', 'new').catch((error) => error);
  await waitUntil(() => fixture.readRemoteText('config') === '');
  fixture.proxy.cutConnections();
  expect(await save).toMatchObject({ code: 'connectionLost' });
  fs.writeFileSync(fixture.getRemotePath('gate'), '');
  await waitUntil(() => fixture.readRemoteText('config') !== '');
  expect(fixture.readRemoteText('link')).toBe('new');
});
