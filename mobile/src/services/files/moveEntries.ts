import { getErrorCode } from '../../types/errors';
import type { FileEntry } from '../../types/files';
import { DANGLING_LINK_STATUS, type ConflictResolver } from '../transfers/ConflictResolver';
import { DirectoryCache } from './DirectoryCache';
import { findRealPath } from './fileOperations';
import { joinPath } from './paths';
import type { StagingArea } from './StagingArea';

export interface MoveResult {
  skippedCount: number;
  failures: { name: string; error: unknown }[];
}

interface MoveRequest {
  sourceDirectory: string;
  names: ReadonlySet<string>;
  destinationDirectory: string;
}

/** Moves entries within one file system. A conflict or a failure does not stop the others. */
export async function moveEntries(
  staging: StagingArea,
  conflicts: ConflictResolver,
  request: MoveRequest,
): Promise<MoveResult> {
  const { fileSystem } = staging;
  const directories = new DirectoryCache(fileSystem);
  const result: MoveResult = { skippedCount: 0, failures: [] };

  async function moveAll(source: string, entries: FileEntry[], destination: string): Promise<void> {
    for (const entry of entries) {
      await moveEntry(joinPath(source, entry.name), entry, destination).catch((error: unknown) =>
        result.failures.push({ name: entry.name, error }),
      );
    }
  }

  async function moveEntry(path: string, entry: FileEntry, destination: string): Promise<void> {
    const { name } = entry;
    const targetPath = joinPath(destination, name);
    try {
      return await fileSystem.renameEntry(path, targetPath);
    } catch (error) {
      if (getErrorCode(error) !== 'alreadyExists') throw error;
    }
    const resolution = await conflicts.resolveConflict({
      name,
      destinationDirectory: destination,
      incoming: entry,
      existing: (await fileSystem.getStatus(targetPath)) ?? DANGLING_LINK_STATUS,
    });
    const isDirectory = entry.kind === 'directory';
    if (resolution === 'skip') {
      result.skippedCount += 1;
    } else if (resolution === 'keepBoth') {
      const unusedName = await directories.reserveUnusedName(destination, name, isDirectory);
      await fileSystem.renameEntry(path, joinPath(destination, unusedName));
    } else {
      const realTargetPath = await findRealPath(fileSystem, targetPath);
      // The target is a link to the entry itself, which replacing it would destroy.
      if (realTargetPath === (await fileSystem.getRealPath(path))) result.skippedCount += 1;
      else if (isDirectory) await mergeDirectory(path, targetPath);
      else
        await staging.replaceFile({
          stagedPath: path,
          targetPath: realTargetPath,
          directories,
          isCopyRequired: (entry.linkCount ?? 1) > 1,
        });
    }
  }

  async function mergeDirectory(path: string, targetPath: string): Promise<void> {
    await moveAll(path, await fileSystem.listDirectory(path), targetPath);
    if ((await fileSystem.listDirectory(path)).length === 0) await fileSystem.removeDirectory(path);
  }

  // Listed again, because the panel shows a symlink with the status of its target.
  const entries = await fileSystem.listDirectory(request.sourceDirectory);
  const selectedEntries = entries.filter(({ name }) => request.names.has(name));
  await staging.runFenced(request.sourceDirectory, (fencedDirectory) =>
    moveAll(fencedDirectory, selectedEntries, request.destinationDirectory),
  );
  return result;
}
