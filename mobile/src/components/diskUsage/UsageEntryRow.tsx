import { memo } from 'react';
import { View } from 'react-native';

import { useHourCycle } from '../../hooks/useHourCycle';
import { isDeletable, type UsageEntry } from '../../services/diskUsage/usageEntries';
import { formatRelativeDate } from '../../services/formatDates';
import { formatBytes } from '../../services/formatValues';
import { applyOpacity, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { EntryCheckbox } from '../files/EntryCheckbox';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

const STATUS_NOTES: Record<UsageEntry['status'], string | null> = {
  measured: null,
  pending: 'Not measured yet',
  partial: 'Could not be read in full',
  unreadable: 'Could not be read',
  otherDisk: 'On another disk',
  hardLink: 'Hard link, counted under another name',
};

function formatSize({ status, byteCount }: UsageEntry): string {
  if (status === 'partial') return `≥ ${formatBytes(byteCount)}`;
  return status === 'measured' ? formatBytes(byteCount) : '–';
}

interface UsageEntryRowProps {
  entry: UsageEntry;
  largestByteCount: number;
  now: number;
  isSelected: boolean;
  /** Takes no touches. */
  isGuarded: boolean;
  onOpen(entry: UsageEntry): void;
  onToggle(name: string): void;
}

export const UsageEntryRow = memo(function UsageEntryRow({
  entry,
  largestByteCount,
  now,
  isSelected,
  isGuarded,
  onOpen,
  onToggle,
}: UsageEntryRowProps) {
  const styles = useStyles();
  const hourCycle = useHourCycle();
  const { name, kind, status, byteCount, modifiedAt } = entry;
  const isDirectory = kind === 'directory';
  const note = STATUS_NOTES[status] ?? formatRelativeDate(modifiedAt, hourCycle, now);
  return (
    <View style={[styles.row, isSelected && styles.selected, isGuarded && styles.guarded]}>
      <EntryCheckbox
        name={name}
        isSelected={isSelected}
        isDisabled={!isDeletable(entry)}
        onToggle={onToggle}
      />
      <Touchable
        label={`${name}, ${formatSize(entry)}`}
        accessibilityHint={note}
        onPress={() => onOpen(entry)}
        style={styles.content}
      >
        <Icon
          name={isDirectory ? 'folder' : 'file'}
          size={18}
          tone={isDirectory ? 'warning' : 'muted'}
        />
        <Column isFlexible gap="xs">
          <Row>
            <AppText numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
              {name.replace(/[\r\n]/g, '↵')}
            </AppText>
            <AppText variant="caption" isBold isMonospace>
              {formatSize(entry)}
            </AppText>
          </Row>
          <ProgressBar label={`Size of ${name}`} fraction={byteCount / (largestByteCount || 1)} />
          <AppText
            variant="micro"
            tone={status === 'partial' || status === 'unreadable' ? 'warning' : 'muted'}
          >
            {note}
          </AppText>
        </Column>
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  selected: { backgroundColor: applyOpacity(colors.primaryFill, 0.14) },
  guarded: { pointerEvents: 'box-only' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    paddingVertical: space.sm,
    paddingRight: space.md,
  },
  name: { flex: 1 },
}));
