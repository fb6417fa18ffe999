import type { GpuReport } from '../telemetry/gpu/gpu';
import type { ProcessDetails, ProcessRef } from '../telemetry/processes/processDetailsProbe';
import { TICKS_PER_SECOND } from '../telemetry/processes/processStat';
import { findJobRoot, getAncestors } from './findJobRoot';
import type { OutputTarget, ProcessContext } from './jobContextProbe';
import type { TmuxPane } from './tmuxPanes';

const SHORT_CONTAINER_ID_LENGTH = 12;

export interface JobContext extends ProcessContext {
  /** The GPU processes that are safe to signal. */
  gpuProcessesByPid: Map<number, ProcessDetails>;
  /** The GPU processes and their ancestors. */
  processesByPid: Map<number, ProcessDetails>;
  panes: TmuxPane[];
  containerNamesById: Map<string, string>;
}

/** The GPU processes that one command started. */
export interface GpuJob {
  id: string;
  /** The command line of the user's program, which is not the launcher's in a distributed job. */
  command: string;
  /** The target of Kill. */
  launcher: ProcessDetails;
  pids: number[];
  gpuIndexes: number[];
  memUsed: number | null;
  container: string | null;
  pane: TmuxPane | null;
  /** Empty for the job of another user. */
  logFiles: OutputTarget[];
  /** True when the pane shows the output of this job and of no other. */
  isPaneReadable: boolean;
}

export function getJobId({ pid, startTime }: Pick<ProcessRef, 'pid' | 'startTime'>): string {
  return `${pid}:${startTime}`;
}

export function getRunSeconds(job: GpuJob, uptimeSeconds: number | undefined): number | null {
  const seconds = (uptimeSeconds ?? NaN) - Number(job.launcher.startTime) / TICKS_PER_SECOND;
  // The uptime can be one sample older than the process. LXC reports the container's own uptime.
  return seconds > -5 ? Math.max(0, seconds) : null;
}

/** The first rank writes the progress. The other ranks usually share its descriptors. */
function createJob(firstRank: ProcessDetails, context: JobContext): GpuJob {
  const { main, launcher } = findJobRoot(firstRank, context.processesByPid);
  const ancestors = getAncestors(firstRank, context.processesByPid);
  const pane = context.panes.find(({ pid }) => ancestors.some((process) => process.pid === pid));
  const containerId = context.containerIdsByPid.get(firstRank.pid);
  const targets = context.outputTargets.filter(
    ({ pid }) => pid === firstRank.pid && firstRank.uid === context.loginUid,
  );
  const files = targets.filter(({ isRegularFile }) => isRegularFile);
  return {
    id: getJobId(launcher),
    command: main.command,
    launcher,
    pids: [],
    gpuIndexes: [],
    memUsed: 0,
    container: containerId
      ? (context.containerNamesById.get(containerId) ??
        containerId.slice(0, SHORT_CONTAINER_ID_LENGTH))
      : null,
    pane: pane ?? null,
    logFiles: [...new Map(files.map((file) => [file.path, file])).values()],
    isPaneReadable: !!pane && targets.some(({ path }) => /^(\/dev\/pts\/|pipe:)/.test(path)),
  };
}

/** A process without an entry in `context.gpuProcessesByPid` belongs to no job. */
export function groupJobs(report: GpuReport, context: JobContext): GpuJob[] {
  const usages = [
    ...report.gpus.flatMap(({ index, processes }) =>
      (processes ?? []).map((process) => ({ ...process, gpuIndex: index })),
    ),
    ...report.unassignedProcesses.map((process) => ({ ...process, gpuIndex: null })),
  ];
  const jobsByLauncherPid = new Map<number, GpuJob>();
  for (const { pid, memUsed, gpuIndex } of usages) {
    const process = pid === null ? undefined : context.gpuProcessesByPid.get(pid);
    if (!process) continue;
    const { launcher } = findJobRoot(process, context.processesByPid);
    const job = jobsByLauncherPid.get(launcher.pid) ?? createJob(process, context);
    jobsByLauncherPid.set(launcher.pid, job);
    if (!job.pids.includes(process.pid)) job.pids.push(process.pid);
    if (gpuIndex !== null && !job.gpuIndexes.includes(gpuIndex)) job.gpuIndexes.push(gpuIndex);
    job.memUsed = job.memUsed === null || memUsed === null ? null : job.memUsed + memUsed;
  }

  const jobs = [...jobsByLauncherPid.values()];
  const isPaneShared = (job: GpuJob) =>
    jobs.some((other) => other !== job && other.isPaneReadable && other.pane === job.pane);
  return jobs.map((job) => (isPaneShared(job) ? { ...job, isPaneReadable: false } : job));
}
