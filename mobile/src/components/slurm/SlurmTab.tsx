import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useJobs } from '../../hooks/useJobs';
import { useNow } from '../../hooks/useNow';
import { useIsConnected, useSessionServices } from '../../hooks/useSession';
import { useClusterSnapshot, useVisiblePolling } from '../../hooks/useSlurm';
import { useReading } from '../../hooks/useTelemetry';
import { describeError } from '../../services/describeError';
import { formatAge, formatCount } from '../../services/formatValues';
import { isSnapshotRecent } from '../../services/freeGpus/gpuSnapshot';
import { isActive, isArrayTask } from '../../services/jobs/jobRecord';
import type { ServerJob } from '../../services/jobs/listVisibleJobs';
import { space } from '../../theme/tokens';
import { JobRow } from '../jobs/JobRow';
import type { MonitorTabProps } from '../monitor/monitorTabProps';
import { SectionHeading } from '../sessions/SectionHeading';
import { Callout } from '../ui/Callout';
import { GroupedList, type RowGroup } from '../ui/GroupedList';
import { Column } from '../ui/Stack';
import { AllocationSheet, type PoolChoice } from './AllocationSheet';
import { GpuPoolRow } from './GpuPoolRow';

const CLOCK_INTERVAL_MS = 5000;
// More would push the partitions off the screen, so the others follow them.
const LEADING_ENDED_JOB_COUNT = 2;

function createJobRows(jobs: ServerJob[]): RowGroup['rows'] {
  return jobs.map((serverJob) => ({
    key: serverJob.job.id,
    render: () => <JobRow serverJob={serverJob} isInServerList />,
  }));
}

function ReadingErrorCallout({ isConnected, error }: { isConnected: boolean; error: unknown }) {
  if (isConnected && error === null) return null;
  const { title, message, detail } = describeError(error, { feature: 'telemetry' });
  return (
    <Column style={styles.callout}>
      {isConnected ? (
        <Callout
          tone="warning"
          title={title}
          message={detail ? `${message}\n${detail}` : message}
        />
      ) : (
        <Callout icon="wifi-off" message="Not connected. Reconnect to see the cluster as it is." />
      )}
    </Column>
  );
}

export function SlurmTab({ profileId }: MonitorTabProps) {
  const slurm = useSessionServices(profileId)?.slurm;
  const isConnected = useIsConnected(profileId);
  const now = useNow(CLOCK_INTERVAL_MS);
  const queue = useReading(slurm?.queue);
  const partitionError = useReading(slurm?.partitions).error;
  const snapshot = useClusterSnapshot(profileId);
  useVisiblePolling(slurm?.partitions);
  const jobs = useJobs().filter(
    ({ job, profile }) => profile.id === profileId && job.slurm && !isArrayTask(job),
  );
  const [choice, setChoice] = useState<PoolChoice | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshCluster(): Promise<void> {
    if (isRefreshing) return;
    setIsRefreshing(true);
    await Promise.all([slurm?.queue.refresh(), slurm?.partitions.refresh()]);
    setIsRefreshing(false);
  }

  const describeAbsence = (isRead: boolean, error: unknown, emptyText: string) => {
    if (isRead) return emptyText;
    return isConnected && error === null
      ? 'Asking Slurm…'
      : 'Not read yet. Pull down to try again.';
  };
  const leadingCount = jobs.filter(({ job }) => isActive(job)).length + LEADING_ENDED_JOB_COUNT;
  const omittedCount = queue.value?.omittedCount ?? 0;
  const isRecent = snapshot !== undefined && isSnapshotRecent(snapshot, now);
  const age = queue.updatedAt === null ? 'Refresh' : `Updated ${formatAge(queue.updatedAt, now)}`;
  const groups: RowGroup[] = [
    {
      title: 'Your jobs',
      heading: (
        <SectionHeading
          title="Your jobs"
          linkText={isRefreshing ? 'Updating…' : age}
          linkLabel={`Refresh the cluster. ${age}`}
          onPress={() => void refreshCluster()}
        />
      ),
      note: omittedCount > 0 ? `${formatCount(omittedCount, 'more job')} not shown.` : undefined,
      rows: createJobRows(jobs.slice(0, leadingCount)),
      emptyText: describeAbsence(
        queue.value !== null,
        queue.error,
        'You have no job here. Submit one with sbatch and pull down, or tap a partition for a shell.',
      ),
    },
    {
      title: 'Partitions',
      note: snapshot && !isRecent ? `Read ${formatAge(snapshot.seenAt, now)}` : undefined,
      rows:
        snapshot?.pools.map((pool) => ({
          key: `${pool.partition} ${pool.model}`,
          render: () => (
            <GpuPoolRow
              pool={pool}
              isRecent={isRecent}
              onPress={() => setChoice({ profileId, setup: snapshot.setup, pool })}
            />
          ),
        })) ?? [],
      emptyText: describeAbsence(!!snapshot, partitionError, 'No partition has a GPU.'),
    },
  ];
  if (jobs.length > leadingCount)
    groups.push({ title: 'Earlier jobs', rows: createJobRows(jobs.slice(leadingCount)) });

  return (
    <>
      <GroupedList
        header={
          <ReadingErrorCallout isConnected={isConnected} error={queue.error ?? partitionError} />
        }
        groups={groups}
        isRefreshing={isRefreshing}
        onRefresh={() => void refreshCluster()}
      />
      {choice && <AllocationSheet choice={choice} onDismiss={() => setChoice(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ callout: { paddingTop: space.xs } });
