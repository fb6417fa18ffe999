import type { KeyAdapters } from '../../mobile/src/types/keyAdapters';
import type { BridgeServices } from '../bridge/bridgeServices';

export function createKeyStandIns(_services: BridgeServices): KeyAdapters {
  return {};
}
