import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';

import type { SocketOpener } from '../mobile/src/platform/ssh/createSshTransport';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export const openNodeSocket: SocketOpener = async (host, port, timeoutMs) => {
  const socket = net.connect({ host, port, noDelay: true });
  const timer = setTimeout(
    () => socket.destroy(new Error(`Connect timed out: timeoutMs=${timeoutMs}`)),
    timeoutMs,
  );
  await once(socket, 'connect').finally(() => clearTimeout(timer));
  return socket;
};

/** Resolves with the bound port. Port 0 picks a free one. */
export async function listenOnLoopback(server: net.Server, port = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function findFreePort(): Promise<number> {
  const server = net.createServer();
  const port = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return port;
}
