import { createStore } from 'zustand/vanilla';

import type { ServerProfile } from '../../types/profile';
import type { Unsubscribe } from '../../types/subscription';
import { isConnectionStep, type ServerSession, type SessionState } from '../sessions/ServerSession';
import type { ConnectionEvent, DiagnosticLog } from './logEntry';

export interface AttemptStep {
  event: ConnectionEvent;
  hop: ServerProfile;
  startedAt: number;
}

export interface ConnectionAttempt {
  steps: AttemptStep[];
  /** When the attempt failed, or its connection was lost. */
  failedAt: number | null;
}

function isActive({ status }: SessionState): boolean {
  return status === 'connected' || isConnectionStep(status);
}

/** Logs a session's connection steps and failures, and keeps its latest attempt in `store`. */
export class ConnectionRecorder {
  readonly store = createStore<ConnectionAttempt>(() => ({ steps: [], failedAt: null }));
  private readonly unsubscribe: Unsubscribe;
  private isRetry = false;

  constructor(
    private readonly session: ServerSession,
    private readonly log: DiagnosticLog,
    private readonly getServerName: () => string | undefined,
  ) {
    this.unsubscribe = session.store.subscribe((state, previous) =>
      this.recordChange(state, previous),
    );
  }

  /** A closing session disposes of its services before it disconnects. */
  dispose(): void {
    this.unsubscribe();
    const state = this.session.store.getState();
    if (isActive(state) && state.currentHop) this.logStep('disconnected', state.currentHop);
  }

  private recordChange(state: SessionState, previous: SessionState): void {
    const { status, currentHop: hop, error } = state;
    if (!hop) return;
    if (status === 'connected' || isConnectionStep(status)) {
      if (isActive(previous)) this.recordStep(status, hop);
      else this.startAttempt(hop, previous.isRetryScheduled);
    } else if (error && error !== previous.error) {
      this.store.setState({ failedAt: Date.now() });
      this.log.logError('connection', error, { serverName: this.getServerName() });
    } else if (isActive(previous)) {
      this.logStep('disconnected', hop);
    }
  }

  /** The session reports `connecting` once before it unlocks keys, and again for each hop. */
  private startAttempt(profile: ServerProfile, isRetry: boolean): void {
    this.isRetry = isRetry;
    this.store.setState({ steps: [], failedAt: null });
    this.recordStep('preparing', profile);
  }

  private recordStep(event: ConnectionEvent, hop: ServerProfile): void {
    const { steps } = this.store.getState();
    const lastStep = steps.at(-1);
    if (lastStep?.event === event && lastStep.hop.id === hop.id) return;
    this.store.setState({ steps: [...steps, { event, hop, startedAt: Date.now() }] });
    // Retries run for as long as a server is down, so only their outcome is logged.
    if (!this.isRetry || event === 'connected') this.logStep(event, hop);
  }

  private logStep(event: ConnectionEvent, hop: ServerProfile): void {
    this.log.logStep(event, hop, { serverName: this.getServerName() });
  }
}
