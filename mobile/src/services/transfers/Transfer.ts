import PQueue from 'p-queue';

import { CodedError, getErrorCode } from '../../types/errors';
import type { FileEntry } from '../../types/files';
import { DirectoryCache } from '../files/DirectoryCache';
import { formatCount } from '../formatValues';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { throwIfCancelled } from './copyChunks';
import { ItemCopier, type ItemContext } from './ItemCopier';
import { LARGE_FILE_SIZE } from './StagedCopy';
import type { TransferItem, TransferProgress, TransferRequest } from './transferTypes';

// A small file costs round trips, not bandwidth, so many are in flight: one for this many bytes of
// the request window, which keeps their requests from flooding a slow link.
const SCALED_QUEUES = [
  { name: 'directory', windowBytesPerTask: 1024, maxConcurrency: 128 },
  { name: 'smallFile', windowBytesPerTask: 512, maxConcurrency: 1000 },
] as const;
// Large files go two at a time, so that each is usable as early as possible.
const LARGE_FILE_CONCURRENCY = 2;
const ITEMS_PER_STEP = 1000;
// Weight of the newest speed sample.
const SPEED_SMOOTHING = 0.25;

/** One download or upload of a selection. A failed item does not stop the others. */
export class Transfer {
  private readonly queues = {
    directory: new PQueue(),
    smallFile: new PQueue(),
    largeFile: new PQueue({ concurrency: LARGE_FILE_CONCURRENCY }),
  };
  private readonly counts = {
    fileCount: 0,
    copiedFileCount: 0,
    skippedCount: 0,
    byteCount: 0,
    copiedByteCount: 0,
  };
  private readonly failures: { item: TransferItem; error: unknown }[] = [];
  private directories: DirectoryCache;
  private isRunning = true;
  private unsampledByteCount = 0;
  private bytesPerSecond: number | null = null;

  constructor(
    readonly id: number,
    readonly request: TransferRequest,
    private readonly context: Omit<ItemContext, 'directories'>,
  ) {
    this.directories = new DirectoryCache(context.staging.fileSystem);
    this.scaleConcurrency();
  }

  /** Never rejects. */
  copySelection(): Promise<void> {
    const { entries, direction, ...sharedFields } = this.request;
    return this.runItems(
      entries.map((entry) => ({ ...sharedFields, entry, ancestorRealPaths: [] })),
    );
  }

  retryFailures(): Promise<void> {
    this.directories = new DirectoryCache(this.context.staging.fileSystem);
    return this.runItems(
      this.failures.splice(0).map(({ item }) => ({ ...item, existingNames: undefined })),
    );
  }

  sampleSpeed(elapsedMs: number): void {
    const sample = (this.unsampledByteCount * 1000) / elapsedMs;
    this.unsampledByteCount = 0;
    if (this.bytesPerSecond !== null)
      this.bytesPerSecond += (sample - this.bytesPerSecond) * SPEED_SMOOTHING;
    else if (sample > 0) this.bytesPerSecond = sample;
  }

  getProgress(isConnected: boolean): TransferProgress {
    const { direction, entries, destinationDirectory } = this.request;
    return {
      ...this.counts,
      id: this.id,
      direction,
      destinationDirectory,
      title:
        entries.length === 1 && entries[0] ? entries[0].name : formatCount(entries.length, 'item'),
      status: this.getStatus(isConnected),
      bytesPerSecond: this.bytesPerSecond,
      failures: this.failures.map(({ item, error }) => ({ name: item.entry.name, error })),
    };
  }

  private getStatus(isConnected: boolean): TransferProgress['status'] {
    if (this.context.signal.aborted) return this.isRunning ? 'cancelling' : 'cancelled';
    if (this.isRunning) return isConnected ? 'running' : 'waiting';
    return this.failures.length > 0 ? 'failed' : 'done';
  }

  private async runItems(items: TransferItem[]): Promise<void> {
    this.isRunning = true;
    await this.copyItems(items);
    this.isRunning = false;
  }

  private async copyItems(items: TransferItem[]): Promise<void> {
    const copies = [];
    for (const item of items) {
      const recordFailure = (error: unknown) => {
        if (getErrorCode(error) !== 'cancelled') this.failures.push({ item, error });
      };
      if (copies.push(this.copyItem(item).catch(recordFailure)) % ITEMS_PER_STEP === 0)
        await yieldToEventLoop();
    }
    await Promise.all(copies);
  }

  private async copyItem(item: TransferItem): Promise<void> {
    const copier = new ItemCopier({ ...this.context, directories: this.directories }, item);
    const entry = await copier.resolveEntry();
    if (entry.kind === 'file') return this.copyFile(copier, entry);
    if (entry.kind !== 'directory')
      throw new CodedError('unsupportedKind', `Not a regular file: name=${entry.name}`);

    const childItems = await this.enqueueTask('directory', () => copier.copyDirectory());
    if (childItems) await this.copyItems(childItems);
    else this.counts.skippedCount += 1;
  }

  private async copyFile(copier: ItemCopier, entry: FileEntry): Promise<void> {
    const { counts } = this;
    const counted = { size: 0, offset: 0 };
    const updateCounts = (offset: number, size: number) => {
      counts.byteCount += size - counted.size;
      counts.copiedByteCount += offset - counted.offset;
      this.unsampledByteCount += Math.max(0, offset - counted.offset);
      Object.assign(counted, { size, offset });
      this.scaleConcurrency();
    };
    counts.fileCount += 1;
    updateCounts(0, entry.size);

    let isCopied = false;
    try {
      const queueName = entry.size >= LARGE_FILE_SIZE ? 'largeFile' : 'smallFile';
      isCopied = await this.enqueueTask(queueName, () => copier.copyFile(entry, updateCounts));
      counts[isCopied ? 'copiedFileCount' : 'skippedCount'] += 1;
    } finally {
      if (!isCopied) {
        counts.fileCount -= 1;
        updateCounts(0, 0);
      }
    }
  }

  private scaleConcurrency(): void {
    for (const { name, windowBytesPerTask, maxConcurrency } of SCALED_QUEUES) {
      const taskCount = Math.ceil(this.context.requestWindow.size / windowBytesPerTask);
      const concurrency = Math.min(maxConcurrency, taskCount);
      if (concurrency !== this.queues[name].concurrency)
        this.queues[name].concurrency = concurrency;
    }
  }

  private enqueueTask<Result>(
    queueName: keyof Transfer['queues'],
    task: () => Promise<Result>,
  ): Promise<Result> {
    return this.queues[queueName].add(async () => {
      throwIfCancelled(this.context.signal);
      return task();
    });
  }
}
