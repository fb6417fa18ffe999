import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { createCurveScale } from '../../services/jobs/curves/curveScale';
import { useTheme } from '../../theme/useTheme';

const WIDTH = 72;
const HEIGHT = 28;
const INSET = 2;

export const LossSparkline = memo(function LossSparkline({ losses }: { losses: number[] }) {
  const { colors } = useTheme();
  const { getLevel } = createCurveScale(losses, false);
  const points = losses.map((loss, index) => {
    const x = INSET + ((WIDTH - 2 * INSET) * index) / (losses.length - 1);
    const y = INSET + (HEIGHT - 2 * INSET) * (1 - getLevel(loss));
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return (
    <Svg width={WIDTH} height={HEIGHT} pointerEvents="none">
      <Path
        d={`M${points.join('L')}`}
        fill="none"
        stroke={colors.primary}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
