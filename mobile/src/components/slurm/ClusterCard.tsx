import { StyleSheet } from 'react-native';

import { AGE_REFRESH_INTERVAL_MS } from '../../hooks/useGpuServers';
import { useNow } from '../../hooks/useNow';
import type { Cluster } from '../../hooks/useSlurm';
import { isSnapshotRecent } from '../../services/freeGpus/gpuSnapshot';
import type { GpuPool } from '../../services/slurm/partitionProbe';
import { space } from '../../theme/tokens';
import { SnapshotAge } from '../freeGpus/SnapshotAge';
import { AppText } from '../ui/AppText';
import { ListSection } from '../ui/ListSection';
import { Column, Row } from '../ui/Stack';
import type { PoolChoice } from './AllocationSheet';
import { GpuPoolRow } from './GpuPoolRow';

interface ClusterCardProps {
  cluster: Cluster;
  /** Those to show. */
  pools: GpuPool[];
  hasMemoryFilter: boolean;
  onChoose(choice: PoolChoice): void;
}

/** A cluster in Free GPUs. */
export function ClusterCard({ cluster, pools, hasMemoryFilter, onChoose }: ClusterCardProps) {
  const { profile, snapshot } = cluster;
  const isRecent = isSnapshotRecent(snapshot, useNow(AGE_REFRESH_INTERVAL_MS));
  return (
    <ListSection>
      <Column gap="xs" style={styles.header}>
        <Row>
          <AppText variant="heading" numberOfLines={1} style={styles.name}>
            {profile.name}
          </AppText>
          <SnapshotAge seenAt={snapshot.seenAt} />
        </Row>
        <AppText variant="caption" tone="muted">
          {hasMemoryFilter ? 'Slurm does not report GPU memory' : 'Slurm cluster'}
        </AppText>
      </Column>
      {pools.map((pool) => (
        <GpuPoolRow
          key={`${pool.partition} ${pool.model}`}
          pool={pool}
          isRecent={isRecent}
          onPress={() => onChoose({ profileId: profile.id, setup: snapshot.setup, pool })}
        />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({ header: { padding: space.md + 2 }, name: { flex: 1 } });
