/** The row that holds the cursor. */
export interface CursorLine {
  /** Its index in the buffer. */
  row: number;
  cursorColumn: number;
  /** One entry per column. A blank cell is a space. */
  cells: string[];
}

interface PendingKey {
  key: string;
  time: number;
  /** Counts the keys with an unknown effect, such as Enter, that came before. */
  epoch: number;
}

const [BACKSPACE, LEFT, RIGHT] = ['\x7f', '\x1b[D', '\x1b[C'];
// ASCII, Latin, Greek and Cyrillic: each takes exactly one cell.
const NARROW_TEXT = /^[ -~\u00ae-\u024f\u0391-\u047f]+$/;
// A password prompt can print these for any key.
const MASK_CHARACTERS = ' *';
// An input method commits a word at once. Longer text is a paste.
const MAX_TEXT_LENGTH = 24;
const TIMEOUT_MARGIN_MS = 100;

function splitKeys(text: string): string[] | null {
  const key = text.replace('\x1bO', '\x1b[');
  if (key === BACKSPACE || key === LEFT || key === RIGHT) return [key];
  return text.length <= MAX_TEXT_LENGTH && NARROW_TEXT.test(text) ? [...text] : null;
}

/** What a line editor would show. Null at the edges, where editors differ. */
function applyKey(line: CursorLine, key: string, startColumn: number): CursorLine | null {
  const { cursorColumn } = line;
  const [head, tail] = [line.cells.slice(0, cursorColumn), line.cells.slice(cursorColumn)];
  if (key === RIGHT)
    return tail.join('').trim() === '' ? null : { ...line, cursorColumn: cursorColumn + 1 };
  if (key === LEFT || key === BACKSPACE) {
    if (cursorColumn <= startColumn) return null;
    const cells = key === LEFT ? line.cells : [...head.slice(0, -1), ...tail, ' '];
    return { ...line, cells, cursorColumn: cursorColumn - 1 };
  }
  if (tail.length < 2) return null;
  return { ...line, cells: [...head, key, ...tail.slice(0, -1)], cursorColumn: cursorColumn + 1 };
}

/** Text right of the cursor is not compared: shells draw suggestions there. */
function isSameInput(first: CursorLine, second: CursorLine): boolean {
  return (
    first.row === second.row &&
    first.cursorColumn === second.cursorColumn &&
    first.cells.slice(0, first.cursorColumn).every((cell, index) => cell === second.cells[index])
  );
}

/**
 * Predicts the cursor's line from the keys that the server has not answered. It shows nothing until
 * a character that was typed since the last Enter, or other unknown key, has come back as an echo.
 */
export class EchoPredictor {
  /** Null turns prediction off. */
  private latencyMs: number | null = null;
  private keys: PendingKey[] = [];
  private epoch = 0;
  private echoedEpoch: number | null = null;
  /** Left of this column is the prompt. */
  private startColumn = 0;

  constructor(private line: CursorLine) {}

  setLatency(latencyMs: number | null): void {
    this.latencyMs = latencyMs;
    if (latencyMs !== null) return;
    this.keys = [];
    this.echoedEpoch = null;
  }

  addInput(text: string, time: number): void {
    const keys = this.latencyMs === null ? null : splitKeys(text);
    if (keys) this.keys.push(...keys.map((key) => ({ key, time, epoch: this.epoch })));
    else this.epoch += 1;
  }

  /** Call whenever output has been parsed. */
  observeLine(line: CursorLine, time: number): void {
    const isExpected =
      isSameInput(this.line, line) ||
      this.keys.some((_key, index) => this.confirmKeys(index, line, time));
    if (!isExpected) this.echoedEpoch = null;
    this.line = line;
  }

  /** When the oldest key counts as not echoed. */
  getDeadline(): number | null {
    const [oldestKey] = this.keys;
    return oldestKey ? oldestKey.time + (this.latencyMs ?? 0) + TIMEOUT_MARGIN_MS : null;
  }

  expireKeys(time: number): void {
    const oldestTime = time - (this.latencyMs ?? 0) - TIMEOUT_MARGIN_MS;
    if (this.keys.every((key) => key.time > oldestTime)) return;
    this.keys = this.keys.filter((key) => key.time > oldestTime);
    this.echoedEpoch = null;
  }

  /** Null when there is nothing to show. */
  getPrediction(): { actual: CursorLine; predicted: CursorLine } | null {
    let predicted = this.line;
    for (const { key, epoch } of this.keys) {
      const nextLine = epoch === this.echoedEpoch && applyKey(predicted, key, this.startColumn);
      if (!nextLine) break;
      predicted = nextLine;
    }
    return predicted === this.line ? null : { actual: this.line, predicted };
  }

  /** Removes the keys up to those, from `startIndex`, that turn the previous line into `line`. */
  private confirmKeys(startIndex: number, line: CursorLine, time: number): boolean {
    const candidates = this.keys.slice(startIndex);
    const epoch = candidates[0]?.epoch;
    let predicted = this.line;
    let echoColumn: number | null = null;
    for (const [index, { key, ...pending }] of candidates.entries()) {
      const isTooRecent = time - pending.time < (this.latencyMs ?? 0) / 2;
      const nextLine = pending.epoch === epoch && !isTooRecent && applyKey(predicted, key, 0);
      if (!nextLine) return false;
      const { cursorColumn, cells } = predicted;
      // A cursor that only moves over the same letter, as in vim's normal mode, is no echo.
      if (NARROW_TEXT.test(key) && !MASK_CHARACTERS.includes(key) && cells[cursorColumn] !== key)
        echoColumn ??= cursorColumn;
      predicted = nextLine;
      if (!isSameInput(predicted, line)) continue;
      this.keys = candidates.slice(index + 1);
      if (echoColumn !== null && this.echoedEpoch !== epoch) {
        this.echoedEpoch = pending.epoch;
        this.startColumn = echoColumn;
      }
      return true;
    }
    return false;
  }
}
