import type { ErrorCode } from '../../types/errors';
import type { ServerProfile } from '../../types/profile';
import type { Prompter } from '../../types/prompt';
import type { HostKey, PrivateKeyText, SshTransport } from '../../types/ssh';
import type { KeyCertificate } from '../../types/sshKey';
import type { ByteStream } from '../../types/stream';
import type { HostAddress, TrustedHost } from '../../types/trustedHost';
import type { PasswordStore } from '../profiles/PasswordStore';

export type ConnectionStep = 'connecting' | 'hostCheck' | 'authenticating';

export interface UserRequirement {
  /** Default: true. */
  isRequiredOnReconnect?: boolean;
  /** Default: `interactionRequired`. */
  unattendedCode?: ErrorCode;
}

/** What one connection attempt may ask of the user. */
export interface Interaction {
  signal: AbortSignal;
  /**
   * Call before any prompt. Throws `unattendedCode` in an unattended attempt, and records
   * that a reconnect cannot be unattended unless `isRequiredOnReconnect` is false.
   */
  requireUser(requirement?: UserRequirement): void;
}

export interface TrustedHostRepository {
  findTrustedHost(address: HostAddress): TrustedHost | undefined;
  trustHostKey(address: HostAddress, hostKey: HostKey): Promise<void>;
}

export interface KeyProvider {
  /** Runs before any network activity. Rejects when a required biometric check fails. */
  authorizeChain(chain: ServerProfile[], interaction: Interaction): Promise<void>;
  /** Returns the key of a profile whose `authType` is 'key', asking for its passphrase if needed. */
  loadPrivateKey(profile: ServerProfile, interaction: Interaction): Promise<PrivateKeyText>;
  findCertificate(profile: ServerProfile): KeyCertificate | undefined;
  /** The handler of agent streams for one connection. Null unless the route has a grant. */
  createAgent(chain: ServerProfile[]): ((stream: ByteStream) => void) | null;
}

export interface ConnectionDependencies {
  transport: SshTransport;
  prompter: Prompter;
  passwords: PasswordStore;
  trustedHosts: TrustedHostRepository;
  keyProvider: KeyProvider;
  getProfiles(): ServerProfile[];
}
