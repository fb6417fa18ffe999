import PQueue from 'p-queue';

import type { FileHandle, FileSystem } from '../../types/files';
import { isChannelFailure } from './createRemoteFileSystem';
import type { DirectoryCache } from './DirectoryCache';
import { ignoreNotFound } from './fileOperations';
import { getEntryName, getParentPath, joinPath } from './paths';
import { TemporaryFiles, type TemporaryFileJournal } from './TemporaryFiles';

// iOS can allow a process as few as 256 descriptors, which sockets and the database share.
const MAX_OPEN_FILE_COUNT = 96;

export interface Replacement {
  /** The new contents. The file is gone afterwards, unless the replacement fails. */
  stagedPath: string;
  /** A real path, so that a symlink to it keeps working. */
  targetPath: string;
  directories: DirectoryCache;
  /** Rules out a rename: the staged file is outside a read-only directory, or has other links. */
  isCopyRequired?: boolean;
  /** What the target held when it was last read. */
  expectedContent?: string;
}

/** Stages every write to the device's files. `RemoteStagingArea` extends it for a server. */
export class StagingArea<Files extends FileSystem = FileSystem> {
  readonly temporaryFiles: TemporaryFiles;
  /** Each task may hold one file of the device open. */
  readonly openFileQueue = new PQueue({ concurrency: MAX_OPEN_FILE_COUNT });

  constructor(
    readonly fileSystem: Files,
    journal: TemporaryFileJournal,
  ) {
    this.temporaryFiles = new TemporaryFiles(fileSystem, journal);
  }

  /** Where a replacement is staged when its own directory is read-only. */
  getFallbackDirectories(): string[] {
    return [];
  }

  /** Reopens an interrupted file, possibly at a new path. Null when it has to start again. */
  async continueFile(
    path: string,
    _byteCount: number,
    _mode: number | null,
  ): Promise<{ path: string; handle: FileHandle } | null> {
    return { path, handle: await this.fileSystem.openFile(path, 'write') };
  }

  /** Runs `operation` on a path to `directory` that a request cannot use after it has settled. */
  runFenced<Result>(
    directory: string,
    operation: (fencedDirectory: string) => Promise<Result>,
  ): Promise<Result> {
    return operation(directory);
  }

  /** Whether an interrupted rename or replacement took effect after all. */
  async isCommitted(stagedPath: string, targetPath: string): Promise<boolean> {
    const { fileSystem } = this;
    return !(await fileSystem.getStatus(stagedPath)) && !!(await fileSystem.getStatus(targetPath));
  }

  /** The old file stays whole until the new one is in position. */
  async replaceFile({ stagedPath, targetPath }: Replacement): Promise<void> {
    const { fileSystem, temporaryFiles } = this;
    if (await fileSystem.overwriteAtomically(stagedPath, targetPath)) return;

    const directory = getParentPath(targetPath);
    const backup = await temporaryFiles.reserveBackup(targetPath);
    try {
      await this.runFenced(directory, (fencedDirectory) =>
        fileSystem
          .renameEntry(joinPath(fencedDirectory, getEntryName(targetPath)), backup.path)
          .catch(ignoreNotFound),
      );
      await fileSystem.renameEntry(stagedPath, targetPath);
    } catch (error) {
      await (isChannelFailure(error)
        ? temporaryFiles.abandonFile(backup)
        : temporaryFiles.discardFile(backup));
      throw error;
    }
    await temporaryFiles.discardFile(backup);
  }
}
