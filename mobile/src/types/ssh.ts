import type { SftpClient } from './files';
import type { ByteStream } from './stream';

/** Limit for a server's first answer, and for each request once its session has started. */
export const SSH_TIMEOUT_MS = 10_000;

export const KEEPALIVE_INTERVAL_MS = 2500;

export type SshErrorCode =
  | 'dnsFailure'
  | 'connectionRefused'
  | 'hostUnreachable'
  | 'timeout'
  | 'handshakeFailed'
  | 'authenticationFailed'
  | 'connectionLost'
  /** The server refused a session channel, which sshd does above MaxSessions. */
  | 'sessionLimit'
  | 'forwardingProhibited'
  | 'targetRefused'
  | 'requestRefused';

export interface HostKey {
  keyType: string;
  /** `SHA256:` and unpadded base64, as `ssh-keygen -l` prints it. */
  fingerprint: string;
}

export interface SshTarget {
  host: string;
  port: number;
  username: string;
  /** The `id` of an authenticated connection to tunnel through. */
  jumpConnectionId?: string;
  /** Negotiated first, so that an additional key type on the server is not a mismatch. */
  trustedKeyType?: string;
}

/** An unencrypted private key in OpenSSH or PEM format. */
export type PrivateKeyText = string;

export type AuthenticationAttempt =
  | { method: 'none' }
  | { method: 'password'; password: string }
  | { method: 'publickey'; privateKey: PrivateKeyText; certificateBase64?: string }
  | { method: 'keyboard-interactive' };

export interface AuthenticationStatus {
  /** Methods that the server accepts next; null before its first reply. */
  methods: string[] | null;
  isPartialSuccess: boolean;
}

/** `prompts` is empty when the server only has something to say. */
export interface KeyboardChallenge {
  instructions: string;
  prompts: { text: string; isEchoed: boolean }[];
}

/** Authentication has no timeout. A rejection aborts it. */
export interface Authenticator {
  /** Returns null when no attempt is left. */
  getNextAttempt(status: AuthenticationStatus): Promise<AuthenticationAttempt | null>;
  answerChallenge(challenge: KeyboardChallenge): Promise<string[]>;
  /** Answers SSH_MSG_USERAUTH_PASSWD_CHANGEREQ. */
  getNewPassword(instructions: string): Promise<string>;
}

export interface SshConnectionListener {
  onBanner(text: string): void;
  onLatency(latencyMs: number): void;
  /** Called at each keepalive interval while a ping is unanswered, and with 0 once data arrives. */
  onSilence(silenceMs: number): void;
  /** Called once, for any cause including `close()`. */
  onClose(error: Error): void;
}

export interface TerminalSize {
  columns: number;
  rows: number;
}

/** A channel that counts against the server's MaxSessions: a shell, a command or SFTP. */
export interface SessionChannel {
  close(): void;
  /** Resolves when the server has closed the channel too, or the connection has ended. */
  waitForClose(): Promise<void>;
}

export interface ExecChannel extends ByteStream, SessionChannel {}

export interface ShellChannel extends ExecChannel {
  resize(size: TerminalSize): void;
}

export interface RemoteListener {
  port: number;
  close(): void;
}

/** Requests reject with a `CodedError` of an `SshErrorCode`. */
export interface TransportConnection {
  id: string;
  /** Connects and exchanges keys until the server presents its host key. Sends no credential. */
  readHostKey(): Promise<HostKey>;
  /** Accepts the host key and signs in. */
  authenticate(authenticator: Authenticator): Promise<void>;
  /** Makes each later shell ask for agent forwarding. Each stream speaks the agent protocol. */
  forwardAgent(onConnection: (stream: ByteStream) => void): void;
  /** Opens a pty that runs the login shell, or `command` through the login shell. */
  openShell(size: TerminalSize, command?: string): Promise<ShellChannel>;
  /** Runs `command` through the login shell, without a pty. */
  openExec(command: string): Promise<ExecChannel>;
  /** As `openExec`, with the small window of a pty, so that little output queues ahead of a key. */
  openTerminalExec(command: string): Promise<ExecChannel>;
  /** Opens a direct-tcpip channel. The server resolves `host`. */
  openTcp(host: string, port: number): Promise<ByteStream>;
  /** Listens on the server's loopback interface. */
  listenRemote(port: number, onConnection: (stream: ByteStream) => void): Promise<RemoteListener>;
  openSftp(): Promise<SftpClient & SessionChannel>;
  /** Resolves once the server has read all that was sent before. Stays pending if it never does. */
  ping(): Promise<void>;
  /** Pings now, and from then on every `intervalMs`. */
  checkLink(intervalMs: number): void;
  close(): void;
}

export interface SshTransport {
  /** Resolves without network activity, so that the caller can cancel any later step. */
  createConnection(
    target: SshTarget,
    listener: SshConnectionListener,
  ): Promise<TransportConnection>;
}

/** The order in which waiting requests get a session channel. */
export type ChannelPriority =
  | 'terminal'
  /** An action of the user. The screen says that it is waiting. */
  | 'interactive'
  /** Periodic work, which waits briefly and without a notice. */
  | 'background'
  /** Never waits. Check `hasFreeChannel` first. */
  | 'optional';

export interface ChannelOptions {
  /** Default: `interactive`. */
  priority?: ChannelPriority;
  /** Aborting ends the wait with `cancelled`. It does not close an open channel. */
  signal?: AbortSignal;
}

/** A channel starts busy, and the pool never takes a busy channel. */
export type PooledChannel<Channel> = Channel & {
  /** Until `markBusy`, the pool may call `reclaim`, even at once. `reclaim` must close the channel. */
  markIdle(reclaim: () => void): void;
  markBusy(): void;
};

/** The connection that features get. Its `SessionChannelPool` grants every session channel. */
export interface SshConnection extends Pick<
  TransportConnection,
  'openTcp' | 'listenRemote' | 'ping'
> {
  /** Has the priority `terminal`. */
  openShell(
    size: TerminalSize,
    command?: string,
    options?: Pick<ChannelOptions, 'signal'>,
  ): Promise<ShellChannel>;
  /** Has the priority `terminal`. */
  openTerminalExec(command: string, options?: Pick<ChannelOptions, 'signal'>): Promise<ExecChannel>;
  openExec(command: string, options?: ChannelOptions): Promise<PooledChannel<ExecChannel>>;
  openSftp(): Promise<PooledChannel<SftpClient & SessionChannel>>;
  /** Gives later terminals the agent, if the profile has a grant by now. Returns whether they get it. */
  forwardGrantedAgent(): boolean;
  /** False when the server is known to have no session slot left. */
  hasFreeChannel(): boolean;
  /** True while a connection runs through a forwarded port. */
  hasForwardedStreams(): boolean;
}
