import { useState } from 'react';
import type { TextInputProps } from 'react-native';

type TextProps = Pick<TextInputProps, 'value' | 'onChangeText'>;

/**
 * Inside a portal, `value` arrives one render late. A native input that renders once with the
 * previous text resets its caret, so the returned props hold the typed text until `value` follows.
 */
export function useTypedText({ value, onChangeText }: TextProps): TextProps {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return {
    value: text,
    onChangeText(typedText) {
      setText(typedText);
      onChangeText?.(typedText);
    },
  };
}
