import { View } from 'react-native';

import { formatPercent } from '../../services/telemetry/formatReadings';
import type { Tone } from '../../theme/themes';
import { radius, space } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Stack';

export interface DashboardTileProps {
  label: string;
  percent: number | null;
  /** Replaces the percentage. */
  text?: string;
  tone?: Tone;
  note?: string;
  noteTone?: Tone;
  detail: string;
}

export function DashboardTile({
  label,
  percent,
  text = formatPercent(percent),
  tone,
  note,
  noteTone = 'muted',
  detail,
  metricFontSize,
}: DashboardTileProps & { metricFontSize: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible aria-label={`${label}: ${text}`} style={styles.tile}>
      <Row>
        <AppText variant="heading" tone="muted" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="heading" tone={noteTone}>
          {note}
        </AppText>
      </Row>
      <Row>
        <AppText
          tone={tone}
          allowFontScaling={false}
          style={[styles.metric, { fontSize: metricFontSize, lineHeight: metricFontSize * 1.15 }]}
        >
          {text}
        </AppText>
      </Row>
      <View style={styles.footer}>
        <AppText tone="muted" numberOfLines={1}>
          {detail}
        </AppText>
        <View style={styles.track}>
          <View
            style={[
              styles.fill,
              { width: `${percent ?? 0}%`, backgroundColor: colors[tone ?? 'primary'] },
            ]}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  label: { flex: 1 },
  metric: { fontWeight: '700', fontVariant: ['tabular-nums'] },
  footer: { gap: space.xs },
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  fill: { height: 8, borderRadius: radius.pill },
}));
