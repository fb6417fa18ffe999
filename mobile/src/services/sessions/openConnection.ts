import { CodedError, getErrorCode } from '../../types/errors';
import type { ServerProfile } from '../../types/profile';
import type { SshConnection, TransportConnection } from '../../types/ssh';
import { resolveJumpChain } from '../profiles/resolveJumpChain';
import type {
  ConnectionDependencies,
  ConnectionStep,
  Interaction,
  UserRequirement,
} from './connectionTypes';
import { createPooledConnection } from './createPooledConnection';
import { HopAuthenticator, type HopKey } from './HopAuthenticator';
import { HopSecrets } from './HopSecrets';
import { UNATTENDED_SIGN_IN_TIMEOUT_MS } from './linkPolicy';
import { SessionChannelPool } from './SessionChannelPool';
import { getHostAddress, verifyHostKey } from './verifyHostKey';

/** A failure to connect, or the loss of a connection, at one hop. */
export class ConnectionError extends CodedError {
  constructor(
    override readonly cause: unknown,
    readonly hop: ServerProfile,
  ) {
    super(getErrorCode(cause), cause instanceof Error ? cause.message : String(cause));
  }
}

export interface ConnectionOptions {
  /** Aborting cancels the attempt, or closes every hop of the established connection. */
  signal: AbortSignal;
  /** When false, a step that needs the user fails with `interactionRequired`. */
  isInteractive: boolean;
  /** Applies only without `isInteractive`. Default: `UNATTENDED_SIGN_IN_TIMEOUT_MS`. */
  timeoutMs?: number;
  /** Whether the profile's agent forwarding applies. Default: false. */
  canForwardAgent?: boolean;
  onStep?(step: ConnectionStep, hop: ServerProfile): void;
  onBanner?(text: string): void;
  onLatency?(latencyMs: number): void;
  /** The link has been silent this long. 0 when data arrives again. */
  onSilence?(silenceMs: number): void;
  /** An action of the user started or stopped waiting for a session channel. */
  onChannelWait?(isWaiting: boolean): void;
  /** The established connection closed, other than through `signal`. */
  onLoss?(error: ConnectionError): void;
}

export interface EstablishedConnection {
  connection: SshConnection;
  canReconnectUnattended: boolean;
  /** False when the last hop signed in without its key, as a server without key sign-in makes it. */
  isKeyAccepted: boolean;
  /** Pings every hop now, and from then on every `intervalMs`. */
  checkLink(intervalMs: number): void;
}

/** Connects to `profile` through its jump hosts. Rejects with a `ConnectionError`. */
export function openConnection(
  dependencies: ConnectionDependencies,
  profile: ServerProfile,
  options: ConnectionOptions,
): Promise<EstablishedConnection> {
  return new ChainConnector(dependencies, profile, options).connectChain();
}

class ChainConnector implements Interaction {
  private readonly abortController = new AbortController();
  readonly signal = this.abortController.signal;
  private readonly connections: TransportConnection[] = [];
  private readonly channelPool = new SessionChannelPool((isWaiting) =>
    this.options.onChannelWait?.(isWaiting),
  );
  private readonly keys = new Map<ServerProfile['keyId'], HopKey>();
  private currentHop: ServerProfile;
  private firstError: ConnectionError | null = null;
  private isEstablished = false;
  private canReconnectUnattended = true;

  constructor(
    private readonly dependencies: ConnectionDependencies,
    private readonly profile: ServerProfile,
    private readonly options: ConnectionOptions,
  ) {
    this.currentHop = profile;
  }

  requireUser(requirement: UserRequirement = {}): void {
    const { isRequiredOnReconnect = true, unattendedCode = 'interactionRequired' } = requirement;
    if (!this.options.isInteractive) {
      throw new CodedError(unattendedCode, 'Connection needs a prompt: isInteractive=false');
    }
    if (isRequiredOnReconnect) this.canReconnectUnattended = false;
  }

  async connectChain(): Promise<EstablishedConnection> {
    const { keyProvider, getProfiles } = this.dependencies;
    this.options.signal.addEventListener('abort', this.cancelChain);
    if (this.options.signal.aborted) this.cancelChain();
    const { isInteractive, timeoutMs = UNATTENDED_SIGN_IN_TIMEOUT_MS } = this.options;
    const timer = isInteractive
      ? undefined
      : setTimeout(() => this.expireChain(timeoutMs), timeoutMs);
    try {
      const chain = resolveJumpChain(this.profile, getProfiles());
      await keyProvider.authorizeChain(chain, this);
      // Unlocked before connecting, so that a passphrase prompt cannot outlast LoginGraceTime.
      await this.loadPrivateKeys(chain);
      const jumpHosts = chain.slice(0, -1);
      for (const [index, hop] of jumpHosts.entries()) {
        await this.connectHop(hop, chain.slice(0, index));
      }
      const { connection, isKeyAccepted } = await this.connectHop(this.profile, jumpHosts);
      this.throwIfClosed();
      this.isEstablished = true;
      const createAgent = () =>
        this.options.canForwardAgent ? keyProvider.createAgent(chain) : null;
      return {
        connection: createPooledConnection(connection, this.channelPool, createAgent),
        isKeyAccepted,
        canReconnectUnattended: this.canReconnectUnattended,
        checkLink: (intervalMs) => this.connections.forEach((hop) => hop.checkLink(intervalMs)),
      };
    } catch (error) {
      throw this.closeChain(error, this.currentHop);
    } finally {
      clearTimeout(timer);
    }
  }

  /** A key that several hops share is unlocked once. */
  private async loadPrivateKeys(chain: ServerProfile[]): Promise<void> {
    const { keyProvider } = this.dependencies;
    for (const hop of chain) {
      if (hop.authType !== 'key' || this.keys.has(hop.keyId)) continue;
      this.currentHop = hop;
      const privateKey = await keyProvider.loadPrivateKey(hop, this);
      this.keys.set(hop.keyId, { privateKey, certificate: keyProvider.findCertificate(hop) });
    }
  }

  private async connectHop(
    hop: ServerProfile,
    jumpHosts: ServerProfile[],
  ): Promise<{ connection: TransportConnection; isKeyAccepted: boolean }> {
    const { dependencies, options } = this;
    const address = getHostAddress(hop, jumpHosts);
    const trustedKey = dependencies.trustedHosts.findTrustedHost(address);
    const showText = (text: string) => options.onBanner?.(text);
    // LoginGraceTime may end while the user compares fingerprints. The hop then connects again.
    let isLossRecoverable = false;
    this.currentHop = hop;

    this.startStep('connecting');
    const connection = await dependencies.transport.createConnection(
      {
        host: hop.host,
        port: hop.port,
        username: hop.username,
        jumpConnectionId: this.connections.at(-1)?.id,
        trustedKeyType: trustedKey?.keyType,
      },
      {
        onBanner: showText,
        onLatency: (latencyMs) => {
          if (hop === this.profile) options.onLatency?.(latencyMs);
        },
        onSilence: (silenceMs) => {
          if (hop === this.profile) options.onSilence?.(silenceMs);
        },
        onClose: (error) => {
          if (!isLossRecoverable) this.closeChain(error, hop);
        },
      },
    );
    this.connections.push(connection);
    this.throwIfClosed();
    const hostKey = await connection.readHostKey();

    this.startStep('hostCheck');
    isLossRecoverable = trustedKey?.fingerprint !== hostKey.fingerprint;
    await verifyHostKey(dependencies, hop.name, address, hostKey, this);

    this.startStep('authenticating');
    const secrets = new HopSecrets(dependencies, hop, [...jumpHosts, hop], this);
    const key = hop.authType === 'key' ? this.keys.get(hop.keyId) : undefined;
    const authenticator = new HopAuthenticator(key, secrets, this, showText);
    try {
      await connection.authenticate({
        getNextAttempt: (status) => {
          isLossRecoverable = false;
          // Recorded here, because a transport passes on only an error's code and message.
          return authenticator.getNextAttempt(status).catch((error: unknown) => {
            throw this.closeChain(error, hop);
          });
        },
        answerChallenge: (challenge) => authenticator.answerChallenge(challenge),
        getNewPassword: (message) =>
          secrets.getNewPassword({ message, fields: [{ label: 'New password', isSecret: true }] }),
      });
    } catch (error) {
      if (!isLossRecoverable) throw error;
      this.connections.pop();
      return this.connectHop(hop, jumpHosts);
    }
    await secrets.saveAcceptedPassword();
    return { connection, isKeyAccepted: authenticator.isKeyAccepted() };
  }

  private startStep(step: ConnectionStep): void {
    this.throwIfClosed();
    this.options.onStep?.(step, this.currentHop);
  }

  private throwIfClosed(): void {
    if (this.firstError) throw this.firstError;
  }

  private readonly cancelChain = (): void => {
    this.isEstablished = false;
    this.closeChain(new CodedError('cancelled', 'Connection was cancelled'), this.currentHop);
  };

  private expireChain(timeoutMs: number): void {
    const message = `Sign-in timed out: timeoutMs=${timeoutMs}`;
    this.closeChain(new CodedError('timeout', message), this.currentHop);
  }

  /** Closes every hop. The first cause is kept, because closing one hop fails the others. */
  private closeChain(cause: unknown, hop: ServerProfile): ConnectionError {
    const isFirstCause = this.firstError === null;
    const error = (this.firstError ??= new ConnectionError(cause, hop));
    if (isFirstCause) {
      this.options.signal.removeEventListener('abort', this.cancelChain);
      this.abortController.abort();
      // Reported before channels close, so that their owners see the session as disconnected.
      if (this.isEstablished) this.options.onLoss?.(error);
      this.channelPool.dispose();
    }
    for (const connection of this.connections.splice(0).reverse()) connection.close();
    return error;
  }
}
