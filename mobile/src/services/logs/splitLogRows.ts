/** Consecutive bytes of a log. */
export interface LogSlice {
  offset: number;
  data: Uint8Array;
  /** True when no byte followed `data` at the time of the read. */
  isAtEnd: boolean;
}

/** One line, or one part of a long line. */
export interface LogRow {
  /** Where the row starts in the log, including the redraws that `data` leaves out. */
  offset: number;
  data: Uint8Array;
}

const LINE_FEED = 10;
const CARRIAGE_RETURN = 13;
// A native text view lays out its whole string, so a longer line becomes several rows.
const MAX_LINE_BYTES = 2048;
const PART_BYTES = 1024;

const isContinuationByte = (byte = 0) => byte >> 6 === 0b10;

/** The rows of `slice`, without the ends of lines that it cuts. Decodes nothing. */
export function splitLogRows({ offset, data, isAtEnd }: LogSlice): LogRow[] {
  const rows: LogRow[] = [];
  for (let startIndex = 0; startIndex < data.length;) {
    const lineFeedIndex = data.indexOf(LINE_FEED, startIndex);
    const endIndex = lineFeedIndex < 0 ? data.length : lineFeedIndex;
    const isCut = (startIndex === 0 && offset > 0) || (lineFeedIndex < 0 && !isAtEnd);
    if (!isCut || endIndex - startIndex > MAX_LINE_BYTES)
      addLineRows(rows, offset + startIndex, data.subarray(startIndex, endIndex));
    startIndex = endIndex + 1;
  }
  return rows;
}

function addLineRows(rows: LogRow[], lineOffset: number, line: Uint8Array): void {
  let endIndex = line.length;
  while (line[endIndex - 1] === CARRIAGE_RETURN) endIndex -= 1;
  let startIndex = endIndex === 0 ? 0 : line.lastIndexOf(CARRIAGE_RETURN, endIndex - 1) + 1;
  const isLong = endIndex - startIndex > MAX_LINE_BYTES;
  let offset = lineOffset;
  do {
    // Parts end at multiples of the log's offsets, so that they stay the same as the slice grows.
    let partEndIndex = isLong
      ? Math.min(endIndex, startIndex + PART_BYTES - ((lineOffset + startIndex) % PART_BYTES))
      : endIndex;
    for (let count = 0; count < 3 && isContinuationByte(line[partEndIndex]); count += 1)
      partEndIndex += 1;
    rows.push({ offset, data: line.subarray(startIndex, partEndIndex) });
    startIndex = partEndIndex;
    offset = lineOffset + startIndex;
  } while (startIndex < endIndex);
}

/** The index of the row that holds the byte at `offset`, or of the nearest one. */
export function findRowIndex(rows: LogRow[], offset: number): number {
  const nextIndex = rows.findIndex((row) => row.offset > offset);
  return Math.max(0, (nextIndex < 0 ? rows.length : nextIndex) - 1);
}
