import { memo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import {
  buildSegments,
  type ChartPoint,
  type MetricSelector,
} from '../../services/telemetry/history/chartSeries';
import type { MetricSample } from '../../services/telemetry/history/MetricHistory';
import type { Tone } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { GridLine } from '../charts/GridLine';

export const PLOT_HEIGHT = 104;

const BUCKET_WIDTH = 3;
// Keeps a line at 0 or 100 % from being clipped.
const PLOT_INSET = 3;
const DOT_RADIUS = 3;

/** A percentage over time. The first series of a chart is filled. */
export interface ChartSeries {
  label: string;
  tone: Tone;
  selectValue: MetricSelector;
}

interface ChartPlotProps {
  samples: MetricSample[];
  series: ChartSeries[];
  endTime: number;
  durationMs: number;
  width: number;
}

function getY(percent: number): number {
  return PLOT_INSET + (1 - Math.min(100, percent) / 100) * (PLOT_HEIGHT - 2 * PLOT_INSET);
}

export const ChartPlot = memo(function ChartPlot({
  samples,
  series,
  endTime,
  durationMs,
  width,
}: ChartPlotProps) {
  const { colors } = useTheme();
  const getX = (point?: ChartPoint) =>
    (width * (1 - (endTime - (point?.t ?? 0)) / durationMs)).toFixed(1);
  // The zero-length first step makes a lone sample visible as a dot.
  const formatLine = (points: ChartPoint[]) =>
    `M${points.map((point) => `${getX(point)} ${getY(point.value).toFixed(1)}`).join('L')}h0`;
  const formatArea = (points: ChartPoint[]) =>
    `${formatLine(points)}V${getY(0)}H${getX(points[0])}Z`;

  return (
    <Svg width={width} height={PLOT_HEIGHT} pointerEvents="none">
      {[0, 50, 100].map(getY).map((y) => (
        <GridLine key={y} y={y} width={width} />
      ))}
      {series.map(({ label, tone, selectValue }, index) => {
        const segments = buildSegments(samples, selectValue, (durationMs * BUCKET_WIDTH) / width);
        const latestPoint = segments.at(-1)?.at(-1);
        return (
          <G key={label}>
            {index === 0 && (
              <Path d={segments.map(formatArea).join('')} fill={colors[tone]} fillOpacity={0.14} />
            )}
            <Path
              d={segments.map(formatLine).join('')}
              fill="none"
              stroke={colors[tone]}
              strokeWidth={1.75}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
            {latestPoint && (
              <Circle
                cx={Number(getX(latestPoint)) - DOT_RADIUS}
                cy={getY(latestPoint.value)}
                r={DOT_RADIUS}
                fill={colors[tone]}
              />
            )}
          </G>
        );
      })}
    </Svg>
  );
});
