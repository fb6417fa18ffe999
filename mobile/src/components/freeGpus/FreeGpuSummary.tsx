import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGpuServers } from '../../hooks/useGpuServers';
import { formatCount } from '../../services/formatValues';
import { formatMemory } from '../../services/telemetry/formatReadings';
import { DEFAULT_GPU_FILTER, type GpuServer } from '../../services/freeGpus/listFreeGpus';
import { applyOpacity, radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

/** Counts only the servers that were read recently. */
function summarizeFreeGpus(servers: GpuServer[]) {
  const recentServers = servers.filter(({ isRecent }) => isRecent);
  if (recentServers.length === 0) {
    return { hasFreeGpu: false, title: 'Find a free GPU', detail: 'Check all servers at once' };
  }
  const sumOverServers = (getValue: (server: GpuServer) => number) =>
    recentServers.reduce((sum, server) => sum + getValue(server), 0);
  const totalCount = sumOverServers(({ snapshot }) => snapshot.gpus.length);
  const freeCount = sumOverServers(({ gpus }) => gpus.length);
  const names = recentServers
    .filter(({ gpus }) => gpus.length > 0)
    .map(({ profile }) => profile.name);
  const location = names.length === 1 ? names[0] : formatCount(names.length, 'server');
  const hasFreeGpu = freeCount > 0;
  return {
    hasFreeGpu,
    title: `${freeCount} of ${formatCount(totalCount, 'GPU')} free`,
    detail: hasFreeGpu
      ? `${formatMemory(sumOverServers(({ freeBytes }) => freeBytes))} on ${location}`
      : 'See which have memory left',
  };
}

export function FreeGpuSummary() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { hasFreeGpu, title, detail } = summarizeFreeGpus(useGpuServers(DEFAULT_GPU_FILTER));
  return (
    <Touchable
      label={title}
      accessibilityHint={detail}
      onPress={() => navigation.navigate('FreeGpus')}
      style={[styles.card, hasFreeGpu && styles.available]}
    >
      <Icon name="cpu" size={22} tone={hasFreeGpu ? 'success' : 'muted'} />
      <Column isFlexible>
        <AppText isBold>{title}</AppText>
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {detail}
        </AppText>
      </Column>
      <Icon name="chevron-right" size={18} tone="muted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md + 2,
    paddingVertical: space.sm + 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  available: {
    borderColor: applyOpacity(colors.success, 0.35),
    backgroundColor: applyOpacity(colors.success, 0.08),
  },
}));
