import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '../../../types/subscription';
import { CodedError, getErrorCode } from '../../../types/errors';
import type { ProbeRunner } from './ProbeRunner';

export const SAMPLE_INTERVAL_MS = 2000;
export const BACKGROUND_INTERVAL_MS = 30_000;
/** Longer than two background samples. A longer silence means that samples are missing. */
export const MAX_SAMPLE_SPACING_MS = 75_000;

const RETRY_DELAY_MS = 5000;
// A rate over a longer pause would be an average, not a current value.
const MAX_PAUSE_MS = 20_000;

export interface Reading<Value> {
  /** The last value that was read. It stays through errors and disconnections. */
  value: Value | null;
  updatedAt: number | null;
  /** Why the latest read failed; null after a success. */
  error: unknown;
}

export interface PollerOptions<Value, Context> {
  intervalMs: number;
  /** Default: `BACKGROUND_INTERVAL_MS`. */
  backgroundIntervalMs?: number;
  /** `previous` is the last value if it is recent and from the same connection. */
  read(context: Context, previous: Value | null): Promise<Value>;
  /** Reads once per connection, before there is a context. After a failure, `read` decides. */
  readEarly?(runner: ProbeRunner): Promise<Value>;
  /** True for an error that only `refresh` retries, such as a refused login. */
  isPermanentError?(error: unknown): boolean;
}

interface Retainer {
  intervalMs: number;
  includesBackground: boolean;
}

export const EMPTY_READING: Reading<never> = { value: null, updatedAt: null, error: null };

/** Reads a value repeatedly while it is retained and has a context. Reads never overlap. */
export class Poller<Value, Context extends { runner: ProbeRunner; isBackground: boolean }> {
  readonly store = createStore<Reading<Value>>(() => EMPTY_READING);
  private readonly retainers = new Set<Retainer>();
  private pendingRead: Promise<void> | null = null;
  private lastRead: { runner: ProbeRunner; startedAt: number; endedAt: number } | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly getContext: () => Context | null,
    private readonly options: PollerOptions<Value, Context>,
  ) {}

  /** Polls in the foreground until the result is called. The shortest interval applies. */
  retain(intervalMs = this.options.intervalMs): Unsubscribe {
    return this.addRetainer({ intervalMs, includesBackground: false });
  }

  /** Like `retain`, and goes on in the background. Only for alerts and job tracking. */
  retainWithBackground(intervalMs = this.options.intervalMs): Unsubscribe {
    return this.addRetainer({ intervalMs, includesBackground: true });
  }

  /** Starts a new read, after any that is under way. Never rejects: the result is in `store`. */
  async refresh(): Promise<void> {
    await this.pendingRead;
    await this.startRead();
  }

  /** Clears the value and reads again, after a change to what `read` depends on. */
  async restart(): Promise<void> {
    await this.pendingRead;
    this.store.setState(EMPTY_READING);
    await this.startRead();
  }

  /** The value of a read within `intervalMs`, made now if there was none. */
  async readRecentValue(intervalMs = this.options.intervalMs): Promise<Value> {
    // Half, so that a caller on the same background schedule never gets the previous round's value.
    const maxAgeMs = Math.max(intervalMs, this.getMinIntervalMs() / 2);
    if (this.lastRead?.runner !== this.getContext()?.runner) await this.pendingRead;
    if (this.getDelayMs(maxAgeMs) <= 0) await this.startRead();
    const { value, error } = this.store.getState();
    if (value !== null && error === null) return value;
    throw error ?? new CodedError('connectionLost', 'Poller has no context');
  }

  /** Call once, at the start of `runner`'s connection. */
  startEarlyRead(runner: ProbeRunner): void {
    if (this.options.readEarly && !this.pendingRead)
      void this.trackRead(this.readEarlyValue(runner, this.options.readEarly));
  }

  /** Call when the result of `getContext` has changed. */
  scheduleRead(): void {
    clearTimeout(this.timer);
    const context = this.getContext();
    if (this.pendingRead || !context) return;
    const intervals = [...this.retainers]
      .filter(({ includesBackground }) => includesBackground || !context.isBackground)
      .map(({ intervalMs }) => intervalMs);
    if (intervals.length === 0) return;
    const delayMs = this.getDelayMs(Math.max(Math.min(...intervals), this.getMinIntervalMs()));
    if (delayMs !== Infinity) this.timer = setTimeout(() => void this.startRead(), delayMs);
  }

  private addRetainer(retainer: Retainer): Unsubscribe {
    this.retainers.add(retainer);
    this.scheduleRead();
    return () => {
      this.retainers.delete(retainer);
      this.scheduleRead();
    };
  }

  private getMinIntervalMs(): number {
    if (!this.getContext()?.isBackground) return 0;
    return this.options.backgroundIntervalMs ?? BACKGROUND_INTERVAL_MS;
  }

  private getDelayMs(intervalMs: number): number {
    if (!this.lastRead || this.lastRead.runner !== this.getContext()?.runner) return 0;
    const { error } = this.store.getState();
    if (error !== null && this.options.isPermanentError?.(error)) return Infinity;
    const [since, waitMs] =
      error === null
        ? [this.lastRead.startedAt, intervalMs]
        : [
            this.lastRead.endedAt,
            this.getContext()?.isBackground ? BACKGROUND_INTERVAL_MS : RETRY_DELAY_MS,
          ];
    // The upper bound holds when the device clock is set back.
    return Math.max(0, Math.min(waitMs, since + waitMs - Date.now()));
  }

  private startRead(): Promise<void> {
    clearTimeout(this.timer);
    return this.pendingRead ?? this.trackRead(this.readValue());
  }

  private trackRead(read: Promise<void>): Promise<void> {
    this.pendingRead = read.finally(() => {
      this.pendingRead = null;
      this.scheduleRead();
    });
    return this.pendingRead;
  }

  private async readEarlyValue(
    runner: ProbeRunner,
    read: (runner: ProbeRunner) => Promise<Value>,
  ): Promise<void> {
    const startedAt = Date.now();
    let reading: Partial<Reading<Value>>;
    try {
      reading = { value: await read(runner), updatedAt: Date.now(), error: null };
    } catch (error) {
      // A tool that hangs would take as long again.
      if (getErrorCode(error) !== 'timeout') return;
      reading = { error };
    }
    this.lastRead = { runner, startedAt, endedAt: Date.now() };
    this.store.setState(reading);
  }

  private async readValue(): Promise<void> {
    const context = this.getContext();
    if (!context) return;
    const { runner } = context;
    const startedAt = Date.now();
    const { value, updatedAt, error } = this.store.getState();
    const isContinuous =
      error === null &&
      this.lastRead?.runner === runner &&
      startedAt - (updatedAt ?? 0) <
        Math.max(this.options.intervalMs, this.getMinIntervalMs()) + MAX_PAUSE_MS;

    let reading: Partial<Reading<Value>>;
    try {
      const nextValue = await this.options.read(context, isContinuous ? value : null);
      reading = { value: nextValue, updatedAt: Date.now(), error: null };
    } catch (readError) {
      reading = { error: readError };
    }
    if (this.getContext()?.runner !== runner) return;
    this.lastRead = { runner, startedAt, endedAt: Date.now() };
    this.store.setState(reading);
  }
}
