import { CodedError } from '../../types/errors';
import type {
  AuthenticationAttempt,
  AuthenticationStatus,
  KeyboardChallenge,
  PrivateKeyText,
} from '../../types/ssh';
import type { KeyCertificate } from '../../types/sshKey';
import type { Interaction } from './connectionTypes';
import type { HopSecrets } from './HopSecrets';
import { KeyRejectedError } from './KeyRejectedError';
import { parseChallenge, type ParsedChallenge } from './parseChallenge';

// As NumberOfPasswordPrompts in ssh_config(5).
const MAX_FAILURE_COUNT = 3;

export interface HopKey {
  privateKey: PrivateKeyText;
  certificate: KeyCertificate | undefined;
}

function listKeyAttempts(key: HopKey | undefined): AuthenticationAttempt[] {
  if (!key) return [];
  const attempt = { method: 'publickey', privateKey: key.privateKey } as const;
  if (!key.certificate) return [attempt];
  return [{ ...attempt, certificateBase64: key.certificate.base64 }, attempt];
}

/** Chooses the methods for one hop. A rejected secret is never sent again unattended. */
export class HopAuthenticator {
  private lastMethod: AuthenticationAttempt['method'] | null = null;
  private lastChallengeKind: ParsedChallenge['kind'] | null = null;
  private failureCount = 0;
  private hasChallengeInAttempt = false;
  private isKeyboardInteractiveUsable = true;
  private hasPartialSuccess = false;
  private hasKeyPartialSuccess = false;
  private keyAttempts: AuthenticationAttempt[];

  constructor(
    private readonly key: HopKey | undefined,
    private readonly secrets: HopSecrets,
    private readonly interaction: Interaction,
    private readonly onInstructions: (text: string) => void,
  ) {
    this.keyAttempts = listKeyAttempts(key);
  }

  async getNextAttempt(status: AuthenticationStatus): Promise<AuthenticationAttempt | null> {
    this.recordResult(status);
    const attempt = await this.selectAttempt(status.methods);
    this.lastMethod = attempt?.method ?? null;
    this.lastChallengeKind = null;
    this.hasChallengeInAttempt = false;
    return attempt;
  }

  async answerChallenge(challenge: KeyboardChallenge): Promise<string[]> {
    const parsed = parseChallenge(challenge);
    this.hasChallengeInAttempt = true;
    // No dialog shows the text of these, as they are answered without the user.
    if (parsed.message && (parsed.fields.length === 0 || parsed.kind === 'currentPassword')) {
      this.onInstructions(`${parsed.message}\n`);
    }
    if (parsed.fields.length === 0) return [];
    this.lastChallengeKind = parsed.kind;
    return this.secrets.answerChallenge(parsed);
  }

  /** Call after the server has accepted the login. */
  isKeyAccepted(): boolean {
    return this.hasKeyPartialSuccess || this.lastMethod === 'publickey';
  }

  private recordResult({ isPartialSuccess }: AuthenticationStatus): void {
    if (isPartialSuccess) {
      this.hasPartialSuccess = true;
      this.failureCount = 0;
      this.secrets.recordPartialSuccess();
      if (this.lastMethod !== 'publickey') return;
      this.hasKeyPartialSuccess = true;
      this.keyAttempts = [];
    } else if (this.lastMethod === 'keyboard-interactive' && !this.hasChallengeInAttempt) {
      // sshd lists this method even when it has no backend for it.
      this.isKeyboardInteractiveUsable = false;
    } else if (this.lastMethod === 'password' || this.lastMethod === 'keyboard-interactive') {
      this.failureCount += 1;
      // PAM does not say which answer was wrong. A code is suspected first, and then the password.
      const isPasswordReusable =
        this.lastChallengeKind === 'newPassword' ||
        (this.lastChallengeKind === 'other' && this.failureCount === 1);
      this.secrets.recordRejection({ isPasswordReusable });
    }
  }

  private async selectAttempt(methods: string[] | null): Promise<AuthenticationAttempt | null> {
    const keyAttempt = (methods?.includes('publickey') ?? true) && this.keyAttempts.shift();
    if (keyAttempt) return keyAttempt;
    if (methods === null) return { method: 'none' };
    if (this.key && !this.hasPartialSuccess && methods.includes('publickey')) {
      throw new KeyRejectedError(this.key.certificate, methods);
    }
    // With AuthenticationMethods password,publickey the key is accepted only in second position.
    if (!this.hasPartialSuccess) this.keyAttempts = listKeyAttempts(this.key);
    if (this.failureCount >= MAX_FAILURE_COUNT) return null;
    if (this.failureCount > 0) {
      this.interaction.requireUser({
        isRequiredOnReconnect: false,
        unattendedCode: 'authenticationFailed',
      });
    }

    // Keyboard-interactive is first, as in OpenSSH: only it can carry a one-time code.
    if (this.isKeyboardInteractiveUsable && methods.includes('keyboard-interactive')) {
      return { method: 'keyboard-interactive' };
    }
    if (methods.includes('password'))
      return { method: 'password', password: await this.secrets.getPassword() };
    // A push that was denied without a word.
    if (this.hasPartialSuccess && !methods.includes('publickey')) return null;
    throw new CodedError('passwordNotAccepted', `No usable method: methods=${methods.join()}`);
  }
}
