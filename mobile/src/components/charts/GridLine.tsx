import { memo } from 'react';
import { Line } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme';

export const GridLine = memo(function GridLine({ y, width }: { y: number; width: number }) {
  const { colors } = useTheme();
  return <Line x1={0} x2={width} y1={y} y2={y} stroke={colors.border} strokeDasharray="3 4" />;
});
