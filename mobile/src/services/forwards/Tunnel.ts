import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import { getErrorCode } from '../../types/errors';
import type { ByteStream } from '../../types/stream';
import type { TcpListener } from '../../types/forwardAdapters';
import { joinStreams } from './joinStreams';
import { StreamReader } from './StreamReader';

/** Where a tunnel accepts connections, and where it sends each one. */
export interface TunnelRoute {
  listen(onConnection: (stream: ByteStream) => void): Promise<TcpListener>;
  openTarget(client: StreamReader): Promise<ByteStream>;
}

export interface TunnelState {
  /** 'waiting': it has no route at present, such as between two connections. */
  status: 'waiting' | 'starting' | 'running' | 'error';
  /** The port that was last bound. */
  port: number | null;
  connectionCount: number;
  /** Why it could not listen or, while running, why the latest connection failed. */
  error: unknown;
}

/** One listener and its open connections. */
export class Tunnel {
  readonly store = createStore<TunnelState>(() => ({
    status: 'waiting',
    port: null,
    connectionCount: 0,
    error: null,
  }));
  // A port can be bound again only after its previous listener has closed.
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly connections = new Set<ByteStream[]>();
  private listener: TcpListener | null = null;

  /** Does nothing while listening. Never rejects: the result is in `store`. */
  openListener(route: TunnelRoute): Promise<void> {
    return this.queue.add(async () => {
      if (this.listener) return;
      this.store.setState({ status: 'starting', error: null });
      try {
        this.listener = await route.listen((stream) => void this.serveConnection(stream, route));
        this.store.setState({ status: 'running', port: this.listener.port });
      } catch (error) {
        this.store.setState({ status: 'error', error });
      }
    });
  }

  /** Open connections continue. */
  closeListener(): Promise<void> {
    return this.queue.add(async () => {
      this.listener?.close();
      this.listener = null;
      this.store.setState({ status: 'waiting', error: null });
    });
  }

  /** Closes the listener and every connection. The tunnel can be opened again. */
  async close(): Promise<void> {
    await this.closeListener();
    for (const streams of this.connections) streams.forEach((stream) => stream.close());
    this.connections.clear();
    this.store.setState({ connectionCount: 0 });
  }

  private async serveConnection(stream: ByteStream, route: TunnelRoute): Promise<void> {
    const client = new StreamReader(stream);
    const streams = [stream];
    this.connections.add(streams);
    this.store.setState({ connectionCount: this.connections.size });
    try {
      const target = new StreamReader(await route.openTarget(client));
      streams.push(target.stream);
      if (!this.connections.has(streams)) return;
      this.store.setState({ error: null });
      await joinStreams(client, target);
    } catch (error) {
      const isReportable = this.connections.has(streams) && getErrorCode(error) !== 'streamEnded';
      if (isReportable) this.store.setState({ error });
    } finally {
      streams.forEach((openStream) => openStream.close());
      this.connections.delete(streams);
      this.store.setState({ connectionCount: this.connections.size });
    }
  }
}
