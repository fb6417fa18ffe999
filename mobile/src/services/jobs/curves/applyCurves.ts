import { EMPTY_PROGRESS, hasPosition } from '../jobProgress';
import type { JobRecord } from '../jobRecord';
import { LOSS } from '../output/metricNames';
import { thinPoints, type Curve } from './curvePoints';

const TREND_POINT_COUNT = 32;

/** Sets the job's loss trend, and its step and loss when its output has none. */
export function applyCurves(job: JobRecord, curves: Curve[]): JobRecord {
  const curve = curves.find(({ name }) => name === LOSS);
  const lastPoint = curve?.training.at(-1);
  if (!curve || !lastPoint) return job;
  const lossTrend = thinPoints(curve.training, TREND_POINT_COUNT).map(({ value }) =>
    Number(value.toPrecision(4)),
  );
  if (hasPosition(job.progress) && !job.isProgressFromMetrics) return { ...job, lossTrend };
  const progress = { ...EMPTY_PROGRESS, [curve.axis]: lastPoint.x, loss: lastPoint.value };
  return { ...job, lossTrend, progress, isProgressFromMetrics: true };
}
