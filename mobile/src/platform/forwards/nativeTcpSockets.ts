import TcpSocket from 'react-native-tcp-socket';

import { SSH_TIMEOUT_MS } from '../../types/ssh';
import { LOOPBACK_ADDRESS, type TcpSockets } from '../../types/forwardAdapters';
import { wrapDuplex } from '../ssh/wrapDuplex';
import { openNativeSocket, wrapNativeSocket } from '../tcp/openNativeSocket';
import { convertListenError } from './convertListenError';

export const nativeTcpSockets: TcpSockets = {
  listen: (port, onConnection) =>
    new Promise((resolve, reject) => {
      const server = TcpSocket.createServer((socket) =>
        onConnection(wrapDuplex(wrapNativeSocket(socket))),
      );
      server.on('error', (error) => reject(convertListenError(error, port)));
      // On Android, closing a server twice crashes the app. The library closes it on an error.
      const closeServer = () => {
        if (server.listening) server.close();
      };
      // Without `host` the library binds to 0.0.0.0.
      server.listen({ port, host: LOOPBACK_ADDRESS }, () => resolve({ port, close: closeServer }));
    }),
  connect: async (host, port) => wrapDuplex(await openNativeSocket(host, port, SSH_TIMEOUT_MS)),
};
