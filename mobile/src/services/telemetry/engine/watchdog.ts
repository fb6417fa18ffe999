import { quoteShellArgument } from '../../shell/quoteShellArgument';

// Reads a line with the timeout when a probe starts, and an empty line when it ends. Its timer is
// the builtin `read -t`, so a probe that ends in time costs no process.
// At a timeout it suspends the shell, so that the next probe cannot start and be killed instead.
// A process that the kernel holds in state D outlives SIGKILL, and the shell stays suspended until
// it exits. `echo` ends that wait with SIGPIPE once the channel has closed.
const WATCHDOG_SCRIPT = `suspend_descendants() {
  for path in $(grep -lsx "PPid:.$1" [0-9]*/status); do
    pid=\${path%/*}
    [ $pid != $$ ] && kill -STOP $pid && pids="$pids $pid" && suspend_descendants $pid
  done
}
kill_probe() {
  pids=; suspend_descendants $PPID
  kill -KILL $pids
  for pid in $pids; do
    while grep -qs '^State:.[^ZX]' $pid/status; do echo; sleep 0.2; done
  done
}
cd /proc; read -r _
while read -r seconds; do
  read -r -t $seconds _ && continue
  kill -STOP $PPID
  read -t 0 _ || (kill_probe)
  kill -CONT $PPID
  read -r _
done`;

/**
 * Starts a process that kills this shell's probe at its timeout, and exits with this shell. The
 * here-document is the pipe to it, which stays open as descriptor 3. `watchdog_shell` is empty if
 * no shell has `read -t`, or if here-documents are files, as they are in bash before 5.1.
 */
export const START_WATCHDOG_COMMAND = `watchdog_shell=
{
  if read -t 0 _ <&4; then watchdog_shell=sh
  elif command -v bash >/dev/null; then watchdog_shell='bash --norc -p'
  fi
  [ "$watchdog_shell" ] && [ -p /proc/self/fd/4 ] && command exec 3>/proc/self/fd/4 || watchdog_shell=
  if [ "$watchdog_shell" ]; then $watchdog_shell -c ${quoteShellArgument(WATCHDOG_SCRIPT)} <&4 3>&- 4<&- & fi
} 2>/dev/null 4<<END
start
END`;
