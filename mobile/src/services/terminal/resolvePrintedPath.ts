import { CodedError } from '../../types/errors';
import type { SshConnection } from '../../types/ssh';
import { quoteShellArgument } from '../shell/quoteShellArgument';
import { runScript } from '../shell/runScript';
import { FIND_TMUX_FUNCTION } from './findTmux';
import { PANE_TARGET } from './persistent/screenCapture';
import { formatTmuxCommand } from './persistent/shellScripts';
import { formatClientQuery } from './tmuxPaneScripts';
import { TMUX_PREAMBLE } from './tmuxStatus';

/** What can tell a pane's working directory. */
export interface PaneLocation {
  /** The tty of the pane's client of the user's tmux. */
  tmuxClientTty: string | undefined;
  shellId: string | null;
  title: string;
}

// The ordinary shells of this connection are the other children of the SSH server's process.
const LIST_SHELL_DIRECTORIES = `ps -A -o pid= -o ppid= -o tty= | while read -r pid parent tty; do
  [ "$parent" = "$PPID" ] && [ "$tty" != '?' ] && readlink "/proc/$pid/cwd"
done 2>/dev/null | sort -u`;

function quotePath(path: string): string {
  return /^~(\/|$)/.test(path)
    ? `"$HOME"${quoteShellArgument(path.slice(1))}`
    : quoteShellArgument(path);
}

/** Sets `$directory`, to an empty text where it is unknown. */
function formatDirectoryScript({ tmuxClientTty, shellId, title }: PaneLocation): string {
  if (tmuxClientTty)
    return `${TMUX_PREAMBLE}\ndirectory=$(${formatClientQuery(tmuxClientTty, '#{pane_current_path}')})`;
  if (shellId)
    return `${FIND_TMUX_FUNCTION}\nfind_tmux
directory=$(${formatTmuxCommand(shellId)} display -p ${PANE_TARGET} '#{pane_current_path}')`;
  // Several shells give several lines. Most prompts put `user@host: directory` in the title.
  const titleDirectory = /^[^\s:]+: ?([~/].*)$/.exec(title)?.[1] ?? '';
  return `directory=$(${LIST_SHELL_DIRECTORIES})
[ -d "$directory" ] || directory=${quotePath(titleDirectory)}`;
}

/** The absolute path of an existing file or directory that a pane has printed. */
export async function resolvePrintedPath(
  connection: SshConnection,
  location: PaneLocation,
  path: string,
): Promise<string> {
  const locate = /^(\/|~\/)/.test(path)
    ? `path=${quotePath(path)}`
    : `${formatDirectoryScript(location)}
[ -n "$directory" ] || exit 1
path=$directory/${quoteShellArgument(path)}`;
  const { exitCode, stdout } = await runScript(
    connection,
    `${locate}
if [ -d "$path" ]; then cd -P "$path" && printf %s "$PWD"
else [ -e "$path" ] && cd -P "\${path%/*}/" && printf %s "\${PWD%/}/\${path##*/}"; fi`,
  );
  if (exitCode !== 0)
    throw new CodedError('printedPathNotFound', `Path lookup failed: exitCode=${exitCode}`);
  return stdout;
}
