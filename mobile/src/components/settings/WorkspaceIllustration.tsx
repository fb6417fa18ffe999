import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme';

const ROW_OFFSETS = [0, 40, 80];

/** A tablet with the sessions column, a terminal over files, and the monitor. */
export function WorkspaceIllustration() {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label="The Workspace on a tablet" style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 340 200" fill="none" strokeLinecap="round">
        <Rect
          x={1}
          y={1}
          width={338}
          height={198}
          rx={14}
          fill={colors.card}
          stroke={colors.strongBorder}
          strokeWidth={2}
        />
        <Path d="M84 2v196M240 2v196M84 130h156" stroke={colors.border} strokeWidth={1.5} />
        {ROW_OFFSETS.map((offset) => (
          <G key={offset} transform={`translate(0 ${offset})`}>
            <Rect x={11} y={14} width={63} height={32} rx={5} fill={colors.raised} />
            <Circle cx={22} cy={30} r={3} fill={offset < 80 ? colors.success : colors.muted} />
            <Path d="M32 26h30M32 34h18" stroke={colors.muted} strokeWidth={3} />
            <Circle cx={264} cy={92} r={10} stroke={colors.primary} strokeWidth={4} />
            <Path d={`M286 92h${40 - offset / 4}`} stroke={colors.vram} strokeWidth={4} />
          </G>
        ))}
        <Path d="M98 22h34M98 88h62M98 106h34" stroke={colors.success} strokeWidth={4} />
        <Path d="M142 22h64M98 38h110M98 54h96M98 70h120" stroke={colors.muted} strokeWidth={4} />
        <Path d="M98 148h6M98 165h6M98 182h6" stroke={colors.warning} strokeWidth={7} />
        <Path d="M116 148h70M116 165h50M116 182h86" stroke={colors.muted} strokeWidth={4} />
        <Path
          d="M252 30l10-8 10 6 10-6 8 34 8-34 12 5 16-5"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 1.7 },
});
