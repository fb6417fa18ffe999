import { useRuntime } from '../../hooks/useRuntime';
import type { ServerTelemetry } from '../../services/telemetry/createServerTelemetry';
import { formatMemory, joinFacts } from '../../services/telemetry/formatReadings';
import type { GpuProcess } from '../../services/telemetry/gpu/gpu';
import type { ProcessDetails } from '../../services/telemetry/processes/processDetailsProbe';
import { MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';

interface GpuProcessListProps {
  telemetry: ServerTelemetry;
  processes: GpuProcess[];
  /** Kill is offered only for these. */
  detailsByPid: Map<number, ProcessDetails> | undefined;
}

export function GpuProcessList({ telemetry, processes, detailsByPid }: GpuProcessListProps) {
  const styles = useStyles();
  const { monitorActions } = useRuntime();
  if (processes.length === 0) return null;
  return (
    <Column style={styles.list}>
      {processes.map(({ pid, name, memUsed }, index) => {
        const details = pid === null ? undefined : detailsByPid?.get(pid);
        return (
          <Row key={`${pid}:${index}`} style={styles.row}>
            <Column isFlexible>
              <AppText variant="caption" isMonospace numberOfLines={1}>
                {details?.command ?? name ?? 'Unknown process'}
              </AppText>
              <AppText variant="micro" tone="muted" numberOfLines={1}>
                {joinFacts(
                  details?.user,
                  `PID ${pid ?? 'unknown'}`,
                  memUsed !== null && formatMemory(memUsed),
                )}
              </AppText>
            </Column>
            {details && (
              <IconButton
                icon="x-octagon"
                tone="error"
                size={18}
                label={`Kill process ${pid}`}
                onPress={() => void monitorActions.killProcess(telemetry, details)}
              />
            )}
          </Row>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: {
    marginBottom: -space.sm,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  row: { minHeight: MIN_TOUCH_SIZE, marginRight: -space.sm - 2 },
}));
