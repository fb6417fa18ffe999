import { isConnectionProtected } from '../services/keys/keyUsage';
import type { KeyProvider } from '../services/sessions/connectionTypes';
import { CodedError } from '../types/errors';
import type { AppLockStore } from './appLockStore';
import type { KeyStore } from './keyStore';
import type { ProfileStore } from './profileStore';

interface Dependencies {
  profiles: ProfileStore;
  keys: KeyStore;
  appLock: AppLockStore;
}

export function createKeyProvider({ profiles, keys, appLock }: Dependencies): KeyProvider {
  return {
    async authorizeChain(chain, interaction) {
      const allProfiles = profiles.store.getState();
      const protectedHops = chain.filter((hop) => isConnectionProtected(hop, allProfiles));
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
}
