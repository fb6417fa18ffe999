import type { ErrorOverrides, ErrorTexts } from './errorText';

export const FORWARD_ERROR_TEXTS = {
  localPortInUse: {
    title: 'Port in use',
    message: 'This port is already in use on this device. Choose another port.',
  },
  localPortDenied: {
    title: 'Port not allowed',
    message: 'This device does not let apps use this port. Choose one above 1023.',
  },
  listenFailed: {
    title: 'Port not opened',
    message: 'This device could not open the port. Try again.',
  },
  remotePortInUse: {
    title: 'Port in use',
    message: 'This port is already in use on the server. The app keeps trying.',
  },
  remotePortDenied: {
    title: 'Port not allowed',
    message: 'Only root can open ports below 1024 on the server. Choose a higher port.',
  },
  remotePortPublic: {
    title: 'Port was public',
    message:
      'The server opened this port to its whole network (GatewayPorts yes), so the app closed it. Set GatewayPorts to no or clientspecified.',
  },
  deviceTargetRefused: {
    title: 'Not answering',
    message: 'This device could not connect to the target. Check that it is running.',
  },
  socksRequestInvalid: {
    title: 'Not a SOCKS5 request',
    message: 'An app sent a request that is not a SOCKS5 connection without a password.',
  },
  streamEnded: {
    title: 'Connection closed',
    message: 'The other side closed the connection early.',
  },
} satisfies ErrorTexts;

export const FORWARD_ERROR_OVERRIDES = {
  targetRefused: {
    message: 'The target refused the connection. Check that it is running on that port.',
  },
} satisfies ErrorOverrides;
