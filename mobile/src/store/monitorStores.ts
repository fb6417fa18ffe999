import type { FeatureContext } from './coreStores';

export function createMonitorStores(_context: FeatureContext) {
  return {};
}
