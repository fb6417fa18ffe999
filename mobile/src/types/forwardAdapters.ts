import type { ComponentType, Ref } from 'react';

import type { ByteStream } from './stream';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** The width in CSS pixels at which a page is laid out under "Desktop layout". */
export const DESKTOP_LAYOUT_WIDTH = 1100;

export interface TcpListener {
  port: number;
  /** Stops accepting. Open connections continue. */
  close(): void;
}

/** The device's own TCP stack. */
export interface TcpSockets {
  /** Binds to 127.0.0.1. Rejects with the code `localPortInUse` or `localPortDenied`. */
  listen(port: number, onConnection: (stream: ByteStream) => void): Promise<TcpListener>;
  connect(host: string, port: number): Promise<ByteStream>;
}

export interface BrowserViewHandle {
  goBack(): void;
  goForward(): void;
  reload(): void;
}

export interface BrowserNavigation {
  url: string;
  canGoBack: boolean;
  canGoForward: boolean;
}

/** Shows a server's page. It has no message bridge, and starts without cookies. */
export interface BrowserViewProps {
  ref?: Ref<BrowserViewHandle>;
  url: string;
  isDesktopLayout: boolean;
  /** The page started a download. The view has saved nothing. */
  onDownload(url: string): void;
  /** Returns false to cancel the navigation. */
  onNavigationRequest(url: string, isTopFrame: boolean): boolean;
  onNavigationChange(navigation: BrowserNavigation): void;
  /** From 0 to 1. */
  onProgress(fraction: number): void;
  /** The page did not load, or the OS ended its process. The view must be remounted. */
  onError(description: string): void;
}

export interface ForwardAdapters {
  tcpSockets: TcpSockets;
  BrowserView: ComponentType<BrowserViewProps>;
  /** True where all browser views use one cookie jar, so that only one may be mounted. */
  hasSharedCookieJar: boolean;
}
