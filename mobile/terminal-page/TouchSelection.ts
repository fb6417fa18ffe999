import type { Terminal } from '@xterm/xterm';

import { parsePrintedPath } from '../src/services/terminal/parsePrintedPath';
import { findAtCell, getCellIndex, measureGrid, type CellRange, type Point } from './cells';
import { postToHost } from './hostBridge';

// Paths, options and addresses count as one word.
const WORD_PATTERN = /[^\s"'`()[\]{}<>|,;│]+/g;

/** Selection by long-press, with a draggable handle at each end. */
export class TouchSelection {
  private readonly handles = { start: this.createHandle('start'), end: this.createHandle('end') };
  /** The cells that stay selected during a drag. */
  private anchor: CellRange = { start: 0, end: 0 };
  /** The long-pressed word, while it is the whole selection. */
  private word: string | undefined;
  private isOpen = false;

  constructor(private readonly terminal: Terminal) {
    terminal.onRender(() => this.positionHandles());
    terminal.onSelectionChange(() => {
      if (!terminal.hasSelection()) this.closeMenu();
      this.positionHandles();
    });
    terminal.onKey(() => this.closeMenu());
  }

  get isActive(): boolean {
    return this.isOpen;
  }

  selectWord(point: Point): void {
    const cellIndex = getCellIndex(this.terminal, point);
    const word = findAtCell(this.terminal, cellIndex, WORD_PATTERN);
    this.anchor = word ?? { start: cellIndex, end: cellIndex };
    this.selectRange(this.anchor);
    this.word = word?.text;
  }

  /** Selects from the anchor to `point`, and scrolls when `point` is past an edge. */
  extendSelection(point: Point): void {
    const { top, cellHeight } = measureGrid(this.terminal);
    if (point.clientY < top) this.terminal.scrollLines(-1);
    if (point.clientY > top + cellHeight * this.terminal.rows) this.terminal.scrollLines(1);
    const cellIndex = getCellIndex(this.terminal, point);
    this.selectRange({
      start: Math.min(this.anchor.start, cellIndex),
      end: Math.max(this.anchor.end, cellIndex + 1),
    });
  }

  showMenu(point: Point): void {
    this.isOpen = true;
    const edge = point.clientY < window.innerHeight / 2 ? 'bottom' : 'top';
    const text = this.terminal.getSelection();
    // Only the word knows which of tmux's rows are one wrapped line.
    const path = parsePrintedPath(this.word ?? text);
    postToHost({ type: 'selectionMenu', menu: { hasText: text !== '', path, edge } });
  }

  selectAll(): void {
    this.word = undefined;
    this.terminal.selectAll();
    this.showMenu({ clientX: 0, clientY: 0 });
  }

  copySelection(): void {
    // getSelection joins soft-wrapped rows. Select all also covers the blank rows at the end.
    const text = this.terminal.getSelection().replace(/\n+$/, '');
    if (text !== '') postToHost({ type: 'copy', text, isFromServer: false });
    this.clearSelection();
  }

  clearSelection(): void {
    this.terminal.clearSelection();
    this.closeMenu();
  }

  private closeMenu(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    postToHost({ type: 'selectionMenu', menu: null });
    this.positionHandles();
  }

  private selectRange({ start, end }: CellRange): void {
    const { cols } = this.terminal;
    this.word = undefined;
    this.terminal.select(start % cols, Math.floor(start / cols), end - start);
    this.isOpen = true;
    this.positionHandles();
  }

  private positionHandles(): void {
    const position = this.isOpen ? this.terminal.getSelectionPosition() : undefined;
    for (const side of ['start', 'end'] as const) {
      const handle = this.handles[side];
      const visibleRow = position ? position[side].y - this.terminal.buffer.active.viewportY : -1;
      handle.hidden = visibleRow < 0 || visibleRow >= this.terminal.rows;
      if (!position || handle.hidden) continue;
      const { left, top, cellWidth, cellHeight } = measureGrid(this.terminal);
      handle.style.left = `${left + position[side].x * cellWidth}px`;
      handle.style.top = `${top + (visibleRow + 0.5) * cellHeight}px`;
    }
  }

  private createHandle(side: 'start' | 'end'): HTMLElement {
    const handle = document.body.appendChild(document.createElement('div'));
    handle.className = `selection-handle ${side}`;
    handle.hidden = true;
    // From the finger to the cell that the handle marks.
    let pointerOffset = { x: 0, y: 0 };

    handle.addEventListener('touchstart', (event) => {
      event.preventDefault();
      const touch = event.changedTouches[0];
      const fixedEnd = this.terminal.getSelectionPosition()?.[side === 'start' ? 'end' : 'start'];
      if (!touch || !fixedEnd) return;
      const cellIndex = fixedEnd.y * this.terminal.cols + fixedEnd.x;
      this.anchor = { start: cellIndex, end: cellIndex };
      const inset = (measureGrid(this.terminal).cellWidth / 2) * (side === 'start' ? 1 : -1);
      pointerOffset = {
        x: handle.offsetLeft + inset - touch.clientX,
        y: handle.offsetTop - touch.clientY,
      };
    });
    handle.addEventListener('touchmove', ({ changedTouches: [touch] }) => {
      if (touch)
        this.extendSelection({
          clientX: touch.clientX + pointerOffset.x,
          clientY: touch.clientY + pointerOffset.y,
        });
    });
    handle.addEventListener(
      'touchend',
      ({ changedTouches: [touch] }) => touch && this.showMenu(touch),
    );
    return handle;
  }
}
