import { useContext, useEffect, useState } from 'react';

import type { JobRecord } from '../services/jobs/jobRecord';
import { JobGpuMonitor } from '../services/slurm/JobGpuMonitor';
import type { ClusterSnapshot } from '../services/slurm/partitionProbe';
import type { SlurmSetup } from '../services/slurm/slurmSetup';
import type { ServerProfile } from '../types/profile';
import { useRuntime } from './useRuntime';
import { useIsConnected, useSessionServices } from './useSession';
import { useDeviceStore, useProfileStore } from './useStores';
import { useReading } from './useTelemetry';
import { useVisibleState, VisibilityContext } from './useVisibleState';

export interface Cluster {
  profile: ServerProfile;
  snapshot: ClusterSnapshot;
}

/** Null without a session, and on a server without Slurm. */
export function useSlurmSetup(profileId: string): SlurmSetup | null {
  return useReading(useSessionServices(profileId)?.slurm.setup).value;
}

export function useClusterSnapshot(profileId: string): ClusterSnapshot | undefined {
  return useVisibleState(useRuntime().slurm.store, (snapshots) => snapshots[profileId]);
}

/** Every cluster whose last reading had a GPU. */
export function useClusters(): Cluster[] {
  const snapshots = useVisibleState(useRuntime().slurm.store);
  return useProfileStore().flatMap((profile) => {
    const snapshot = snapshots[profile.id];
    return snapshot?.totalCount ? { profile, snapshot } : [];
  });
}

/** Polls `poller` while the screen is in front. */
export function useVisiblePolling(poller: { retain(): () => void } | undefined): void {
  const isVisible = useContext(VisibilityContext);
  useEffect(() => (isVisible ? poller?.retain() : undefined), [poller, isVisible]);
}

/** Holds one step in a running job while the screen is in front. */
export function useJobGpus(profileId: string, { slurm }: JobRecord) {
  const [monitor] = useState(() => new JobGpuMonitor());
  const [attemptCount, setAttemptCount] = useState(0);
  const [isRetrying, setIsRetrying] = useState(false);
  const services = useSessionServices(profileId);
  const session = services?.session;
  const setup = useSlurmSetup(profileId);
  const isConnected = useIsConnected(profileId);
  const isForeground = useDeviceStore((device) => device.isForeground);
  const isNeeded = useContext(VisibilityContext) && isConnected && isForeground;
  const { rawJobId = '', batchHost = '' } = slurm ?? {};
  // Each connection reads an equal setup again, which must not cost another step.
  const [firstSetup] = useState(setup);
  useEffect(() => {
    if (!isNeeded || !session || !firstSetup) return;
    monitor.start(session.getConnection(), firstSetup, { rawJobId, batchHost });
    return () => monitor.stop();
  }, [monitor, isNeeded, session, firstSetup, rawJobId, batchHost, attemptCount]);

  /** Asks for the queue first, because a step also fails when its job has ended. */
  async function retryReading(): Promise<void> {
    setIsRetrying(true);
    await services?.slurm.queue.refresh();
    setIsRetrying(false);
    setAttemptCount(attemptCount + 1);
  }
  return { ...useVisibleState(monitor.store), isRetrying, retryReading };
}
