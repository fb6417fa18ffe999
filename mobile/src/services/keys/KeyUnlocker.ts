import { CodedError } from '../../types/errors';
import type { DecodedKey, KeyCodec, KeySecret } from '../../types/keyAdapters';
import type { BcryptParameters } from '../../types/keyDerivation';
import type { Prompter } from '../../types/prompt';
import type { Interaction } from '../sessions/connectionTypes';
import type { KeyDerivationQueue } from './KeyDerivationQueue';

/** Decodes a private key, and asks for its passphrase until it is right or the user cancels. */
export class KeyUnlocker {
  constructor(
    private readonly codec: KeyCodec,
    private readonly prompter: Prompter,
    private readonly derivations: KeyDerivationQueue,
  ) {}

  async unlockKey(
    pem: string,
    keyName: string,
    interaction?: Interaction,
  ): Promise<{ key: DecodedKey; isEncrypted: boolean }> {
    let result = await this.codec.decodeKey(pem);
    let attemptCount = 0;
    while (result.status === 'encrypted') {
      interaction?.requireUser();
      const passphrase = await this.requestPassphrase(keyName, attemptCount > 0, interaction);
      attemptCount += 1;
      if (passphrase === '') continue;
      const secret = await this.createSecret(passphrase, result.bcrypt, interaction);
      result = await this.codec.decodeKey(pem, secret);
    }
    if (result.status === 'decoded') return { key: result.key, isEncrypted: attemptCount > 0 };
    throw new CodedError(
      result.status === 'unsupported' ? 'keyUnsupported' : 'keyCorrupt',
      `Key cannot be decoded: status=${result.status}`,
    );
  }

  private async requestPassphrase(
    keyName: string,
    isRetry: boolean,
    interaction?: Interaction,
  ): Promise<string> {
    const response = await this.prompter.requestInput(
      {
        title: 'Unlock key',
        subtitle: keyName,
        error: isRetry ? 'That passphrase did not unlock the key. Try again.' : undefined,
        fields: [{ label: 'Passphrase', isSecret: true }],
        submitLabel: 'Unlock',
      },
      interaction?.signal,
    );
    if (!response) throw new CodedError('cancelled', 'Passphrase prompt was cancelled');
    return response.values[0] ?? '';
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
