import type { Probe } from '../telemetry/engine/probe';
import { parseNumber, splitLines } from '../telemetry/parseValues';

/** Where the stdout or stderr of a process leads, directly or through `tee` and other filters. */
export interface OutputTarget {
  pid: number;
  /** Such as "/proc/4211/fd/1". */
  descriptorPath: string;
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
  directoriesByPid: Map<number, string>;
  /** Those whose mounts include a part of the login's home directory. */
  homeMountPids: number[];
}

// print_target DESCRIPTOR DEPTH. A pipe is followed to the process that has it as stdin, such as
// `tee`, whose first file is descriptor 3. Each pipe is followed once.
const PRINT_TARGET_FUNCTION = String.raw`print_target() {
  [ -e $1 ] || return
  [ -f $1 ] && kind=file || kind=other
  echo $pid $1 $kind; descriptors="$descriptors $1"
  [ -p $1 ] && [ $2 -lt 4 ] || return
  target=$(readlink $1)
  case $followed in *" $pid$target"*) return;; esac
  followed="$followed $pid$target"
  [ "$stdins" ] || stdins=$(ls -l [0-9]*/fd/0 | grep -F pipe:)
  for reader in $(echo "$stdins" | grep -F "$target" | sed 's|/fd/0 .*||; s|.* ||'); do
    read -r name <$reader/comm
    [ "$name" = tee ] && [ -f $reader/fd/3 ] && fd=3 || fd=1
    print_target $reader/fd/$fd $(($2 + 1))
  done
}`;

// Prints "LINK TARGET" for each argument. GNU find does that in one process; BusyBox's cannot.
const PRINT_LINKS_FUNCTION = String.raw`print_links() {
  links=$(find "$@" -prune -printf '%p %l\n')
  if [ "$links" ]; then printf '%s\n' "$links"
  else for link; do printf '%s ' $link; readlink $link || echo; done
  fi
}`;

// Ranks share their ancestors, so each walk ends at one that is already listed.
const PRINT_ANCESTORS_FUNCTION = `print_ancestors() {
  parent=0
  while read -r key value; do [ "$key" = PPid: ] && { parent=$value; break; }; done <$1/status
  case " 0 $ancestors " in *" $parent "*) return;; esac
  ancestors="$ancestors $parent"; echo $parent
  print_ancestors $parent
}`;

function parseLinks(output: string): Map<string, string> {
  return new Map(
    [...output.matchAll(/^(\S+) (.+)$/gm)].map(([, link = '', target = '']) => [link, target]),
  );
}

function parseContainerIds(output: string): Map<number, string> {
  const entries = splitLines(output).map((line) => line.split('/cgroup:'));
  // The container of the login itself is the server, as far as the user is concerned.
  const loginContainerId = entries.find(([pid]) => pid === 'self')?.[1];
  return new Map(
    entries.flatMap(([pid, id]) => (id && id !== loginContainerId ? [[Number(pid), id]] : [])),
  );
}

function parseOutputTargets(output: string, targetsByLink: Map<string, string>): OutputTarget[] {
  return splitLines(output).flatMap((line) => {
    const [pid, descriptor = '', kind] = line.split(' ');
    const path = targetsByLink.get(descriptor);
    if (!path) return [];
    return {
      pid: Number(pid),
      descriptorPath: `/proc/${descriptor}`,
      isRegularFile: kind === 'file',
      path,
    };
  });
}

/** The ancestors, container and output of each of `pids`. */
export function createJobContextProbe(pids: number[]): Probe<ProcessContext> {
  const pidList = pids.join(' ');
  const listPaths = (fileName: string) => pids.map((pid) => `${pid}/${fileName}`).join(' ');
  return {
    name: 'jobContext',
    commands: [
      'cd /proc; id -u',
      `${PRINT_ANCESTORS_FUNCTION}
for pid in ${pidList}; do print_ancestors $pid; done 2>/dev/null`,
      `grep -sHoE '[0-9a-f]{64}' self/cgroup ${listPaths('cgroup')}`,
      `${PRINT_TARGET_FUNCTION}
for pid in ${pidList}; do print_target $pid/fd/1 0; print_target $pid/fd/2 0; done 2>/dev/null`,
      `${PRINT_LINKS_FUNCTION}
print_links $descriptors ${listPaths('cwd')} 2>/dev/null`,
      `exec grep -lsE "^([^ ]+ ){3}[^ ]*$HOME[ /]" ${listPaths('mountinfo')}`,
    ],
    parse(uid, ancestors, cgroups, descriptors, links, homeMounts) {
      const targetsByLink = parseLinks(links.output);
      return {
        loginUid: parseNumber(uid.output),
        ancestorPids: splitLines(ancestors.output).map(Number),
        containerIdsByPid: parseContainerIds(cgroups.output),
        outputTargets: parseOutputTargets(descriptors.output, targetsByLink),
        directoriesByPid: new Map(
          pids.flatMap((pid) => {
            const directory = targetsByLink.get(`${pid}/cwd`);
            return directory?.startsWith('/') ? [[pid, directory]] : [];
          }),
        ),
        homeMountPids: splitLines(homeMounts.output).map((line) => parseInt(line, 10)),
      };
    },
  };
}
