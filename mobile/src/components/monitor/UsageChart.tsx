import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useHourCycle } from '../../hooks/useHourCycle';
import { formatTime } from '../../services/formatDates';
import { formatPercent } from '../../services/telemetry/formatReadings';
import { findNearestSample } from '../../services/telemetry/history/chartSeries';
import {
  HISTORY_DURATION_MS,
  type MetricHistory,
} from '../../services/telemetry/history/MetricHistory';
import { MIN_TOUCH_SIZE, radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { LegendEntry } from '../charts/LegendEntry';
import { PlotFrame } from '../charts/PlotFrame';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { ChartPlot, PLOT_HEIGHT, type ChartSeries } from './ChartPlot';

const MIN_DURATION_MS = 20_000;
const RANGES = [
  { label: '15 min', durationMs: HISTORY_DURATION_MS / 4 },
  { label: '1 h', durationMs: HISTORY_DURATION_MS },
] as const;

const RangePicker = memo(function RangePicker({
  rangeMs,
  onChange,
}: {
  rangeMs: number;
  onChange(rangeMs: number): void;
}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Time range" style={styles.ranges}>
      {RANGES.map((range) => {
        const isSelected = range.durationMs === rangeMs;
        return (
          <Touchable
            key={range.label}
            role="radio"
            label={range.label}
            aria-checked={isSelected}
            onPress={() => onChange(range.durationMs)}
            style={styles.rangeButton}
          >
            <View style={[styles.range, isSelected && styles.selectedRange]}>
              <AppText variant="caption" tone={isSelected ? 'text' : 'muted'}>
                {range.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
});

interface UsageChartProps {
  label: string;
  history: MetricHistory;
  /** Keep it stable between renders. */
  series: ChartSeries[];
}

/** While a finger rests on the plot, the legend shows the sample under it. */
export const UsageChart = memo(function UsageChart({ label, history, series }: UsageChartProps) {
  const styles = useStyles();
  const hourCycle = useHourCycle();
  const latest = useStore(history.store, (state) => state.latest);
  const [rangeMs, setRangeMs] = useState(RANGES[0].durationMs);
  const [cursorFraction, setCursorFraction] = useState<number | null>(null);

  const endTime = latest?.t ?? 0;
  const samples = useMemo(
    () => history.getSamplesSince(endTime - rangeMs),
    [history, endTime, rangeMs],
  );
  // The axis grows to the range, so that the first samples after connecting fill the plot.
  const durationMs = Math.max(MIN_DURATION_MS, endTime - (samples[0]?.t ?? endTime));
  const startTime = endTime - durationMs;
  const touchTime = cursorFraction === null ? null : startTime + cursorFraction * durationMs;
  const shownSample = touchTime === null ? latest : findNearestSample(samples, touchTime);
  // Within a minute or two, both ends of the axis could show the same minute.
  const axisUnit = durationMs < 120_000 ? 'second' : 'minute';
  const formatAxisTime = (time: number) => (latest ? formatTime(time, hourCycle, axisUnit) : '');

  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Row isWrapping isFlexible style={styles.legend}>
          {series.map(({ label, tone, selectValue }) => (
            <LegendEntry
              key={label}
              label={label}
              tone={tone}
              valueText={formatPercent(shownSample ? selectValue(shownSample) : null)}
            />
          ))}
        </Row>
        <RangePicker rangeMs={rangeMs} onChange={setRangeMs} />
      </Row>
      <Row style={styles.body}>
        <Column isFlexible gap="xs">
          <PlotFrame
            label={label}
            height={PLOT_HEIGHT}
            cursorFraction={cursorFraction}
            onCursorChange={setCursorFraction}
            renderPlot={(width) => (
              <ChartPlot {...{ samples, series, endTime, durationMs, width }} />
            )}
          />
          <Row style={styles.spread}>
            <AppText variant="micro" tone="muted">
              {formatAxisTime(startTime)}
            </AppText>
            {touchTime !== null && (
              <AppText variant="micro" isBold>
                {formatTime(touchTime, hourCycle, 'second')}
                {!shownSample && ' · no reading'}
              </AppText>
            )}
            <AppText variant="micro" tone="muted">
              {formatAxisTime(endTime)}
            </AppText>
          </Row>
        </Column>
        <View aria-hidden style={styles.axis}>
          {[100, 50, 0].map((percent) => (
            <AppText key={percent} variant="micro" tone="muted" maxFontSizeMultiplier={1.3}>
              {`${percent}%`}
            </AppText>
          ))}
        </View>
      </Row>
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { gap: space.xs, paddingTop: space.xs, paddingBottom: space.sm + 2 },
  legend: { rowGap: 0, paddingVertical: space.sm },
  ranges: { flexDirection: 'row', marginRight: -space.sm },
  rangeButton: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  range: { paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.key },
  selectedRange: { backgroundColor: colors.raised },
  body: { alignItems: 'flex-start' },
  spread: { justifyContent: 'space-between' },
  axis: {
    height: PLOT_HEIGHT + 12,
    marginTop: -6,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
}));
