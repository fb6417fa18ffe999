import { useStore } from 'zustand';

import { AGE_REFRESH_INTERVAL_MS } from '../../hooks/useGpuServers';
import { useNow } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { useIsConnected } from '../../hooks/useSession';
import { useFreeGpuStore } from '../../hooks/useStores';
import { useActiveAlertCount, useReading, useTelemetry } from '../../hooks/useTelemetry';
import { formatAge, formatCount } from '../../services/formatValues';
import { formatNumber } from '../../services/telemetry/formatReadings';
import { Chip } from '../ui/Chip';
import { getLlmServerName } from './LlmServerCard';

const REBOOT_CHIP_MS = 24 * 3_600_000;

export function ProfileMonitorChips({ profileId }: { profileId: string }) {
  const telemetry = useTelemetry(profileId);
  const isConnected = useIsConnected(profileId);
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const rebootedAt = useStore(
    useRuntime().jobs.store,
    (histories) => histories[profileId]?.rebootedAt ?? null,
  );
  const failure = useFreeGpuStore(({ failures }) =>
    isConnected ? undefined : failures[profileId],
  );
  const llmServer = useReading(telemetry?.llmServers).value?.find(
    ({ metrics }) => metrics?.outputTokensPerSecond,
  );
  const tokenRate = formatNumber(llmServer?.metrics?.outputTokensPerSecond ?? null);
  const alertCount = useActiveAlertCount(profileId);
  return (
    <>
      {rebootedAt !== null && now - rebootedAt < REBOOT_CHIP_MS && (
        <Chip icon="power" tone="warning" label={`Restarted ${formatAge(rebootedAt, now)}`} />
      )}
      {failure && <Chip icon="alert-circle" label={failure.text} />}
      {isConnected && llmServer && (
        <Chip label={`${getLlmServerName(llmServer)} ${tokenRate} tok/s`} />
      )}
      {alertCount > 0 && (
        <Chip icon="bell" tone="warning" label={formatCount(alertCount, 'alert')} />
      )}
    </>
  );
}
