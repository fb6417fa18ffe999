import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useOpenTerminal } from '../../hooks/useOpenTerminal';
import { useRuntime } from '../../hooks/useRuntime';
import { useSessionServices } from '../../hooks/useSession';
import { useSlurmSetup } from '../../hooks/useSlurm';
import type { ServerJob } from '../../services/jobs/listVisibleJobs';
import { createJobShellRequest } from '../../services/slurm/srunCommands';
import { space } from '../../theme/tokens';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

interface SlurmJobActionsProps {
  serverJob: ServerJob;
  onOpenFiles?(): void;
}

/** For a job that waits or runs on a connected cluster. */
export function SlurmJobActions({
  serverJob: { job, profile },
  onOpenFiles,
}: SlurmJobActionsProps) {
  const runtime = useRuntime();
  const serverSlurm = useSessionServices(profile.id)?.slurm;
  const setup = useSlurmSetup(profile.id);
  const openTerminal = useOpenTerminal();
  const [isCancelling, setIsCancelling] = useState(false);
  const { slurm } = job;
  if (!serverSlurm || !setup || !slurm) return null;

  const cancelJob = async () => {
    setIsCancelling(true);
    await runtime.slurm.cancelJob(profile.id, serverSlurm, job);
    setIsCancelling(false);
  };

  return (
    <ActionBar>
      <Row isWrapping>
        {slurm.slurmState === 'RUNNING' && !slurm.taskCounts && (
          <Button
            label="Terminal"
            icon="terminal"
            onPress={() => openTerminal(profile.id, createJobShellRequest(setup, job.name, slurm))}
            style={styles.button}
          />
        )}
        {onOpenFiles && (
          <Button
            label="Files"
            icon="folder"
            variant="secondary"
            onPress={onOpenFiles}
            style={styles.button}
          />
        )}
        {job.isOwn && (
          <Button
            label={slurm.taskCounts ? 'Cancel array' : 'Cancel'}
            icon="x-octagon"
            variant="destructive"
            isBusy={isCancelling}
            onPress={() => void cancelJob()}
            style={styles.button}
          />
        )}
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: space.sm } });
