import type { KeyAdapters } from '../../mobile/src/types/keyAdapters';
import type { BridgeServices } from '../bridge/bridgeServices';

export function createKeyStandIns(_services: BridgeServices): KeyAdapters {
  return {
    biometrics: {
      getKinds: async () => ['face'],
      hasScreenLock: async () => true,
      authenticate: async () => true,
    },
    setAppSwitcherPrivacy: async () => {},
  };
}
