import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useHourCycle } from '../../hooks/useHourCycle';
import type { PanelEntry } from '../../services/files/FilePanel';
import { getFileCategory, type FileCategory } from '../../services/files/getFileCategory';
import { formatRelativeDate } from '../../services/formatDates';
import { formatBytes } from '../../services/formatValues';
import { applyOpacity, space, textVariants } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { EntryCheckbox } from './EntryCheckbox';

const CATEGORY_ICONS: Record<FileCategory, IconName> = {
  image: 'image',
  archive: 'archive',
  code: 'code',
  text: 'file-text',
  other: 'file',
};

const TEXT_HEIGHT = textVariants.body.lineHeight + textVariants.micro.lineHeight;

/** Rows have one height, so that a drag can find the row under a point by division. */
export function useFileRowHeight(): number {
  return (
    Math.round(TEXT_HEIGHT * Math.max(1, Math.min(useWindowDimensions().fontScale, 2))) + space.md
  );
}

export interface EntryViewProps {
  entry: PanelEntry;
  height: number;
  isSelected: boolean;
  isDropTarget: boolean;
  onOpen(entry: PanelEntry): void;
  onToggle(name: string): void;
}

export function EntryIcon({ entry, size }: { entry: PanelEntry; size: number }) {
  if (entry.kind === 'directory') return <Icon name="folder" size={size} tone="warning" />;
  return <Icon name={CATEGORY_ICONS[getFileCategory(entry.name)]} size={size} tone="muted" />;
}

export const FileRow = memo(function FileRow({
  entry,
  height,
  now,
  isSelected,
  isDropTarget,
  onOpen,
  onToggle,
}: EntryViewProps & { now: number }) {
  const styles = useStyles();
  const hourCycle = useHourCycle();
  const details = [
    entry.kind === 'file' && formatBytes(entry.size),
    entry.modifiedAt > 0 && formatRelativeDate(entry.modifiedAt, hourCycle, now),
  ].filter(Boolean);
  const isDirectory = entry.kind === 'directory';
  return (
    <View
      style={[
        styles.row,
        { height },
        isSelected && styles.selected,
        isDropTarget && styles.dropTarget,
      ]}
    >
      <EntryCheckbox name={entry.name} isSelected={isSelected} onToggle={onToggle} />
      <Touchable
        label={entry.name}
        accessibilityHint={isDirectory ? 'Opens the folder' : 'Previews the file'}
        onPress={() => onOpen(entry)}
        style={styles.content}
      >
        <EntryIcon entry={entry} size={18} />
        <Column isFlexible>
          <AppText numberOfLines={1} ellipsizeMode="middle">
            {entry.name.replace(/[\r\n]/g, '↵')}
          </AppText>
          {details.length > 0 && (
            <AppText variant="micro" tone="muted" numberOfLines={1}>
              {details.join(' · ')}
            </AppText>
          )}
        </Column>
        {entry.isLink && <Icon name="link" size={12} tone="muted" />}
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', borderWidth: 1, borderColor: 'transparent' },
  selected: { backgroundColor: applyOpacity(colors.primaryFill, 0.14) },
  dropTarget: { borderColor: colors.primary, backgroundColor: applyOpacity(colors.primary, 0.2) },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    paddingRight: space.md,
  },
}));
