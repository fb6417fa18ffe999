import type { Terminal } from '@xterm/xterm';

import { measureGrid } from './cells';
import { postToHost } from './hostBridge';

/** Reports drags and wheel turns in a tmux without mouse mode, where arrow keys would reach a job. */
export class TmuxWheel {
  isInTmux = false;
  private pendingRowCount = 0;

  constructor(private readonly terminal: Terminal) {
    terminal.attachCustomWheelEventHandler((event) => !this.reportWheel(event));
  }

  private reportWheel({ deltaY, deltaMode }: WheelEvent): boolean {
    const { buffer, modes } = this.terminal;
    const sendsArrowKeys = buffer.active.type === 'alternate' && modes.mouseTrackingMode === 'none';
    if (!this.isInTmux || !sendsArrowKeys) return false;
    const isInPixels = deltaMode === WheelEvent.DOM_DELTA_PIXEL;
    this.pendingRowCount += isInPixels ? deltaY / measureGrid(this.terminal).cellHeight : deltaY;
    const rowCount = Math.trunc(this.pendingRowCount);
    this.pendingRowCount -= rowCount;
    if (rowCount !== 0) postToHost({ type: 'tmuxScroll', rowCount });
    return true;
  }
}
