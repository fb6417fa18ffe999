import type { TerminalSize } from '../../types/ssh';
import type { HostMessage } from '../../types/terminalPage';
import { convertToBinaryText, encodeUtf8 } from './binaryText';
import { OutputJournal, type StreamPosition } from './OutputJournal';
import type { ScreenCapture } from './paneChannel';
import {
  DEFAULT_MODES,
  formatModeChanges,
  formatSnapshotModes,
  isAlternateScreen,
  ModeTracker,
} from './terminalModes';

const FRAME_INTERVAL_MS = 16;
const MESSAGE_LENGTH = 48 * 1024;
// Everything unparsed delays the prompt after Ctrl-C, so the backlog stays small.
export const MAX_BACKLOG_LENGTH = 128 * 1024;
// tmux 3.3 treats a reply that takes over a second as typed text.
const MAX_REPLY_AGE_MS = 800;
// Serializing a full scrollback blocks the page, so it is rare.
export const SNAPSHOT_THRESHOLD_LENGTH = 256 * 1024;
export const SNAPSHOT_INTERVAL_MS = 15_000;

// CAN aborts an unfinished escape sequence.
const CANCEL_SEQUENCE = '\x18';
const RESET_SEQUENCE = '\x1bc';

function formatNotice(text: string): string {
  return `\x1b[0m\r\n\x1b[2m[${text}]\x1b[0m\r\n`;
}

interface OutputStreamListener {
  onBackpressureChange(isPaused: boolean): void;
  onVersionQuery(): void;
  /** A full-screen program's output was discarded, so it must draw again. */
  onRedrawNeeded(): void;
}

interface AttachedPage {
  postMessage(message: HostMessage): void;
  sent: StreamPosition;
  acknowledgedOffset: number;
  /** Output up to here was sent to a previous page. */
  replayEndOffset: number;
  requestedSnapshot: StreamPosition | null;
}

/** Records a pane's output, and delivers it to whichever page is attached at that page's pace. */
export class OutputStream {
  readonly tracker: ModeTracker;
  private readonly journal: OutputJournal;
  private page: AttachedPage | null = null;
  private deliveredOffset = 0;
  private recentPackets: { offset: number; time: number }[] = [];
  private isVisible = false;
  private isPaused = false;
  private isEchoExpected = false;
  private lastSnapshotTime = 0;
  private frameTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private size: TerminalSize,
    private readonly listener: OutputStreamListener,
  ) {
    this.journal = new OutputJournal(size);
    this.tracker = new ModeTracker(listener.onVersionQuery);
  }

  appendOutput(data: Uint8Array): void {
    this.appendBinaryText(convertToBinaryText(data));
  }

  appendBinaryText(binaryText: string): void {
    this.tracker.scanOutput(binaryText);
    this.recordArrival();
    this.journal.appendOutput(binaryText, this.size, this.tracker.modes);
    if (this.frameTimer === undefined || this.isEchoExpected) this.flushOutput();
    this.isEchoExpected = false;
    this.updateBackpressure();
  }

  /** Replaces the scrollback and the screen, and drops output that the page has not shown yet. */
  replaceScreen({ content, pendingOutput, size }: ScreenCapture): void {
    this.tracker.scanOutput(RESET_SEQUENCE + content);
    const { modes } = this.tracker;
    const offset = this.journal.endOffset;
    this.journal.saveSnapshot({ offset, modes, size, content: '', captureBase64: btoa(content) });
    if (this.page) this.attachPage(this.page.postMessage);
    if (pendingOutput) this.appendBinaryText(pendingOutput);
  }

  /** Undoes the modes that a finished program left, and prints a line of the app's own. */
  appendNotice(text: string): void {
    const reset = formatModeChanges(this.tracker.modes, DEFAULT_MODES);
    this.appendOutput(encodeUtf8(CANCEL_SEQUENCE + reset + formatNotice(text)));
  }

  /** The next output skips batching. */
  expectEcho(): void {
    this.isEchoExpected = true;
  }

  setSize(size: TerminalSize): void {
    this.size = size;
    this.tracker.resetScrollRegion();
  }

  /** Only a page that the user is watching may slow the remote program. */
  setVisible(isVisible: boolean): void {
    this.isVisible = isVisible;
    this.updateBackpressure();
  }

  attachPage(postMessage: AttachedPage['postMessage']): void {
    const { content, captureBase64, size, offset, modes } = this.journal.snapshot;
    this.page = {
      postMessage,
      sent: { offset, modes },
      acknowledgedOffset: offset,
      replayEndOffset: this.deliveredOffset,
      requestedSnapshot: null,
    };
    postMessage({
      type: 'restore',
      snapshot: content + formatSnapshotModes(modes),
      captureBase64,
      size,
    });
    this.flushOutput();
    this.updateBackpressure();
  }

  detachPage(): void {
    this.page = null;
    clearTimeout(this.frameTimer);
    this.frameTimer = undefined;
    this.updateBackpressure();
  }

  acknowledgeOutput(endOffset: number): void {
    if (!this.page) return;
    this.page.acknowledgedOffset = Math.max(this.page.acknowledgedOffset, endOffset);
    if (this.frameTimer === undefined) this.flushOutput();
    this.updateBackpressure();
  }

  /** Shortens the next restore. Does nothing while the page is behind, or inside a sequence. */
  requestSnapshot(): void {
    const { page } = this;
    const isAtBoundary = page?.sent.offset === this.journal.endOffset && this.tracker.isAtBoundary;
    if (!isAtBoundary || page.requestedSnapshot) return;
    this.lastSnapshotTime = Date.now();
    page.requestedSnapshot = page.sent;
    page.postMessage({ type: 'requestSnapshot' });
  }

  saveSnapshot(content: string, size: TerminalSize): void {
    if (!this.page?.requestedSnapshot) return;
    this.journal.saveSnapshot({ ...this.page.requestedSnapshot, content, size });
    this.page.requestedSnapshot = null;
  }

  private flushOutput(): void {
    clearTimeout(this.frameTimer);
    this.frameTimer = undefined;
    const { page } = this;
    if (!page || page.sent.offset - page.acknowledgedOffset >= MAX_BACKLOG_LENGTH) return;
    const gapText = this.skipDiscardedOutput(page);
    const slice = this.journal.readSlice(page.sent.offset, MESSAGE_LENGTH);
    if (!slice) return;

    this.discardOldPackets();
    const liveOffset = Math.max(
      page.replayEndOffset,
      this.recentPackets[0]?.offset ?? this.journal.endOffset,
    );
    const { binaryText, size, end } = slice;
    const liveLength = Math.min(binaryText.length, Math.max(0, end.offset - liveOffset));
    const replayText = gapText + binaryText.slice(0, binaryText.length - liveLength);
    if (replayText)
      page.postMessage({
        type: 'output',
        base64: btoa(replayText),
        endOffset: end.offset - liveLength,
        replaySize: size,
      });
    if (liveLength > 0)
      page.postMessage({
        type: 'output',
        base64: btoa(binaryText.slice(-liveLength)),
        endOffset: end.offset,
      });

    page.sent = end;
    this.deliveredOffset = Math.max(this.deliveredOffset, end.offset);
    this.requestSnapshotIfDue();
    this.frameTimer = setTimeout(() => this.flushOutput(), FRAME_INTERVAL_MS);
  }

  /** Returns the text that stands in for output that the journal no longer holds. */
  private skipDiscardedOutput(page: AttachedPage): string {
    const { start } = this.journal;
    if (page.sent.offset >= start.offset) return '';
    const modeChanges = formatModeChanges(page.sent.modes, start.modes);
    page.sent = start;
    if (isAlternateScreen(this.tracker.modes)) this.listener.onRedrawNeeded();
    const notice = isAlternateScreen(start.modes) ? '' : formatNotice('Earlier output was skipped');
    return CANCEL_SEQUENCE + modeChanges + notice;
  }

  private requestSnapshotIfDue(): void {
    const { snapshot, endOffset } = this.journal;
    const isDue =
      endOffset - snapshot.offset >= SNAPSHOT_THRESHOLD_LENGTH &&
      Date.now() - this.lastSnapshotTime >= SNAPSHOT_INTERVAL_MS;
    if (isDue) this.requestSnapshot();
  }

  /** One entry per frame at most: a flood brings thousands of packets, and Hermes shifts slowly. */
  private recordArrival(): void {
    const time = Date.now();
    if (time - (this.recentPackets.at(-1)?.time ?? 0) < FRAME_INTERVAL_MS) return;
    this.recentPackets.push({ offset: this.journal.endOffset, time });
    this.discardOldPackets();
  }

  private discardOldPackets(): void {
    const oldestTime = Date.now() - MAX_REPLY_AGE_MS;
    while (this.recentPackets[0] && this.recentPackets[0].time < oldestTime)
      this.recentPackets.shift();
  }

  private updateBackpressure(): void {
    const backlogLength =
      this.page && this.isVisible ? this.journal.endOffset - this.page.acknowledgedOffset : 0;
    const isPaused = backlogLength >= MAX_BACKLOG_LENGTH;
    if (isPaused === this.isPaused) return;
    this.isPaused = isPaused;
    this.listener.onBackpressureChange(isPaused);
  }
}
