import { getErrorCode } from '../../types/errors';
import { applySlurmOutput } from '../jobs/applyJobOutput';
import { formatRecordId, isActive, type JobRecord } from '../jobs/jobRecord';
import type { JobRepository } from '../jobs/jobRepository';
import type { Machine } from '../jobs/machineProbe';
import { readFinalOutputs } from '../jobs/readEndedJobs';
import { summarizeJobOutput } from '../jobs/summarizeJobOutput';
import type { ProbeRunner } from '../telemetry/engine/ProbeRunner';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { addShellPanes } from './addShellPanes';
import { findTask, groupJobLines, type JobLines } from './groupJobLines';
import { createHistoryProbe, createQueueProbe } from './jobProbes';
import { getJobState, hasEnded, type SlurmJob } from './slurmJob';
import type { SlurmSetup } from './slurmSetup';
import { markRecordEnded, syncArrayRecord, syncSlurmRecord } from './syncSlurmRecord';

const HOUR_MS = 3_600_000;
const HISTORY_MS = 72 * HOUR_MS;
// By default, an ended job stays in the queue for 300 s (MinJobAge).
const QUEUE_RETENTION_MS = 240_000;
// Below the number of records that a server keeps.
const MAX_TRACKED_JOB_COUNT = 150;
const MAX_FINAL_OUTPUT_COUNT = 10;

type Runner = Pick<ProbeRunner, 'runProbe'>;

export interface QueueSummary {
  /** Jobs that wait or run, and have no record because there are too many. */
  omittedCount: number;
}

/** Running jobs first, then waiting ones, then the most recent. */
function getRank(lines: JobLines): number {
  let rank = 0;
  for (const line of lines.values()) {
    if (getJobState(line) === 'running') return Infinity;
    rank = Math.max(rank, hasEnded(line) ? (line.endAt ?? 0) : Number.MAX_SAFE_INTEGER);
  }
  return rank;
}

/** Keeps the records of the user's Slurm jobs up to date, and records how each one ended. */
export class SlurmTracker {
  private linesByJobId = new Map<string, JobLines>();
  private updatedAt: number | null = null;
  private hasAccounting = true;

  constructor(private readonly repository: JobRepository) {}

  /** Asks the controller once. Accounting is asked only about what the queue can have dropped. */
  async updateJobs(runner: Runner, setup: SlurmSetup, machine: Machine): Promise<QueueSummary> {
    const queue = await runner.runProbe(createQueueProbe(setup, machine.clockOffsetMs));
    const history = await this.readHistory(runner, setup, machine, queue);
    // Accounting can lag behind, or hold a run that never got its end.
    const lines = history.filter(hasEnded).concat(await addShellPanes(runner, machine, queue));
    this.linesByJobId = await groupJobLines(lines, this.linesByJobId);
    this.repository.recordMachine(machine);

    const ranks = [...this.linesByJobId].map(([jobId, lines]) => ({ jobId, rank: getRank(lines) }));
    ranks.sort((first, second) => second.rank - first.rank || 0);
    const records = new Map<string, JobRecord | undefined>(
      ranks.slice(0, MAX_TRACKED_JOB_COUNT).map(({ jobId }) => [jobId, undefined]),
    );
    for (const record of this.repository.listJobs())
      if (record.origin.kind === 'slurm') records.set(record.origin.jobId, record);
    await this.saveRecords(runner, machine, records);
    this.updatedAt = Date.now();
    const omittedJobs = ranks.filter(
      ({ jobId, rank }) => rank >= Number.MAX_SAFE_INTEGER && !records.has(jobId),
    );
    return { omittedCount: omittedJobs.length };
  }

  /** Gives an array task a record of its own, and returns the record's id. */
  trackTask(task: SlurmJob): string {
    const record = syncSlurmRecord(undefined, task);
    if (!this.repository.listJobs().some(({ id }) => id === record.id))
      this.repository.saveJobs([record]);
    return record.id;
  }

  private async readHistory(
    runner: Runner,
    setup: SlurmSetup,
    { clockOffsetMs }: Machine,
    queue: SlurmJob[],
  ): Promise<SlurmJob[]> {
    const now = Date.now();
    const listedIds = new Set(queue.map(({ jobId }) => jobId));
    const missingJobs = this.repository
      .listJobs()
      .filter(isActive)
      .filter(
        ({ origin }) => origin.kind === 'slurm' && !listedIds.has(origin.jobId.replace(/_.*/, '')),
      );
    const since = Math.min(
      this.updatedAt ?? now - HISTORY_MS,
      ...missingJobs.map(({ seenAt }) => seenAt),
    );
    if (!this.hasAccounting || (missingJobs.length === 0 && now - since < QUEUE_RETENTION_MS))
      return [];
    try {
      const hourCount = Math.max(1, Math.ceil((now - since) / HOUR_MS));
      const history = await runner.runProbe(createHistoryProbe(setup, clockOffsetMs, hourCount));
      this.hasAccounting = history !== null;
      return history ?? [];
    } catch (error) {
      // A database that is down must not hide the queue. A lost link is retried.
      if (['connectionLost', 'channelClosed'].includes(getErrorCode(error))) throw error;
      return [];
    }
  }

  private syncRecord(id: string, previous: JobRecord | undefined): JobRecord | undefined {
    const [jobId = '', taskId] = id.split('_');
    const lines = this.linesByJobId.get(jobId);
    const line = taskId === undefined ? lines?.get('') : findTask(lines, taskId);
    if (line) return syncSlurmRecord(previous, line);
    const [firstTask, ...otherTasks] = taskId === undefined ? (lines?.values() ?? []) : [];
    if (firstTask) return syncArrayRecord(previous, [firstTask, ...otherTasks]);
    return previous && isActive(previous) ? markRecordEnded(previous) : undefined;
  }

  private async saveRecords(
    runner: Runner,
    machine: Machine,
    previousRecords: Map<string, JobRecord | undefined>,
  ): Promise<void> {
    const savedJobs: JobRecord[] = [];
    const endedJobs: JobRecord[] = [];
    for (const [id, previous] of previousRecords) {
      const record = this.syncRecord(id, previous);
      if (!record) continue;
      if (record.endedAt === null) savedJobs.push(record);
      else if (previous && isActive(previous)) endedJobs.push(record);
      else if (!previous && record.endedAt > (this.updatedAt ?? Infinity)) {
        // It started and ended between two readings. Only the end of an active job is announced.
        savedJobs.push({ ...record, state: 'running', endedAt: null });
        endedJobs.push(record);
      } else if (!previous || previous.state === 'ended') savedJobs.push(record);
    }
    this.repository.saveJobs(savedJobs);
    for (const [jobId, lines] of this.linesByJobId) {
      if (lines.has('') || !previousRecords.has(jobId)) continue;
      const id = formatRecordId({ kind: 'slurm', jobId });
      this.repository.updateDetails(id, { tasks: [...lines.values()] });
    }
    this.repository.recordEnds(await this.addFinalOutputs(runner, machine, endedJobs));
  }

  private async addFinalOutputs(runner: Runner, machine: Machine, jobs: JobRecord[]) {
    // Slurm has said how they ended, so an output that cannot be read changes nothing.
    const outputs = await readFinalOutputs(
      runner,
      jobs.slice(0, MAX_FINAL_OUTPUT_COUNT),
      this.repository.listJobs(),
      machine,
    ).catch(() => []);
    const results = [...jobs];
    for (const [index, job] of jobs.entries()) {
      const text = outputs[index]?.text;
      if (!text) continue;
      await yieldToEventLoop();
      const summary = summarizeJobOutput(text, { knownTotalSteps: job.progress.totalSteps });
      results[index] = applySlurmOutput(job, summary);
      this.repository.updateDetails(job.id, { error: summary.error, lastLines: summary.lastLines });
    }
    return results;
  }
}
