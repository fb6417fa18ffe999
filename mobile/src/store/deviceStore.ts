import { createStore } from 'zustand/vanilla';

import type { DeviceEvents } from '../types/adapters';

interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  /** Increases when the device returns to the foreground or joins a network: a time to retry. */
  resumeCount: number;
}

export type DeviceStore = ReturnType<typeof createDeviceStore>;

export function createDeviceStore(deviceEvents: DeviceEvents) {
  const store = createStore<DeviceState>(() => ({
    isOnline: true,
    isForeground: true,
    resumeCount: 0,
  }));
  deviceEvents.onNetworkChange((isOnline) =>
    store.setState(({ resumeCount }) => ({
      isOnline,
      resumeCount: resumeCount + Number(isOnline),
    })),
  );
  deviceEvents.onForegroundChange((isForeground) =>
    store.setState(({ resumeCount }) => ({
      isForeground,
      resumeCount: resumeCount + Number(isForeground),
    })),
  );
  return { store };
}
