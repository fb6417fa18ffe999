import { StyleSheet } from 'react-native';

import { formatDuration } from '../../services/formatValues';
import { formatGpuModel } from '../../services/slurm/parseGres';
import type { GpuPool } from '../../services/slurm/partitionProbe';
import { formatNumber, joinLabels } from '../../services/telemetry/formatReadings';
import { space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

interface GpuPoolRowProps {
  pool: GpuPool;
  isRecent: boolean;
  onPress(): void;
}

export function GpuPoolRow({ pool, isRecent, onPress }: GpuPoolRowProps) {
  const { partition, model, freeCount, totalCount, maxFreePerNode, timeLimitSeconds } = pool;
  const count = `${freeCount === 0 ? 'none' : formatNumber(freeCount)} of ${formatNumber(totalCount)}`;
  const status = `${count} ${isRecent ? 'free' : 'were free'}`;
  const description = joinLabels(
    !pool.isUp && 'Closed',
    model.toLowerCase() !== partition.toLowerCase() && (formatGpuModel(model) || null),
    freeCount > 0 && `up to ${maxFreePerNode} on one node`,
    timeLimitSeconds === null ? 'no time limit' : `limit ${formatDuration(timeLimitSeconds)}`,
  );
  return (
    <Touchable
      label={`Partition ${partition}, ${status}, ${description}`}
      accessibilityHint="Asks for a shell with these GPUs"
      onPress={onPress}
      style={styles.row}
    >
      <Row>
        <AppText isBold numberOfLines={1} style={styles.name}>
          {partition}
        </AppText>
        <AppText variant="caption" isBold tone={freeCount > 0 && isRecent ? 'success' : 'muted'}>
          {status}
        </AppText>
      </Row>
      <ProgressBar
        label="GPUs that are not free"
        fraction={1 - freeCount / (totalCount || 1)}
        tone={isRecent ? 'primary' : 'muted'}
      />
      <AppText variant="caption" tone="muted">
        {description}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: space.md + 2, paddingVertical: space.sm + 2 },
  name: { flex: 1 },
});
