import { formatDuration } from '../../services/formatValues';
import { formatMemory } from '../../services/telemetry/formatReadings';
import type { GpuJob } from '../../services/telemetry/jobs/groupJobs';
import type { JobProgress } from '../../services/telemetry/jobs/parseJobOutput';
import { getJobTitle } from '../../services/telemetry/jobs/visits';
import { BottomSheet } from '../ui/BottomSheet';
import { CodeBlock } from '../ui/CodeBlock';
import { Column } from '../ui/Stack';
import { FactRow } from './figures';
import { JobProgressView } from './JobProgressView';

interface JobSheetProps {
  job: GpuJob;
  runSeconds: number | null;
  progress: JobProgress | undefined;
  onDismiss(): void;
}

export function JobSheet({ job, runSeconds, progress, onDismiss }: JobSheetProps) {
  const { launcher } = job;
  const facts = {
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
        {Object.entries(facts).map(([label, value]) =>
          value ? <FactRow key={label} label={label} value={value} /> : null,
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
