import { MemoryFileSystem } from '../../../../dev/MemoryFileSystem';
import { waitUntil } from '../../../../test/support/waitUntil';
import { IMAGE_CACHE_LIMITS, ImageCache } from './ImageCache';

let source;
let cacheFiles;
let cache;

beforeEach(() => {
  source = new MemoryFileSystem();
  cacheFiles = new MemoryFileSystem();
  cache = new ImageCache(source, cacheFiles);
});

/** The cache counts the listed `size`, so the file itself can be small. */
function retainImage(path, size = 1) {
  source.writeBytes(path, Uint8Array.of(1));
  return cache.retainImage({ path, size, modifiedAt: 0 });
}

test('drops the least recently shown image above the byte limit', async () => {
  for (const path of ['/a.png', '/b.gif', '/c.bmp']) {
    const { uri, release } = retainImage(path, IMAGE_CACHE_LIMITS.byteCount / 2);
    await uri;
    release();
  }
  await waitUntil(() => cacheFiles.listPaths().length === 2);
  expect(
    cacheFiles
      .listPaths()
      .map((path) => path.slice(-3))
      .sort(),
  ).toEqual(['bmp', 'gif']);
});

test('cancels a download that nobody awaits', async () => {
  const { uri, release } = retainImage('/a.png');
  release();
  await expect(uri).rejects.toMatchObject({ code: 'cancelled' });
});

test('downloads an image once for two users', () => {
  expect(retainImage('/a.png').uri).toBe(retainImage('/a.png').uri);
});
