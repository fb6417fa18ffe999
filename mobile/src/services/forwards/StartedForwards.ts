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
  private readonly cleanups = new Map<string, Unsubscribe>();

  constructor(
    private readonly session: ServerSession,
    private readonly dependencies: RouteDependencies,
  ) {}

  /** Restarts a forward that is already started, with its new settings. */
  startForward(forward: PortForward): void {
    const tunnel = this.store.getState()[forward.id] ?? new Tunnel();
    this.cleanups.get(forward.id)?.();
    this.cleanups.set(
      forward.id,
      this.session.onConnected((connection) => this.attachTunnel(tunnel, forward, connection)),
    );
    this.store.setState({ [forward.id]: tunnel });
  }

  stopForward(forwardId: string): void {
    this.cleanups.get(forwardId)?.();
    this.cleanups.delete(forwardId);
    this.store.setState({ [forwardId]: undefined });
  }

  dispose(): void {
    for (const forwardId of this.cleanups.keys()) this.stopForward(forwardId);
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
