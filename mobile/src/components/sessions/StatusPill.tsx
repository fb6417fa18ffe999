import { StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useSessionState } from '../../hooks/useSession';
import { formatDuration } from '../../services/formatValues';
import type { SessionStatus } from '../../services/sessions/ServerSession';
import type { Tone } from '../../theme/themes';
import { applyOpacity, radius, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';

export const STATUS_APPEARANCE: Record<SessionStatus, { label: string; tone: Tone }> = {
  idle: { label: 'Offline', tone: 'muted' },
  connecting: { label: 'Connecting', tone: 'warning' },
  hostCheck: { label: 'Verifying', tone: 'warning' },
  authenticating: { label: 'Signing in', tone: 'warning' },
  connected: { label: 'Connected', tone: 'success' },
  disconnected: { label: 'Dropped', tone: 'warning' },
  error: { label: 'Failed', tone: 'error' },
};

function getLatencyTone(latencyMs: number): Tone {
  if (latencyMs < 80) return 'success';
  return latencyMs < 200 ? 'warning' : 'error';
}

export function StatusPill({ profileId }: { profileId: string }) {
  const status = useSessionState(profileId, (state) => state.status);
  const latencyMs = useSessionState(profileId, (state) => state.latencyMs);
  const silentSince = useSessionState(profileId, (state) => state.silentSince);
  if (silentSince !== null) return <SilencePill silentSince={silentSince} />;
  const appearance =
    status === 'connected' && latencyMs !== null
      ? { label: `${latencyMs} ms`, tone: getLatencyTone(latencyMs) }
      : STATUS_APPEARANCE[status];
  return <Pill {...appearance} statusName={STATUS_APPEARANCE[status].label} />;
}

function SilencePill({ silentSince }: { silentSince: number }) {
  const duration = formatDuration((useNow(1000) - silentSince) / 1000);
  return <Pill label={`No reply ${duration}`} tone="warning" statusName="No reply" />;
}

function Pill({ label, tone, statusName }: { label: string; tone: Tone; statusName: string }) {
  const color = useTheme().colors[tone];
  return (
    <View
      accessible
      aria-label={`Status: ${statusName}`}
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
