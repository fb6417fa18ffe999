import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { FileDrag } from '../../hooks/useFileDrag';
import { formatCount } from '../../services/formatValues';
import { radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

// Keeps the label visible above the finger.
const FINGER_CLEARANCE = 56;

function getDropIcon({ side, target }: FileDrag): IconName {
  if (!target) return 'move';
  if (target.side === side) return 'corner-down-right';
  return side === 'remote' ? 'download' : 'upload';
}

export function DragPreview({
  drag,
  pointer,
}: {
  drag: FileDrag;
  pointer: SharedValue<{ x: number; y: number }>;
}) {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - FINGER_CLEARANCE },
      { translateY: pointer.get().y - FINGER_CLEARANCE },
    ],
  }));
  return (
    <Animated.View style={[styles.preview, positionStyle]}>
      <Icon name={getDropIcon(drag)} size={16} tone="onPrimary" />
      <AppText variant="caption" tone="onPrimary" isBold numberOfLines={1} style={styles.label}>
        {drag.entries.length === 1
          ? drag.entries[0]?.name
          : formatCount(drag.entries.length, 'item')}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    position: 'absolute',
    top: 0,
    left: 0,
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    backgroundColor: colors.primaryFill,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1 },
}));
