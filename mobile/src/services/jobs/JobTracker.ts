import { getErrorCode } from '../../types/errors';
import type { ProbeRunner } from '../telemetry/engine/ProbeRunner';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { applyFinalOutput, applyRunningOutput } from './applyJobOutput';
import { listOutputSources, type GpuJob } from './groupJobs';
import { createJobOutputProbe } from './jobOutputProbe';
import { formatRecordId, isActive, type JobRecord } from './jobRecord';
import type { JobRepository } from './jobRepository';
import type { Machine } from './machineProbe';
import { findEndedJobs, NO_OUTPUT, readFinalOutputs } from './readEndedJobs';
import { summarizeJobOutput } from './summarizeJobOutput';
import { createRecordOfJob, getJobOrigin, syncJobRecord } from './syncJobRecord';

// A process leaves its GPU some time before its launcher exits.
const EXIT_WAIT_MS = 30_000;
// The clocks are compared to within a second or two.
const CLOCK_TOLERANCE_MS = 3000;

/** Keeps the records of one server's GPU jobs up to date, and records how each one ended. */
export class JobTracker {
  private fullUpdateAt = -Infinity;
  private changedAt = -Infinity;
  private listedIds = '';

  constructor(private readonly repository: JobRepository) {}

  /**
   * `gpuJobs` is null when the GPUs could not be read. Outputs are read when the list of jobs has
   * changed, and otherwise once per `outputIntervalMs`. Between those, nothing is sent.
   */
  async updateJobs(
    runner: ProbeRunner,
    machine: Machine,
    gpuJobs: GpuJob[] | null,
    outputIntervalMs: number,
  ): Promise<void> {
    const jobsById = new Map(
      gpuJobs?.map((job) => [formatRecordId(getJobOrigin(job, machine)), job]),
    );
    const listedIds = [...jobsById.keys()].join();
    const now = Date.now();
    if (listedIds !== this.listedIds) this.changedAt = now;
    const isFullUpdate =
      listedIds !== this.listedIds || Math.abs(now - this.fullUpdateAt) >= outputIntervalMs;
    if (isFullUpdate) {
      this.repository.recordMachine(machine);
      this.recordListedJobs(jobsById, machine);
    }
    if (isFullUpdate || now - this.changedAt < EXIT_WAIT_MS)
      await this.recordEndedJobs(runner, machine, jobsById);
    if (!isFullUpdate) return;
    this.listedIds = listedIds;
    this.fullUpdateAt = now;
    await this.readRunningOutputs(runner, machine, jobsById);
  }

  // One address can lead to several login nodes, whose boots and PIDs are unrelated.
  private listActiveJobs({ hostName }: Machine): JobRecord[] {
    return this.repository
      .listJobs()
      .filter((job) => isActive(job) && job.origin.hostName === hostName);
  }

  private recordListedJobs(jobsById: Map<string, GpuJob>, machine: Machine): void {
    for (const [id, job] of jobsById) {
      const records = this.repository.listJobs();
      const record =
        records.find((record) => record.id === id) ??
        createRecordOfJob(
          job,
          machine,
          records.map(({ name }) => name),
        );
      this.repository.saveJob(syncJobRecord(record, job, machine));
      this.repository.updateDetails(id, { gpuJob: job });
    }
  }

  private async recordEndedJobs(
    runner: ProbeRunner,
    machine: Machine,
    jobsById: Map<string, GpuJob>,
  ): Promise<void> {
    const missingJobs = this.listActiveJobs(machine).filter(({ id }) => !jobsById.has(id));
    const isFromThisBoot = ({ origin }: JobRecord) => origin.bootId === machine.bootId;
    const endedJobs = [
      ...missingJobs.filter((job) => !isFromThisBoot(job)),
      ...(await findEndedJobs(runner, missingJobs.filter(isFromThisBoot))),
    ];
    // An output that hangs, as on a dead NFS mount, must not hide the end. A lost link is retried.
    const outputs = await readFinalOutputs(
      runner,
      endedJobs,
      this.repository.listJobs(),
      machine,
    ).catch((error: unknown) => {
      if (getErrorCode(error) !== 'timeout') throw error;
      return [];
    });
    const results: JobRecord[] = [];
    for (const [index, job] of endedJobs.entries()) {
      if (index > 0) await yieldToEventLoop();
      const output = outputs[index] ?? NO_OUTPUT;
      const summary = summarizeJobOutput(output.text, { knownTotalSteps: job.progress.totalSteps });
      const endCause = isFromThisBoot(job) ? job.endCause : 'reboot';
      results.push(applyFinalOutput({ ...job, endCause }, summary, output, Date.now()));
      this.repository.updateDetails(job.id, {
        error: summary.error,
        ...(output.text.trim() !== '' && { lastLines: summary.lastLines }),
      });
    }
    this.repository.recordEnds(results);
  }

  private async readRunningOutputs(
    runner: ProbeRunner,
    machine: Machine,
    jobsById: Map<string, GpuJob>,
  ): Promise<void> {
    const jobs = this.listActiveJobs(machine);
    const requests = jobs.map(({ id, sources }) => {
      const gpuJob = jobsById.get(id);
      return {
        sources: gpuJob ? listOutputSources(gpuJob, 'descriptor') : sources,
        endedScript: null,
      };
    });
    const outputs = requests.some(({ sources }) => sources.length > 0)
      ? await runner.runProbe(createJobOutputProbe(requests, machine.clockOffsetMs))
      : [];
    for (const [index, { id, startedAt, progress }] of jobs.entries()) {
      const { text, changedAt } = outputs[index] ?? NO_OUTPUT;
      const now = Date.now();
      // A log that has not changed since the job started holds only a previous run.
      if (text.trim() === '' || (changedAt ?? now) < (startedAt ?? 0) - CLOCK_TOLERANCE_MS) {
        this.repository.updateJob(id, (job) => ({ ...job, seenAt: now }));
        continue;
      }
      const runSeconds = startedAt === null ? null : (now - startedAt) / 1000;
      const summary = summarizeJobOutput(text, {
        runSeconds,
        knownTotalSteps: progress.totalSteps,
      });
      const isUnchanged =
        summary.lastLines.join() === this.repository.getDetails(id)?.lastLines?.join();
      this.repository.updateJob(id, (job) => {
        const outputAt = (isUnchanged ? job.outputAt : null) ?? Math.min(now, changedAt ?? now);
        return { ...applyRunningOutput(job, summary, outputAt, now), seenAt: now };
      });
      this.repository.updateDetails(id, { lastLines: summary.lastLines });
      await yieldToEventLoop();
    }
  }
}
