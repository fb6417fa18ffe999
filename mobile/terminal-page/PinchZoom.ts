import type { Terminal } from '@xterm/xterm';

import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '../src/types/fontSize';
import type { Point } from './cells';
import { postToHost } from './hostBridge';

function measureDistance(first: Point, second: Point): number {
  return Math.max(1, Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY));
}

/**
 * Scales the screen during a pinch and reports the font size at the end, so the pty resizes once.
 * A native recogniser cannot do this: WebKit prevents it when the page cancels `touchstart`.
 */
export class PinchZoom {
  private startDistance = 1;
  private scale = 1;

  constructor(private readonly terminal: Terminal) {}

  private get fontSize(): number {
    return this.terminal.options.fontSize!;
  }

  startPinch(first: Point, second: Point): void {
    this.startDistance = measureDistance(first, second);
  }

  continuePinch(first: Point, second: Point): void {
    const size = (this.fontSize * measureDistance(first, second)) / this.startDistance;
    this.setScale(Math.min(MAX_FONT_SIZE, Math.max(MIN_FONT_SIZE, size)) / this.fontSize);
  }

  endPinch(): void {
    if (this.scale === 1) return;
    postToHost({ type: 'pinch', fontSize: Math.round(this.fontSize * this.scale) });
    this.setScale(1);
  }

  private setScale(scale: number): void {
    this.scale = scale;
    this.terminal.element!.style.transform = scale === 1 ? '' : `scale(${scale})`;
  }
}
