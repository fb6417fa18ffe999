import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Field, type FieldProps } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface PickerFieldProps extends FieldProps {
  value: string;
  onPress(): void;
}

/** Opens a sheet of choices. */
export function PickerField({ value, onPress, ...fieldProps }: PickerFieldProps) {
  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}, ${value}`}
        onPress={() => onPress()}
        style={styles.control}
      >
        <AppText numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: space.md,
  },
  value: { flex: 1 },
});
