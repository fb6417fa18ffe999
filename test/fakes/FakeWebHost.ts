import { CodedError } from '../../mobile/src/types/errors';
import { FakeProbeServer } from './FakeProbeServer';
import type { FakeSshTransport } from './FakeSshTransport';

interface FakeListener {
  port: number;
  /** Undefined for another user's socket. */
  command?: string;
  /** The body of a 200 response to any request. Without it, the reply is not HTTP. */
  body?: string;
}

/** A fake server with listening sockets. Each listener's PID and inode equal its port. */
export class FakeWebHost extends FakeProbeServer {
  /** The port of each direct-tcpip request, in order. */
  readonly connectedPorts: number[] = [];
  private listeners: FakeListener[] = [];

  constructor(transport: FakeSshTransport) {
    super(transport);
    const handleShell = transport.onChannel;
    transport.onChannel = (channel) => {
      if (channel.kind !== 'tcp') return handleShell?.(channel);
      const port = Number(channel.request?.split(':').at(-1));
      this.connectedPorts.push(port);
      const listener = this.listeners.find((candidate) => candidate.port === port);
      if (!listener) throw new CodedError('targetRefused', `Fake port is closed: port=${port}`);
      channel.onInput = () => {
        channel.emitOutput(listener.body ? `HTTP/1.0 200 OK\r\n\r\n${listener.body}` : '\0');
        channel.emitClose();
      };
    };
  }

  setListeners(listeners: FakeListener[]): void {
    this.listeners = listeners;
    const ownListeners = listeners.filter(({ command }) => command !== undefined);
    const formatOwn = (formatLine: (listener: FakeListener) => string) =>
      ownListeners.map(formatLine).join('\n');
    this.replies.listeners = [
      listeners
        .map(({ port }) => `0: 0100007F:${port.toString(16)} 0:0 0A 0:0 0:0 0 1000 0 ${port}`)
        .join('\n'),
    ];
    this.replies.listenerOwners = [formatOwn(({ port }) => `${port} ${port}`)];
    this.replies.processDetails = [
      formatOwn(({ port }) => `${port} S 1 0 0 100 10 python`),
      formatOwn(({ port }) => `${port} 1000 ml`),
      formatOwn(({ port, command }) => `${port} ${command}`),
    ];
  }

  addJupyterRuntimeFile(port: number, token: string, baseUrl = '/'): void {
    this.replies.jupyterServer = [
      JSON.stringify({ port, token, base_url: baseUrl, secure: false }),
    ];
  }
}
