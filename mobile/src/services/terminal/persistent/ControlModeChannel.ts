import pTimeout from 'p-timeout';

import { SSH_TIMEOUT_MS, type ExecChannel, type TerminalSize } from '../../../types/ssh';
import { convertToBinaryText, encodeUtf8 } from '../binaryText';
import type { ChannelEnd, PaneChannel, PaneChannelListener } from '../paneChannel';
import { ControlModeParser } from './ControlModeParser';
import {
  CAPTURE_REPLY_COUNT,
  isCaptureStart,
  listCaptureCommands,
  PANE_TARGET,
  parseCapture,
} from './screenCapture';
import {
  EXIT_CODES,
  formatResizeCommand,
  HOST_PREFIX,
  MAX_HISTORY_LINE_COUNT,
  PREVIEW_HISTORY_LINE_COUNT,
  READY_PREFIX,
} from './shellScripts';

const CTRL_C = 3;
// tmux fails on a command with thousands of arguments.
const KEYS_PER_COMMAND = 256;
const DELIVERY_REPLY = 'delivered';
// tmux can withhold a reply or `%pause` until its next command.
const WAKE_DELAY_MS = 300;
// Output that waited this long in tmux has more behind it.
const BACKLOG_AGE_MS = 50;
// A flood pauses the pane about once a second. The history is fetched when that has stopped.
const HISTORY_DELAY_MS = 2000;
const TERMINATE_TIMEOUT_MS = 3000;

/** A persistent shell, through a tmux control client on an exec channel. */
export class ControlModeChannel implements PaneChannel {
  private listener!: PaneChannelListener;
  private readonly exitTitle: RegExp;
  private readonly deliveryCallbacks: (() => void)[] = [];
  private hostName: string | null = null;
  private isReady = false;
  private hasServerExited = false;
  private isEnded = false;
  private hasBacklog = false;
  /** Output up to the next capture is stale, or has a gap before it. */
  private isDiscarding: boolean;
  /** The history length of each capture that is still to come. */
  private readonly pendingCaptures: number[];
  private captureReplies: string[][] | null = null;
  private outputTail = '';
  private startTimer: ReturnType<typeof setTimeout> | undefined;
  private wakeTimer: ReturnType<typeof setTimeout> | undefined;
  private historyTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly channel: ExecChannel,
    shellId: string,
    private readonly isNewShell: boolean,
  ) {
    this.exitTitle = new RegExp(`\x1b\\]2;${shellId}:(\\d+)\x07`);
    this.isDiscarding = !isNewShell;
    this.pendingCaptures = isNewShell ? [] : [PREVIEW_HISTORY_LINE_COUNT];
  }

  listen(listener: PaneChannelListener): void {
    this.listener = listener;
    const parser = new ControlModeParser({
      onOutput: (binaryText, ageMs) => this.handleOutput(binaryText, ageMs),
      onReply: (lines) => this.handleReply(lines),
      onLine: (line) => this.handleLine(line),
    });
    // A forced command can run instead of the script, and wait for input.
    if (this.isNewShell)
      this.startTimer = setTimeout(() => this.endShell({ reason: 'unsupported' }), SSH_TIMEOUT_MS);
    this.channel.listen({
      onData: (data) => {
        parser.parseText(convertToBinaryText(data));
        this.scheduleWake();
      },
      onClose: (exitCode) => this.reportEnd(this.describeClose(exitCode)),
    });
  }

  write(data: Uint8Array): void {
    const commands = [];
    for (let offset = 0; offset < data.length; offset += KEYS_PER_COMMAND) {
      const keys = Array.from(data.subarray(offset, offset + KEYS_PER_COMMAND), (byte) =>
        byte.toString(16),
      );
      commands.push(`send-keys ${PANE_TARGET} -H ${keys.join(' ')}`);
    }
    if (commands.length > 0) this.sendLine(commands.join('\n'));
    if (data.length === 1 && data[0] === CTRL_C && this.hasBacklog) {
      this.sendLine(`refresh-client -A '%0:pause'`);
      this.skipBacklog();
    }
  }

  paste(data: Uint8Array): void {
    const text = convertToBinaryText(data).replace(
      /[^\w ]/g,
      (byte) => `\\${byte.charCodeAt(0).toString(8).padStart(3, '0')}`,
    );
    this.sendLine(`set-buffer -b paste -- "${text}" ; paste-buffer -dpr -b paste ${PANE_TARGET}`);
  }

  confirmDelivery(): Promise<void> {
    return new Promise((resolve) => {
      this.deliveryCallbacks.push(resolve);
      this.sendLine(`display -p ${DELIVERY_REPLY}`);
    });
  }

  resize(size: TerminalSize): void {
    this.sendLine(formatResizeCommand(size));
  }

  pause(): void {
    this.channel.pause();
  }

  resume(): void {
    this.channel.resume();
  }

  close(): void {
    this.stopTimers();
    this.channel.close();
  }

  async terminate(): Promise<boolean> {
    this.sendLine('kill-server');
    this.stopTimers();
    this.channel.resume();
    await pTimeout(this.channel.waitForClose(), {
      milliseconds: TERMINATE_TIMEOUT_MS,
      message: false,
    });
    this.channel.close();
    return this.hasServerExited;
  }

  private handleOutput(binaryText: string, ageMs: number): void {
    if (this.isDiscarding || this.isEnded) return;
    this.hasBacklog = ageMs >= BACKLOG_AGE_MS;
    // The title can be split between two notifications.
    const text = this.outputTail + binaryText;
    this.outputTail = text.slice(-64);
    const exitCode = this.exitTitle.exec(text)?.[1];
    if (exitCode === undefined) return this.listener.onOutput(binaryText);
    this.listener.onOutput(binaryText.replace(this.exitTitle, ''));
    this.endShell({ reason: 'exited', exitCode: Number(exitCode) });
  }

  private handleReply(lines: string[]): void {
    if (this.isEnded) return;
    const [line = ''] = lines;
    if (this.captureReplies || isCaptureStart(lines)) {
      (this.captureReplies ??= []).push(lines);
      if (this.captureReplies.length === CAPTURE_REPLY_COUNT)
        this.applyCapture(this.captureReplies);
    } else if (line === DELIVERY_REPLY) {
      this.deliveryCallbacks.shift()?.();
    } else if (line.startsWith(READY_PREFIX)) {
      this.isReady = true;
      this.listener.onReady({
        hostName: this.hostName ?? '',
        tty: line.slice(READY_PREFIX.length),
      });
    }
  }

  private handleLine(line: string): void {
    if (line.startsWith('%pause ')) this.skipBacklog();
    else if (line.startsWith('%exit')) this.hasServerExited = true;
    else if (line.startsWith(HOST_PREFIX)) {
      clearTimeout(this.startTimer);
      this.hostName = line.slice(HOST_PREFIX.length);
    }
  }

  private applyCapture(replies: string[][]): void {
    const { title, historyLineCount, ...capture } = parseCapture(replies);
    const requestedLineCount = this.pendingCaptures.shift() ?? 0;
    this.captureReplies = null;
    this.isDiscarding &&= this.pendingCaptures.length > 0;
    const titleSequence = `\x1b]2;${title}\x07`;
    const exitCode = this.exitTitle.exec(titleSequence)?.[1];
    this.listener.onCapture({
      ...capture,
      content: (exitCode ? '' : titleSequence) + capture.content,
    });

    if (historyLineCount > requestedLineCount && requestedLineCount < MAX_HISTORY_LINE_COUNT) {
      const delayMs = this.isReady && !exitCode ? HISTORY_DELAY_MS : 0;
      clearTimeout(this.historyTimer);
      this.historyTimer = setTimeout(() => this.requestCapture(MAX_HISTORY_LINE_COUNT), delayMs);
    } else if (exitCode) {
      this.endShell({ reason: 'exited', exitCode: Number(exitCode) });
    }
  }

  /** tmux has dropped the output that this client was too slow for, so the screen is read again. */
  private skipBacklog(): void {
    if (this.isDiscarding) return;
    this.isDiscarding = true;
    this.hasBacklog = false;
    clearTimeout(this.historyTimer);
    this.requestCapture(PREVIEW_HISTORY_LINE_COUNT);
  }

  private requestCapture(historyLineCount: number): void {
    this.pendingCaptures.push(historyLineCount);
    const commands = [`refresh-client -A '%0:continue'`, ...listCaptureCommands(historyLineCount)];
    this.sendLine(commands.join(' ; '));
  }

  private sendLine(line: string): void {
    if (this.isEnded) return;
    void this.channel.write(encodeUtf8(`${line}\n`));
    this.scheduleWake();
  }

  private scheduleWake(): void {
    clearTimeout(this.wakeTimer);
    const isReplyPending = this.deliveryCallbacks.length + this.pendingCaptures.length > 0;
    if (this.isEnded || !(isReplyPending || this.hasBacklog)) return;
    this.wakeTimer = setTimeout(() => {
      this.hasBacklog = false;
      void this.channel.write(encodeUtf8(`display -p ''\n`));
    }, WAKE_DELAY_MS);
  }

  private describeClose(exitCode: number | null): ChannelEnd {
    if (this.isNewShell && !this.isReady) return { reason: 'unsupported' };
    if (this.hasServerExited) return { reason: 'exited', exitCode: null };
    // Another device takes a shell by killing this client, which then prints no `%exit`.
    if (this.isReady || exitCode === EXIT_CODES.displaced) return { reason: 'displaced' };
    if (exitCode === EXIT_CODES.missing)
      return { reason: 'missing', hostName: this.hostName ?? '' };
    return { reason: 'unsupported' };
  }

  private endShell(end: ChannelEnd): void {
    this.sendLine('kill-server');
    this.reportEnd(end);
  }

  private reportEnd(end: ChannelEnd): void {
    if (this.isEnded) return;
    this.stopTimers();
    this.listener.onEnd(end);
  }

  private stopTimers(): void {
    this.isEnded = true;
    [this.startTimer, this.wakeTimer, this.historyTimer].forEach((timer) => clearTimeout(timer));
  }
}
