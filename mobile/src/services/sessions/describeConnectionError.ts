import { describeError } from '../describeError';
import { formatHostAndPort } from '../profiles/formatAddress';
import type { ConnectionError } from './openConnection';

export interface ErrorDescription {
  title: string;
  message: string;
}

/** The title and next step for a failed connection to the profile with `profileId`. */
export function describeConnectionError(
  error: ConnectionError,
  profileId: string,
): ErrorDescription {
  const { hop } = error;
  const address = formatHostAndPort(hop);
  const descriptions: Record<string, [title: string, message: string]> = {
    dnsFailure: [
      'Host not found',
      `No address was found for ${hop.host}. Check its spelling, and your VPN if it is a private name.`,
    ],
    connectionRefused: [
      'Connection refused',
      `${address} is reachable, but nothing accepts connections on that port. Check the port and that SSH is running.`,
    ],
    hostUnreachable: [
      'Server unreachable',
      `There is no route to ${address}. Check your network and VPN, and that the app may use the local network.`,
    ],
    timeout: [
      'No answer from the server',
      `${address} did not answer in time. Check that it is on and that no firewall is in the way.`,
    ],
    handshakeFailed: [
      'Could not start SSH',
      `${address} did not agree on a secure connection. Check that this is its SSH port. (${error.message})`,
    ],
    authenticationFailed: [
      'Sign-in rejected',
      `The server did not accept the login for ${hop.username}. Check the username and password.`,
    ],
    passwordNotAccepted: [
      'This server needs a key',
      'It does not accept passwords. Choose a key that it already knows.',
    ],
    keyRejected: [
      'Key rejected',
      `The server did not accept this key for ${hop.username}. Install it there, or choose another.`,
    ],
    keyMissing: [
      'Key not on this device',
      'Import the key from your computer, or create a new one and install it.',
    ],
    biometricsFailed: [
      'Not unlocked',
      'This server is protected. Confirm that it is you to connect.',
    ],
    hostKeyMismatch: [
      'Host key changed',
      'The connection is blocked, and nothing was sent. Connect again to compare the fingerprints.',
    ],
    connectionLost: ['Connection lost', 'The connection to the server closed.'],
    offline: ['You are offline', 'This device lost its network connection.'],
    interactionRequired: ['Disconnected', 'Reconnect to sign in again.'],
    forwardingProhibited: [
      'Jump host refused',
      `The jump host does not allow forwarding to ${address} (AllowTcpForwarding).`,
    ],
    targetRefused: [
      'Server unreachable',
      `The jump host could not reach ${address}. Check the address as the jump host sees it.`,
    ],
    jumpHostMissing: [
      'Jump host missing',
      'Its jump host was deleted. Edit the server to choose another.',
    ],
    jumpHostCycle: ['Jump hosts form a loop', 'Edit the server to choose another jump host.'],
  };
  const [title, message] = descriptions[error.code] ?? ['Could not connect', describeError(error)];
  return {
    title,
    message: hop.id === profileId ? message : `At jump host ${hop.name}: ${message}`,
  };
}
