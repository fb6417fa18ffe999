import { useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '../types/htmlView';

export function NativeHtmlView({
  ref,
  html,
  accessibilityLabel,
  backgroundColor,
  onMessage,
  onProcessTerminated,
}: HtmlViewProps) {
  const webViewRef = useRef<WebView<object>>(null);
  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => webViewRef.current?.postMessage(message),
      requestFocus: () => webViewRef.current?.requestFocus(),
    }),
    [],
  );

  return (
    <WebView<object>
      ref={webViewRef}
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      style={{ backgroundColor }}
      // A URL outside originWhitelist is handed to the OS, so the filter is the next prop.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onRenderProcessGone={onProcessTerminated}
      onContentProcessDidTerminate={onProcessTerminated}
      textZoom={100}
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      bounces={false}
      scrollEnabled={false}
      overScrollMode="never"
      setSupportMultipleWindows={false}
    />
  );
}
