import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { JobActions } from '../components/jobs/JobActions';
import { getJobAppearance } from '../components/jobs/jobAppearance';
import { JobCurvesCard } from '../components/jobs/JobCurvesCard';
import { JobErrorCard } from '../components/jobs/JobErrorCard';
import { EndedJobFigures, RunningJobFigures } from '../components/jobs/JobFigures';
import { JobOutputCard } from '../components/jobs/JobOutputCard';
import { JobProperties } from '../components/jobs/JobProperties';
import { Button } from '../components/ui/Button';
import { Callout } from '../components/ui/Callout';
import { Pill } from '../components/ui/Pill';
import { Screen, ScreenHeader, ScreenScrollView } from '../components/ui/Screen';
import { Column } from '../components/ui/Stack';
import { StateView } from '../components/ui/StateView';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useHourCycle } from '../hooks/useHourCycle';
import { useFrequentJobReads, useJobDetails, useJobs } from '../hooks/useJobs';
import { useNow } from '../hooks/useNow';
import { useRuntime } from '../hooks/useRuntime';
import { useSessionServices, useSessionState } from '../hooks/useSession';
import { describeError } from '../services/describeError';
import { formatAge } from '../services/formatValues';
import { formatGpuRange, formatNearTime } from '../services/jobs/formatJob';
import { isActive } from '../services/jobs/jobRecord';
import { isReadingStale } from '../services/jobs/jobStatus';
import type { ServerJob } from '../services/jobs/listVisibleJobs';
import { describePane } from '../services/jobs/tmuxPanes';
import { joinLabels } from '../services/telemetry/formatReadings';
import { space } from '../theme/tokens';
import type { LogPosition } from '../types/logSource';
import type { RootStackParams } from '../types/navigation';

const CLOCK_INTERVAL_MS = 5000;

function ConnectCallout({
  serverJob: { job, profile },
  now,
}: {
  serverJob: ServerJob;
  now: number;
}) {
  const { sessions } = useRuntime();
  const status = useSessionState(profile.id, (state) => state.status);
  const error = useSessionState(profile.id, (state) => state.error);
  const age = isActive(job) ? `These figures were read ${formatAge(job.seenAt, now)}. ` : '';
  return (
    <Callout
      icon="wifi-off"
      tone={status === 'error' ? 'error' : 'primary'}
      title={status === 'error' ? describeError(error).title : `${profile.name} is not connected`}
      message={`${age}Connect for the curves and the output.`}
    >
      <Button
        label="Connect"
        variant="secondary"
        isBusy={['connecting', 'hostCheck', 'authenticating'].includes(status)}
        onPress={() => void sessions.openSession(profile.id).connect()}
      />
    </Callout>
  );
}

function JobView({ serverJob }: { serverJob: ServerJob }) {
  const { job, profile, isConnected } = serverJob;
  const navigation = useAppNavigation();
  const { notices } = useRuntime();
  const hourCycle = useHourCycle();
  const now = useNow(CLOCK_INTERVAL_MS);
  const details = useJobDetails(profile.id, job.id);
  const serverJobs = useSessionServices(profile.id)?.jobs;
  useFrequentJobReads(profile.id, job);
  useEffect(() => {
    if (isConnected) serverJobs?.loadEndDetails(job.id).catch(notices.showError);
  }, [isConnected, serverJobs, job.id, notices]);

  const { label, tone } = getJobAppearance(job);
  const isStale = isReadingStale(job, isConnected, now);
  const hasFailed = job.state === 'crashed' || job.state === 'outOfMemory';
  const pane = isActive(job) ? details.gpuJob?.pane : null;
  function createLogOpener(startAt: LogPosition) {
    // Errors go to stderr, which is the last source.
    const source = startAt === 'lastError' ? job.sources.at(-1) : job.sources[0];
    if (!source || !isConnected) return undefined;
    return () =>
      navigation.navigate('LogViewer', { profileId: profile.id, source, title: job.name, startAt });
  }

  return (
    <Screen>
      <ScreenHeader
        title={job.name}
        subtitle={joinLabels(
          profile.name,
          formatGpuRange(job.gpuIndexes),
          pane && describePane(pane),
          job.endedAt !== null && `ended ${formatNearTime(job.endedAt, hourCycle, now)}`,
        )}
      >
        <Column style={styles.pill}>
          <Pill
            label={isStale ? `Seen ${formatAge(job.seenAt, now)}` : label}
            tone={isStale ? 'muted' : tone}
          />
        </Column>
      </ScreenHeader>
      <ScreenScrollView>
        <Column gap="md">
          {!isConnected && <ConnectCallout serverJob={serverJob} now={now} />}
          {job.endCause === 'reboot' && job.state === 'stopped' && (
            <Callout icon="power" tone="warning" message="The server restarted." />
          )}
          {job.state === 'ended' && job.isOwn && (
            <Callout message="Its process is gone, and its output does not say why." />
          )}
          {hasFailed && (
            <JobErrorCard job={job} details={details} onOpenLog={createLogOpener('lastError')} />
          )}
          {isActive(job) ? (
            <RunningJobFigures profileId={profile.id} job={job} now={now} />
          ) : (
            <EndedJobFigures job={job} />
          )}
          {isConnected && serverJobs && job.isOwn && (
            <JobCurvesCard job={job} poller={serverJobs.getCurvePoller(job.id)} />
          )}
          {!hasFailed && (isConnected || details.lastLines) && (
            <JobOutputCard
              job={job}
              lines={details.lastLines ?? []}
              now={now}
              onOpenLog={createLogOpener('end')}
            />
          )}
          <JobProperties job={job} gpuJob={details.gpuJob} />
        </Column>
      </ScreenScrollView>
      {isConnected && <JobActions serverJob={serverJob} gpuJob={details.gpuJob} />}
    </Screen>
  );
}

export function JobScreen({ route: { params } }: NativeStackScreenProps<RootStackParams, 'Job'>) {
  const serverJob = useJobs().find(
    ({ job, profile }) => profile.id === params.profileId && job.id === params.jobId,
  );
  if (serverJob) return <JobView serverJob={serverJob} />;
  return (
    <Screen>
      <ScreenHeader title="Job" />
      <StateView
        icon="activity"
        tone="muted"
        title="This job is not available"
        message="Jobs are kept for 30 days. Those of a protected server show only while it is connected."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ pill: { paddingRight: space.md } });
