import { createStore } from 'zustand/vanilla';

import type { ServerTelemetry } from '../createServerTelemetry';
import { SAMPLE_INTERVAL_MS } from '../engine/Poller';
import type { ProbeRunner } from '../engine/ProbeRunner';
import { getJobId } from './groupJobs';
import {
  createSeenJob,
  findEndedJobs,
  machineIdentityProbe,
  readLastOutputs,
  type EndedJob,
  type MachineIdentity,
  type SeenJob,
  type Visit,
} from './visits';

// A process leaves its GPU some time before its launcher exits.
const EXIT_WAIT_MS = 30_000;

export interface VisitNews {
  /** When the previous visit ended. Null when a job ran out of memory during this one. */
  lastVisitAt: number | null;
  hasRebooted: boolean;
  endedJobs: EndedJob[];
}

interface VisitRepository {
  getVisit(): Visit | undefined;
  saveVisit(visit: Visit): void;
}

/** Remembers the jobs of one server, and reports what happened while the app was not reading it. */
export class VisitTracker {
  readonly store = createStore<{ news: VisitNews | null }>(() => ({ news: null }));
  readonly dispose: () => void;

  constructor(
    private readonly telemetry: ServerTelemetry,
    private readonly repository: VisitRepository,
  ) {
    const poller = telemetry.engine.createPoller<MachineIdentity>({
      intervalMs: SAMPLE_INTERVAL_MS,
      // `previous` is null on a new connection and after time in the background.
      read: async ({ runner }, previous) => {
        const machine = previous ?? (await runner.runProbe(machineIdentityProbe));
        await this.updateVisit(runner, machine, previous === null);
        return machine;
      },
    });
    this.dispose = poller.retain();
  }

  dismissNews(): void {
    this.store.setState({ news: null });
  }

  private async updateVisit(runner: ProbeRunner, machine: MachineIdentity, isArrival: boolean) {
    const reading = await this.telemetry.gpuJobs.readRecentValue().catch(() => null);
    const now = Date.now();
    const runningJobs = reading?.jobs.map((job) => createSeenJob(job, now)) ?? [];
    const lastVisit = this.repository.getVisit();
    let pendingJobs: SeenJob[] = [];

    // One address can lead to several login nodes, whose boots and PIDs are unrelated.
    if (lastVisit?.hostName === machine.hostName) {
      const hasRebooted = lastVisit.bootId !== machine.bootId;
      const runningIds = runningJobs.map(getJobId);
      const missingJobs = lastVisit.jobs.filter((job) => !runningIds.includes(getJobId(job)));
      const endedJobs = hasRebooted
        ? // After a reboot, tmux gives the same ids to other panes.
          lastVisit.jobs.map((job) => ({ ...job, paneId: null }))
        : await findEndedJobs(runner, reading || isArrival ? missingJobs : []);
      const results = await readLastOutputs(runner, endedJobs, runningJobs);
      this.addNews({
        lastVisitAt: isArrival ? lastVisit.seenAt : null,
        hasRebooted,
        endedJobs: results.filter(({ lastOutput }) => isArrival || lastOutput?.isOutOfMemory),
      });
      pendingJobs = (hasRebooted ? [] : missingJobs).filter(
        (job) => !endedJobs.includes(job) && (!reading || now - job.seenAt < EXIT_WAIT_MS),
      );
    }
    this.repository.saveVisit({ ...machine, seenAt: now, jobs: [...runningJobs, ...pendingJobs] });
  }

  /** Keeps what the user has not dismissed yet. */
  private addNews({ lastVisitAt, hasRebooted, endedJobs }: VisitNews): void {
    if (!hasRebooted && endedJobs.length === 0) return;
    this.store.setState(({ news }) => ({
      news: {
        lastVisitAt: news?.lastVisitAt ?? lastVisitAt,
        hasRebooted: hasRebooted || (news?.hasRebooted ?? false),
        endedJobs: [...endedJobs, ...(news?.endedJobs ?? [])],
      },
    }));
  }
}
