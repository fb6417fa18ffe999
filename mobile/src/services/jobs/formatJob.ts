import type { HourCycle } from '../../types/hourCycle';
import { formatDateTime, formatTime } from '../formatDates';
import { formatNumber, joinLabels } from '../telemetry/formatReadings';
import type { JobProgress } from './jobProgress';

// Within this time, a time of day cannot be taken for that of another day.
const SAME_DAY_MS = 20 * 3_600_000;

/** Four significant digits: "1.794", "12,600" or "1.1e-4". */
export function formatMetric(value: number): string {
  const magnitude = Math.abs(value);
  if (magnitude >= 1000 && magnitude < 1e7) return formatNumber(value);
  const isExtreme = magnitude !== 0 && (magnitude < 0.001 || magnitude >= 1e7);
  return isExtreme
    ? Number(value.toPrecision(3)).toExponential()
    : String(Number(value.toPrecision(4)));
}

export function formatFraction(fraction: number): string {
  // The epsilon keeps 0.29 * 100 from rounding down to 28.
  return `${Math.floor(100 * fraction + 1e-9)}%`;
}

function formatCounter(name: string, count: number, total: number | null): string {
  return `${name} ${formatNumber(count)}${total === null ? '' : ` of ${formatNumber(total)}`}`;
}

/** "step 12,605 of 20,000", "epoch 36 of 100" or "epoch 3 · 45% of this epoch". */
export function formatPosition({
  step,
  totalSteps,
  epoch,
  totalEpochs,
  fraction,
  epochFraction,
}: JobProgress): string {
  const epochText = epoch !== null && formatCounter('epoch', epoch, totalEpochs);
  if (epochFraction !== null)
    return joinLabels(epochText, `${formatFraction(epochFraction)} of this epoch`);
  if (step !== null && (totalSteps !== null || totalEpochs === null))
    return formatCounter('step', step, totalSteps);
  return epochText || (fraction === null ? '' : formatFraction(fraction));
}

export function formatLoss({ loss, isLossNan }: JobProgress): string | null {
  if (isLossNan) return 'loss NaN';
  return loss === null ? null : `loss\u00a0${formatMetric(loss)}`;
}

/** "02:40", with the date when it is further away. */
export function formatNearTime(time: number, hourCycle: HourCycle, now: number): string {
  return Math.abs(time - now) < SAME_DAY_MS
    ? formatTime(time, hourCycle)
    : formatDateTime(time, hourCycle);
}

/** "GPU 0–3" or "GPU 0, 2". */
export function formatGpuRange(indexes: number[]): string | null {
  const [first = 0] = indexes;
  if (indexes.length === 0) return null;
  const isRange =
    indexes.length > 2 && indexes.every((index, position) => index === first + position);
  return `GPU ${isRange ? `${first}–${indexes.at(-1)}` : indexes.join(', ')}`;
}
