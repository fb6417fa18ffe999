import { CodedError, getErrorCode } from '../../../types/errors';
import { SSH_TIMEOUT_MS, type SshConnection } from '../../../types/ssh';
import type { CommandResult, Probe } from './probe';
import { ProbeShell } from './ProbeShell';

// Enough for /proc, the tools, and two tools that hang. Each is a process on the server.
const MAX_CHANNEL_COUNT = 4;
// Most commands end within this time, so a probe that waits longer is behind a slow one.
const EXTRA_CHANNEL_DELAY_MS = 300;
// Lets the server report its own kill before the app stops waiting.
const TIMEOUT_GRACE_MS = 2000;
const MAX_QUEUE_WAIT_MS = 30_000;

interface Job {
  probe: Probe<unknown>;
  queuedAt: number;
  timer: ReturnType<typeof setTimeout>;
  resolve(results: CommandResult[]): void;
  reject(error: unknown): void;
}

/**
 * Runs probes on up to four channels of one connection, opened on demand. With two or more, the
 * first is reserved for inline probes. The pool may reclaim any between two probes.
 * Pass `maxChannelCount` 1 for a one-off scan.
 */
export class ProbeRunner {
  private shells: ProbeShell[] = [];
  private queue: Job[] = [];
  private readonly runningJobs = new Map<ProbeShell, Job>();
  private readonly timedOutNames = new Set<string>();
  private loginPath: string | null = null;
  private hasShellStarted = false;
  private openingCount = 0;
  private isDisposed = false;
  private dispatchTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly connection: SshConnection,
    private readonly maxChannelCount = MAX_CHANNEL_COUNT,
  ) {}

  async runProbe<Value>(probe: Probe<Value>): Promise<Value> {
    if (this.isDisposed) throw createDisposedError();
    if (this.timedOutNames.has(probe.name)) throw this.createOverdueError(probe);
    const results = await new Promise<CommandResult[]>((resolve, reject) => {
      const timer = setTimeout(() => {
        this.queue = this.queue.filter((job) => job.timer !== timer);
        reject(createTimeoutError(probe));
      }, MAX_QUEUE_WAIT_MS);
      this.queue.push({ probe, queuedAt: Date.now(), timer, resolve, reject });
      this.dispatchJobs();
    });
    return probe.parse(...results);
  }

  /** Opens the first two shells together, for two probes that are about to start. */
  openInitialShells(): void {
    if (this.shells.length + this.openingCount > 0) return;
    void this.openShell();
    if (this.connection.hasFreeChannel()) void this.openShell();
  }

  dispose(): void {
    this.isDisposed = true;
    clearTimeout(this.dispatchTimer);
    this.rejectQueue(createDisposedError());
    this.runningJobs.forEach((job) => clearTimeout(job.timer));
    this.shells.forEach((shell) => shell.close(createDisposedError()));
  }

  private dispatchJobs(): void {
    clearTimeout(this.dispatchTimer);
    if (this.isDisposed) return;
    this.shells = this.shells.filter((shell) => !shell.isClosed);
    // After the first shell was reclaimed, one that runs no tool takes over the inline probes.
    this.shells.sort((a, b) => Number(this.isRunningTool(a)) - Number(this.isRunningTool(b)));
    this.queue = this.queue.filter((job) => {
      const shell = this.getEligibleShells(job).find((shell) => !this.runningJobs.has(shell));
      if (shell) this.startJob(shell, job);
      return !shell;
    });

    const needsInlineShell = this.shells.every((shell) => this.isRunningTool(shell));
    const job = this.queue.find((job) => !job.probe.isInline || needsInlineShell);
    if (!job || this.openingCount > 0 || !this.canAddShell()) return;
    const hasEligibleShell = this.getEligibleShells(job).length > 0;
    const delayMs = hasEligibleShell ? job.queuedAt + EXTRA_CHANNEL_DELAY_MS - Date.now() : 0;
    if (delayMs > 0) this.dispatchTimer = setTimeout(() => this.dispatchJobs(), delayMs);
    else void this.openShell();
  }

  private isRunningTool(shell: ProbeShell): boolean {
    const job = this.runningJobs.get(shell);
    return job !== undefined && !job.probe.isInline;
  }

  /** Only the first shell waits for a channel. The others use channels that are free. */
  private canAddShell(): boolean {
    const shellCount = this.shells.length;
    return (
      shellCount === 0 || (shellCount < this.maxChannelCount && this.connection.hasFreeChannel())
    );
  }

  private getEligibleShells({ probe }: Job): ProbeShell[] {
    if (probe.isEarly) return this.shells;
    const isOnlyShell = this.shells.length === 1 && this.openingCount === 0 && !this.canAddShell();
    return probe.isInline || isOnlyShell ? this.shells.slice(0, 1) : this.shells.slice(1);
  }

  private async openShell(): Promise<void> {
    const priority = this.shells.length + this.openingCount === 0 ? 'background' : 'optional';
    let shell: ProbeShell | undefined;
    this.openingCount += 1;
    try {
      shell = new ProbeShell(await this.connection.openExec('exec sh', { priority }));
      if (this.isDisposed) shell.close(createDisposedError());
      else this.shells.push(shell);
    } catch (error) {
      const isDispensable = priority === 'optional' && getErrorCode(error) === 'sessionLimit';
      if (!isDispensable) this.rejectQueue(error);
    }
    this.openingCount -= 1;
    this.dispatchJobs();
    if (shell && !this.runningJobs.has(shell)) shell.markIdle();
  }

  private startJob(shell: ProbeShell, job: Job): void {
    const { name, timeoutMs = SSH_TIMEOUT_MS } = job.probe;
    let isTimedOut = false;
    clearTimeout(job.timer);
    job.timer = setTimeout(() => {
      isTimedOut = true;
      this.timedOutNames.add(name);
      job.reject(this.createOverdueError(job.probe));
    }, timeoutMs + TIMEOUT_GRACE_MS);

    const releaseShell = () => {
      clearTimeout(job.timer);
      this.loginPath ??= shell.getLoginPath();
      this.hasShellStarted = true;
      if (isTimedOut) this.timedOutNames.delete(name);
      this.runningJobs.delete(shell);
      shell.markIdle();
      this.dispatchJobs();
    };
    this.runningJobs.set(shell, job);
    shell
      .runCommands(job.probe, this.loginPath)
      .finally(releaseShell)
      .then(job.resolve, job.reject);
  }

  private createOverdueError(probe: Probe<unknown>): CodedError {
    return this.hasShellStarted || this.shells.some((shell) => shell.getLoginPath() !== null)
      ? createTimeoutError(probe)
      : new CodedError('shellNotStarted', `Login shell did not run sh: name=${probe.name}`);
  }

  private rejectQueue(error: unknown): void {
    for (const job of this.queue.splice(0)) {
      clearTimeout(job.timer);
      job.reject(error);
    }
  }
}

function createTimeoutError({ name }: Probe<unknown>): CodedError {
  return new CodedError('timeout', `Probe did not end in time: name=${name}`);
}

function createDisposedError(): CodedError {
  return new CodedError('connectionLost', 'Probe runner is disposed');
}
