import type { ForwardKind, PortForward } from '../../types/portForward';

export const FORWARD_KIND_LABELS: Record<ForwardKind, string> = {
  local: 'Local',
  remote: 'Remote',
  socks: 'SOCKS5',
};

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
