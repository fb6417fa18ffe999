import PQueue from 'p-queue';

import { getErrorCode } from '../../types/errors';
import type { FileEntry, FileHandle, FileSystem } from '../../types/files';
import { joinPath } from './paths';

// Enough requests in flight to hide the round trip.
const DELETE_CONCURRENCY = 64;

/** For `promise.catch`, where a missing path is the intended result. */
export function ignoreNotFound(error: unknown): void {
  if (getErrorCode(error) !== 'notFound') throw error;
}

/** Returns fewer than `length` bytes only at the end of the file. */
export async function readRange(
  handle: FileHandle,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  let part = await handle.read(offset, length);
  if (part.length === length) return part;
  const data = new Uint8Array(length);
  let byteCount = 0;
  while (part.length > 0) {
    data.set(part, byteCount);
    byteCount += part.length;
    if (byteCount === length) break;
    part = await handle.read(offset + byteCount, length - byteCount);
  }
  return data.subarray(0, byteCount);
}

/** Closes the handle after `operation`. A failure to close never hides the operation's error. */
export async function runWithHandle<Result>(
  handle: FileHandle,
  operation: (handle: FileHandle) => Promise<Result>,
): Promise<Result> {
  const result = await operation(handle).catch(async (error: unknown) => {
    await handle.close().catch(() => {});
    throw error;
  });
  await handle.close();
  return result;
}

/** Does not wait for the close, which cannot lose anything and would cost a round trip. */
export async function runWithReadHandle<Result>(
  fileSystem: FileSystem,
  path: string,
  operation: (handle: FileHandle) => Promise<Result>,
): Promise<Result> {
  const handle = await fileSystem.openFile(path, 'read');
  try {
    return await operation(handle);
  } finally {
    handle.close().catch(() => {});
  }
}

/** Resolves symlinks. Returns `path` itself when nothing exists there. */
export async function findRealPath(fileSystem: FileSystem, path: string): Promise<string> {
  return (await fileSystem.getRealPath(path).catch(ignoreNotFound)) ?? path;
}

/** Deletes `names` and their contents. A symlink is removed and never followed. */
export async function deleteEntries(
  fileSystem: FileSystem,
  directoryPath: string,
  names: ReadonlySet<string>,
  onDeleted: () => void = () => {},
): Promise<void> {
  const queue = new PQueue({ concurrency: DELETE_CONCURRENCY });

  async function deleteEntry(parentPath: string, { name, kind }: FileEntry): Promise<void> {
    const path = joinPath(parentPath, name);
    if (kind === 'directory') {
      await deleteAll(path, await queue.add(() => fileSystem.listDirectory(path)));
      await queue.add(() => fileSystem.removeDirectory(path));
    } else {
      await queue.add(() => fileSystem.removeFile(path)).catch(ignoreNotFound);
    }
    onDeleted();
  }

  async function deleteAll(parentPath: string, entries: FileEntry[]): Promise<void> {
    const errors: unknown[] = [];
    // In batches, so that a huge directory does not create all of its promises at once.
    for (let index = 0; index < entries.length; index += 4 * DELETE_CONCURRENCY) {
      const batch = entries.slice(index, index + 4 * DELETE_CONCURRENCY);
      await Promise.all(
        batch.map((entry) => deleteEntry(parentPath, entry).catch((error) => errors.push(error))),
      );
    }
    if (errors.length > 0) throw errors[0];
  }

  // Listed again: a directory on screen may have been replaced by a symlink since.
  const entries = await fileSystem.listDirectory(directoryPath);
  await deleteAll(
    directoryPath,
    entries.filter(({ name }) => names.has(name)),
  );
}
