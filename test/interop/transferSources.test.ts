import { randomBytes } from 'node:crypto';
import fs from 'node:fs';

import { startFileFixture } from '../support/startFileFixture';
import { transferNames } from '../support/transfers';
import { waitUntil } from '../support/waitUntil';

const CONTENT = randomBytes(4_000_000);

let fixture;

afterEach(() => fixture.stop());

function getPaths(direction, name) {
  const paths = [fixture.getRemotePath(name), fixture.getLocalPath(name)];
  return direction === 'download' ? paths : paths.reverse();
}

const getByteCount = () => fixture.proxy.byteCounts.toClient + fixture.proxy.byteCounts.toServer;

describe.each(['download', 'upload'])('%s', (direction) => {
  test('rejects a longer rewrite that keeps the first 64 KB', async () => {
    fixture = await startFileFixture({}, { bitsPerSecond: 40e6 });
    const [source, destination] = getPaths(direction, 'checkpoint');
    fs.writeFileSync(source, CONTENT);
    const transfer = transferNames(fixture.workspace, direction, ['checkpoint']);
    await waitUntil(() => getByteCount() > 500_000);
    fs.writeFileSync(
      source,
      Buffer.concat([CONTENT.subarray(0, 64_000), randomBytes(CONTENT.length)]),
      { flag: 'r+' },
    );
    expect((await transfer).failures).toMatchObject([{ error: { code: 'sourceChanged' } }]);
    expect(fs.existsSync(destination)).toBe(false);
  });

  test('resumes a log that grew while disconnected', async () => {
    fixture = await startFileFixture({}, { bitsPerSecond: 40e6 });
    const [source, destination] = getPaths(direction, 'log');
    fs.writeFileSync(source, CONTENT);
    fixture.proxy.cutAfterBytes(CONTENT.length * 0.8);
    const transfer = transferNames(fixture.workspace, direction, ['log']);
    await waitUntil(() => fixture.session.store.getState().status === 'disconnected');
    fs.appendFileSync(source, 'step 2\n');
    await transfer;
    expect(fs.readFileSync(destination).equals(fs.readFileSync(source))).toBe(true);
    expect(getByteCount()).toBeLessThan(CONTENT.length * 1.5);
  });

  test('stays within a server limit of 64 open files', async () => {
    fixture = await startFileFixture(
      { sftpServer: 'ulimit -n 64; /usr/lib/openssh/sftp-server' },
      { roundTripMs: 10 },
    );
    const [source] = getPaths(direction, 'tree');
    fs.mkdirSync(source);
    for (let index = 0; index < 400; index += 1) fs.writeFileSync(`${source}/${index}`, 'text');
    expect((await transferNames(fixture.workspace, direction, ['tree'])).copiedFileCount).toBe(400);
  });
});

test.each([10, 100_000])('an upload of %i bytes keeps its modification time', async (size) => {
  fixture = await startFileFixture();
  fs.writeFileSync(fixture.getLocalPath('file'), randomBytes(size));
  fs.utimesSync(fixture.getLocalPath('file'), 1_600_000_000, 1_600_000_000);
  await transferNames(fixture.workspace, 'upload', ['file']);
  expect(fs.statSync(fixture.getRemotePath('file')).mtimeMs).toBe(1_600_000_000_000);
});

test('downloads the contents of a file whose reported size is 0', async () => {
  fixture = await startFileFixture();
  fs.symlinkSync('/proc/version', fixture.getRemotePath('version'));
  await transferNames(fixture.workspace, 'download', ['version']);
  expect(fs.readFileSync(fixture.getLocalPath('version'), 'utf8')).toBe(
    fs.readFileSync('/proc/version', 'utf8'),
  );
});
