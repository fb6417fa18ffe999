import type { LogSource } from '../../types/logSource';
import { quoteShellArgument } from '../shell/quoteShellArgument';
import type { Probe } from '../telemetry/engine/probe';
import { selectCommandOutput } from './output/outputLines';
import { buildOutputFilter, OUTPUT_TAIL_BYTES } from './outputFilter';
import { buildTmuxCommand } from './tmuxPanes';

const RUNNING_LINE_COUNT = 24;
const SIMILAR_LINE_COUNT = 6;
// A launcher prints about 30 lines of its own after the traceback of each rank.
const ENDED_LINE_COUNT = 500;
const RUNNING_PANE_HISTORY_LINES = 40;
// Within this time, the order of a job's stdout and stderr files says nothing.
const SAME_TIME_MS = 5000;

export interface OutputRequest {
  sources: LogSource[];
  /** The name of an ended job's script. Null for a running job. */
  endedScript: string | null;
}

export interface JobOutput {
  text: string;
  /** When any of the sources last changed, on the device's clock. */
  changedAt: number | null;
  /** Known only for a container that has stopped. */
  exitStatus: { code: number; isOomKilled: boolean } | null;
}

/** Prints a status line, then the end of the output. */
function buildSourceCommand(source: LogSource, hasEnded: boolean): string {
  if (source.kind === 'file') {
    // Reading a pipe or a terminal would take the data from its real reader, hence `-f`.
    return `file=${quoteShellArgument(source.path)}; [ -f "$file" ] && stat -L -c 'changed %Y' "$file" && tail -c ${OUTPUT_TAIL_BYTES} "$file" | filter_output`;
  }
  if (source.kind === 'tmux') {
    const target = `-t ${quoteShellArgument(source.paneId)}`;
    const lineCount = hasEnded ? ENDED_LINE_COUNT : RUNNING_PANE_HISTORY_LINES;
    return `${buildTmuxCommand(source.socketPath)} display -p ${target} 'changed #{window_activity}' \\; capture-pane -p -J -S -${lineCount} ${target}`;
  }
  const id = quoteShellArgument(source.id);
  const status = hasEnded
    ? `${source.engine} inspect -f 'running {{.State.Running}} {{.State.ExitCode}} {{.State.OOMKilled}}' ${id}`
    : 'echo running true';
  return `${status} && ${source.engine} logs --tail ${ENDED_LINE_COUNT} ${id} 2>&1 | tail -c ${OUTPUT_TAIL_BYTES} | filter_output`;
}

function joinOutputs(
  { sources, endedScript }: OutputRequest,
  outputs: string[],
  clockOffsetMs: number,
): JobOutput {
  const parts = sources.flatMap((source, index) => {
    const [status, seconds, exitCode, isOomKilled] =
      /^(?:changed (\d+)|running (?:true.*|false (\d+) (\w+)))\n/.exec(outputs[index] ?? '') ?? [];
    if (!status) return [];
    const text = outputs[index]?.slice(status.length) ?? '';
    return {
      text: source.kind === 'tmux' ? selectCommandOutput(text, endedScript) : text,
      changedAt: seconds ? Math.round(1000 * Number(seconds) + clockOffsetMs) : null,
      exitStatus: exitCode ? { code: Number(exitCode), isOomKilled: isOomKilled === 'true' } : null,
    };
  });
  const times = parts.flatMap(({ changedAt }) => changedAt ?? []);
  const isOld = ({ changedAt }: JobOutput) => Math.max(...times) - (changedAt ?? 0) > SAME_TIME_MS;
  return {
    text: [...parts.filter(isOld), ...parts.filter((part) => !isOld(part))]
      .map(({ text }) => text)
      .join('\n'),
    changedAt: times.length > 0 ? Math.max(...times) : null,
    exitStatus: parts.find(({ exitStatus }) => exitStatus)?.exitStatus ?? null,
  };
}

/**
 * Reads the end of each request's output. The jobs are either all running or all ended, and at
 * least one has a source. `clockOffsetMs` converts the server's time to the device's.
 */
export function createJobOutputProbe(
  requests: OutputRequest[],
  clockOffsetMs: number,
): Probe<JobOutput[]> {
  const hasEnded = requests.some(({ endedScript }) => endedScript !== null);
  const filter = hasEnded
    ? buildOutputFilter(ENDED_LINE_COUNT, ENDED_LINE_COUNT)
    : buildOutputFilter(RUNNING_LINE_COUNT, SIMILAR_LINE_COUNT);
  return {
    name: hasEnded ? 'endedJobOutput' : 'jobOutput',
    commands: requests
      .flatMap(({ sources }) => sources.map((source) => buildSourceCommand(source, hasEnded)))
      .map((command, index) =>
        index === 0 ? `filter_output() { ${filter}; }\n${command}` : command,
      ),
    parse(...results) {
      const outputs = results.map(({ output }) => output);
      return requests.map((request) =>
        joinOutputs(request, outputs.splice(0, request.sources.length), clockOffsetMs),
      );
    },
  };
}
