import { View } from 'react-native';

import { useGpuSnapshot } from '../../hooks/useGpuServers';
import { useClusterSnapshot } from '../../hooks/useSlurm';
import { formatNumber } from '../../services/telemetry/formatReadings';
import { isGpuFree, type GpuStatus } from '../../services/telemetry/gpu/gpu';
import { applyOpacity, radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { ClusterGpuSummary } from '../slurm/ClusterGpuSummary';
import { AppText } from '../ui/AppText';

const CELLS_PER_ROW = 8;

function GpuCell({ gpu, isStale }: { gpu: GpuStatus; isStale: boolean }) {
  const styles = useStyles();
  const isFree = isGpuFree(gpu);
  const text = gpu.fault !== null ? '!' : isFree ? 'free' : formatNumber(gpu.util);
  return (
    <View style={[styles.cell, isFree && styles.freeCell, isStale && styles.staleCell]}>
      {!isFree && (
        <View
          style={[
            styles.fill,
            isStale && styles.staleFill,
            { height: `${Math.min(100, gpu.util ?? 0)}%` },
          ]}
        />
      )}
      <AppText
        variant="micro"
        isBold={!isFree && !isStale}
        tone={gpu.fault !== null ? 'error' : isFree && !isStale ? 'success' : 'text'}
        maxFontSizeMultiplier={1}
        numberOfLines={1}
      >
        {text}
      </AppText>
    </View>
  );
}

/** One cell per GPU, filled to its utilisation. */
export function GpuCells({ gpus, isStale }: { gpus: GpuStatus[]; isStale: boolean }) {
  const styles = useStyles();
  const label = `${gpus.filter(isGpuFree).length} of ${gpus.length} GPUs free${isStale ? ' when last read' : ''}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.rows}>
      {Array.from({ length: Math.ceil(gpus.length / CELLS_PER_ROW) }, (_value, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {gpus.slice(rowIndex * CELLS_PER_ROW, (rowIndex + 1) * CELLS_PER_ROW).map((gpu) => (
            <GpuCell key={gpu.index} gpu={gpu} isStale={isStale} />
          ))}
        </View>
      ))}
    </View>
  );
}

export function ProfileGpuCells({ profileId }: { profileId: string }) {
  const { snapshot, isLive } = useGpuSnapshot(profileId);
  const cluster = useClusterSnapshot(profileId);
  if (cluster?.totalCount) return <ClusterGpuSummary snapshot={cluster} />;
  return snapshot ? <GpuCells gpus={snapshot.gpus} isStale={!isLive} /> : null;
}

const useStyles = createThemedStyles((colors) => ({
  rows: { gap: space.xs },
  row: { flexDirection: 'row', gap: space.xs },
  cell: {
    flex: 1,
    maxWidth: 64,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.key,
    backgroundColor: colors.raised,
  },
  freeCell: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.success,
    backgroundColor: 'transparent',
  },
  // Translucent, so that one text colour is legible on the fill and beside it in every theme.
  fill: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: applyOpacity(colors.primaryFill, 0.5),
  },
  staleCell: { borderColor: colors.strongBorder },
  staleFill: { backgroundColor: colors.border },
}));
