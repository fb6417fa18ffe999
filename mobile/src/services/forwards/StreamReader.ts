import { CodedError } from '../../types/errors';
import type { ByteStream } from '../../types/stream';

// Several 32 KiB SSH packets, so that a fast reader never causes a pause.
const MAX_QUEUED_BYTES = 256 * 1024;

/** Reads a stream on demand, and pauses it while too much is unread. One read at a time. */
export class StreamReader {
  /** Resolves when the stream has closed in both directions. */
  readonly closed: Promise<void>;
  private chunks: Uint8Array[] = [];
  private queuedByteCount = 0;
  private isPaused = false;
  private hasEnded = false;
  private notifyReader: (() => void) | null = null;

  constructor(readonly stream: ByteStream) {
    this.closed = new Promise((resolve) =>
      stream.listen({
        onData: (data) => this.queueChunk(data),
        onEnd: () => this.handleEnd(),
        onClose: () => {
          this.handleEnd();
          resolve();
        },
      }),
    );
  }

  /** Everything that has arrived. Empty only at the end of the stream. */
  async readChunks(): Promise<Uint8Array[]> {
    while (this.chunks.length === 0 && !this.hasEnded) {
      await new Promise<void>((resolve) => (this.notifyReader = resolve));
    }
    const { chunks } = this;
    this.chunks = [];
    this.queuedByteCount = 0;
    if (this.isPaused) {
      this.isPaused = false;
      this.stream.resume();
    }
    return chunks;
  }

  /** Exactly `byteCount` bytes. Data after them stays queued. */
  async readBytes(byteCount: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(byteCount);
    for (let offset = 0; offset < byteCount;) {
      const [chunk, ...subsequentChunks] = await this.readChunks();
      if (!chunk) throw new CodedError('streamEnded', `Stream ended: byteCount=${byteCount}`);
      const part = chunk.subarray(0, byteCount - offset);
      bytes.set(part, offset);
      offset += part.length;
      const unreadChunks = [chunk.subarray(part.length), ...subsequentChunks, ...this.chunks];
      this.chunks = [];
      this.queuedByteCount = 0;
      unreadChunks.forEach((unreadChunk) => this.queueChunk(unreadChunk));
    }
    return bytes;
  }

  private queueChunk(data: Uint8Array): void {
    if (data.length === 0) return;
    this.chunks.push(data);
    this.queuedByteCount += data.length;
    if (this.queuedByteCount > MAX_QUEUED_BYTES && !this.isPaused) {
      this.isPaused = true;
      this.stream.pause();
    }
    this.notifyReader?.();
  }

  private handleEnd(): void {
    this.hasEnded = true;
    this.notifyReader?.();
  }
}
