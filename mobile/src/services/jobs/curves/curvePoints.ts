import { yieldToEventLoop } from '../../yieldToEventLoop';
import { EVALUATION_LOSS, EVALUATION_PREFIX, LOSS } from '../output/metricNames';
import type { MetricFormat } from './curveProbes';

// About two per point of a phone's width.
const MAX_POINT_COUNT = 800;
const MAX_SERIES_COUNT = 32;
const VALUE_BATCH_SIZE = 5000;
// These count the run's progress, or time an evaluation.
const HIDDEN_NAME_PATTERN =
  /^(eval\/)?(epoch|step|global_step|v_num|hp_metric|runtime|\w+_per_second|flos|total_flos|time|timestamp|wall_time)?$/;

export interface CurvePoint {
  x: number;
  value: number;
}

export type CurveAxis = 'step' | 'epoch';

export interface MetricValue extends CurvePoint {
  /** The result of `normalizeMetricName`. */
  name: string;
  axis: CurveAxis;
}

/** One metric, in training and in evaluation. */
export interface Curve {
  name: string;
  axis: CurveAxis;
  training: CurvePoint[];
  evaluation: CurvePoint[];
}

export interface JobCurves {
  curves: Curve[];
  /** Null when no source has a curve. */
  source: { format: MetricFormat; path: string | null } | null;
}

/** At most one point per equal part of the x range, and always the last. */
export function thinPoints(points: CurvePoint[], count: number): CurvePoint[] {
  const firstX = points[0]?.x ?? 0;
  const spacing = ((points.at(-1)?.x ?? 0) - firstX) / count;
  const getPart = (point?: CurvePoint) => point && Math.ceil((point.x - firstX) / spacing);
  return points.length <= count
    ? points
    : points.filter((point, index) => getPart(point) !== getPart(points[index + 1]));
}

/** The points that one source has yielded so far. */
export class CurveBuffer {
  private readonly series = new Map<string, { axis: CurveAxis; points: CurvePoint[] }>();

  /** Yields to the event loop between batches. */
  async addValues(values: MetricValue[]): Promise<void> {
    for (const [index, value] of values.entries()) {
      if (index % VALUE_BATCH_SIZE === VALUE_BATCH_SIZE - 1) await yieldToEventLoop();
      this.addValue(value);
    }
  }

  private addValue({ name, axis, x, value }: MetricValue): void {
    if (!Number.isFinite(value) || HIDDEN_NAME_PATTERN.test(name)) return;
    const isLoss = name === LOSS || name === EVALUATION_LOSS;
    if (!this.series.has(name) && this.series.size >= MAX_SERIES_COUNT && !isLoss) return;
    const series = this.series.get(name) ?? { axis, points: [] };
    this.series.set(name, series);
    if (series.axis !== axis) return;
    // A run that restarts from a checkpoint replaces what it had reported after it.
    while ((series.points.at(-1)?.x ?? -Infinity) >= x) series.points.pop();
    series.points.push({ x, value });
    if (series.points.length > 2 * MAX_POINT_COUNT)
      series.points = thinPoints(series.points, MAX_POINT_COUNT);
  }

  listSeries() {
    return [...this.series].map(([name, { axis, points }]) => ({
      name,
      axis,
      points: [...points],
    }));
  }
}

/** Pairs each metric with its evaluation. The loss comes first. */
export function combineCurves(buffers: CurveBuffer[]): Curve[] {
  const curves = new Map<string, Curve>();
  for (const { name, axis, points } of buffers.flatMap((buffer) => buffer.listSeries())) {
    const baseName = name.replace(EVALUATION_PREFIX, '');
    const curve = curves.get(baseName) ?? { name: baseName, axis, training: [], evaluation: [] };
    const kind = name === baseName ? 'training' : 'evaluation';
    if (curve.axis === axis && points.length > curve[kind].length) curve[kind] = points;
    curves.set(baseName, curve);
  }
  return [...curves.values()].sort(
    (first, second) => Number(second.name === LOSS) - Number(first.name === LOSS),
  );
}
