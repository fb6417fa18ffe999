import type { Probe } from '../engine/probe';
import type { ProbeContext } from '../engine/probeContext';
import { splitLines } from '../parseValues';
import { createProcessDetailsProbe, type ProcessDetails } from '../processes/processDetailsProbe';
import type { GpuReport } from './gpu';

const MIN_INTERVAL_MS = 60_000;
const MAX_INTERVAL_MS = 600_000;

export interface GpuProcessDetails {
  /** Only PIDs that are known to be the GPU's process, and so are safe to signal. */
  byPid: Map<number, ProcessDetails>;
  inspectedPids: number[];
  inspectedAt: number;
  /** When a PID was last new. */
  changedAt: number;
}

function createOpenDeviceProbe(pids: number[]): Probe<number[]> {
  return {
    name: 'gpuDeviceHolders',
    commands: [
      `for pid in ${pids.join(' ')}; do ls -l /proc/$pid/fd 2>/dev/null | grep -Eq '/dev/(nvidia|kfd|dri/|dxg)' && echo $pid; done`,
    ],
    parse: ({ output }) => splitLines(output).map(Number),
  };
}

/** A process sets its title and opens its log early on, so the interval doubles as it ages. */
function getIntervalMs({ inspectedAt, changedAt }: GpuProcessDetails, isBackground: boolean) {
  if (isBackground) return MAX_INTERVAL_MS;
  return Math.min(MAX_INTERVAL_MS, MIN_INTERVAL_MS + inspectedAt - changedAt);
}

/** Contacts the server only when the report has a new PID, or when the details are old. */
export async function readGpuProcessDetails(
  { runner, host, isBackground }: ProbeContext,
  report: GpuReport,
  previous: GpuProcessDetails | null,
): Promise<GpuProcessDetails> {
  const processes = report.gpus.flatMap((gpu) => gpu.processes ?? []);
  const pids = [
    ...new Set([...processes, ...report.unassignedProcesses].map(({ pid }) => pid)),
  ].filter((pid) => pid !== null);
  const hasKnownPids = previous && pids.every((pid) => previous.inspectedPids.includes(pid));
  if (hasKnownPids && Date.now() - previous.inspectedAt < getIntervalMs(previous, isBackground))
    return previous;

  // In a container the driver reports PIDs of the host, which can match unrelated local ones.
  const localPids =
    host.isInPidNamespace && pids.length > 0
      ? await runner.runProbe(createOpenDeviceProbe(pids))
      : pids;
  const details =
    localPids.length > 0 ? await runner.runProbe(createProcessDetailsProbe(localPids)) : [];
  return {
    byPid: new Map(details.map((entry) => [entry.pid, entry])),
    inspectedPids: pids,
    inspectedAt: Date.now(),
    changedAt: hasKnownPids ? previous.changedAt : Date.now(),
  };
}
