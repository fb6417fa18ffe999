import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { formatPercent } from '../../services/telemetry/formatReadings';
import type { Tone } from '../../theme/themes';
import { radius, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { describeFigure } from '../ui/FigureGrid';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';

const HIGH_USAGE_PERCENT = 90;

export function Gauge({ label, percent }: { label: string; percent: number | null }) {
  const { colors } = useTheme();
  const text = formatPercent(percent);
  return (
    <View accessible role="img" aria-label={describeFigure(label, text)}>
      <CircularProgress
        size={56}
        width={5}
        rotation={0}
        fill={percent ?? 0}
        tintColor={colors.primary}
        backgroundColor={colors.border}
      >
        {() => (
          <AppText variant="caption" isBold maxFontSizeMultiplier={1.1}>
            {text}
          </AppText>
        )}
      </CircularProgress>
    </View>
  );
}

export function Dot({ tone }: { tone: Tone }) {
  return <View style={[styles.dot, { backgroundColor: useTheme().colors[tone] }]} />;
}

export function StatusLabel({ text, tone }: { text: string; tone: Tone }) {
  return (
    <Row gap="xs" style={styles.status}>
      <Dot tone={tone} />
      <AppText variant="caption" tone={tone} isBold numberOfLines={1} style={styles.shrinking}>
        {text}
      </AppText>
    </Row>
  );
}

/** A title that truncates, and anything at the trailing edge. */
export function TitleRow({
  title,
  note,
  children,
}: {
  title: string;
  note?: string;
  children?: ReactNode;
}) {
  return (
    <Row>
      <AppText isBold numberOfLines={1} ellipsizeMode="middle" style={styles.flexible}>
        {title}
        {note !== undefined && (
          <AppText variant="caption" tone="muted" style={styles.note}>{`  ${note}`}</AppText>
        )}
      </AppText>
      {children}
    </Row>
  );
}

export function PropertyRow({ label, value, tone }: { label: string; value: string; tone?: Tone }) {
  return (
    <Row accessible aria-label={describeFigure(label, value)}>
      <AppText variant="caption" tone="muted" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="caption" tone={tone} isMonospace style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

interface UsageRowProps {
  label: string;
  value: string;
  percent: number | null;
  tone?: Tone;
}

export function UsageRow({ label, value, percent, tone }: UsageRowProps) {
  const isHigh = percent !== null && percent >= HIGH_USAGE_PERCENT;
  return (
    <Column gap="xs">
      <PropertyRow label={label} value={value} tone={isHigh ? 'warning' : undefined} />
      <ProgressBar
        label={`${label} in use`}
        fraction={percent && percent / 100}
        tone={isHigh ? 'warning' : tone}
      />
    </Column>
  );
}

interface StatusRowProps {
  name: string;
  status: string;
  tone: Tone;
  /** Muted lines under the name. Empty ones are left out. */
  lines: (string | null)[];
}

export function StatusRow({ name, status, tone, lines }: StatusRowProps) {
  return (
    <View style={styles.statusRow}>
      <TitleRow title={name}>
        <StatusLabel text={status} tone={tone} />
      </TitleRow>
      {lines.filter(Boolean).map((line, index) => (
        <AppText key={index} variant="caption" tone="muted" numberOfLines={3}>
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  flexible: { flex: 1 },
  label: { flex: 1, minWidth: '25%' },
  value: { flexShrink: 1, textAlign: 'right' },
  shrinking: { flexShrink: 1 },
  status: { maxWidth: '60%' },
  note: { fontWeight: '400' },
  statusRow: { gap: 2, paddingHorizontal: space.md + 2, paddingVertical: space.md },
});
