import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Tone } from '../../theme/themes';
import { MONOSPACE_FONT, textVariants } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof textVariants;
  tone?: Tone | 'onPrimary';
  isMonospace?: boolean;
  isBold?: boolean;
}

export const AppText = memo(function AppText({
  variant = 'body',
  tone = 'text',
  isMonospace,
  isBold,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        textVariants[variant],
        { color: colors[tone] },
        isMonospace && styles.monospace,
        isBold && styles.bold,
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  monospace: { fontFamily: MONOSPACE_FONT },
  bold: { fontWeight: '600' },
});
