import {
  createJobRecord,
  isActive,
  type JobRecord,
  type JobState,
  type TaskCounts,
} from '../jobs/jobRecord';
import { countTasks } from './parseSlurmValues';
import { getJobState, hasEnded, listLogPaths, type SlurmJob } from './slurmJob';

// The offset between the clocks is measured again on each connection.
const START_TOLERANCE_MS = 10_000;

/** A pane counts only while the queue confirms it. sacct does not know the paths that squeue gave. */
function listSources({ sources }: JobRecord, job: SlurmJob): JobRecord['sources'] {
  if (job.pane) return [job.pane];
  const files = sources.filter(({ kind }) => kind === 'file');
  return files.length > 0 ? files : listLogPaths(job).map((path) => ({ kind: 'file', path }));
}

/** The record of a job or of one array task. A job that was requeued starts a new record. */
export function syncSlurmRecord(previous: JobRecord | undefined, job: SlurmJob): JobRecord {
  const { rawJobId, slurmState, reason, partition, nodeList, batchHost } = job;
  const { gpuCount, gpuModel, timeLimitSeconds, exitCode, signal } = job;
  const now = Date.now();
  const state = getJobState(job);
  const startedAt = nodeList === '' ? null : job.startAt;
  const isSameRun =
    previous !== undefined &&
    (isActive(previous) || hasEnded(job)) &&
    Math.abs((previous.startedAt ?? 0) - (startedAt ?? 0)) < START_TOLERANCE_MS;
  const jobId = job.taskIds ? `${job.jobId}_${job.taskIds}` : job.jobId;
  const record = isSameRun
    ? previous
    : createJobRecord({
        origin: { kind: 'slurm', jobId },
        name: job.taskIds ? `${job.name} [${job.taskIds}]` : job.name,
        title: job.command,
        user: job.user,
        isOwn: true,
        seenAt: now,
      });
  const endedAt = hasEnded(job) ? Math.min(now, job.endAt ?? now) : null;
  return {
    ...record,
    state,
    startedAt: record.startedAt ?? startedAt,
    seenAt: endedAt ?? now,
    endedAt,
    directory: job.directory || null,
    sources: startedAt === null ? record.sources : listSources(record, job),
    slurm: {
      ...{ rawJobId, slurmState, reason, partition, nodeList, batchHost },
      ...{ timeLimitSeconds, exitCode, signal },
      gpuCount: gpuCount || (record.slurm?.gpuCount ?? 0),
      gpuModel: gpuModel || (record.slurm?.gpuModel ?? ''),
      expectedStartAt: slurmState === 'PENDING' ? job.startAt : null,
      limitAt: state === 'running' && timeLimitSeconds !== null ? job.endAt : null,
      taskCounts: null,
    },
  };
}

/** Tasks leave the queue soon after their end, so the counts of ended tasks never decrease. */
function countArrayTasks(tasks: SlurmJob[], previous?: TaskCounts | null): TaskCounts {
  const counts = { waiting: 0, running: 0, finished: 0, cancelled: 0, failed: 0 };
  for (const task of tasks) {
    const state = getJobState(task);
    counts[state in counts ? (state as keyof typeof counts) : 'failed'] += countTasks(task.taskIds);
  }
  for (const state of ['finished', 'cancelled', 'failed'] as const)
    counts[state] = Math.max(counts[state], previous?.[state] ?? 0);
  const listedCount = Object.values(counts).reduce((sum, count) => sum + count);
  return { ...counts, total: Math.max(listedCount, previous?.total ?? 0) };
}

function getArrayState(counts: TaskCounts): JobState {
  const state = (['running', 'waiting', 'failed', 'cancelled'] as const).find(
    (name) => counts[name] > 0,
  );
  return state ?? (counts.finished === counts.total ? 'finished' : 'ended');
}

/** The one record of a whole array. Its tasks have the logs. */
export function syncArrayRecord(
  previous: JobRecord | undefined,
  tasks: [SlurmJob, ...SlurmJob[]],
): JobRecord {
  // The task that waits has the reason, and the expected start.
  const sampleTask = tasks.find((task) => getJobState(task) === 'waiting') ?? tasks[0];
  const record = syncSlurmRecord(undefined, { ...sampleTask, taskIds: '', nodeList: '' });
  const taskCounts = countArrayTasks(tasks, previous?.slurm?.taskCounts);
  const now = Date.now();
  let startedAt = previous?.startedAt ?? Infinity;
  let lastEndAt = 0;
  for (const { nodeList, startAt, endAt } of tasks) {
    if (nodeList !== '') startedAt = Math.min(startedAt, startAt ?? Infinity);
    lastEndAt = Math.max(lastEndAt, endAt ?? now);
  }
  const endedAt = taskCounts.running + taskCounts.waiting > 0 ? null : Math.min(now, lastEndAt);
  return {
    ...record,
    state: getArrayState(taskCounts),
    endCause: previous?.endCause ?? null,
    startedAt: startedAt === Infinity ? null : startedAt,
    seenAt: endedAt ?? now,
    endedAt,
    slurm: record.slurm && { ...record.slurm, limitAt: null, exitCode: 0, signal: 0, taskCounts },
  };
}

/** For a job that neither the queue nor accounting lists any more. */
export function markRecordEnded(record: JobRecord): JobRecord {
  const { slurm, endCause, seenAt } = record;
  const counts = slurm?.taskCounts;
  const state = endCause === 'killedInApp' ? 'cancelled' : 'ended';
  return {
    ...record,
    state: counts?.failed ? 'failed' : state,
    endedAt: seenAt,
    sources: record.sources.filter(({ kind }) => kind === 'file'),
    slurm: slurm && { ...slurm, taskCounts: counts ? { ...counts, waiting: 0, running: 0 } : null },
  };
}
