import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';

import type { BrowserViewProps } from '../../types/forwardAdapters';
import { createViewportScript } from './createViewportScript';

/** Without `onMessage`, the library injects no bridge into the page. */
export function NativeBrowserView({
  ref,
  url,
  isDesktopLayout,
  onDownload,
  onNavigationRequest,
  onNavigationChange,
  onProgress,
  onError,
}: BrowserViewProps) {
  const webViewRef = useRef<WebView<object>>(null);
  useImperativeHandle(
    ref,
    () => ({
      goBack: () => webViewRef.current?.goBack(),
      goForward: () => webViewRef.current?.goForward(),
      reload: () => webViewRef.current?.reload(),
    }),
    [],
  );
  const [width, setWidth] = useState(0);
  const viewportScript = createViewportScript(isDesktopLayout, width);
  useEffect(() => webViewRef.current?.injectJavaScript(viewportScript), [viewportScript]);
  const handleProcessEnd = () => onError('The system closed the page to free memory.');

  return (
    <WebView<object>
      ref={webViewRef}
      source={{ uri: url }}
      accessibilityLabel="Web page"
      incognito
      // A URL outside originWhitelist is handed to the OS, so the filter is the next prop.
      originWhitelist={['*']}
      // Android does not report `isTopFrame`.
      onShouldStartLoadWithRequest={(request) =>
        onNavigationRequest(request.url, request.isTopFrame !== false)
      }
      // A link to a new window then loads in this view, and so passes the filter.
      setSupportMultipleWindows={false}
      onNavigationStateChange={onNavigationChange}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onLoad={() => webViewRef.current?.injectJavaScript(viewportScript)}
      // Android reports it through the app's patch, in place of a save to the Downloads folder.
      onFileDownload={({ nativeEvent }) => onDownload(nativeEvent.downloadUrl)}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={({ nativeEvent }) => onError(nativeEvent.description)}
      onRenderProcessGone={handleProcessEnd}
      onContentProcessDidTerminate={handleProcessEnd}
      mediaCapturePermissionGrantType="deny"
      // A link preview loads and opens its URL outside the filter.
      allowsLinkPreview={false}
      allowsInlineMediaPlayback
    />
  );
}
