import { isConnectionProtected } from '../services/keys/keyUsage';
import type { KeyProvider } from '../services/sessions/connectionTypes';
import { CodedError } from '../types/errors';
import { createAppLock } from './appLockStore';
import type { CoreStores } from './coreStores';
import { createKeyStore } from './keyStore';

export function createSecurityStores(core: CoreStores) {
  const appLock = createAppLock(core);
  const keys = createKeyStore(core);

  const keyProvider: KeyProvider = {
    async authorizeChain(chain, interaction) {
      const profiles = core.profiles.record.getValue();
      const protectedHops = chain.filter((hop) => isConnectionProtected(hop, profiles));
      if (protectedHops.length === 0) return;
      interaction.requireUser();
      const names = protectedHops.map(({ name }) => name).join(' and ');
      if (!(await appLock.verifyOwner(`Connect to ${names}`))) {
        throw new CodedError(
          'biometricsFailed',
          `Owner check failed: profileId=${chain.at(-1)?.id}`,
        );
      }
    },
    loadPrivateKey: ({ keyId }, interaction) => keys.loadPrivateKey(keyId, interaction),
  };
  return { appLock, keys, keyProvider };
}
