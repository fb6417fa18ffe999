import type { Tone } from '../../theme/themes';
import { applyOpacity, MIN_TOUCH_SIZE, radius } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Badge } from './Badge';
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
      <Badge count={badgeCount} />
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
}));
