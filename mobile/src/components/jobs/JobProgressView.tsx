import { StyleSheet } from 'react-native';

import { formatDuration } from '../../services/formatValues';
import { joinLabels } from '../../services/telemetry/formatReadings';
import type { JobProgress } from '../../services/jobs/parseJobOutput';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';

export function JobWarnings({ progress }: { progress: JobProgress }) {
  const warnings = [
    progress.isOutOfMemory && 'Out of GPU memory',
    progress.isLossNan && 'The loss is NaN',
  ].filter((text) => text !== false);
  return warnings.map((text) => (
    <Row key={text} gap="xs">
      <Icon name="alert-triangle" size={14} tone="error" />
      <AppText variant="caption" tone="error" isBold style={styles.shrinking}>
        {text}
      </AppText>
    </Row>
  ));
}

export function JobProgressView({ progress }: { progress: JobProgress }) {
  const { bar, loss, isLossNan, isOutOfMemory } = progress;
  const remainingSeconds = isOutOfMemory ? null : bar?.remainingSeconds;
  return (
    <Column gap="xs">
      {bar && (
        <ProgressBar
          label="Job progress"
          fraction={bar.percent / 100}
          tone={isLossNan || isOutOfMemory ? 'error' : 'success'}
        />
      )}
      <Row isWrapping style={styles.metrics}>
        <AppText variant="micro" tone="muted" numberOfLines={2} style={styles.shrinking}>
          {joinLabels(bar?.label, bar && `step ${bar.step}`, loss !== null && `loss ${loss}`)}
        </AppText>
        {bar && (
          <AppText variant="micro" isBold>
            {joinLabels(
              `${bar.percent}%`,
              !!remainingSeconds && `${formatDuration(remainingSeconds)} left`,
            )}
          </AppText>
        )}
      </Row>
      <JobWarnings progress={progress} />
    </Column>
  );
}

const styles = StyleSheet.create({
  metrics: { justifyContent: 'space-between', rowGap: 0 },
  shrinking: { flexShrink: 1 },
});
