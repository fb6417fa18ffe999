import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import {
  describeScanError,
  isWithoutGpus,
  type ScanFailure,
} from '../services/freeGpus/describeScanError';
import { formatGpuIndexes } from '../services/freeGpus/createGpuTerminalRequest';
import { findTakenGpus, type SnapshotGpu } from '../services/freeGpus/gpuSnapshot';
import { ServerScan } from '../services/freeGpus/ServerScan';
import { isProcessJob } from '../services/jobs/jobRecord';
import { scanJobs } from '../services/jobs/scanJobs';
import { ToolError } from '../services/telemetry/engine/probe';
import type { GpuReport } from '../services/telemetry/gpu/gpu';
import { readGpus } from '../services/telemetry/gpu/readGpus';
import type { ServerProfile } from '../types/profile';
import type { DeviceStore } from './deviceStore';
import type { GpuSnapshotStore } from './gpuSnapshotStore';
import type { JobStore } from './jobStore';
import type { NoticeStore } from './noticeStore';
import type { ProfileStore } from './profileStore';
import type { RejectedLoginStore } from './rejectedLoginStore';
import type { SessionStore } from './sessionStore';
import type { SlurmStore } from './slurmStore';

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
  jobs: JobStore;
  slurm: SlurmStore;
  notices: NoticeStore;
  rejectedLogins: RejectedLoginStore;
}

/** "Check all": one pass over the GPUs, and optionally the jobs, of every server. */
export function createFreeGpuStore({
  profiles,
  sessions,
  device,
  gpuSnapshots,
  jobs,
  slurm,
  notices,
  rejectedLogins,
}: Dependencies) {
  const store = createStore<ScanState>(() => IDLE_SCAN_STATE);
  let controller = new AbortController();

  function setFailure(profileId: string, failure: ScanFailure | undefined): void {
    const { failures } = store.getState();
    if (failures[profileId] !== failure)
      store.setState({ failures: { ...failures, [profileId]: failure } });
  }

  async function checkServer(
    serverScan: ServerScan,
    profile: ServerProfile,
    includesJobs: boolean,
  ): Promise<void> {
    const services = sessions.getServices(profile.id);
    if (!services || !sessions.store.getState().connectedProfileIds.includes(profile.id)) {
      return serverScan.readServer(profile, async (link) => {
        let report: GpuReport | null = null;
        try {
          report = await readGpus(link.runner);
          gpuSnapshots.recordReport(profile.id, report);
        } catch (error) {
          // A login node has no GPU, and often a GPU tool without a driver.
          const isCluster =
            error instanceof ToolError &&
            (await slurm.scanCluster(profile.id, link.runner, includesJobs));
          if (!isCluster) throw error;
          gpuSnapshots.recordFailure(profile.id, error);
        } finally {
          // Jobs also end when the driver fails.
          const repository = jobs.getRepository(profile.id);
          if (includesJobs && (report || repository.listJobs().some(isProcessJob)))
            await scanJobs(link, report, repository);
        }
        if (report && slurm.store.getState()[profile.id])
          await slurm.scanCluster(profile.id, link.runner, includesJobs);
      });
    }
    const { gpus } = services.telemetry;
    const { setup, partitions, queue } = services.slurm;
    const isCluster = setup.store.getState().value !== null;
    await Promise.all([gpus.refresh(), isCluster && partitions.refresh()]);
    if (includesJobs)
      await Promise.all([services.jobs.refreshJobs(), isCluster && queue.refresh()]);
    const { error } = (isCluster ? partitions : gpus).store.getState();
    if (error !== null) throw error;
  }

  /** Never rejects. Each result enters `gpuSnapshots` or `store` as it arrives. */
  async function checkAllServers({ includesJobs = false } = {}): Promise<void> {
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
          await checkServer(serverScan, profile, includesJobs);
        } catch (error) {
          if (signal.aborted) return;
          const failure = describeScanError(error, profile.id);
          if (!failure.isSkipped) {
            gpuSnapshots.recordFailure(profile.id, error);
            slurm.recordFailure(profile.id);
          }
          if (!isWithoutGpus(error)) setFailure(profile.id, failure);
        }
        store.setState(({ finishedCount }) => ({ finishedCount: finishedCount + 1 }));
      }),
    );
    store.setState({ isRunning: false });
    await Promise.all([gpuSnapshots.saveSnapshots(), slurm.saveSnapshots()]);
  }

  /** Compares `chosenGpus` with the next reading of the profile's open session. */
  function warnIfTaken(profileId: string, chosenGpus: SnapshotGpu[]): void {
    const unsubscribe = sessions
      .getServices(profileId)
      ?.telemetry.gpus.store.subscribe(({ value, error }) => {
        if (value === null || error !== null) return;
        unsubscribe?.();
        const indexes = findTakenGpus(chosenGpus, value.gpus);
        if (indexes.length === 0) return;
        notices.showNotice({
          tone: 'error',
          text: `A job has started on ${formatGpuIndexes(indexes)} since the list was read.`,
        });
      });
  }

  const stopScan = () => controller.abort();

  device.store.subscribe(({ isForeground }) => isForeground || stopScan());
  type Snapshots = Partial<Record<string, { isOutdated: boolean }>>;
  function clearOutdatedFailures(snapshots: Snapshots, previous: Snapshots): void {
    for (const profileId of Object.keys(store.getState().failures)) {
      const snapshot = snapshots[profileId];
      if (snapshot !== previous[profileId] && snapshot?.isOutdated === false)
        setFailure(profileId, undefined);
    }
  }
  gpuSnapshots.store.subscribe(clearOutdatedFailures);
  slurm.store.subscribe(clearOutdatedFailures);

  return { store, checkAllServers, stopScan, warnIfTaken };
}
