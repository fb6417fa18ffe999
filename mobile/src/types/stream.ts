export interface ByteStreamListener {
  onData(data: Uint8Array): void;
  /** Receives stderr of an exec channel. Without it, stderr is discarded. */
  onErrorData?(data: Uint8Array): void;
  /** The peer sent EOF. */
  onEnd?(): void;
  /** Called once, after the last data. `exitCode` is null unless a remote command reported one. */
  onClose(exitCode: number | null): void;
}

/** A duplex byte stream with backpressure: an SSH channel or a TCP connection. */
export interface ByteStream {
  /** Starts delivery. Data that arrived before this call is buffered. Call it once. */
  listen(listener: ByteStreamListener): void;
  /** Resolves when `data` has left the write buffer or the stream has closed. Never rejects. */
  write(data: Uint8Array): Promise<void>;
  pause(): void;
  resume(): void;
  /** Sends EOF after pending writes. */
  end(): void;
  /** Closes both directions and discards unread data. */
  close(): void;
}
