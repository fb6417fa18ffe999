/**
 * Starts the user's shell so that the exported variable `name` keeps its value, or says that it
 * did not. `title` names the GPUs. Startup files that attach to tmux skip that when `TMUX` is set,
 * and tmux itself ignores the value ",".
 */
export function buildLoginShellScript(name: string, title: string): string {
  const successCommand = `echo '${name} is set to ${title}.'`;
  return `export TMUX="\${TMUX:-,}" TENSORSIDE_DEVICES="$${name}"
case $SHELL in */bash) exec "$SHELL" --rcfile /dev/fd/3 -i 3<<'END_OF_STARTUP'
[ -r /etc/profile ] && . /etc/profile
if [ -r ~/.bash_profile ]; then . ~/.bash_profile
elif [ -r ~/.bash_login ]; then . ~/.bash_login
elif [ -r ~/.profile ]; then . ~/.profile; fi
[ "$${name}" = "$TENSORSIDE_DEVICES" ] ||
  echo 'Your startup files change ${name}. A shell that you start from this one, also in tmux, loses the choice.'
export ${name}="$TENSORSIDE_DEVICES" && ${successCommand}
if [ "$TMUX" = , ]; then
  unset TMUX
  function tmux {
    case $1 in
      ''|new|new-session) command tmux new-session -e "${name}=$${name}" "\${@:2}";;
      *) echo 'Shells in an existing tmux session do not use ${title}.' >&2; command tmux "$@";;
    esac
  }
fi
END_OF_STARTUP
esac
value=$({ "$SHELL" -ilc env </dev/null || echo env | "$SHELL" -l; } 2>/dev/null | sed -n 's/^${name}=//p' | tail -n 1)
if [ "$value" = "$TENSORSIDE_DEVICES" ]; then ${successCommand}
else echo "This shell does NOT use ${title}: your startup files change ${name}. Set it to $TENSORSIDE_DEVICES."; fi
[ "$TMUX" = , ] && echo 'To keep the choice in tmux, use Create session in the tmux bar.'
exec "\${SHELL:-sh}" -l`;
}
