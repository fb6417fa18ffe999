import { createStore } from 'zustand/vanilla';

import type { PlatformAdapters } from '../types/adapters';

interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  /** From the removal of the last window from Android's Recents until the app is opened again. */
  isClosed: boolean;
  /** Increases when the device returns to the foreground or joins a network: a time to retry. */
  resumeCount: number;
}

export type DeviceStore = ReturnType<typeof createDeviceStore>;

export function createDeviceStore({ deviceEvents, backgroundService }: PlatformAdapters) {
  const store = createStore<DeviceState>(() => ({
    isOnline: true,
    isForeground: true,
    isClosed: false,
    resumeCount: 0,
  }));
  deviceEvents.onNetworkChange((isOnline) =>
    store.setState(({ resumeCount }) => ({
      isOnline,
      resumeCount: resumeCount + Number(isOnline),
    })),
  );
  deviceEvents.onForegroundChange((isForeground) =>
    store.setState(({ resumeCount, isClosed }) => ({
      isForeground,
      isClosed: isClosed && !isForeground,
      resumeCount: resumeCount + Number(isForeground),
    })),
  );
  backgroundService.onAppClose(() => store.setState({ isClosed: true }));
  return { store };
}
