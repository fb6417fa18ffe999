import { CodedError } from '../../types/errors';
import type { ServerProfile } from '../../types/profile';
import type { InputRequest, InputResponse } from '../../types/prompt';
import type {
  AuthenticationAttempt,
  AuthenticationStatus,
  KeyboardChallenge,
  PrivateKeyText,
} from '../../types/ssh';
import { formatLogin } from '../profiles/formatAddress';
import type { ConnectionDependencies, Interaction } from './connectionTypes';

// As NumberOfPasswordPrompts in ssh_config(5).
const MAX_FAILURE_COUNT = 3;

function isPasswordChallenge({ prompts }: KeyboardChallenge): boolean {
  const [prompt] = prompts;
  if (!prompt || prompts.length > 1 || prompt.isEchoed) return false;
  // "ml@otp-gateway's password:" names a host, which must not be read as a request for a code.
  const text = prompt.text.replace(/\S+@\S+/g, '');
  return /password/i.test(text) && !/one.?time|otp|oath|token|code|new|retype/i.test(text);
}

/** Chooses the credentials for one hop. A rejected secret is never sent again unasked. */
export class HopAuthenticator {
  private lastMethod: AuthenticationAttempt['method'] | null = null;
  private failureCount = 0;
  private isSavedPasswordUsed = false;
  private hasChallengeInAttempt = false;
  private isKeyboardInteractiveUsable = true;
  private isKeyUsed = false;
  private hasPartialSuccess = false;
  private passwordToSave: string | null = null;

  constructor(
    private readonly dependencies: ConnectionDependencies,
    private readonly hop: ServerProfile,
    private readonly chain: ServerProfile[],
    private readonly privateKey: PrivateKeyText | null,
    private readonly interaction: Interaction,
  ) {}

  async getNextAttempt(status: AuthenticationStatus): Promise<AuthenticationAttempt | null> {
    this.recordResult(status);
    const attempt = await this.selectAttempt(status.methods);
    this.lastMethod = attempt?.method ?? null;
    this.hasChallengeInAttempt = false;
    return attempt;
  }

  async answerChallenge(challenge: KeyboardChallenge): Promise<string[]> {
    this.hasChallengeInAttempt = true;
    if (isPasswordChallenge(challenge)) return [await this.getPassword()];

    this.interaction.requireUser();
    const { values } = await this.requestInput({
      message: challenge.instructions,
      fields: challenge.prompts.map(({ text, isEchoed }) => ({
        label: text.trim().replace(/:$/, ''),
        isSecret: !isEchoed,
      })),
    });
    return values;
  }

  /** Call after the server has accepted the login. */
  async saveAcceptedPassword(): Promise<void> {
    if (this.passwordToSave === null) return;
    await this.dependencies.passwords.writePassword(this.chain, this.passwordToSave);
  }

  private recordResult({ isPartialSuccess }: AuthenticationStatus): void {
    if (isPartialSuccess) {
      this.hasPartialSuccess = true;
      this.failureCount = 0;
    } else if (this.lastMethod === 'keyboard-interactive' && !this.hasChallengeInAttempt) {
      // sshd lists this method even when it has no backend for it.
      this.isKeyboardInteractiveUsable = false;
    } else if (this.lastMethod === 'password' || this.lastMethod === 'keyboard-interactive') {
      this.failureCount += 1;
    }
  }

  private async selectAttempt(methods: string[] | null): Promise<AuthenticationAttempt | null> {
    if (this.privateKey !== null && !this.isKeyUsed && (methods?.includes('publickey') ?? true)) {
      this.isKeyUsed = true;
      return { method: 'publickey', privateKey: this.privateKey };
    }
    if (methods === null) return { method: 'none' };
    if (this.privateKey !== null && !this.hasPartialSuccess && methods.includes('publickey')) {
      throw new CodedError('keyRejected', `Public key was rejected: keyId=${this.hop.keyId}`);
    }
    // With AuthenticationMethods password,publickey the key is accepted only in second position.
    if (!this.hasPartialSuccess) this.isKeyUsed = false;
    if (this.failureCount >= MAX_FAILURE_COUNT) return null;
    if (this.failureCount > 0) this.requireUserAfterRejection();

    // Keyboard-interactive is first, as in OpenSSH: only it can carry a one-time code.
    if (this.isKeyboardInteractiveUsable && methods.includes('keyboard-interactive')) {
      return { method: 'keyboard-interactive' };
    }
    if (methods.includes('password'))
      return { method: 'password', password: await this.getPassword() };
    throw new CodedError('passwordNotAccepted', `No usable method: methods=${methods.join()}`);
  }

  private requireUserAfterRejection(): void {
    try {
      this.interaction.requireUser({ isRequiredOnReconnect: false });
    } catch {
      throw new CodedError('authenticationFailed', 'Saved password was rejected');
    }
  }

  private async getPassword(): Promise<string> {
    if (!this.isSavedPasswordUsed) {
      this.isSavedPasswordUsed = true;
      const savedPassword = await this.dependencies.passwords.readPassword(this.chain);
      if (savedPassword !== null) return savedPassword;
    }
    this.interaction.requireUser({ isRequiredOnReconnect: false });
    const { values, isOptionChecked } = await this.requestInput({
      fields: [{ label: 'Password', isSecret: true }],
      optionLabel: 'Save in the keychain',
    });
    const password = values[0] ?? '';
    this.passwordToSave = isOptionChecked ? password : null;
    if (!isOptionChecked) this.interaction.requireUser();
    return password;
  }

  private async requestInput(
    request: Pick<InputRequest, 'fields' | 'message' | 'optionLabel'>,
  ): Promise<InputResponse> {
    const response = await this.dependencies.prompter.requestInput(
      {
        ...request,
        title: `Sign in to ${this.hop.name}`,
        subtitle: formatLogin(this.hop),
        error: this.failureCount > 0 ? 'The server did not accept that. Try again.' : undefined,
        submitLabel: 'Sign in',
      },
      this.interaction.signal,
    );
    if (!response) throw new CodedError('cancelled', 'Sign-in prompt was cancelled');
    return response;
  }
}
