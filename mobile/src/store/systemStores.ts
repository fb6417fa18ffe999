import type { FeatureContext } from './coreStores';
import type { createFileStores } from './fileStores';
import type { createMonitorStores } from './monitorStores';
import type { createSecurityStores } from './securityStores';
import type { createTerminalStores } from './terminalStores';
import { createWindowStores } from './windowStore';

type SystemContext = FeatureContext &
  ReturnType<typeof createSecurityStores> &
  ReturnType<typeof createTerminalStores> &
  ReturnType<typeof createMonitorStores> &
  ReturnType<typeof createFileStores>;

export function createSystemStores(context: SystemContext) {
  return { windows: createWindowStores(context) };
}
