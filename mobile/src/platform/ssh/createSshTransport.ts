import type { Duplex } from 'stream';

import { SSH_TIMEOUT_MS, type SshTarget, type SshTransport } from '../../types/ssh';
import { listenOnServer, openExecChannel, openShellChannel, openTcpChannel } from './channels';
import { openSftpClient } from './openSftpClient';
import { Ssh2Connection } from './Ssh2Connection';
import { convertSocketError, createSshError } from './sshErrors';
import { wrapDuplex } from './wrapDuplex';

/** Resolves with a connected TCP socket, or rejects after at most `timeoutMs`. */
export type SocketOpener = (host: string, port: number, timeoutMs: number) => Promise<Duplex>;

export function createSshTransport(
  openSocket: SocketOpener,
  timeoutMs: number = SSH_TIMEOUT_MS,
): SshTransport {
  const connections = new Map<string, Ssh2Connection>();
  let connectionCount = 0;

  async function openTargetSocket({ host, port, jumpConnectionId }: SshTarget): Promise<Duplex> {
    if (jumpConnectionId === undefined) {
      return openSocket(host, port, timeoutMs).catch((error: Error) => {
        throw convertSocketError(error);
      });
    }
    const jumpConnection = connections.get(jumpConnectionId);
    if (!jumpConnection) {
      throw createSshError('connectionLost', `Jump connection is closed: id=${jumpConnectionId}`);
    }
    return openTcpChannel(jumpConnection.client, jumpConnection.requests, host, port);
  }

  return {
    async createConnection(target, listener) {
      connectionCount += 1;
      const id = String(connectionCount);
      const onClose = (error: Error) => {
        connections.delete(id);
        listener.onClose(error);
      };
      const connection = new Ssh2Connection(target, { ...listener, onClose }, timeoutMs);
      connections.set(id, connection);

      const { client, requests } = connection;
      return {
        id,
        readHostKey: () => connection.readHostKey(() => openTargetSocket(target)),
        authenticate: (authenticator) => connection.authenticate(authenticator),
        forwardAgent: (onConnection) =>
          void client.on('agent connection', (channel) => onConnection(wrapDuplex(channel))),
        openShell: (size, command) => openShellChannel(client, requests, size, command),
        openExec: (command) => openExecChannel(client, requests, command),
        openTerminalExec: (command) =>
          openExecChannel(client, requests, command, { isTerminal: true }),
        openTcp: async (host, port) =>
          wrapDuplex(await openTcpChannel(client, requests, host, port)),
        listenRemote: (port, onConnection) => listenOnServer(client, requests, port, onConnection),
        openSftp: () => openSftpClient(client, requests),
        ping: () => connection.ping(),
        checkLink: (intervalMs) => connection.checkLink(intervalMs),
        close: () => connection.close(createSshError('connectionLost', 'Closed by the client')),
      };
    },
  };
}
