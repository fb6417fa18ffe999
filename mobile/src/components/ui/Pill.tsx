import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/themes';
import { applyOpacity, radius, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';

interface PillProps {
  label: string;
  tone: Tone;
  accessibilityLabel?: string;
}

/** A dot and a short state, such as "Running" or "24 ms". */
export function Pill({ label, tone, accessibilityLabel = label }: PillProps) {
  const color = useTheme().colors[tone];
  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      style={[styles.pill, { borderColor: applyOpacity(color, 0.4) }]}
    >
      <View style={[styles.dot, { backgroundColor: color }]} />
      <AppText variant="micro" tone={tone} isMonospace isBold maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm + 1,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
});
