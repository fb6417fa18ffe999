import type { Client, ClientChannel, TcpConnectionDetails } from 'ssh2';

import type { RemoteListener, ShellChannel, TerminalSize } from '../../types/ssh';
import type { ByteStream } from '../../types/stream';
import type { RequestTracker } from './RequestTracker';
import { convertForwardError, convertSessionError, createSshError } from './sshErrors';
import { wrapDuplex } from './wrapDuplex';

const LOOPBACK_ADDRESS = '127.0.0.1';

function closeChannel(channel: ClientChannel): void {
  wrapDuplex(channel).close();
}

export async function openShellChannel(
  client: Client,
  requests: RequestTracker,
  size: TerminalSize,
  command: string | undefined,
): Promise<ShellChannel> {
  const pty = { term: 'xterm-256color', cols: size.columns, rows: size.rows };
  const channel = await requests.sendRequest<ClientChannel>({
    description: 'Shell request',
    send: (callback) =>
      command === undefined ? client.shell(pty, callback) : client.exec(command, { pty }, callback),
    convertError: convertSessionError,
    disposeValue: closeChannel,
  });
  return {
    ...wrapDuplex(channel),
    resize: ({ columns, rows }) => void channel.setWindow(rows, columns, 0, 0),
  };
}

export function openExecChannel(
  client: Client,
  requests: RequestTracker,
  command: string,
): Promise<ByteStream> {
  // Wrapped inside the callback: a short command can close before a promise continuation runs.
  return requests.sendRequest<ByteStream>({
    description: 'Exec request',
    send: (callback) =>
      client.exec(command, (error, channel) => callback(error, channel && wrapDuplex(channel))),
    convertError: convertSessionError,
    disposeValue: (stream) => stream.close(),
  });
}

export function openTcpChannel(
  client: Client,
  requests: RequestTracker,
  host: string,
  port: number,
): Promise<ClientChannel> {
  return requests.sendRequest<ClientChannel>({
    description: `direct-tcpip request to ${host}:${port}`,
    send: (callback) => client.forwardOut(LOOPBACK_ADDRESS, 0, host, port, callback),
    convertError: convertForwardError,
    disposeValue: closeChannel,
  });
}

export async function listenOnServer(
  client: Client,
  requests: RequestTracker,
  port: number,
  onConnection: (stream: ByteStream) => void,
): Promise<RemoteListener> {
  const cancelForward = (boundPort: number) =>
    requests
      .sendRequest<void>({
        description: `cancel-tcpip-forward request for port ${boundPort}`,
        send: (callback) =>
          client.unforwardIn(LOOPBACK_ADDRESS, boundPort, (error) => callback(error ?? undefined)),
        convertError: convertSessionError,
        disposeValue: () => {},
      })
      // The server also releases the port when the connection closes.
      .catch(() => {});

  const boundPort = await requests.sendRequest<number>({
    description: `tcpip-forward request for port ${port}`,
    send: (callback) => client.forwardIn(LOOPBACK_ADDRESS, port, callback),
    convertError: (error) => createSshError('requestRefused', error.message),
    disposeValue: (latePort) => void cancelForward(latePort),
  });
  const acceptConnection = (details: TcpConnectionDetails, accept: () => ClientChannel) => {
    if (details.destPort === boundPort) onConnection(wrapDuplex(accept()));
  };
  client.on('tcp connection', acceptConnection);
  return {
    port: boundPort,
    close() {
      void cancelForward(boundPort).then(() => client.off('tcp connection', acceptConnection));
    },
  };
}
