import type { LogSource } from '../../types/logSource';
import type { Container } from '../telemetry/containers/parseContainers';
import type { GpuReport } from '../telemetry/gpu/gpu';
import type { ProcessDetails, ProcessRef } from '../telemetry/processes/processDetailsProbe';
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
  /** True when the panes or the containers could not be listed, as on a silent link. */
  isPartial?: boolean;
  /** The containers that the login's engines list. */
  containersById: Map<string, Pick<Container, 'engine' | 'id' | 'name'>>;
}

/** The GPU processes that one command started. */
export interface GpuJob {
  id: string;
  /** The command line of the user's program, which is not the launcher's in a distributed job. */
  command: string;
  /** The target of Kill. */
  launcher: ProcessDetails;
  isOwn: boolean;
  /** True when Slurm started it. */
  isInSlurmStep: boolean;
  pids: number[];
  gpuIndexes: number[];
  memUsed: number | null;
  container: string | null;
  /** Set when the job's output is a container's log that the login can read. */
  containerLog: LogSource | null;
  directory: string | null;
  pane: TmuxPane | null;
  /** Empty for the job of another user. */
  logFiles: OutputTarget[];
  /** True when the pane shows the output of this job and of no other. */
  isPaneReadable: boolean;
  /** False when this reading can have missed where the output goes. */
  isOutputKnown: boolean;
}

export function getJobId({ pid, startTime }: Pick<ProcessRef, 'pid' | 'startTime'>): string {
  return `${pid}:${startTime}`;
}

/**
 * Where the job's output can be read. A descriptor also reaches a log that was renamed or that is
 * inside a container, but only while the job runs.
 */
export function listOutputSources(job: GpuJob, fileAccess: 'descriptor' | 'path'): LogSource[] {
  const { logFiles, pane, containerLog } = job;
  const usesPath = fileAccess === 'path' && job.container === null;
  return [
    ...logFiles.map(({ path, descriptorPath }): LogSource => ({
      kind: 'file',
      path: usesPath ? path : descriptorPath,
    })),
    ...(pane && job.isPaneReadable
      ? [{ kind: 'tmux' as const, socketPath: pane.socketPath, paneId: pane.id }]
      : []),
    ...(containerLog ? [containerLog] : []),
  ];
}

/** The first rank writes the progress. The other ranks usually share its descriptors. */
function createJob(firstRank: ProcessDetails, context: JobContext): GpuJob {
  const { main, launcher } = findJobRoot(firstRank, context.processesByPid);
  const ancestors = getAncestors(firstRank, context.processesByPid);
  const pane = context.panes.find(({ pid }) => ancestors.some((process) => process.pid === pid));
  const containerId = context.containerIdsByPid.get(firstRank.pid);
  const container = context.containersById.get(containerId ?? '');
  // A container runs as root whoever started it, so the home directory that it mounts decides.
  const isOwn =
    firstRank.uid === context.loginUid ||
    (!!container && context.homeMountPids.includes(firstRank.pid));
  const targets = context.outputTargets.filter(({ pid }) => pid === firstRank.pid && isOwn);
  const files = targets.filter(({ isRegularFile }) => isRegularFile);
  return {
    id: getJobId(launcher),
    command: main.command,
    launcher,
    isOwn,
    isInSlurmStep: ancestors.some(({ command }) => command.startsWith('slurmstepd:')),
    pids: [],
    gpuIndexes: [],
    memUsed: 0,
    container: containerId
      ? (container?.name ?? containerId.slice(0, SHORT_CONTAINER_ID_LENGTH))
      : null,
    containerLog:
      container && isOwn && files.length === 0
        ? { kind: 'container', engine: container.engine, id: container.id }
        : null,
    directory: context.directoriesByPid.get(firstRank.pid) ?? null,
    pane: pane ?? null,
    isOutputKnown: !context.isPartial && context.directoriesByPid.has(firstRank.pid),
    logFiles: [...new Map(files.map((file) => [file.path, file])).values()],
    isPaneReadable:
      !!pane &&
      targets.some(
        ({ path }) =>
          path.startsWith('/dev/pts/') || (path.startsWith('pipe:') && files.length === 0),
      ),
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
