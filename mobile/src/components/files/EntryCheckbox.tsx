import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface EntryCheckboxProps {
  name: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onToggle(name: string): void;
}

export function EntryCheckbox({ name, isSelected, isDisabled, onToggle }: EntryCheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={`Select ${name}`}
      disabled={isDisabled}
      onPress={() => onToggle(name)}
      style={styles.checkbox}
    >
      <Icon
        name={isSelected ? 'check-square' : 'square'}
        size={18}
        tone={isSelected ? 'primary' : 'muted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
