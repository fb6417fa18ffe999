import type { ServerProfile } from '../../types/profile';
import { quoteShellArgument } from '../shell/quoteShellArgument';
import { encodeUtf8 } from './binaryText';

export interface TerminalRequest {
  title: string;
  /** A POSIX `sh` script that the new pane runs on its pty. */
  script: string;
}

/** What a pane runs. */
export type PaneLaunch =
  /** `startupCommand` is typed into the login shell, so that `cd` and `export` last. */
  | { kind: 'shell'; startupCommand?: string }
  | { kind: 'tmux'; sessionName: string; createsSession: boolean }
  | ({ kind: 'script' } & TerminalRequest);

export const SHELL_LAUNCH: PaneLaunch = { kind: 'shell' };

const PROFILE_TMUX_SESSION = 'tensorside';

export function getProfileLaunch(profile: ServerProfile | undefined): PaneLaunch {
  if (profile?.startupMode === 'tmux')
    return { kind: 'tmux', sessionName: PROFILE_TMUX_SESSION, createsSession: true };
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

/** The pane continues as a login shell after a detach, or when tmux fails. */
function formatTmuxScript(sessionName: string, createsSession: boolean): string {
  const tmuxArguments = createsSession
    ? `new-session -A -s ${quoteTmuxArgument(sessionName)}`
    : `attach-session -t ${quoteTmuxArgument(`=${sessionName}`)}`;
  return [
    // -u: an SSH session often has no locale, and tmux would then replace non-ASCII text.
    `if command -v tmux >/dev/null; then tmux -u ${tmuxArguments}`,
    `else echo 'tmux: tool not found on server'; fi`,
    'exec "${SHELL:-sh}" -l',
  ].join('\n');
}

/** Undefined requests the login shell. */
export function getLaunchCommand(launch: PaneLaunch): string | undefined {
  if (launch.kind === 'shell') return undefined;
  return wrapPosixScript(
    launch.kind === 'script'
      ? launch.script
      : formatTmuxScript(launch.sessionName, launch.createsSession),
  );
}
