import type PQueue from 'p-queue';

import { CodedError } from '../../types/errors';
import type { FileAdapters, FileHandle, FileStatus, FileSystem } from '../../types/files';
import { isRemoteFileSystem } from '../files/createRemoteFileSystem';
import { runWithHandle, runWithReadHandle } from '../files/fileOperations';
import type { StagedFile } from '../files/StagedFile';
import type { StagingArea } from '../files/StagingArea';
import { copyChunks, throwIfCancelled } from './copyChunks';
import { hashPrefix } from './hashPrefix';
import { CHUNK_SIZE, type RequestWindow } from './RequestWindow';

/** From this size a file is journalled, and competes with few others for the link. */
export const LARGE_FILE_SIZE = 1024 * 1024;

// SFTP times are whole seconds, so a write within the second of the last one leaves no trace.
const TIMESTAMP_RESOLUTION_MS = 1000;

export interface CopyContext extends Pick<FileAdapters, 'createSha256'> {
  source: FileSystem;
  staging: StagingArea;
  /** Limits the open files of the device, which is one side of every copy. */
  localFileQueue: PQueue;
  requestWindow: RequestWindow;
  signal: AbortSignal;
}

/** Copies one file into a `StagedFile`. After an interruption, `copyContents` continues. */
export class StagedCopy {
  /** The source's status when the staged bytes were read. */
  private version: (FileStatus & { isAmbiguous: boolean }) | null = null;
  private confirmedOffset = 0;

  constructor(
    private readonly context: CopyContext,
    private readonly sourcePath: string,
    private readonly stagedFile: StagedFile,
    private readonly onProgress: (confirmedOffset: number, size: number) => void,
  ) {}

  /** `listedStatus` may be out of date. */
  async copyContents(listedStatus: FileStatus): Promise<void> {
    const { source, localFileQueue } = this.context;
    if (listedStatus.size < CHUNK_SIZE && this.version === null) {
      const isCopied = await (isRemoteFileSystem(source)
        ? this.downloadSmallFile(listedStatus.size)
        : this.uploadSmallFile());
      if (isCopied) return;
    }
    await localFileQueue.add(() => this.copyInChunks());
  }

  /** One read is atomic, so it needs no status. False when the file does not end at `size`. */
  private async downloadSmallFile(size: number): Promise<boolean> {
    const { source, localFileQueue, requestWindow } = this.context;
    const data = await runWithReadHandle(source, this.sourcePath, (handle) =>
      requestWindow.runRequest(size, () => this.readUnlessCancelled(handle, 0, size + 1)),
    );
    if (data.length !== size) return false;
    await localFileQueue.add(async () =>
      runWithHandle(await this.stagedFile.createFile(false), (handle) => handle.write(0, data)),
    );
    this.onProgress(size, size);
    return true;
  }

  private async uploadSmallFile(): Promise<boolean> {
    const { source, localFileQueue, requestWindow, signal } = this.context;
    const { size, modifiedAt } = await this.readSourceStatus();
    if (size >= CHUNK_SIZE) return false;
    const data = await localFileQueue.add(() =>
      runWithReadHandle(source, this.sourcePath, (handle) => handle.read(0, size + 1)),
    );
    if (data.length !== size) return false;
    await runWithHandle(await this.stagedFile.createFile(false), (handle) =>
      requestWindow.runRequest(size, async () => {
        throwIfCancelled(signal);
        // A server runs the requests for one handle in order, so they share a round trip.
        await Promise.all([
          handle.write(0, data),
          handle.setModifiedTime?.(modifiedAt),
          handle.close(),
        ]);
      }),
    );
    this.onProgress(size, size);
    return true;
  }

  private async copyInChunks(): Promise<void> {
    const { source, signal } = this.context;
    throwIfCancelled(signal);
    if (this.confirmedOffset > 0 && !(await this.isStagedPrefixCurrent())) this.confirmedOffset = 0;
    const statusPromise = this.readSourceStatus();
    // Sent together with the open request, whose error is reported instead.
    statusPromise.catch(() => {});

    await runWithReadHandle(source, this.sourcePath, async (sourceHandle) => {
      const status = await statusPromise;
      const continuedHandle =
        this.confirmedOffset > 0 ? await this.stagedFile.continueFile(this.confirmedOffset) : null;
      if (!continuedHandle) this.confirmedOffset = 0;
      const isRecent = Math.abs(Date.now() - status.modifiedAt) < TIMESTAMP_RESOLUTION_MS;
      const isContinuedAfterChange = continuedHandle !== null && !this.isSameVersion(status);
      this.version = {
        ...status,
        isAmbiguous: (isRecent && isRemoteFileSystem(source)) || isContinuedAfterChange,
      };
      this.onProgress(this.confirmedOffset, status.size);

      const destination =
        continuedHandle ?? (await this.stagedFile.createFile(status.size >= LARGE_FILE_SIZE));
      await runWithHandle(destination, async () => {
        if (status.size < CHUNK_SIZE) await this.copyToEnd(sourceHandle, destination);
        else await this.copyRange(sourceHandle, destination, status.size);
        await Promise.all([destination.setModifiedTime?.(status.modifiedAt), destination.close()]);
      });
    });
    if (this.confirmedOffset >= CHUNK_SIZE && !(await this.isStagedPrefixCurrent()))
      throw new CodedError('sourceChanged', `Source was rewritten: path=${this.sourcePath}`);
  }

  private copyRange(source: FileHandle, destination: FileHandle, endOffset: number): Promise<void> {
    return copyChunks({
      ...this.context,
      source,
      destination,
      startOffset: this.confirmedOffset,
      endOffset,
      onProgress: (confirmedOffset) => {
        this.confirmedOffset = confirmedOffset;
        this.onProgress(confirmedOffset, endOffset);
      },
    });
  }

  /** For a file whose size says nothing about its contents, as in /proc and /sys. */
  private async copyToEnd(source: FileHandle, destination: FileHandle): Promise<void> {
    for (;;) {
      const data = await this.readUnlessCancelled(source, this.confirmedOffset, CHUNK_SIZE);
      if (data.length === 0) return;
      await destination.write(this.confirmedOffset, data);
      this.confirmedOffset += data.length;
      this.onProgress(this.confirmedOffset, this.confirmedOffset);
    }
  }

  /** True when the source is unchanged, or still starts with every byte that was copied. */
  private async isStagedPrefixCurrent(): Promise<boolean> {
    const { context, confirmedOffset } = this;
    const status = await context.source.getStatus(this.sourcePath);
    if (!status) return false;
    if (this.isSameVersion(status) && (status.size === 0 || !this.version?.isAmbiguous))
      return true;
    if (status.size < confirmedOffset) return false;
    if (!(await context.staging.fileSystem.getStatus(this.stagedFile.path))) return false;
    const [sourceDigest, stagedDigest] = await Promise.all([
      hashPrefix(context, context.source, this.sourcePath, confirmedOffset),
      hashPrefix(context, context.staging.fileSystem, this.stagedFile.path, confirmedOffset),
    ]);
    return sourceDigest === stagedDigest;
  }

  private isSameVersion({ size, modifiedAt }: FileStatus): boolean {
    return size === this.version?.size && modifiedAt === this.version.modifiedAt;
  }

  private async readSourceStatus(): Promise<FileStatus> {
    const status = await this.context.source.getStatus(this.sourcePath);
    if (!status) throw new CodedError('notFound', `Source does not exist: path=${this.sourcePath}`);
    return status;
  }

  private async readUnlessCancelled(handle: FileHandle, offset: number, length: number) {
    throwIfCancelled(this.context.signal);
    return handle.read(offset, length);
  }
}
