import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatBytes } from '../../services/formatValues';
import {
  describeDestination,
  describeTransferSpeed,
  describeTransferStatus,
} from '../../services/transfers/describeTransfer';
import type { TransferQueue } from '../../services/transfers/TransferQueue';
import { isTransferActive, type TransferProgress } from '../../services/transfers/transferTypes';
import type { Tone } from '../../theme/themes';
import { MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

const STATUS_APPEARANCE: Record<TransferProgress['status'], { icon?: IconName; tone: Tone }> = {
  running: { tone: 'primary' },
  waiting: { icon: 'pause-circle', tone: 'warning' },
  cancelling: { icon: 'x-circle', tone: 'muted' },
  cancelled: { icon: 'x-circle', tone: 'muted' },
  failed: { icon: 'alert-circle', tone: 'error' },
  done: { icon: 'check-circle', tone: 'success' },
};

interface TransferCardProps {
  progress: TransferProgress;
  queue: TransferQueue;
  /** Follows the Cancel or Retry button. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function TransferCard({ progress, queue, accessory, children }: TransferCardProps) {
  const { id, status, direction, title, byteCount, copiedByteCount } = progress;
  const { icon, tone } = STATUS_APPEARANCE[status];
  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <Icon
          name={icon ?? (direction === 'download' ? 'arrow-down-circle' : 'arrow-up-circle')}
          size={18}
          tone={tone}
        />
        <Column isFlexible style={styles.titles}>
          <AppText variant="caption" isBold numberOfLines={1}>
            {describeTransferStatus(progress)}
          </AppText>
          <AppText variant="micro" tone="muted" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="micro" tone="muted" numberOfLines={1} ellipsizeMode="middle">
            {describeDestination(progress)}
          </AppText>
        </Column>
        {(status === 'running' || status === 'waiting') && (
          <Button label="Cancel" variant="plain" onPress={() => queue.cancelTransfer(id)} />
        )}
        {(status === 'failed' || status === 'cancelled') && (
          <Button label="Retry" variant="plain" onPress={() => queue.retryTransfer(id)} />
        )}
        {accessory}
      </Row>
      {isTransferActive(progress) && (
        <Column gap="sm" style={styles.details}>
          <ProgressBar
            label={`Progress of ${title}`}
            tone={tone}
            fraction={byteCount > 0 ? copiedByteCount / byteCount : null}
          />
          <Row isWrapping style={styles.metrics}>
            <AppText variant="micro" tone="muted" isMonospace>
              {formatBytes(copiedByteCount)} of {formatBytes(byteCount)}
            </AppText>
            <AppText variant="micro" tone="muted" isMonospace>
              {describeTransferSpeed(progress)}
            </AppText>
          </Row>
        </Column>
      )}
      {children ? (
        <Column gap="sm" style={styles.details}>
          {children}
        </Column>
      ) : null}
    </Card>
  );
}

/** One line, for where a card would leave no room for the list. */
export function TransferSummary({
  progress,
  onPress,
}: {
  progress: TransferProgress;
  onPress(): void;
}) {
  const { status, title, byteCount, copiedByteCount } = progress;
  const { tone } = STATUS_APPEARANCE[status];
  return (
    <Touchable
      label="Show transfers"
      accessibilityHint={describeTransferStatus(progress)}
      onPress={onPress}
      style={styles.summary}
    >
      <Column isFlexible gap="xs">
        <AppText
          variant="micro"
          tone={status === 'failed' ? 'error' : 'text'}
          isBold
          numberOfLines={2}
        >
          {describeTransferStatus(progress)}
        </AppText>
        {isTransferActive(progress) && (
          <ProgressBar
            label={`Progress of ${title}`}
            tone={tone}
            fraction={byteCount > 0 ? copiedByteCount / byteCount : null}
          />
        )}
      </Column>
      <Icon name="chevron-up" size={16} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: space.sm,
  },
  card: { gap: 0, padding: 0 },
  header: { gap: 0, minHeight: 52, paddingLeft: space.md },
  titles: { paddingLeft: space.sm + 2, paddingVertical: space.sm },
  details: { paddingHorizontal: space.md, paddingBottom: space.md },
  metrics: { rowGap: 0, justifyContent: 'space-between' },
});
