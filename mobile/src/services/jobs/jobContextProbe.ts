import type { Probe } from '../telemetry/engine/probe';
import { parseNumber, splitLines } from '../telemetry/parseValues';

/** Where the stdout or stderr of a process leads. */
export interface OutputTarget {
  pid: number;
  descriptor: number;
  isRegularFile: boolean;
  /** A path, or a name such as "pipe:[4211]". */
  path: string;
}

export interface ProcessContext {
  loginUid: number | null;
  ancestorPids: number[];
  containerIdsByPid: Map<number, string>;
  /** Only for processes that the login may inspect. */
  outputTargets: OutputTarget[];
}

function parseContainerIds(output: string): Map<number, string> {
  const entries = splitLines(output).map((line) => line.split('/cgroup:'));
  // The container of the login itself is the server, as far as the user is concerned.
  const loginContainerId = entries.find(([pid]) => pid === 'self')?.[1];
  return new Map(
    entries.flatMap(([pid, id]) => (id && id !== loginContainerId ? [[Number(pid), id]] : [])),
  );
}

function parseOutputTargets(output: string): OutputTarget[] {
  return splitLines(output).flatMap((line) => {
    const [, pid, descriptor, kind, path] = /^(\d+) ([12]) (file|other) (.+)$/.exec(line) ?? [];
    if (!path) return [];
    return {
      pid: Number(pid),
      descriptor: Number(descriptor),
      isRegularFile: kind === 'file',
      path,
    };
  });
}

/** The ancestors, container and output of each of `pids`. */
export function createJobContextProbe(pids: number[]): Probe<ProcessContext> {
  const pidList = pids.join(' ');
  return {
    name: 'jobContext',
    commands: [
      'cd /proc; id -u',
      `for pid in ${pidList}; do while [ "$pid" -gt 1 ]; do
  parent=0
  while read -r key value; do [ "$key" = PPid: ] && { parent=$value; break; }; done <$pid/status
  pid=$parent; echo $pid
done; done 2>/dev/null`,
      `grep -sHoE '[0-9a-f]{64}' self/cgroup ${pids.map((pid) => `${pid}/cgroup`).join(' ')}`,
      `for pid in ${pidList}; do for fd in 1 2; do
  [ -e $pid/fd/$fd ] || continue
  [ -f $pid/fd/$fd ] && kind=file || kind=other
  printf '%s ' $pid $fd $kind; readlink $pid/fd/$fd || echo
done; done`,
    ],
    parse: (uid, ancestors, cgroups, targets) => ({
      loginUid: parseNumber(uid.output),
      ancestorPids: [...new Set(splitLines(ancestors.output).map(Number))].filter((pid) => pid > 0),
      containerIdsByPid: parseContainerIds(cgroups.output),
      outputTargets: parseOutputTargets(targets.output),
    }),
  };
}
