import { describeError } from '../services/describeError';
import type { Disposable } from '../services/DisposableStore';
import { isArrayTask, type JobRecord } from '../services/jobs/jobRecord';
import { machineProbe } from '../services/jobs/machineProbe';
import { describeTaskCounts } from '../services/slurm/describeSlurmJob';
import {
  clusterSnapshotSchema,
  createPartitionProbe,
  type ClusterSnapshot,
} from '../services/slurm/partitionProbe';
import { readSlurmOutputs, type ServerSlurm } from '../services/slurm/ServerSlurm';
import { slurmSetupProbe } from '../services/slurm/slurmSetup';
import { SlurmTracker } from '../services/slurm/SlurmTracker';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import type { ProbeRunner } from '../services/telemetry/engine/ProbeRunner';
import { getErrorCode } from '../types/errors';
import type { ConfirmationRequest } from '../types/prompt';
import type { JobStore } from './jobStore';
import type { NoticeStore } from './noticeStore';
import type { PromptStore } from './promptStore';

// Right after scancel, the queue says only that the job is completing.
const CANCEL_REFRESH_DELAY_MS = 1500;

export type SlurmStore = ReturnType<typeof createSlurmStore>;

interface Dependencies {
  records: RecordRegistry;
  jobs: JobStore;
  prompts: PromptStore;
  notices: NoticeStore;
}

function describeCancel(job: JobRecord, jobId: string): ConfirmationRequest {
  const request = { detail: `scancel ${jobId}`, cancelLabel: 'Keep it', isDestructive: true };
  const counts = job.slurm?.taskCounts;
  if (counts) {
    const message = `Every task of array ${jobId} that runs or waits ends: ${describeTaskCounts(counts)}.`;
    const title = `Cancel the whole array ${job.name}?`;
    return { ...request, title, message, confirmLabel: 'Cancel array' };
  }
  const noun = isArrayTask(job) ? 'task' : 'job';
  const effect =
    job.state === 'running'
      ? `Slurm stops ${noun} ${jobId}. What it has not saved is lost.`
      : `Slurm takes ${noun} ${jobId} out of the queue.`;
  return {
    ...request,
    title: `Cancel ${noun} ${job.name}?`,
    message: isArrayTask(job) ? `${effect} The array’s other tasks go on.` : effect,
    confirmLabel: `Cancel ${noun}`,
  };
}

/** The last reading of every cluster's free GPUs, and the actions on its jobs. */
export function createSlurmStore({ records, jobs, prompts, notices }: Dependencies) {
  const cache = records.defineProfileCache<ClusterSnapshot>({
    key: 'slurmClusters',
    schema: clusterSnapshotSchema,
    isRouteBound: true,
    getOldestTime: ({ seenAt }) => seenAt,
  });

  function recordFailure(profileId: string): void {
    const snapshot = cache.getValue(profileId);
    if (snapshot) cache.setValue(profileId, { ...snapshot, isOutdated: true });
  }

  function watchPartitions(profileId: string, { partitions }: ServerSlurm): Disposable {
    const dispose = partitions.store.subscribe(({ value, error }) => {
      if (error !== null) recordFailure(profileId);
      else if (value) cache.setValue(profileId, value);
    });
    return { dispose };
  }

  /** Reads a server once, over a connection without a session. False when it has no Slurm. */
  async function scanCluster(profileId: string, runner: ProbeRunner, includesJobs: boolean) {
    const setup = await runner.runProbe(slurmSetupProbe);
    if (!setup) {
      await cache.deleteValue(profileId);
      return false;
    }
    cache.setValue(profileId, await runner.runProbe(createPartitionProbe(setup)));
    if (includesJobs) {
      const repository = jobs.getRepository(profileId);
      const machine = await runner.runProbe(machineProbe);
      await new SlurmTracker(repository).updateJobs(runner, setup, machine);
      await readSlurmOutputs(runner, repository, machine);
    }
    return true;
  }

  /** Asks first. Never rejects. */
  async function cancelJob(profileId: string, slurm: ServerSlurm, job: JobRecord): Promise<void> {
    if (job.origin.kind !== 'slurm' || !job.isOwn) return;
    const { jobId } = job.origin;
    if (!(await prompts.requestConfirmation(describeCancel(job, jobId)))) return;
    try {
      const isCancelled = (await slurm.cancelJob(jobId)) === 'cancelled';
      if (isCancelled) jobs.recordKill(profileId, job.id);
      notices.showNotice({
        text: isCancelled ? `Slurm is cancelling ${job.name}.` : `${job.name} has already ended.`,
      });
    } catch (error) {
      const { title, message, detail } = describeError(error, { feature: 'telemetry' });
      const isRefusal = getErrorCode(error) === 'toolFailed';
      const advice = isRefusal ? (detail ?? message) : 'Check whether the job was cancelled.';
      return notices.showNotice({ tone: 'error', text: `${title}. ${advice}`, cause: error });
    }
    await new Promise((resolve) => setTimeout(resolve, CANCEL_REFRESH_DELAY_MS));
    await slurm.queue.refresh();
  }

  return {
    store: cache.store,
    recordFailure,
    watchPartitions,
    scanCluster,
    cancelJob,
    saveSnapshots: () => cache.saveValues(),
  };
}
