import type { WebAdapters } from '../../mobile/src/types/webAdapters';
import type { BridgeServices } from '../bridge/bridgeServices';
import { IframeBrowserView } from './IframeBrowserView';

export function createWebStandIns({ tcpSockets }: BridgeServices): WebAdapters {
  return { tcpSockets, BrowserView: IframeBrowserView, hasSharedCookieJar: true };
}
