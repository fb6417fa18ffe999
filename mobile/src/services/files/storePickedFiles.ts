import type { FileSystem, PickedFile } from '../../types/files';
import { DirectoryCache } from './DirectoryCache';
import { joinPath } from './paths';

/** Moves `files` into `directory`. A name that is taken gets a number. */
export async function storePickedFiles(
  fileSystem: FileSystem,
  directory: string,
  files: PickedFile[],
): Promise<void> {
  for (const { name, moveTo } of files) {
    const isNameUsed = (await fileSystem.getStatus(joinPath(directory, name))) !== null;
    const unusedName = isNameUsed
      ? await new DirectoryCache(fileSystem).reserveUnusedName(directory, name, false)
      : name;
    await moveTo(joinPath(directory, unusedName));
  }
}
