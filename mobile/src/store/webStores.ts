import type { FeatureContext } from './coreStores';
import type { createMonitorStores } from './monitorStores';
import type { createSecurityStores } from './securityStores';

type WebContext = FeatureContext &
  ReturnType<typeof createSecurityStores> &
  ReturnType<typeof createMonitorStores>;

export function createWebStores(_context: WebContext) {
  return {};
}
