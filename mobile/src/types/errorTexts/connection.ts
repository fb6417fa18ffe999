import type { ErrorOverrides, ErrorTexts } from './errorText';

export const CONNECTION_ERROR_TEXTS = {
  dnsFailure: {
    title: 'Host not found',
    message: ({ host = 'the server' }) =>
      `No address was found for ${host}. Check its spelling, and your VPN if it is a private name.`,
  },
  connectionRefused: {
    title: 'Connection refused',
    message: ({ address = 'The server' }) =>
      `${address} is reachable, but nothing accepts connections on that port. Check the port and that SSH is running.`,
  },
  hostUnreachable: {
    title: 'Server unreachable',
    message: ({ address = 'the server' }) =>
      `There is no route to ${address}. Check your network and VPN, and that the app may use the local network.`,
  },
  handshakeFailed: {
    title: 'Could not start SSH',
    message: ({ address = 'The server', cause }) =>
      `${address} did not agree on a secure connection. Check that this is its SSH port. (${cause})`,
  },
  authenticationFailed: {
    title: 'Sign-in rejected',
    message: ({ username = 'this account' }) =>
      `The server did not accept the login for ${username}. Check the username and password.`,
  },
  passwordNotAccepted: {
    title: 'This server needs a key',
    message: 'It does not accept passwords. Choose a key that it already knows.',
  },
  keyRejected: {
    title: 'Key rejected',
    message: ({ username = 'this account' }) =>
      `The server did not accept this key for ${username}. It needs to be installed there, or to have a certificate.`,
  },
  certificateExpired: {
    title: 'Certificate expired',
    message: 'The certificate of this key has expired. Get a new one and replace it here.',
  },
  certificateRejected: {
    title: 'Certificate rejected',
    message: ({ username = 'this account' }) =>
      `The server accepted neither the certificate nor its key for ${username}. Check that it is valid now, names that account, and comes from an authority that this server trusts.`,
  },
  hostKeyMismatch: {
    title: 'Host key changed',
    message:
      'The connection is blocked, and nothing was sent. Connect again to compare the fingerprints.',
  },
  offline: { title: 'You are offline', message: 'This device lost its network connection.' },
  interactionRequired: { title: 'Disconnected', message: 'Reconnect to sign in again.' },
  jumpHostMissing: {
    title: 'Jump host missing',
    message: 'Its jump host was deleted. Edit the server to choose another.',
  },
  jumpHostCycle: {
    title: 'Jump hosts form a loop',
    message: 'Edit the server to choose another jump host.',
  },
} satisfies ErrorTexts;

export const CONNECTION_ERROR_OVERRIDES = {
  timeout: {
    title: 'No answer from the server',
    message: ({ address = 'The server' }) =>
      `${address} did not answer in time. Check that it is on and that no firewall is in the way.`,
  },
  keyMissing: {
    title: 'Key not on this device',
    message: 'Import the key from your computer, or create a new one and install it.',
  },
  connectionLost: { title: 'Connection lost', message: 'The connection to the server closed.' },
  forwardingProhibited: {
    title: 'Jump host refused',
    message: ({ address = 'the server' }) =>
      `The jump host does not allow forwarding to ${address} (AllowTcpForwarding).`,
  },
  targetRefused: {
    title: 'Server unreachable',
    message: ({ address = 'the server' }) =>
      `The jump host could not reach ${address}. Check the address as the jump host sees it.`,
  },
  unknown: { title: 'Could not connect' },
} satisfies ErrorOverrides;
