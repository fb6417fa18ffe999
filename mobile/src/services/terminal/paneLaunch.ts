import type { ServerProfile } from '../../types/profile';
import { quoteShellArgument } from '../shell/quoteShellArgument';
import { encodeUtf8 } from './binaryText';
import { FIND_TMUX_FUNCTION } from './findTmux';
import type { TmuxSessionKey } from './shellState';

export interface TerminalRequest {
  title: string;
  /** A POSIX `sh` script that the new pane runs on its pty. */
  script: string;
  /** A tmux session that the app creates from this pane runs `script` as each of its shells. */
  isInheritedByTmux?: boolean;
}

/** What a pane runs. */
export type PaneLaunch =
  /** `startupCommand` is typed into the login shell, so that `cd` and `export` last. */
  | { kind: 'shell'; startupCommand?: string }
  /** The user's own tmux session of that name, which is created if needed. */
  | { kind: 'tmux'; sessionName: string; shellScript?: string }
  | { kind: 'tmuxSession'; session: TmuxSessionKey }
  /** An existing persistent shell. `saved` is set when this device showed it before a restart. */
  | {
      kind: 'attach';
      shellId: string;
      title?: string;
      saved?: { ownerId: string; hostName: string };
    }
  | ({ kind: 'script' } & TerminalRequest);

export const SHELL_LAUNCH: PaneLaunch = { kind: 'shell' };

const PROFILE_TMUX_SESSION = 'tensorside';

export function getProfileLaunch(profile: ServerProfile | undefined): PaneLaunch {
  if (profile?.startupMode === 'tmux') return { kind: 'tmux', sessionName: PROFILE_TMUX_SESSION };
  if (profile?.startupMode === 'command')
    return { kind: 'shell', startupCommand: profile.startupCommand };
  return SHELL_LAUNCH;
}

/**
 * A command line that runs `script` in `sh` whatever the login shell is. fish and tcsh treat
 * quotes, `!` and newlines differently, so every such byte travels as an octal escape.
 */
export function wrapPosixScript(script: string): string {
  const format = script.replace(/[^\w ./=:,]+/g, (text) =>
    Array.from(encodeUtf8(text), (byte) => `\\${byte.toString(8).padStart(3, '0')}`).join(''),
  );
  return `exec sh -c 'eval "$(printf "${format}")"'`;
}

/** tmux reads an argument that ends in a semicolon as the end of a command. */
export function quoteTmuxArgument(value: string): string {
  return quoteShellArgument(value.replace(/;$/, '\\;'));
}

/** The pane continues as a login shell after a detach, or when `command` fails. */
function formatTmuxScript(command: string): string {
  return [
    `${FIND_TMUX_FUNCTION}\nfind_tmux`,
    `if [ -n "$tmux" ]; then ${command}`,
    `else echo 'tmux: tool not found on server'; fi`,
    'exec "${SHELL:-sh}" -l',
  ].join('\n');
}

/** A POSIX script, or undefined for the login shell. */
export function getLaunchScript(launch: PaneLaunch): string | undefined {
  // -u: an SSH session often has no locale, and tmux would then replace non-ASCII text.
  if (launch.kind === 'tmux' && launch.shellScript !== undefined) {
    const command = quoteTmuxArgument(wrapPosixScript(launch.shellScript));
    return formatTmuxScript(
      `"$tmux" -u new-session -s ${quoteTmuxArgument(launch.sessionName)} ${command} \\; set default-command ${command}`,
    );
  }
  if (launch.kind === 'tmux')
    return formatTmuxScript(
      `"$tmux" -u new-session -A -s ${quoteTmuxArgument(launch.sessionName)}`,
    );
  if (launch.kind === 'tmuxSession') {
    // No login shell stands in for a session that has ended: it would get the keys meant for that.
    const target = `-t ${quoteShellArgument(launch.session.id)}`;
    return formatTmuxScript(
      `if [ "$("$tmux" display -p ${target} '#{session_created}' 2>/dev/null)" = ${launch.session.createdAt} ]
then "$tmux" -u attach-session ${target}; else echo 'The tmux session has ended.'; exit; fi`,
    );
  }
  return launch.kind === 'script' ? launch.script : undefined;
}
