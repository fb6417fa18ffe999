import { concatBytes } from '@noble/ciphers/utils.js';

import type { ByteStream } from '../../types/stream';
import { encodeString, WireReader } from '../keys/wireFormat';

const HEADER_BYTES = 4;
// AGENT_MAX_LEN in OpenSSH.
const MAX_MESSAGE_BYTES = 256 * 1024;

/** `signal` aborts when the program that asked has gone. Never rejects. */
type MessageHandler = (message: Uint8Array, signal: AbortSignal) => Promise<Uint8Array>;

/** Splits `stream` into length-prefixed messages, and replies to each in order. */
export function serveAgentStream(stream: ByteStream, handleMessage: MessageHandler): void {
  const abortController = new AbortController();
  let buffer = new Uint8Array(0);
  let isReplying = false;

  function takeMessage(): Uint8Array | null {
    if (buffer.length < HEADER_BYTES) return null;
    const endOffset = HEADER_BYTES + new WireReader(buffer).readUnsigned(4);
    if (buffer.length < endOffset) return null;
    const message = buffer.subarray(HEADER_BYTES, endOffset);
    buffer = buffer.subarray(endOffset);
    return message;
  }

  async function replyToMessages(): Promise<void> {
    isReplying = true;
    for (let message = takeMessage(); message; message = takeMessage()) {
      await stream.write(encodeString(await handleMessage(message, abortController.signal)));
    }
    isReplying = false;
  }

  function closeStream(): void {
    buffer = new Uint8Array(0);
    abortController.abort();
    stream.close();
  }

  stream.listen({
    onData(data) {
      if (buffer.length + data.length > HEADER_BYTES + MAX_MESSAGE_BYTES) return closeStream();
      buffer = concatBytes(buffer, data);
      if (!isReplying) void replyToMessages();
    },
    onEnd: closeStream,
    onClose: () => abortController.abort(),
  });
}
