import type { CurvePoint } from './curvePoints';

export interface CurveScale {
  /** From 0 at the bottom to 1 at the top. */
  getLevel(value: number): number;
  getValue(level: number): number;
}

/** An exponential moving average without its start-up bias, as TensorBoard draws it. */
export function smoothPoints(points: CurvePoint[], weight: number): CurvePoint[] {
  let average = 0;
  return points.map(({ x, value }, index) => {
    average = weight * average + (1 - weight) * value;
    return { x, value: average / (1 - weight ** (index + 1)) };
  });
}

/** A logarithmic scale needs every value to be positive. */
export function createCurveScale(values: number[], isLogarithmic: boolean): CurveScale {
  const transform = (value: number) => (isLogarithmic ? Math.log(value) : value);
  const low = transform(Math.min(...values));
  const span = transform(Math.max(...values)) - low;
  return {
    getLevel: (value) => (span > 0 ? (transform(value) - low) / span : 0.5),
    getValue: (level) => (isLogarithmic ? Math.exp(low + level * span) : low + level * span),
  };
}

export function findNearestPoint(points: CurvePoint[], x: number): CurvePoint | undefined {
  return points.reduce<CurvePoint | undefined>(
    (nearest, point) =>
      nearest && Math.abs(nearest.x - x) <= Math.abs(point.x - x) ? nearest : point,
    undefined,
  );
}
