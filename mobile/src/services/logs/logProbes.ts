import { base64 } from '@scure/base';

import type { LogSource } from '../../types/logSource';
import { buildTmuxCommand } from '../jobs/tmuxPanes';
import { quoteShellArgument } from '../shell/quoteShellArgument';
import { requireOutput, ToolError, type Probe } from '../telemetry/engine/probe';
import { MAX_MATCH_COUNT, type LogMatches, type LogQuery, type RecentOutput } from './logTypes';

// For a pass over a whole log, which can have many gigabytes.
const PASS_TIMEOUT_MS = 120_000;
const RECENT_LINE_COUNT = 200;
const MAX_RECENT_BYTES = 32_768;

/** Prints the whole log, or about its last `lineCount` lines. */
function buildPrintCommand(source: LogSource, lineCount?: number): string {
  switch (source.kind) {
    case 'file':
      return `cat -- ${quoteShellArgument(source.path)}`;
    case 'container':
      return `${source.engine} logs ${lineCount ? `--tail ${lineCount} ` : ''}${quoteShellArgument(source.id)} 2>&1`;
    case 'tmux':
      return `${buildTmuxCommand(source.socketPath)} capture-pane -p -e -J -S -${lineCount ?? ''} -t ${quoteShellArgument(source.paneId)} 2>&1`;
  }
}

export function createRecentOutputProbe(source: LogSource): Probe<RecentOutput> {
  return {
    name: 'logRecent',
    // A pipeline has the status of its last command, so the first one's is printed on a last line.
    commands: [
      `{ ${buildPrintCommand(source, RECENT_LINE_COUNT)}; printf '\\n%s' $?; } | tail -c ${MAX_RECENT_BYTES}`,
    ],
    parse({ output }) {
      const statusIndex = output.lastIndexOf('\n');
      const exitCode = Number(output.slice(statusIndex + 1));
      // A tmux pane ends with its empty rows.
      const text = requireOutput({ output: output.slice(0, statusIndex), exitCode }).trimEnd();
      const data = new TextEncoder().encode(text);
      // tmux joins wrapped lines, so fewer lines than requested do not mean that there are no more.
      const isComplete =
        source.kind !== 'tmux' &&
        text.split('\n').length < RECENT_LINE_COUNT / 2 &&
        data.length < MAX_RECENT_BYTES / 2;
      return { data, hasEarlier: !isComplete };
    },
  };
}

export function createSizeProbe(source: LogSource): Probe<number> {
  return {
    name: 'logSize',
    timeoutMs: PASS_TIMEOUT_MS,
    commands: [`${buildPrintCommand(source)} | wc -c`],
    parse: (result) => Number(requireOutput(result)),
  };
}

export function createRangeProbe(
  source: LogSource,
  offset: number,
  length: number,
): Probe<Uint8Array> {
  return {
    name: 'logRange',
    timeoutMs: PASS_TIMEOUT_MS,
    commands: [
      `{ ${buildPrintCommand(source)} | tail -c +${offset + 1} | head -c ${length}; } 2>/dev/null | base64 | tr -d '\\n'`,
    ],
    parse: (result) => base64.decode(requireOutput(result)),
  };
}

export function createSearchProbe(
  source: LogSource,
  { terms, isCaseSensitive }: LogQuery,
  endOffset?: number,
): Probe<LogMatches> {
  const patterns = terms.map((term) => `-e ${quoteShellArgument(term)}`).join(' ');
  const commands = [
    buildPrintCommand(source),
    ...(endOffset === undefined ? [] : [`head -c ${endOffset}`]),
    `grep -abo${isCaseSensitive ? '' : 'i'}F ${patterns}`,
    // Numbers the matches, so that the last line also gives their count.
    `grep -an ''`,
    `tail -n ${MAX_MATCH_COUNT}`,
    'cut -d: -f1,2',
  ];
  return {
    name: 'logSearch',
    timeoutMs: PASS_TIMEOUT_MS,
    commands: [commands.join(' | ')],
    parse(result) {
      const lines = requireOutput(result).split('\n').filter(Boolean);
      // Any other line is the error message of a command in the pipeline.
      if (!lines.every((line) => /^\d+:\d+$/.test(line)))
        throw new ToolError('toolFailed', result.output);
      return {
        offsets: lines.map((line) => Number(line.split(':')[1])),
        totalCount: parseInt(lines.at(-1) ?? '0', 10),
      };
    },
  };
}
