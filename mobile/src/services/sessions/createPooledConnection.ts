import type { SshConnection, TransportConnection } from '../../types/ssh';
import type { ByteStream } from '../../types/stream';
import type { SessionChannelPool } from './SessionChannelPool';

/** Exposes an authenticated connection to features, with every session channel behind `pool`. */
export function createPooledConnection(
  connection: TransportConnection,
  pool: SessionChannelPool,
  createAgent: () => ((stream: ByteStream) => void) | null = () => null,
): SshConnection {
  const forwardedStreams = new Set<ByteStream>();
  let isAgentForwarded = false;

  function forwardGrantedAgent(): boolean {
    const agent = isAgentForwarded ? null : createAgent();
    if (agent) connection.forwardAgent(agent);
    return (isAgentForwarded ||= agent !== null);
  }

  function trackStream(stream: ByteStream): ByteStream {
    return {
      ...stream,
      listen(listener) {
        forwardedStreams.add(stream);
        stream.listen({
          onData: (data) => listener.onData(data),
          onEnd: () => listener.onEnd?.(),
          onClose(exitCode) {
            forwardedStreams.delete(stream);
            listener.onClose(exitCode);
          },
        });
      },
    };
  }

  return {
    forwardGrantedAgent,
    openShell: (size, command, { signal } = {}) =>
      pool.openChannel(() => connection.openShell(size, command), { priority: 'terminal', signal }),
    openTerminalExec: (command, { signal } = {}) =>
      pool.openChannel(() => connection.openTerminalExec(command), {
        priority: 'terminal',
        signal,
      }),
    openExec: (command, { priority = 'interactive', signal } = {}) =>
      pool.openChannel(() => connection.openExec(command), { priority, signal }),
    openSftp: () => pool.openChannel(() => connection.openSftp(), { priority: 'interactive' }),
    hasFreeChannel: () => pool.hasFreeSlot(),
    hasForwardedStreams: () => forwardedStreams.size > 0,
    openTcp: async (host, port) => trackStream(await connection.openTcp(host, port)),
    listenRemote: (port, onConnection) =>
      connection.listenRemote(port, (stream) => onConnection(trackStream(stream))),
    ping: () => connection.ping(),
  };
}
