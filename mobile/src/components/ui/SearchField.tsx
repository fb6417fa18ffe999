import { TextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE, radius, space, textVariants } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { LITERAL_INPUT_PROPS } from './literalInput';
import { Row } from './Stack';
import { useTypedText } from './useTypedText';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onSubmitEditing' | 'submitBehavior'
> {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const textProps = useTypedText(inputProps);
  return (
    <Row style={styles.frame}>
      <Icon name="search" size={16} tone="muted" />
      <TextInput
        {...inputProps}
        {...textProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        {...LITERAL_INPUT_PROPS}
        returnKeyType="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="x"
          label="Clear search"
          size={16}
          tone="muted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { paddingLeft: space.md, borderRadius: radius.input, backgroundColor: colors.raised },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
  },
}));
