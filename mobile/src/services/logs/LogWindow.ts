import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';
import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import type { LogReader } from './logTypes';
import { splitLogRows, type LogRow, type LogSlice } from './splitLogRows';

const PAGE_BYTES = 64 * 1024;
// Splitting this much into rows takes about 15 ms without a JIT.
const MAX_WINDOW_BYTES = 512 * 1024;
// Redraws can fill a page with one row. A step then reads on, up to half the window.
const MAX_PAGES_PER_STEP = 4;
export const MIN_STEP_ROW_COUNT = 60;
// Read again with each new part, to notice that the file was replaced.
const OVERLAP_BYTES = 256;

export interface LogWindowState {
  /** Null until the first read. */
  rows: LogRow[] | null;
  /** Null while only the recent lines of a container or pane have been read. */
  size: number | null;
  hasEarlier: boolean;
  hasLater: boolean;
  /** True while the view stays at the end and takes new output. */
  isFollowing: boolean;
  /** The offset to scroll to, or null for the end. `count` increases with each jump. */
  jump: { offset: number | null; count: number };
  isLoading: boolean;
  error: unknown;
}

const getEndOffset = ({ offset, data }: LogSlice) => offset + data.length;

/** The part of a log that is in memory. Its methods run in order and never reject. */
export class LogWindow {
  readonly store = createStore<LogWindowState>(() => ({
    rows: null,
    size: null,
    hasEarlier: false,
    hasLater: false,
    isFollowing: false,
    jump: { offset: null, count: 0 },
    isLoading: false,
    error: null,
  }));
  private slice: LogSlice = { offset: 0, data: new Uint8Array(), isAtEnd: true };
  private readonly queue = new PQueue({ concurrency: 1 });

  constructor(private readonly reader: LogReader) {}

  showEnd(): Promise<void> {
    return this.runStep(async () => {
      await this.readEnd();
      this.setJump(null);
    });
  }

  showOffset(offset: number): Promise<void> {
    return this.runStep(async () => {
      const { size } = this.store.getState();
      const isLoaded =
        size !== null &&
        offset >= this.slice.offset + OVERLAP_BYTES &&
        offset < getEndOffset(this.slice) - OVERLAP_BYTES;
      if (!isLoaded) await this.readAround(offset, await this.reader.getSize());
      this.setJump(offset);
    });
  }

  loadEarlier(): Promise<void> {
    return this.runExtension(async ({ size, hasEarlier }) => {
      if (!hasEarlier) return;
      this.setFollowing(false);
      if (size !== null) return this.setSlice(await this.extendBackward(this.slice), size);
      const fullSize = await this.reader.getSize();
      const offset = Math.max(0, fullSize - this.slice.data.length);
      await this.readAround(offset, fullSize);
      this.setJump(offset);
    });
  }

  loadLater(): Promise<void> {
    return this.runExtension(async ({ size, hasLater }) => {
      if (hasLater) this.setSlice(await this.extendForward(this.slice, MAX_WINDOW_BYTES / 2), size);
    });
  }

  /** Call at intervals. Does nothing unless the view is following and idle. */
  async readNewOutput(): Promise<void> {
    if (!this.store.getState().isFollowing || this.queue.pending > 0) return;
    await this.queue.add(() =>
      this.catchError(() => (this.reader.readRecent ? this.readEnd() : this.appendOutput())),
    );
  }

  /** Jumps to an offset that is loaded, or to the end while following. */
  restorePosition(offset: number | null): void {
    this.setJump(this.store.getState().isFollowing ? null : offset);
  }

  setFollowing(isFollowing: boolean): void {
    const state = this.store.getState();
    if (isFollowing !== state.isFollowing && !(isFollowing && state.hasLater))
      this.store.setState({ isFollowing });
  }

  private async readEnd(): Promise<void> {
    if (this.reader.readRecent) {
      const { data, hasEarlier } = await this.reader.readRecent();
      const { rows, size } = this.store.getState();
      if (rows && size === null && equalBytes(data, this.slice.data)) return;
      return this.setSlice({ offset: 0, data, isAtEnd: true }, null, hasEarlier);
    }
    const size = await this.reader.getSize();
    this.setSlice(
      await this.extendBackward({ offset: size, data: new Uint8Array(), isAtEnd: true }),
      size,
    );
  }

  private async appendOutput(): Promise<void> {
    const size = await this.reader.getSize();
    const endOffset = getEndOffset(this.slice);
    if (size === endOffset) return;
    if (size < endOffset || size > endOffset + PAGE_BYTES) return this.readEnd();
    const overlap = this.slice.data.subarray(-OVERLAP_BYTES);
    const data = await this.reader.readRange(
      endOffset - overlap.length,
      size - endOffset + overlap.length,
    );
    if (!equalBytes(data.subarray(0, overlap.length), overlap)) return this.readEnd();
    this.setSlice(appendData(this.slice, data.subarray(overlap.length), true), size);
  }

  private async readAround(offset: number, size: number): Promise<void> {
    const startOffset = Math.max(0, offset - PAGE_BYTES / 2);
    const emptySlice = { offset: startOffset, data: new Uint8Array(), isAtEnd: false };
    this.setSlice(await this.extendForward(emptySlice, PAGE_BYTES), size);
  }

  private async extendForward(slice: LogSlice, length: number): Promise<LogSlice> {
    const data = await this.reader.readRange(getEndOffset(slice), length);
    return appendData(slice, data, data.length < length);
  }

  private async extendBackward(initialSlice: LogSlice): Promise<LogSlice> {
    let slice = initialSlice;
    const targetRowCount = splitLogRows(slice).length + MIN_STEP_ROW_COUNT;
    for (let pageCount = 0; pageCount < MAX_PAGES_PER_STEP && slice.offset > 0; pageCount += 1) {
      const offset = Math.max(0, slice.offset - PAGE_BYTES);
      const data = concatBytes(
        await this.reader.readRange(offset, slice.offset - offset),
        slice.data,
      );
      slice = { ...slice, offset, data };
      if (splitLogRows(slice).length >= targetRowCount) break;
    }
    const data = slice.data.subarray(0, MAX_WINDOW_BYTES);
    return {
      offset: slice.offset,
      data,
      isAtEnd: slice.isAtEnd && data.length === slice.data.length,
    };
  }

  private setSlice(slice: LogSlice, size: number | null, hasEarlier = slice.offset > 0): void {
    this.slice = slice;
    this.store.setState({
      rows: splitLogRows(slice),
      size: size === null ? null : Math.max(size, getEndOffset(slice)),
      hasEarlier,
      hasLater: !slice.isAtEnd,
    });
  }

  private setJump(offset: number | null): void {
    this.store.setState(({ jump }) => ({
      jump: { offset, count: jump.count + 1 },
      isFollowing: offset === null,
    }));
  }

  /** A list reports its edge many times, so an extension is dropped while another step runs. */
  private async runExtension(extend: (state: LogWindowState) => Promise<void>): Promise<void> {
    if (!this.store.getState().isLoading) await this.runStep(() => extend(this.store.getState()));
  }

  private async runStep(step: () => Promise<void>): Promise<void> {
    this.store.setState({ isLoading: true });
    await this.queue.add(async () => {
      await this.catchError(step);
      this.store.setState({ isLoading: this.queue.size > 0 });
    });
  }

  private async catchError(step: () => Promise<void>): Promise<void> {
    try {
      await step();
      if (this.store.getState().error !== null) this.store.setState({ error: null });
    } catch (error) {
      this.store.setState({ error });
    }
  }
}

function appendData(slice: LogSlice, addedData: Uint8Array, isAtEnd: boolean): LogSlice {
  const data = concatBytes(slice.data, addedData).subarray(-MAX_WINDOW_BYTES);
  return { offset: getEndOffset(slice) + addedData.length - data.length, data, isAtEnd };
}
