import { Directory, File, Paths } from 'expo-file-system';

import { createExpoFileSystem } from './createExpoFileSystem';

// The library's real JavaScript runs on the in-memory native mock that it ships.
let fileSystem;
let rootCount = 0;

beforeEach(() => {
  rootCount += 1;
  fileSystem = createExpoFileSystem(new Directory(Paths.document, `root-${rootCount}`));
});
afterEach(() => jest.restoreAllMocks());

async function writeFile(path, bytes) {
  const handle = await fileSystem.createFile(path, null);
  await handle.write(0, Uint8Array.from(bytes));
  await handle.close();
}

test('reads at an offset', async () => {
  await writeFile('/a', [1, 2, 3, 4]);
  expect([...(await (await fileSystem.openFile('/a', 'read')).read(2, 9))]).toEqual([3, 4]);
});

test('keeps existing bytes when a file is opened to resume', async () => {
  await writeFile('/a', [1, 2]);
  await (await fileSystem.openFile('/a', 'write')).write(2, Uint8Array.of(3));
  expect([...(await (await fileSystem.openFile('/a', 'read')).read(0, 9))]).toEqual([1, 2, 3]);
});

test.each(['a b', '50%', 'a#b?c', '[x]|y', 'line\nbreak', '🚀'])(
  'lists the name %j unchanged',
  async (name) => {
    await writeFile(`/${name}`, [1]);
    expect(await fileSystem.listDirectory('/')).toMatchObject([{ name, kind: 'file', size: 1 }]);
  },
);

test('never renames over an existing file', async () => {
  await writeFile('/a', [1]);
  await writeFile('/b', [2]);
  await expect(fileSystem.renameEntry('/a', '/b')).rejects.toMatchObject({ code: 'alreadyExists' });
});

test('returns null for the status of a missing path', async () => {
  expect(await fileSystem.getStatus('/missing')).toBeNull();
});

test.each([
  'write failed: ENOSPC (No space left on device)',
  'The file couldn’t be saved because there isn’t enough space.',
])('converts "%s" to diskFull', async (message) => {
  jest.spyOn(File.prototype, 'open').mockImplementation(() => {
    throw new Error(message);
  });
  await expect(writeFile('/a', [1])).rejects.toMatchObject({ code: 'diskFull' });
});
