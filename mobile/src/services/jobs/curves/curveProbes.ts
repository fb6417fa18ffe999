import { z } from 'zod';

import type { LogSource } from '../../../types/logSource';
import { quoteShellArgument } from '../../shell/quoteShellArgument';
import { requireOutput, ToolError, type Probe } from '../../telemetry/engine/probe';
import { parseWithSchema } from '../../telemetry/parseValues';
import { buildTmuxCommand } from '../tmuxPanes';
import { FIND_METRIC_FILES_SCRIPT, SAMPLE_METRICS_SCRIPT } from './serverScripts';

const MAX_CONTAINER_LINE_COUNT = 100_000;
const MAX_STREAM_BYTES = 32 * 1024 ** 2;

export type MetricFormat = 'events' | 'csv' | 'log';

export interface SearchScope {
  /** The prefix under which the server sees the job's file system. Empty outside a container. */
  root: string;
  directory: string;
  paths: string[];
  /** The node of a Slurm job, whose PIDs are unknown. Empty when the node is unknown too. */
  node?: string;
}

export interface MetricSearch {
  job: SearchScope;
  otherJobs: SearchScope[];
  pids: number[];
  /** In seconds on the server's clock. */
  start: number;
  end: number;
}

/** How far a source has been read. `checksum` detects a file that was replaced. */
export interface SampleCursor {
  offset: number;
  checksum: number;
}

export interface MetricSample {
  /** False when the source was read from its start, so that earlier points are void. */
  isContinuation: boolean;
  cursor: SampleCursor;
  text: string;
}

/**
 * -I keeps the job's directory and variables from replacing standard modules. Where only an
 * environment has Python, as with conda, the job's own interpreter serves.
 */
function buildPythonCommand(
  pid: number | null,
  script: string,
  values: (string | number)[],
): string {
  const fallback = pid === null ? '' : ` || readlink /proc/${pid}/exe | grep '/python[0-9.]*$'`;
  const argumentList = [script, ...values].map((value) => quoteShellArgument(String(value)));
  return `"$(command -v python3${fallback} || echo python3)" -I -S -c ${argumentList.join(' ')}`;
}

export function createMetricSearchProbe(search: MetricSearch, pid: number | null): Probe<string[]> {
  return {
    name: 'metricSearch',
    commands: [buildPythonCommand(pid, FIND_METRIC_FILES_SCRIPT, [JSON.stringify(search)])],
    parse: (result) => parseWithSchema(JSON.parse(requireOutput(result)), z.array(z.string())),
  };
}

function buildStreamCommand(source: Exclude<LogSource, { kind: 'file' }>): string {
  const command =
    source.kind === 'tmux'
      ? `${buildTmuxCommand(source.socketPath)} capture-pane -p -J -S - -t ${quoteShellArgument(source.paneId)}`
      : `${source.engine} logs --tail ${MAX_CONTAINER_LINE_COUNT} ${quoteShellArgument(source.id)}`;
  return `${command} 2>&1 | tail -c ${MAX_STREAM_BYTES}`;
}

/** Resolves with null for a file that is gone. `pid` is that of a running job of the user. */
export function createMetricSampleProbe(
  format: MetricFormat,
  source: LogSource,
  { offset, checksum }: SampleCursor,
  pid: number | null,
): Probe<MetricSample | null> {
  const path = source.kind === 'file' ? source.path : '-';
  const python = buildPythonCommand(pid, SAMPLE_METRICS_SCRIPT, [format, path, offset, checksum]);
  const readablePath = quoteShellArgument(path);
  return {
    name: 'metricSample',
    commands: [
      source.kind === 'file'
        ? `[ -f ${readablePath} ] && [ -r ${readablePath} ] || exit 0\n${python}`
        : `${buildStreamCommand(source)} | ${python}`,
    ],
    parse(result) {
      const output = requireOutput(result);
      if (output === '') return null;
      const [header, start, end, nextChecksum] = /^(\d+) (\d+) (\d+)\n?/.exec(output) ?? [];
      if (!header) throw new ToolError('malformedOutput', output);
      return {
        isContinuation: Number(start) > 0,
        cursor: { offset: Number(end), checksum: Number(nextChecksum) },
        text: output.slice(header.length),
      };
    },
  };
}
