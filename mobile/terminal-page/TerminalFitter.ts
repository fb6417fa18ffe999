import { FitAddon } from '@xterm/addon-fit';
import type { Terminal } from '@xterm/xterm';

import { postToHost } from './hostBridge';

// Longer than the gap between two frames of a keyboard animation or a divider drag.
const STABILIZE_DELAY_MS = 120;
// A smaller view is collapsed or in transition. Fitting to it would rewrap the scrollback.
const MIN_COLUMN_COUNT = 8;
const MIN_ROW_COUNT = 2;

/** Resizes the terminal and reports its size once the view has stopped changing. */
export class TerminalFitter {
  private readonly addon = new FitAddon();
  private timer: number | undefined;

  constructor(
    private readonly terminal: Terminal,
    private readonly container: HTMLElement,
  ) {
    terminal.loadAddon(this.addon);
    new ResizeObserver(() => this.scheduleFit()).observe(container);
  }

  scheduleFit(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.fitTerminal(), STABILIZE_DELAY_MS);
  }

  private fitTerminal(): void {
    const size = this.container.hidden ? undefined : this.addon.proposeDimensions();
    if (!size || !(size.cols >= MIN_COLUMN_COUNT && size.rows >= MIN_ROW_COUNT)) return;
    this.addon.fit();
    postToHost({ type: 'resize', size: { columns: this.terminal.cols, rows: this.terminal.rows } });
  }
}
