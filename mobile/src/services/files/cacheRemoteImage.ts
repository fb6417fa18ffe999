import { v4 as createUuid } from 'uuid';

import type { FileSystem } from '../../types/files';
import { copyChunks } from '../transfers/copyChunks';
import { RequestWindow } from '../transfers/RequestWindow';
import { deleteEntries, runWithHandle } from './fileOperations';
import { getExtension, joinPath } from './paths';

/** A larger image is not previewed. */
export const MAX_IMAGE_BYTES = 25_000_000;

interface CacheRequest {
  source: FileSystem;
  cache: FileSystem;
  path: string;
  size: number;
  signal: AbortSignal;
}

export async function clearCache(cache: FileSystem): Promise<void> {
  const entries = await cache.listDirectory('/');
  await deleteEntries(cache, '/', new Set(entries.map(({ name }) => name)));
}

/** Streams an image into `cache`, and resolves with its path there. */
export async function cacheRemoteImage({
  source,
  cache,
  path,
  size,
  signal,
}: CacheRequest): Promise<string> {
  const cachePath = joinPath('/', createUuid() + getExtension(path));
  await runWithHandle(await source.openFile(path, 'read'), async (sourceHandle) =>
    runWithHandle(await cache.createFile(cachePath, null), (destination) =>
      copyChunks({
        source: sourceHandle,
        destination,
        startOffset: 0,
        endOffset: size,
        requestWindow: new RequestWindow(),
        signal,
        onProgress: () => {},
      }),
    ),
  );
  return cachePath;
}
