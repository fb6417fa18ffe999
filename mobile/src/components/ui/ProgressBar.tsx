import { memo } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../theme/themes';
import { radius } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1, or null when unknown. */
  fraction: number | null;
  tone?: Tone;
}

export const ProgressBar = memo(function ProgressBar({
  label,
  fraction,
  tone = 'primary',
}: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.min(100, Math.max(0, (fraction ?? 0) * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={fraction === null ? undefined : Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  track: { height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: 4, borderRadius: radius.pill },
}));
