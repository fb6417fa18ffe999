import { useVisibleState } from '../../hooks/useVisibleState';
import { GpuTab } from '../monitor/GpuTab';
import type { MonitorTabProps } from '../monitor/monitorTabProps';
import { Button } from '../ui/Button';
import { StateView } from '../ui/StateView';

/** The GPU tab of a server with Slurm, which points there unless the server has GPUs itself. */
export function LoginNodeGpuTab({
  onOpenSlurm,
  ...props
}: MonitorTabProps & { onOpenSlurm(): void }) {
  const hasOwnGpus = useVisibleState(props.telemetry.gpus.store, ({ value }) => value !== null);
  if (hasOwnGpus) return <GpuTab {...props} />;
  return (
    <StateView
      icon="server"
      title="The GPUs are on the cluster’s nodes"
      message="Slurm shows which are free. Open a running job for its live readings."
    >
      <Button label="Open Slurm" onPress={onOpenSlurm} />
    </StateView>
  );
}
