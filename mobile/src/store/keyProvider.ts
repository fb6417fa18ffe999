import { isConnectionProtected } from '../services/keys/keyUsage';
import type { KeyProvider } from '../services/sessions/connectionTypes';
import { CodedError } from '../types/errors';
import { createForwardedAgent, type ForwardedAgentDependencies } from './createForwardedAgent';

export function createKeyProvider(dependencies: ForwardedAgentDependencies): KeyProvider {
  const { profiles, keys, appLock } = dependencies;
  return {
    async authorizeChain(chain, interaction) {
      const allProfiles = profiles.store.getState();
      const protectedHops = chain.filter((hop) => isConnectionProtected(hop, allProfiles));
      if (protectedHops.length === 0) return;
      interaction.requireUser();
      const names = [...new Set(protectedHops.map(({ name }) => name))].join(' and ');
      if (!(await appLock.verifyOwner(`Connect to ${names}`))) {
        throw new CodedError(
          'biometricsFailed',
          `Owner check failed: profileId=${chain.at(-1)?.id}`,
        );
      }
    },
    loadPrivateKey: ({ keyId }, interaction) => keys.loadPrivateKey(keyId, interaction),
    findCertificate: ({ keyId }) => keys.findKey(keyId)?.certificate,
    createAgent: (chain) => createForwardedAgent(dependencies, chain),
  };
}
