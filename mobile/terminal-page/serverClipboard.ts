import type { Terminal } from '@xterm/xterm';

import { decodeBase64, postToHost } from './hostBridge';
import type { OutputWriter } from './OutputWriter';

const CLIPBOARD_OSC_CODE = 52;
// Android's clipboard fails above its 1 MB transaction limit. This allows 384 KiB of text.
const MAX_BASE64_LENGTH = 512 * 1024;

/** Lets the server write the clipboard with OSC 52. A read request (`?`) gets no reply. */
export function installServerClipboard(terminal: Terminal, output: OutputWriter): void {
  terminal.parser.registerOscHandler(CLIPBOARD_OSC_CODE, (payload) => {
    const base64 = payload.slice(payload.indexOf(';') + 1);
    if (output.isReplaying || base64 === '' || base64.length > MAX_BASE64_LENGTH) return true;
    try {
      const text = new TextDecoder().decode(decodeBase64(base64));
      postToHost({ type: 'copy', text, isFromServer: true });
    } catch {
      // atob rejects a read request and malformed data.
    }
    return true;
  });
}
