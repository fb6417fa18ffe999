import { CodedError, getErrorCode } from '../../types/errors';
import type { FileEntry, FileStatus } from '../../types/files';
import { findUnusedName } from '../files/fileOperations';
import { isSameOrAncestor, joinPath } from '../files/paths';
import type { ConflictResolver } from './ConflictResolver';
import { throwIfCancelled } from './copyChunks';
import { StagedCopy, type CopyContext } from './StagedCopy';
import type { TransferItem } from './transferTypes';

const MAX_DIRECTORY_DEPTH = 100;

// What a dangling symlink at the destination is shown as.
const LINK_STATUS: FileStatus = { kind: 'symlink', size: 0, modifiedAt: 0, mode: null };

export interface ItemContext extends CopyContext {
  conflicts: ConflictResolver;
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
  async copyFile(onProgress: (confirmedOffset: number, size: number) => void): Promise<boolean> {
    const { staging, runStep } = this.context;
    const target = await this.chooseTarget();
    if (!target) return false;

    const copy = new StagedCopy(this.context, this.sourcePath, target.path, onProgress);
    try {
      await runStep(() => copy.copyContents(target.replaced?.mode ?? null));
      const finalTarget = await this.createTarget(target, async ({ path, replaced }, isRepeat) => {
        // The rename may have succeeded just before the connection was lost.
        if (isRepeat && (await staging.fileSystem.getStatus(copy.temporaryPath)) === null) {
          if (await staging.fileSystem.getStatus(path)) return;
        }
        if (replaced) await staging.replaceFile(copy.temporaryPath, path);
        else await staging.fileSystem.renameEntry(copy.temporaryPath, path);
      });
      await (finalTarget
        ? staging.releasePath(copy.temporaryPath)
        : staging.discardFile(copy.temporaryPath));
      return finalTarget !== null;
    } catch (error) {
      await staging.discardFile(copy.temporaryPath);
      throw error;
    }
  }

  /** Creates the directory and resolves with its items, or with null when the user skips it. */
  async copyDirectory(): Promise<TransferItem[] | null> {
    const { source, staging, runStep } = this.context;
    const { ancestorRealPaths } = this.item;
    if (ancestorRealPaths.length > MAX_DIRECTORY_DEPTH) {
      throw new CodedError(
        'directoryTooDeep',
        `Directory is too deep: maxDepth=${MAX_DIRECTORY_DEPTH}`,
      );
    }
    const realPath = await runStep(() => source.getRealPath(this.sourcePath));
    if (ancestorRealPaths.some((ancestorPath) => isSameOrAncestor(realPath, ancestorPath))) {
      throw new CodedError('symlinkLoop', `Symlink leads to an ancestor: path=${this.sourcePath}`);
    }
    const entries = await runStep(() => source.listDirectory(this.sourcePath));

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
      ? await runStep(() => staging.fileSystem.listDirectory(target.path))
      : [];
    const sharedFields = {
      sourceDirectory: this.sourcePath,
      destinationDirectory: target.path,
      ancestorRealPaths: [...ancestorRealPaths, realPath],
      existingNames: new Set(existingEntries.map(({ name }) => name)),
    };
    return entries.map((entry) => ({ ...sharedFields, entry }));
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
      const existing = (await this.readDestinationStatus(target.path)) ?? LINK_STATUS;
      return this.createTarget(await this.resolveConflict(target.path, existing), createEntry);
    }
  }

  private async resolveConflict(path: string, existing: FileStatus): Promise<Target | null> {
    const { conflicts, staging, runStep } = this.context;
    const { destinationDirectory } = this.item;
    const incoming = await this.resolveEntry();
    const resolution = await conflicts.resolveConflict({
      name: incoming.name,
      destinationDirectory,
      incoming,
      existing,
    });
    if (resolution === 'skip') return null;
    if (resolution === 'replace') return { path, replaced: existing };
    const name = await runStep(() =>
      findUnusedName(
        staging.fileSystem,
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
