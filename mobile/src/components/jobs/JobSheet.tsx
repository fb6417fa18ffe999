import { formatDuration } from '../../services/formatValues';
import { formatMemory } from '../../services/telemetry/formatReadings';
import type { GpuJob } from '../../services/jobs/groupJobs';
import type { JobProgress } from '../../services/jobs/parseJobOutput';
import { getJobTitle } from '../../services/jobs/jobSnapshot';
import { BottomSheet } from '../ui/BottomSheet';
import { CodeBlock } from '../ui/CodeBlock';
import { Column } from '../ui/Stack';
import { PropertyRow } from '../monitor/metricViews';
import { JobProgressView } from './JobProgressView';

interface JobSheetProps {
  job: GpuJob;
  runSeconds: number | null;
  progress: JobProgress | undefined;
  onDismiss(): void;
}

export function JobSheet({ job, runSeconds, progress, onDismiss }: JobSheetProps) {
  const { launcher } = job;
  const labels = {
    User: launcher.user,
    'Running for': runSeconds !== null && formatDuration(runSeconds),
    GPUs: job.gpuIndexes.join(', '),
    'GPU memory': formatMemory(job.memUsed),
    Container: job.container,
    'tmux pane': job.pane?.label,
  };
  return (
    <BottomSheet title={getJobTitle(job.command)} dismissLabel="Close" onDismiss={onDismiss}>
      {progress && <JobProgressView progress={progress} />}
      <Column gap="sm">
        {Object.entries(labels).map(([label, value]) =>
          value ? <PropertyRow key={label} label={label} value={value} /> : null,
        )}
      </Column>
      <CodeBlock label={`Command · PID ${job.pids.join(', ')}`} text={job.command} />
      {launcher.command !== job.command && (
        <CodeBlock label={`Launcher · PID ${launcher.pid}`} text={launcher.command} />
      )}
      {job.logFiles.map(({ path }) => (
        <CodeBlock key={path} label="Log file" text={path} />
      ))}
    </BottomSheet>
  );
}
