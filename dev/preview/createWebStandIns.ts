import type { WebAdapters } from '../../mobile/src/types/webAdapters';
import type { BridgeServices } from '../bridge/bridgeServices';

export function createWebStandIns(_services: BridgeServices): WebAdapters {
  return {};
}
