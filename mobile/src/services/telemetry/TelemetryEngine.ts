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
  private readonly pollers: Pick<ServerPoller<unknown>, 'scheduleRead' | 'startEarlyRead'>[] = [];
  private readonly cleanups: Unsubscribe[];
  private link: Link | null = null;
  private hasReadEarly = false;
  private hasReadHost = false;

  constructor(
    session: ServerSession,
    private readonly device: ForegroundSource,
  ) {
    this.host = new Poller(() => this.getActiveLink(), {
      intervalMs: HOST_INTERVAL_MS,
      backgroundIntervalMs: HOST_BACKGROUND_INTERVAL_MS,
      read: (link) => this.readHost(link),
      isPermanentError: (error) =>
        ['shellUnavailable', 'passwordExpired', 'terminalOnly'].includes(getErrorCode(error)),
    });
    this.cleanups = [
      this.host.retainWithBackground(),
      this.host.store.subscribe(() => this.updateSchedule()),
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
    // A poller starts from a timer, so the terminal requests its channel first.
    this.updateSchedule();
    return () => {
      this.link = null;
      this.hasReadEarly = false;
      this.hasReadHost = false;
      this.updateSchedule();
      runner.dispose();
    };
  }

  private async readHost({ runner, isBackground }: ActiveLink): Promise<HostInfo> {
    if (!this.hasReadEarly && !isBackground) await this.readEarlyValues(runner);
    const host = await runner.runProbe(hostProbe);
    if (this.link?.runner === runner) this.hasReadHost = true;
    return host;
  }

  /**
   * Reads what the monitor needs for its first screen in one round trip, without the login's PATH.
   * The list of tools can be incomplete, so polling waits for the next read of the host.
   */
  private async readEarlyValues(runner: ProbeRunner): Promise<void> {
    this.hasReadEarly = true;
    runner.openInitialShells();
    const hostRead = runner.runProbe({ ...hostProbe, isEarly: true });
    for (const poller of this.pollers) poller.startEarlyRead(runner);
    const value = await hostRead;
    if (this.host.store.getState().value === null)
      this.host.store.setState({ value, updatedAt: Date.now(), error: null });
  }

  private getActiveLink(): ActiveLink | null {
    const { isForeground, isClosed } = this.device.getState();
    if (!this.link || isClosed) return null;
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
