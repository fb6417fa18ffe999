import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { AGE_REFRESH_INTERVAL_MS } from '../../hooks/useGpuServers';
import { useNow } from '../../hooks/useNow';
import { useSessionServices } from '../../hooks/useSession';
import { useReading, useTelemetry } from '../../hooks/useTelemetry';
import { formatAge, formatDuration } from '../../services/formatValues';
import { joinLabels } from '../../services/telemetry/formatReadings';
import { formatGpuIndexes } from '../../services/freeGpus/createGpuTerminalRequest';
import { getJobId } from '../../services/jobs/groupJobs';
import type { EndedJob } from '../../services/jobs/jobSnapshot';
import type { JobChanges, JobTracker } from '../../services/jobs/JobTracker';
import { radius, space } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { JobWarnings } from './JobProgressView';

function RebootRow({ profileId }: { profileId: string }) {
  const uptimeSeconds = useReading(useTelemetry(profileId)?.system).value?.uptimeSeconds;
  return (
    <Row>
      <Icon name="power" size={15} tone="warning" />
      <Column isFlexible>
        <AppText variant="caption">The server restarted</AppText>
        {uptimeSeconds !== undefined && (
          <AppText variant="micro" tone="muted">
            Up for {formatDuration(uptimeSeconds)}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

function EndedJobRow({ job }: { job: EndedJob }) {
  const { title, user, gpuIndexes, lastOutput } = job;
  return (
    <Row>
      <Icon name="stop-circle" size={15} tone="muted" />
      <Column isFlexible>
        <AppText variant="caption" numberOfLines={2}>
          <AppText variant="caption" isMonospace>
            {title}
          </AppText>{' '}
          ended
        </AppText>
        <AppText variant="micro" tone="muted">
          {joinLabels(
            user,
            gpuIndexes.length > 0 && formatGpuIndexes(gpuIndexes),
            lastOutput?.bar && `output stops at ${lastOutput.bar.percent}%`,
          )}
        </AppText>
        {lastOutput && <JobWarnings progress={lastOutput} />}
      </Column>
    </Row>
  );
}

interface JobChangesContentProps {
  profileId: string;
  changes: JobChanges;
  onDismiss(): void;
}

function JobChangesContent({ profileId, changes, onDismiss }: JobChangesContentProps) {
  const styles = useStyles();
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const { previousSnapshotAt, hasRebooted, endedJobs } = changes;
  return (
    <View role="status" style={styles.card}>
      <Row gap="xs">
        <AppText role="heading" variant="caption" isBold style={styles.title}>
          {previousSnapshotAt === null ? 'While you were connected' : 'Since you were last here'}
        </AppText>
        {previousSnapshotAt !== null && (
          <AppText variant="micro" tone="muted">
            {formatAge(previousSnapshotAt, now)}
          </AppText>
        )}
        <IconButton
          icon="x"
          size={18}
          tone="muted"
          label="Dismiss job changes"
          onPress={onDismiss}
        />
      </Row>
      <ScrollView style={styles.list} contentContainerStyle={styles.listContent}>
        {hasRebooted && <RebootRow profileId={profileId} />}
        {endedJobs.map((job) => (
          <EndedJobRow key={getJobId(job)} job={job} />
        ))}
      </ScrollView>
    </View>
  );
}

function TrackerCard({ profileId, tracker }: { profileId: string; tracker: JobTracker }) {
  const { changes } = useStore(tracker.store);
  return (
    changes && (
      <JobChangesContent
        profileId={profileId}
        changes={changes}
        onDismiss={() => tracker.dismissChanges()}
      />
    )
  );
}

/** Renders nothing while there are no job changes. */
export function JobChangesCard({ profileId }: { profileId: string }) {
  const tracker = useSessionServices(profileId)?.jobs;
  return tracker ? <TrackerCard profileId={profileId} tracker={tracker} /> : null;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginHorizontal: space.lg,
    marginVertical: space.xs,
    paddingLeft: space.md + 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  title: { flex: 1 },
  // Ends inside a row, which shows that a longer list scrolls.
  list: { flexGrow: 0, maxHeight: 150 },
  listContent: { gap: space.sm, paddingRight: space.md, paddingBottom: space.md },
}));
