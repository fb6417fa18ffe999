import type { ForwardKind, PortForward } from '../../types/portForward';
import { formatHostAndPort } from '../profiles/formatAddress';

export const FORWARD_KIND_LABELS: Record<ForwardKind, string> = {
  local: 'Local',
  remote: 'Remote',
  socks: 'SOCKS5',
};

/** Both ends of a forward, in the direction of its connections. */
export function describeForwardEnds(forward: PortForward) {
  const [listenSide, targetSide] =
    forward.kind === 'remote' ? ['Server', 'Device'] : ['Device', 'Server'];
  return {
    listenSide,
    listenAddress: formatHostAndPort({ host: '127.0.0.1', port: forward.bindPort }),
    targetSide,
    targetAddress:
      forward.kind === 'socks'
        ? 'any address'
        : formatHostAndPort({ host: forward.targetHost, port: forward.targetPort }),
  };
}
