import type { Terminal } from '@xterm/xterm';

import { getScreenElement, measureGrid, type Point } from './cells';
import { postToHost } from './hostBridge';

// vim scrolls three lines for each wheel report, and tmux five.
const ROWS_PER_WHEEL_REPORT = 3;
// The share of velocity that is left after one millisecond, as in UIScrollView.
const DECELERATION_RATE = 0.998;
const MIN_FLING_VELOCITY = 0.15;
// A finger that rested this long before lifting has no momentum.
const MAX_FLING_PAUSE_MS = 80;

/** Turns a vertical drag into scrolling, with momentum in the scrollback. */
export class TouchScroller {
  private pendingDistance = 0;
  /** Pixels per millisecond; positive scrolls towards newer output. */
  private velocity = 0;
  private lastMove = { clientY: 0, time: 0 };
  private animationFrame = 0;

  constructor(private readonly terminal: Terminal) {}

  /** False when the remote program scrolls its own content. */
  get scrollsLocally(): boolean {
    return (
      this.terminal.buffer.active.type === 'normal' &&
      this.terminal.modes.mouseTrackingMode === 'none'
    );
  }

  /** Returns true when this interrupted a fling. */
  startDrag({ clientY }: Point, time: number): boolean {
    const wasFlinging = this.animationFrame !== 0;
    cancelAnimationFrame(this.animationFrame);
    this.animationFrame = 0;
    this.pendingDistance = 0;
    this.velocity = 0;
    this.lastMove = { clientY, time };
    return wasFlinging;
  }

  continueDrag(point: Point, time: number): void {
    const distance = this.lastMove.clientY - point.clientY;
    this.velocity = (this.velocity + distance / Math.max(1, time - this.lastMove.time)) / 2;
    this.lastMove = { clientY: point.clientY, time };
    this.scrollByDistance(distance, point);
  }

  endDrag(point: Point, time: number): void {
    if (time - this.lastMove.time > MAX_FLING_PAUSE_MS) return;
    let previousTime = performance.now();
    const continueFling = () => {
      this.animationFrame = 0;
      if (Math.abs(this.velocity) < MIN_FLING_VELOCITY || !this.scrollsLocally) return;
      const elapsedMs = performance.now() - previousTime;
      previousTime += elapsedMs;
      this.scrollByDistance(this.velocity * elapsedMs, point);
      this.velocity *= DECELERATION_RATE ** elapsedMs;
      const { viewportY, baseY } = this.terminal.buffer.active;
      if (viewportY > 0 && viewportY < baseY)
        this.animationFrame = requestAnimationFrame(continueFling);
    };
    continueFling();
  }

  private scrollBuffer(rowCount: number): void {
    this.terminal.scrollLines(rowCount);
    const { viewportY, baseY } = this.terminal.buffer.active;
    if (rowCount > 0 && viewportY === baseY) postToHost({ type: 'scrolledToEnd' });
  }

  private scrollByDistance(distance: number, { clientX, clientY }: Point): void {
    const { terminal } = this;
    const isMouseMode = terminal.modes.mouseTrackingMode !== 'none';
    const stepHeight = measureGrid(terminal).cellHeight * (isMouseMode ? ROWS_PER_WHEEL_REPORT : 1);
    this.pendingDistance += distance;
    const stepCount = Math.trunc(this.pendingDistance / stepHeight);
    this.pendingDistance -= stepCount * stepHeight;
    if (this.scrollsLocally) return this.scrollBuffer(stepCount);

    // xterm.js turns each wheel event into a mouse report, or into an arrow key without mouse mode.
    const wheelStep = { deltaY: Math.sign(stepCount), deltaMode: WheelEvent.DOM_DELTA_LINE };
    for (let step = 0; step < Math.abs(stepCount); step += 1) {
      getScreenElement(terminal).dispatchEvent(
        new WheelEvent('wheel', {
          ...wheelStep,
          clientX,
          clientY,
          bubbles: true,
          cancelable: true,
        }),
      );
    }
  }
}
