import type { Unsubscribe } from '../../types/subscription';
import type { ServerTelemetry } from '../telemetry/createServerTelemetry';
import { SAMPLE_INTERVAL_MS } from '../telemetry/engine/Poller';
import type { ProbeContext, ServerPoller } from '../telemetry/engine/probeContext';
import { applySlurmOutput } from './applyJobOutput';
import type { JobCurves } from './curves/curvePoints';
import { JobCurveReader } from './curves/JobCurveReader';
import { isActive } from './jobRecord';
import type { JobRepository } from './jobRepository';
import { JobTracker } from './JobTracker';
import { machineProbe, type Machine } from './machineProbe';
import { readFinalOutputs } from './readEndedJobs';
import { summarizeJobOutput } from './summarizeJobOutput';

const VISIBLE_OUTPUT_INTERVAL_MS = 5000;
const HIDDEN_OUTPUT_INTERVAL_MS = 30_000;
const CURVE_INTERVAL_MS = 10_000;
// Slurm gives a job that it stops some time to exit (KillWait).
const LAST_WRITE_DELAY_MS = 300_000;

/** The job tracking of one session. */
export class ServerJobs {
  readonly poller: ServerPoller<Machine>;
  readonly dispose: Unsubscribe;
  private readonly tracker: JobTracker;
  private readonly curvePollers = new Map<string, ServerPoller<JobCurves>>();
  private viewerCount = 0;
  private isRefreshRequested = false;

  constructor(
    private readonly telemetry: ServerTelemetry,
    private readonly repository: JobRepository,
  ) {
    this.tracker = new JobTracker(repository);
    this.poller = telemetry.engine.createPoller<Machine>({
      intervalMs: SAMPLE_INTERVAL_MS,
      read: (context, previous) => this.readJobs(context, previous),
    });
    this.dispose = this.poller.retainWithBackground();
  }

  /** Reads outputs more often until the result is called. For jobs that are on screen. */
  retainFrequentReads(): Unsubscribe {
    this.viewerCount += 1;
    return () => void (this.viewerCount -= 1);
  }

  /** Never rejects. */
  refreshJobs(): Promise<void> {
    this.isRefreshRequested = true;
    return this.poller.refresh();
  }

  /** Reads only while it is retained, and after its first read only what is new. */
  getCurvePoller(jobId: string): ServerPoller<JobCurves> {
    const existingPoller = this.curvePollers.get(jobId);
    if (existingPoller) return existingPoller;
    const reader = new JobCurveReader(jobId, this.repository);
    const poller = this.telemetry.engine.createPoller({
      intervalMs: CURVE_INTERVAL_MS,
      read: async ({ runner }) => reader.readCurves(runner, await this.getMachine()),
    });
    this.curvePollers.set(jobId, poller);
    return poller;
  }

  /** Reads the last lines and the error of a job that ended before this launch of the app. */
  async loadEndDetails(jobId: string): Promise<void> {
    const jobs = this.repository.listJobs();
    const job = jobs.find(({ id }) => id === jobId);
    if (!job || isActive(job) || this.repository.getDetails(jobId)?.error !== undefined) return;
    const [output] = await readFinalOutputs(
      this.telemetry.engine,
      [job],
      jobs,
      await this.getMachine(),
    );
    const summary = summarizeJobOutput(output?.text ?? '', {
      knownTotalSteps: job.progress.totalSteps,
    });
    const { error, errorType, step, lastLines } = summary;
    // The log or pane can hold another run by now.
    const hasSameEnd =
      job.errorType === null ? step === job.progress.step : errorType === job.errorType;
    // A Slurm job can have ended before the app read any of its output.
    const isSameRun = job.slurm
      ? job.state === 'ended' || (output?.changedAt ?? 0) < (job.endedAt ?? 0) + LAST_WRITE_DELAY_MS
      : hasSameEnd;
    if (job.slurm && isSameRun)
      this.repository.updateJob(jobId, (latest) => applySlurmOutput(latest, summary));
    this.repository.updateDetails(jobId, isSameRun ? { error, lastLines } : { error: null });
  }

  getOutputIntervalMs(): number {
    return this.viewerCount > 0 ? VISIBLE_OUTPUT_INTERVAL_MS : HIDDEN_OUTPUT_INTERVAL_MS;
  }

  async getMachine(): Promise<Machine> {
    return this.poller.store.getState().value ?? this.telemetry.engine.runProbe(machineProbe);
  }

  /** `previous` is null on a new connection and after a suspension. */
  private async readJobs(
    { runner, isBackground }: ProbeContext,
    previous: Machine | null,
  ): Promise<Machine> {
    const machine = previous ?? (await runner.runProbe(machineProbe));
    const reading = await this.telemetry.gpuJobs.readRecentValue().catch(() => null);
    const intervalMs =
      previous === null || isBackground || this.isRefreshRequested ? 0 : this.getOutputIntervalMs();
    this.isRefreshRequested = false;
    await this.tracker.updateJobs(runner, machine, reading?.jobs ?? null, intervalMs);
    return machine;
  }
}
