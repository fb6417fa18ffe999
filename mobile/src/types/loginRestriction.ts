const RESTRICTION_PATTERNS = [
  // sshd and PAM accept an expired password, then refuse everything that has no terminal.
  [
    /password has expired|Password change required|required to change your password/i,
    'passwordExpired',
  ],
  // A gateway such as RunPod's ssh.runpod.io.
  [/\bPTY\b/, 'terminalOnly'],
] as const;

/** Why a server accepts the login but runs no command, from what it printed instead. */
export function findLoginRestriction(output: string) {
  return RESTRICTION_PATTERNS.find(([pattern]) => pattern.test(output))?.[1];
}
