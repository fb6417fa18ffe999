import { useReading } from '../../hooks/useTelemetry';
import { formatMemory, joinLabels } from '../../services/telemetry/formatReadings';
import type { GpuProcess } from '../../services/telemetry/gpu/gpu';
import { getJobTitle } from '../../services/jobs/jobSnapshot';
import { MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Stack';
import { JobRow } from '../jobs/JobRow';
import type { MonitorTabProps } from './monitorTabProps';

interface GpuProcessListProps extends MonitorTabProps {
  /** Undefined for the processes that the tool lists without their GPU. */
  gpuIndex?: number;
  processes: GpuProcess[];
}

/** A job has one row, under the first of its GPUs. A process of no known job shows what the tool said. */
export function GpuProcessList({ gpuIndex, processes, ...tabProps }: GpuProcessListProps) {
  const styles = useStyles();
  const allJobs = useReading(tabProps.telemetry.gpuJobs).value?.jobs ?? [];
  if (processes.length === 0) return null;
  const findJob = ({ pid }: GpuProcess) =>
    allJobs.find(({ pids }) => pid !== null && pids.includes(pid));
  const jobs = [...new Set(processes.flatMap((process) => findJob(process) ?? []))];
  const unknownProcesses = processes.filter((process) => !findJob(process));
  return (
    <Column style={styles.list}>
      {jobs.map((job) =>
        job.gpuIndexes[0] === gpuIndex ? (
          <JobRow key={job.id} {...tabProps} job={job} />
        ) : (
          <AppText
            key={job.id}
            variant="micro"
            tone="muted"
            numberOfLines={1}
            style={styles.reference}
          >
            Same job as GPU {job.gpuIndexes[0]} · {getJobTitle(job.command)}
          </AppText>
        ),
      )}
      {unknownProcesses.map(({ pid, name, memUsed }, index) => (
        <Column key={`${pid}:${index}`} style={styles.process}>
          <AppText variant="caption" isMonospace numberOfLines={1}>
            {name ?? 'Unknown process'}
          </AppText>
          <AppText variant="micro" tone="muted" numberOfLines={1}>
            {joinLabels(`PID ${pid ?? 'unknown'}`, memUsed !== null && formatMemory(memUsed))}
          </AppText>
        </Column>
      ))}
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
  reference: { paddingVertical: space.xs + 1 },
  process: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
