import net from 'node:net';

import { wrapDuplex } from '../mobile/src/platform/ssh/wrapDuplex';
import { convertListenError } from '../mobile/src/platform/forwards/convertListenError';
import { SSH_TIMEOUT_MS } from '../mobile/src/types/ssh';
import type { TcpSockets } from '../mobile/src/types/forwardAdapters';
import { listenOnLoopback, openNodeSocket } from './network';

/** The device's TCP stack on `node:net`. Everything it opened closes when `signal` aborts. */
export function createNodeTcpSockets(signal?: AbortSignal): TcpSockets {
  function wrapSocket(socket: net.Socket) {
    const destroySocket = () => socket.destroy();
    signal?.addEventListener('abort', destroySocket);
    socket.once('close', () => signal?.removeEventListener('abort', destroySocket));
    socket.allowHalfOpen = true;
    // Node emits 'end' of an empty stream even before the preview has called `listen`.
    socket.once('end', () => socket.listenerCount('data') === 0 && socket.destroy());
    return wrapDuplex(socket);
  }

  return {
    async listen(port, onConnection) {
      const server = net.createServer({ noDelay: true }, (socket) =>
        onConnection(wrapSocket(socket)),
      );
      signal?.addEventListener('abort', () => server.close());
      await listenOnLoopback(server, port).catch((error: Error) => {
        throw convertListenError(error, port);
      });
      return { port, close: () => void server.close() };
    },
    connect: async (host, port) =>
      wrapSocket((await openNodeSocket(host, port, SSH_TIMEOUT_MS)) as net.Socket),
  };
}
