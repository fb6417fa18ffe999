// Joins a burst of edits, such as an import, into one sync.
const EDIT_DELAY_MS = 1000;
const PULL_INTERVAL_MS = 3 * 60_000;
const FIRST_RETRY_DELAY_MS = 5000;

/** Decides when the next sync runs. The return to the foreground runs one too. */
export class SyncScheduler {
  private editTimer: ReturnType<typeof setTimeout> | undefined;
  private intervalTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly runSync: () => void,
    private readonly isForeground: () => boolean,
  ) {}

  /** Also in the background, which the app can enter just after an edit. */
  scheduleAfterEdit(): void {
    clearTimeout(this.editTimer);
    this.editTimer = setTimeout(this.runSync, EDIT_DELAY_MS);
  }

  scheduleNextRun(hasSucceeded: boolean): void {
    const retryDelayMs = FIRST_RETRY_DELAY_MS * 2 ** this.failureCount;
    this.failureCount = hasSucceeded ? 0 : this.failureCount + 1;
    const delayMs = hasSucceeded ? PULL_INTERVAL_MS : Math.min(retryDelayMs, PULL_INTERVAL_MS);
    this.intervalTimer = setTimeout(() => this.isForeground() && this.runSync(), delayMs);
    // In Node, where benchmarks and tests run, an endless schedule would keep the process alive.
    this.intervalTimer.unref?.();
  }

  cancelRun(): void {
    clearTimeout(this.editTimer);
    clearTimeout(this.intervalTimer);
  }
}
