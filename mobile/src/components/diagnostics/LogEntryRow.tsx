import { StyleSheet, View } from 'react-native';

import { useHourCycle } from '../../hooks/useHourCycle';
import type { LogEntry } from '../../services/diagnostics/logEntry';
import { formatTime } from '../../services/formatDates';
import { space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';

export function LogEntryRow({ entry }: { entry: LogEntry }) {
  const { at, level, source, serverName, title, message, occurrenceCount } = entry;
  const isError = level === 'error';
  const metadata = [
    formatTime(at, useHourCycle(), 'second'),
    serverName,
    source,
    occurrenceCount > 1 && `${occurrenceCount} times`,
  ];
  return (
    <Row accessible gap="md" style={styles.row}>
      <View style={styles.icon}>
        <Icon
          name={isError ? 'alert-circle' : 'corner-down-right'}
          size={16}
          tone={isError ? 'error' : 'muted'}
        />
      </View>
      <Column isFlexible style={styles.text}>
        <AppText variant="caption" isBold tone={isError ? 'error' : 'text'}>
          {title}
        </AppText>
        <AppText variant="micro" isMonospace selectable>
          {message}
        </AppText>
        <AppText variant="micro" tone="muted">
          {metadata.filter(Boolean).join(' · ')}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: space.lg, paddingVertical: space.sm + 2 },
  icon: { paddingTop: 1 },
  text: { gap: 2 },
});
