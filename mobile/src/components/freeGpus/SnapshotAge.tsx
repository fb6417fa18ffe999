import { AGE_REFRESH_INTERVAL_MS } from '../../hooks/useGpuServers';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../services/formatValues';
import { Chip } from '../ui/Chip';

export function SnapshotAge({ seenAt }: { seenAt: number }) {
  return <Chip label={`Seen ${formatAge(seenAt, useNow(AGE_REFRESH_INTERVAL_MS))}`} />;
}
