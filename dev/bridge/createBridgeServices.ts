import { sshKeyCodec } from '../../mobile/src/platform/keys/sshKeyCodec';
import { createSshTransport } from '../../mobile/src/platform/ssh/createSshTransport';
import { createNodeTcpSockets } from '../createNodeTcpSockets';
import { openNodeSocket } from '../network';
import type { BridgeServices } from './bridgeServices';

/** The services of one preview page. `signal` aborts when that page goes away. */
export function createBridgeServices(signal: AbortSignal): BridgeServices {
  return {
    keyCodec: sshKeyCodec,
    tcpSockets: createNodeTcpSockets(signal),
    sshTransport: createSshTransport(async (host, port, timeoutMs) => {
      const socket = await openNodeSocket(host, port, timeoutMs);
      signal.addEventListener('abort', () => socket.destroy());
      return socket;
    }),
  };
}
