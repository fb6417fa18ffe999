import { CodedError, getErrorCode } from '../../types/errors';
import type { FileStatus } from '../../types/files';
import { quoteShellArgument } from '../shell/quoteShellArgument';
import { copyOverTarget } from './copyOverTarget';
import { ignoreRefusal, isChannelFailure, type RemoteFileSystem } from './createRemoteFileSystem';
import { getEntryName, getParentPath, REMOTE_HOME_PATH } from './paths';
import { StagingArea, type Replacement } from './StagingArea';
import { createTemporaryName, type TemporaryFileJournal } from './TemporaryFiles';

// Sweeps for a late file slow down from the first interval, and stop at the second until the next
// connection. That takes about an hour.
const SWEEP_INTERVAL_MS = { first: 500, last: 600_000, growthFactor: 1.2 };
const COPY_POLL_INTERVAL_MS = 500;
const MAX_COPY_POLL_COUNT = 1200;

function hasSameAttributes(first: FileStatus | null, second: FileStatus): boolean {
  return (
    first?.mode === second.mode &&
    first.owner?.uid === second.owner?.uid &&
    first.owner?.gid === second.owner?.gid
  );
}

/**
 * Stages writes to a server, where a request of an abandoned connection can run at any later time.
 * See docs/internals/files.md.
 */
export class RemoteStagingArea extends StagingArea<RemoteFileSystem> {
  /** The name that each staged file has while a command copies it over its target. */
  private readonly claimedNames = new Map<string, string>();
  private sweepTimer: ReturnType<typeof setTimeout> | undefined;
  private isDisposed = false;

  constructor(fileSystem: RemoteFileSystem, journal: TemporaryFileJournal) {
    super(fileSystem, journal);
    this.temporaryFiles.onOrphaned = () => this.scheduleSweep(SWEEP_INTERVAL_MS.first);
  }

  /** Call on each connection. */
  startSweeping(): void {
    void this.temporaryFiles.removeOrphanedFiles();
    this.scheduleSweep(SWEEP_INTERVAL_MS.first);
  }

  dispose(): void {
    this.isDisposed = true;
    clearTimeout(this.sweepTimer);
  }

  override getFallbackDirectories(): string[] {
    return [REMOTE_HOME_PATH, '/tmp'];
  }

  /** Continues in a copy, because late writes reach the old inode whatever its name. */
  override async continueFile(path: string, byteCount: number, mode: number | null) {
    const { fileSystem, temporaryFiles } = this;
    const copy = temporaryFiles.reserveFile(getParentPath(path));
    await temporaryFiles.journalFile(copy);
    const continuation = temporaryFiles.createFile(copy, async () => {
      await (await fileSystem.createFile(copy.path, mode)).close();
      if (!(await fileSystem.copyPrefix(path, copy.path, byteCount))) {
        await fileSystem.runScript(
          `head -c ${byteCount} <${quoteShellArgument(path)} >${quoteShellArgument(copy.path)}`,
        );
      }
      if ((await fileSystem.getStatus(copy.path))?.size !== byteCount)
        throw new CodedError('fileOperationFailed', `Prefix was not copied: path=${path}`);
      return { path: copy.path, handle: await fileSystem.openFile(copy.path, 'write') };
    });
    return continuation.catch(ignoreRefusal);
  }

  /** `directory/fence/..` resolves only while the fence directory exists. */
  override async runFenced<Result>(
    directory: string,
    operation: (fencedDirectory: string) => Promise<Result>,
  ): Promise<Result> {
    const { fileSystem, temporaryFiles } = this;
    await temporaryFiles.fenceLateRequests();
    const fence = temporaryFiles.reserveFile(directory, 'directory');
    await temporaryFiles.journalFile(fence);
    const creation = temporaryFiles.createFile(fence, () => fileSystem.createDirectory(fence.path));
    // A full disk refuses the directory, and must not prevent a delete.
    if ((await creation.catch(ignoreRefusal)) === null) return operation(directory);
    try {
      return await operation(`${fence.path}/..`);
    } finally {
      await temporaryFiles.discardFile(fence);
    }
  }

  override async isCommitted(stagedPath: string, targetPath: string): Promise<boolean> {
    const claimedName = this.claimedNames.get(stagedPath);
    if (!(await super.isCommitted(stagedPath, targetPath))) return false;
    if (claimedName === undefined) return true;
    const claimedPath = `${getParentPath(stagedPath)}/${claimedName}`;
    for (let pollCount = 0; await this.fileSystem.getStatus(claimedPath); pollCount += 1) {
      if (pollCount === MAX_COPY_POLL_COUNT)
        throw new CodedError('fileOperationFailed', `Copy did not end: path=${targetPath}`);
      await new Promise<void>((resolve) => setTimeout(resolve, COPY_POLL_INTERVAL_MS));
    }
    // A command that fails gives the staged file its name back.
    return super.isCommitted(stagedPath, targetPath);
  }

  /** Changes only the contents: by a rename where that keeps the rest, and else by a command. */
  override async replaceFile(replacement: Replacement): Promise<void> {
    const { stagedPath, targetPath } = replacement;
    const status = await this.fileSystem.getStatus(targetPath);
    if (!status) return this.fileSystem.renameEntry(stagedPath, targetPath);
    if (status.kind !== 'file')
      throw new CodedError('unsupportedKind', `Not a regular file: path=${targetPath}`);

    if (await this.prepareRename(replacement, status)) {
      try {
        return await super.replaceFile(replacement);
      } catch (error) {
        // A bind mount and a sticky directory refuse the rename, but allow a write.
        if (isChannelFailure(error) || getErrorCode(error) === 'notFound') throw error;
      }
    }
    const claimedName = this.claimedNames.get(stagedPath) ?? createTemporaryName();
    this.claimedNames.set(stagedPath, claimedName);
    await copyOverTarget(this.fileSystem, { ...replacement, claimedName, status });
    this.claimedNames.delete(stagedPath);
  }

  /** Gives the staged file the target's attributes. False when a rename would lose any. */
  private async prepareRename(replacement: Replacement, status: FileStatus): Promise<boolean> {
    const { stagedPath, targetPath, directories, isCopyRequired } = replacement;
    const { owner, mode } = status;
    if (isCopyRequired) return false;
    if (!owner || mode === null) return true;

    const directory = getParentPath(targetPath);
    const [entries, hasExtendedAttributes] = await Promise.all([
      directories.getEntries(directory).catch(ignoreRefusal),
      directories.hasExtendedAttributes(directory),
    ]);
    if (!entries || hasExtendedAttributes) return false;
    if ((entries.get(getEntryName(targetPath))?.linkCount ?? 1) > 1) return false;
    await this.fileSystem.setAttributes(stagedPath, owner, mode).catch(ignoreRefusal);
    return hasSameAttributes(await this.fileSystem.getStatus(stagedPath), status);
  }

  private scheduleSweep(intervalMs: number): void {
    clearTimeout(this.sweepTimer);
    const isNeeded = this.temporaryFiles.listOrphanedFiles().length > 0;
    if (!isNeeded || this.isDisposed || intervalMs > SWEEP_INTERVAL_MS.last) return;
    const timer = setTimeout(async () => {
      await this.temporaryFiles.removeOrphanedFiles();
      if (this.sweepTimer === timer)
        this.scheduleSweep(intervalMs * SWEEP_INTERVAL_MS.growthFactor);
    }, intervalMs);
    this.sweepTimer = timer;
  }
}
