import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { PanelEntry } from '../../services/files/FilePanel';
import { getFileCategory, type FileCategory } from '../../services/files/getFileCategory';
import { formatDate } from '../../services/formatDates';
import { formatBytes } from '../../services/formatValues';
import { applyOpacity, MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const CATEGORY_ICONS: Record<FileCategory, IconName> = {
  image: 'image',
  archive: 'archive',
  code: 'code',
  text: 'file-text',
  other: 'file',
};

/** Rows have one height, so that a drag can find the row under a point by division. */
export function useFileRowHeight(): number {
  return Math.round(48 * Math.max(1, Math.min(useWindowDimensions().fontScale, 2) * 0.75));
}

interface FileRowProps {
  entry: PanelEntry;
  height: number;
  detail: 'size' | 'date' | 'none';
  isSelected: boolean;
  isDropTarget: boolean;
  onOpen(entry: PanelEntry): void;
  onToggle(name: string): void;
}

function getDetailText(
  { kind, size, modifiedAt }: PanelEntry,
  detail: FileRowProps['detail'],
): string {
  if (detail === 'none') return '';
  if (detail === 'size' && kind === 'file') return formatBytes(size);
  return modifiedAt > 0 ? formatDate(modifiedAt) : '';
}

export const FileRow = memo(function FileRow({
  entry,
  height,
  detail,
  isSelected,
  isDropTarget,
  onOpen,
  onToggle,
}: FileRowProps) {
  const styles = useStyles();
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
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        label={`Select ${entry.name}`}
        onPress={() => onToggle(entry.name)}
        style={styles.checkbox}
      >
        <Icon
          name={isSelected ? 'check-square' : 'square'}
          size={18}
          tone={isSelected ? 'primary' : 'muted'}
        />
      </Touchable>
      <Touchable
        label={entry.name}
        accessibilityHint={isDirectory ? 'Opens the folder' : 'Previews the file'}
        onPress={() => onOpen(entry)}
        style={styles.content}
      >
        <Icon
          name={isDirectory ? 'folder' : CATEGORY_ICONS[getFileCategory(entry.name)]}
          size={18}
          tone={isDirectory ? 'warning' : 'muted'}
        />
        <AppText
          variant={detail === 'none' ? 'caption' : 'body'}
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.name}
        >
          {entry.name.replace(/[\r\n]/g, '↵')}
        </AppText>
        {entry.isLink && <Icon name="link" size={12} tone="muted" />}
        {detail !== 'none' && (
          <AppText variant="micro" tone="muted" isMonospace maxFontSizeMultiplier={1.3}>
            {getDetailText(entry, detail)}
          </AppText>
        )}
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', borderWidth: 1, borderColor: 'transparent' },
  selected: { backgroundColor: applyOpacity(colors.primaryFill, 0.14) },
  dropTarget: { borderColor: colors.primary, backgroundColor: applyOpacity(colors.primary, 0.2) },
  checkbox: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    paddingRight: space.md,
  },
  name: { flex: 1 },
}));
