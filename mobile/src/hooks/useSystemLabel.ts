import { joinLabels } from '../services/telemetry/formatReadings';
import { formatSystemLabel } from '../services/telemetry/system/hostProbe';
import { useSlurmSetup } from './useSlurm';
import { useReading, useTelemetry } from './useTelemetry';

/** The distribution and the kernel or Slurm version of a server, such as "Ubuntu 24.04 · 6.8.0-51". */
export function useSystemLabel(profileId: string): string | undefined {
  const host = useReading(useTelemetry(profileId)?.engine.host).value;
  const slurm = useSlurmSetup(profileId);
  if (host && slurm) return joinLabels(host.distribution, `Slurm ${slurm.version}`);
  return host ? formatSystemLabel(host) : undefined;
}
