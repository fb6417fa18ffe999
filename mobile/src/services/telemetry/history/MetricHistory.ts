import { createStore } from 'zustand/vanilla';

import { SAMPLE_INTERVAL_MS } from '../engine/Poller';
import type { Gpu } from '../gpu/gpu';

export const HISTORY_DURATION_MS = 3_600_000;

const CAPACITY = HISTORY_DURATION_MS / SAMPLE_INTERVAL_MS;

export type GpuSample = Pick<Gpu, 'index' | 'util' | 'memUsed' | 'memTotal' | 'tempC'>;

export interface MetricSample {
  /** Milliseconds since the Unix epoch. */
  t: number;
  /** True for the first sample after a disconnection, an error or time in the background. */
  isAfterGap: boolean;
  cpuPct: number | null;
  memUsed: number | null;
  memTotal: number | null;
  /** Of the fullest local disk. */
  diskUsedPct: number | null;
  temps: Record<string, number>;
  gpus: GpuSample[];
}

/** A ring buffer of one hour of samples. */
export class MetricHistory {
  readonly store = createStore<{ latest: MetricSample | null }>(() => ({ latest: null }));
  private readonly samples: MetricSample[] = [];
  private nextIndex = 0;

  addSample(sample: MetricSample): void {
    this.samples[this.nextIndex] = sample;
    this.nextIndex = (this.nextIndex + 1) % CAPACITY;
    this.store.setState({ latest: sample });
  }

  /** Completes a latest sample that was taken before the GPU tool had answered. */
  fillLatestGpus(gpus: GpuSample[]): void {
    const { latest } = this.store.getState();
    if (!latest || latest.gpus.length > 0) return;
    this.nextIndex = (this.nextIndex + CAPACITY - 1) % CAPACITY;
    this.addSample({ ...latest, gpus });
  }

  /** Oldest first. */
  getSamplesSince(startTime: number): MetricSample[] {
    return [...this.samples.slice(this.nextIndex), ...this.samples.slice(0, this.nextIndex)].filter(
      ({ t }) => t >= startTime,
    );
  }
}
