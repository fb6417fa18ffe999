import type { Container } from '../telemetry/containers/parseContainers';
import type { ProbeContext, ServerPoller } from '../telemetry/engine/probeContext';
import type { ProbeRunner } from '../telemetry/engine/ProbeRunner';
import type { GpuReport } from '../telemetry/gpu/gpu';
import type { GpuProcessDetails } from '../telemetry/gpu/readGpuProcessDetails';
import {
  createProcessDetailsProbe,
  type ProcessDetails,
} from '../telemetry/processes/processDetailsProbe';
import { groupJobs, type GpuJob, type JobContext } from './groupJobs';
import { createJobContextProbe } from './jobContextProbe';
import { createTmuxPanesProbe } from './tmuxPanes';

export interface GpuJobs {
  jobs: GpuJob[];
  /** Null while no GPU process is known. */
  context: JobContext | null;
}

type ValueSource<Value> = Pick<ServerPoller<Value>, 'readRecentValue'>;

interface JobSources {
  gpus: ValueSource<GpuReport>;
  gpuProcesses: ValueSource<GpuProcessDetails>;
  containers: ValueSource<{ containers: Container[] }>;
}

/** An ancestor is older than its descendants, so its PID cannot be reused while they stay the same. */
async function readAncestors(
  runner: ProbeRunner,
  ancestorPids: number[],
  gpuProcessesByPid: Map<number, ProcessDetails>,
  previous: JobContext | null | undefined,
): Promise<ProcessDetails[]> {
  const hasSameProcesses = [...gpuProcessesByPid.values()].every(
    ({ pid, startTime }) => previous?.gpuProcessesByPid.get(pid)?.startTime === startTime,
  );
  const knownAncestors = ancestorPids.flatMap((pid) => previous?.processesByPid.get(pid) ?? []);
  const hasSameAncestry = knownAncestors.every(
    ({ parentPid }) => parentPid === 0 || ancestorPids.includes(parentPid),
  );
  if (hasSameProcesses && hasSameAncestry && knownAncestors.length === ancestorPids.length)
    return knownAncestors;
  return ancestorPids.length > 0 ? runner.runProbe(createProcessDetailsProbe(ancestorPids)) : [];
}

async function readJobContext(
  { runner, isBackground }: ProbeContext,
  sources: JobSources,
  gpuProcessesByPid: Map<number, ProcessDetails>,
  previous: JobContext | null | undefined,
): Promise<JobContext> {
  const context = await runner.runProbe(createJobContextProbe([...gpuProcessesByPid.keys()]));
  const { ancestorPids, containerIdsByPid } = context;
  const ancestors = await readAncestors(runner, ancestorPids, gpuProcessesByPid, previous);
  const processesByPid = new Map([
    ...ancestors.map((process) => [process.pid, process] as const),
    ...gpuProcessesByPid,
  ]);
  const isInTmux = [...processesByPid.values()].some(({ name }) => name.includes('tmux'));
  // A job is still shown when tmux hangs or the container engine refuses the login.
  const panes = isInTmux
    ? await runner.runProbe(createTmuxPanesProbe([...gpuProcessesByPid.keys()])).catch(() => null)
    : [];
  // The list of a large host is hundreds of kilobytes, too much to repeat in the background.
  const knownIds = new Set(isBackground ? previous?.containerIdsByPid.values() : []);
  const containerList = [...containerIdsByPid.values()].some((id) => !knownIds.has(id))
    ? await sources.containers.readRecentValue().catch(() => null)
    : undefined;
  return {
    ...context,
    gpuProcessesByPid,
    processesByPid,
    panes: panes ?? previous?.panes ?? [],
    isPartial: panes === null || containerList === null,
    containersById: new Map(
      containerList?.containers.map((container) => [container.id, container]) ??
        previous?.containersById,
    ),
  };
}

/** Contacts the server only when `sources.gpuProcesses` has done so. */
export async function readGpuJobs(
  probeContext: ProbeContext,
  sources: JobSources,
  previous: GpuJobs | null,
): Promise<GpuJobs> {
  const report = await sources.gpus.readRecentValue();
  const { byPid } = await sources.gpuProcesses.readRecentValue();
  if (byPid.size === 0) return { jobs: [], context: null };
  const context =
    previous?.context?.gpuProcessesByPid === byPid
      ? previous.context
      : await readJobContext(probeContext, sources, byPid, previous?.context);
  return { jobs: groupJobs(report, context), context };
}
