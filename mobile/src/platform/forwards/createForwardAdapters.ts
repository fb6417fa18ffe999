import { Platform } from 'react-native';

import type { ForwardAdapters } from '../../types/forwardAdapters';
import { NativeBrowserView } from './NativeBrowserView';
import { nativeTcpSockets } from './nativeTcpSockets';

export function createForwardAdapters(): ForwardAdapters {
  return {
    tcpSockets: nativeTcpSockets,
    BrowserView: NativeBrowserView,
    // On iOS each incognito view has its own data store.
    hasSharedCookieJar: Platform.OS === 'android',
  };
}
