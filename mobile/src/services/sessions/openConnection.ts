import { CodedError, getErrorCode } from '../../types/errors';
import type { ServerProfile } from '../../types/profile';
import type { PrivateKeyText, SshConnection, TransportConnection } from '../../types/ssh';
import { resolveJumpChain } from '../profiles/resolveJumpChain';
import type { ConnectionDependencies, ConnectionStep, Interaction } from './connectionTypes';
import { createPooledConnection } from './createPooledConnection';
import { HopAuthenticator } from './HopAuthenticator';
import { SessionChannelPool } from './SessionChannelPool';
import { getHostAddress, verifyHostKey } from './verifyHostKey';

/** A failure to connect, or the loss of a connection, at one hop. */
export class ConnectionError extends CodedError {
  constructor(
    cause: unknown,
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
  private readonly privateKeys = new Map<ServerProfile['keyId'], PrivateKeyText>();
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

  requireUser({ isRequiredOnReconnect } = { isRequiredOnReconnect: true }): void {
    if (!this.options.isInteractive) {
      throw new CodedError('interactionRequired', 'Connection needs a prompt: isInteractive=false');
    }
    if (isRequiredOnReconnect) this.canReconnectUnattended = false;
  }

  async connectChain(): Promise<EstablishedConnection> {
    const { keyProvider, getProfiles } = this.dependencies;
    this.options.signal.addEventListener('abort', this.cancelChain);
    if (this.options.signal.aborted) this.cancelChain();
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
      return {
        connection: createPooledConnection(connection, this.channelPool),
        isKeyAccepted,
        canReconnectUnattended: this.canReconnectUnattended,
        checkLink: (intervalMs) => this.connections.forEach((hop) => hop.checkLink(intervalMs)),
      };
    } catch (error) {
      throw this.closeChain(error, this.currentHop);
    }
  }

  /** A key that several hops share is unlocked once. */
  private async loadPrivateKeys(chain: ServerProfile[]): Promise<void> {
    for (const hop of chain) {
      if (hop.authType !== 'key' || this.privateKeys.has(hop.keyId)) continue;
      this.currentHop = hop;
      this.privateKeys.set(
        hop.keyId,
        await this.dependencies.keyProvider.loadPrivateKey(hop, this),
      );
    }
  }

  private async connectHop(
    hop: ServerProfile,
    jumpHosts: ServerProfile[],
  ): Promise<{ connection: TransportConnection; isKeyAccepted: boolean }> {
    const { dependencies, options } = this;
    const address = getHostAddress(hop, jumpHosts);
    this.currentHop = hop;

    this.startStep('connecting');
    const connection = await dependencies.transport.createConnection(
      {
        host: hop.host,
        port: hop.port,
        username: hop.username,
        jumpConnectionId: this.connections.at(-1)?.id,
        trustedKeyType: dependencies.trustedHosts.findTrustedHost(address)?.keyType,
      },
      {
        onBanner: (text) => options.onBanner?.(text),
        onLatency: (latencyMs) => {
          if (hop === this.profile) options.onLatency?.(latencyMs);
        },
        onSilence: (silenceMs) => {
          if (hop === this.profile) options.onSilence?.(silenceMs);
        },
        onClose: (error) => void this.closeChain(error, hop),
      },
    );
    this.connections.push(connection);
    this.throwIfClosed();
    const hostKey = await connection.readHostKey();

    this.startStep('hostCheck');
    await verifyHostKey(dependencies, hop.name, address, hostKey, this);

    this.startStep('authenticating');
    const chain = [...jumpHosts, hop];
    const privateKey = hop.authType === 'key' ? (this.privateKeys.get(hop.keyId) ?? null) : null;
    const authenticator = new HopAuthenticator(dependencies, hop, chain, privateKey, this);
    let isKeyPending = false;
    let isKeyAccepted = false;
    await connection.authenticate({
      async getNextAttempt(status) {
        isKeyAccepted ||= isKeyPending && status.isPartialSuccess;
        const attempt = await authenticator.getNextAttempt(status);
        isKeyPending = attempt?.method === 'publickey';
        return attempt;
      },
      answerChallenge: (challenge) => authenticator.answerChallenge(challenge),
    });
    await authenticator.saveAcceptedPassword();
    return { connection, isKeyAccepted: isKeyAccepted || isKeyPending };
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
