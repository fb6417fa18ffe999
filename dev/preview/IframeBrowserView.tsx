import { useImperativeHandle, useState } from 'react';

import type { BrowserViewProps } from '../../mobile/src/types/forwardAdapters';

/**
 * A cross-origin iframe hides its history and its navigations, so Back and Forward stay disabled.
 * A page that forbids framing, as real Jupyter does, does not show.
 */
export function IframeBrowserView({ ref, url, onNavigationChange, onProgress }: BrowserViewProps) {
  const [reloadCount, setReloadCount] = useState(0);
  useImperativeHandle(ref, () => ({
    goBack: () => {},
    goForward: () => {},
    reload() {
      onProgress(0);
      setReloadCount(reloadCount + 1);
    },
  }));

  return (
    <iframe
      key={reloadCount}
      title="Web page"
      src={url}
      sandbox="allow-scripts allow-forms allow-same-origin"
      onLoad={() => {
        onProgress(1);
        onNavigationChange({ url, canGoBack: false, canGoForward: false });
      }}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0, backgroundColor: 'white' }}
    />
  );
}
