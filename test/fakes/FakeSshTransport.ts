import { CodedError } from '../../mobile/src/types/errors';
import type { SftpClient } from '../../mobile/src/types/files';
import type {
  AuthenticationAttempt,
  Authenticator,
  HostKey,
  ShellChannel,
  SshConnectionListener,
  SshErrorCode,
  SshTarget,
  SshTransport,
  TerminalSize,
  TransportConnection,
} from '../../mobile/src/types/ssh';
import type { ByteStreamListener } from '../../mobile/src/types/stream';

export const FAKE_PASSWORD = 'fake-password';

/** A channel whose server side the test plays. */
export class FakeChannel implements ShellChannel {
  /** Everything the app has written, decoded as UTF-8. */
  input = '';
  isPaused = false;
  isClosed = false;
  onInput?: (text: string) => void;
  onInputEnd?: () => void;
  private resolveClose!: () => void;
  private readonly closePromise = new Promise<void>((resolve) => (this.resolveClose = resolve));
  private listener: ByteStreamListener | null = null;
  private readonly pendingEvents: ((listener: ByteStreamListener) => void)[] = [];

  /** `request` is the command, `host:port`, or undefined for a login shell. */
  constructor(
    readonly kind: 'shell' | 'control' | 'exec' | 'sftp' | 'tcp',
    readonly request?: string,
    public size?: TerminalSize,
  ) {}

  emitOutput(output: string | Uint8Array): void {
    const data = typeof output === 'string' ? new TextEncoder().encode(output) : output;
    this.emitEvent((listener) => listener.onData(data));
  }

  emitClose(exitCode: number | null = null): void {
    if (this.isClosed) return;
    this.emitEvent((listener) => {
      listener.onEnd?.();
      listener.onClose(exitCode);
    });
    this.isClosed = true;
    this.resolveClose();
  }

  waitForClose(): Promise<void> {
    return this.closePromise;
  }

  listen(listener: ByteStreamListener): void {
    this.listener = listener;
    this.pendingEvents.splice(0).forEach((deliver) => deliver(listener));
  }

  async write(data: Uint8Array): Promise<void> {
    const text = new TextDecoder().decode(data);
    this.input += text;
    await Promise.resolve();
    this.onInput?.(text);
  }

  resize(size: TerminalSize): void {
    this.size = size;
  }

  pause(): void {
    this.isPaused = true;
  }

  resume(): void {
    this.isPaused = false;
  }

  end(): void {
    void Promise.resolve().then(() => this.onInputEnd?.());
  }

  close(): void {
    void Promise.resolve().then(() => this.emitClose());
  }

  private emitEvent(deliver: (listener: ByteStreamListener) => void): void {
    if (this.isClosed) return;
    if (this.listener) deliver(this.listener);
    else this.pendingEvents.push(deliver);
  }
}

/** The real transport returns plain objects, which the channel pool copies with a spread. */
function convertToPlainObject<Value extends object>(instance: Value): Value {
  const methods = instance as Record<string, (...parameters: unknown[]) => unknown>;
  const names = Object.getOwnPropertyNames(Object.getPrototypeOf(instance));
  return Object.fromEntries(
    names.map((name) => [name, (...parameters: unknown[]) => methods[name]?.(...parameters)]),
  ) as Value;
}

/** An in-memory server that replays canned output and drops its connections on demand. */
export class FakeSshTransport implements SshTransport {
  hostKey: HostKey = { keyType: 'ssh-ed25519', fingerprint: 'SHA256:first' };
  password = FAKE_PASSWORD;
  acceptsKeys = true;
  /** Makes `readHostKey` fail with this code. */
  connectErrorCode: SshErrorCode | null = null;
  /** Called for each new channel. Throw to refuse it. */
  onChannel?: (channel: FakeChannel) => void;
  sftpClient: SftpClient | null = null;
  /** MaxSessions. */
  maxSessionCount = Infinity;
  /** Without it, a pane's request for tmux is refused, and the pane opens an ordinary shell. */
  hasTmux = false;
  /** The interval of each `checkLink` call. */
  readonly keepaliveIntervalsMs: number[] = [];
  private silenceMs = 0;
  private readonly listeners = new Set<SshConnectionListener>();
  readonly targets: SshTarget[] = [];
  readonly attempts: AuthenticationAttempt[] = [];
  readonly channels: FakeChannel[] = [];
  private readonly scriptReplies: { pattern: RegExp; stdout: string; exitCode: number }[] = [];
  private readonly closeFunctions = new Set<() => void>();

  get openConnectionCount(): number {
    return this.closeFunctions.size;
  }

  /** Answers `runScript` calls whose script matches. Any other script exits with 127. */
  replyToScript(pattern: RegExp, stdout: string, exitCode = 0): void {
    this.scriptReplies.unshift({ pattern, stdout, exitCode });
  }

  /** Reports a silent link, on which no ping is answered. 0 ends the silence. */
  reportSilence(silenceMs: number): void {
    this.silenceMs = silenceMs;
    this.listeners.forEach((listener) => listener.onSilence(silenceMs));
  }

  /** From now on, a sign-in gets no answer until its connection closes. */
  stallSignIns(): void {
    const createConnection = this.createConnection.bind(this);
    this.createConnection = async (target, listener) => {
      let rejectSignIn: (error: unknown) => void = () => {};
      const connection = await createConnection(target, {
        ...listener,
        onClose(error) {
          listener.onClose(error);
          rejectSignIn(error);
        },
      });
      return {
        ...connection,
        authenticate: () => new Promise((_, reject) => (rejectSignIn = reject)),
      };
    };
  }

  dropConnections(): void {
    this.closeFunctions.forEach((closeConnection) => closeConnection());
  }

  async createConnection(
    target: SshTarget,
    listener: SshConnectionListener,
  ): Promise<TransportConnection> {
    const channels: FakeChannel[] = [];
    const lostError = new CodedError('connectionLost', 'Fake connection closed');
    const closeConnection = () => {
      if (!this.closeFunctions.delete(closeConnection)) return;
      this.listeners.delete(listener);
      listener.onClose(lostError);
      channels.forEach((channel) => channel.close());
    };
    const openChannel = async (channel: FakeChannel) => {
      if (!this.closeFunctions.has(closeConnection)) throw lostError;
      const sessionCount = channels.filter(
        ({ kind, isClosed }) => kind !== 'tcp' && !isClosed,
      ).length;
      if (channel.kind !== 'tcp' && sessionCount >= this.maxSessionCount) {
        throw new CodedError('sessionLimit', 'Fake server is at MaxSessions');
      }
      if (channel.kind === 'exec') channel.onInputEnd = () => this.replayScript(channel);
      this.onChannel?.(channel);
      channels.push(channel);
      this.channels.push(channel);
      return convertToPlainObject(channel);
    };
    this.closeFunctions.add(closeConnection);
    this.listeners.add(listener);
    this.silenceMs = 0;

    return {
      id: String(this.targets.push(target)),
      readHostKey: async () => {
        if (this.connectErrorCode)
          throw new CodedError(this.connectErrorCode, 'Fake connect failed');
        return this.hostKey;
      },
      authenticate: async (authenticator) => {
        await this.runAuthentication(authenticator);
        listener.onLatency(24);
      },
      forwardAgent: () => {},
      openShell: (size, command) => openChannel(new FakeChannel('shell', command, size)),
      openExec: (command) => openChannel(new FakeChannel('exec', command)),
      openTerminalExec: async (command) => {
        if (!this.hasTmux) throw new CodedError('requestRefused', 'Fake server has no tmux');
        return openChannel(new FakeChannel('control', command));
      },
      ping: () => new Promise((resolve) => this.silenceMs === 0 && resolve()),
      checkLink: (intervalMs) => void this.keepaliveIntervalsMs.push(intervalMs),
      openTcp: (host, port) => openChannel(new FakeChannel('tcp', `${host}:${port}`)),
      listenRemote: async (port) => ({ port, close: () => {} }),
      openSftp: async () => {
        const { sftpClient } = this;
        if (!sftpClient)
          throw new CodedError('requestRefused', 'Fake server has no SFTP subsystem');
        const { close, waitForClose } = await openChannel(new FakeChannel('sftp'));
        return { ...convertToPlainObject(sftpClient), close, waitForClose };
      },
      close: closeConnection,
    };
  }

  private replayScript(channel: FakeChannel): void {
    const reply = this.scriptReplies.find(({ pattern }) => pattern.test(channel.input));
    const startMarker = /^printf %s '([^']*)'/.exec(channel.input)?.[1] ?? '';
    channel.emitOutput(startMarker + (reply?.stdout ?? ''));
    channel.emitClose(reply?.exitCode ?? 127);
  }

  /** Accepts `password`, and any key while `acceptsKeys` is true. */
  private async runAuthentication(authenticator: Authenticator): Promise<void> {
    for (let methods: string[] | null = null; ; methods = ['password', 'publickey']) {
      const attempt = await authenticator.getNextAttempt({ methods, isPartialSuccess: false });
      if (!attempt) throw new CodedError('authenticationFailed', 'Fake server rejected the login');
      this.attempts.push(attempt);
      if (attempt.method === 'publickey' && this.acceptsKeys) return;
      if (attempt.method === 'password' && attempt.password === this.password) return;
    }
  }
}
