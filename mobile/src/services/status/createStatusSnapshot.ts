import type { ServerProfile } from '../../types/profile';
import type { ServerStatus, StatusMetric, StatusSnapshot } from '../../types/systemAdapters';
import { formatCount } from '../formatValues';
import { isConnectionProtected } from '../keys/keyUsage';
import { formatServerLink } from '../links/serverLinks';
import { findJumpChain } from '../profiles/findJumpChain';
import { formatPercent } from '../telemetry/formatReadings';
import { computeMeanPercent, type StatusReading } from './statusReading';

const IPV4_PATTERN = /\d{1,3}(\.\d{1,3}){3}/;

function isProtected(profile: ServerProfile, profiles: ServerProfile[]): boolean {
  const hops = findJumpChain(profile, profiles) ?? [profile];
  return hops.some((hop) => isConnectionProtected(hop, profiles));
}

/** A profile is often named after its address. A host without a domain is only a name. */
function containsAddress({ name, host }: ServerProfile): boolean {
  const containsHost = /[.:]/.test(host) && name.toLowerCase().includes(host.toLowerCase());
  return containsHost || IPV4_PATTERN.test(name);
}

function createMetric(label: string, percent: number | null): StatusMetric {
  const fraction = Math.min(1, Math.max(0, (percent ?? 0) / 100));
  return { label, text: formatPercent(percent), fraction };
}

function describeReading(reading: StatusReading): ServerStatus['reading'] {
  const { updatedAt, cpuPercent, memoryPercent, gpuPercents, freeGpuCount } = reading;
  const gpuPercent = computeMeanPercent(gpuPercents);
  const hasGpus = gpuPercents.length > 0;
  const gpuSummary = hasGpus
    ? `${freeGpuCount} of ${formatCount(gpuPercents.length, 'GPU')} free`
    : '';
  const spokenMetrics = Object.entries({ CPU: cpuPercent, memory: memoryPercent, GPU: gpuPercent })
    .filter(([, percent]) => percent !== null)
    .map(([label, percent]) => `${label} ${formatPercent(percent)}`);
  return {
    updatedAt,
    figures: [
      createMetric('CPU', cpuPercent),
      createMetric('RAM', memoryPercent),
      ...(hasGpus ? [createMetric('GPU', gpuPercent)] : []),
    ],
    gpus: gpuPercents.map((percent, index) => createMetric(`GPU ${index}`, percent)),
    gpuSummary,
    spokenSummary: [...spokenMetrics, gpuSummary].filter(Boolean).join(', '),
  };
}

export function createStatusSnapshot(
  profiles: ServerProfile[],
  readings: Partial<Record<string, StatusReading>>,
): StatusSnapshot {
  const servers = profiles
    .filter((profile) => !isProtected(profile, profiles))
    .map((profile, index): ServerStatus => {
      const reading = readings[profile.id];
      return {
        id: profile.id,
        name: containsAddress(profile) ? `Server ${index + 1}` : profile.name,
        connectUrl: formatServerLink({ action: 'connect', server: profile.id }),
        statusUrl: formatServerLink({ action: 'status', server: profile.id }),
        ...(reading && { reading: describeReading(reading) }),
      };
    });
  const getReadingTime = ({ reading }: ServerStatus) => reading?.updatedAt ?? 0;
  return {
    servers: servers.sort((first, second) => getReadingTime(second) - getReadingTime(first)),
  };
}
