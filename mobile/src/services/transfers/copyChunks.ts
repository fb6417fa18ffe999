import { CodedError } from '../../types/errors';
import type { FileHandle } from '../../types/files';
import { readRange } from '../files/fileOperations';
import { CHUNK_SIZE, type RequestWindow } from './RequestWindow';

export interface CopyOptions {
  source: FileHandle;
  destination: FileHandle;
  startOffset: number;
  endOffset: number;
  requestWindow: RequestWindow;
  signal: AbortSignal;
  /** Every byte before `confirmedOffset` has been written. */
  onProgress(confirmedOffset: number): void;
}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new CodedError('cancelled', 'Transfer was cancelled');
}

/** Copies a byte range with many chunks in flight. Settles only when none is pending. */
export async function copyChunks(options: CopyOptions): Promise<void> {
  const { source, destination, endOffset, requestWindow, signal } = options;
  const errors: unknown[] = [];

  async function copyChunk(offset: number, length: number): Promise<boolean> {
    const startTime = performance.now();
    try {
      const data = await readRange(source, offset, length);
      if (data.length < length)
        throw new CodedError('sourceChanged', `Source ended early: offset=${offset + data.length}`);
      await destination.write(offset, data);
      requestWindow.releaseBytes(length, performance.now() - startTime);
      return true;
    } catch (error) {
      errors.push(error);
      requestWindow.releaseBytes(length, null);
      return false;
    }
  }

  // Replies can arrive out of order, so progress follows a chain in offset order.
  let isPrefixWritten = Promise.resolve(true);
  for (
    let offset = options.startOffset;
    offset < endOffset && errors.length === 0 && !signal.aborted;
    offset += CHUNK_SIZE
  ) {
    const length = Math.min(CHUNK_SIZE, endOffset - offset);
    await requestWindow.reserveBytes(length);
    isPrefixWritten = Promise.all([isPrefixWritten, copyChunk(offset, length)]).then(
      ([isPreviousWritten, isWritten]) => {
        if (isPreviousWritten && isWritten) options.onProgress(offset + length);
        return isPreviousWritten && isWritten;
      },
    );
  }
  await isPrefixWritten;
  throwIfCancelled(signal);
  if (errors.length > 0) throw errors[0];
}
