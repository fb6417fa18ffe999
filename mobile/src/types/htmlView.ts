import type { Ref } from 'react';

export interface HtmlViewHandle {
  /** Delivers `message` to the page as the `data` of a `message` event. */
  postMessage(message: string): void;
  /** Gives the native view keyboard focus. */
  requestFocus(): void;
}

/**
 * Shows a self-contained HTML page that cannot navigate. The page sends messages with
 * `window.ReactNativeWebView.postMessage`.
 */
export interface HtmlViewProps {
  ref?: Ref<HtmlViewHandle>;
  html: string;
  accessibilityLabel: string;
  backgroundColor: string;
  onMessage(message: string): void;
  /** The OS ended the page's process. The view must be remounted. */
  onProcessTerminated(): void;
}
