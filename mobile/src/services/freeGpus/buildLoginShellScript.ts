import { quoteShellArgument } from '../shell/quoteShellArgument';

const TMUX_HINT = "echo 'To keep the choice in tmux, use Create session in the tmux bar.'";

/** The variable that selects GPUs, and the text that names them, such as "GPU 3". */
interface Selection {
  name: string;
  title: string;
}

function formatSuccessCommand({ name, title }: Selection): string {
  return `echo '${name} is set to ${title}.'`;
}

/** For bash, zsh and fish, after their startup files. */
function formatRestoreCommands(selection: Selection): string {
  const { name } = selection;
  return `[ "$${name}" = "$TENSORSIDE_DEVICES" ] ||
  echo 'Your startup files change ${name}. A shell that you start from this one, also in tmux, loses the choice.'
export ${name}="$TENSORSIDE_DEVICES" && ${formatSuccessCommand(selection)}`;
}

/** For bash and zsh. A running tmux server would give a new session its own environment. */
function formatTmuxFunction({ name, title }: Selection): string {
  return `if [ "$TMUX" = , ]; then
  unset TMUX
  function tmux {
    case $1 in
      ''|new|new-session) command tmux new-session -e "${name}=$${name}" "\${@:2}";;
      *) echo 'Shells in an existing tmux session do not use ${title}.' >&2; command tmux "$@";;
    esac
  }
fi`;
}

function formatBashLaunch(selection: Selection): string {
  return `exec "$SHELL" --rcfile /dev/fd/3 -i 3<<'END_OF_STARTUP'
[ -r /etc/profile ] && . /etc/profile
if [ -r ~/.bash_profile ]; then . ~/.bash_profile
elif [ -r ~/.bash_login ]; then . ~/.bash_login
elif [ -r ~/.profile ]; then . ~/.profile; fi
${formatRestoreCommands(selection)}
${formatTmuxFunction(selection)}
END_OF_STARTUP`;
}

/**
 * zsh takes startup commands only from a directory. This one deletes itself, hands over to the
 * user's files, and restores the choice before the first prompt.
 */
function formatZshLaunch(selection: Selection): string {
  const startupText = `command rm -r "$TENSORSIDE_STARTUP_DIRECTORY"
if [ "$TENSORSIDE_ZDOTDIR" ]; then ZDOTDIR=$TENSORSIDE_ZDOTDIR; else unset ZDOTDIR; fi
unset TENSORSIDE_ZDOTDIR TENSORSIDE_STARTUP_DIRECTORY
restore_gpu_choice() {
precmd_functions=(\${precmd_functions:#restore_gpu_choice})
${formatRestoreCommands(selection)}
${formatTmuxFunction(selection)}
}
precmd_functions+=(restore_gpu_choice)
[ ! -r "\${ZDOTDIR:-$HOME}/.zshenv" ] || . "\${ZDOTDIR:-$HOME}/.zshenv"`;
  // A system-wide startup file can set ZDOTDIR itself.
  return `[ "$(ZDOTDIR=/dev/null "$SHELL" -c 'echo $ZDOTDIR')" = /dev/null ] &&
  directory=$(mktemp -d 2>/dev/null) &&
  printf '%s\\n' ${quoteShellArgument(startupText)} >"$directory/.zshenv" &&
  exec env TENSORSIDE_STARTUP_DIRECTORY="$directory" TENSORSIDE_ZDOTDIR="$ZDOTDIR" ZDOTDIR="$directory" "$SHELL" -l`;
}

function formatFishLaunch(selection: Selection): string {
  return `[ "$TMUX" = , ] && ${TMUX_HINT}
exec "$SHELL" -l -C ${quoteShellArgument(formatRestoreCommands(selection))}`;
}

/** Runs the startup files of any other shell once more, to see what they make of the variable. */
function formatCheckedLaunch(selection: Selection): string {
  const { name, title } = selection;
  // tcsh takes no other option with -l.
  return `value=$({ "$SHELL" -ilc env </dev/null || echo env | "$SHELL" -l; } 2>/dev/null | sed -n 's/^${name}=//p' | tail -n 1)
if [ "$value" = "$TENSORSIDE_DEVICES" ]; then ${formatSuccessCommand(selection)}
else echo "This shell does NOT use ${title}: your startup files change ${name}. Set it to $TENSORSIDE_DEVICES."; fi
[ "$TMUX" = , ] && ${TMUX_HINT}
exec "\${SHELL:-sh}" -l`;
}

/**
 * Starts the user's shell so that the exported variable `name` keeps its value, or says that it
 * did not. `title` names the GPUs. Startup files that attach to tmux skip that when `TMUX` is set,
 * and tmux itself ignores the value ",".
 */
export function buildLoginShellScript(name: string, title: string): string {
  const selection = { name, title };
  return `export TMUX="\${TMUX:-,}" TENSORSIDE_DEVICES="$${name}"
case $SHELL in
*/bash) ${formatBashLaunch(selection)}
;;
*/zsh) ${formatZshLaunch(selection)};;
*/fish) ${formatFishLaunch(selection)};;
esac
${formatCheckedLaunch(selection)}`;
}
