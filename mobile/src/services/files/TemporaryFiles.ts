import { v4 as createUuid } from 'uuid';

import { CodedError, getErrorCode } from '../../types/errors';
import type { FileSystem } from '../../types/files';
import { isChannelFailure } from './createRemoteFileSystem';
import { getParentPath, joinPath } from './paths';

// How long an abandoned request is expected to be able to create its file. Linux stops
// retransmitting after about 15 minutes, but a hung network mount can hold a request for longer.
const ABANDONED_RETENTION_MS = 24 * 3_600_000;

export interface TemporaryFile {
  path: string;
  kind: 'file' | 'directory';
  /** Set for an old file that was moved aside: it returns there unless its replacement arrived. */
  originalPath?: string;
  /** Set when the request that creates the file got no reply, and so may still run. */
  abandonedAt?: number;
}

/** Remembers temporary files across launches, so that none is left behind. */
export interface TemporaryFileJournal {
  listFiles(): TemporaryFile[];
  /** Replaces an entry with the same path. */
  addFile(file: TemporaryFile): Promise<void>;
  removeFile(path: string): Promise<void>;
}

export function createTemporaryName(): string {
  return `.${createUuid().slice(0, 13)}.part`;
}

export function isTemporaryName(name: string): boolean {
  return /^\.[\da-f-]{13}\.part$/.test(name);
}

/** The temporary files of one file system. A path is created once and never used again. */
export class TemporaryFiles {
  /** Called when a file could not be deleted, or may still appear. */
  onOrphaned = (): void => {};
  private readonly activePaths = new Set<string>();
  /** Resolves with false when it could not reach the file system. Null when one is due. */
  private latestSweep: Promise<boolean> | null = null;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly journal: TemporaryFileJournal,
  ) {}

  /** End its use with `releasePath`, `discardFile` or `abandonFile`. */
  reserveFile(directory: string, kind: TemporaryFile['kind'] = 'file'): TemporaryFile {
    const path = joinPath(directory, createTemporaryName());
    this.activePaths.add(path);
    return { path, kind };
  }

  /** Rejects unless it is journalled, because the backup can be the only copy. */
  async reserveBackup(originalPath: string): Promise<TemporaryFile> {
    const backup = { ...this.reserveFile(getParentPath(originalPath)), originalPath };
    await this.journal.addFile(backup);
    return backup;
  }

  /** Makes `file` be deleted even if the app is killed. Costs one storage write. */
  journalFile(file: TemporaryFile): Promise<void> {
    // A full device must not block an upload.
    return this.journal.addFile(file).catch(() => {});
  }

  /** Runs the request that creates `file`, and ends the file's use if it fails. */
  async createFile<Result>(file: TemporaryFile, create: () => Promise<Result>): Promise<Result> {
    try {
      return await create();
    } catch (error) {
      await (isChannelFailure(error) ? this.abandonFile(file) : this.discardFile(file));
      throw error;
    }
  }

  async releasePath(path: string): Promise<void> {
    // A stale entry is harmless: `removeOrphanedFiles` finds no file for it.
    if (this.journal.listFiles().some((file) => file.path === path))
      await this.journal.removeFile(path).catch(() => {});
    this.activePaths.delete(path);
  }

  /** Deletes the file now, or at the next `removeOrphanedFiles`. Never rejects. */
  discardFile(file: TemporaryFile): Promise<void> {
    return this.resolveFile(file).catch(() => this.markOrphaned(file));
  }

  /** For a file that a request without a reply may create at any later time. */
  abandonFile(file: TemporaryFile): Promise<void> {
    return this.markOrphaned({ ...file, abandonedAt: Date.now() });
  }

  listOrphanedFiles(): TemporaryFile[] {
    return this.journal.listFiles().filter(({ path }) => !this.activePaths.has(path));
  }

  /** Call when the file system becomes reachable. Never rejects. */
  async removeOrphanedFiles(): Promise<void> {
    await (this.latestSweep = this.sweepFiles());
  }

  /**
   * Every late rename or remove names an orphaned file or goes through an orphaned directory, so
   * none can succeed once this resolves. Call it before putting a result in position.
   */
  async fenceLateRequests(): Promise<void> {
    if (await (this.latestSweep ??= this.sweepFiles())) return;
    this.latestSweep = null;
    throw new CodedError('connectionLost', 'Orphaned temporary files could not be removed');
  }

  private async markOrphaned(file: TemporaryFile): Promise<void> {
    await this.journalFile(file);
    this.activePaths.delete(file.path);
    this.latestSweep = null;
    this.onOrphaned();
  }

  private async sweepFiles(): Promise<boolean> {
    const files = this.listOrphanedFiles();
    let isReachable = true;
    // Directories first: while one exists, a late rename can still create a backup.
    for (const kind of ['directory', 'file']) {
      const removals = files
        .filter((file) => file.kind === kind)
        .map((file) =>
          // After a failure, the entry stays in the journal for the next sweep.
          this.resolveFile(file).catch((error) => (isReachable &&= !isChannelFailure(error))),
        );
      await Promise.all(removals);
    }
    return isReachable;
  }

  private async resolveFile(file: TemporaryFile): Promise<void> {
    const { fileSystem } = this;
    const { path, kind, originalPath, abandonedAt = -Infinity } = file;
    try {
      if (kind === 'directory') await fileSystem.removeDirectory(path);
      else if (originalPath !== undefined && !(await fileSystem.getStatus(originalPath)))
        await fileSystem.renameEntry(path, originalPath);
      else await fileSystem.removeFile(path);
    } catch (error) {
      if (getErrorCode(error) !== 'notFound') throw error;
      if (Date.now() - abandonedAt < ABANDONED_RETENTION_MS) return;
    }
    await this.releasePath(path);
  }
}
