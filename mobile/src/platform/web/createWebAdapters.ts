import { Platform } from 'react-native';

import type { WebAdapters } from '../../types/webAdapters';
import { NativeBrowserView } from './NativeBrowserView';
import { nativeTcpSockets } from './nativeTcpSockets';

export function createWebAdapters(): WebAdapters {
  return {
    tcpSockets: nativeTcpSockets,
    BrowserView: NativeBrowserView,
    // On iOS each incognito view has its own data store.
    hasSharedCookieJar: Platform.OS === 'android',
  };
}
