import type { SshConnection, TransportConnection } from '../../types/ssh';
import type { SessionChannelPool } from './SessionChannelPool';

/** Exposes an authenticated connection to features, with every session channel behind `pool`. */
export function createPooledConnection(
  connection: TransportConnection,
  pool: SessionChannelPool,
): SshConnection {
  return {
    openShell: (size, command, { signal } = {}) =>
      pool.openChannel(() => connection.openShell(size, command), { priority: 'terminal', signal }),
    openExec: (command, { priority = 'interactive', signal } = {}) =>
      pool.openChannel(() => connection.openExec(command), { priority, signal }),
    openSftp: () => pool.openChannel(() => connection.openSftp(), { priority: 'interactive' }),
    hasFreeChannel: () => pool.hasFreeSlot(),
    openTcp: (host, port) => connection.openTcp(host, port),
    listenRemote: (port, onConnection) => connection.listenRemote(port, onConnection),
  };
}
