import net from 'node:net';

import type { Connection, ServerChannel } from 'ssh2';

import { listenOnLoopback, LOOPBACK_ADDRESS } from '../network';

const LOOPBACK_NAMES = new Set([LOOPBACK_ADDRESS, 'localhost', '::1']);
// The compute nodes of the simulated cluster are this machine too.
const NODE_NAME_PATTERN = /^gpu\d\d$/;

function joinStreams(socket: net.Socket, channel: ServerChannel): void {
  socket.pipe(channel).pipe(socket);
  socket.on('error', () => channel.close());
  channel.on('close', () => socket.destroySoon());
}

/** Serves local and remote forwards. The demo server reaches only this machine's loopback. */
export function handleForwards(connection: Connection): void {
  const listeners = new Map<number, net.Server>();

  connection.on('tcpip', (accept, reject, { destIP, destPort }) => {
    const host = NODE_NAME_PATTERN.test(destIP) ? LOOPBACK_ADDRESS : destIP;
    if (!LOOPBACK_NAMES.has(host)) {
      reject();
      return;
    }
    const socket = net.connect({
      host,
      port: destPort,
      noDelay: true,
      allowHalfOpen: true,
    });
    socket
      .once('error', reject)
      .once('connect', () => joinStreams(socket.off('error', reject), accept()));
  });

  connection.on('request', (accept, reject, name, { bindAddr, bindPort }) => {
    if (name !== 'tcpip-forward') {
      listeners.get(bindPort)?.close();
      listeners.delete(bindPort);
      accept?.();
      return;
    }
    const listener = net.createServer({ allowHalfOpen: true }, (socket) => {
      connection.forwardOut(
        bindAddr,
        socket.localPort ?? 0,
        LOOPBACK_ADDRESS,
        socket.remotePort ?? 0,
        (error, channel) => {
          if (error) socket.destroy();
          else joinStreams(socket, channel);
        },
      );
    });
    listenOnLoopback(listener, bindPort).then(
      (port) => {
        listeners.set(port, listener);
        accept?.(port);
      },
      () => reject?.(),
    );
  });

  connection.on('close', () => listeners.forEach((listener) => listener.close()));
}
