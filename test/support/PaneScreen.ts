import { Terminal } from '@xterm/headless';

import type { PaneShell } from '../../mobile/src/services/terminal/PaneShell';

/** Plays the terminal page for a shell, with xterm.js and no browser. */
export class PaneScreen {
  readonly terminal = new Terminal({
    cols: 80,
    rows: 24,
    scrollback: 10_000,
    allowProposedApi: true,
  });

  constructor({ output }: PaneShell) {
    output.attachPage((message) => {
      if (message.type === 'restore') {
        if (message.captureBase64) this.terminal.write('\x18\x1bc');
        this.terminal.write(Buffer.from(message.captureBase64 ?? '', 'base64'));
        this.terminal.write(message.snapshot);
      } else if (message.type === 'output') {
        this.terminal.write(Buffer.from(message.base64, 'base64'), () =>
          output.acknowledgeOutput(message.endOffset),
        );
      }
    });
  }

  /** The scrollback and the screen of the active buffer. */
  getLines(): string[] {
    const buffer = this.terminal.buffer.active;
    return Array.from(
      { length: buffer.length },
      (_, row) => buffer.getLine(row)?.translateToString(true).trimEnd() ?? '',
    );
  }

  getText(): string {
    return this.getLines().join('\n');
  }
}
