import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef } from 'react';

import type { HtmlViewProps } from '../../mobile/src/types/htmlView';

const MESSAGE_BRIDGE = `<script>window.ReactNativeWebView={postMessage:(message)=>parent.postMessage(message,'*')}</script>`;

export function IframeHtmlView({
  ref,
  html,
  accessibilityLabel,
  backgroundColor,
  onMessage,
}: HtmlViewProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const documentSource = useMemo(() => html.replace('<head>', `<head>${MESSAGE_BRIDGE}`), [html]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, '*'),
      requestFocus: () => iframeRef.current?.focus(),
    }),
    [],
  );

  const handleMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === iframeRef.current?.contentWindow) onMessage(event.data);
  });
  useEffect(() => {
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <iframe
      ref={iframeRef}
      title={accessibilityLabel}
      srcDoc={documentSource}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0, backgroundColor }}
    />
  );
}
