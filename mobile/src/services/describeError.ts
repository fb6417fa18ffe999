import { getErrorCode } from '../types/errors';

const SHARED_MESSAGES: Record<string, string> = {
  timeout: 'The server did not answer in time.',
  connectionLost: 'The server is not connected.',
  sessionLimit:
    'The server allows no more sessions on this connection (MaxSessions). Close a terminal pane and try again.',
  forwardingProhibited: 'The server does not allow port forwarding (AllowTcpForwarding).',
  targetRefused: 'Nothing accepted the connection at that address on the server.',
  requestRefused: 'The server refused the request.',
  outputLimit: 'The server sent more output than the app can read.',
  storageFailed: 'Could not save on this device. Check that it has free space, then try again.',
  screenLockMissing:
    'This needs a screen lock. Set a passcode in the device settings, then try again.',
  keyDerivationFailed: 'The key could not be unlocked. Try again.',
  keyDamaged: 'This key is damaged or incomplete. Copy it again from its source.',
  keychainFailed: 'Could not use the keychain. Unlock the device and try again.',
};

/** Text for the user. `featureMessages` adds or overrides messages by error code. */
export function describeError(
  error: unknown,
  featureMessages: Record<string, string> = {},
): string {
  const code = getErrorCode(error) ?? '';
  const cause = error instanceof Error ? error.message : String(error);
  return featureMessages[code] ?? SHARED_MESSAGES[code] ?? `Something went wrong: ${cause}`;
}
