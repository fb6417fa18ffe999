import { createStore } from 'zustand/vanilla';

import type { FileAdapters, FileSide } from '../../types/files';
import type { StagingArea } from '../files/StagingArea';
import type { ServerSession } from '../sessions/ServerSession';
import { ConflictResolver, type ConflictPrompter } from './ConflictResolver';
import { createStepRunner, isReachable } from './createStepRunner';
import { RequestWindow } from './RequestWindow';
import { Transfer } from './Transfer';
import { isTransferActive, type TransferProgress, type TransferRequest } from './transferTypes';

// Progress reaches React at this rate, whatever the number of chunks.
const PROGRESS_INTERVAL_MS = 250;

interface TransferQueueOptions extends Pick<FileAdapters, 'createSha256'> {
  session: ServerSession;
  stagingAreas: Record<FileSide, StagingArea>;
  requestConflictAnswer: ConflictPrompter;
  onFinished(progress: TransferProgress): void;
}

/** The transfers of one session. They run whichever screen is open. */
export class TransferQueue {
  readonly store = createStore<{ transfers: TransferProgress[] }>(() => ({ transfers: [] }));
  private readonly entries = new Map<
    number,
    { transfer: Transfer; abortController: AbortController }
  >();
  private readonly requestWindow = new RequestWindow();
  private readonly detachFromSession: () => void;
  private progressTimer: ReturnType<typeof setInterval> | undefined;
  private transferCount = 0;

  constructor(private readonly options: TransferQueueOptions) {
    this.detachFromSession = options.session.onConnected(() => this.requestWindow.resetEstimate());
  }

  /** Resolves when the transfer has finished, failed or been cancelled. */
  startTransfer(request: TransferRequest): Promise<TransferProgress> {
    const { session, stagingAreas, requestConflictAnswer, createSha256 } = this.options;
    const { remote, local } = stagingAreas;
    const [source, staging] = request.direction === 'download' ? [remote, local] : [local, remote];
    const abortController = new AbortController();
    const { signal } = abortController;
    if (this.progressTimer === undefined) this.requestWindow.resetEstimate();

    this.transferCount += 1;
    const transfer = new Transfer(this.transferCount, request, {
      source: request.source ?? source.fileSystem,
      staging,
      localFileQueue: local.openFileQueue,
      createSha256,
      signal,
      requestWindow: this.requestWindow,
      conflicts: new ConflictResolver(requestConflictAnswer, signal),
      runStep: createStepRunner(session, signal),
    });
    this.entries.set(transfer.id, { transfer, abortController });
    return this.trackRun(transfer, transfer.copySelection());
  }

  cancelTransfer(transferId: number): void {
    this.entries.get(transferId)?.abortController.abort();
    this.publishProgress();
  }

  cancelActiveTransfers(): void {
    for (const { id } of this.store.getState().transfers.filter(isTransferActive))
      this.cancelTransfer(id);
  }

  /** Copies the failed items again, or restarts a cancelled transfer. */
  async retryTransfer(transferId: number): Promise<void> {
    const entry = this.entries.get(transferId);
    if (!entry || isTransferActive(this.getProgress(entry.transfer))) return;
    if (entry.abortController.signal.aborted) {
      this.entries.delete(transferId);
      await this.startTransfer({ ...entry.transfer.request, existingNames: undefined });
    } else {
      await this.trackRun(entry.transfer, entry.transfer.retryFailures());
    }
  }

  /** A failed transfer stays, with its Retry, until `dismissTransfer`. */
  clearFinishedTransfers(): void {
    for (const { id, status } of this.store.getState().transfers) {
      if (status === 'done' || status === 'cancelled') this.entries.delete(id);
    }
    this.publishProgress();
  }

  dismissTransfer(transferId: number): void {
    const entry = this.entries.get(transferId);
    if (entry && !isTransferActive(this.getProgress(entry.transfer)))
      this.entries.delete(transferId);
    this.publishProgress();
  }

  dispose(): void {
    this.detachFromSession();
    this.cancelActiveTransfers();
    clearInterval(this.progressTimer);
  }

  private async trackRun(transfer: Transfer, run: Promise<void>): Promise<TransferProgress> {
    let lastSampleTime = performance.now();
    this.progressTimer ??= setInterval(() => {
      const elapsedMs = performance.now() - lastSampleTime;
      lastSampleTime += elapsedMs;
      this.entries.forEach((entry) => entry.transfer.sampleSpeed(elapsedMs));
      this.publishProgress();
    }, PROGRESS_INTERVAL_MS);
    this.publishProgress();

    await run;
    this.publishProgress();
    if (!this.store.getState().transfers.some(isTransferActive)) {
      clearInterval(this.progressTimer);
      this.progressTimer = undefined;
    }
    const progress = this.getProgress(transfer);
    this.options.onFinished(progress);
    return progress;
  }

  private getProgress(transfer: Transfer): TransferProgress {
    return transfer.getProgress(isReachable(this.options.session));
  }

  private publishProgress(): void {
    this.store.setState({
      transfers: [...this.entries.values()].map(({ transfer }) => this.getProgress(transfer)),
    });
  }
}
