import { z } from 'zod';

import type { ServerProfile } from '../../types/profile';
import type { SecretStore } from '../storage/SecretStore';

const credentialSchema = z.object({ destination: z.string(), password: z.string() });

/** Identifies where a password may be sent: the login of every hop in `chain`. */
export function getDestinationKey(chain: ServerProfile[]): string {
  return JSON.stringify(
    chain.map(({ host, port, username }) => [host.toLowerCase(), port, username]),
  );
}

function getSecretName(profileId: string | undefined): string {
  return `password.${profileId}`;
}

/** Each `chain` comes from `resolveJumpChain`; the password belongs to its last hop. */
export class PasswordStore {
  constructor(private readonly secrets: SecretStore) {}

  /** Null unless a password was saved for exactly this host, port, username and jump chain. */
  async readPassword(chain: ServerProfile[]): Promise<string | null> {
    const text = await this.secrets.readSecret(getSecretName(chain.at(-1)?.id));
    if (text === null) return null;
    const { destination, password } = credentialSchema.parse(JSON.parse(text));
    return destination === getDestinationKey(chain) ? password : null;
  }

  writePassword(chain: ServerProfile[], password: string): Promise<void> {
    const credential = { destination: getDestinationKey(chain), password };
    return this.secrets.writeSecret(getSecretName(chain.at(-1)?.id), JSON.stringify(credential));
  }

  deletePassword(profileId: string): Promise<void> {
    return this.secrets.deleteSecret(getSecretName(profileId));
  }
}
