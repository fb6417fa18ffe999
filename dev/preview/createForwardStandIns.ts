import type { ForwardAdapters } from '../../mobile/src/types/forwardAdapters';
import type { BridgeServices } from '../bridge/bridgeServices';
import { IframeBrowserView } from './IframeBrowserView';

export function createForwardStandIns({ tcpSockets }: BridgeServices): ForwardAdapters {
  return { tcpSockets, BrowserView: IframeBrowserView, hasSharedCookieJar: true };
}
