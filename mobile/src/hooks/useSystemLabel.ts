import { formatSystemLabel } from '../services/telemetry/system/hostProbe';
import { useReading, useTelemetry } from './useTelemetry';

/** The distribution and kernel of a server, such as "Ubuntu 24.04 · 6.8.0-51". */
export function useSystemLabel(profileId: string): string | undefined {
  const host = useReading(useTelemetry(profileId)?.engine.host).value;
  return host ? formatSystemLabel(host) : undefined;
}
