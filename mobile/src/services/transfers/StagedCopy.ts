import { CodedError } from '../../types/errors';
import type { FileHandle, FileStatus, FileSystem } from '../../types/files';
import { readRange, runWithHandle } from '../files/fileOperations';
import type { StagingArea } from '../files/StagingArea';
import { copyChunks } from './copyChunks';
import { CHUNK_SIZE, type RequestWindow } from './RequestWindow';

/** From this size a file is journalled, and competes with few others for the link. */
export const LARGE_FILE_SIZE = 1024 * 1024;

export interface CopyContext {
  source: FileSystem;
  staging: StagingArea;
  requestWindow: RequestWindow;
  signal: AbortSignal;
}

function isSameVersion(first: FileStatus | null, second: FileStatus | null): boolean {
  return first !== null && first.size === second?.size && first.modifiedAt === second.modifiedAt;
}

/** Copies one file to a temporary path. After an interruption, `copyContents` continues. */
export class StagedCopy {
  readonly temporaryPath: string;
  private sourceStatus: FileStatus | null = null;
  private confirmedOffset = 0;

  constructor(
    private readonly context: CopyContext,
    private readonly sourcePath: string,
    destinationPath: string,
    private readonly onProgress: (confirmedOffset: number, size: number) => void,
  ) {
    this.temporaryPath = context.staging.reservePath(destinationPath);
  }

  /** `mode` is given to the new file. */
  async copyContents(mode: number | null): Promise<void> {
    const { source, staging, requestWindow, signal } = this.context;
    const statusPromise = source.getStatus(this.sourcePath);
    // Sent together with the open request, whose error is reported instead.
    statusPromise.catch(() => {});

    await runWithHandle(await source.openFile(this.sourcePath, 'read'), async (sourceHandle) => {
      const status = await statusPromise;
      if (!status)
        throw new CodedError('notFound', `Source does not exist: path=${this.sourcePath}`);
      if (!(await this.canResume(status))) this.confirmedOffset = 0;
      this.sourceStatus = status;
      this.onProgress(this.confirmedOffset, status.size);
      if (status.size >= LARGE_FILE_SIZE) await staging.journalPath(this.temporaryPath);

      const destinationHandle = await (this.confirmedOffset > 0
        ? staging.fileSystem.openFile(this.temporaryPath, 'write')
        : staging.fileSystem.createFile(this.temporaryPath, mode));
      await runWithHandle(destinationHandle, (destination) =>
        copyChunks({
          source: sourceHandle,
          destination,
          startOffset: this.confirmedOffset,
          endOffset: status.size,
          requestWindow,
          signal,
          onProgress: (confirmedOffset) => {
            this.confirmedOffset = confirmedOffset;
            this.onProgress(confirmedOffset, status.size);
          },
        }),
      );
      // One read is atomic, so only a longer file can hold a mix of two versions.
      if (status.size > CHUNK_SIZE) await this.verifySource(sourceHandle, status);
    });
  }

  private async canResume(status: FileStatus): Promise<boolean> {
    if (this.confirmedOffset === 0 || !isSameVersion(this.sourceStatus, status)) return false;
    const partialStatus = await this.context.staging.fileSystem.getStatus(this.temporaryPath);
    return partialStatus !== null && partialStatus.size >= this.confirmedOffset;
  }

  /** Accepts an unchanged source, or one that has only grown, as a log does. */
  private async verifySource(sourceHandle: FileHandle, initialStatus: FileStatus): Promise<void> {
    const { source, staging } = this.context;
    const status = await source.getStatus(this.sourcePath);
    if (isSameVersion(status, initialStatus)) return;
    if (status && status.size > initialStatus.size) {
      const copyHandle = await staging.fileSystem.openFile(this.temporaryPath, 'read');
      const copiedStart = await runWithHandle(copyHandle, (handle) =>
        readRange(handle, 0, CHUNK_SIZE),
      );
      const currentStart = await readRange(sourceHandle, 0, CHUNK_SIZE);
      if (copiedStart.every((byte, index) => byte === currentStart[index])) return;
    }
    throw new CodedError(
      'sourceChanged',
      `Source changed during the transfer: path=${this.sourcePath}`,
    );
  }
}
