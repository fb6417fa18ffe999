import { useState } from 'react';
import { View } from 'react-native';

import { useImageUri } from '../../hooks/useImageUri';
import { useRuntime } from '../../hooks/useRuntime';
import {
  MAX_THUMBNAIL_BYTES,
  type ImageFile,
  type ImageSource,
} from '../../services/files/ImageCache';
import { isImageEntry } from '../../services/files/listSiblingImages';
import { joinPath } from '../../services/files/paths';
import { applyOpacity, MIN_TOUCH_SIZE, radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { EntryIcon, type EntryViewProps } from './FileRow';

function Thumbnail({ source, image }: { source: ImageSource; image: ImageFile }) {
  const { ImageView } = useRuntime().adapters;
  const { uri, error } = useImageUri(source, image);
  const [isUndecodable, setIsUndecodable] = useState(false);
  if (error || isUndecodable) return <Icon name="alert-circle" size={28} tone="muted" />;
  if (!uri) return <Icon name="image" size={28} tone="muted" />;
  return (
    <ImageView uri={uri} fit="cover" accessibilityLabel="" onError={() => setIsUndecodable(true)} />
  );
}

interface FileTileProps extends EntryViewProps {
  directory: string;
  /** Null while images cannot be loaded. */
  imageSource: ImageSource | null;
}

export function FileTile({
  entry,
  directory,
  imageSource,
  height,
  isSelected,
  isDropTarget,
  onOpen,
  onToggle,
}: FileTileProps) {
  const styles = useStyles();
  const { name, size, modifiedAt } = entry;
  const hasThumbnail = imageSource && isImageEntry(entry) && size <= MAX_THUMBNAIL_BYTES;
  return (
    <View style={[styles.tile, { height }]}>
      <Touchable label={name} onPress={() => onOpen(entry)} style={styles.content}>
        <View style={[styles.frame, (isSelected || isDropTarget) && styles.selected]}>
          {hasThumbnail ? (
            // The list reuses a tile for another entry, which must not show the old image.
            <Thumbnail
              key={`${modifiedAt} ${name}`}
              source={imageSource}
              image={{ path: joinPath(directory, name), size, modifiedAt }}
            />
          ) : (
            <EntryIcon entry={entry} size={28} />
          )}
        </View>
        <AppText variant="micro" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
          {name}
        </AppText>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        label={`Select ${name}`}
        onPress={() => onToggle(name)}
        style={styles.checkbox}
      >
        <View style={styles.checkboxBackground}>
          <Icon
            name={isSelected ? 'check-square' : 'square'}
            size={18}
            tone={isSelected ? 'primary' : 'muted'}
          />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { padding: space.xs },
  content: { flex: 1, gap: 2 },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary },
  name: { textAlign: 'center' },
  checkbox: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkboxBackground: {
    padding: 2,
    borderRadius: radius.key,
    backgroundColor: applyOpacity(colors.background, 0.85),
  },
}));
