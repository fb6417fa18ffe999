import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import {
  describeScanError,
  isWithoutGpus,
  type ScanFailure,
} from '../services/freeGpus/describeScanError';
import { ServerScan } from '../services/freeGpus/ServerScan';
import type { ServerProfile } from '../types/profile';
import type { DeviceStore } from './deviceStore';
import type { GpuSnapshotStore } from './gpuSnapshotStore';
import type { ProfileStore } from './profileStore';
import type { RejectedLoginStore } from './rejectedLoginStore';
import type { SessionStore } from './sessionStore';

const SCAN_CONCURRENCY = 16;

export interface ScanState {
  isRunning: boolean;
  totalCount: number;
  finishedCount: number;
  /** By profile id. */
  failures: Partial<Record<string, ScanFailure>>;
}

const IDLE_SCAN_STATE: ScanState = {
  isRunning: false,
  totalCount: 0,
  finishedCount: 0,
  failures: {},
};

interface Dependencies {
  profiles: ProfileStore;
  sessions: SessionStore;
  device: DeviceStore;
  gpuSnapshots: GpuSnapshotStore;
  rejectedLogins: RejectedLoginStore;
}

/** "Check all": one pass over the GPUs of every server. */
export function createFreeGpuStore({
  profiles,
  sessions,
  device,
  gpuSnapshots,
  rejectedLogins,
}: Dependencies) {
  const store = createStore<ScanState>(() => IDLE_SCAN_STATE);
  let controller = new AbortController();

  function setFailure(profileId: string, failure: ScanFailure | undefined): void {
    const { failures } = store.getState();
    if (failures[profileId] !== failure)
      store.setState({ failures: { ...failures, [profileId]: failure } });
  }

  async function checkServer(serverScan: ServerScan, profile: ServerProfile): Promise<void> {
    const poller = sessions.getServices(profile.id)?.telemetry.gpus;
    if (!poller || !sessions.store.getState().connectedProfileIds.includes(profile.id)) {
      return gpuSnapshots.recordReport(profile.id, await serverScan.readServer(profile));
    }
    await poller.refresh();
    const { error } = poller.store.getState();
    if (error !== null) throw error;
  }

  /** Never rejects. Each result enters `gpuSnapshots` or `store` as it arrives. */
  async function checkAllServers(): Promise<void> {
    if (store.getState().isRunning) return;
    controller = new AbortController();
    const { signal } = controller;
    const serverScan = new ServerScan(sessions.connectionDependencies, rejectedLogins, signal);
    const allProfiles = profiles.store.getState();
    store.setState({ ...IDLE_SCAN_STATE, isRunning: true, totalCount: allProfiles.length });
    await new PQueue({ concurrency: SCAN_CONCURRENCY }).addAll(
      allProfiles.map((profile) => async () => {
        if (signal.aborted) return;
        try {
          await checkServer(serverScan, profile);
        } catch (error) {
          if (signal.aborted) return;
          const failure = describeScanError(error, profile.id);
          if (!failure.isSkipped) gpuSnapshots.recordFailure(profile.id, error);
          if (!isWithoutGpus(error)) setFailure(profile.id, failure);
        }
        store.setState(({ finishedCount }) => ({ finishedCount: finishedCount + 1 }));
      }),
    );
    store.setState({ isRunning: false });
    await gpuSnapshots.saveSnapshots();
  }

  const stopScan = () => controller.abort();

  device.store.subscribe(({ isForeground }) => isForeground || stopScan());
  gpuSnapshots.store.subscribe((snapshots, previous) => {
    for (const profileId of Object.keys(store.getState().failures)) {
      const snapshot = snapshots[profileId];
      if (snapshot !== previous[profileId] && snapshot?.isOutdated === false)
        setFailure(profileId, undefined);
    }
  });

  return { store, checkAllServers, stopScan };
}
