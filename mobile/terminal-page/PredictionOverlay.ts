import type { Terminal } from '@xterm/xterm';

import { EchoPredictor, type CursorLine } from '../src/services/terminal/EchoPredictor';
import { getScreenElement, measureGrid } from './cells';

/** Draws predicted keys over the terminal. They never enter its buffer. */
export class PredictionOverlay {
  private readonly predictor: EchoPredictor;
  private readonly element = document.createElement('div');
  private isEnabled = false;
  private expiryTimer: number | undefined;

  constructor(private readonly terminal: Terminal) {
    this.predictor = new EchoPredictor(this.readLine());
    this.element.className = 'prediction';
    this.element.ariaHidden = 'true';
    getScreenElement(terminal).append(this.element);
    terminal.onWriteParsed(() => this.observeLine());
    terminal.onResize(() => this.observeLine());
    terminal.onScroll(() => this.isEnabled && this.drawPrediction());
  }

  setLatency(latencyMs: number | null): void {
    this.isEnabled = latencyMs !== null;
    this.predictor.setLatency(latencyMs);
    this.observeLine();
    this.drawPrediction();
  }

  addInput(text: string): void {
    this.predictor.addInput(text, performance.now());
    this.drawPrediction();
  }

  private observeLine(): void {
    if (!this.isEnabled) return;
    this.predictor.observeLine(this.readLine(), performance.now());
    this.drawPrediction();
  }

  private readLine(): CursorLine {
    const buffer = this.terminal.buffer.active;
    const row = buffer.baseY + buffer.cursorY;
    const line = buffer.getLine(row);
    const cells = Array.from(
      { length: this.terminal.cols },
      (_, column) => line?.getCell(column)?.getChars() || ' ',
    );
    return { row, cursorColumn: buffer.cursorX, cells };
  }

  private drawPrediction(): void {
    const { predictor, terminal, element } = this;
    predictor.expireKeys(performance.now());
    clearTimeout(this.expiryTimer);
    const deadline = predictor.getDeadline();
    if (deadline !== null)
      this.expiryTimer = setTimeout(() => this.drawPrediction(), deadline - performance.now() + 1);

    const prediction = predictor.getPrediction();
    if (!prediction) return element.replaceChildren();
    const { actual, predicted } = prediction;
    const { cellWidth, cellHeight } = measureGrid(terminal);
    element.style.font = `${terminal.options.fontSize}px/${cellHeight}px ${terminal.options.fontFamily}`;
    const top = (predicted.row - terminal.buffer.active.viewportY) * cellHeight;
    const cells = predicted.cells.flatMap((text, column) => {
      const isCursor = column === predicted.cursorColumn;
      const isChanged = text !== actual.cells[column];
      if (!isChanged && !isCursor && column !== actual.cursorColumn) return [];
      const cell = document.createElement('span');
      cell.textContent = text;
      cell.className = isCursor ? 'cursor' : isChanged && text !== ' ' ? 'unconfirmed' : '';
      cell.style.cssText = `top:${top}px;left:${column * cellWidth}px;width:${Math.ceil(cellWidth)}px`;
      return cell;
    });
    element.replaceChildren(...cells);
  }
}
