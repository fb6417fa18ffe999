import { CodedError } from '../../../types/errors';
import type { ChannelOptions, SshConnection } from '../../../types/ssh';
import { runScript } from '../../shell/runScript';
import { FIND_TMUX_FUNCTION } from '../findTmux';
import { PANE_TARGET } from './screenCapture';
import {
  EXIT_CODES,
  formatTmuxCommand,
  LIST_PROGRAMS_FUNCTION,
  SOCKET_PREFIX,
} from './shellScripts';

/** A persistent shell on a server, whichever device started it. */
export interface ListedShell {
  shellId: string;
  isAttached: boolean;
  lastAttachedAt: number;
  directory: string;
  /** The names of the shell's child processes. */
  programs: string[];
}

/** With `ownerId`, a shell that another pane has opened since is left running. */
export interface ShellTermination {
  shellId: string;
  ownerId?: string;
}

const PREAMBLE = `${FIND_TMUX_FUNCTION}\nfind_tmux || exit ${EXIT_CODES.unsupported}`;

const LIST_SCRIPT = `${PREAMBLE}
${LIST_PROGRAMS_FUNCTION}
for socket in "\${TMUX_TMPDIR:-/tmp}/tmux-$(id -u)"/${SOCKET_PREFIX}*; do
  state=$("$tmux" -u -S "$socket" display -p ${PANE_TARGET} '#{pane_pid} #{session_attached} #{session_last_attached} #{pane_current_path}' 2>/dev/null) || continue
  printf 'shell %s %s\\n' "\${socket##*/${SOCKET_PREFIX}}" "$state"
  list_programs "\${state%% *}" | sed 's/^/program /'
done
exit 0`;

export function parseShellList(output: string): ListedShell[] {
  const pattern = /^shell ([\da-f]+) \d+ (\d+) (\d*) (.*)\n((?:program .*\n)*)/gm;
  return Array.from(
    output.matchAll(pattern),
    ([, shellId = '', clientCount, time, directory = '', programs = '']) => ({
      shellId,
      isAttached: clientCount !== '0',
      lastAttachedAt: Number(time) * 1000,
      directory,
      programs: programs
        .split('\n')
        .slice(0, -1)
        .map((line) => line.slice('program '.length)),
    }),
  ).sort((first, second) => second.lastAttachedAt - first.lastAttachedAt);
}

async function runTmuxScript(connection: SshConnection, script: string, options?: ChannelOptions) {
  const { exitCode, stdout } = await runScript(connection, script, options);
  if (exitCode === 0) return stdout;
  const code = exitCode === null ? 'connectionLost' : 'tmuxTooOld';
  throw new CodedError(code, `Persistent shell script failed: exitCode=${exitCode}`);
}

export async function listPersistentShells(
  connection: SshConnection,
  options?: ChannelOptions,
): Promise<ListedShell[]> {
  return parseShellList(await runTmuxScript(connection, LIST_SCRIPT, options));
}

export async function terminatePersistentShells(
  connection: SshConnection,
  shells: ShellTermination[],
  options?: ChannelOptions,
): Promise<void> {
  const commands = shells.map(({ shellId, ownerId }) => {
    const tmux = formatTmuxCommand(shellId);
    const ownerCheck = ownerId ? `[ "$(${tmux} show -gqv @owner)" = ${ownerId} ]` : 'true';
    return `${ownerCheck} && ${tmux} kill-server`;
  });
  await runTmuxScript(connection, [PREAMBLE, ...commands, 'exit 0'].join('\n'), options);
}
