import { createStore } from 'zustand/vanilla';

import type { ServerTelemetry } from '../telemetry/createServerTelemetry';
import { SAMPLE_INTERVAL_MS } from '../telemetry/engine/Poller';
import type { ProbeRunner } from '../telemetry/engine/ProbeRunner';
import { getJobId } from './groupJobs';
import {
  createTrackedJob,
  findEndedJobs,
  machineIdentityProbe,
  readLastOutputs,
  type EndedJob,
  type MachineIdentity,
  type TrackedJob,
  type JobSnapshot,
} from './jobSnapshot';

// A process leaves its GPU some time before its launcher exits.
const EXIT_WAIT_MS = 30_000;

export interface JobChanges {
  /** The previous connection's last snapshot. Null when a job ran out of memory during this one. */
  previousSnapshotAt: number | null;
  hasRebooted: boolean;
  endedJobs: EndedJob[];
}

interface JobSnapshotRepository {
  getSnapshot(): JobSnapshot | undefined;
  saveSnapshot(snapshot: JobSnapshot): void;
}

/** Remembers the jobs of one server, and reports what happened while the app was not reading it. */
export class JobTracker {
  readonly store = createStore<{ changes: JobChanges | null }>(() => ({ changes: null }));
  readonly dispose: () => void;

  constructor(
    private readonly telemetry: ServerTelemetry,
    private readonly repository: JobSnapshotRepository,
  ) {
    const poller = telemetry.engine.createPoller<MachineIdentity>({
      intervalMs: SAMPLE_INTERVAL_MS,
      // `previous` is null on a new connection and after time in the background.
      read: async ({ runner }, previous) => {
        const machine = previous ?? (await runner.runProbe(machineIdentityProbe));
        await this.updateSnapshot(runner, machine, previous === null);
        return machine;
      },
    });
    this.dispose = poller.retain();
  }

  dismissChanges(): void {
    this.store.setState({ changes: null });
  }

  private async updateSnapshot(
    runner: ProbeRunner,
    machine: MachineIdentity,
    isFirstRead: boolean,
  ) {
    const reading = await this.telemetry.gpuJobs.readRecentValue().catch(() => null);
    const now = Date.now();
    const runningJobs = reading?.jobs.map((job) => createTrackedJob(job, now)) ?? [];
    const previousSnapshot = this.repository.getSnapshot();
    let pendingJobs: TrackedJob[] = [];

    // One address can lead to several login nodes, whose boots and PIDs are unrelated.
    if (previousSnapshot?.hostName === machine.hostName) {
      const hasRebooted = previousSnapshot.bootId !== machine.bootId;
      const runningIds = runningJobs.map(getJobId);
      const missingJobs = previousSnapshot.jobs.filter(
        (job) => !runningIds.includes(getJobId(job)),
      );
      const endedJobs = hasRebooted
        ? // After a reboot, tmux gives the same ids to other panes.
          previousSnapshot.jobs.map((job) => ({ ...job, paneId: null }))
        : await findEndedJobs(runner, reading || isFirstRead ? missingJobs : []);
      const results = await readLastOutputs(runner, endedJobs, runningJobs);
      this.addChanges({
        previousSnapshotAt: isFirstRead ? previousSnapshot.seenAt : null,
        hasRebooted,
        endedJobs: results.filter(({ lastOutput }) => isFirstRead || lastOutput?.isOutOfMemory),
      });
      pendingJobs = (hasRebooted ? [] : missingJobs).filter(
        (job) => !endedJobs.includes(job) && (!reading || now - job.seenAt < EXIT_WAIT_MS),
      );
    }
    this.repository.saveSnapshot({
      ...machine,
      seenAt: now,
      jobs: [...runningJobs, ...pendingJobs],
    });
  }

  /** Keeps what the user has not dismissed yet. */
  private addChanges({ previousSnapshotAt, hasRebooted, endedJobs }: JobChanges): void {
    if (!hasRebooted && endedJobs.length === 0) return;
    this.store.setState(({ changes }) => ({
      changes: {
        previousSnapshotAt: changes?.previousSnapshotAt ?? previousSnapshotAt,
        hasRebooted: hasRebooted || (changes?.hasRebooted ?? false),
        endedJobs: [...endedJobs, ...(changes?.endedJobs ?? [])],
      },
    }));
  }
}
