import { createStore } from 'zustand/vanilla';

import { getErrorCode } from '../../types/errors';
import type { Unsubscribe } from '../../types/subscription';
import { EMPTY_READING, type Reading } from '../telemetry/engine/Poller';
import type { ProbeContext, ServerPoller } from '../telemetry/engine/probeContext';
import type { TelemetryEngine } from '../telemetry/TelemetryEngine';

const MIN_INTERVAL_MS = 60_000;
const MAX_INTERVAL_MS = 8 * MIN_INTERVAL_MS;
const SLOW_ANSWER_MS = 10_000;
const SCHEDULE_CHECK_INTERVAL_MS = 2000;

/**
 * Polls a Slurm controller, which many users share. Unlike `Poller`, it keeps its interval after
 * an error and across reconnections, and doubles it while the controller is slow or down.
 */
export class ControllerPoller<Value> {
  readonly store = createStore<Reading<Value>>(() => EMPTY_READING);
  private readonly scheduler: ServerPoller<void>;
  private intervalMs = MIN_INTERVAL_MS;
  private askedAt = -Infinity;
  private isRefreshRequested = false;

  constructor(
    engine: TelemetryEngine,
    private readonly read: (context: ProbeContext) => Promise<Value>,
  ) {
    this.scheduler = engine.createPoller({
      intervalMs: SCHEDULE_CHECK_INTERVAL_MS,
      read: (context) => this.readIfDue(context),
    });
  }

  retain(): Unsubscribe {
    return this.scheduler.retain();
  }

  retainWithBackground(): Unsubscribe {
    return this.scheduler.retainWithBackground();
  }

  /** Asks at once. Only for an action of the user. Never rejects. */
  refresh(): Promise<void> {
    this.isRefreshRequested = true;
    return this.scheduler.refresh();
  }

  private async readIfDue(context: ProbeContext): Promise<void> {
    // The absolute value holds when the device clock is set back.
    if (!this.isRefreshRequested && Math.abs(Date.now() - this.askedAt) < this.intervalMs) return;
    this.isRefreshRequested = false;
    this.askedAt = Date.now();
    let needsBackoff: boolean;
    try {
      const value = await this.read(context);
      this.store.setState({ value, updatedAt: Date.now(), error: null });
      needsBackoff = Date.now() - this.askedAt > SLOW_ANSWER_MS;
    } catch (error) {
      this.store.setState({ error });
      needsBackoff = !['connectionLost', 'channelClosed'].includes(getErrorCode(error));
    }
    this.intervalMs = needsBackoff
      ? Math.min(MAX_INTERVAL_MS, 2 * this.intervalMs)
      : MIN_INTERVAL_MS;
  }
}
