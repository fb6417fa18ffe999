import type { ForwardKind, PortForward } from '../../types/portForward';
import { describeError } from '../describeError';

export const FORWARD_KIND_LABELS: Record<ForwardKind, string> = {
  local: 'Local',
  remote: 'Remote',
  socks: 'SOCKS5',
};

const FORWARD_MESSAGES = {
  localPortInUse: 'This port is already in use on this device. Choose another port.',
  localPortDenied: 'This device does not let apps use this port. Choose one above 1023.',
  listenFailed: 'This device could not open the port. Try again.',
  remotePortInUse: 'This port is already in use on the server. The app keeps trying.',
  remotePortDenied: 'Only root can open ports below 1024 on the server. Choose a higher port.',
  remotePortPublic:
    'The server opened this port to its whole network (GatewayPorts yes), so the app closed it. Set GatewayPorts to no or clientspecified.',
  targetRefused: 'The target refused the connection. Check that it is running on that port.',
  deviceTargetRefused: 'This device could not connect to the target. Check that it is running.',
  socksRequestInvalid: 'An app sent a request that is not a SOCKS5 connection without a password.',
};

export function describeForwardError(error: unknown): string {
  return describeError(error, FORWARD_MESSAGES);
}

export function formatEndpoint(host: string, port: number): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

/** Both ends of a forward, in the direction of its connections. */
export function describeForwardEnds(forward: PortForward) {
  const [listenSide, targetSide] =
    forward.kind === 'remote' ? ['Server', 'Device'] : ['Device', 'Server'];
  return {
    listenSide,
    listenAddress: formatEndpoint('127.0.0.1', forward.bindPort),
    targetSide,
    targetAddress:
      forward.kind === 'socks'
        ? 'any address'
        : formatEndpoint(forward.targetHost, forward.targetPort),
  };
}
