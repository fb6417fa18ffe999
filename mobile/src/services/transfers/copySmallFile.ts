import { isRemoteFileSystem } from '../files/createRemoteFileSystem';
import { runWithHandle, runWithReadHandle } from '../files/fileOperations';
import type { StagedFile } from '../files/StagedFile';
import { throwIfCancelled } from './copyChunks';
import type { CopyContext } from './copyContext';

/**
 * Copies a file of less than one chunk in two round trips. One read is atomic, so the source needs
 * no verification. Resolves with false, having written nothing, unless the file ends at `size`.
 */
export function copySmallFile(
  context: CopyContext,
  sourcePath: string,
  stagedFile: StagedFile,
  size: number,
): Promise<boolean> {
  const copyFile = isRemoteFileSystem(context.source) ? downloadFile : uploadFile;
  return copyFile(context, sourcePath, stagedFile, size);
}

async function downloadFile(
  { source, localFileQueue, requestWindow, signal }: CopyContext,
  sourcePath: string,
  stagedFile: StagedFile,
  size: number,
): Promise<boolean> {
  const data = await runWithReadHandle(source, sourcePath, (handle) =>
    requestWindow.runRequest(size, async () => {
      throwIfCancelled(signal);
      return handle.read(0, size + 1);
    }),
  );
  if (data.length !== size) return false;
  await localFileQueue.add(async () =>
    runWithHandle(await stagedFile.createFile(false), (handle) => handle.write(0, data)),
  );
  return true;
}

async function uploadFile(
  { source, localFileQueue, requestWindow, signal }: CopyContext,
  sourcePath: string,
  stagedFile: StagedFile,
  size: number,
): Promise<boolean> {
  const status = await source.getStatus(sourcePath);
  const data = await localFileQueue.add(() =>
    runWithReadHandle(source, sourcePath, (handle) => handle.read(0, size + 1)),
  );
  if (!status || data.length !== size) return false;
  await runWithHandle(await stagedFile.createFile(false), (handle) =>
    requestWindow.runRequest(size, async () => {
      throwIfCancelled(signal);
      // A server runs the requests for one handle in order, so they share a round trip.
      await Promise.all([
        handle.write(0, data),
        handle.setModifiedTime?.(status.modifiedAt),
        handle.close(),
      ]);
    }),
  );
  return true;
}
