import { quoteShellArgument } from '../shell/quoteShellArgument';
import type { Probe } from '../telemetry/engine/probe';
import type { ProbeContext } from '../telemetry/engine/probeContext';
import { buildLogTailCommand } from './buildLogTailCommand';
import { getRunSeconds, type GpuJob } from './groupJobs';
import { parseJobOutput, selectCommandOutput, type JobProgress } from './parseJobOutput';

const PANE_HISTORY_LINES = 40;
const MAX_JOB_COUNT = 16;

export interface OutputSource {
  logPaths: string[];
  paneId: string | null;
}

/** Reads the end of the output of each of `sources`, which must not be empty. */
export function createJobOutputProbe(sources: OutputSource[], hasEnded: boolean): Probe<string[]> {
  return {
    name: hasEnded ? 'endedJobOutput' : 'jobOutput',
    timeoutMs: 5000,
    commands: sources.flatMap(({ logPaths, paneId }) => [
      logPaths.map(buildLogTailCommand).join('\n') || ':',
      paneId === null
        ? ':'
        : `tmux -u capture-pane -p -J -S -${PANE_HISTORY_LINES} -t ${quoteShellArgument(paneId)} 2>/dev/null`,
    ]),
    parse: (...results) =>
      sources.map((_source, index) => {
        const [logText = '', paneText = ''] = results
          .slice(2 * index, 2 * index + 2)
          .map(({ output }) => output);
        return `${logText}\n${selectCommandOutput(paneText, hasEnded)}`;
      }),
  };
}

export function getReadablePaneId({ pane, isPaneReadable }: GpuJob): string | null {
  return pane && isPaneReadable ? pane.id : null;
}

/** By job id. A job whose output is not recognised has no entry. */
export async function readJobProgress(
  { runner }: ProbeContext,
  allJobs: GpuJob[],
  uptimeSeconds: number | undefined,
): Promise<Map<string, JobProgress>> {
  const jobs = allJobs
    .filter(({ logFiles, isPaneReadable }) => logFiles.length > 0 || isPaneReadable)
    .slice(0, MAX_JOB_COUNT);
  if (jobs.length === 0) return new Map();
  const sources = jobs.map((job) => ({
    // The descriptor also reaches a log that was renamed, or that is inside a container.
    logPaths: job.logFiles.map(({ pid, descriptor }) => `/proc/${pid}/fd/${descriptor}`),
    paneId: getReadablePaneId(job),
  }));
  const outputs = await runner.runProbe(createJobOutputProbe(sources, false));
  return new Map(
    jobs.flatMap((job, index) => {
      const progress = parseJobOutput(outputs[index] ?? '', getRunSeconds(job, uptimeSeconds));
      return progress ? [[job.id, progress]] : [];
    }),
  );
}
