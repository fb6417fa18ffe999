import { AppLock } from '../services/appLock/AppLock';
import type { CoreStores } from './coreStores';

/** Connects the lock to the settings and to foreground changes. */
export function createAppLock({ adapters, settings, device, notices }: CoreStores): AppLock {
  const appLock = new AppLock(adapters.biometrics, () => settings.record.getValue());

  // Unreadable settings never become ready, so the app then stays locked.
  settings.record.store.subscribe(({ status, value }, previous) => {
    if (status === 'ready' && previous.status !== 'ready') appLock.handleSettingsLoaded();
    if (value.appLock !== previous.value.appLock)
      adapters.setAppSwitcherPrivacy(value.appLock).catch(notices.showError);
  });
  device.subscribe(({ isForeground }, previous) => {
    if (isForeground === previous.isForeground) return;
    if (isForeground) appLock.handleForeground();
    else appLock.handleBackground();
  });
  return appLock;
}
