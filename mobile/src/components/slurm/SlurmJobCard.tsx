import { useHourCycle } from '../../hooks/useHourCycle';
import { formatDuration } from '../../services/formatValues';
import { formatNearTime } from '../../services/jobs/formatJob';
import type { JobRecord, SlurmDetails } from '../../services/jobs/jobRecord';
import { hasFailed } from '../../services/jobs/jobStatus';
import {
  describeOverrun,
  describeSlurmEnd,
  describeTaskCounts,
  describeWaitReason,
  formatJobGpus,
} from '../../services/slurm/describeSlurmJob';
import { getJobAppearance } from '../jobs/jobAppearance';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { FigureGrid } from '../ui/FigureGrid';

interface SlurmJobProps {
  job: JobRecord;
  slurm: SlurmDetails;
  now: number;
}

/** Why a job waits, how it ended, or that its time limit is too short. */
export function SlurmStateCallout({ job, slurm, now }: SlurmJobProps) {
  const hourCycle = useHourCycle();
  const { icon, tone } = getJobAppearance(job);
  const overrun = describeOverrun(job);
  if (job.endedAt !== null) {
    const endTone = hasFailed(job) ? tone : 'primary';
    return <Callout icon={icon} tone={endTone} message={describeSlurmEnd(job, slurm)} />;
  }
  if (job.state === 'waiting') {
    const { expectedStartAt } = slurm;
    const message =
      expectedStartAt !== null && expectedStartAt > now
        ? `Slurm expects it to start about ${formatNearTime(expectedStartAt, hourCycle, now)}.`
        : 'Slurm has no estimate of its start.';
    return <Callout icon={icon} tone={tone} title={describeWaitReason(slurm)} message={message} />;
  }
  if (slurm.taskCounts)
    return <Callout icon={icon} tone={tone} message={describeTaskCounts(slurm.taskCounts)} />;
  if (overrun === null || slurm.limitAt === null) return null;
  const message = `Slurm stops the job at ${formatNearTime(slurm.limitAt, hourCycle, now)}. Make sure that it saves a checkpoint before then.`;
  return <Callout tone="warning" title={overrun} message={message} />;
}

export function SlurmJobCard({ job, slurm, now }: SlurmJobProps) {
  const hourCycle = useHourCycle();
  const { partition, nodeList, timeLimitSeconds, limitAt, taskCounts } = slurm;
  return (
    <Card>
      <FigureGrid
        figures={{
          Partition: partition,
          Nodes: nodeList || null,
          [taskCounts ? 'GPUs per task' : 'GPUs']: formatJobGpus(slurm),
          Started: job.startedAt === null ? null : formatNearTime(job.startedAt, hourCycle, now),
          'Time limit': timeLimitSeconds === null ? null : formatDuration(timeLimitSeconds),
          'Limit in':
            limitAt === null || job.endedAt !== null
              ? null
              : formatDuration((limitAt - now) / 1000),
        }}
      />
    </Card>
  );
}
