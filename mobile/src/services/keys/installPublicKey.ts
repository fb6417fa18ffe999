import { CodedError } from '../../types/errors';
import type { ServerProfile } from '../../types/profile';
import type { SshConnection } from '../../types/ssh';
import type { SshKey } from '../../types/sshKey';
import { resolveJumpChain } from '../profiles/resolveJumpChain';
import type { ConnectionDependencies } from '../sessions/connectionTypes';
import { KeyRejectedError } from '../sessions/KeyRejectedError';
import {
  ConnectionError,
  openConnection,
  type EstablishedConnection,
} from '../sessions/openConnection';
import { quoteShellArgument } from '../shell/quoteShellArgument';
import { runScript } from '../shell/runScript';

export type InstallStep = 'signingIn' | 'installing' | 'verifying';

interface InstallOptions {
  /** The profile's open connection, which saves a sign-in. */
  connection: SshConnection | null;
  /** False when the profile's own key is not on this device. */
  isProfileKeyAvailable: boolean;
  signal: AbortSignal;
  onStep(step: InstallStep): void;
}

function createInstallScript(publicKey: string): string {
  const keyBlob = publicKey.split(' ')[1] ?? '';
  // restorecon gives new files the SELinux label that sshd may read.
  return String.raw`umask 077
cd && mkdir -p .ssh && chmod 700 .ssh || exit 1
file=.ssh/authorized_keys
touch "$file" && chmod 600 "$file" || exit 1
if grep -v '^[[:space:]]*#' "$file" | grep -qF -e ${quoteShellArgument(keyBlob)}; then exit 0; fi
if [ -n "$(tail -c 1 "$file")" ]; then echo >>"$file" || exit 1; fi
printf '%s\n' ${quoteShellArgument(publicKey)} >>"$file" || exit 1
PATH="$PATH:/usr/sbin:/sbin" restorecon -F .ssh "$file" 2>/dev/null
exit 0`;
}

/** Adds `publicKey` to ~/.ssh/authorized_keys unless it is there. */
export async function appendAuthorizedKey(
  connection: SshConnection,
  publicKey: string,
  signal?: AbortSignal,
): Promise<void> {
  const { exitCode, stderr } = await runScript(connection, createInstallScript(publicKey), {
    signal,
  });
  if (exitCode !== 0) {
    throw new CodedError(
      'keyInstallFailed',
      `Script failed: exitCode=${exitCode} stderr=${stderr}`,
    );
  }
}

async function runOnNewConnection<Result>(
  dependencies: ConnectionDependencies,
  profile: ServerProfile,
  signal: AbortSignal,
  action: (established: EstablishedConnection) => Result | Promise<Result>,
): Promise<Result> {
  const abortController = new AbortController();
  const closeConnection = () => abortController.abort();
  signal.addEventListener('abort', closeConnection);
  if (signal.aborted) closeConnection();
  try {
    const options = { signal: abortController.signal, isInteractive: true };
    return await action(await openConnection(dependencies, profile, options));
  } finally {
    signal.removeEventListener('abort', closeConnection);
    closeConnection();
  }
}

/** Checks the owner once, before anything is written. Connections through the result skip the check. */
async function authorizeInstallation(
  dependencies: ConnectionDependencies,
  profile: ServerProfile,
  keyProfile: ServerProfile,
  signal: AbortSignal,
): Promise<ConnectionDependencies> {
  const { keyProvider, getProfiles } = dependencies;
  const hops = [...resolveJumpChain(profile, getProfiles()), keyProfile];
  await keyProvider.authorizeChain(hops, { signal, requireUser: () => {} });
  return { ...dependencies, keyProvider: { ...keyProvider, authorizeChain: async () => {} } };
}

/** Installs `key` on the server of `profile`, and resolves once a new connection has signed in with it. */
export async function installPublicKey(
  connectionDependencies: ConnectionDependencies,
  profile: ServerProfile,
  key: SshKey,
  { connection, isProfileKeyAvailable, signal, onStep }: InstallOptions,
): Promise<void> {
  const keyProfile: ServerProfile = { ...profile, authType: 'key', keyId: key.id };
  const dependencies = await authorizeInstallation(
    connectionDependencies,
    profile,
    keyProfile,
    signal,
  );
  const checkKeyAccepted = () => {
    onStep('verifying');
    return runOnNewConnection(
      dependencies,
      keyProfile,
      signal,
      (result) => result.isKeyAccepted,
    ).catch((error: unknown) => {
      const isRejected =
        error instanceof ConnectionError && error.cause instanceof KeyRejectedError;
      if (isRejected && error.hop.id === profile.id) return false;
      throw error;
    });
  };
  const appendKey = (target: SshConnection) => {
    onStep('installing');
    return appendAuthorizedKey(target, key.publicKey, signal);
  };

  const isProfileKey = profile.authType === 'key' && profile.keyId === key.id;
  if (isProfileKey && (await checkKeyAccepted())) return;
  if (connection) {
    await appendKey(connection);
  } else {
    onStep('signingIn');
    const needsPassword = isProfileKey || !isProfileKeyAvailable;
    const login: ServerProfile = needsPassword ? { ...profile, authType: 'password' } : profile;
    await runOnNewConnection(dependencies, login, signal, (result) => appendKey(result.connection));
  }
  if (!(await checkKeyAccepted())) {
    throw new CodedError('keyNotAccepted', `Installed key was rejected: keyId=${key.id}`);
  }
}
