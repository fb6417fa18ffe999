import { useState } from 'react';

import { useJobGpus } from '../../hooks/useSlurm';
import { describeError } from '../../services/describeError';
import { formatAge } from '../../services/formatValues';
import type { JobRecord } from '../../services/jobs/jobRecord';
import { GpuCard } from '../monitor/GpuCard';
import { GpuGrid } from '../monitor/GpuGrid';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Section } from '../ui/ListSection';

const STALE_AGE_MS = 15_000;

interface JobGpusCardProps {
  profileId: string;
  job: JobRecord;
  now: number;
}

/** Live readings from the node of a running job. Mount it once the server's setup is known. */
export function JobGpusCard({ profileId, job, now }: JobGpusCardProps) {
  const { value: gpus, error, updatedAt, isRetrying, retryReading } = useJobGpus(profileId, job);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedGpu = gpus?.find(({ index }) => index === selectedIndex);
  const failure = error === null ? null : describeError(error, { feature: 'telemetry' });
  const isStale = !failure && updatedAt !== null && now - updatedAt > STALE_AGE_MS;
  return (
    <Section
      title={`GPUs on ${job.slurm?.batchHost}`}
      footer={isStale ? `Last read ${formatAge(updatedAt, now)}` : undefined}
    >
      {failure && (
        <Callout
          tone="warning"
          title={failure.title}
          message={[failure.message, failure.detail].filter(Boolean).join('\n')}
        >
          <Button
            label="Check again"
            variant="secondary"
            isBusy={isRetrying}
            onPress={() => void retryReading()}
          />
        </Callout>
      )}
      {!failure && gpus && (
        <GpuGrid profileId={profileId} gpus={gpus} onSelect={setSelectedIndex} />
      )}
      {!failure && !gpus && (
        <Card>
          <AppText variant="caption" tone="muted">
            Reading the job’s GPUs…
          </AppText>
        </Card>
      )}
      {selectedGpu && (
        <BottomSheet
          title={selectedGpu.name}
          dismissLabel="Close"
          onDismiss={() => setSelectedIndex(null)}
        >
          <GpuCard profileId={profileId} gpu={selectedGpu} />
        </BottomSheet>
      )}
    </Section>
  );
}
