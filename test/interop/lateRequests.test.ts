import { randomBytes } from 'node:crypto';
import fs from 'node:fs';

import { deleteEntries } from '../../mobile/src/services/files/fileOperations';
import { startFileFixture } from '../support/startFileFixture';
import { transferNames } from '../support/transfers';
import { waitUntil } from '../support/waitUntil';

const CONTENT = randomBytes(3_000_000);

let fixture;

afterEach(() => fixture.stop());

/** Holds the bytes of the next call of `methodName`, and resolves with them after a reconnect. */
async function abandonRequest(methodName) {
  const { fileSystem } = fixture.staging;
  const method = fileSystem[methodName];
  const held = await new Promise((resolve) => {
    fileSystem[methodName] = (...parameters) => {
      fileSystem[methodName] = method;
      resolve(fixture.proxy.holdRequests());
      return method(...parameters);
    };
  });
  return reconnectWithout(held);
}

async function reconnectWithout(held) {
  const { session } = fixture;
  await waitUntil(() => held.getByteCount() > 0);
  held.abandonConnections();
  await waitUntil(() => session.store.getState().status === 'disconnected');
  await session.connect();
  return held;
}

function uploadContent() {
  fs.writeFileSync(fixture.getLocalPath('model'), CONTENT);
  return transferNames(fixture.workspace, 'upload', ['model']);
}

const getUploadedByteCount = () =>
  fixture.workspace.transferQueue.store.getState().transfers[0]?.copiedByteCount;
const isContentIntact = () => fs.readFileSync(fixture.getRemotePath('model')).equals(CONTENT);

test('a late open does not truncate the upload that follows it', async () => {
  fixture = await startFileFixture({}, { bitsPerSecond: 20e6 });
  const transfer = uploadContent();
  const held = await abandonRequest('createFile');
  await waitUntil(() => getUploadedByteCount() > 0);
  await held.deliverRequests();
  expect([(await transfer).status, isContentIntact()]).toEqual(['done', true]);
});

test('the file that a late open creates is removed', async () => {
  fixture = await startFileFixture();
  const [held] = await Promise.all([abandonRequest('createFile'), uploadContent()]);
  await held.deliverRequests();
  // An abandoned file stays listed until it has appeared and been removed.
  await waitUntil(() => fixture.staging.temporaryFiles.listOrphanedFiles().length === 0);
  expect(fixture.listPartialFiles()).toEqual([]);
});

test.each([
  ['copy-data', 'internal-sftp'],
  ['a command', 'internal-sftp -P copy-data'],
])('late writes do not reach a file that was resumed with %s', async (_method, sftpServer) => {
  fixture = await startFileFixture({ sftpServer }, { bitsPerSecond: 20e6 });
  const transfer = uploadContent();
  await waitUntil(() => getUploadedByteCount() > 1_500_000);
  const held = await reconnectWithout(fixture.proxy.holdRequests());
  await transfer;
  expect([isContentIntact(), fixture.proxy.byteCounts.toServer < 4_200_000]).toEqual([true, true]);

  fs.writeFileSync(fixture.getRemotePath('model'), 'newer');
  await held.deliverRequests();
  expect(fixture.readRemoteText('model')).toBe('newer');
});

test('an upload whose rename was abandoned completes once', async () => {
  fixture = await startFileFixture();
  const [held, { status }] = await Promise.all([abandonRequest('renameEntry'), uploadContent()]);
  await held.deliverRequests();
  expect([status, isContentIntact(), fixture.listPartialFiles()]).toEqual(['done', true, []]);
});

test('the late rename of a save does not undo the next save', async () => {
  fixture = await startFileFixture();
  fs.writeFileSync(fixture.getRemotePath('config'), 'old');
  const firstSave = fixture.saveText('config', 'old', 'first').catch(() => {});
  const [held] = await Promise.all([abandonRequest('overwriteAtomically'), firstSave]);
  await fixture.saveText('config', 'old', 'second');
  await held.deliverRequests();
  expect([fixture.readRemoteText('config'), fixture.listPartialFiles()]).toEqual(['second', []]);
});

test('a late rename does not move a newer file aside on a server without posix-rename', async () => {
  fixture = await startFileFixture();
  fixture.staging.fileSystem.overwriteAtomically = async () => false;
  fs.writeFileSync(fixture.getRemotePath('config'), 'old');
  const firstSave = fixture.saveText('config', 'old', 'first').catch(() => {});
  const [held] = await Promise.all([abandonRequest('renameEntry'), firstSave]);
  await fixture.saveText('config', 'old', 'second');
  await held.deliverRequests();
  expect([fixture.readRemoteText('config'), fixture.listPartialFiles()]).toEqual(['second', []]);
});

test('a late delete does not remove a newer file of that name', async () => {
  fixture = await startFileFixture();
  const { staging } = fixture;
  fs.writeFileSync(fixture.getRemotePath('config'), 'old');
  const deletion = staging.runFenced(fixture.getRemotePath(''), (directory) =>
    deleteEntries(staging.fileSystem, directory, new Set(['config'])),
  );
  const [held] = await Promise.all([abandonRequest('removeFile'), deletion.catch(() => {})]);
  await fixture.replaceFile('config', 'new');
  await held.deliverRequests();
  expect([fixture.readRemoteText('config'), fixture.listPartialFiles()]).toEqual(['new', []]);
});
