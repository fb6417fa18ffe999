import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import type { PlatformAdapters } from '../types/adapters';
import { createDeviceEvents } from './createDeviceEvents';
import { createHttpSyncStore } from './createHttpSyncStore';
import { createFileAdapters } from './files/createFileAdapters';
import { getHourCycle } from './getHourCycle';
import { createKeyAdapters } from './keys/createKeyAdapters';
import { NativeHtmlView } from './NativeHtmlView';
import { secureStoreKeychain } from './secureStoreKeychain';
import { createSshTransport } from './ssh/createSshTransport';
import { openNativeSocket } from './tcp/openNativeSocket';
import { createSystemAdapters } from './system/createSystemAdapters';
import { createForwardAdapters } from './forwards/createForwardAdapters';

export function createPlatformAdapters(): PlatformAdapters {
  return {
    ...createKeyAdapters(),
    ...createFileAdapters(),
    ...createSystemAdapters(),
    ...createForwardAdapters(),
    sshTransport: createSshTransport(openNativeSocket),
    storage: AsyncStorage,
    keychain: secureStoreKeychain,
    deviceEvents: createDeviceEvents(),
    getHourCycle,
    buildSettings: {
      version: Constants.expoConfig?.version ?? '',
      syncUrl: Constants.expoConfig?.extra?.syncUrl,
      desktopUrl: Constants.expoConfig?.extra?.desktopUrl,
    },
    createSyncStore: createHttpSyncStore,
    HtmlView: NativeHtmlView,
  };
}
