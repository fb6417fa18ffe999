import { memo, useMemo, useRef, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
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
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { ChartPlot, PLOT_HEIGHT, type ChartSeries } from './ChartPlot';
import { Dot } from './metricViews';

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
  const [width, setWidth] = useState(0);
  const [touchX, setTouchX] = useState<number | null>(null);
  const plotPageX = useRef(0);

  const endTime = latest?.t ?? 0;
  const samples = useMemo(
    () => history.getSamplesSince(endTime - rangeMs),
    [history, endTime, rangeMs],
  );
  // The axis grows to the range, so that the first samples after connecting fill the plot.
  const durationMs = Math.max(MIN_DURATION_MS, endTime - (samples[0]?.t ?? endTime));
  const startTime = endTime - durationMs;
  const touchTime =
    touchX === null || width === 0 ? null : startTime + (touchX / width) * durationMs;
  const shownSample = touchTime === null ? latest : findNearestSample(samples, touchTime);
  const startTouch = ({ nativeEvent: { pageX, locationX } }: GestureResponderEvent) => {
    plotPageX.current = pageX - locationX;
    setTouchX(locationX);
  };
  // During a move, Android's `locationX` is relative to whichever view is under the finger.
  const trackTouch = ({ nativeEvent: { pageX } }: GestureResponderEvent) =>
    setTouchX(Math.min(width, Math.max(0, pageX - plotPageX.current)));
  const formatAxisTime = (time: number) => (latest ? formatTime(time, hourCycle) : '');

  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Row isWrapping isFlexible style={styles.legend}>
          {series.map(({ label, tone, selectValue }) => (
            <Row key={label} gap="xs">
              <Dot tone={tone} />
              <AppText variant="caption">
                {label}{' '}
                <AppText variant="caption" isBold>
                  {formatPercent(shownSample ? selectValue(shownSample) : null)}
                </AppText>
              </AppText>
            </Row>
          ))}
        </Row>
        <RangePicker rangeMs={rangeMs} onChange={setRangeMs} />
      </Row>
      <Row style={styles.body}>
        <Column isFlexible gap="xs">
          <View
            accessible
            role="img"
            aria-label={label}
            style={styles.plot}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={startTouch}
            onResponderMove={trackTouch}
            onResponderRelease={() => setTouchX(null)}
            onResponderTerminate={() => setTouchX(null)}
          >
            {width > 0 && <ChartPlot {...{ samples, series, endTime, durationMs, width }} />}
            {touchX !== null && <View style={[styles.cursor, { left: touchX }]} />}
          </View>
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
  legend: { paddingVertical: space.xs },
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
  plot: { height: PLOT_HEIGHT },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  spread: { justifyContent: 'space-between' },
  axis: {
    height: PLOT_HEIGHT + 12,
    marginTop: -6,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
}));
