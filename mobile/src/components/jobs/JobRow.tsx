import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useOpenTerminal } from '../../hooks/useOpenTerminal';
import { useRuntime } from '../../hooks/useRuntime';
import { useReading } from '../../hooks/useTelemetry';
import { formatDuration } from '../../services/formatValues';
import { formatMemory, joinLabels } from '../../services/telemetry/formatReadings';
import { shortenCommand } from '../../services/jobs/findJobRoot';
import { getRunSeconds, type GpuJob } from '../../services/jobs/groupJobs';
import { createAttachRequest } from '../../services/jobs/tmuxPanes';
import { MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { JobProgressView } from './JobProgressView';
import { JobSheet } from './JobSheet';
import type { MonitorTabProps } from '../monitor/monitorTabProps';

export function JobRow({ profileId, telemetry, job }: MonitorTabProps & { job: GpuJob }) {
  const { monitorActions } = useRuntime();
  const openTerminal = useOpenTerminal();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const runSeconds = getRunSeconds(job, useReading(telemetry.system).value?.uptimeSeconds);
  const progressReading = useReading(telemetry.jobProgress);
  const progress = progressReading.error === null ? progressReading.value?.get(job.id) : undefined;
  const { launcher, pane, pids, gpuIndexes } = job;
  const command = shortenCommand(job.command);
  const labels = joinLabels(
    launcher.user,
    pane && `tmux ${pane.label}`,
    job.container && `container ${job.container}`,
    runSeconds !== null && formatDuration(runSeconds),
    gpuIndexes.length > 1 && `${gpuIndexes.length} GPUs`,
    gpuIndexes.length <= 1 && job.memUsed !== null && formatMemory(job.memUsed),
  );

  return (
    <Column style={progress && styles.withProgress}>
      <Row style={styles.heading}>
        <Touchable
          label={`Job ${command}, ${labels}`}
          accessibilityHint="Shows the full command"
          onPress={() => setIsSheetOpen(true)}
          style={styles.summary}
        >
          <AppText variant="caption" isMonospace numberOfLines={1}>
            {command}
          </AppText>
          <AppText variant="micro" tone="muted" numberOfLines={2}>
            {labels}
          </AppText>
        </Touchable>
        {pane && (
          <IconButton
            icon="terminal"
            tone="primary"
            size={18}
            label={`Attach to tmux ${pane.label}`}
            onPress={() => openTerminal(profileId, createAttachRequest(pane))}
          />
        )}
        <IconButton
          icon="x-octagon"
          tone="error"
          size={18}
          label={`Kill ${pids.length > 1 ? 'launcher' : 'process'} ${launcher.pid}`}
          onPress={() => void monitorActions.killProcess(telemetry, launcher)}
        />
      </Row>
      {progress && <JobProgressView progress={progress} />}
      {isSheetOpen && (
        <JobSheet
          job={job}
          runSeconds={runSeconds}
          progress={progress}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  withProgress: { gap: space.xs, paddingBottom: space.sm },
  heading: { gap: 0, marginRight: -space.sm - 2 },
  summary: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
