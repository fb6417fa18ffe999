import { MemoryFileSystem } from '../../../../dev/MemoryFileSystem';
import { StagingArea } from './StagingArea';
import { MAX_TEXT_BYTES, readTextFile, saveTextFile } from './textFiles';

const journal = { listFiles: () => [], addFile: async () => {}, removeFile: async () => {} };

function createFileSystem(content) {
  const fileSystem = new MemoryFileSystem();
  fileSystem.writeBytes('/file', Buffer.from(content));
  return fileSystem;
}

test('returns null for a file above the size limit', async () => {
  expect(await readTextFile(createFileSystem('x'.repeat(MAX_TEXT_BYTES + 1)), '/file')).toBeNull();
});

test('returns null for a binary file', async () => {
  expect(await readTextFile(createFileSystem([65, 0, 66]), '/file')).toBeNull();
});

test.each([
  ['Latin-1 text', [0x63, 0x61, 0x66, 0xe9]],
  ['mixed line ends', 'a\r\nb\n'],
])('does not allow editing %s', async (_name, content) => {
  expect((await readTextFile(createFileSystem(content), '/file')).readOnlyReason).not.toBeNull();
});

test('keeps the byte order mark and CRLF line ends on save', async () => {
  const originalContent = '\uFEFFa\r\n';
  const fileSystem = createFileSystem(originalContent);
  await saveTextFile(new StagingArea(fileSystem, journal), '/file', {
    text: 'a\nb\n',
    originalContent,
    isForced: false,
  });
  expect(Buffer.from(fileSystem.readBytes('/file'))).toEqual(Buffer.from('\uFEFFa\r\nb\r\n'));
});

test('refuses to save over a changed file', async () => {
  const staging = new StagingArea(createFileSystem('theirs'), journal);
  const saving = saveTextFile(staging, '/file', {
    text: 'mine',
    originalContent: 'before',
    isForced: false,
  });
  await expect(saving).rejects.toMatchObject({ code: 'fileChanged' });
});
