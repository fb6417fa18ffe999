import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '../../../types/subscription';
import { CodedError } from '../../../types/errors';
import type { ProbeRunner } from './ProbeRunner';

export const SAMPLE_INTERVAL_MS = 2000;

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
  /** `previous` is the last value if it is recent and from the same connection. */
  read(context: Context, previous: Value | null): Promise<Value>;
  /** True for an error that only `refresh` retries, such as a refused login. */
  isPermanentError?(error: unknown): boolean;
}

export const EMPTY_READING: Reading<never> = { value: null, updatedAt: null, error: null };

/** Reads a value repeatedly while it is retained and has a context. Reads never overlap. */
export class Poller<Value, Context extends { runner: ProbeRunner }> {
  readonly store = createStore<Reading<Value>>(() => EMPTY_READING);
  private readonly retainers = new Set<{ intervalMs: number }>();
  private pendingRead: Promise<void> | null = null;
  private lastRead: { runner: ProbeRunner; startedAt: number; endedAt: number } | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly getContext: () => Context | null,
    private readonly options: PollerOptions<Value, Context>,
  ) {}

  /** Polls until the result is called. The shortest interval of all retainers applies. */
  retain(intervalMs = this.options.intervalMs): Unsubscribe {
    const retainer = { intervalMs };
    this.retainers.add(retainer);
    this.scheduleRead();
    return () => {
      this.retainers.delete(retainer);
      this.scheduleRead();
    };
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

  /** The value of a read within the default interval, made now if there was none. */
  async readRecentValue(): Promise<Value> {
    if (this.getDelayMs(this.options.intervalMs) <= 0) await this.startRead();
    const { value, error } = this.store.getState();
    if (value !== null && error === null) return value;
    throw error ?? new CodedError('connectionLost', 'Poller has no context');
  }

  /** Call when the result of `getContext` has changed. */
  scheduleRead(): void {
    clearTimeout(this.timer);
    if (this.pendingRead || this.retainers.size === 0 || !this.getContext()) return;
    const intervalMs = Math.min(...[...this.retainers].map((retainer) => retainer.intervalMs));
    const delayMs = this.getDelayMs(intervalMs);
    if (delayMs !== Infinity) this.timer = setTimeout(() => void this.startRead(), delayMs);
  }

  private getDelayMs(intervalMs: number): number {
    if (!this.lastRead || this.lastRead.runner !== this.getContext()?.runner) return 0;
    const { error } = this.store.getState();
    if (error !== null && this.options.isPermanentError?.(error)) return Infinity;
    const [since, waitMs] =
      error === null
        ? [this.lastRead.startedAt, intervalMs]
        : [this.lastRead.endedAt, RETRY_DELAY_MS];
    // The upper bound holds when the device clock is set back.
    return Math.max(0, Math.min(waitMs, since + waitMs - Date.now()));
  }

  private startRead(): Promise<void> {
    clearTimeout(this.timer);
    this.pendingRead ??= this.readValue().finally(() => {
      this.pendingRead = null;
      this.scheduleRead();
    });
    return this.pendingRead;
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
      startedAt - (updatedAt ?? 0) < this.options.intervalMs + MAX_PAUSE_MS;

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
