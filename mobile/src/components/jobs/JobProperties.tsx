import type { GpuJob } from '../../services/jobs/groupJobs';
import type { JobRecord } from '../../services/jobs/jobRecord';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column } from '../ui/Stack';

/** Without `gpuJob`, the command has no arguments, since those are not stored. */
export function JobProperties({ job, gpuJob }: { job: JobRecord; gpuJob?: GpuJob }) {
  const logPaths = gpuJob?.logFiles ?? job.sources.filter((source) => source.kind === 'file');
  const properties = {
    Command: gpuJob?.command ?? job.title,
    Launcher: gpuJob?.launcher.command !== gpuJob?.command && gpuJob?.launcher.command,
    Process: job.origin.kind === 'process' && `PID ${job.origin.pid} · ${job.user}`,
    'Slurm job': job.origin.kind === 'slurm' && job.origin.jobId,
    Container: gpuJob?.container,
    Folder: job.directory,
    Log: logPaths.map(({ path }) => path).join('\n'),
  };
  return (
    <Card>
      {Object.entries(properties).map(([label, value]) =>
        value ? (
          <Column key={label} gap="xs">
            <AppText variant="micro" tone="muted">
              {label}
            </AppText>
            <AppText variant="caption" isMonospace selectable>
              {value}
            </AppText>
          </Column>
        ) : null,
      )}
    </Card>
  );
}
