import type { ProbeRunner } from '../telemetry/engine/ProbeRunner';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { applyRunningOutput } from './applyJobOutput';
import { createJobOutputProbe } from './jobOutputProbe';
import { isActive, type JobRecord } from './jobRecord';
import type { JobRepository } from './jobRepository';
import type { Machine } from './machineProbe';
import { NO_OUTPUT } from './readEndedJobs';
import { summarizeJobOutput } from './summarizeJobOutput';

// The clocks are compared to within a second or two.
const CLOCK_TOLERANCE_MS = 3000;

/** Reads the `sources` of all `jobs` in one probe, and updates their progress. */
export async function readRunningOutputs(
  runner: ProbeRunner,
  repository: JobRepository,
  machine: Machine,
  jobs: JobRecord[],
): Promise<void> {
  const requests = jobs.map(({ sources }) => ({ sources, endedScript: null }));
  const outputs = requests.some(({ sources }) => sources.length > 0)
    ? await runner.runProbe(createJobOutputProbe(requests, machine.clockOffsetMs))
    : [];
  for (const [index, { id, startedAt, progress, slurm, sources }] of jobs.entries()) {
    const { text, changedAt } = outputs[index] ?? NO_OUTPUT;
    const now = Date.now();
    // Only the queue says that a Slurm job still runs.
    const seenChanges = slurm ? {} : { seenAt: now };
    // An interactive job outlives each run in it, so an empty output ends that run's progress.
    const isShellOutput = slurm !== null && sources[0]?.kind === 'tmux' && changedAt !== null;
    const isEmpty = text.trim() === '' && !isShellOutput;
    // A log that has not changed since the job started holds only a previous run.
    if (isEmpty || (changedAt ?? now) < (startedAt ?? 0) - CLOCK_TOLERANCE_MS) {
      repository.updateJob(id, (job) => ({ ...job, ...seenChanges }));
      continue;
    }
    const runSeconds = startedAt === null ? null : (now - startedAt) / 1000;
    const summary = summarizeJobOutput(text, { runSeconds, knownTotalSteps: progress.totalSteps });
    const isUnchanged = summary.lastLines.join() === repository.getDetails(id)?.lastLines?.join();
    repository.updateJob(id, (job) => {
      if (!isActive(job)) return job;
      const outputAt = (isUnchanged ? job.outputAt : null) ?? Math.min(now, changedAt ?? now);
      return { ...applyRunningOutput(job, summary, outputAt, now), ...seenChanges };
    });
    repository.updateDetails(id, { lastLines: summary.lastLines });
    await yieldToEventLoop();
  }
}
