import type { KeyAdapters } from '../../mobile/src/types/keyAdapters';

export function createFakeKeyAdapters(): KeyAdapters {
  return {
    biometrics: {
      getKinds: async () => ['face'],
      hasScreenLock: async () => true,
      authenticate: async () => true,
    },
    setAppSwitcherPrivacy: async () => {},
  };
}
