import { getPercent } from '../parseValues';
import type { GpuSample, MetricSample } from './MetricHistory';

export type MetricSelector = (sample: MetricSample) => number | null;

export interface ChartPoint {
  t: number;
  value: number;
}

interface Bucket {
  index: number;
  low: ChartPoint;
  high: ChartPoint;
}

// Samples further apart than this are not joined, and a touch between them finds none.
const MAX_SAMPLE_SPACING_MS = 15_000;

/**
 * Lines to draw, broken at each gap and unknown value. Each period of `bucketMs` keeps its lowest
 * and highest point, so that no peak is lost. Periods are aligned to the epoch, so a line keeps
 * its shape while it scrolls.
 */
export function buildSegments(
  samples: MetricSample[],
  selectValue: MetricSelector,
  bucketMs: number,
): ChartPoint[][] {
  const segments: ChartPoint[][] = [];
  let segment: ChartPoint[] = [];
  let bucket = null as Bucket | null;
  let previousTime = -Infinity;

  const flushBucket = () => {
    if (!bucket) return;
    const { low, high } = bucket;
    segment.push(...(low === high ? [low] : low.t < high.t ? [low, high] : [high, low]));
    bucket = null;
  };

  for (const sample of samples) {
    const value = selectValue(sample);
    if (value === null) {
      previousTime = -Infinity;
      continue;
    }
    const point = { t: sample.t, value };
    const index = Math.floor(sample.t / bucketMs);
    if (sample.isAfterGap || sample.t - previousTime > MAX_SAMPLE_SPACING_MS) {
      flushBucket();
      segment = [];
      segments.push(segment);
    }
    if (bucket?.index !== index) flushBucket();
    bucket ??= { index, low: point, high: point };
    if (value < bucket.low.value) bucket.low = point;
    if (value > bucket.high.value) bucket.high = point;
    previousTime = sample.t;
  }
  flushBucket();
  return segments;
}

/** The sample nearest to `time`; undefined inside a gap. */
export function findNearestSample(samples: MetricSample[], time: number): MetricSample | undefined {
  let nearest: MetricSample | undefined;
  let distanceMs = MAX_SAMPLE_SPACING_MS;
  for (const sample of samples) {
    if (Math.abs(sample.t - time) > distanceMs) continue;
    nearest = sample;
    distanceMs = Math.abs(sample.t - time);
  }
  return nearest;
}

export function getVramPercent({ memUsed, memTotal }: GpuSample): number | null {
  return getPercent(memUsed, memTotal);
}

/** The value of one GPU, or with `gpuIndex` null the mean of those that report it. */
export function createGpuSelector(
  selectValue: (gpu: GpuSample) => number | null,
  gpuIndex: number | null,
): MetricSelector {
  return ({ gpus }) => {
    let sum = 0;
    let count = 0;
    for (const gpu of gpus) {
      const value = gpuIndex === null || gpu.index === gpuIndex ? selectValue(gpu) : null;
      if (value === null) continue;
      sum += value;
      count += 1;
    }
    return count > 0 ? sum / count : null;
  };
}
