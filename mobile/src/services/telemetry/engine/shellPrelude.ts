import { CHANGE_FUNCTIONS } from './outputChanges';
import { INITIAL_PATH_COMMAND } from './toolPath';
import { START_WATCHDOG_COMMAND } from './watchdog';

export const KILLED_EXIT_CODE = 137;

// mawk starts in half the time of gawk, and matches faster. Debian and Ubuntu always have it.
const PREFER_MAWK_COMMAND = 'command -v mawk >/dev/null && alias awk=mawk';

// run_probe MARKER SECONDS SCRIPT [NAME CHANGE_UNIT]. With 0 seconds, SCRIPT runs in this shell, and
// otherwise in a subshell that the watchdog kills.
// Without a watchdog it runs under `timeout`, which kills its whole process group, itself included.
// A member that the kernel holds in state D survives that, so the loop delays the end marker until
// it exits. Its `echo` ends the shell with SIGPIPE once the channel has closed. A captured output
// waits for that member too.
export const SHELL_PRELUDE = `exec 2>&1
export LC_ALL=C
${PREFER_MAWK_COMMAND}
${START_WATCHDOG_COMMAND}
if [ "$watchdog_shell" ]; then
  notify_watchdog() { echo $1 >&3; }
  exec_script() { exec </dev/null 3>&-; eval "$2"; }
  run_script() { (exec_script "$@"); }
else
  has_timeout=; timeout -s KILL 5 true 2>/dev/null && has_timeout=1
  notify_watchdog() { :; }
  exec_script() { exec \${has_timeout:+timeout -s KILL $1} sh -c "$2" </dev/null; }
  run_script() {
    exec_script "$@" & wait $!; exit_code=$?
    while [ $exit_code = ${KILLED_EXIT_CODE} ] && grep -qs ") D [0-9]* $! " /proc/[0-9]*/stat; do echo; sleep 1; done
    return $exit_code
  }
fi
${CHANGE_FUNCTIONS}
run_probe() {
  export probe_marker="$1"
  if [ $2 = 0 ]; then
    command eval "$3" </dev/null; exit_code=$?
  elif [ "$5" ]; then
    notify_watchdog $2; output=$(exec_script $2 "$3" 2>&1); exit_code=$?; notify_watchdog
    encode_output $4 $5
    printf '\\n%s encoding=%s\\n%s\\n%s %s\\n%s end\\n' "$1" $encoding "$changes" "$1" $exit_code "$1"
    return
  else
    notify_watchdog $2; run_script $2 "$3"; exit_code=$?; notify_watchdog
  fi
  printf '\\n%s %s\\n%s end\\n' "$1" $exit_code "$1"
}
${INITIAL_PATH_COMMAND}
`;

/** Between two commands of a script. It prints the exit code of the first. */
export const COMMAND_SEPARATOR = `\nprintf '\\n%s %s\\n' "$probe_marker" $?\n`;
