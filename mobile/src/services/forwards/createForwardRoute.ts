import { CodedError, getErrorCode } from '../../types/errors';
import type { PortForward } from '../../types/portForward';
import type { RemoteListener, SshConnection } from '../../types/ssh';
import type { ByteStream } from '../../types/stream';
import type { TcpSockets } from '../../types/forwardAdapters';
import { isLoopbackHost } from '../discovery/links';
import { negotiateSocks } from './negotiateSocks';
import type { TunnelRoute } from './Tunnel';

const FIRST_UNPRIVILEGED_PORT = 1024;

export interface RouteDependencies {
  tcpSockets: TcpSockets;
  /** The addresses at which the server listens on `port`. Empty when it cannot tell. */
  readBoundAddresses(port: number): Promise<string[]>;
}

/** SSH gives no reason for a refusal. A server that grants port 0 does allow forwarding. */
async function diagnoseRefusal(connection: SshConnection, port: number): Promise<CodedError> {
  const message = `tcpip-forward request was refused: port=${port}`;
  try {
    (await connection.listenRemote(0, (stream) => stream.close())).close();
  } catch {
    return new CodedError('forwardingProhibited', message);
  }
  const isPrivileged = port < FIRST_UNPRIVILEGED_PORT;
  return new CodedError(isPrivileged ? 'remotePortDenied' : 'remotePortInUse', message);
}

/** With `GatewayPorts yes`, sshd ignores the loopback address and binds every interface. */
async function listenOnServerLoopback(
  connection: SshConnection,
  port: number,
  onConnection: (stream: ByteStream) => void,
  { readBoundAddresses }: RouteDependencies,
): Promise<RemoteListener> {
  let isVerified = false;
  const listener = await connection
    .listenRemote(port, (stream) => (isVerified ? onConnection(stream) : stream.close()))
    .catch(async (error: unknown) => {
      throw getErrorCode(error) === 'requestRefused'
        ? await diagnoseRefusal(connection, port)
        : error;
    });
  const addresses = await readBoundAddresses(port);
  isVerified = addresses.length === 0 || addresses.some(isLoopbackHost);
  if (isVerified) return listener;
  listener.close();
  throw new CodedError('remotePortPublic', `Not on loopback: port=${port} addresses=${addresses}`);
}

export function createForwardRoute(
  forward: PortForward,
  connection: SshConnection,
  dependencies: RouteDependencies,
): TunnelRoute {
  const { tcpSockets } = dependencies;
  if (forward.kind === 'remote') {
    return {
      listen: (onConnection) =>
        listenOnServerLoopback(connection, forward.bindPort, onConnection, dependencies),
      openTarget: () =>
        tcpSockets.connect(forward.targetHost, forward.targetPort).catch((error: unknown) => {
          throw new CodedError('deviceTargetRefused', `TCP connect failed: cause=${error}`);
        }),
    };
  }
  return {
    listen: (onConnection) => tcpSockets.listen(forward.bindPort, onConnection),
    openTarget: (client) =>
      forward.kind === 'socks'
        ? negotiateSocks(client, connection)
        : connection.openTcp(forward.targetHost, forward.targetPort),
  };
}
