import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useReading } from '../../hooks/useTelemetry';
import { describeError } from '../../services/describeError';
import type { JobCurves } from '../../services/jobs/curves/curvePoints';
import type { JobRecord } from '../../services/jobs/jobRecord';
import type { ServerPoller } from '../../services/telemetry/engine/probeContext';
import { joinLabels } from '../../services/telemetry/formatReadings';
import { applyOpacity, MIN_TOUCH_SIZE, radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { getErrorCode } from '../../types/errors';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { LoadingView } from '../ui/StateView';
import { Touchable } from '../ui/Touchable';
import { CurveChart } from './CurveChart';

const FORMAT_NAMES = { events: 'TensorBoard', csv: 'CSV', log: 'the log' };

interface OptionProps {
  label: string;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress(): void;
}

function ChartOption({ label, role, isChecked, onPress }: OptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.optionContent, isChecked && styles.checked]}>
        <AppText variant="caption" tone={isChecked ? 'primary' : 'muted'} isBold={isChecked}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

function describeSource(
  { format, path }: NonNullable<JobCurves['source']>,
  { directory }: JobRecord,
): string {
  const shownPath = format === 'events' ? path?.replace(/\/[^/]*$/, '') : path;
  return joinLabels(
    `From ${FORMAT_NAMES[format]}`,
    shownPath?.replace(/^\/proc\/\d+\/(root|fd\/\d+)/, '').replace(`${directory}/`, ''),
  );
}

/** Renders nothing for a job that reports no metric. */
export function JobCurvesCard({
  job,
  poller,
}: {
  job: JobRecord;
  poller: ServerPoller<JobCurves>;
}) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? poller.retain() : undefined), [poller, isFocused]);
  const { value, error } = useReading(poller);
  const [selectedName, setSelectedName] = useState<string | null>(null);
  const [isSmoothed, setIsSmoothed] = useState(true);
  const [isLogarithmic, setIsLogarithmic] = useState(false);

  if (value === null && error !== null) {
    const message =
      getErrorCode(error) === 'toolNotFound'
        ? 'Curves need python3 on the server.'
        : `${describeError(error, { feature: 'telemetry' }).title}. The app keeps trying.`;
    return <Callout tone="warning" title="No curves" message={message} />;
  }
  if (value === null) {
    return (
      <Card style={styles.loading}>
        <LoadingView label="Reading the curves" />
      </Card>
    );
  }
  const curve = value.curves.find(({ name }) => name === selectedName) ?? value.curves[0];
  if (!curve || !value.source) return null;
  const total = curve.axis === 'step' ? job.progress.totalSteps : job.progress.totalEpochs;
  return (
    <Card style={styles.card}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Metric"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.metrics}
      >
        {value.curves.map(({ name }) => (
          <ChartOption
            key={name}
            role="radio"
            label={name}
            isChecked={name === curve.name}
            onPress={() => setSelectedName(name)}
          />
        ))}
      </ScrollView>
      <CurveChart {...{ curve, total, isSmoothed, isLogarithmic }} />
      <Row gap="xs">
        <AppText variant="micro" tone="muted" numberOfLines={3} style={styles.source}>
          {describeSource(value.source, job)}
        </AppText>
        <ChartOption
          role="checkbox"
          label="Smooth"
          isChecked={isSmoothed}
          onPress={() => setIsSmoothed(!isSmoothed)}
        />
        <ChartOption
          role="checkbox"
          label="Log scale"
          isChecked={isLogarithmic}
          onPress={() => setIsLogarithmic(!isLogarithmic)}
        />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, paddingVertical: space.xs },
  loading: { minHeight: 160 },
  metrics: { gap: 6 },
  source: { flex: 1 },
  option: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  optionContent: {
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.key,
    backgroundColor: colors.raised,
  },
  checked: { backgroundColor: applyOpacity(colors.primaryFill, 0.16) },
}));
