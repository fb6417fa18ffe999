import type { TerminalSize } from '../../../types/ssh';
import { quoteShellArgument } from '../../shell/quoteShellArgument';
import { FIND_TMUX_FUNCTION } from '../findTmux';
import { listCaptureCommands, PANE_TARGET } from './screenCapture';

/** Each shell has a tmux server of its own: several control clients can crash a shared one. */
export const SOCKET_PREFIX = 'tensorside-';
const AGENT_LINK_PREFIX = 'agent-';
export const HOST_PREFIX = 'tensorside-host:';
export const READY_PREFIX = 'ready:';
export const EXIT_CODES = { missing: 3, unsupported: 4, displaced: 5 };

export const MAX_HISTORY_LINE_COUNT = 10_000;
// The first capture is short, so that the screen is back before the history has loaded.
export const PREVIEW_HISTORY_LINE_COUNT = 50;

const LOCK_RELEASE_HOOK = `set-hook -g client-detached 'set -gu @client'`;
// About 5 s. A holder that takes longer is stuck, or is another process with the same pid.
const MAX_LOCK_ATTEMPT_COUNT = 200;

export interface Expiry {
  idleSeconds: number;
  checkIntervalSeconds: number;
}
const DEFAULT_EXPIRY: Expiry = { idleSeconds: 7 * 86_400, checkIntervalSeconds: 3600 };

/** Names a persistent shell, and the pane that opened it last. Both ids are hexadecimal. */
export interface ShellAddress {
  shellId: string;
  ownerId: string;
  /** Whether to point the shell's agent link at this connection's socket. */
  isAgentForwarded?: boolean;
}

export interface CreateOptions extends ShellAddress {
  size: TerminalSize;
  /** A POSIX script to run instead of the login shell. */
  script?: string;
  /** tmux answers a program's colour queries with these. */
  colors: { foreground: string; background: string };
  expiry?: Expiry;
}

/**
 * Defines `list_programs PANE_PID`, which prints the name of each child of the pane's shell, or of
 * the program that has replaced that shell. Containers often have no ps.
 */
export const LIST_PROGRAMS_FUNCTION = String.raw`list_programs() {
  { ps -A -o pid= -o ppid= -o comm= || cat /proc/[0-9]*/stat | sed 's/ (\(.*\)) . \([0-9]*\) .*/ \2 \1/'; } 2>/dev/null |
  awk -v root="$1" -v login="$SHELL" '
    { parent[$1] = $2; text = $0; sub(/^ *[0-9]+ +[0-9]+ +-?/, "", text); sub(/.*\//, "", text); name[$1] = text }
    END {
      sub(/.*\//, "", login)
      if (!(root in parent)) print "a program"
      for (pid in parent) if (parent[pid] == root) {
        if (name[pid] == login || name[pid] ~ /^(a|ba|c|da|fi|k|tc|z)?sh$/) shell[pid] = 1; else print name[pid]
      }
      for (pid in parent) if (parent[pid] in shell) print name[pid]
    }' || echo 'a program'
}`;

// tmux often discards the last output of a pane that exits. The wrapper therefore stays, and
// reports the status in the title. Its trap keeps it alive when Ctrl-C ends a script.
const PANE_WRAPPER = String.raw`script=$TENSORSIDE_SCRIPT
unset TMUX TMUX_PANE TERM_PROGRAM TERM_PROGRAM_VERSION TENSORSIDE_SCRIPT TENSORSIDE_KEEPER
trap : INT QUIT
if [ -n "$script" ]; then sh -c "$script"
else [ -e ~/.hushlogin ] || cat /run/motd.dynamic /etc/motd 2>/dev/null; "$SHELL" -l; fi
printf '\033]2;%s:%s\007' "$0" $?
exec sleep 2147483647`;

/**
 * Runs in a second session. Its control client always reads, without which a silent link blocks
 * the program's output. Its loop ends a shell that is abandoned and has no child process.
 */
function formatKeeperScript({ idleSeconds, checkIntervalSeconds }: Expiry): string {
  return `tmux=$1 socket=\${TMUX%,*,*}; unset TMUX
${LIST_PROGRAMS_FUNCTION}
(
  trap 'rm -f "$socket" "\${socket%/*}/${AGENT_LINK_PREFIX}\${socket##*-}"; exit' HUP
  used=$(date +%s)
  while sleep ${checkIntervalSeconds} & wait; do
    now=$(date +%s)
    set -- $("$tmux" -S "$socket" display -p ${PANE_TARGET} '#{session_attached} #{pane_pid} #{session_last_attached}')
    [ "$1" = 0 ] || used=$now
    [ "\${3:-0}" -gt "$used" ] && used=$3
    [ $((now - used)) -ge ${idleSeconds} ] && [ -z "$(list_programs "$2")" ] && "$tmux" -S "$socket" kill-server
  done
) &
exec "$tmux" -S "$socket" -C attach -t =idle \\; wait-for -S keeper >/dev/null`;
}

export function formatTmuxCommand(shellId: string): string {
  return `"$tmux" -u -L ${SOCKET_PREFIX}${shellId} -f /dev/null`;
}

export function formatResizeCommand({ columns, rows }: TerminalSize): string {
  return `resize-window ${PANE_TARGET} -x ${columns} -y ${rows}`;
}

const PREAMBLE = `${FIND_TMUX_FUNCTION}
find_tmux || exit ${EXIT_CODES.unsupported}
printf '\\n${HOST_PREFIX}%s\\n' "$(uname -n)"`;

// A client with unwritten output outlives its connection. It would count as attached for ever, and
// keep its server from exiting. This loop ends it once the SSH server's process is gone.
// `read` makes a system call per byte, hence `break`. The name guards against a reused pid.
const CLIENT_WATCHER = `(
  while sleep 5; do
    name= parent=
    while read -r key value; do
      case $key in Name:) name=$value;; PPid:) parent=$value; break;; esac
    done </proc/$$/status || { name=$(ps -o comm= -p $$); parent=$(ps -o ppid= -p $$); }
    case $name in *tmux*) ;; *) exit;; esac
    [ $parent = $PPID ] || { kill -9 $$; exit; }
  done
) </dev/null >/dev/null 2>&1 &`;

/**
 * sshd makes a new agent socket for each connection, so the shell gets a link that each one renews.
 * It is in tmux's socket directory, provided that only this account can enter that.
 */
function formatAgentLink(shellId: string): string {
  return `directory=\${TMUX_TMPDIR:-/tmp}/tmux-$(id -u)
link=$directory/${AGENT_LINK_PREFIX}${shellId}
[ -S "$SSH_AUTH_SOCK" ] && mkdir -p -m 700 "$directory" &&
  [ -n "$(find "$directory" -prune -type d -user "$(id -u)" -perm 700)" ] &&
  ln -sf "$SSH_AUTH_SOCK" "$link" && export SSH_AUTH_SOCK="$link"
`;
}

function formatControlClient(address: ShellAddress, commands: string[]): string {
  const { shellId, ownerId, isAgentForwarded } = address;
  const agentLink = isAgentForwarded ? formatAgentLink(shellId) : '';
  const allCommands = [
    ...commands,
    'refresh-client -f pause-after=1',
    `set -g @owner ${ownerId}`,
    'set -g @client $$',
    `display -p ${PANE_TARGET} '${READY_PREFIX}#{pane_tty}'`,
  ];
  return `${agentLink}${CLIENT_WATCHER}\nexec ${formatTmuxCommand(shellId)} -C ${allCommands.join(' \\; ')}`;
}

/** The scripts travel in the environment, because tmux limits a command line to 16 KiB. */
export function formatCreateScript(options: CreateOptions): string {
  const { shellId, size, script = '', colors, expiry = DEFAULT_EXPIRY } = options;
  return `${PREAMBLE}
export TENSORSIDE_SCRIPT=${quoteShellArgument(script)}
export TENSORSIDE_KEEPER=${quoteShellArgument(formatKeeperScript(expiry))}
${formatControlClient(options, [
  `set -g history-limit ${MAX_HISTORY_LINE_COUNT}`,
  'set -g automatic-rename off',
  'set -g default-terminal xterm-256color',
  `set -g window-style ${quoteShellArgument(`fg=${colors.foreground},bg=${colors.background}`)}`,
  'set-hook -g session-closed kill-server',
  LOCK_RELEASE_HOOK,
  `new -s main -x ${size.columns} -y ${size.rows} sh -c ${quoteShellArgument(PANE_WRAPPER)} ${shellId}`,
  formatResizeCommand(size),
  `new -d -s idle sh -c 'eval "$TENSORSIDE_KEEPER"' sh "$tmux"`,
  // tmux can crash if this client is lost while the keeper connects. A shell that is lost before
  // it is ready starts again, so it is ready only once the keeper has connected.
  'wait-for keeper',
])}`;
}

/**
 * Before 3.7, tmux crashes if a client detaches while a control client connects. `@client` is
 * therefore a lock, which a client holds from before it connects until tmux has noticed its end.
 * This script ends the attached clients and takes the lock. A client with queued output stays
 * attached after its connection ends, and ignores SIGTERM.
 */
function formatLockAcquisition({ shellId, ownerId }: ShellAddress, isTakeover: boolean): string {
  const tmux = formatTmuxCommand(shellId);
  const stateCommands = [
    LOCK_RELEASE_HOOK,
    'set -goq @client $$',
    `display -p ${PANE_TARGET} '#{@client} owner:#{@owner}'`,
    `list-clients -t =main -F '#{?client_control_mode,#{client_pid},}'`,
  ];
  return `attempt=0
while [ $((attempt += 1)) -le ${MAX_LOCK_ATTEMPT_COUNT} ]; do
  state=$(${tmux} ${stateCommands.join(' \\; ')} 2>/dev/null) || exit ${EXIT_CODES.missing}
  set -- $state; holder=$1 owner=$2; shift 2
  if [ $# -gt 0 ]; then
    ${isTakeover ? '' : `[ "$owner" = owner:${ownerId} ] || exit ${EXIT_CODES.displaced}`}
    kill -9 "$@"
  elif [ "$holder" = $$ ]; then break
  elif kill -0 "$holder"; then sleep 0.02
  else ${tmux} if -F "#{==:#{@client},$holder}" 'set -gu @client'
  fi 2>/dev/null
done`;
}

/** Without `isTakeover`, it leaves a shell alone that another pane has opened since. */
export function formatAttachScript(
  address: ShellAddress,
  size: TerminalSize,
  isTakeover: boolean,
): string {
  return `${PREAMBLE}
${formatLockAcquisition(address, isTakeover)}
${formatControlClient(address, [
  'attach -t =main',
  formatResizeCommand(size),
  ...listCaptureCommands(PREVIEW_HISTORY_LINE_COUNT),
])}`;
}
