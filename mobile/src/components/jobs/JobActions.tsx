import { StyleSheet } from 'react-native';

import { useOpenServer } from '../../hooks/useAppNavigation';
import { useKillJob } from '../../hooks/useJobs';
import { useOpenTerminal } from '../../hooks/useOpenTerminal';
import { useRuntime } from '../../hooks/useRuntime';
import type { GpuJob } from '../../services/jobs/groupJobs';
import { isActive } from '../../services/jobs/jobRecord';
import type { ServerJob } from '../../services/jobs/listVisibleJobs';
import { createAttachLaunch } from '../../services/jobs/tmuxPanes';
import { quoteShellArgument } from '../../services/shell/quoteShellArgument';
import { space } from '../../theme/tokens';
import { SlurmJobActions } from '../slurm/SlurmJobActions';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

/** For a job on a connected server. */
export function JobActions({ serverJob, gpuJob }: { serverJob: ServerJob; gpuJob?: GpuJob }) {
  const { job, profile } = serverJob;
  const { sessions } = useRuntime();
  const openServer = useOpenServer();
  const openTerminal = useOpenTerminal();
  const killJob = useKillJob(profile.id, job.id);
  const runningJob = isActive(job) ? gpuJob : undefined;
  const pane = runningJob?.pane;
  // A path inside a container means nothing on its host.
  const directory = gpuJob?.container ? null : job.directory;

  function openFiles(path: string): void {
    void sessions.getServices(profile.id)?.files.panels.remote.openDirectory(path);
    openServer(profile.id, 'Files');
  }
  function openTerminalAt(path: string): void {
    openTerminal(profile.id, {
      title: job.name,
      script: `cd ${quoteShellArgument(path)}\nexec "\${SHELL:-sh}" -l`,
    });
  }

  if (job.slurm && isActive(job)) {
    const onOpenFiles = directory === null ? undefined : () => openFiles(directory);
    return <SlurmJobActions serverJob={serverJob} onOpenFiles={onOpenFiles} />;
  }
  if (!runningJob && directory === null) return null;
  return (
    <ActionBar>
      <Row isWrapping>
        {pane && (
          <Button
            label="Attach"
            icon="terminal"
            onPress={() => openTerminal(profile.id, createAttachLaunch(pane))}
            style={styles.button}
          />
        )}
        {!pane && directory !== null && (
          <Button
            label={runningJob ? 'Terminal' : 'Terminal here'}
            icon="terminal"
            onPress={() => openTerminalAt(directory)}
            style={styles.button}
          />
        )}
        {directory !== null && (
          <Button
            label="Files"
            icon="folder"
            variant="secondary"
            onPress={() => openFiles(directory)}
            style={styles.button}
          />
        )}
        {runningJob && (
          <Button
            label="Kill"
            icon="x-octagon"
            variant="destructive"
            onPress={() => killJob(runningJob)}
            style={styles.button}
          />
        )}
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: space.sm } });
