import { AGE_REFRESH_INTERVAL_MS } from '../../hooks/useGpuServers';
import { useHourCycle } from '../../hooks/useHourCycle';
import { useFrequentJobReads, useJobDetails } from '../../hooks/useJobs';
import { useNow } from '../../hooks/useNow';
import { formatAge, formatCount, formatDuration } from '../../services/formatValues';
import {
  formatGpuRange,
  formatLoss,
  formatNearTime,
  formatPosition,
} from '../../services/jobs/formatJob';
import { isActive } from '../../services/jobs/jobRecord';
import type { JobDetails } from '../../services/jobs/jobRepository';
import { getFinishTime, isReadingStale } from '../../services/jobs/jobStatus';
import type { ServerJob } from '../../services/jobs/listVisibleJobs';
import { describeAllocation, formatJobGpus } from '../../services/slurm/describeSlurmJob';
import { formatMemory, joinLabels } from '../../services/telemetry/formatReadings';
import { describeSlurmRow } from '../slurm/describeSlurmRow';
import { getJobAppearance } from './jobAppearance';
import { JobRowView } from './JobRowView';

interface JobRowProps {
  serverJob: ServerJob;
  /** In a server's own list, a row names its user and GPUs in place of the server. */
  isInServerList?: boolean;
}

function describeLocation(
  { job, profile }: ServerJob,
  { gpuJob }: JobDetails,
  isInServerList: boolean,
): string {
  const { gpuIndexes, isOwn, user } = job;
  if (job.slurm && isInServerList) return describeAllocation(job);
  if (job.slurm) return joinLabels(profile.name, isActive(job) && formatJobGpus(job.slurm));
  if (!isInServerList) {
    return joinLabels(
      profile.name,
      !isOwn && user,
      isActive(job) && gpuIndexes.length > 1 && formatCount(gpuIndexes.length, 'GPU'),
    );
  }
  const usage = gpuJob?.container
    ? `container ${gpuJob.container}`
    : gpuJob?.memUsed && formatMemory(gpuJob.memUsed);
  return joinLabels(isOwn ? 'you' : user, formatGpuRange(gpuIndexes), usage || null);
}

function describeProgress({ job }: ServerJob, { error, lastLines }: JobDetails): string {
  if (job.errorType !== null)
    return error?.message ? `${job.errorType}: ${error.message}` : job.errorType;
  if (job.endCause === 'reboot' && job.state === 'stopped') return 'The server restarted';
  return formatPosition(job.progress) || (lastLines?.at(-1) ?? '');
}

export function JobRow({ serverJob, isInServerList = false }: JobRowProps) {
  const { job, profile, isConnected } = serverJob;
  const hourCycle = useHourCycle();
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const details = useJobDetails(profile.id, job.id);
  useFrequentJobReads(profile.id, job);

  const { icon, tone, label, warning } = getJobAppearance(job);
  const isStale = isReadingStale(job, isConnected, now);
  const subtitle = joinLabels(
    describeLocation(serverJob, details, isInServerList),
    job.endedAt !== null && formatAge(job.endedAt, now),
    isStale && `seen ${formatAge(job.seenAt, now)}`,
    isActive(job) && !isInServerList && formatLoss(job.progress),
  );
  const finishTime = getFinishTime(job);
  const formatFinish = (time: number) =>
    isInServerList
      ? `${formatDuration((time - now) / 1000)} left`
      : `done about ${formatNearTime(time, hourCycle, now)}`;
  const status = isActive(job)
    ? (warning ?? (finishTime !== null && finishTime > now ? formatFinish(finishTime) : ''))
    : label;
  const progressText =
    (isInServerList && !warning && formatLoss(job.progress)) ||
    describeProgress(serverJob, details);
  // A line of output changes often, and would change the row's height with it.
  const isOutputLine = !job.slurm && progressText === details.lastLines?.at(-1);

  return (
    <JobRowView
      profileId={profile.id}
      jobId={job.id}
      name={job.name}
      stateLabel={label}
      icon={icon}
      tone={isStale ? 'muted' : tone}
      subtitle={subtitle}
      lossTrend={job.lossTrend}
      fraction={isActive(job) && tone !== 'warning' ? job.progress.fraction : null}
      progressText={progressText}
      status={status}
      statusTone={isActive(job) && !warning ? 'text' : tone}
      progressLineCount={isOutputLine ? 1 : 2}
      {...describeSlurmRow(job, hourCycle, now)}
    />
  );
}
