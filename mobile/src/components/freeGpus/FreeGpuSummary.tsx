import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AGE_REFRESH_INTERVAL_MS, useGpuServers } from '../../hooks/useGpuServers';
import { useNow } from '../../hooks/useNow';
import { useClusters } from '../../hooks/useSlurm';
import { useProfileStore } from '../../hooks/useStores';
import { formatCount } from '../../services/formatValues';
import { countDistinctGpus } from '../../services/freeGpus/countDistinctGpus';
import { isSnapshotRecent } from '../../services/freeGpus/gpuSnapshot';
import { DEFAULT_GPU_FILTER } from '../../services/freeGpus/listFreeGpus';
import { listDistinctClusters } from '../../services/slurm/listDistinctClusters';
import { SectionHeading } from '../sessions/SectionHeading';

/** The heading of the server list. It counts only the servers that were read recently. */
export function FreeGpuSummary() {
  const navigation = useAppNavigation();
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const clusters = useClusters();
  const servers = useGpuServers(DEFAULT_GPU_FILTER).filter(({ isRecent }) => isRecent);
  const counts = [
    countDistinctGpus(servers, useProfileStore()),
    ...listDistinctClusters(clusters.map(({ snapshot }) => snapshot)).filter((snapshot) =>
      isSnapshotRecent(snapshot, now),
    ),
  ];
  const freeCount = counts.reduce((sum, count) => sum + count.freeCount, 0);
  const totalCount = counts.reduce((sum, count) => sum + count.totalCount, 0);
  const formatSummary = (count: string) => (totalCount > 0 ? `${count} free` : 'Find a free GPU');
  return (
    <SectionHeading
      title="Servers"
      linkText={formatSummary(formatCount(freeCount, 'GPU'))}
      linkLabel={formatSummary(`${freeCount} of ${formatCount(totalCount, 'GPU')}`)}
      onPress={() => navigation.navigate('FreeGpus')}
    />
  );
}
