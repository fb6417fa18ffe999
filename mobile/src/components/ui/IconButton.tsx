import { View } from 'react-native';

import type { Tone } from '../../theme/themes';
import { applyOpacity, MIN_TOUCH_SIZE, radius } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  size?: number;
  isSelected?: boolean;
  isDisabled?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  size,
  isSelected,
  isDisabled,
  badgeCount = 0,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, isSelected && styles.selected]}
    >
      <Icon name={icon} size={size} tone={isSelected ? 'primary' : tone} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="micro" tone="onPrimary" isBold maxFontSizeMultiplier={1}>
            {badgeCount > 99 ? '99+' : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
  selected: { backgroundColor: applyOpacity(colors.primary, 0.16) },
  badge: {
    position: 'absolute',
    top: 4,
    right: 2,
    minWidth: 16,
    paddingHorizontal: 4,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryFill,
  },
}));
