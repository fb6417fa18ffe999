import { useWindowWidth } from '../../hooks/useBreakpoint';
import { useNow } from '../../hooks/useNow';
import { useLatencyMs, useSessionState } from '../../hooks/useSession';
import { formatDuration } from '../../services/formatValues';
import type { SessionStatus } from '../../services/sessions/ServerSession';
import type { Tone } from '../../theme/themes';
import { Pill } from '../ui/Pill';

// In a narrower header, the duration would take the room of the server's name.
const MIN_DURATION_WINDOW_WIDTH = 360;

export const STATUS_APPEARANCE: Record<SessionStatus, { label: string; tone: Tone }> = {
  idle: { label: 'Not connected', tone: 'muted' },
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
  const latencyMs = useLatencyMs(profileId);
  const silentSince = useSessionState(profileId, (state) => state.silentSince);
  if (silentSince !== null) return <SilencePill silentSince={silentSince} />;
  const appearance =
    status === 'connected' && latencyMs !== null
      ? { label: `${latencyMs} ms`, tone: getLatencyTone(latencyMs) }
      : STATUS_APPEARANCE[status];
  return <Pill {...appearance} accessibilityLabel={`Status: ${STATUS_APPEARANCE[status].label}`} />;
}

function SilencePill({ silentSince }: { silentSince: number }) {
  const duration = formatDuration((useNow(1000) - silentSince) / 1000);
  const hasRoom = useWindowWidth() >= MIN_DURATION_WINDOW_WIDTH;
  return (
    <Pill
      label={hasRoom ? `No reply ${duration}` : 'No reply'}
      tone="warning"
      accessibilityLabel="Status: No reply"
    />
  );
}
