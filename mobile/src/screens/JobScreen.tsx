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
import { ArrayTaskList } from '../components/slurm/ArrayTaskList';
import { JobGpusCard } from '../components/slurm/JobGpusCard';
import { JobLinks } from '../components/slurm/JobLinks';
import { SlurmJobCard, SlurmStateCallout } from '../components/slurm/SlurmJobCard';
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
import { useSlurmSetup } from '../hooks/useSlurm';
import { describeError } from '../services/describeError';
import { formatAge } from '../services/formatValues';
import { formatGpuRange, formatNearTime } from '../services/jobs/formatJob';
import { hasPosition } from '../services/jobs/jobProgress';
import { isActive } from '../services/jobs/jobRecord';
import { hasFailed, hasOwnRun, isReadingStale } from '../services/jobs/jobStatus';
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

  const { label, tone, warning } = getJobAppearance(job);
  const isStale = isReadingStale(job, isConnected, now);
  const { slurm } = job;
  // Slurm's own account of a failure is in its callout.
  const hasError = hasFailed(job) && (!slurm || job.errorType !== null);
  // Without progress, they would hold only the run time, which Slurm's own cards have.
  const hasFigures = !slurm || hasPosition(job.progress) || warning !== undefined;
  const hasSlurm = useSlurmSetup(profile.id) !== null;
  const isInsideReachable =
    isConnected && hasSlurm && isActive(job) && slurm?.slurmState === 'RUNNING';
  const pane = isActive(job) ? details.gpuJob?.pane : null;
  function createLogOpener(startAt: LogPosition) {
    // Errors go to stderr, which is the last source.
    const source = startAt === 'lastError' ? job.sources.at(-1) : job.sources[0];
    if (!source || !isConnected) return undefined;
    return () =>
      navigation.navigate('LogViewer', { profileId: profile.id, source, title: job.name, startAt });
  }

  const callouts = (
    <>
      {!isConnected && <ConnectCallout serverJob={serverJob} now={now} />}
      {job.endCause === 'reboot' && job.state === 'stopped' && (
        <Callout icon="power" tone="warning" message="The server restarted." />
      )}
      {job.state === 'ended' && job.isOwn && !slurm && (
        <Callout message="Its process is gone, and its output does not say why." />
      )}
      {slurm && <SlurmStateCallout job={job} slurm={slurm} now={now} />}
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title={job.name}
        subtitle={joinLabels(
          profile.name,
          job.origin.kind === 'slurm' && job.origin.jobId,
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
      {slurm?.taskCounts ? (
        <ArrayTaskList
          profileId={profile.id}
          lines={details.tasks}
          header={
            <Column gap="md" style={styles.listHeader}>
              {callouts}
              <SlurmJobCard job={job} slurm={slurm} now={now} />
            </Column>
          }
        />
      ) : (
        <ScreenScrollView>
          <Column gap="md">
            {callouts}
            {hasError && (
              <JobErrorCard job={job} details={details} onOpenLog={createLogOpener('lastError')} />
            )}
            {job.state === 'running' && hasFigures && (
              <RunningJobFigures profileId={profile.id} job={job} now={now} />
            )}
            {!isActive(job) && hasFigures && <EndedJobFigures job={job} />}
            {isInsideReachable && <JobLinks profileId={profile.id} jobId={job.id} />}
            {isInsideReachable && slurm.gpuCount > 0 && (
              <JobGpusCard profileId={profile.id} job={job} now={now} />
            )}
            {slurm && <SlurmJobCard job={job} slurm={slurm} now={now} />}
            {isConnected && serverJobs && job.isOwn && hasOwnRun(job) && (
              <JobCurvesCard job={job} poller={serverJobs.getCurvePoller(job.id)} />
            )}
            {!hasError && hasOwnRun(job) && (isConnected || details.lastLines) && (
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
      )}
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

const styles = StyleSheet.create({
  pill: { paddingRight: space.md },
  listHeader: { paddingTop: space.md },
});
