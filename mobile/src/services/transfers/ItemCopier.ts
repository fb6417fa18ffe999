import { CodedError, getErrorCode } from '../../types/errors';
import type { FileEntry, FileStatus } from '../../types/files';
import type { DirectoryCache } from '../files/DirectoryCache';
import { findRealPath } from '../files/fileOperations';
import { isSameOrAncestor, joinPath } from '../files/paths';
import { StagedFile } from '../files/StagedFile';
import { DANGLING_LINK_STATUS, type ConflictResolver } from './ConflictResolver';
import { throwIfCancelled } from './copyChunks';
import type { CopyContext } from './copyContext';
import { StagedCopy } from './StagedCopy';
import type { TransferItem } from './transferTypes';

const MAX_DIRECTORY_DEPTH = 100;

export interface ItemContext extends CopyContext {
  conflicts: ConflictResolver;
  directories: DirectoryCache;
  /** Runs `step` again after each lost connection. `isRepeat` is true for those runs. */
  runStep<Result>(step: (isRepeat: boolean) => Promise<Result>): Promise<Result>;
}

/** Where an item goes. `replaced` is the file to replace or the directory to merge into. */
interface Target {
  path: string;
  replaced: FileStatus | null;
}

/** Copies one item of a transfer, and resolves its name conflicts. */
export class ItemCopier {
  private readonly sourcePath: string;

  constructor(
    private readonly context: ItemContext,
    private readonly item: TransferItem,
  ) {
    this.sourcePath = joinPath(item.sourceDirectory, item.entry.name);
  }

  /** The item's entry, with the status of the target for a symlink. */
  async resolveEntry(): Promise<FileEntry> {
    const { entry } = this.item;
    if (entry.kind !== 'symlink') return entry;
    const status = await this.context.runStep(() => this.context.source.getStatus(this.sourcePath));
    if (!status) throw new CodedError('notFound', `Symlink has no target: path=${this.sourcePath}`);
    return { ...entry, ...status };
  }

  /** Resolves with false when the user skips the file. */
  async copyFile(
    entry: FileEntry,
    onProgress: (confirmedOffset: number, size: number) => void,
  ): Promise<boolean> {
    const { staging, directories, runStep } = this.context;
    const target = await this.chooseTarget();
    if (!target) return false;

    const isReplacement = target.replaced?.kind === 'file';
    const stagedFile = new StagedFile(staging, target.path, isReplacement);
    const copy = new StagedCopy(this.context, this.sourcePath, stagedFile, onProgress);
    try {
      await runStep(() => copy.copyContents(entry.size));
      const finalTarget = await this.createTarget(target, ({ path, replaced }) =>
        replaced
          ? stagedFile.commitOver({ targetPath: path, directories })
          : stagedFile.commitAsNew(path),
      );
      return finalTarget !== null;
    } finally {
      await stagedFile.discardFile();
    }
  }

  /** Creates the directory and resolves with its items, or with null when the user skips it. */
  async copyDirectory(): Promise<TransferItem[] | null> {
    const { source, staging, directories, runStep } = this.context;
    const { ancestorRealPaths } = this.item;
    if (ancestorRealPaths.length > MAX_DIRECTORY_DEPTH) {
      throw new CodedError(
        'directoryTooDeep',
        `Directory is too deep: maxDepth=${MAX_DIRECTORY_DEPTH}`,
      );
    }
    const [realPath, entries] = await runStep(() =>
      Promise.all([this.findSourceRealPath(), source.listDirectory(this.sourcePath)]),
    );
    if (ancestorRealPaths.some((ancestorPath) => isSameOrAncestor(realPath, ancestorPath))) {
      throw new CodedError('symlinkLoop', `Symlink leads to an ancestor: path=${this.sourcePath}`);
    }

    const target = await this.createTarget(
      await this.chooseTarget(),
      async ({ path, replaced }, isRepeat) => {
        if (
          replaced ||
          (isRepeat && (await staging.fileSystem.getStatus(path))?.kind === 'directory')
        )
          return;
        await staging.fileSystem.createDirectory(path);
      },
    );
    if (!target) return null;

    const existingEntries = target.replaced
      ? await runStep(() => directories.getEntries(target.path))
      : null;
    const sharedFields = {
      sourceDirectory: this.sourcePath,
      destinationDirectory: target.path,
      ancestorRealPaths: [...ancestorRealPaths, realPath],
      existingNames: new Set(existingEntries?.keys()),
    };
    return entries.map((entry) => ({ ...sharedFields, entry }));
  }

  /** Asks the source only where a symlink can be involved. */
  private async findSourceRealPath(): Promise<string> {
    const { entry, ancestorRealPaths } = this.item;
    const parentRealPath = ancestorRealPaths.at(-1);
    return parentRealPath === undefined || entry.kind === 'symlink'
      ? this.context.source.getRealPath(this.sourcePath)
      : joinPath(parentRealPath, entry.name);
  }

  private async chooseTarget(): Promise<Target | null> {
    const { entry, destinationDirectory, existingNames } = this.item;
    const path = joinPath(destinationDirectory, entry.name);
    const existing =
      existingNames?.has(entry.name) === false ? null : await this.readDestinationStatus(path);
    return existing ? this.resolveConflict(path, existing) : { path, replaced: null };
  }

  /**
   * Runs `createEntry` at `target`. The name can turn out to be taken, by a concurrent write or on
   * a case-insensitive disk; the user then decides again.
   */
  private async createTarget(
    target: Target | null,
    createEntry: (target: Target, isRepeat: boolean) => Promise<void>,
  ): Promise<Target | null> {
    if (!target) return null;
    throwIfCancelled(this.context.signal);
    try {
      await this.context.runStep((isRepeat) => createEntry(target, isRepeat));
      return target;
    } catch (error) {
      if (getErrorCode(error) !== 'alreadyExists' || target.replaced) throw error;
      const existing = (await this.readDestinationStatus(target.path)) ?? DANGLING_LINK_STATUS;
      return this.createTarget(await this.resolveConflict(target.path, existing), createEntry);
    }
  }

  private async resolveConflict(path: string, existing: FileStatus): Promise<Target | null> {
    const { conflicts, staging, directories, runStep } = this.context;
    const { destinationDirectory } = this.item;
    const incoming = await this.resolveEntry();
    const resolution = await conflicts.resolveConflict({
      name: incoming.name,
      destinationDirectory,
      incoming,
      existing,
    });
    if (resolution === 'skip') return null;
    if (resolution === 'replace') {
      // The target of a symlink is replaced, so that the link keeps working.
      const realPath = await runStep(() => findRealPath(staging.fileSystem, path));
      return { path: realPath, replaced: existing };
    }
    const name = await runStep(() =>
      directories.reserveUnusedName(
        destinationDirectory,
        incoming.name,
        incoming.kind === 'directory',
      ),
    );
    return { path: joinPath(destinationDirectory, name), replaced: null };
  }

  private readDestinationStatus(path: string): Promise<FileStatus | null> {
    return this.context.runStep(() => this.context.staging.fileSystem.getStatus(path));
  }
}
