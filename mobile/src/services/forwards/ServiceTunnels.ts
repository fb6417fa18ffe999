import type { Unsubscribe } from '../../types/subscription';
import type { ByteStream } from '../../types/stream';
import type { TcpListener } from '../../types/forwardAdapters';
import type { ServiceTarget } from '../../types/webBrowser';
import type { ServerSession } from '../sessions/ServerSession';
import { Tunnel } from './Tunnel';

export interface ServiceTunnelDependencies {
  /** False while the app is locked or in the background. */
  isAppActive(): boolean;
  /** Binds the local port that belongs to `targetKey` on this server. */
  listen(targetKey: string, onConnection: (stream: ByteStream) => void): Promise<TcpListener>;
  /** The address at which the server reaches its own `port`. */
  getConnectHost(port: number): string;
}

interface Entry {
  target: ServiceTarget;
  tunnel: Tunnel;
  retainCount: number;
}

function getTargetKey({ host, port }: ServiceTarget): string {
  return `${host ?? ''}:${port}`;
}

/** The local forwards of one session's pinned and open web services. */
export class ServiceTunnels {
  private readonly entries = new Map<string, Entry>();
  private readonly pinReleases = new Map<number, Unsubscribe>();
  private readonly detachSession: Unsubscribe;
  private isConnected = false;

  constructor(
    private readonly session: ServerSession,
    private readonly dependencies: ServiceTunnelDependencies,
  ) {
    this.detachSession = session.onConnected(() => {
      this.isConnected = true;
      this.updateTunnels();
      return () => {
        this.isConnected = false;
        this.updateTunnels();
      };
    });
  }

  /** The tunnel listens only while its target is retained. */
  getTunnel(target: ServiceTarget): Tunnel {
    return this.getEntry(target).tunnel;
  }

  retainTarget(target: ServiceTarget): Unsubscribe {
    const entry = this.getEntry(target);
    entry.retainCount += 1;
    void this.updateTunnel(entry);
    return () => {
      entry.retainCount -= 1;
      void this.updateTunnel(entry);
    };
  }

  /** Resolves with the local port of a retained target. Listens again after a failure. */
  async getLocalPort(target: ServiceTarget): Promise<number | null> {
    const entry = this.getEntry(target);
    await this.updateTunnel(entry);
    const { status, port, error } = entry.tunnel.store.getState();
    if (status === 'error') throw error;
    return status === 'running' ? port : null;
  }

  async openChannel({ host, port }: ServiceTarget): Promise<ByteStream> {
    const connectHost = host ?? this.dependencies.getConnectHost(port);
    return this.session.getConnection().openTcp(connectHost, port);
  }

  setPinnedPorts(ports: number[]): void {
    for (const [port, releaseTarget] of this.pinReleases) {
      if (ports.includes(port)) continue;
      this.pinReleases.delete(port);
      releaseTarget();
    }
    for (const port of ports) {
      if (this.pinReleases.has(port)) continue;
      this.pinReleases.set(port, this.retainTarget({ host: null, port }));
    }
  }

  /** Call when the result of `isAppActive` has changed. */
  updateTunnels(): void {
    for (const entry of this.entries.values()) void this.updateTunnel(entry);
  }

  dispose(): void {
    this.detachSession();
  }

  private getEntry(target: ServiceTarget): Entry {
    const key = getTargetKey(target);
    const entry = this.entries.get(key) ?? {
      target: { host: target.host, port: target.port },
      tunnel: new Tunnel(),
      retainCount: 0,
    };
    this.entries.set(key, entry);
    return entry;
  }

  private updateTunnel({ target, tunnel, retainCount }: Entry): Promise<void> {
    if (retainCount === 0 || !this.isConnected) return tunnel.close();
    // A notebook's WebSocket survives a short time in the background.
    if (!this.dependencies.isAppActive()) return tunnel.closeListener();
    return tunnel.openListener({
      listen: (onConnection) => this.dependencies.listen(getTargetKey(target), onConnection),
      openTarget: () => this.openChannel(target),
    });
  }
}
