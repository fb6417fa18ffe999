import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinLabels } from '../../services/telemetry/formatReadings';
import type { Tone } from '../../theme/themes';
import { MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { LossSparkline } from './LossSparkline';

interface JobRowViewProps {
  profileId: string;
  jobId: string;
  name: string;
  stateLabel: string;
  icon: IconName;
  tone: Tone;
  subtitle: string;
  lossTrend: number[];
  /** Null hides the progress bar. */
  fraction: number | null;
  progressText: string;
  progressTone?: Tone;
  progressLineCount?: number;
  status: string;
  statusTone: Tone;
}

/** Takes formatted values, so that a reading that changes none of them renders nothing. */
export const JobRowView = memo(function JobRowView({
  profileId,
  jobId,
  name,
  stateLabel,
  icon,
  tone,
  subtitle,
  lossTrend,
  fraction,
  progressText,
  progressTone = 'muted',
  progressLineCount = 1,
  status,
  statusTone,
}: JobRowViewProps) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      label={`Job ${name}, ${stateLabel}`}
      accessibilityHint={joinLabels(subtitle, progressText, status)}
      onPress={() => navigation.navigate('Job', { profileId, jobId })}
      style={styles.row}
    >
      <Row gap="md">
        <Icon name={icon} size={18} tone={tone} />
        <Column isFlexible>
          <AppText isBold numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" tone="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
        </Column>
        {lossTrend.length > 1 ? (
          <LossSparkline losses={lossTrend} />
        ) : (
          <Icon name="chevron-right" size={18} tone="muted" />
        )}
      </Row>
      {fraction !== null && <ProgressBar label="Job progress" fraction={fraction} tone={tone} />}
      {(progressText !== '' || status !== '') && (
        <Row>
          <AppText
            variant="caption"
            tone={progressTone}
            numberOfLines={progressLineCount}
            style={styles.progress}
          >
            {progressText}
          </AppText>
          <AppText variant="caption" isBold tone={statusTone} style={styles.status}>
            {status}
          </AppText>
        </Row>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    gap: 6,
    paddingHorizontal: space.md + 2,
    paddingVertical: space.sm + 2,
  },
  progress: { flex: 1 },
  status: { maxWidth: '65%', textAlign: 'right' },
});
