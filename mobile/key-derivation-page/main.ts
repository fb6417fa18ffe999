import type { KeyDerivationMessage } from '../src/types/keyDerivation';
import { deriveKey } from './deriveKey';

declare const ReactNativeWebView: { postMessage(message: string): void };

function sendMessage(message: KeyDerivationMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

// Android dispatches the event on `document` without bubbling; capturing receives it there too.
window.addEventListener('message', (event) => sendMessage(deriveKey(JSON.parse(event.data))), {
  capture: true,
});
sendMessage({ type: 'ready' });
