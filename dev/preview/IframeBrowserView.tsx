import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import {
  DESKTOP_LAYOUT_WIDTH,
  type BrowserViewProps,
} from '../../mobile/src/types/forwardAdapters';

/**
 * A cross-origin iframe hides its history and its navigations, so Back and Forward stay disabled.
 * A page that forbids framing, as real Jupyter does, does not show. Downloads are hidden too: a
 * demo page reports one with a `{ downloadUrl }` message.
 */
export function IframeBrowserView({
  ref,
  url,
  isDesktopLayout,
  onDownload,
  onNavigationChange,
  onProgress,
}: BrowserViewProps) {
  const [reloadCount, setReloadCount] = useState(0);
  const [width, setWidth] = useState(DESKTOP_LAYOUT_WIDTH);
  const scale = isDesktopLayout ? Math.min(1, width / DESKTOP_LAYOUT_WIDTH) : 1;
  useEffect(() => {
    const handleMessage = ({ origin, data }: MessageEvent) => {
      if (origin === new URL(url).origin && data?.downloadUrl) onDownload(data.downloadUrl);
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [url, onDownload]);
  useImperativeHandle(ref, () => ({
    goBack: () => {},
    goForward: () => {},
    reload() {
      onProgress(0);
      setReloadCount(reloadCount + 1);
    },
  }));

  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <iframe
        key={reloadCount}
        title="Web page"
        src={url}
        sandbox="allow-scripts allow-forms allow-same-origin"
        onLoad={() => {
          onProgress(1);
          onNavigationChange({ url, canGoBack: false, canGoForward: false });
        }}
        style={{
          position: 'absolute',
          width: `${100 / scale}%`,
          height: `${100 / scale}%`,
          transform: `scale(${scale})`,
          transformOrigin: '0 0',
          border: 0,
          backgroundColor: 'white',
        }}
      />
    </View>
  );
}
