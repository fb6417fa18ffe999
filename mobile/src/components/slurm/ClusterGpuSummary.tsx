import { AGE_REFRESH_INTERVAL_MS } from '../../hooks/useGpuServers';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../services/formatValues';
import { isSnapshotRecent } from '../../services/freeGpus/gpuSnapshot';
import { formatGpuModel } from '../../services/slurm/parseGres';
import type { ClusterSnapshot } from '../../services/slurm/partitionProbe';
import { formatNumber } from '../../services/telemetry/formatReadings';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';
import { Column } from '../ui/Stack';

const MAX_POOL_COUNT = 3;

/** The free GPUs of a cluster, on its server's card. */
export function ClusterGpuSummary({ snapshot }: { snapshot: ClusterSnapshot }) {
  const { freeCount, totalCount, pools, seenAt } = snapshot;
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const isRecent = isSnapshotRecent(snapshot, now);
  const freePools = pools
    .filter((pool) => pool.freeCount > 0)
    .sort((first, second) => second.freeCount - first.freeCount);
  return (
    <Column gap="xs">
      <AppText variant="caption" tone="muted">
        <AppText variant="caption" isBold tone={isRecent && freeCount > 0 ? 'success' : 'muted'}>
          {`${formatNumber(freeCount)} of ${formatNumber(totalCount)} GPUs free`}
        </AppText>
        {` · ${formatAge(seenAt, now)}`}
      </AppText>
      <ProgressBar
        label="GPUs that are not free"
        fraction={1 - freeCount / totalCount}
        tone={isRecent ? 'primary' : 'muted'}
      />
      {freePools.slice(0, MAX_POOL_COUNT).map(({ partition, model, ...pool }) => (
        <AppText key={`${partition} ${model}`} variant="micro" tone="muted" numberOfLines={1}>
          {`${partition}: ${formatNumber(pool.freeCount)} ${formatGpuModel(model) || 'free'}, up to ${pool.maxFreePerNode} on one node`}
        </AppText>
      ))}
    </Column>
  );
}
