import { v4 as createUuid } from 'uuid';

import type { FileSystem } from '../../types/files';
import { ignoreNotFound } from './fileOperations';
import { getParentPath, joinPath } from './paths';

export interface TemporaryFile {
  path: string;
  /** Set for an old file that was moved aside: it returns there unless its replacement arrived. */
  originalPath?: string;
}

/** Remembers temporary files across launches, so that none is left behind. */
export interface TemporaryFileJournal {
  listFiles(): TemporaryFile[];
  addFile(file: TemporaryFile): Promise<void>;
  removeFile(path: string): Promise<void>;
}

/** Manages the temporary files through which every write to one file system goes. */
export class StagingArea {
  private readonly activePaths = new Set<string>();

  constructor(
    readonly fileSystem: FileSystem,
    private readonly journal: TemporaryFileJournal,
  ) {}

  /** A new path beside `destinationPath`. End its use with `releasePath` or `discardFile`. */
  reservePath(destinationPath: string): string {
    const path = joinPath(getParentPath(destinationPath), `.${createUuid().slice(0, 13)}.part`);
    this.activePaths.add(path);
    return path;
  }

  /** Makes the file at `path` be deleted even if the app is killed. Costs one storage write. */
  journalPath(path: string): Promise<void> {
    // A full device must not block an upload.
    return this.journal.addFile({ path }).catch(() => {});
  }

  async releasePath(path: string): Promise<void> {
    this.activePaths.delete(path);
    // A stale entry is harmless: `removeOrphanedFiles` finds no file for it.
    await this.journal.removeFile(path).catch(() => {});
  }

  /** Deletes the file now, or at the next `removeOrphanedFiles`. Never rejects. */
  async discardFile(path: string): Promise<void> {
    try {
      await this.fileSystem.removeFile(path).catch(ignoreNotFound);
      await this.releasePath(path);
    } catch {
      this.activePaths.delete(path);
      await this.journalPath(path);
    }
  }

  /** The old file stays whole until the new one is in position. */
  async replaceFile(temporaryPath: string, destinationPath: string): Promise<void> {
    const { fileSystem } = this;
    if (await fileSystem.overwriteAtomically(temporaryPath, destinationPath)) return;

    const backup = { path: this.reservePath(destinationPath), originalPath: destinationPath };
    await this.journal.addFile(backup);
    try {
      await fileSystem.renameEntry(destinationPath, backup.path).catch(ignoreNotFound);
      await fileSystem.renameEntry(temporaryPath, destinationPath);
    } finally {
      this.activePaths.delete(backup.path);
      await this.resolveTemporaryFile(backup);
    }
  }

  /** Call when the file system becomes reachable. Never rejects. */
  async removeOrphanedFiles(): Promise<void> {
    const orphanedFiles = this.journal
      .listFiles()
      .filter(({ path }) => !this.activePaths.has(path));
    await Promise.all(orphanedFiles.map((file) => this.resolveTemporaryFile(file)));
  }

  private async resolveTemporaryFile({ path, originalPath }: TemporaryFile): Promise<void> {
    const { fileSystem } = this;
    try {
      const isRestored =
        originalPath !== undefined && (await fileSystem.getStatus(originalPath)) === null;
      await (
        isRestored ? fileSystem.renameEntry(path, originalPath) : fileSystem.removeFile(path)
      ).catch(ignoreNotFound);
      await this.releasePath(path);
    } catch {
      // The entry stays in the journal for the next attempt.
    }
  }
}
