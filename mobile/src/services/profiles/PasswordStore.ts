import { z } from 'zod';

import type { ServerProfile } from '../../types/profile';
import type { SecretStore } from '../storage/SecretStore';
import { getRouteKey } from './getRouteKey';

/** `destination` is a route key. */
const CREDENTIAL_FORMAT = { schema: z.object({ destination: z.string(), password: z.string() }) };

function getSecretName(chain: ServerProfile[]): string {
  return `password.${chain.at(-1)?.id}`;
}

/** Each `chain` comes from `resolveJumpChain`; the password belongs to its last hop. */
export class PasswordStore {
  constructor(private readonly secrets: SecretStore) {}

  /** Null unless a password was saved for exactly this host, port, username and jump chain. */
  async readPassword(chain: ServerProfile[]): Promise<string | null> {
    const credential = await this.secrets.readValue(getSecretName(chain), CREDENTIAL_FORMAT);
    return credential?.destination === getRouteKey(chain) ? credential.password : null;
  }

  /** A null `password` deletes the saved one. If `saveRecord` rejects, the previous one returns. */
  writePassword(
    chain: ServerProfile[],
    password: string | null,
    saveRecord?: () => Promise<void>,
  ): Promise<void> {
    const credential = password === null ? null : { destination: getRouteKey(chain), password };
    return this.secrets.writeValue(getSecretName(chain), CREDENTIAL_FORMAT, credential, saveRecord);
  }
}
