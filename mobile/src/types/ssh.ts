import type { SftpClient } from './files';
import type { ByteStream } from './stream';

/** Limit for each network step of a connection and for each later request. */
export const SSH_TIMEOUT_MS = 10_000;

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
  | { method: 'publickey'; privateKey: PrivateKeyText }
  | { method: 'keyboard-interactive' };

export interface AuthenticationStatus {
  /** Methods that the server accepts next; null before its first reply. */
  methods: string[] | null;
  isPartialSuccess: boolean;
}

export interface KeyboardChallenge {
  instructions: string;
  prompts: { text: string; isEchoed: boolean }[];
}

/** No timeout runs while a handler is pending. A rejection aborts the authentication. */
export interface Authenticator {
  /** Returns null when no attempt is left. */
  getNextAttempt(status: AuthenticationStatus): Promise<AuthenticationAttempt | null>;
  answerChallenge(challenge: KeyboardChallenge): Promise<string[]>;
}

export interface SshConnectionListener {
  onBanner(text: string): void;
  onLatency(latencyMs: number): void;
  /** Called once, for any cause including `close()`. */
  onClose(error: Error): void;
}

export interface TerminalSize {
  columns: number;
  rows: number;
}

export interface ShellChannel extends ByteStream {
  resize(size: TerminalSize): void;
}

export interface RemoteListener {
  port: number;
  close(): void;
}

/** Requests reject with a `CodedError` of an `SshErrorCode`. */
export interface SshConnection {
  id: string;
  /** Connects and exchanges keys until the server presents its host key. Sends no credential. */
  readHostKey(): Promise<HostKey>;
  /** Accepts the host key and signs in. */
  authenticate(authenticator: Authenticator): Promise<void>;
  /** Opens a pty that runs the login shell, or `command` through the login shell. */
  openShell(size: TerminalSize, command?: string): Promise<ShellChannel>;
  /** Runs `command` through the login shell, without a pty. */
  openExec(command: string): Promise<ByteStream>;
  /** Opens a direct-tcpip channel. The server resolves `host`. */
  openTcp(host: string, port: number): Promise<ByteStream>;
  /** Listens on the server's loopback interface. */
  listenRemote(port: number, onConnection: (stream: ByteStream) => void): Promise<RemoteListener>;
  openSftp(): Promise<SftpClient>;
  close(): void;
}

export interface SshTransport {
  /** Resolves without network activity, so that the caller can cancel any later step. */
  createConnection(target: SshTarget, listener: SshConnectionListener): Promise<SshConnection>;
}
