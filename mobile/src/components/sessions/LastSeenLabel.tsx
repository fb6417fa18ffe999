import { AGE_REFRESH_INTERVAL_MS } from '../../hooks/useGpuServers';
import { useNow } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { useGpuSnapshotStore } from '../../hooks/useStores';
import { useVisibleState } from '../../hooks/useVisibleState';
import { formatAge } from '../../services/formatValues';
import { AppText } from '../ui/AppText';

/** Renders nothing for a server that has never been read. */
export function LastSeenLabel({ profileId }: { profileId: string }) {
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const seenAt = Math.max(
    useGpuSnapshotStore((snapshots) => snapshots[profileId]?.seenAt ?? 0),
    useVisibleState(
      useRuntime().statusReadings.store,
      (readings) => readings[profileId]?.updatedAt ?? 0,
    ),
  );
  if (seenAt === 0) return null;
  return (
    <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
      Seen {formatAge(seenAt, now)}
    </AppText>
  );
}
