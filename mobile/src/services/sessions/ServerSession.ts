import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '../../types/subscription';
import { CodedError } from '../../types/errors';
import type { ServerProfile } from '../../types/profile';
import type { SshConnection } from '../../types/ssh';
import type { ConnectionDependencies, ConnectionStep } from './connectionTypes';
import {
  getKeepaliveIntervalMs,
  getReplacementSilenceMs,
  getRetryDelayMs,
  MAX_BACKGROUND_RETRY_COUNT,
  MAX_SILENCE_MS,
  NO_REPLY_THRESHOLD_MS,
  RETRYABLE_CODES,
  type DeviceCondition,
} from './linkPolicy';
import { ConnectionError, openConnection } from './openConnection';

export type SessionStatus = 'idle' | ConnectionStep | 'connected' | 'disconnected' | 'error';

export interface SessionState {
  status: SessionStatus;
  connection: SshConnection | null;
  /** The hop that the current step concerns. */
  currentHop: ServerProfile | null;
  error: ConnectionError | null;
  /** Text that the server sent during authentication: its banner and instructions. */
  banner: string;
  latencyMs: number | null;
  /** When a connection that is still open stopped answering. It may recover. */
  silentSince: number | null;
  /** True once this session has been connected, so tools have content to keep on screen. */
  hasConnected: boolean;
  isRetryScheduled: boolean;
  /** The connection ended without the user asking, and no retry is left. `error` says why. */
  isLost: boolean;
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
  silentSince: null,
  hasConnected: false,
  isRetryScheduled: false,
  isLost: false,
  isWaitingForChannel: false,
};

export function isConnectionStep(status: SessionStatus): status is ConnectionStep {
  return status === 'connecting' || status === 'hostCheck' || status === 'authenticating';
}

/** The connection state machine of one profile. It outlives each of its connections. */
export class ServerSession {
  readonly store = createStore<SessionState>(() => IDLE_SESSION_STATE);
  private abortController: AbortController | null = null;
  private canReconnectUnattended = false;
  private retryCount = 0;
  private backgroundRetryCount = 0;
  private isLinkUnverified = false;
  private checkLink: ((intervalMs: number) => void) | null = null;
  private readonly workChecks = new Set<() => boolean>();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly profileId: string,
    private readonly dependencies: ConnectionDependencies,
    private device: DeviceCondition = { isOnline: true, isForeground: true },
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

  /** Registers work that ends with the connection. While there is any, a silent link is kept. */
  addWorkCheck(hasWork: () => boolean): Unsubscribe {
    this.workChecks.add(hasWork);
    return () => void this.workChecks.delete(hasWork);
  }

  /** True when replacing the connection would end a program, a transfer or a forwarded stream. */
  hasWorkInProgress(): boolean {
    return (
      this.store.getState().connection?.hasForwardedStreams() ||
      [...this.workChecks].some((hasWork) => hasWork())
    );
  }

  /** Gives up a silent connection at the user's request, and opens another. */
  async reconnect(): Promise<void> {
    if (this.store.getState().silentSince !== null) this.endConnection({ status: 'disconnected' });
    await this.connect();
  }

  /** Call when the device changes network, or enters or leaves the foreground. */
  handleDeviceChange(device: DeviceCondition): void {
    const isResumed = device.isOnline && (device.isForeground || !this.device.isForeground);
    const isNetworkLost = this.device.isOnline && !device.isOnline;
    this.device = device;
    if (device.isForeground) this.backgroundRetryCount = 0;
    const { connection, silentSince, isRetryScheduled, isLost } = this.store.getState();
    if (connection) {
      this.isLinkUnverified = isResumed;
      if (isNetworkLost) this.store.setState({ silentSince: silentSince ?? Date.now() });
      this.checkLink?.(getKeepaliveIntervalMs(device));
    } else if (isResumed && (isRetryScheduled || (isLost && device.isForeground))) {
      this.retryImmediately();
    }
  }

  private retryImmediately(): void {
    if (!this.canReconnectUnattended) return;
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
      isLost: false,
    });
    let established;
    try {
      established = await openConnection(this.dependencies, profile, {
        signal,
        isInteractive,
        canForwardAgent: true,
        onStep: (status, currentHop) => updateState({ status, currentHop }),
        onBanner: (text) => updateState({ banner: this.store.getState().banner + text }),
        onLatency: (latencyMs) => signal.aborted || this.handleReply({ latencyMs }),
        onSilence: (silenceMs) => signal.aborted || this.handleSilence(silenceMs),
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
    this.backgroundRetryCount = 0;
    this.checkLink = established.checkLink;
    if (!this.device.isForeground) this.checkLink(getKeepaliveIntervalMs(this.device));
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
      this.endConnection({ status, error, isLost: this.store.getState().hasConnected });
    }
  }

  private handleReply(state: Partial<SessionState> = {}): void {
    this.isLinkUnverified = false;
    this.store.setState({ ...state, silentSince: null });
  }

  private handleSilence(silenceMs: number): void {
    const { connection, currentHop, silentSince, latencyMs } = this.store.getState();
    if (!connection || !currentHop) return;
    if (silenceMs === 0) return this.handleReply();
    // sshd answers no ping while PAM opens the session, and would take as long on a new connection.
    const isSessionStarting = latencyMs === null && !this.isLinkUnverified;
    const isReplaceable =
      !isSessionStarting &&
      silenceMs >= getReplacementSilenceMs(this.isLinkUnverified) &&
      this.device.isOnline &&
      this.canReconnectUnattended &&
      !this.hasWorkInProgress();
    if (isReplaceable || silenceMs >= MAX_SILENCE_MS) {
      const code = this.device.isOnline ? 'timeout' : 'offline';
      const cause = new CodedError(code, `Link is silent: silenceMs=${silenceMs}`);
      this.handleLoss(new ConnectionError(cause, currentHop), 0);
    } else if (silenceMs >= NO_REPLY_THRESHOLD_MS && silentSince === null) {
      this.store.setState({ silentSince: Date.now() - silenceMs });
    }
  }

  private handleLoss(error: ConnectionError, delayMs = getRetryDelayMs(this.retryCount)): void {
    const isRetryScheduled =
      this.canReconnectUnattended && this.backgroundRetryCount < MAX_BACKGROUND_RETRY_COUNT;
    this.endConnection({
      status: 'disconnected',
      error,
      isRetryScheduled,
      isLost: !isRetryScheduled,
    });
    if (!isRetryScheduled) return;
    this.retryCount += 1;
    if (!this.device.isForeground) this.backgroundRetryCount += 1;
    this.retryTimer = setTimeout(() => void this.runAttempt(false), delayMs);
  }

  private endConnection(state: Partial<SessionState>): void {
    const { abortController } = this;
    this.abortController = null;
    clearTimeout(this.retryTimer);
    this.store.setState({
      connection: null,
      latencyMs: null,
      silentSince: null,
      isRetryScheduled: false,
      isLost: false,
      isWaitingForChannel: false,
      ...state,
    });
    abortController?.abort();
  }

  private getInactiveStatus(): SessionStatus {
    return this.store.getState().hasConnected ? 'disconnected' : 'idle';
  }
}
