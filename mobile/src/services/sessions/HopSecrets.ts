import { CodedError } from '../../types/errors';
import type { ServerProfile } from '../../types/profile';
import type { InputRequest, InputResponse } from '../../types/prompt';
import { formatLogin } from '../profiles/formatAddress';
import type { ConnectionDependencies, Interaction } from './connectionTypes';
import type { ParsedChallenge } from './parseChallenge';

type Question = Pick<InputRequest, 'fields' | 'message'>;

/** The passwords and codes of one sign-in, from the keychain or from the user. */
export class HopSecrets {
  private isSavedPasswordRead = false;
  private lastPassword: string | null = null;
  private isLastPasswordReusable = false;
  /** Whether the keychain has, or is to get, the password that the server accepts. */
  private isPasswordKept = false;
  private passwordToSave: string | null = null;
  /** Whether `lastPassword` was sent since the last rejection. */
  private isPasswordSent = false;
  private isRetry = false;

  constructor(
    private readonly dependencies: ConnectionDependencies,
    private readonly hop: ServerProfile,
    private readonly chain: ServerProfile[],
    private readonly interaction: Interaction,
  ) {}

  recordRejection({ isPasswordReusable }: { isPasswordReusable: boolean }): void {
    this.isRetry = true;
    this.isPasswordSent = false;
    this.isLastPasswordReusable = isPasswordReusable;
    if (this.passwordToSave !== this.lastPassword) this.passwordToSave = null;
  }

  recordPartialSuccess(): void {
    this.isRetry = false;
  }

  async answerChallenge({ kind, ...question }: ParsedChallenge): Promise<string[]> {
    switch (kind) {
      case 'password':
        return [await this.getPassword(question.message)];
      case 'currentPassword':
        // PAM asks for it to change an expired password, which it has just accepted.
        this.isLastPasswordReusable = this.isPasswordSent;
        return [await this.getPassword(question.message)];
      case 'newPassword':
        return [await this.getNewPassword(question)];
      case 'other':
        this.interaction.requireUser();
        return (await this.requestInput(question)).values;
    }
  }

  async getPassword(message?: string): Promise<string> {
    if (!this.isLastPasswordReusable || this.lastPassword === null) {
      this.lastPassword = (await this.readSavedPassword()) ?? (await this.requestPassword(message));
    }
    this.isLastPasswordReusable = false;
    this.isPasswordSent = true;
    return this.lastPassword;
  }

  async getNewPassword(question: Question): Promise<string> {
    this.interaction.requireUser({ isRequiredOnReconnect: false });
    const { values } = await this.requestInput({
      ...question,
      title: 'Change your password',
      submitLabel: 'Continue',
    });
    const [password = ''] = values;
    if (this.isPasswordKept) this.passwordToSave = password;
    return password;
  }

  /** Call after the server has accepted the login. */
  async saveAcceptedPassword(): Promise<void> {
    if (this.passwordToSave === null) return;
    await this.dependencies.passwords.writePassword(this.chain, this.passwordToSave);
  }

  /** Null from the second call on. */
  private async readSavedPassword(): Promise<string | null> {
    if (this.isSavedPasswordRead) return null;
    this.isSavedPasswordRead = true;
    const password = await this.dependencies.passwords.readPassword(this.chain);
    this.isPasswordKept = password !== null;
    return password;
  }

  private async requestPassword(message: string | undefined): Promise<string> {
    this.interaction.requireUser({ isRequiredOnReconnect: false });
    const { values, isOptionChecked } = await this.requestInput({
      message,
      fields: [{ label: 'Password', isSecret: true }],
      optionLabel: 'Save in the keychain',
    });
    const [password = ''] = values;
    this.isPasswordKept = isOptionChecked;
    this.passwordToSave = isOptionChecked ? password : null;
    if (!isOptionChecked) this.interaction.requireUser();
    return password;
  }

  private async requestInput(request: Question & Partial<InputRequest>): Promise<InputResponse> {
    const error = this.isRetry ? 'The server did not accept that. Try again.' : undefined;
    this.isRetry = false;
    const response = await this.dependencies.prompter.requestInput(
      {
        title: `Sign in to ${this.hop.name}`,
        subtitle: formatLogin(this.hop),
        error,
        submitLabel: 'Sign in',
        ...request,
      },
      this.interaction.signal,
    );
    if (!response) throw new CodedError('cancelled', 'Sign-in prompt was cancelled');
    return response;
  }
}
