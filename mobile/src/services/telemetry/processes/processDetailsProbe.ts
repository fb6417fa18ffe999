import type { Probe } from '../engine/probe';
import { splitLines } from '../parseValues';
import { buildStatCommand, parseStatLine } from './processStat';

const MAX_COMMAND_LENGTH = 2000;

export interface ProcessRef {
  pid: number;
  startTime: string;
  command: string;
  user: string;
}

export interface ProcessDetails extends ProcessRef {
  uid: number;
  parentPid: number;
  /** The kernel's short name. It changes when the process calls exec. */
  name: string;
}

// Joins the lines of each file, since an argument can contain a newline, and limits their length.
const COMMAND_LINE_FILTER = String.raw`tr '\000\r\t' '   ' | awk '{
  pid = substr($0, 1, index($0, "/") - 1)
  if (pid != last) { printf "\n%s", pid; last = pid; room = ${MAX_COMMAND_LENGTH} }
  if (room > 0) { text = substr($0, index($0, ":") + 1, room); printf " %s", text; room -= length(text) + 1 }
}'`;

function indexByPid(output: string): Map<number, string> {
  return new Map(
    splitLines(output).map((line) => [
      parseInt(line, 10),
      line.slice(line.indexOf(' ') + 1).trim(),
    ]),
  );
}

/** The owner and command line of each of `pids` that exists. `pids` must not be empty. */
export function createProcessDetailsProbe(pids: number[]): Probe<ProcessDetails[]> {
  const listPaths = (fileName: string) => pids.map((pid) => `${pid}/${fileName}`).join(' ');
  return {
    name: 'processDetails',
    commands: [
      `cd /proc; ${buildStatCommand(listPaths('stat'))}`,
      `stat -c '%n %u %U' ${pids.join(' ')} 2>/dev/null`,
      `grep -saH '' ${listPaths('cmdline')} | ${COMMAND_LINE_FILTER}`,
    ],
    parse(stats, owners, commandLines) {
      const ownersByPid = indexByPid(owners.output);
      const commandsByPid = indexByPid(commandLines.output);
      return splitLines(stats.output)
        .flatMap(parseStatLine)
        .flatMap(({ pid, startTime, parentPid, name }) => {
          const [uid, userName] = ownersByPid.get(pid)?.split(' ') ?? [];
          if (uid === undefined) return [];
          return {
            pid,
            startTime,
            parentPid,
            name,
            uid: Number(uid),
            user: userName && userName !== 'UNKNOWN' ? userName : uid,
            // Kernel threads and zombies have no command line.
            command: commandsByPid.get(pid) || `[${name}]`,
          };
        });
    },
  };
}
