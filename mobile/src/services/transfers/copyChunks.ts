import { CodedError } from '../../types/errors';
import type { FileHandle } from '../../types/files';
import { readRange } from '../files/fileOperations';
import type { RequestWindow } from './RequestWindow';

export interface CopyOptions {
  source: FileHandle;
  destination: FileHandle;
  startOffset: number;
  endOffset: number;
  requestWindow: RequestWindow;
  signal: AbortSignal;
  /** Every byte before `confirmedOffset` has been written. */
  onProgress(confirmedOffset: number): void;
  /** Every write has been sent, so a request on `destination` runs after them all. */
  onAllSent?(): void;
}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new CodedError('cancelled', 'Transfer was cancelled');
}

/** Copies a byte range with many chunks in flight. Settles only when none is pending. */
export async function copyChunks(options: CopyOptions): Promise<void> {
  const { source, destination, endOffset, requestWindow, signal } = options;
  const errors: unknown[] = [];
  let unsentByteCount = endOffset - options.startOffset;

  async function copyChunk(offset: number, length: number): Promise<void> {
    throwIfCancelled(signal);
    const data = await readRange(source, offset, length);
    if (data.length < length)
      throw new CodedError('sourceChanged', `Source ended early: offset=${offset + data.length}`);
    const write = destination.write(offset, data);
    unsentByteCount -= length;
    if (unsentByteCount === 0) options.onAllSent?.();
    await write;
  }

  // Replies can arrive out of order, so progress follows a chain in offset order.
  let isPrefixWritten = Promise.resolve(true);
  let nextOffset = options.startOffset;
  while (nextOffset < endOffset && errors.length === 0 && !signal.aborted) {
    const offset = nextOffset;
    const length = Math.min(requestWindow.getChunkSize(), endOffset - offset);
    nextOffset += length;
    await new Promise<void>((onStart) => {
      const request = requestWindow.runRequest(length, () => {
        onStart();
        return copyChunk(offset, length);
      });
      const isChunkWritten = request.then(
        () => true,
        (error: unknown) => {
          errors.push(error);
          return false;
        },
      );
      isPrefixWritten = Promise.all([isPrefixWritten, isChunkWritten]).then((results) => {
        if (results.includes(false)) return false;
        options.onProgress(offset + length);
        return true;
      });
    });
  }
  await isPrefixWritten;
  throwIfCancelled(signal);
  if (errors.length > 0) throw errors[0];
}
