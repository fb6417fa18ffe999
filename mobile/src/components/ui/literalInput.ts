import type { TextInputProps } from 'react-native';

/**
 * For code, paths and secrets, which must arrive as typed. React Native cannot turn off the smart
 * punctuation of iOS, which replaces `--` and quotes, but the ASCII keyboard has none.
 */
export const LITERAL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  keyboardType: 'ascii-capable',
} as const satisfies TextInputProps;
