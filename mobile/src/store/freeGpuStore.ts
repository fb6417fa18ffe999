import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import type { ServerTelemetry } from '../services/telemetry/createServerTelemetry';
import {
  describeScanError,
  isWithoutGpus,
  type ScanFailure,
} from '../services/freeGpus/describeScanError';
import { createGpuSnapshot, gpuSnapshotSchema } from '../services/freeGpus/gpuSnapshot';
import { ServerScan } from '../services/freeGpus/ServerScan';
import type { ServerProfile } from '../types/profile';
import type { FeatureContext } from './coreStores';
import { createServerCache } from './createServerCache';
import { createRejectedLoginStore } from './rejectedLoginStore';
import type { SessionScope } from './sessionStore';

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

/** The last GPU reading of every server, from its session or from "Check all". */
export function createFreeGpuStore(
  context: FeatureContext,
  telemetry: SessionScope<ServerTelemetry>,
) {
  const { sessions, profiles, device } = context;
  const snapshots = createServerCache(context, {
    key: 'gpuSnapshots',
    label: 'last GPU readings',
    entrySchema: gpuSnapshotSchema,
  });
  const rejectedLogins = createRejectedLoginStore(context);
  const scan = createStore<ScanState>(() => IDLE_SCAN_STATE);
  let controller = new AbortController();

  function recordFailure(profileId: string, error: unknown): void {
    const snapshot = snapshots.store.getState()[profileId];
    if (isWithoutGpus(error)) snapshots.removeEntry(profileId);
    else if (snapshot) snapshots.setEntry(profileId, { ...snapshot, isOutdated: true });
  }

  function setFailure(profileId: string, failure: ScanFailure | undefined): void {
    const { failures } = scan.getState();
    if (failures[profileId] !== failure)
      scan.setState({ failures: { ...failures, [profileId]: failure } });
  }

  async function checkServer(serverScan: ServerScan, profile: ServerProfile): Promise<void> {
    const poller = telemetry.getState()[profile.id]?.gpus;
    if (!poller || !sessions.connectedProfileIds.getState().includes(profile.id)) {
      return snapshots.setEntry(
        profile.id,
        createGpuSnapshot(await serverScan.readServer(profile)),
      );
    }
    await poller.refresh();
    const { error } = poller.store.getState();
    if (error !== null) throw error;
  }

  /** Never rejects. Each result enters `snapshots` or `scan` as it arrives. */
  async function checkAllServers(): Promise<void> {
    if (scan.getState().isRunning) return;
    controller = new AbortController();
    const { signal } = controller;
    const serverScan = new ServerScan(sessions.dependencies, rejectedLogins, signal);
    const allProfiles = profiles.record.getValue();
    scan.setState({ ...IDLE_SCAN_STATE, isRunning: true, totalCount: allProfiles.length });
    await new PQueue({ concurrency: SCAN_CONCURRENCY }).addAll(
      allProfiles.map((profile) => async () => {
        if (signal.aborted) return;
        try {
          await checkServer(serverScan, profile);
        } catch (error) {
          if (signal.aborted) return;
          const failure = describeScanError(error, profile.id);
          if (!failure.isSkipped) recordFailure(profile.id, error);
          if (!isWithoutGpus(error)) setFailure(profile.id, failure);
        }
        scan.setState(({ finishedCount }) => ({ finishedCount: finishedCount + 1 }));
      }),
    );
    scan.setState({ isRunning: false });
    snapshots.saveEntries();
  }

  const stopScan = () => controller.abort();

  device.subscribe(({ isForeground }) => isForeground || stopScan());
  sessions.createScope(({ profileId }) => {
    const unsubscribe = telemetry
      .getState()
      [profileId]?.gpus.store.subscribe(({ value, error }) => {
        if (error !== null) return recordFailure(profileId, error);
        if (value) snapshots.setEntry(profileId, createGpuSnapshot(value));
        setFailure(profileId, undefined);
      });
    return { dispose: () => unsubscribe?.() };
  });

  return { snapshots: snapshots.store, scan, checkAllServers, stopScan };
}
