import { useSessionServices } from '../../hooks/useSession';
import { useSlurmSetup, useVisiblePolling } from '../../hooks/useSlurm';
import { useSessionStore } from '../../hooks/useStores';

function PartitionPolling({ profileId }: { profileId: string }) {
  const partitions = useSessionServices(profileId)?.slurm.partitions;
  useVisiblePolling(useSlurmSetup(profileId) ? partitions : undefined);
  return null;
}

/** Reads the partitions of every connected cluster while its screen is in front. */
export function ClusterPolling() {
  const profileIds = useSessionStore((state) => state.connectedProfileIds);
  return profileIds.map((profileId) => <PartitionPolling key={profileId} profileId={profileId} />);
}
