import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '../../types/subscription';
import { getErrorCode } from '../../types/errors';
import type { PortForward } from '../../types/portForward';
import type { SshConnection } from '../../types/ssh';
import type { ServerSession } from '../sessions/ServerSession';
import { createForwardRoute, type RouteDependencies } from './createForwardRoute';
import { Tunnel } from './Tunnel';

// After a drop, sshd holds a remote port until it notices that the old connection is dead.
const REMOTE_RETRY_DELAY_MS = 15_000;

/** The forwards that the user has started in one session. Each restarts on every connection. */
export class StartedForwards {
  /** By forward id. A stopped forward has no entry. */
  readonly store = createStore<Partial<Record<string, Tunnel>>>(() => ({}));
  private readonly startedForwards = new Map<string, { forward: PortForward; stop: Unsubscribe }>();

  constructor(
    private readonly session: ServerSession,
    private readonly dependencies: RouteDependencies,
  ) {}

  /** Restarts a forward that is already started, with its new settings. */
  startForward(forward: PortForward): void {
    const tunnel = this.store.getState()[forward.id] ?? new Tunnel();
    this.startedForwards.get(forward.id)?.stop();
    const stop = this.session.onConnected((connection) =>
      this.attachTunnel(tunnel, forward, connection),
    );
    this.startedForwards.set(forward.id, { forward, stop });
    this.store.setState({ [forward.id]: tunnel });
  }

  stopForward(forwardId: string): void {
    this.startedForwards.get(forwardId)?.stop();
    this.startedForwards.delete(forwardId);
    this.store.setState({ [forwardId]: undefined });
  }

  /** True for a port that the app itself has opened on the server. */
  hasRemotePort(port: number): boolean {
    return [...this.startedForwards.values()].some(
      ({ forward }) =>
        forward.kind === 'remote' &&
        forward.bindPort === port &&
        this.store.getState()[forward.id]?.store.getState().status !== 'error',
    );
  }

  dispose(): void {
    for (const forwardId of this.startedForwards.keys()) this.stopForward(forwardId);
  }

  private attachTunnel(
    tunnel: Tunnel,
    forward: PortForward,
    connection: SshConnection,
  ): Unsubscribe {
    const route = createForwardRoute(forward, connection, this.dependencies);
    void tunnel.openListener(route);
    const timer = setInterval(() => {
      const isPortInUse = getErrorCode(tunnel.store.getState().error) === 'remotePortInUse';
      if (isPortInUse) void tunnel.openListener(route);
    }, REMOTE_RETRY_DELAY_MS);
    return () => {
      clearInterval(timer);
      void tunnel.close();
    };
  }
}
