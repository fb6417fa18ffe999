import { useGpuSnapshot } from '../../hooks/useGpuServers';
import { formatMemory, formatPercent } from '../../services/telemetry/formatReadings';
import type { SnapshotGpu } from '../../services/freeGpus/gpuSnapshot';
import { getFreeBytes, type GpuServer } from '../../services/freeGpus/listFreeGpus';
import { isGpuFree, shortenGpuName } from '../../services/telemetry/gpu/gpu';
import { applyOpacity, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { StatusLabel, TitleRow } from '../monitor/metricViews';
import { GpuCells } from './ProfileGpuCells';
import { SnapshotAge } from './SnapshotAge';

interface GpuChoiceProps {
  serverName: string;
  gpu: SnapshotGpu;
  isRecent: boolean;
  isSelected: boolean;
  onToggle(): void;
}

function GpuChoice({ serverName, gpu, isRecent, isSelected, onToggle }: GpuChoiceProps) {
  const styles = useStyles();
  const isFree = isGpuFree(gpu);
  const memory = formatMemory(getFreeBytes(gpu));
  const freeText = isRecent ? 'Free' : 'Was free';
  const busyText = gpu.util === null ? 'Load unknown' : `In use · ${formatPercent(gpu.util)}`;
  const status = isFree ? freeText : busyText;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={`${serverName} GPU ${gpu.index}, ${status}, ${memory} available`}
      onPress={onToggle}
      style={[styles.choice, isSelected && styles.selected]}
    >
      <Icon name={isSelected ? 'check-square' : 'square'} tone={isSelected ? 'primary' : 'muted'} />
      <Column isFlexible>
        <TitleRow title={`GPU ${gpu.index}`} note={shortenGpuName(gpu.name)} />
        <AppText variant="micro" tone={isFree && isRecent ? 'success' : 'muted'}>
          {status}
        </AppText>
      </Column>
      <AppText isMonospace tone={isRecent ? 'text' : 'muted'}>
        {memory}
      </AppText>
    </Touchable>
  );
}

interface FreeGpuServerCardProps {
  server: GpuServer;
  selectedIndexes: number[];
  onToggle(gpuIndex: number): void;
}

export function FreeGpuServerCard({ server, selectedIndexes, onToggle }: FreeGpuServerCardProps) {
  const styles = useStyles();
  const { profile, snapshot, gpus, isRecent } = server;
  const { isLive } = useGpuSnapshot(profile.id);
  return (
    <Card style={styles.card}>
      <Column gap="sm" style={styles.header}>
        <Row>
          <AppText variant="heading" numberOfLines={1} style={styles.name}>
            {profile.name}
          </AppText>
          {isLive ? (
            <StatusLabel text="Live" tone="success" />
          ) : (
            <SnapshotAge seenAt={snapshot.seenAt} />
          )}
        </Row>
        <GpuCells gpus={snapshot.gpus} isStale={!isRecent} />
      </Column>
      {gpus.map((gpu) => (
        <GpuChoice
          key={gpu.index}
          serverName={profile.name}
          gpu={gpu}
          isRecent={isRecent}
          isSelected={selectedIndexes.includes(gpu.index)}
          onToggle={() => onToggle(gpu.index)}
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  header: { padding: space.md + 2 },
  name: { flex: 1 },
  choice: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md + 2,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  selected: { backgroundColor: applyOpacity(colors.primaryFill, 0.12) },
}));
