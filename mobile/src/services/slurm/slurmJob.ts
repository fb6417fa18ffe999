import type { LogSource } from '../../types/logSource';
import type { JobState } from '../jobs/jobRecord';

/** One line of squeue or sacct: a job, an array task, or several tasks that have not started. */
export interface SlurmJob {
  /** Shared by all tasks of an array. */
  jobId: string;
  /** Such as "2" or "4,6-8". Empty outside an array. */
  taskIds: string;
  /** The id of this task alone, which srun needs. */
  rawJobId: string;
  name: string;
  user: string;
  slurmState: string;
  reason: string;
  partition: string;
  nodeList: string;
  /** The node that runs the job's script, or the first node of an interactive job. */
  batchHost: string;
  gpuCount: number;
  gpuModel: string;
  /** Expected, for a job that waits. */
  startAt: number | null;
  /** That of the time limit, for a job that runs. */
  endAt: number | null;
  timeLimitSeconds: number | null;
  exitCode: number;
  signal: number;
  directory: string;
  command: string;
  /** Of stdout and stderr, with patterns such as %j. Null for an interactive job. */
  logPatterns: string[] | null;
  /** The login node, and the Unix session on it, that asked for the job. Accounting has none. */
  submitter?: { hostName: string; sessionId: number };
  /** The tmux pane that shows an interactive shell, while its job runs. */
  pane?: LogSource;
}

const JOB_STATES: Partial<Record<string, JobState>> = {
  RUNNING: 'running',
  COMPLETING: 'running',
  SIGNALING: 'running',
  STAGE_OUT: 'running',
  RESIZING: 'running',
  COMPLETED: 'finished',
  FAILED: 'failed',
  OUT_OF_MEMORY: 'outOfMemory',
  TIMEOUT: 'timedOut',
  DEADLINE: 'timedOut',
  PREEMPTED: 'preempted',
  NODE_FAIL: 'nodeFailed',
  BOOT_FAIL: 'nodeFailed',
  CANCELLED: 'cancelled',
  REVOKED: 'cancelled',
};

/** Every other state is a way of waiting: pending, held, requeued, configuring or suspended. */
export function getJobState({ slurmState }: SlurmJob): JobState {
  return JOB_STATES[slurmState] ?? 'waiting';
}

export function hasEnded(job: SlurmJob): boolean {
  const state = getJobState(job);
  return state !== 'running' && state !== 'waiting';
}

/** squeue leaves the patterns of `--output` unexpanded, and gives a task the default of a job. */
export function listLogPaths(job: SlurmJob): string[] {
  const { jobId, taskIds, rawJobId, directory } = job;
  const values: Record<string, string> = {
    ...{ '%': '%', A: jobId, a: taskIds || '4294967294', j: rawJobId, J: rawJobId },
    ...{ x: job.name, u: job.user, N: job.batchHost, n: '0', t: '0', s: 'batch' },
  };
  const defaultPattern = taskIds ? 'slurm-%A_%a.out' : 'slurm-%j.out';
  const paths = (job.logPatterns ?? []).flatMap((pattern, index) => {
    if (pattern === '/dev/null' || (pattern === '' && index > 0)) return [];
    const isDefault = pattern === '' || pattern === `${directory}/slurm-${rawJobId}.out`;
    const path = (isDefault ? defaultPattern : pattern).replace(
      /%(\d{0,2})(.)/g,
      (text, width: string, letter: string) =>
        values[letter]?.padStart('AajJnt'.includes(letter) ? Number(width) : 0, '0') ?? text,
    );
    return path.startsWith('/') ? path : `${directory}/${path}`;
  });
  return [...new Set(paths)];
}
