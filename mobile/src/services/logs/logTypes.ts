export interface LogQuery {
  /** Fixed strings. A match of any counts. */
  terms: string[];
  isCaseSensitive: boolean;
}

export interface LogMatches {
  /** The byte offsets of the last matches, ascending. */
  offsets: number[];
  /** Includes the matches before `offsets`. */
  totalCount: number;
}

export interface RecentOutput {
  data: Uint8Array;
  hasEarlier: boolean;
}

/** A log as a sequence of bytes of any size. */
export interface LogReader {
  getSize(): Promise<number>;
  /** Returns fewer bytes than `length` only at the end of the log. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
  /** Searches the bytes before `endOffset`, or else the whole log. */
  findMatches(query: LogQuery, endOffset?: number): Promise<LogMatches>;
  /** For a log whose size takes a full pass: its last lines, at an unknown offset. */
  readRecent?(): Promise<RecentOutput>;
}

/** Per search. Stepping past them searches again. */
export const MAX_MATCH_COUNT = 1000;

export const ERROR_QUERY: LogQuery = {
  terms: [
    'Error:',
    'error:',
    'Exception:',
    'ERROR',
    'FATAL',
    'CRITICAL',
    'Traceback (most recent call last)',
    'Segmentation fault',
    'out of memory',
  ],
  isCaseSensitive: true,
};
