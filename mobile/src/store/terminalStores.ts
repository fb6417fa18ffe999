import type { FeatureContext } from './coreStores';

export function createTerminalStores(_context: FeatureContext) {
  return {};
}
