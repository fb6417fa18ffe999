import { CHANGE_FUNCTIONS } from './outputChanges';
import { INITIAL_PATH_COMMAND } from './toolPath';

export const KILLED_EXIT_CODE = 137;

// run_probe MARKER SECONDS SCRIPT [NAME CHANGE_UNIT]. With 0 seconds, SCRIPT runs in this shell. A
// SCRIPT that is one `exec` command needs no shell of its own.
// `timeout` kills its whole process group, itself included. A member that the kernel holds in
// state D survives that, so the loop delays the end marker until it exits. Its `echo` ends the
// shell with SIGPIPE once the channel has closed. A captured output waits for that member too.
export const SHELL_PRELUDE = `exec 2>&1
export LC_ALL=C
has_timeout=; timeout -s KILL 5 true 2>/dev/null && has_timeout=1
${CHANGE_FUNCTIONS}
exec_script() {
  case $2 in 'exec '*) program=\${2#exec };; *) program='sh -c "$2"';; esac
  eval "exec \${has_timeout:+timeout -s KILL $1} $program" </dev/null 2>&1
}
run_probe() {
  export probe_marker="$1"
  if [ "$5" ]; then
    output=$(exec_script $2 "$3"); exit_code=$?
    encode_output $4 $5
    printf '\\n%s encoding=%s\\n%s\\n%s %s\\n%s end\\n' "$1" $encoding "$changes" "$1" $exit_code "$1"
    return
  fi
  if [ "$2" = 0 ]; then command eval "$3" </dev/null
  else exec_script $2 "$3" & wait $!
  fi
  exit_code=$?
  while [ $exit_code = ${KILLED_EXIT_CODE} ] && grep -qs ") D [0-9]* $! " /proc/[0-9]*/stat; do echo; sleep 1; done
  printf '\\n%s %s\\n%s end\\n' "$1" $exit_code "$1"
}
${INITIAL_PATH_COMMAND}
`;

/** Between two commands of a script. It prints the exit code of the first. */
export const COMMAND_SEPARATOR = `\nprintf '\\n%s %s\\n' "$probe_marker" $?\n`;
