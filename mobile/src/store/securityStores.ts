import type { KeyProvider } from '../services/sessions/connectionTypes';
import { CodedError } from '../types/errors';
import { createAppLock } from './appLockStore';
import type { CoreStores } from './coreStores';

export function createSecurityStores(core: CoreStores) {
  const keyProvider: KeyProvider = {
    authorizeChain: () => Promise.resolve(),
    loadPrivateKey: ({ keyId }) =>
      Promise.reject(new CodedError('keyMissing', `No key: keyId=${keyId}`)),
  };
  return { keyProvider, appLock: createAppLock(core) };
}
