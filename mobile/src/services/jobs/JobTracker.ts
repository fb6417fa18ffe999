import { getErrorCode } from '../../types/errors';
import type { ProbeRunner } from '../telemetry/engine/ProbeRunner';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { applyFinalOutput } from './applyJobOutput';
import { listOutputSources, type GpuJob } from './groupJobs';
import {
  formatRecordId,
  isActive,
  isProcessJob,
  type JobRecord,
  type ProcessJobRecord,
} from './jobRecord';
import type { JobRepository } from './jobRepository';
import type { Machine } from './machineProbe';
import { findEndedJobs, NO_OUTPUT, readFinalOutputs } from './readEndedJobs';
import { readRunningOutputs } from './readRunningOutputs';
import { summarizeJobOutput } from './summarizeJobOutput';
import { createRecordOfJob, getJobOrigin, syncJobRecord } from './syncJobRecord';

// A process leaves its GPU some time before its launcher exits.
const EXIT_WAIT_MS = 30_000;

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
    const jobs = this.listActiveJobs(machine).map((job) => {
      const gpuJob = jobsById.get(job.id);
      return gpuJob ? { ...job, sources: listOutputSources(gpuJob, 'descriptor') } : job;
    });
    await readRunningOutputs(runner, this.repository, machine, jobs);
  }

  // One address can lead to several login nodes, whose boots and PIDs are unrelated.
  private listActiveJobs({ hostName }: Machine): ProcessJobRecord[] {
    return this.repository
      .listJobs()
      .filter(isProcessJob)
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
      const hasSlurmRecord =
        job.isOwn && job.isInSlurmStep && records.some((other) => other.slurm && isActive(other));
      const isInSlurmJob = record.isInSlurmJob || hasSlurmRecord;
      this.repository.saveJobs([{ ...syncJobRecord(record, job, machine), isInSlurmJob }]);
      this.repository.updateDetails(id, { gpuJob: job });
    }
  }

  private async recordEndedJobs(
    runner: ProbeRunner,
    machine: Machine,
    jobsById: Map<string, GpuJob>,
  ): Promise<void> {
    const missingJobs = this.listActiveJobs(machine).filter(({ id }) => !jobsById.has(id));
    const isFromThisBoot = ({ origin }: ProcessJobRecord) => origin.bootId === machine.bootId;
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
}
