import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef } from 'react';

import type { HtmlViewProps } from '../../mobile/src/types/htmlView';

const MESSAGE_BRIDGE = `<script>window.ReactNativeWebView={postMessage:(message)=>parent.postMessage(message,'*')}</script>`;

/** On a phone, gesture handlers around a WebView see its touches. An iframe keeps them to itself. */
function forwardTouches(iframe: HTMLIFrameElement): void {
  const forwardEvent = ({
    type,
    pointerId,
    pointerType,
    buttons,
    clientX,
    clientY,
  }: PointerEvent) => {
    if (pointerType !== 'touch') return;
    const { left, top, width } = iframe.getBoundingClientRect();
    const scale = width / iframe.offsetWidth;
    const position = { clientX: left + clientX * scale, clientY: top + clientY * scale };
    iframe.dispatchEvent(
      new PointerEvent(type, { pointerId, pointerType, buttons, ...position, bubbles: true }),
    );
  };
  for (const type of ['pointerdown', 'pointermove', 'pointerup', 'pointercancel'] as const)
    iframe.contentWindow?.addEventListener(type, forwardEvent);
}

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
      onLoad={({ currentTarget }) => forwardTouches(currentTarget)}
      srcDoc={documentSource}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0, backgroundColor }}
    />
  );
}
