import { CodedError } from '../../types/errors';
import type { DecodedKey, KeyCodec, KeySecret } from '../../types/keyAdapters';
import type { BcryptParameters } from '../../types/keyDerivation';
import type { InputResponse, Prompter } from '../../types/prompt';
import type { Interaction } from '../sessions/connectionTypes';
import type { KeyDerivationQueue } from './KeyDerivationQueue';

interface UnlockOptions {
  interaction?: Interaction;
  rememberedSecret?: KeySecret;
  /** Default: true. */
  isRememberOffered?: boolean;
}

interface UnlockedKey {
  key: DecodedKey;
  /** Undefined for a key without a passphrase. */
  secret: KeySecret | undefined;
  isRememberRequested: boolean;
}

/** Decodes a private key, and asks for its passphrase until it is right or the user cancels. */
export class KeyUnlocker {
  constructor(
    private readonly codec: KeyCodec,
    private readonly prompter: Prompter,
    private readonly derivations: KeyDerivationQueue,
  ) {}

  async unlockKey(pem: string, keyName: string, options: UnlockOptions = {}): Promise<UnlockedKey> {
    const { interaction, rememberedSecret } = options;
    let secret = rememberedSecret;
    let result = await this.codec.decodeKey(pem, secret);
    let response: InputResponse | undefined;
    while (result.status === 'encrypted') {
      interaction?.requireUser({ isRequiredOnReconnect: false });
      response = await this.requestPassphrase(keyName, response !== undefined, options);
      const [passphrase = ''] = response.values;
      if (passphrase === '') continue;
      secret = await this.createSecret(passphrase, result.bcrypt, interaction);
      result = await this.codec.decodeKey(pem, secret);
    }
    if (result.status !== 'decoded') {
      throw new CodedError(
        result.status === 'unsupported' ? 'keyUnsupported' : 'keyCorrupt',
        `Key cannot be decoded: status=${result.status}`,
      );
    }
    const isRememberRequested = response?.isOptionChecked ?? false;
    if (response && !isRememberRequested) interaction?.requireUser();
    return { key: result.key, secret, isRememberRequested };
  }

  private async requestPassphrase(
    keyName: string,
    isRetry: boolean,
    { interaction, isRememberOffered = true }: UnlockOptions,
  ): Promise<InputResponse> {
    const response = await this.prompter.requestInput(
      {
        title: 'Unlock key',
        subtitle: keyName,
        error: isRetry ? 'Wrong passphrase. Try again.' : undefined,
        fields: [{ label: 'Passphrase', isSecret: true }],
        optionLabel: isRememberOffered ? 'Remember passphrase' : undefined,
        submitLabel: 'Unlock',
      },
      interaction?.signal,
    );
    if (!response) throw new CodedError('cancelled', 'Passphrase prompt was cancelled');
    return response;
  }

  private async createSecret(
    passphrase: string,
    bcrypt: BcryptParameters | null,
    interaction?: Interaction,
  ): Promise<KeySecret> {
    if (!bcrypt) return { passphrase };
    const request = { ...bcrypt, passphrase };
    return {
      passphrase,
      derivedKey: await this.derivations.deriveKey(request, interaction?.signal),
    };
  }
}
