import TcpSocket from 'react-native-tcp-socket';

import { getErrorCode } from '../../types/errors';
import { SSH_TIMEOUT_MS } from '../../types/ssh';
import { LOOPBACK_ADDRESS, type TcpSockets } from '../../types/forwardAdapters';
import { wrapDuplex } from '../ssh/wrapDuplex';
import { openNativeSocket, wrapNativeSocket } from '../tcp/openNativeSocket';
import { convertListenError } from './convertListenError';

// Android closes a server on one thread and listens on another, so a listen can overtake a close.
const CLOSE_TIMEOUT_MS = 1000;
const RETRY_DELAY_MS = 25;

const closeTimesByPort = new Map<number, number>();

const listenOnce: TcpSockets['listen'] = (port, onConnection) =>
  new Promise((resolve, reject) => {
    const server = TcpSocket.createServer((socket) =>
      onConnection(wrapDuplex(wrapNativeSocket(socket))),
    );
    server.on('error', (error) => reject(convertListenError(error, port)));
    // On Android, closing a server twice crashes the app. The library closes it on an error.
    const closeServer = () => {
      closeTimesByPort.set(port, performance.now());
      if (server.listening) server.close();
    };
    // Without `host` the library binds to 0.0.0.0.
    server.listen({ port, host: LOOPBACK_ADDRESS }, () => resolve({ port, close: closeServer }));
  });

export const nativeTcpSockets: TcpSockets = {
  async listen(port, onConnection) {
    for (;;) {
      try {
        return await listenOnce(port, onConnection);
      } catch (error) {
        const isClosing =
          performance.now() - (closeTimesByPort.get(port) ?? -Infinity) < CLOSE_TIMEOUT_MS;
        if (!isClosing || getErrorCode(error) !== 'localPortInUse') throw error;
        await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
      }
    }
  },
  connect: async (host, port) => wrapDuplex(await openNativeSocket(host, port, SSH_TIMEOUT_MS)),
};
