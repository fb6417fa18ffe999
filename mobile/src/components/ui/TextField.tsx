import { useState, type ComponentRef, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE, MONOSPACE_FONT, space, textVariants } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { LITERAL_INPUT_PROPS } from './literalInput';
import { useTypedText } from './useTypedText';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  isMonospace?: boolean;
  isSecret?: boolean;
}

/** Autocorrection and capitalisation are off by default: most input here is technical. */
export function TextField({
  label,
  error,
  hint,
  isMonospace,
  isSecret,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const textProps = useTypedText(inputProps);

  return (
    <Field {...{ label, error, hint, isFocused }}>
      <TextInput
        aria-label={label}
        {...LITERAL_INPUT_PROPS}
        // A name or a title can be in any language.
        {...(!isMonospace && !isSecret && { keyboardType: 'default' })}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        {...inputProps}
        {...textProps}
        secureTextEntry={isSecret && !isRevealed}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isMonospace && styles.monospace,
          inputProps.multiline && styles.multiline,
        ]}
      />
      {isSecret && (
        <IconButton
          icon={isRevealed ? 'eye-off' : 'eye'}
          label={isRevealed ? 'Hide text' : 'Show text'}
          tone="muted"
          size={18}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: space.md,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
  },
  monospace: { fontFamily: MONOSPACE_FONT },
  multiline: {
    minHeight: 112,
    maxHeight: 240,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
}));
