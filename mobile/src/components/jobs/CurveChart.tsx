import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Curve } from '../../services/jobs/curves/curvePoints';
import {
  createCurveScale,
  findNearestPoint,
  smoothPoints,
} from '../../services/jobs/curves/curveScale';
import { formatMetric } from '../../services/jobs/formatJob';
import { LegendEntry } from '../charts/LegendEntry';
import { PlotFrame } from '../charts/PlotFrame';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Stack';
import { CURVE_HEIGHT, CurvePlot, GRID_LEVELS } from './CurvePlot';

// The average spans about this fraction of the points, so a short curve stays as it is.
const SMOOTHING_SPAN = 0.03;
// On an axis of the whole run, a shorter curve is too narrow to read.
const MIN_RUN_FRACTION = 0.25;

interface CurveChartProps {
  curve: Curve;
  /** The run's total, if known. The x axis ends there from `MIN_RUN_FRACTION` of it on. */
  total: number | null;
  isSmoothed: boolean;
  isLogarithmic: boolean;
}

/** While a finger rests on the plot, the legend shows the values under it. */
export function CurveChart({ curve, total, isSmoothed, isLogarithmic }: CurveChartProps) {
  const [cursorFraction, setCursorFraction] = useState<number | null>(null);
  const plot = useMemo(() => {
    const [training = [], evaluation = []] = [curve.training, curve.evaluation].map((points) =>
      isLogarithmic ? points.filter(({ value }) => value > 0) : points,
    );
    const points = [...training, ...evaluation];
    const weight = 1 - 1 / Math.max(1, SMOOTHING_SPAN * training.length);
    const lastX = Math.max(1, ...points.map(({ x }) => x));
    return {
      training,
      evaluation,
      smoothed: isSmoothed ? smoothPoints(training, weight) : training,
      scale: createCurveScale(
        points.length > 0 ? points.map(({ value }) => value) : [1],
        isLogarithmic,
      ),
      maxX: total !== null && lastX >= MIN_RUN_FRACTION * total ? Math.max(lastX, total) : lastX,
    };
  }, [curve, total, isSmoothed, isLogarithmic]);

  const touchedX = plot.maxX * (cursorFraction ?? 1);
  const legend = [
    { label: 'train', tone: 'primary' as const, point: findNearestPoint(curve.training, touchedX) },
    { label: 'eval', tone: 'vram' as const, point: findNearestPoint(curve.evaluation, touchedX) },
  ].flatMap(({ point, ...series }) => (point ? { ...series, ...point } : []));

  return (
    <Column gap="sm">
      <Row isWrapping gap="md">
        {legend.map(({ label, tone, value }) => (
          <LegendEntry key={label} label={label} tone={tone} valueText={formatMetric(value)} />
        ))}
        {cursorFraction !== null && (
          <AppText variant="caption" tone="muted">
            {curve.axis} {formatMetric(legend[0]?.x ?? 0)}
          </AppText>
        )}
      </Row>
      <Row style={styles.body}>
        <Column isFlexible gap="xs">
          <PlotFrame
            label={`${curve.name} chart`}
            height={CURVE_HEIGHT}
            cursorFraction={cursorFraction}
            onCursorChange={setCursorFraction}
            renderPlot={(width) => <CurvePlot {...plot} width={width} />}
          />
          <Row style={styles.spread}>
            {['0', `${formatMetric(plot.maxX)} ${curve.axis}s`].map((text) => (
              <AppText key={text} variant="micro" tone="muted">
                {text}
              </AppText>
            ))}
          </Row>
        </Column>
        <View aria-hidden style={styles.axis}>
          {GRID_LEVELS.map((level) => (
            <AppText key={level} variant="micro" tone="muted" maxFontSizeMultiplier={1.3}>
              {formatMetric(Number(plot.scale.getValue(level).toPrecision(3)))}
            </AppText>
          ))}
        </View>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { alignItems: 'flex-start' },
  spread: { justifyContent: 'space-between' },
  axis: {
    height: CURVE_HEIGHT + 4,
    marginTop: -2,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
});
