import type { HostMessage, PageMessage } from '../src/types/terminalPage';

type HostWindow = typeof window & { ReactNativeWebView: { postMessage(message: string): void } };

export function postToHost(message: PageMessage): void {
  (window as HostWindow).ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function listenToHost(listener: (message: HostMessage) => void): void {
  // iOS dispatches on window and Android on document, without bubbling. Capture sees both.
  window.addEventListener('message', (event) => listener(JSON.parse(event.data)), true);
}

export function decodeBase64(base64: string): Uint8Array {
  const binaryText = atob(base64);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index += 1) bytes[index] = binaryText.charCodeAt(index);
  return bytes;
}
