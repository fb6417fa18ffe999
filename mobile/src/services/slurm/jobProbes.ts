import { createToolError, requireOutput, type Probe } from '../telemetry/engine/probe';
import { flatMapInBatches } from '../telemetry/parseValues';
import { quoteShellArgument } from '../shell/quoteShellArgument';
import { parseGres } from './parseGres';
import { parseDurationSeconds, parseExitStatus, parseText, parseTime } from './parseSlurmValues';
import type { SlurmJob } from './slurmJob';
import {
  buildSlurmCommand,
  CONTROLLER_ERROR_PATTERNS,
  CONTROLLER_TIMEOUT_MS,
  FIELD_SEPARATOR,
  formatFieldList,
  LINES_PER_BATCH,
  MAX_LISTING_BYTES,
  type SlurmSetup,
} from './slurmSetup';

export const QUEUE_FIELDS = [
  ...['JobID', 'ArrayJobID', 'ArrayTaskID', 'UserName', 'State', 'Reason', 'Partition'],
  ...['NodeList', 'BatchHost', 'NumNodes', 'NumTasks', 'tres-alloc', 'tres-per-job'],
  ...['tres-per-node', 'tres-per-task', 'StartTime', 'EndTime', 'TimeLimit', 'exit_code'],
  ...['AllocNodes', 'AllocSID', 'BatchFlag', 'Command', 'WorkDir', 'STDOUT', 'STDERR', 'Name'],
] as const;

const HISTORY_FIELDS = [
  ...['JobID', 'JobIDRaw', 'User', 'State', 'Partition', 'NodeList', 'AllocTRES', 'Start', 'End'],
  ...['Timelimit', 'ExitCode', 'WorkDir', 'JobName'],
] as const;

/** Skips warnings and any other line that lacks the fields. */
function parseRows<Field extends string>(
  output: string,
  fields: readonly Field[],
  parseRow: (row: Record<Field, string>) => SlurmJob,
): Promise<SlurmJob[]> {
  return flatMapInBatches(
    output.split('\n'),
    (line) => {
      const cells = line.split(FIELD_SEPARATOR);
      if (cells.length < fields.length || !/^\d/.test(line)) return [];
      const row = {} as Record<Field, string>;
      fields.forEach((field, index) => (row[field] = cells[index] ?? ''));
      return [parseRow(row)];
    },
    LINES_PER_BATCH,
  );
}

/** The first list that names GPUs decides. A TRES list repeats its total for each model. */
function parseJobGpus(...lists: [text: string, factor: number][]) {
  for (const [text, factor] of lists) {
    const gpus = text.includes('gpu') ? parseGres(text) : [];
    if (gpus.length === 0) continue;
    const models = gpus.filter(({ model }) => model !== '');
    const total = gpus.find(({ model }) => model === '')?.count;
    return {
      gpuCount: factor * (total ?? models.reduce((sum, { count }) => sum + count, 0)),
      gpuModel: models.length === 1 ? (models[0]?.model ?? '') : '',
    };
  }
  return { gpuCount: 0, gpuModel: '' };
}

/** "[4,6-8%2]" becomes "4,6-8": the number after "%" limits how many run at once. */
function parseTaskIds(text = ''): string {
  return parseText(text).replace(/^\[|%\d+|\]$/g, '');
}

/** "gpu[01-03,07],cpu1" becomes "gpu01". */
function parseFirstNode(nodeList: string): string {
  return (
    parseText(nodeList)
      .replace(/\[(\d+)[^\]]*\]/g, '$1')
      .split(',', 1)[0] ?? ''
  );
}

/** The user's jobs, with those that ended in the last minutes. */
export function createQueueProbe(setup: SlurmSetup, clockOffsetMs: number): Probe<SlurmJob[]> {
  const command = `squeue --all --noheader --user "$(id -u)" --states all --Format ${formatFieldList(QUEUE_FIELDS)}`;
  return {
    name: 'slurmQueue',
    commands: [buildSlurmCommand(setup, command)],
    timeoutMs: CONTROLLER_TIMEOUT_MS,
    maxOutputBytes: MAX_LISTING_BYTES,
    parse: (result) =>
      parseRows(requireOutput(result, CONTROLLER_ERROR_PATTERNS), QUEUE_FIELDS, (row) => ({
        jobId: parseText(row.ArrayJobID) || row.JobID,
        taskIds: parseTaskIds(row.ArrayTaskID),
        rawJobId: row.JobID,
        name: row.Name,
        user: row.UserName,
        slurmState: row.State,
        reason: parseText(row.Reason),
        partition: row.Partition,
        nodeList: parseText(row.NodeList),
        // For an interactive job, squeue prints the login node here.
        batchHost: row.BatchFlag === '0' ? parseFirstNode(row.NodeList) : parseText(row.BatchHost),
        startAt: parseTime(row.StartTime, clockOffsetMs),
        endAt: parseTime(row.EndTime, clockOffsetMs),
        timeLimitSeconds: parseDurationSeconds(row.TimeLimit),
        directory: row.WorkDir,
        // Later versions append the script's arguments, which can hold tokens.
        command: parseText(row.Command).split(' ', 1)[0] ?? '',
        logPatterns: row.BatchFlag === '0' ? null : [parseText(row.STDOUT), parseText(row.STDERR)],
        submitter: { hostName: row.AllocNodes, sessionId: Number(row.AllocSID) },
        ...parseExitStatus(row.exit_code),
        ...parseJobGpus(
          [row['tres-alloc'], 1],
          [row['tres-per-job'], 1],
          [row['tres-per-node'], parseInt(row.NumNodes, 10) || 1],
          [row['tres-per-task'], parseInt(row.NumTasks, 10) || 1],
        ),
      })),
  };
}

/** The user's jobs of the last `hourCount` hours. Null on a cluster without accounting. */
export function createHistoryProbe(
  setup: SlurmSetup,
  clockOffsetMs: number,
  hourCount: number,
): Probe<SlurmJob[] | null> {
  const command = `sacct --allocations --noheader --parsable2 --delimiter=${quoteShellArgument(FIELD_SEPARATOR)} --user "$(id -u)" --starttime now-${hourCount}hours --format ${HISTORY_FIELDS.join(',')}`;
  return {
    name: 'slurmHistory',
    commands: [buildSlurmCommand(setup, command)],
    timeoutMs: CONTROLLER_TIMEOUT_MS,
    maxOutputBytes: MAX_LISTING_BYTES,
    parse(result) {
      if (result.exitCode === 127 || /storage is disabled/.test(result.output)) return null;
      return parseRows(requireOutput(result), HISTORY_FIELDS, (row) => {
        const [jobId = '', taskIds] = row.JobID.split('_');
        return {
          // sacct names a component of a heterogeneous job "12+1", and squeue by its own id.
          jobId: jobId.includes('+') ? row.JobIDRaw : jobId,
          taskIds: parseTaskIds(taskIds),
          rawJobId: row.JobIDRaw,
          name: row.JobName,
          user: row.User,
          // Such as "CANCELLED by 1000".
          slurmState: row.State.split(' ', 1)[0] ?? '',
          reason: '',
          partition: row.Partition,
          nodeList: parseText(row.NodeList),
          batchHost: '',
          startAt: parseTime(row.Start, clockOffsetMs),
          endAt: parseTime(row.End, clockOffsetMs),
          timeLimitSeconds: parseDurationSeconds(row.Timelimit),
          directory: row.WorkDir,
          command: '',
          // Accounting has no log paths before version 24.05, so the default one is tried.
          logPatterns: [''],
          ...parseExitStatus(row.ExitCode),
          ...parseJobGpus([row.AllocTRES, 1]),
        };
      });
    },
  };
}

/** `jobId` names a job, a whole array, or a task as in "4_2". */
export function createCancelProbe(
  setup: SlurmSetup,
  jobId: string,
): Probe<'cancelled' | 'alreadyEnded'> {
  return {
    name: 'slurmCancel',
    // Without --verbose, scancel says nothing about a job that has ended.
    commands: [buildSlurmCommand(setup, `scancel --verbose ${quoteShellArgument(jobId)}`)],
    timeoutMs: CONTROLLER_TIMEOUT_MS,
    parse(result) {
      if (/already completing or completed|Invalid job id/i.test(result.output))
        return 'alreadyEnded';
      if (result.exitCode === 0 && !result.output.includes('Kill job error')) return 'cancelled';
      throw createToolError(result, CONTROLLER_ERROR_PATTERNS);
    },
  };
}
