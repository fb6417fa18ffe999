import { getErrorCode } from '../../types/errors';
import { isRemoteFileSystem } from './createRemoteFileSystem';
import { deleteByCommand } from './entryCommands';
import { deleteEntries } from './fileOperations';
import type { StagingArea } from './StagingArea';

/** Deletes entry by entry. A command removes what is left because its name is not UTF-8. */
export function deletePanelEntries(
  staging: StagingArea,
  directory: string,
  names: string[],
  onDeleted?: () => void,
): Promise<void> {
  const { fileSystem } = staging;
  return staging.runFenced(directory, async (fencedDirectory) => {
    try {
      await deleteEntries(fileSystem, fencedDirectory, new Set(names), onDeleted);
    } catch (error) {
      if (getErrorCode(error) !== 'nameNotUtf8' || !isRemoteFileSystem(fileSystem)) throw error;
      await deleteByCommand(fileSystem, fencedDirectory, names);
    }
  });
}
