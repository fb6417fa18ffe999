import type { Probe } from '../engine/probe';
import type { ProbeContext } from '../engine/probeContext';
import { flatMapInBatches, getRate, parseNumber, scaleValue } from '../parseValues';
import { createProcessDetailsProbe, type ProcessDetails } from './processDetailsProbe';
import { buildStatCommand, parseStatLine, TICKS_PER_SECOND, type ProcessStat } from './processStat';

// Bounds both the length of a command and the time to parse its output.
const DETAILS_BATCH_SIZE = 500;
const ROW_BATCH_SIZE = 1000;

export interface ProcessRow {
  details: ProcessDetails;
  /** Since the previous read; 100 is one core. */
  cpuPct: number | null;
  cpuTicks: number;
  residentBytes: number;
  /** It has exited, and its parent has not collected it. No signal affects it. */
  isZombie: boolean;
}

export interface ProcessTable {
  rows: Map<number, ProcessRow>;
  uptimeSeconds: number;
}

export type ProcessSortKey = 'cpu' | 'memory' | 'pid' | 'command';

export const processListProbe: Probe<{ stats: ProcessStat[]; uptimeSeconds: number }> = {
  name: 'processList',
  commands: ['cd /proc; read -r uptime _ <uptime; echo $uptime', buildStatCommand('[0-9]*/stat')],
  parse: async (uptime, stats) => ({
    uptimeSeconds: parseNumber(uptime.output) ?? 0,
    stats: await flatMapInBatches(stats.output.split('\n'), parseStatLine, ROW_BATCH_SIZE),
  }),
};

/** Reads every process's counters, and the command line only of those that are new. */
export async function readProcessTable(
  { runner, host }: ProbeContext,
  previous: ProcessTable | null,
): Promise<ProcessTable> {
  const { stats, uptimeSeconds } = await runner.runProbe(processListProbe);
  const findPreviousRow = ({ pid, startTime, name }: ProcessStat) => {
    const row = previous?.rows.get(pid);
    return row?.details.startTime === startTime && row.details.name === name ? row : undefined;
  };

  const newPids = stats.filter((stat) => !findPreviousRow(stat)).map(({ pid }) => pid);
  const newDetails = new Map<number, ProcessDetails>();
  for (let index = 0; index < newPids.length; index += DETAILS_BATCH_SIZE) {
    const probe = createProcessDetailsProbe(newPids.slice(index, index + DETAILS_BATCH_SIZE));
    for (const details of await runner.runProbe(probe)) newDetails.set(details.pid, details);
  }

  const elapsedSeconds = uptimeSeconds - (previous?.uptimeSeconds ?? 0);
  const createRow = (stat: ProcessStat): ProcessRow[] => {
    const previousRow = findPreviousRow(stat);
    const details = previousRow?.details ?? newDetails.get(stat.pid);
    if (details?.startTime !== stat.startTime) return [];
    const ticksPerSecond = getRate(stat.cpuTicks, previousRow?.cpuTicks, elapsedSeconds);
    const cpuPct = scaleValue(ticksPerSecond, 100 / TICKS_PER_SECOND);
    const residentBytes = stat.residentPages * host.pageSize;
    return [
      { details, cpuPct, cpuTicks: stat.cpuTicks, residentBytes, isZombie: stat.state === 'Z' },
    ];
  };
  const rows = await flatMapInBatches(stats, createRow, ROW_BATCH_SIZE);
  return { uptimeSeconds, rows: new Map(rows.map((row) => [row.details.pid, row])) };
}

const COMPARATORS: Record<ProcessSortKey, (first: ProcessRow, second: ProcessRow) => number> = {
  cpu: (first, second) =>
    (second.cpuPct ?? -1) - (first.cpuPct ?? -1) || second.residentBytes - first.residentBytes,
  memory: (first, second) => second.residentBytes - first.residentBytes,
  pid: (first, second) => first.details.pid - second.details.pid,
  command: ({ details: first }, { details: second }) =>
    first.command < second.command ? -1 : Number(first.command > second.command),
};

/** The rows whose PID, user or command contains `query`. */
export function selectProcessRows(
  table: ProcessTable,
  query: string,
  sortKey: ProcessSortKey,
): ProcessRow[] {
  const searchText = query.trim().toLowerCase();
  const isMatch = ({ details: { pid, user, command } }: ProcessRow) =>
    searchText === '' || `${pid} ${user} ${command}`.toLowerCase().includes(searchText);
  return [...table.rows.values()].filter(isMatch).sort(COMPARATORS[sortKey]);
}
