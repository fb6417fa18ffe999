import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '../../types/subscription';
import { CodedError, getErrorCode } from '../../types/errors';
import type { SshConnection } from '../../types/ssh';
import type { ServerSession } from '../sessions/ServerSession';
import { Poller, type PollerOptions } from './engine/Poller';
import type { Probe } from './engine/probe';
import type { ProbeContext, ServerPoller } from './engine/probeContext';
import { ProbeRunner } from './engine/ProbeRunner';
import { hostProbe, type HostInfo } from './system/hostProbe';

// Keeps the login shells of the probes from delaying the terminal's first prompt.
const START_DELAY_MS = 1000;
const HOST_INTERVAL_MS = 120_000;
const HOST_BACKGROUND_INTERVAL_MS = 900_000;

interface Link {
  connection: SshConnection;
  runner: ProbeRunner;
}

type ActiveLink = Link & { isBackground: boolean };

export interface ForegroundSource {
  getState(): { isForeground: boolean; isClosed: boolean };
  subscribe(listener: () => void): Unsubscribe;
}

/** The probe channels of one session, and the schedule of everything that is polled on them. */
export class TelemetryEngine {
  /** `isPolling` is true while a Linux server is connected and the app has not been closed. */
  readonly store = createStore(() => ({ isPolling: false }));
  readonly host: Poller<HostInfo, ActiveLink>;
  private readonly pollers: { scheduleRead(): void }[] = [];
  private readonly cleanups: Unsubscribe[];
  private link: Link | null = null;
  private hasStartDelayPassed = false;
  private hasReadHost = false;

  constructor(
    session: ServerSession,
    private readonly device: ForegroundSource,
  ) {
    this.host = new Poller(() => this.getActiveLink(), {
      intervalMs: HOST_INTERVAL_MS,
      backgroundIntervalMs: HOST_BACKGROUND_INTERVAL_MS,
      read: ({ runner }) => runner.runProbe(hostProbe),
      isPermanentError: (error) =>
        ['shellUnavailable', 'passwordExpired', 'terminalOnly'].includes(getErrorCode(error)),
    });
    this.cleanups = [
      this.host.retainWithBackground(),
      this.host.store.subscribe(({ error }) => {
        this.hasReadHost ||= error === null;
        this.updateSchedule();
      }),
      device.subscribe(() => this.updateSchedule()),
      session.onConnected((connection) => this.attachConnection(connection)),
    ];
  }

  /** The poller lives as long as the session, and reads only while it is retained. */
  createPoller<Value>(options: PollerOptions<Value, ProbeContext>): ServerPoller<Value> {
    const poller = new Poller(() => this.getContext(), options);
    this.pollers.push(poller);
    return poller;
  }

  /** Runs a probe once on the telemetry channels. Rejects with `connectionLost` when offline. */
  async runProbe<Value>(probe: Probe<Value>): Promise<Value> {
    if (this.link) return this.link.runner.runProbe(probe);
    throw new CodedError('connectionLost', `Session is not connected: probe=${probe.name}`);
  }

  dispose(): void {
    this.cleanups.forEach((cleanup) => cleanup());
  }

  private attachConnection(connection: SshConnection): Unsubscribe {
    const runner = new ProbeRunner(connection);
    this.link = { connection, runner };
    const timer = setTimeout(() => {
      this.hasStartDelayPassed = true;
      this.updateSchedule();
    }, START_DELAY_MS);
    return () => {
      clearTimeout(timer);
      this.link = null;
      this.hasStartDelayPassed = false;
      this.hasReadHost = false;
      this.updateSchedule();
      runner.dispose();
    };
  }

  private getActiveLink(): ActiveLink | null {
    const { isForeground, isClosed } = this.device.getState();
    if (!this.link || !this.hasStartDelayPassed || isClosed) return null;
    return { ...this.link, isBackground: !isForeground };
  }

  private getContext(): ProbeContext | null {
    const link = this.getActiveLink();
    const host = this.host.store.getState().value;
    return link && this.hasReadHost && host?.kernelName === 'Linux' ? { ...link, host } : null;
  }

  private updateSchedule(): void {
    const isPolling = this.getContext() !== null;
    if (isPolling !== this.store.getState().isPolling) this.store.setState({ isPolling });
    for (const poller of [this.host, ...this.pollers]) poller.scheduleRead();
  }
}
