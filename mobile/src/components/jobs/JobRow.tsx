import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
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
import { formatMemory, joinLabels } from '../../services/telemetry/formatReadings';
import { MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { getJobAppearance } from './jobAppearance';
import { LossSparkline } from './LossSparkline';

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
  const navigation = useAppNavigation();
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
  const { fraction } = job.progress;

  return (
    <Touchable
      label={`Job ${job.name}, ${label}`}
      accessibilityHint={joinLabels(subtitle, progressText, status)}
      onPress={() => navigation.navigate('Job', { profileId: profile.id, jobId: job.id })}
      style={styles.row}
    >
      <Row gap="md">
        <Icon name={icon} size={18} tone={isStale ? 'muted' : tone} />
        <Column isFlexible>
          <AppText isBold numberOfLines={1}>
            {job.name}
          </AppText>
          <AppText variant="caption" tone="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
        </Column>
        {job.lossTrend.length > 1 ? (
          <LossSparkline losses={job.lossTrend} />
        ) : (
          <Icon name="chevron-right" size={18} tone="muted" />
        )}
      </Row>
      {isActive(job) && fraction !== null && tone !== 'warning' && (
        <ProgressBar label="Job progress" fraction={fraction} tone={isStale ? 'muted' : tone} />
      )}
      {(progressText !== '' || status !== '') && (
        <Row>
          <AppText variant="caption" tone="muted" numberOfLines={1} style={styles.progress}>
            {progressText}
          </AppText>
          <AppText
            variant="caption"
            isBold
            tone={isActive(job) && !warning ? 'text' : tone}
            style={styles.status}
          >
            {status}
          </AppText>
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    gap: 6,
    paddingHorizontal: space.md + 2,
    paddingVertical: space.sm + 2,
  },
  progress: { flex: 1 },
  status: { maxWidth: '65%', textAlign: 'right' },
});
