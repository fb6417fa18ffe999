import { SerializeAddon } from '@xterm/addon-serialize';
import type { Terminal } from '@xterm/xterm';

import type { TerminalSize } from '../src/types/ssh';
import type { HostMessage, OutputMessage } from '../src/types/terminalPage';
import { decodeBase64, postToHost } from './hostBridge';
import type { TerminalFitter } from './TerminalFitter';

// CAN ends an unfinished sequence, and RIS resets. In base64, three bytes need no padding.
const RESET = '\x18\x1bc';

/** Feeds output to the terminal in order, and acknowledges what it has parsed. */
export class OutputWriter {
  /** True while the parser is in past output, whose queries and clipboard writes are stale. */
  isReplaying = false;
  private readonly serializer = new SerializeAddon();
  private suspendedTasks: (() => void)[] | null = null;

  constructor(
    private readonly terminal: Terminal,
    private readonly fitter: TerminalFitter,
  ) {
    terminal.loadAddon(this.serializer);
  }

  restoreSnapshot({
    snapshot,
    captureBase64,
    size,
  }: Extract<HostMessage, { type: 'restore' }>): void {
    this.runTask(() => {
      // One write with the reset, so that no frame shows an empty screen.
      if (captureBase64) this.replayData(decodeBase64(btoa(RESET) + captureBase64), size);
      this.replayData(captureBase64 ? snapshot : RESET + snapshot, size);
    });
  }

  writeOutput({ base64, endOffset, replaySize }: OutputMessage): void {
    const data = decodeBase64(base64);
    const acknowledgeData = () => postToHost({ type: 'acknowledge', endOffset });
    this.runTask(() => {
      if (replaySize) this.replayData(data, replaySize, acknowledgeData);
      else this.terminal.write(data, acknowledgeData);
    });
  }

  /** The snapshot covers exactly the output that was received before this call. */
  postSnapshot(): void {
    const { terminal } = this;
    this.runTask(() =>
      terminal.write('', () => {
        const size = { columns: terminal.cols, rows: terminal.rows };
        postToHost({ type: 'snapshot', snapshot: this.serializer.serialize(), size });
      }),
    );
  }

  waitUntilParsed(): Promise<void> {
    return new Promise((resolve) => this.terminal.write('', resolve));
  }

  /** Keeps the text still under a finger. Backpressure bounds what accumulates. */
  suspendOutput(): void {
    this.suspendedTasks ??= [];
  }

  resumeOutput(): void {
    const tasks = this.suspendedTasks;
    this.suspendedTasks = null;
    tasks?.forEach((task) => task());
  }

  private runTask(task: () => void): void {
    if (this.suspendedTasks) this.suspendedTasks.push(task);
    else task();
  }

  private replayData(data: string | Uint8Array, size: TerminalSize, onParsed?: () => void): void {
    // A write callback runs when the parser reaches that position in its queue.
    this.terminal.write('', () => {
      this.isReplaying = true;
      this.terminal.resize(size.columns, size.rows);
    });
    this.terminal.write(data, () => {
      this.isReplaying = false;
      this.fitter.scheduleFit();
      onParsed?.();
    });
  }
}
