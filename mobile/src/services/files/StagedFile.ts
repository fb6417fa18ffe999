import { CodedError, getErrorCode } from '../../types/errors';
import type { FileHandle } from '../../types/files';
import { getParentPath } from './paths';
import type { Replacement, StagingArea } from './StagingArea';
import type { TemporaryFile } from './TemporaryFiles';

// A replacement is unreadable to others until it gets the attributes of its target.
const PRIVATE_MODE = 0o600;

/** The temporary file that becomes one destination file. Each attempt has its own path. */
export class StagedFile {
  private file: TemporaryFile | null = null;
  private isCommitAttempted = false;
  private readonly directory: string;
  private readonly mode: number | null;

  constructor(
    private readonly staging: StagingArea,
    destinationPath: string,
    private readonly isReplacement: boolean,
  ) {
    this.directory = getParentPath(destinationPath);
    this.mode = isReplacement ? PRIVATE_MODE : null;
  }

  get path(): string {
    if (!this.file) throw new CodedError('notFound', `No staged file: directory=${this.directory}`);
    return this.file.path;
  }

  /** Starts an empty file. With `isJournalled`, it is deleted even if the app is killed. */
  async createFile(isJournalled: boolean): Promise<FileHandle> {
    await this.discardFile();
    const fallbackDirectories = this.isReplacement ? this.staging.getFallbackDirectories() : [];
    return this.createInFirstWritable(this.directory, fallbackDirectories, isJournalled);
  }

  /** Keeps the first `byteCount` bytes. Null when they are no longer available. */
  async continueFile(byteCount: number): Promise<FileHandle | null> {
    const status = await this.staging.fileSystem.getStatus(this.path);
    if (!status || status.size < byteCount) return null;
    const continuation = await this.staging.continueFile(this.path, byteCount, this.mode);
    if (continuation && continuation.path !== this.path) {
      await this.discardFile();
      this.file = { path: continuation.path, kind: 'file' };
    }
    return continuation?.handle ?? null;
  }

  /** Never overwrites: rejects with `alreadyExists`. */
  commitAsNew(targetPath: string): Promise<void> {
    return this.commitFile(targetPath, () =>
      this.staging.fileSystem.renameEntry(this.path, targetPath),
    );
  }

  commitOver(replacement: Omit<Replacement, 'stagedPath' | 'isCopyRequired'>): Promise<void> {
    return this.commitFile(replacement.targetPath, async () => {
      await this.staging.temporaryFiles.journalFile({ path: this.path, kind: 'file' });
      await this.staging.replaceFile({
        ...replacement,
        stagedPath: this.path,
        isCopyRequired: getParentPath(this.path) !== this.directory,
      });
    });
  }

  /** Does nothing after a commit. Never rejects. */
  async discardFile(): Promise<void> {
    const { file } = this;
    this.file = null;
    if (file) await this.staging.temporaryFiles.discardFile(file);
  }

  /** Can be repeated after an interruption, whose request may have run or may still run. */
  private async commitFile(targetPath: string, commit: () => Promise<void>): Promise<void> {
    const { staging, path, isCommitAttempted: isRepeat } = this;
    const isCommitted = async () => isRepeat && staging.isCommitted(path, targetPath);
    await staging.temporaryFiles.fenceLateRequests();
    this.isCommitAttempted = true;
    if (!(await isCommitted())) {
      await commit().catch(async (error: unknown) => {
        if (!(await isCommitted())) throw error;
      });
    }
    this.file = null;
    await staging.temporaryFiles.releasePath(path);
  }

  private async createInFirstWritable(
    directory: string,
    [nextDirectory, ...laterDirectories]: string[],
    isJournalled: boolean,
  ): Promise<FileHandle> {
    const { fileSystem, temporaryFiles } = this.staging;
    const file = temporaryFiles.reserveFile(directory);
    if (isJournalled) await temporaryFiles.journalFile(file);
    try {
      const handle = await temporaryFiles.createFile(file, () =>
        fileSystem.createFile(file.path, this.mode),
      );
      this.file = file;
      return handle;
    } catch (error) {
      // SFTP reports a read-only mount as a general failure.
      const isRefused = ['permissionDenied', 'fileOperationFailed'].includes(getErrorCode(error));
      if (!isRefused || nextDirectory === undefined) throw error;
      return this.createInFirstWritable(nextDirectory, laterDirectories, isJournalled);
    }
  }
}
