import { AppLock } from '../services/appLock/AppLock';
import type { RecordRegistry } from '../services/storage/RecordRegistry';
import type { PlatformAdapters } from '../types/adapters';
import type { AppSettingsStore } from './appSettingsStore';
import type { DeviceStore } from './deviceStore';
import type { NoticeStore } from './noticeStore';

interface Dependencies {
  adapters: PlatformAdapters;
  records: RecordRegistry;
  settings: AppSettingsStore;
  device: DeviceStore;
  notices: NoticeStore;
}

export type AppLockStore = AppLock;

/** Connects the lock to the settings and to foreground changes. */
export function createAppLockStore(dependencies: Dependencies): AppLockStore {
  const { adapters, records, settings, device, notices } = dependencies;
  const appLock = new AppLock(adapters.biometrics, settings.store.getState);

  // With unreadable settings, the app stays locked.
  records.store.subscribe(() => settings.isLoaded() && appLock.handleSettingsLoaded());
  settings.store.subscribe(({ appLock: isEnabled }, previous) => {
    if (isEnabled !== previous.appLock)
      adapters.setAppSwitcherPrivacy(isEnabled).catch(notices.showError);
  });
  device.store.subscribe(({ isForeground }, previous) => {
    if (isForeground === previous.isForeground) return;
    if (isForeground) appLock.handleForeground();
    else appLock.handleBackground();
  });
  return appLock;
}
