import type {
  Client,
  ClientCallback,
  ClientChannel,
  ExecOptions,
  TcpConnectionDetails,
} from 'ssh2';

import type { ExecChannel, RemoteListener, ShellChannel, TerminalSize } from '../../types/ssh';
import type { ByteStream } from '../../types/stream';
import type { RequestTracker } from './RequestTracker';
import { convertForwardError, convertSessionError, createSshError } from './sshErrors';
import { wrapDuplex } from './wrapDuplex';

const LOOPBACK_ADDRESS = '127.0.0.1';

function closeChannel(channel: ClientChannel): void {
  wrapDuplex(channel).close();
}

/** Call inside ssh2's callback: a short command can close before a promise continuation runs. */
function wrapExecChannel(channel: ClientChannel): ExecChannel {
  const closePromise = new Promise<void>((resolve) => channel.once('close', () => resolve()));
  return { ...wrapDuplex(channel), waitForClose: () => closePromise };
}

function wrapShellChannel(channel: ClientChannel): ShellChannel {
  return {
    ...wrapExecChannel(channel),
    resize: ({ columns, rows }) => void channel.setWindow(rows, columns, 0, 0),
  };
}

export function openShellChannel(
  client: Client,
  requests: RequestTracker,
  size: TerminalSize,
  command: string | undefined,
): Promise<ShellChannel> {
  const pty = { term: 'xterm-256color', cols: size.columns, rows: size.rows };
  return requests.sendRequest<ShellChannel>({
    description: 'Shell request',
    send(callback) {
      const handleReply: ClientCallback = (error, channel) =>
        callback(error, channel && wrapShellChannel(channel));
      if (command === undefined) client.shell(pty, handleReply);
      else client.exec(command, { pty }, handleReply);
    },
    convertError: convertSessionError,
    disposeValue: (channel) => channel.close(),
  });
}

export function openExecChannel(
  client: Client,
  requests: RequestTracker,
  command: string,
  // From the ssh2 patch terminal-exec-window.
  options: ExecOptions & { isTerminal?: boolean } = {},
): Promise<ExecChannel> {
  return requests.sendRequest<ExecChannel>({
    description: 'Exec request',
    send: (callback) =>
      client.exec(command, options, (error, channel) =>
        callback(error, channel && wrapExecChannel(channel)),
      ),
    convertError: convertSessionError,
    disposeValue: (channel) => channel.close(),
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
