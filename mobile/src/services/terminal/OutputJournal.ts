import type { TerminalSize } from '../../types/ssh';
import { DEFAULT_MODES, type TerminalModes } from './terminalModes';

// Holds 10,000 lines of 200 bytes, the whole scrollback.
export const MAX_JOURNAL_LENGTH = 2 * 1024 * 1024;
// Small packets are merged up to this length, which keeps the segment count low.
const SEGMENT_LENGTH = 16 * 1024;

/** A position in the output stream, and the terminal's modes there. */
export interface StreamPosition {
  offset: number;
  modes: TerminalModes;
}

export interface Snapshot extends StreamPosition {
  /** Escape sequences that redraw the screen and the scrollback. */
  content: string;
  /** A screen from the server, which comes before `content`. */
  captureBase64?: string;
  size: TerminalSize;
}

export interface JournalSlice {
  binaryText: string;
  /** The pty's size when this was printed. */
  size: TerminalSize;
  end: StreamPosition;
}

/** What a new page needs to show a pane: the last snapshot, and a bounded log of later output. */
export class OutputJournal {
  snapshot: Snapshot;
  /** Past `snapshot.offset` when output was discarded to respect the limit. */
  start: StreamPosition = { offset: 0, modes: DEFAULT_MODES };
  endOffset = 0;
  private readonly segments: JournalSlice[] = [];

  constructor(size: TerminalSize) {
    this.snapshot = { ...this.start, content: '', size };
  }

  /** `modes` is the state after `binaryText`. */
  appendOutput(binaryText: string, size: TerminalSize, modes: TerminalModes): void {
    this.endOffset += binaryText.length;
    const end = { offset: this.endOffset, modes };
    const lastSegment = this.segments.at(-1);
    if (lastSegment?.size === size && lastSegment.binaryText.length < SEGMENT_LENGTH) {
      lastSegment.binaryText += binaryText;
      lastSegment.end = end;
    } else {
      this.segments.push({ binaryText, size, end });
    }
    this.discardSegments(this.endOffset - MAX_JOURNAL_LENGTH);
  }

  /** Whole segments from `offset`, printed at one size, until `targetLength` is reached. */
  readSlice(offset: number, targetLength: number): JournalSlice | undefined {
    let slice: JournalSlice | undefined;
    for (const { binaryText, size, end } of this.segments) {
      if (end.offset <= offset) continue;
      if (slice && (slice.size !== size || slice.binaryText.length >= targetLength)) break;
      slice = {
        binaryText: (slice?.binaryText ?? '') + binaryText.slice(offset - end.offset),
        size,
        end,
      };
    }
    return slice;
  }

  saveSnapshot(snapshot: Snapshot): void {
    this.snapshot = snapshot;
    this.discardSegments(snapshot.offset);
  }

  private discardSegments(endOffset: number): void {
    for (
      let [segment] = this.segments;
      segment && segment.end.offset <= endOffset;
      [segment] = this.segments
    ) {
      this.start = segment.end;
      this.segments.shift();
    }
  }
}
