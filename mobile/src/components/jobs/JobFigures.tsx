import { StyleSheet } from 'react-native';

import { useHourCycle } from '../../hooks/useHourCycle';
import { useGpuSnapshot } from '../../hooks/useGpuServers';
import { formatDuration } from '../../services/formatValues';
import {
  formatFraction,
  formatMetric,
  formatNearTime,
  formatPosition,
} from '../../services/jobs/formatJob';
import type { JobRecord } from '../../services/jobs/jobRecord';
import { getFinishTime } from '../../services/jobs/jobStatus';
import { formatMemory, formatNumber, formatPercent } from '../../services/telemetry/formatReadings';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FigureGrid } from '../ui/FigureGrid';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { getJobAppearance } from './jobAppearance';

function formatOptional(value: number | null, format: (value: number) => string): string | null {
  return value === null ? null : format(value);
}

function formatRunTime({ startedAt }: JobRecord, until: number): string | null {
  return formatOptional(startedAt, (time) =>
    formatDuration((until - time) / 1000).replace(/( h \d+) min/, '$1'),
  );
}

export function RunningJobFigures({
  profileId,
  job,
  now,
}: {
  profileId: string;
  job: JobRecord;
  now: number;
}) {
  const hourCycle = useHourCycle();
  const { snapshot, isLive } = useGpuSnapshot(profileId);
  const loads = (isLive && snapshot ? snapshot.gpus : []).flatMap(({ index, util }) =>
    job.gpuIndexes.includes(index) ? (util ?? []) : [],
  );
  const { progress } = job;
  const { tone, warning } = getJobAppearance(job);
  const finishTime = getFinishTime(job);
  const position = formatPosition(progress);
  return (
    <Card>
      {(position !== '' || warning) && (
        <Row isWrapping style={styles.spread}>
          {progress.fraction === null ? (
            <AppText variant="heading">{position}</AppText>
          ) : (
            <AppText variant="display">{formatFraction(progress.fraction)}</AppText>
          )}
          <Column style={styles.trailing}>
            {warning && (
              <AppText isBold tone={tone}>
                {warning}
              </AppText>
            )}
            {finishTime !== null && finishTime > now && (
              <>
                <AppText isBold>Done about {formatNearTime(finishTime, hourCycle, now)}</AppText>
                <AppText variant="caption" tone="muted">
                  {formatDuration((finishTime - now) / 1000)} left
                </AppText>
              </>
            )}
          </Column>
        </Row>
      )}
      {progress.fraction !== null && (
        <ProgressBar label="Job progress" fraction={progress.fraction} tone={tone} />
      )}
      <FigureGrid
        figures={{
          Step: formatOptional(progress.step, formatNumber),
          Epoch: formatOptional(progress.epoch, formatNumber),
          Speed:
            tone === 'warning'
              ? null
              : formatOptional(
                  progress.stepsPerSecond,
                  (speed) => `${formatMetric(Number(speed.toPrecision(2)))}/s`,
                ),
          'GPU use':
            loads.length > 0
              ? formatPercent(loads.reduce((sum, load) => sum + load) / loads.length)
              : null,
          Running: formatRunTime(job, job.seenAt),
        }}
      />
    </Card>
  );
}

export function EndedJobFigures({ job }: { job: JobRecord }) {
  const { fraction, step, loss } = job.progress;
  const figures = {
    'Stopped at': job.state === 'finished' ? null : formatOptional(fraction, formatFraction),
    Step: formatOptional(step, formatNumber),
    Loss: job.progress.isLossNan ? 'NaN' : formatOptional(loss, formatMetric),
    'Ran for': formatRunTime(job, job.endedAt ?? job.seenAt),
    'Peak VRAM': formatOptional(job.peakMemUsed, formatMemory),
  };
  if (Object.values(figures).every((value) => value === null)) return null;
  return (
    <Card>
      <FigureGrid figures={figures} />
    </Card>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  trailing: { alignItems: 'flex-end' },
});
