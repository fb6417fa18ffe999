import TcpSocket from 'react-native-tcp-socket';
import type { Duplex } from 'stream';

import { NativeSocketDuplex } from './NativeSocketDuplex';

export function wrapNativeSocket(socket: TcpSocket.Socket): Duplex {
  // readable-stream implements Node's Duplex, but the two type declarations differ.
  return new NativeSocketDuplex(socket) as unknown as Duplex;
}

export function openNativeSocket(host: string, port: number, timeoutMs: number): Promise<Duplex> {
  return new Promise((resolve, reject) => {
    const socket = TcpSocket.createConnection({ host, port, connectTimeout: timeoutMs }, () =>
      resolve(duplex),
    );
    // Android starts reading before it emits 'connect', so the SSH banner can arrive first.
    const duplex = wrapNativeSocket(socket);
    duplex.on('error', reject);
  });
}
