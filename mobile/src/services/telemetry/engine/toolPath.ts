import { quoteShellArgument } from '../../shell/quoteShellArgument';

/** Appends the directories that a non-interactive login often lacks. */
export const EXTEND_PATH_COMMAND =
  'export PATH="$PATH:/usr/local/bin:/usr/local/sbin:/usr/sbin:/sbin:/usr/local/nvidia/bin:/opt/rocm/bin:/snap/bin:/usr/lib/wsl/lib:$HOME/.local/bin"';

// sshd drops the environment of a container's image, which its first process still has.
// GKE mounts the driver under /usr/local/nvidia. Searching a missing directory slows every program.
const ADD_CONTAINER_PATHS = String.raw`read_image_variable() { tr '\000' '\n' </proc/1/environ | sed -n "s/^$1=//p"; } 2>/dev/null
if [ -r /proc/1/environ ]; then
  image_path=$(read_image_variable PATH); image_libraries=$(read_image_variable LD_LIBRARY_PATH)
fi
driver_libraries=/usr/local/nvidia/lib64; [ -d $driver_libraries ] || driver_libraries=
for directories in "$image_libraries" "$driver_libraries"; do
  [ -n "$directories" ] && export LD_LIBRARY_PATH="$LD_LIBRARY_PATH${'${LD_LIBRARY_PATH:+:}'}$directories"
done`;

// A startup file can replace an interactive shell, hence the second attempt. It can also leave a
// daemon that holds the pipe, hence `q`.
const PRINT_LOGIN_PATH = `{ "$SHELL" -i -l -c env | grep -m 1 ^PATH= || "$SHELL" -l -c env; } | sed -n '/^PATH=/{s///p;q;}'`;
const LOGIN_TIMEOUT_SECONDS = 3;

const SET_PATH_COMMAND = `PATH="$initial_path\${login_path:+:$login_path}\${image_path:+:$image_path}"
${EXTEND_PATH_COMMAND}`;

/** Appends the directories where the container's own environment finds tools, and the usual ones. */
export const INITIAL_PATH_COMMAND = `initial_path=$PATH login_path=
${ADD_CONTAINER_PATHS}
${SET_PATH_COMMAND}`;

/**
 * Adds the directories where the user's login finds tools, after `INITIAL_PATH_COMMAND`.
 * With a null `loginPath` it starts a login shell, and prints the result for `parseLoginPath`.
 * That shell does not get descriptor 3: a daemon that it starts would keep the watchdog running.
 */
export function buildLoginPathCommand(loginPath: string | null): string {
  const assignment =
    loginPath === null
      ? `login_path=$(timeout -s KILL ${LOGIN_TIMEOUT_SECONDS} sh -c ${quoteShellArgument(PRINT_LOGIN_PATH)} </dev/null 2>/dev/null 3>&-)
printf '\\nlogin_path=%s\\n' "$login_path"`
      : `login_path=${quoteShellArgument(loginPath)}`;
  return `PATH=$initial_path\n${assignment}\n${SET_PATH_COMMAND}\n`;
}

export function parseLoginPath(startupText: string): string | null {
  return /^login_path=(.*)\n/m.exec(startupText)?.[1] ?? null;
}
