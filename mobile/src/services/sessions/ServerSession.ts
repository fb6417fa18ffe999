import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '../../types/subscription';
import { CodedError } from '../../types/errors';
import type { ServerProfile } from '../../types/profile';
import type { SshConnection } from '../../types/ssh';
import type { ConnectionDependencies, ConnectionStep } from './connectionTypes';
import { ConnectionError, openConnection } from './openConnection';

export type SessionStatus = 'idle' | ConnectionStep | 'connected' | 'disconnected' | 'error';

export interface SessionState {
  status: SessionStatus;
  connection: SshConnection | null;
  /** The hop that the current step concerns. */
  currentHop: ServerProfile | null;
  error: ConnectionError | null;
  /** Text that the server sent before authentication. */
  banner: string;
  latencyMs: number | null;
  /** True once this session has been connected, so tools have content to keep on screen. */
  hasConnected: boolean;
  isRetryScheduled: boolean;
  /** True while an action of the user waits for a session channel. */
  isWaitingForChannel: boolean;
}

export const IDLE_SESSION_STATE: SessionState = {
  status: 'idle',
  connection: null,
  currentHop: null,
  error: null,
  banner: '',
  latencyMs: null,
  hasConnected: false,
  isRetryScheduled: false,
  isWaitingForChannel: false,
};

const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000, 15_000];
const MAX_RETRY_DELAY_MS = 30_000;

// Only failures of the network are retried. A rejected login could lock the account.
const RETRYABLE_CODES = new Set([
  'dnsFailure',
  'connectionRefused',
  'hostUnreachable',
  'timeout',
  'connectionLost',
  'handshakeFailed',
  'targetRefused',
]);

export function isConnectionStep(status: SessionStatus): status is ConnectionStep {
  return status === 'connecting' || status === 'hostCheck' || status === 'authenticating';
}

/** The connection state machine of one profile. It outlives each of its connections. */
export class ServerSession {
  readonly store = createStore<SessionState>(() => IDLE_SESSION_STATE);
  private abortController: AbortController | null = null;
  private canReconnectUnattended = false;
  private retryCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly profileId: string,
    private readonly dependencies: ConnectionDependencies,
  ) {}

  /** Does nothing while connecting or connected. Never rejects: the result is in `store`. */
  connect(): Promise<void> {
    return this.runAttempt(true);
  }

  /** Cancels an attempt or closes the connection, and stops automatic retries. */
  disconnect(): void {
    this.canReconnectUnattended = false;
    this.endConnection({ status: this.getInactiveStatus(), error: null });
  }

  /** Throws `connectionLost` unless connected. */
  getConnection(): SshConnection {
    const { connection, status } = this.store.getState();
    if (connection) return connection;
    throw new CodedError('connectionLost', `Session is not connected: status=${status}`);
  }

  /** Runs `attach` for the current and each later connection, and its result when that ends. */
  onConnected(attach: (connection: SshConnection) => Unsubscribe | void): Unsubscribe {
    let attachedConnection: SshConnection | null = null;
    let detach: Unsubscribe | void;
    const updateConnection = (connection: SshConnection | null) => {
      if (connection === attachedConnection) return;
      attachedConnection = connection;
      detach?.();
      detach = connection ? attach(connection) : undefined;
    };
    const unsubscribe = this.store.subscribe(() =>
      updateConnection(this.store.getState().connection),
    );
    updateConnection(this.store.getState().connection);
    return () => {
      unsubscribe();
      updateConnection(null);
    };
  }

  handleNetworkLoss(): void {
    const { status, currentHop } = this.store.getState();
    if (status !== 'connected' || !currentHop) return;
    this.handleLoss(
      new ConnectionError(new CodedError('offline', 'Device is offline'), currentHop),
    );
  }

  /** Runs a scheduled retry now, and restarts the backoff. */
  retryImmediately(): void {
    if (!this.store.getState().isRetryScheduled) return;
    this.retryCount = 0;
    void this.runAttempt(false);
  }

  private async runAttempt(isInteractive: boolean): Promise<void> {
    const profile = this.dependencies.getProfiles().find(({ id }) => id === this.profileId);
    if (!profile || this.abortController) return;
    clearTimeout(this.retryTimer);
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const updateState = (state: Partial<SessionState>) => {
      if (!signal.aborted) this.store.setState(state);
    };

    updateState({
      status: 'connecting',
      currentHop: profile,
      error: null,
      banner: '',
      isRetryScheduled: false,
    });
    let established;
    try {
      established = await openConnection(this.dependencies, profile, {
        signal,
        isInteractive,
        onStep: (status, currentHop) => updateState({ status, currentHop }),
        onBanner: (text) => updateState({ banner: this.store.getState().banner + text }),
        onLatency: (latencyMs) => updateState({ latencyMs }),
        onChannelWait: (isWaitingForChannel) => updateState({ isWaitingForChannel }),
        onLoss: (error) => this.handleLoss(error),
      });
    } catch (error) {
      if (!signal.aborted) this.handleFailure(error as ConnectionError);
      return;
    }
    if (signal.aborted) return;
    this.canReconnectUnattended = established.canReconnectUnattended;
    this.retryCount = 0;
    updateState({ status: 'connected', connection: established.connection, hasConnected: true });
  }

  private handleFailure(error: ConnectionError): void {
    const isNetworkFailure = RETRYABLE_CODES.has(error.code);
    if (error.code === 'cancelled') {
      this.disconnect();
    } else if (isNetworkFailure && this.canReconnectUnattended) {
      this.handleLoss(error);
    } else {
      this.canReconnectUnattended = false;
      const status = error.code === 'interactionRequired' ? 'disconnected' : 'error';
      this.endConnection({ status, error });
    }
  }

  private handleLoss(error: ConnectionError): void {
    this.endConnection({
      status: 'disconnected',
      error,
      isRetryScheduled: this.canReconnectUnattended,
    });
    if (!this.canReconnectUnattended) return;
    const delayMs = RETRY_DELAYS_MS[this.retryCount] ?? MAX_RETRY_DELAY_MS;
    this.retryCount += 1;
    this.retryTimer = setTimeout(() => void this.runAttempt(false), delayMs);
  }

  private endConnection(state: Partial<SessionState>): void {
    const { abortController } = this;
    this.abortController = null;
    clearTimeout(this.retryTimer);
    this.store.setState({
      connection: null,
      latencyMs: null,
      isRetryScheduled: false,
      isWaitingForChannel: false,
      ...state,
    });
    abortController?.abort();
  }

  private getInactiveStatus(): SessionStatus {
    return this.store.getState().hasConnected ? 'disconnected' : 'idle';
  }
}
