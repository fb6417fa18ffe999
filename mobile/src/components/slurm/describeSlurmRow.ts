import { formatDuration } from '../../services/formatValues';
import { formatNearTime } from '../../services/jobs/formatJob';
import { hasPosition } from '../../services/jobs/jobProgress';
import type { JobRecord } from '../../services/jobs/jobRecord';
import { JOB_STATE_LABELS } from '../../services/jobs/jobStatus';
import {
  describeOverrun,
  describeSlurmEnd,
  describeTaskCounts,
  describeWaitReason,
} from '../../services/slurm/describeSlurmJob';
import { joinLabels } from '../../services/telemetry/formatReadings';
import type { Tone } from '../../theme/themes';
import type { HourCycle } from '../../types/hourCycle';

interface RowTexts {
  progressText?: string;
  progressTone?: Tone;
  status?: string;
  statusTone?: Tone;
  fraction?: number;
}

/** The parts of a job's row that Slurm knows better than the job's output. */
export function describeSlurmRow(job: JobRecord, hourCycle: HourCycle, now: number): RowTexts {
  const { slurm } = job;
  if (!slurm) return {};
  const { taskCounts, expectedStartAt } = slurm;
  if (job.endedAt !== null) {
    const hasOwnError = job.errorType !== null && job.errorType !== JOB_STATE_LABELS[job.state];
    return hasOwnError ? {} : { progressText: describeSlurmEnd(job, slurm) };
  }
  if (job.state === 'waiting') {
    const status =
      expectedStartAt !== null && expectedStartAt > now
        ? `starts about ${formatNearTime(expectedStartAt, hourCycle, now)}`
        : 'Waiting';
    return { progressText: describeWaitReason(slurm), status, statusTone: 'warning' };
  }
  if (taskCounts) {
    const fraction = 1 - (taskCounts.running + taskCounts.waiting) / taskCounts.total;
    return { progressText: describeTaskCounts(taskCounts), fraction };
  }
  if (slurm.slurmState === 'COMPLETING') return { status: 'Ending', statusTone: 'muted' };
  // The last line of a notebook's log is often its address with the token.
  if (!hasPosition(job.progress) && job.errorType === null) {
    const formatSpan = (spanMs: number) => formatDuration(spanMs / 1000);
    const runTime =
      job.startedAt !== null && `Running for ${formatSpan(job.seenAt - job.startedAt)}`;
    const limit = slurm.limitAt !== null && `limit in ${formatSpan(slurm.limitAt - now)}`;
    return { progressText: joinLabels(runTime, limit) };
  }
  const overrun = describeOverrun(job);
  return overrun === null ? {} : { progressText: overrun, progressTone: 'warning' };
}
