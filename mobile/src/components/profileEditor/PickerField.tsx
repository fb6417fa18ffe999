import { MIN_TOUCH_SIZE, radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

interface PickerFieldProps {
  label: string;
  value: string;
  error?: string;
  onPress(): void;
}

/** Looks like a `TextField`, and opens a sheet of choices. */
export function PickerField({ label, value, error, onPress }: PickerFieldProps) {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <AppText variant="caption" tone="muted" isBold>
        {label}
      </AppText>
      <Touchable
        label={`${label}, ${value}`}
        onPress={() => onPress()}
        style={[styles.frame, error !== undefined && styles.invalid]}
      >
        <AppText numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Touchable>
      {error !== undefined && (
        <AppText role="alert" variant="caption" tone="error">
          {error}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.background,
  },
  invalid: { borderColor: colors.error },
  value: { flex: 1 },
}));
