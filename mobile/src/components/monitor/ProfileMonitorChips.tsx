import { useGpuSnapshot } from '../../hooks/useGpuServers';
import { useIsConnected } from '../../hooks/useSession';
import { useActiveAlertCount, useReading, useTelemetry } from '../../hooks/useTelemetry';
import { formatCount } from '../../services/formatValues';
import { formatNumber } from '../../services/telemetry/formatReadings';
import { summarizeGpuModels } from '../../services/telemetry/gpu/gpu';
import { Chip } from '../ui/Chip';
import { getLlmServerName } from './LlmServerCard';
import { SnapshotAge } from '../freeGpus/SnapshotAge';

export function ProfileMonitorChips({ profileId }: { profileId: string }) {
  const telemetry = useTelemetry(profileId);
  const isConnected = useIsConnected(profileId);
  const distribution = useReading(telemetry?.engine.host).value?.distribution;
  const { snapshot, isLive } = useGpuSnapshot(profileId);
  const llmServer = useReading(telemetry?.llmServers).value?.find(
    ({ metrics }) => metrics?.outputTokensPerSecond,
  );
  const tokenRate = formatNumber(llmServer?.metrics?.outputTokensPerSecond ?? null);
  const alertCount = useActiveAlertCount(profileId);
  return (
    <>
      {snapshot && <Chip label={summarizeGpuModels(snapshot.gpus)} />}
      {snapshot && !isLive && <SnapshotAge seenAt={snapshot.seenAt} />}
      {distribution ? <Chip label={distribution} /> : null}
      {isConnected && llmServer && (
        <Chip label={`${getLlmServerName(llmServer)} ${tokenRate} tok/s`} />
      )}
      {alertCount > 0 && (
        <Chip icon="bell" tone="warning" label={formatCount(alertCount, 'alert')} />
      )}
    </>
  );
}
