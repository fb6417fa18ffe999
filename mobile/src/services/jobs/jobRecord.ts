import { z } from 'zod';

import { timestampSchema } from '../../types/profile';
import { EMPTY_PROGRESS, jobProgressSchema } from './jobProgress';

export const JOB_HISTORY_MS = 30 * 24 * 3_600_000;

const logSourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('file'), path: z.string() }),
  z.object({
    kind: z.literal('container'),
    engine: z.enum(['docker', 'podman', 'nerdctl']),
    id: z.string(),
  }),
  z.object({ kind: z.literal('tmux'), socketPath: z.string(), paneId: z.string() }),
]);

/** What identifies a job on its server. `JobTracker` and `SlurmTracker` each update one kind. */
const originSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('process'),
    hostName: z.string(),
    bootId: z.string(),
    pid: z.number().int(),
    startTime: z.string(),
  }),
  /** `jobId` is as scancel takes it: "4" for a job or a whole array, and "4_2" for a task. */
  z.object({ kind: z.literal('slurm'), jobId: z.string() }),
]);

const taskCountsSchema = z.object({
  /** Includes the tasks that left the queue unseen. */
  total: z.number(),
  waiting: z.number(),
  running: z.number(),
  finished: z.number(),
  cancelled: z.number(),
  failed: z.number(),
});

/** What Slurm knows of a job. `SlurmJob` describes the fields. */
const slurmDetailsSchema = z.object({
  rawJobId: z.string(),
  slurmState: z.string(),
  reason: z.string(),
  partition: z.string(),
  nodeList: z.string(),
  batchHost: z.string(),
  gpuCount: z.number(),
  gpuModel: z.string(),
  expectedStartAt: timestampSchema.nullable(),
  timeLimitSeconds: z.number().nullable(),
  /** When the time limit ends a running job. */
  limitAt: timestampSchema.nullable(),
  exitCode: z.number(),
  signal: z.number(),
  /** Set for the record of a whole array. */
  taskCounts: taskCountsSchema.nullable(),
});

/** Arguments and output can hold tokens, so a record has neither. Times are the device's. */
const jobRecordSchema = z.object({
  id: z.string(),
  origin: originSchema,
  name: z.string(),
  /** The program and its script, such as "python train.py". */
  title: z.string(),
  user: z.string(),
  isOwn: z.boolean(),
  state: z.enum([
    ...(['running', 'finished', 'crashed', 'outOfMemory', 'stopped', 'ended'] as const),
    // Only Slurm reports these.
    ...(['waiting', 'failed', 'timedOut', 'preempted', 'nodeFailed', 'cancelled'] as const),
  ]),
  slurm: slurmDetailsSchema.nullable().default(null),
  /** True for the GPU processes of a job that also has a Slurm record on this server. */
  isInSlurmJob: z.boolean().default(false),
  /** What the app knows of the end, apart from the job's output. */
  endCause: z.enum(['reboot', 'killedInApp']).nullable(),
  errorType: z.string().nullable(),
  startedAt: timestampSchema.nullable(),
  /** When it was last seen running. */
  seenAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  gpuIndexes: z.array(z.number()),
  /** Of every process that can name an event file. */
  pids: z.array(z.number().int()),
  peakMemUsed: z.number().nullable(),
  directory: z.string().nullable(),
  sources: z.array(logSourceSchema),
  outputAt: timestampSchema.nullable(),
  /** The usual time between two outputs. */
  outputIntervalSeconds: z.number().nullable(),
  /** The longest silence that the job was seen to come back from. */
  longestPauseSeconds: z.number(),
  progress: jobProgressSchema,
  /** True when the output says nothing, and `progress` is the last point of the loss curve. */
  isProgressFromMetrics: z.boolean().default(false),
  /** When `progress` reached its position. */
  progressAt: timestampSchema.nullable(),
  /** An earlier position, from which the speed is measured. */
  speedOrigin: z
    .object({ time: timestampSchema, step: z.number().nullable(), fraction: z.number().nullable() })
    .nullable(),
  /** The event files or the CSV file that hold its curves. */
  metricPaths: z.array(z.string()),
  /** A few training losses, evenly spread over the run. */
  lossTrend: z.array(z.number()),
});

export const jobHistorySchema = z.object({
  machine: z.object({ hostName: z.string(), bootId: z.string() }),
  seenAt: timestampSchema,
  /** Set when the boot id has changed between two readings. */
  rebootedAt: timestampSchema.nullable(),
  jobs: z.array(jobRecordSchema),
});

export type JobRecord = z.infer<typeof jobRecordSchema>;
export type JobState = JobRecord['state'];
export type ProcessJobRecord = JobRecord & { origin: { kind: 'process' } };
export type SlurmDetails = z.infer<typeof slurmDetailsSchema>;
export type TaskCounts = z.infer<typeof taskCountsSchema>;
export type JobHistory = z.infer<typeof jobHistorySchema>;

export function isActive({ endedAt }: JobRecord): boolean {
  return endedAt === null;
}

export function isProcessJob(job: JobRecord): job is ProcessJobRecord {
  return job.origin.kind === 'process';
}

/** A task has a record once it was opened. */
export function isArrayTask({ origin }: JobRecord): boolean {
  return origin.kind === 'slurm' && origin.jobId.includes('_');
}

/** True when another record stands for this one in lists and notices. */
export function isPartOfOtherJob(job: JobRecord): boolean {
  return job.isInSlurmJob || isArrayTask(job);
}

export function formatRecordId(origin: JobRecord['origin']): string {
  return origin.kind === 'slurm'
    ? `slurm:${origin.jobId}`
    : `${origin.bootId.slice(0, 8)}:${origin.pid}:${origin.startTime}`;
}

export function createJobRecord(
  fields: Pick<JobRecord, 'origin' | 'name' | 'title' | 'user' | 'isOwn' | 'seenAt'>,
): JobRecord {
  return {
    id: formatRecordId(fields.origin),
    state: 'running',
    slurm: null,
    isInSlurmJob: false,
    endCause: null,
    errorType: null,
    startedAt: null,
    endedAt: null,
    gpuIndexes: [],
    pids: fields.origin.kind === 'process' ? [fields.origin.pid] : [],
    peakMemUsed: null,
    directory: null,
    sources: [],
    outputAt: null,
    outputIntervalSeconds: null,
    longestPauseSeconds: 0,
    progress: EMPTY_PROGRESS,
    isProgressFromMetrics: false,
    progressAt: null,
    speedOrigin: null,
    metricPaths: [],
    lossTrend: [],
    ...fields,
  };
}
