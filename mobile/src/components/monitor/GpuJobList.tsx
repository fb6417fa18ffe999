import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useJobs } from '../../hooks/useJobs';
import { isActive } from '../../services/jobs/jobRecord';
import { formatMemory, joinLabels } from '../../services/telemetry/formatReadings';
import type { GpuReport } from '../../services/telemetry/gpu/gpu';
import { space } from '../../theme/tokens';
import { JobRow } from '../jobs/JobRow';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/ListSection';
import { Column } from '../ui/Stack';
import { TruncatedList } from '../ui/TruncatedList';

/** The user's own jobs come first. A process of no known job shows what the tool said. */
export const GpuJobList = memo(function GpuJobList({
  profileId,
  report,
}: {
  profileId: string;
  report: GpuReport;
}) {
  const jobs = useJobs()
    .filter(({ job, profile }) => profile.id === profileId && isActive(job) && !job.slurm)
    .sort((first, second) => Number(second.job.isOwn) - Number(first.job.isOwn));
  const unknownProcesses = [
    ...report.gpus.flatMap(({ index, processes }) =>
      (processes ?? []).map((process) => ({ ...process, location: `GPU ${index}` })),
    ),
    ...report.unassignedProcesses.map((process) => ({ ...process, location: null })),
  ].filter(({ pid }) => !jobs.some(({ job }) => pid !== null && job.pids.includes(pid)));
  const rows = [
    ...jobs.map((serverJob) => (
      <JobRow key={serverJob.job.id} serverJob={serverJob} isInServerList />
    )),
    ...unknownProcesses.map(({ pid, name, memUsed, location }, index) => (
      <Column key={`${pid}:${index}`} style={styles.process}>
        <AppText isBold numberOfLines={1}>
          {name ?? 'Unknown process'}
        </AppText>
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {joinLabels(
            `PID ${pid ?? 'unknown'}`,
            location,
            memUsed !== null && formatMemory(memUsed),
          )}
        </AppText>
      </Column>
    )),
  ];
  if (rows.length === 0) return null;
  return (
    <Section title="Jobs">
      <TruncatedList
        title="Jobs"
        items={rows}
        getKey={({ key }) => String(key)}
        renderItem={(row) => row}
      />
    </Section>
  );
});

const styles = StyleSheet.create({
  process: { paddingHorizontal: space.md + 2, paddingVertical: space.sm + 2 },
});
