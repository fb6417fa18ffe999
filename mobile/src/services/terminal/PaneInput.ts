import { createStore } from 'zustand/vanilla';

import { convertToBinaryText, encodeUtf8 } from './binaryText';
import type { PaneChannel } from './paneChannel';
import { TypedLine } from './TypedLine';

export interface InputState {
  /** True while keys go straight to the shell. */
  isOpen: boolean;
  /** True while a shell is there to receive keys, whether or not they are being held. */
  isShellReady: boolean;
  /** Typed and never sent. It exists only in memory. */
  heldText: string;
  /** The line that `heldText` continues was being echoed, so it is no password. */
  isEchoed: boolean;
  /** What the user must acknowledge before keys are sent again. */
  warning: 'uncertainKeys' | 'newShell' | null;
}

const LINE_END = /[\r\n\x03]/;
const ESCAPE_SEQUENCE = /\x1b\[[0-?]*[ -/]*[@-~]/g;

/** The part of the held text that Send types. After uncertain keys it stops before Enter. */
export function getSendableText({ heldText, warning }: InputState): string {
  return warning === 'uncertainKeys' ? (heldText.split(/[\r\n]/)[0] ?? '') : heldText;
}

/** Passes a pane's keys to its shell, and holds them whenever they could join a damaged line. */
export class PaneInput {
  readonly store = createStore<InputState>(() => ({
    isOpen: false,
    isShellReady: false,
    heldText: '',
    isEchoed: false,
    warning: null,
  }));
  readonly line = new TypedLine();
  private channel: PaneChannel | null = null;
  private deliveryWaiters: { sentCount: number; resolve(isDelivered: boolean): void }[] = [];
  private hasStarted = false;
  private isLinkSilent = false;
  private sentCount = 0;
  private confirmedCount = 0;
  private isConfirming = false;
  private hasPartialLine = false;
  private isLineEchoed = false;
  private expectedEcho = '';

  writeText(text: string): void {
    const { isOpen, heldText, isEchoed, warning } = this.store.getState();
    if (isOpen) this.sendText(text);
    else if (warning !== 'newShell')
      this.updateState({
        heldText: heldText + text,
        isEchoed: heldText ? isEchoed : this.isLineEchoed,
      });
  }

  /** Call only while the input is open: a paste is never held. */
  writePaste(text: string, isBracketed: boolean): void {
    const body = text.replace(/\r?\n/g, '\r');
    const keys = isBracketed ? `\x1b[200~${body}\x1b[201~` : body;
    if (!this.channel?.paste) return this.sendText(keys);
    this.channel.paste(encodeUtf8(body));
    this.recordSentText(keys);
  }

  /** Resolves with false if the channel ends before the server has confirmed all sent keys. */
  waitForDelivery(): Promise<boolean> {
    const { sentCount } = this;
    if (sentCount === this.confirmedCount) return Promise.resolve(true);
    return new Promise((resolve) => this.deliveryWaiters.push({ sentCount, resolve }));
  }

  /** For mouse and focus reports, which mean nothing later and are never held. */
  writeReport(data: Uint8Array): void {
    if (this.store.getState().isOpen) this.channel?.write(data);
  }

  /** Learns whether the shell echoes the current line. */
  observeOutput(binaryText: string): void {
    if (this.expectedEcho === '') return;
    const text = binaryText.slice(0, 256).replace(ESCAPE_SEQUENCE, '');
    this.isLineEchoed ||= text.startsWith(this.expectedEcho);
    this.expectedEcho = '';
  }

  /** Call once the screen is restored. */
  attachChannel(channel: PaneChannel, isSameShell: boolean): void {
    const { heldText, warning } = this.store.getState();
    const isFirstShell = !this.hasStarted;
    this.channel = channel;
    this.hasStarted = true;
    if (isSameShell) return this.updateState({});
    if (isFirstShell) return this.sendHeldText();
    // The rest of a password would run as a command, and reach the new shell's history.
    const wasTyping = heldText !== '' || warning !== null || this.hasPartialLine;
    this.resetLine();
    this.line.resetLine();
    this.updateState({ heldText: '', warning: wasTyping ? 'newShell' : null });
  }

  /** Call when the channel is gone. Unconfirmed keys are never sent again. */
  detachChannel(): void {
    const isUncertain = this.confirmedCount < this.sentCount;
    this.channel = null;
    this.confirmedCount = this.sentCount;
    this.isConfirming = false;
    this.settleWaiters(false);
    this.updateState(isUncertain ? { warning: 'uncertainKeys' } : {});
  }

  /** Call when the shell has ended, and the pane says so. */
  resetInput(): void {
    this.detachChannel();
    this.resetLine();
    this.line.resetLine();
    this.updateState({ heldText: '', warning: null });
  }

  setLinkSilent(isLinkSilent: boolean): void {
    if (isLinkSilent === this.isLinkSilent) return;
    this.isLinkSilent = isLinkSilent;
    this.updateState({});
  }

  sendHeldText(): void {
    if (!this.channel || this.isLinkSilent) return this.updateState({});
    const state = this.store.getState();
    const text = getSendableText(state);
    if (text !== '') this.sendText(text);
    this.updateState({ heldText: state.heldText.slice(text.length), warning: null });
  }

  /** A warning stays until the screen is back, since the user cannot check the line before. */
  discardHeldText(): void {
    const { isShellReady, warning } = this.store.getState();
    this.updateState({ heldText: '', warning: isShellReady ? null : warning });
  }

  private sendText(text: string): void {
    this.channel?.write(encodeUtf8(text));
    this.recordSentText(text);
  }

  private recordSentText(text: string): void {
    this.line.addKeys(text);
    this.sentCount += 1;
    this.confirmDelivery();
    if (LINE_END.test(text)) this.resetLine();
    this.hasPartialLine ||= !LINE_END.test(text.slice(-1)) && !text.startsWith('\x1b');
    // A prompt that masks its input echoes an asterisk for any key.
    if (this.hasPartialLine && /^[^\0- *\x7f]/.test(text))
      this.expectedEcho ||= convertToBinaryText(encodeUtf8(text.slice(0, 2)).subarray(0, 1));
  }

  /** Keeps one confirmation in flight, however fast the user types. */
  private confirmDelivery(): void {
    const { channel, sentCount } = this;
    if (!channel || this.isConfirming || this.confirmedCount === sentCount) return;
    this.isConfirming = true;
    void channel.confirmDelivery().then(() => {
      if (channel !== this.channel) return;
      this.isConfirming = false;
      this.confirmedCount = sentCount;
      this.settleWaiters(true);
      this.confirmDelivery();
    });
  }

  private settleWaiters(isDelivered: boolean): void {
    const waiters = this.deliveryWaiters;
    this.deliveryWaiters = waiters.filter(({ sentCount }) => sentCount > this.confirmedCount);
    for (const { sentCount, resolve } of waiters)
      if (sentCount <= this.confirmedCount) resolve(isDelivered);
  }

  private resetLine(): void {
    this.hasPartialLine = false;
    this.isLineEchoed = false;
    this.expectedEcho = '';
  }

  private updateState(changes: Partial<InputState>): void {
    const state = { ...this.store.getState(), ...changes };
    const isShellReady = this.channel !== null && !this.isLinkSilent;
    const isOpen = isShellReady && state.heldText === '' && state.warning === null;
    this.store.setState({ ...state, isShellReady, isOpen });
  }
}
