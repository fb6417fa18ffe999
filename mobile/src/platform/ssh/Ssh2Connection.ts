import { Client, type AnyAuthMethod, type ConnectConfig, type VerifyCallback } from 'ssh2';
import type { Duplex } from 'stream';

import type {
  AuthenticationAttempt,
  Authenticator,
  HostKey,
  SshConnectionListener,
  SshTarget,
} from '../../types/ssh';
import { selectAlgorithms } from './algorithms';
import { createDeferred } from './deferred';
import { describePublicKey } from './describePublicKey';
import { RequestTracker } from './RequestTracker';
import { createSshError } from './sshErrors';
import { startKeepalive, type Keepalive } from './startKeepalive';

const WINDOW_SIZES = {
  // Small, so that little output is queued ahead of the reply to Ctrl-C.
  pty: 256 * 1024,
  // Covers the bandwidth-delay product of 1 Gbit/s at 60 ms.
  sftp: 8 * 1024 * 1024,
  // Twice OpenSSH's. A stalled reader can hold this much per forwarded connection.
  'direct-tcpip': 4 * 1024 * 1024,
};

/** Additions from the ssh2 patches client-ping, agent-connection-event and channel-window-sizes. */
type PatchedClient = Client & {
  ping(onReply: () => void): void;
  on(event: 'agent connection', listener: (channel: Duplex) => void): void;
};
type PatchedConfig = ConnectConfig & { windowSizes: typeof WINDOW_SIZES };

/** The lifecycle of one ssh2 client: key exchange, authentication, keepalive and close. */
export class Ssh2Connection {
  readonly client = new Client() as PatchedClient;
  readonly requests: RequestTracker;
  private readonly hostKey = createDeferred<HostKey>();
  private readonly authentication = createDeferred<void>();
  private socket: Duplex | null = null;
  private acceptHostKey: VerifyCallback | null = null;
  private authenticator: Authenticator | null = null;
  private stepTimer: ReturnType<typeof setTimeout> | undefined;
  private keepalive: Keepalive | null = null;
  private isClosed = false;

  constructor(
    private readonly target: SshTarget,
    private readonly listener: SshConnectionListener,
    private readonly timeoutMs: number,
  ) {
    this.requests = new RequestTracker(timeoutMs);
  }

  readHostKey(openSocket: () => Promise<Duplex>): Promise<HostKey> {
    // The request to a jump host has its own timeout.
    if (!this.target.jumpConnectionId) this.startStepTimer('TCP connect');
    openSocket()
      .then((socket) => this.exchangeKeys(socket))
      .catch((error: Error) => this.close(error));
    return this.hostKey.promise;
  }

  authenticate(authenticator: Authenticator): Promise<void> {
    if (!this.isClosed) {
      this.authenticator = authenticator;
      this.acceptHostKey?.(true);
    }
    return this.authentication.promise;
  }

  ping(): Promise<void> {
    return new Promise((resolve) => {
      // ssh2 also runs the callback when the connection closes.
      if (this.socket?.writable) this.client.ping(() => this.isClosed || resolve());
    });
  }

  checkLink(intervalMs: number): void {
    if (!this.isClosed) this.keepalive?.checkLink(intervalMs);
  }

  close(error: Error): void {
    if (this.isClosed) return;
    this.isClosed = true;
    clearTimeout(this.stepTimer);
    this.keepalive?.stop();
    this.hostKey.reject(error);
    this.authentication.reject(error);
    this.requests.rejectAll(error);
    this.listener.onClose(error);
    this.socket?.destroy();
    // A tunnelled socket emits 'close' only after a reply from the jump host, which may be
    // unreachable. ssh2 closes the channels of this connection on that event.
    if (this.target.jumpConnectionId) this.socket?.emit('close');
  }

  private exchangeKeys(socket: Duplex): void {
    if (this.isClosed) {
      socket.destroy();
      return;
    }
    this.socket = socket;
    this.startStepTimer('Identification');
    this.client
      .on('banner', (text) => this.listener.onBanner(text))
      .on('change password', (instructions, sendPassword) =>
        this.awaitAuthenticator(
          (authenticator) => authenticator.getNewPassword(instructions),
          sendPassword,
        ),
      )
      .on('ready', () => this.handleReady(socket))
      .on('error', (error) => this.close(this.convertClientError(error)))
      .on('end', () => this.close(createSshError('connectionLost', 'The server sent EOF')))
      .on('close', () => this.close(createSshError('connectionLost', 'The socket closed')));

    const config: PatchedConfig = {
      sock: socket,
      username: this.target.username,
      algorithms: selectAlgorithms(this.target.trustedKeyType),
      windowSizes: WINDOW_SIZES,
      // ssh2's own timeout would keep running during a prompt.
      readyTimeout: 0,
      hostVerifier: (keyBlob: Buffer, verify: VerifyCallback) =>
        this.verifyHostKey(keyBlob, verify),
      authHandler: (methods, isPartialSuccess, sendAttempt) => {
        const status = { methods, isPartialSuccess: Boolean(isPartialSuccess) };
        this.awaitAuthenticator(
          (authenticator) => authenticator.getNextAttempt(status),
          (attempt) => {
            if (attempt) sendAttempt(this.convertAttempt(attempt));
            else this.close(createSshError('authenticationFailed', `Rejected: methods=${methods}`));
          },
        );
      },
    };
    this.client.connect(config);
    // As in OpenSSH, no later step has a timeout: the server may be waiting for a push approval.
    socket.once('data', () => clearTimeout(this.stepTimer));
  }

  private verifyHostKey(keyBlob: Buffer, verify: VerifyCallback): void {
    const presentedKey = describePublicKey(keyBlob);
    if (this.acceptHostKey) {
      // A rekey must present the key that was accepted.
      this.hostKey.promise.then(
        (acceptedKey) => verify(acceptedKey.fingerprint === presentedKey.fingerprint),
        () => {},
      );
      return;
    }
    this.acceptHostKey = verify;
    this.hostKey.resolve(presentedKey);
  }

  private convertAttempt(attempt: AuthenticationAttempt): AnyAuthMethod {
    const { username } = this.target;
    switch (attempt.method) {
      case 'none':
        return { type: 'none', username };
      case 'password':
        return { type: 'password', username, password: attempt.password };
      case 'publickey': {
        const { privateKey: key, certificateBase64 } = attempt;
        // From the ssh2 patch user-certificates.
        const certificate = certificateBase64 && Buffer.from(certificateBase64, 'base64');
        return { type: 'publickey', username, key, certificate } as AnyAuthMethod;
      }
      case 'keyboard-interactive':
        return {
          type: 'keyboard-interactive',
          username,
          prompt: (name, text, _language, sshPrompts, sendAnswers) => {
            const instructions = `${name}\n${text}`.trim();
            const prompts = sshPrompts.map(({ prompt, echo }) => ({
              text: prompt,
              isEchoed: Boolean(echo),
            }));
            this.awaitAuthenticator(
              (authenticator) => authenticator.answerChallenge({ instructions, prompts }),
              sendAnswers,
            );
          },
        };
    }
  }

  private awaitAuthenticator<Reply>(
    requestReply: (authenticator: Authenticator) => Promise<Reply>,
    sendReply: (reply: Reply) => void,
  ): void {
    if (!this.authenticator) return;
    requestReply(this.authenticator)
      .then((reply) => {
        if (!this.isClosed) sendReply(reply);
      })
      .catch((error: Error) => this.close(error));
  }

  private handleReady(socket: Duplex): void {
    this.keepalive = startKeepalive({
      socket,
      sendPing: (onReply) => this.client.ping(onReply),
      onLatency: (latencyMs) => {
        this.requests.startTimeouts();
        if (!this.isClosed) this.listener.onLatency(latencyMs);
      },
      onSilence: (silenceMs) => this.listener.onSilence(silenceMs),
    });
    this.authentication.resolve();
  }

  private convertClientError(error: Error & { level?: string }): Error {
    if (this.keepalive || error.level === 'client-socket') {
      return createSshError('connectionLost', error.message);
    }
    const isRejection = /authentication failures/i.test(error.message);
    return createSshError(isRejection ? 'authenticationFailed' : 'handshakeFailed', error.message);
  }

  private startStepTimer(step: string): void {
    clearTimeout(this.stepTimer);
    const { host, port } = this.target;
    const message = `${step} timed out: host=${host} port=${port} timeoutMs=${this.timeoutMs}`;
    this.stepTimer = setTimeout(
      () => this.close(createSshError('timeout', message)),
      this.timeoutMs,
    );
  }
}
