import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 56;

/** Bottom padding that keeps a list's last row clear of the button. Add the safe area inset. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * space.xl;

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function FloatingButton({ icon, label, onPress }: FloatingButtonProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.button, { bottom: insets.bottom + space.xl }]}
    >
      <Icon name={icon} size={26} tone="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: space.xl,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryFill,
    boxShadow: '0 4px 12px #00000040',
  },
}));
