import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { CurvePoint } from '../../services/jobs/curves/curvePoints';
import type { CurveScale } from '../../services/jobs/curves/curveScale';
import { useTheme } from '../../theme/useTheme';
import { GridLine } from '../charts/GridLine';

export const CURVE_HEIGHT = 156;
export const GRID_LEVELS = [1, 0.5, 0];

// Keeps the dots at the edges from being clipped.
const INSET = 5;
const MAX_DOT_COUNT = 30;

interface CurvePlotProps {
  training: CurvePoint[];
  /** `training` itself when smoothing is off. */
  smoothed: CurvePoint[];
  evaluation: CurvePoint[];
  scale: CurveScale;
  maxX: number;
  width: number;
}

export const CurvePlot = memo(function CurvePlot({
  training,
  smoothed,
  evaluation,
  scale,
  maxX,
  width,
}: CurvePlotProps) {
  const { colors } = useTheme();
  const getX = ({ x }: CurvePoint) => INSET + ((width - 2 * INSET) * x) / maxX;
  const getLevelY = (level: number) => INSET + (CURVE_HEIGHT - 2 * INSET) * (1 - level);
  const getY = ({ value }: CurvePoint) => getLevelY(scale.getLevel(value));
  const formatLine = (points: CurvePoint[]) =>
    points
      .map(
        (point, index) =>
          `${index === 0 ? 'M' : 'L'}${getX(point).toFixed(1)} ${getY(point).toFixed(1)}`,
      )
      .join('');
  const lastPoint = smoothed.at(-1);
  return (
    <Svg width={width} height={CURVE_HEIGHT} pointerEvents="none">
      {GRID_LEVELS.map(getLevelY).map((y) => (
        <GridLine key={y} y={y} width={width} />
      ))}
      {smoothed !== training && (
        <Path d={formatLine(training)} fill="none" stroke={colors.primary} strokeOpacity={0.3} />
      )}
      <Path
        d={formatLine(smoothed)}
        fill="none"
        stroke={colors.primary}
        strokeWidth={1.75}
        strokeLinejoin="round"
      />
      <Path
        d={formatLine(evaluation)}
        fill="none"
        stroke={colors.vram}
        strokeWidth={1.5}
        strokeDasharray="4 3"
      />
      {evaluation.length <= MAX_DOT_COUNT &&
        evaluation.map((point) => (
          <Circle key={point.x} cx={getX(point)} cy={getY(point)} r={2.5} fill={colors.vram} />
        ))}
      {lastPoint && (
        <Circle cx={getX(lastPoint)} cy={getY(lastPoint)} r={4} fill={colors.primary} />
      )}
    </Svg>
  );
});
