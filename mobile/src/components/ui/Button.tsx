import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { applyOpacity, MIN_TOUCH_SIZE, radius, space } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_TONES = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'error',
  plain: 'primary',
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_TONES;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = CONTENT_TONES[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? (
        <ActivityIndicator size="small" color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <AppText tone={tone} isBold style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { borderWidth: 1, borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
  secondary: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.raised },
  destructive: {
    borderWidth: 1,
    borderColor: applyOpacity(colors.error, 0.5),
    backgroundColor: applyOpacity(colors.error, 0.08),
  },
  plain: { paddingHorizontal: space.md },
}));
