import type { Terminal } from '@xterm/xterm';

export interface Point {
  clientX: number;
  clientY: number;
}

/** A run of cells. A cell's index is `bufferRow * terminal.cols + column`; `end` is exclusive. */
export interface CellRange {
  start: number;
  end: number;
}

export interface TextMatch extends CellRange {
  text: string;
}

// Bounds the work for output that never breaks its line.
const MAX_JOINED_ROW_COUNT = 60;

export function getScreenElement(terminal: Terminal): HTMLElement {
  return terminal.element!.querySelector<HTMLElement>('.xterm-screen')!;
}

export function measureGrid(terminal: Terminal) {
  const { left, top, width, height } = getScreenElement(terminal).getBoundingClientRect();
  return { left, top, cellWidth: width / terminal.cols, cellHeight: height / terminal.rows };
}

/** The index of the visible cell nearest to `point`. */
export function getCellIndex(terminal: Terminal, { clientX, clientY }: Point): number {
  const { left, top, cellWidth, cellHeight } = measureGrid(terminal);
  const clampIndex = (value: number, count: number) =>
    Math.min(count - 1, Math.max(0, Math.floor(value)));
  const row =
    terminal.buffer.active.viewportY + clampIndex((clientY - top) / cellHeight, terminal.rows);
  return row * terminal.cols + clampIndex((clientX - left) / cellWidth, terminal.cols);
}

function continuesPreviousRow(terminal: Terminal, row: number): boolean {
  const buffer = terminal.buffer.active;
  if (row <= 0 || row >= buffer.length) return false;
  if (buffer.getLine(row)?.isWrapped) return true;
  // tmux redraws a wrapped line row by row, so a full row is the only sign of wrapping.
  const lastCharacter =
    buffer
      .getLine(row - 1)
      ?.getCell(terminal.cols - 1)
      ?.getChars() ?? '';
  return buffer.type === 'alternate' && /[!-~]/.test(lastCharacter);
}

/** Finds the global `pattern` in the line that contains `row`, with wrapped rows joined. */
export function findInLine(terminal: Terminal, row: number, pattern: RegExp): TextMatch[] {
  let [firstRow, lastRow] = [row, row];
  while (row - firstRow < MAX_JOINED_ROW_COUNT && continuesPreviousRow(terminal, firstRow))
    firstRow -= 1;
  while (lastRow - row < MAX_JOINED_ROW_COUNT && continuesPreviousRow(terminal, lastRow + 1))
    lastRow += 1;

  let text = '';
  const cellIndexes: number[] = [];
  const endIndex = (lastRow + 1) * terminal.cols;
  for (let index = firstRow * terminal.cols; index < endIndex; index += 1) {
    const cell = terminal.buffer.active
      .getLine(Math.floor(index / terminal.cols))
      ?.getCell(index % terminal.cols);
    // The second cell of a wide character has width 0.
    if (cell?.getWidth() !== 0) text += cell?.getChars() || ' ';
    while (cellIndexes.length < text.length) cellIndexes.push(index);
  }
  return Array.from(text.matchAll(pattern), ({ 0: matchedText, index }) => ({
    text: matchedText,
    start: cellIndexes[index] ?? endIndex,
    end: cellIndexes[index + matchedText.length] ?? endIndex,
  }));
}

export function findAtCell(
  terminal: Terminal,
  cellIndex: number,
  pattern: RegExp,
): TextMatch | undefined {
  return findInLine(terminal, Math.floor(cellIndex / terminal.cols), pattern).find(
    ({ start, end }) => start <= cellIndex && cellIndex < end,
  );
}
