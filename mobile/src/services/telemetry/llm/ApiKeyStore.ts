import { z } from 'zod';

import type { ServerProfile } from '../../../types/profile';
import { getRouteKey } from '../../profiles/getRouteKey';
import type { SecretStore } from '../../storage/SecretStore';

const version1Schema = z.object({ route: z.string(), apiKey: z.string() });
const storedKeySchema = z.object({ routeKey: z.string().nullable(), apiKey: z.string() });

function createFormat(chain: ServerProfile[]) {
  /** Version 1 named each hop's host and port only. */
  function addRouteKey(value: unknown) {
    const { route, apiKey } = version1Schema.parse(value);
    const isSameRoute = route === chain.map(({ host, port }) => `${host}:${port}`).join('>');
    return { routeKey: isSameRoute ? getRouteKey(chain) : null, apiKey };
  }
  return { schema: storedKeySchema, migrations: [addRouteKey] };
}

function getSecretName(chain: ServerProfile[], port: number): string {
  return `llmApiKey.${chain.at(-1)?.id}.${port}`;
}

/** A key is bound to the route it was saved for, so that an edited profile cannot leak it. */
export class ApiKeyStore {
  constructor(private readonly secrets: SecretStore) {}

  async readApiKey(chain: ServerProfile[], port: number): Promise<string | null> {
    const storedKey = await this.secrets.readValue(getSecretName(chain, port), createFormat(chain));
    return storedKey?.routeKey === getRouteKey(chain) ? storedKey.apiKey : null;
  }

  /** A null `apiKey` deletes the saved one. If `saveRecord` rejects, the previous one returns. */
  writeApiKey(
    chain: ServerProfile[],
    port: number,
    apiKey: string | null,
    saveRecord: () => Promise<void>,
  ): Promise<void> {
    const value = apiKey === null ? null : { routeKey: getRouteKey(chain), apiKey };
    return this.secrets.writeValue(
      getSecretName(chain, port),
      createFormat(chain),
      value,
      saveRecord,
    );
  }
}
