import { memo } from 'react';
import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather';

import type { Tone } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';

export type IconName = FeatherIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone | 'onPrimary';
}

/** Decorative: the enclosing control carries the accessibility label. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Feather name={name} size={size} color={colors[tone]} aria-hidden />;
});
