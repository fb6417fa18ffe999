import { DisposableStore } from '../DisposableStore';
import type { JobRepository } from '../jobs/jobRepository';
import type { Machine } from '../jobs/machineProbe';
import { readRunningOutputs } from '../jobs/readRunningOutputs';
import type { ServerJobs } from '../jobs/ServerJobs';
import { ToolError } from '../telemetry/engine/probe';
import type { ProbeContext, ServerPoller } from '../telemetry/engine/probeContext';
import type { ProbeRunner } from '../telemetry/engine/ProbeRunner';
import type { TelemetryEngine } from '../telemetry/TelemetryEngine';
import { ControllerPoller } from './ControllerPoller';
import { createJobLinksProbe, type JobLink } from './jobLinksProbe';
import { createCancelProbe } from './jobProbes';
import { createPartitionProbe, type ClusterSnapshot } from './partitionProbe';
import { slurmSetupProbe, type SlurmSetup } from './slurmSetup';
import { SlurmTracker, type QueueSummary } from './SlurmTracker';

const OUTPUT_CHECK_INTERVAL_MS = 5000;
const LINK_INTERVAL_MS = 15_000;
// Each log is a read on a shared file system.
const MAX_READ_OUTPUT_COUNT = 40;

/** The Slurm readings of one session. On a server without Slurm, nothing is polled. */
export class ServerSlurm {
  /** Its value is null on a server without Slurm. */
  readonly setup: ServerPoller<SlurmSetup | null>;
  readonly queue: ControllerPoller<QueueSummary>;
  /** Retain it only while partitions are on screen. */
  readonly partitions: ControllerPoller<ClusterSnapshot>;
  readonly tracker: SlurmTracker;
  private readonly outputs: ServerPoller<void>;
  private readonly linkPollers = new Map<string, ServerPoller<JobLink[]>>();
  private readonly disposables = new DisposableStore();
  private outputsReadAt = -Infinity;

  constructor(
    private readonly engine: TelemetryEngine,
    private readonly jobs: ServerJobs,
    private readonly repository: JobRepository,
  ) {
    this.tracker = new SlurmTracker(repository);
    this.setup = engine.createPoller({
      intervalMs: Infinity,
      read: async ({ runner, host }) =>
        host.tools.includes('sinfo') ? runner.runProbe(slurmSetupProbe) : null,
    });
    this.queue = new ControllerPoller(engine, (context) => this.readQueue(context));
    this.partitions = new ControllerPoller(engine, ({ runner }) =>
      runner.runProbe(createPartitionProbe(this.requireSetup())),
    );
    this.outputs = engine.createPoller({
      intervalMs: OUTPUT_CHECK_INTERVAL_MS,
      read: (context) => this.readOutputs(context),
    });

    const unsubscribe = this.setup.store.subscribe(({ value }) => {
      if (!value) return;
      unsubscribe();
      this.disposables.addSubscription(this.queue.retainWithBackground());
      this.disposables.addSubscription(this.outputs.retainWithBackground());
    });
    this.disposables.addSubscription(unsubscribe);
    this.disposables.addSubscription(this.setup.retainWithBackground());
  }

  /** Throws `toolNotFound` on a server without Slurm. */
  requireSetup(): SlurmSetup {
    const { value } = this.setup.store.getState();
    if (!value) throw new ToolError('toolNotFound');
    return value;
  }

  async cancelJob(jobId: string): Promise<'cancelled' | 'alreadyEnded'> {
    return this.engine.runProbe(createCancelProbe(this.requireSetup(), jobId));
  }

  /** The web addresses in a job's log. */
  getLinkPoller(recordId: string): ServerPoller<JobLink[]> {
    const poller =
      this.linkPollers.get(recordId) ??
      this.engine.createPoller({
        intervalMs: LINK_INTERVAL_MS,
        read: async ({ runner }) => {
          const job = this.repository.listJobs().find(({ id }) => id === recordId);
          return job?.sources.length ? runner.runProbe(createJobLinksProbe(job)) : [];
        },
      });
    this.linkPollers.set(recordId, poller);
    return poller;
  }

  dispose(): void {
    this.disposables.dispose();
  }

  private async readQueue({ runner }: ProbeContext): Promise<QueueSummary> {
    const machine = await this.jobs.getMachine();
    const summary = await this.tracker.updateJobs(runner, this.requireSetup(), machine);
    this.outputsReadAt = -Infinity;
    void this.outputs.refresh();
    return summary;
  }

  private async readOutputs({ runner }: ProbeContext): Promise<void> {
    if (Math.abs(Date.now() - this.outputsReadAt) < this.jobs.getOutputIntervalMs()) return;
    // The margin keeps a check that fires a moment early from skipping a round.
    this.outputsReadAt = Date.now() - OUTPUT_CHECK_INTERVAL_MS / 2;
    await readSlurmOutputs(runner, this.repository, await this.jobs.getMachine());
  }
}

/** Reads the logs of the running Slurm jobs, which does not involve the controller. */
export function readSlurmOutputs(
  runner: ProbeRunner,
  repository: JobRepository,
  machine: Machine,
): Promise<void> {
  const jobs = repository
    .listJobs()
    .filter(({ slurm, state, sources }) => slurm && state === 'running' && sources.length > 0)
    .slice(-MAX_READ_OUTPUT_COUNT);
  return readRunningOutputs(runner, repository, machine, jobs);
}
