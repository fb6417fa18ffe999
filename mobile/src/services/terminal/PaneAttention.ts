import { createStore } from 'zustand/vanilla';

import { AttentionScanner } from './AttentionScanner';

// A bell this soon after a key answers that key, as a failed completion does.
const KEY_BELL_INTERVAL_MS = 1000;

/** Whether a pane's program has asked for the user, who has not looked yet. */
export class PaneAttention {
  /** `request` is a new object each time. Its message is empty for a bell. */
  readonly store = createStore<{ request: { message: string } | null }>(() => ({ request: null }));
  private readonly scanner = new AttentionScanner();
  private lastKeyTime = -Infinity;

  observeOutput(binaryText: string): void {
    const message = this.scanner.scanOutput(binaryText);
    if (message === null) return;
    if (message === '' && Date.now() - this.lastKeyTime < KEY_BELL_INTERVAL_MS) return;
    this.store.setState({ request: { message } });
  }

  observeInput(text: string): void {
    this.lastKeyTime = text.endsWith('\r') ? -Infinity : Date.now();
    this.clearRequest();
  }

  clearRequest(): void {
    if (this.store.getState().request) this.store.setState({ request: null });
  }
}
