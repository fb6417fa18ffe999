import { CodedError } from '../../types/errors';
import type { FileHandle, FileStatus } from '../../types/files';
import { isRemoteFileSystem } from '../files/createRemoteFileSystem';
import { readRange, runWithHandle, runWithReadHandle } from '../files/fileOperations';
import type { StagedFile } from '../files/StagedFile';
import { copyChunks, throwIfCancelled } from './copyChunks';
import type { CopyContext } from './copyContext';
import { copySmallFile } from './copySmallFile';
import { hashPrefix } from './hashPrefix';
import { CHUNK_SIZE } from './RequestWindow';

/** From this size a file is journalled, and competes with few others for the link. */
export const LARGE_FILE_SIZE = 1024 * 1024;

// SFTP times are whole seconds, so a write within the second of the last one leaves no trace.
const TIMESTAMP_RESOLUTION_MS = 1000;
// Short enough to compare in JavaScript.
const SAMPLE_SIZE = 4096;

/** From the middle, because two versions of a checkpoint can share their header and index. */
function readSample(handle: FileHandle, size: number): Promise<Uint8Array> {
  return readRange(handle, Math.floor(size / 2), SAMPLE_SIZE);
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

  /** `size` is from a listing, and may be out of date. */
  async copyContents(size: number): Promise<void> {
    const { context, sourcePath, stagedFile } = this;
    if (size < CHUNK_SIZE && this.version === null) {
      const isCopied = await copySmallFile(context, sourcePath, stagedFile, size);
      if (isCopied) return this.onProgress(size, size);
    }
    await context.localFileQueue.add(() => this.copyInChunks());
  }

  private async copyInChunks(): Promise<void> {
    const { source, signal } = this.context;
    throwIfCancelled(signal);
    if (this.confirmedOffset > 0 && !(await this.isStagedPrefixCurrent())) this.confirmedOffset = 0;
    const statusPromise = this.readSourceStatus();
    // Sent together with the open request, whose error is reported instead.
    statusPromise.catch(() => {});

    const sample = await runWithReadHandle(source, this.sourcePath, async (sourceHandle) => {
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

      const samplePromise = readSample(sourceHandle, status.size);
      // A failure to read also fails the copy below.
      samplePromise.catch(() => {});
      const destination =
        continuedHandle ?? (await this.stagedFile.createFile(status.size >= LARGE_FILE_SIZE));
      let finishPromise: Promise<unknown> | undefined;
      const finishFile = () =>
        (finishPromise ??= Promise.all([
          destination.setModifiedTime?.(status.modifiedAt),
          destination.close(),
        ]));
      await runWithHandle(destination, async () => {
        if (status.size < CHUNK_SIZE) await this.copyToEnd(sourceHandle, destination);
        // Finishing behind the last write saves a round trip. Its failure is awaited below.
        else
          await this.copyRange(
            sourceHandle,
            destination,
            status.size,
            () => void finishFile().catch(() => {}),
          );
        await finishFile();
      });
      return samplePromise;
    });
    if (this.confirmedOffset >= CHUNK_SIZE && !(await this.isStagedPrefixCurrent(sample)))
      throw new CodedError('sourceChanged', `Source was rewritten: path=${this.sourcePath}`);
  }

  private copyRange(
    source: FileHandle,
    destination: FileHandle,
    endOffset: number,
    onAllSent: () => void,
  ): Promise<void> {
    return copyChunks({
      ...this.context,
      source,
      destination,
      startOffset: this.confirmedOffset,
      endOffset,
      onAllSent,
      onProgress: (confirmedOffset) => {
        this.confirmedOffset = confirmedOffset;
        this.onProgress(confirmedOffset, endOffset);
      },
    });
  }

  /** For a file whose size says nothing about its contents, as in /proc and /sys. */
  private async copyToEnd(source: FileHandle, destination: FileHandle): Promise<void> {
    for (;;) {
      throwIfCancelled(this.context.signal);
      const data = await source.read(this.confirmedOffset, CHUNK_SIZE);
      if (data.length === 0) return;
      await destination.write(this.confirmedOffset, data);
      this.confirmedOffset += data.length;
      this.onProgress(this.confirmedOffset, this.confirmedOffset);
    }
  }

  /**
   * True when the source is unchanged, or still starts with every byte that was copied.
   * `initialSample` exposes a rewrite so early that the copy is a truncated new version.
   */
  private async isStagedPrefixCurrent(initialSample?: Uint8Array): Promise<boolean> {
    const { context, confirmedOffset } = this;
    const status = await context.source.getStatus(this.sourcePath);
    if (!status) return false;
    if (this.isSameVersion(status) && (status.size === 0 || !this.version?.isAmbiguous))
      return true;
    if (status.size < confirmedOffset) return false;
    if (initialSample) {
      const sample = await runWithReadHandle(context.source, this.sourcePath, (handle) =>
        readSample(handle, this.version?.size ?? 0),
      );
      if (initialSample.some((byte, index) => byte !== sample[index])) return false;
    }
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
}
