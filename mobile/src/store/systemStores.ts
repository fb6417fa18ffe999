import { startBackgroundActivity } from './backgroundActivity';
import type { FeatureContext } from './coreStores';
import type { createFileStores } from './fileStores';
import { createKeyboardStore } from './keyboardStore';
import { startLinkHandler } from './linkHandler';
import type { createMonitorStores } from './monitorStores';
import type { createSecurityStores } from './securityStores';
import { startStatusPublisher } from './statusPublisher';
import type { createTerminalStores } from './terminalStores';
import { createWindowStores } from './windowStore';

type SystemContext = FeatureContext &
  ReturnType<typeof createSecurityStores> &
  ReturnType<typeof createTerminalStores> &
  ReturnType<typeof createMonitorStores> &
  ReturnType<typeof createFileStores>;

export function createSystemStores(context: SystemContext) {
  const windows = createWindowStores(context);
  startLinkHandler({ ...context, windows });
  startStatusPublisher(context);
  startBackgroundActivity(context);
  return { windows, keyboard: createKeyboardStore({ ...context, windows }) };
}
