import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PlatformAdapters } from '../types/adapters';
import { createDeviceEvents } from './createDeviceEvents';
import { createFileAdapters } from './files/createFileAdapters';
import { createKeyAdapters } from './keys/createKeyAdapters';
import { NativeHtmlView } from './NativeHtmlView';
import { secureStoreKeychain } from './secureStoreKeychain';
import { createSshTransport } from './ssh/createSshTransport';
import { openNativeSocket } from './tcp/openNativeSocket';

export function createPlatformAdapters(): PlatformAdapters {
  return {
    ...createKeyAdapters(),
    ...createFileAdapters(),
    sshTransport: createSshTransport(openNativeSocket),
    storage: AsyncStorage,
    keychain: secureStoreKeychain,
    deviceEvents: createDeviceEvents(),
    HtmlView: NativeHtmlView,
  };
}
