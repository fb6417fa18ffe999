import { MemoryFileSystem } from '../../../../dev/MemoryFileSystem';
import {
  addProfile,
  closeSessions,
  connectProfile,
  createFakeRuntime,
} from '../../../../test/fakes/createFakeRuntime';
import { transferNames } from '../../../../test/support/transfers';
import { waitUntil } from '../../../../test/support/waitUntil';
import { CodedError } from '../../types/errors';

let runtime, workspace, remoteFiles, localFiles;

beforeEach(async () => {
  runtime = await createFakeRuntime();
  localFiles = runtime.adapters.localFiles;
  remoteFiles = runtime.adapters.sshTransport.sftpClient = new MemoryFileSystem();
  const { profileId } = await connectProfile(runtime, (await addProfile(runtime)).id);
  workspace = runtime.sessions.getServices(profileId).files;
});
afterEach(() => closeSessions(runtime));

function writeFiles(fileSystem, files) {
  for (const [path, text] of Object.entries(files)) fileSystem.writeBytes(path, Buffer.from(text));
}

function readLocalFiles() {
  return Object.fromEntries(
    localFiles
      .listPaths()
      .map((path) => [path, Buffer.from(localFiles.readBytes(path)).toString()]),
  );
}

function waitForConflict() {
  return waitUntil(() => runtime.fileConflicts.store.getState().prompts[0]);
}

/** Calls `onRead` before each read of a remote file. */
function interceptReads(onRead) {
  const openFile = remoteFiles.openFile.bind(remoteFiles);
  remoteFiles.openFile = async (path) => {
    const handle = await openFile(path);
    return {
      ...handle,
      read: async (offset, length) => handle.read(offset, onRead({ path, offset }) ?? length),
    };
  };
}

test.each([
  ['replace', { '/a.txt': 'new' }],
  ['skip', { '/a.txt': 'old' }],
  ['keepBoth', { '/a.txt': 'old', '/a 2.txt': 'new' }],
])('resolves a conflict with %s', async (resolution, expectedFiles) => {
  writeFiles(remoteFiles, { '/a.txt': 'new' });
  writeFiles(localFiles, { '/a.txt': 'old' });
  const transfer = transferNames(workspace, 'download', ['a.txt']);
  (await waitForConflict()).respond({ resolution, isAppliedToAll: false });
  await transfer;
  expect(readLocalFiles()).toEqual(expectedFiles);
});

test('applies one answer to all conflicts', async () => {
  writeFiles(remoteFiles, { '/a': 'new', '/b': 'new' });
  writeFiles(localFiles, { '/a': 'old', '/b': 'old' });
  const transfer = transferNames(workspace, 'download', ['a', 'b']);
  (await waitForConflict()).respond({ resolution: 'replace', isAppliedToAll: true });
  await transfer;
  expect(readLocalFiles()).toEqual({ '/a': 'new', '/b': 'new' });
});

test('lists the destination once to keep both of many files', async () => {
  const names = Array.from({ length: 50 }, (_, index) => `file-${index}`);
  const files = Object.fromEntries(names.map((name) => [`/${name}`, 'text']));
  writeFiles(remoteFiles, files);
  writeFiles(localFiles, files);
  const transfer = transferNames(workspace, 'upload', names);
  const conflict = await waitForConflict();
  const listDirectory = jest.spyOn(workspace.stagingAreas.remote.fileSystem, 'listDirectory');
  conflict.respond({ resolution: 'keepBoth', isAppliedToAll: true });
  await transfer;
  // The second listing reloads the panel.
  expect([remoteFiles.listPaths().length, listDirectory.mock.calls.length]).toEqual([100, 2]);
});

test('asks when two names differ only in case', async () => {
  writeFiles(remoteFiles, { '/tree/a.txt': 'text' });
  const [entry] = await remoteFiles.listDirectory('/tree');
  const listDirectory = remoteFiles.listDirectory.bind(remoteFiles);
  remoteFiles.listDirectory = async (path) =>
    path === '/tree' ? [{ ...entry, name: 'A.txt' }, entry] : listDirectory(path);
  const transfer = transferNames(workspace, 'download', ['tree']);
  (await waitForConflict()).respond({ resolution: 'keepBoth', isAppliedToAll: false });
  await transfer;
  expect(localFiles.listPaths()).toEqual(['/tree', '/tree/A.txt', '/tree/a 2.txt']);
});

test('writes nothing for listed names that leave the directory', async () => {
  writeFiles(remoteFiles, { '/tree/a/b': 'text', '/x': 'text' });
  const listDirectory = remoteFiles.listDirectory.bind(remoteFiles);
  const unsafeEntries = ['../x', 'a/b', '..'].map((name) => ({ name, kind: 'file', size: 4 }));
  remoteFiles.listDirectory = async (path) =>
    path === '/tree' ? unsafeEntries : listDirectory(path);
  const { failures } = await transferNames(workspace, 'download', ['tree']);
  expect([localFiles.listPaths(), failures.length]).toEqual([['/tree'], 3]);
});

describe('when one file is denied', () => {
  let isDenied;
  let transfer;

  beforeEach(async () => {
    writeFiles(remoteFiles, { '/a': 'text', '/b': 'text' });
    isDenied = true;
    interceptReads(({ path }) => {
      if (isDenied && path === '/a') throw new CodedError('permissionDenied', 'Denied');
    });
    transfer = await transferNames(workspace, 'download', ['a', 'b']);
  });

  test('copies the other files', () => {
    expect(localFiles.listPaths()).toEqual(['/b']);
  });

  test('keeps the transfer when finished ones are cleared', () => {
    workspace.transferQueue.clearFinishedTransfers();
    expect(workspace.transferQueue.store.getState().transfers).toHaveLength(1);
  });

  test('copies that file on retry', async () => {
    isDenied = false;
    await workspace.transferQueue.retryTransfer(transfer.id);
    expect(localFiles.listPaths()).toEqual(['/a', '/b']);
  });
});

test('deletes the partial file on cancel', async () => {
  writeFiles(remoteFiles, { '/large': 'x'.repeat(2_000_000) });
  interceptReads(
    ({ offset }) => void (offset > 500_000 && workspace.transferQueue.cancelActiveTransfers()),
  );
  const { status } = await transferNames(workspace, 'download', ['large']);
  expect([status, localFiles.listPaths()]).toEqual(['cancelled', []]);
});

test('completes a chunk after short reads', async () => {
  const text = '01234567'.repeat(4000);
  writeFiles(remoteFiles, { '/a': text });
  interceptReads(() => 4096);
  await transferNames(workspace, 'download', ['a']);
  expect(readLocalFiles()).toEqual({ '/a': text });
});

test.each([
  ['rejects a source that is rewritten', 'y'.repeat(200_001), 'failed'],
  [
    'rejects a longer rewrite with the same start',
    'x'.repeat(40_000).padEnd(200_001, 'y'),
    'failed',
  ],
  ['accepts a source that only grows', 'x'.repeat(200_001), 'done'],
])('%s during the transfer', async (_title, laterText, expectedStatus) => {
  writeFiles(remoteFiles, { '/log': 'x'.repeat(200_000) });
  const handle = await remoteFiles.openFile('/log');
  interceptReads(
    ({ offset }) => void (offset > 100_000 && handle.write(0, Buffer.from(laterText))),
  );
  expect((await transferNames(workspace, 'download', ['log'])).status).toBe(expectedStatus);
});

test('rejects a source that is rewritten before its second chunk is read', async () => {
  writeFiles(remoteFiles, { '/model': 'x'.repeat(200_000) });
  const handle = await remoteFiles.openFile('/model');
  const laterContent = Buffer.from('x'.repeat(40_000).padEnd(300_000, 'y'));
  interceptReads(({ offset }) => void (offset === 0 && handle.write(0, laterContent)));
  expect((await transferNames(workspace, 'download', ['model'])).status).toBe('failed');
});

test('continues after a silent link returns', async () => {
  writeFiles(remoteFiles, { '/a': 'text' });
  const [{ store }] = runtime.sessions.getSessions();
  let isSilent = true;
  interceptReads(() => {
    if (!isSilent) return;
    store.setState({ silentSince: Date.now() });
    throw new CodedError('timeout', 'No reply');
  });
  const transfer = transferNames(workspace, 'download', ['a']);
  await waitUntil(
    () => workspace.transferQueue.store.getState().transfers[0]?.status === 'waiting',
  );
  isSilent = false;
  store.setState({ silentSince: null });
  expect((await transfer).status).toBe('done');
});

test('holds fewer than 128 files of the device open', async () => {
  for (let index = 0; index < 600; index += 1)
    writeFiles(remoteFiles, { [`/tree/${index}`]: 'x'.repeat(40_000) });
  const createFile = localFiles.createFile.bind(localFiles);
  const counts = { open: 0, peak: 0 };
  localFiles.createFile = async (path) => {
    counts.peak = Math.max(counts.peak, (counts.open += 1));
    let closePromise;
    return {
      ...(await createFile(path)),
      close: () => (closePromise ??= Promise.resolve((counts.open -= 1))),
    };
  };
  await transferNames(workspace, 'download', ['tree']);
  expect(counts.peak).toBeLessThan(128);
});

test('restores the old file when its replacement cannot be renamed', async () => {
  writeFiles(remoteFiles, { '/a': 'new' });
  writeFiles(localFiles, { '/a': 'old' });
  const renameEntry = localFiles.renameEntry.bind(localFiles);
  localFiles.renameEntry = (source, destination) =>
    Buffer.from(localFiles.readBytes(source)).toString() === 'new'
      ? Promise.reject(new Error('I/O error'))
      : renameEntry(source, destination);
  const transfer = transferNames(workspace, 'download', ['a']);
  (await waitForConflict()).respond({ resolution: 'replace', isAppliedToAll: false });
  await transfer;
  expect(readLocalFiles()).toEqual({ '/a': 'old' });
});

test('deletes at launch the partial file of a killed app', async () => {
  const { temporaryFiles } = workspace.stagingAreas.local;
  const partialFile = temporaryFiles.reserveFile('/');
  await temporaryFiles.journalFile(partialFile);
  writeFiles(localFiles, { [partialFile.path]: 'partial' });
  await createFakeRuntime({ storage: runtime.adapters.storage, localFiles });
  await waitUntil(() => localFiles.listPaths().length === 0);
  expect(readLocalFiles()).toEqual({});
});
