import type { Duplex, Readable } from 'stream';

import type { ByteStream } from '../../types/stream';

export function convertToBuffer(data: Uint8Array): Buffer {
  return Buffer.from(data.buffer, data.byteOffset, data.byteLength);
}

/** Adapts an ssh2 channel or a TCP socket to `ByteStream`. */
export function wrapDuplex(duplex: Duplex & { stderr?: Readable }): ByteStream {
  // ssh2 never calls back a write that is waiting for window space when the channel closes.
  const pendingWrites = new Set<() => void>();
  let isDiscarding = false;
  let isClosed = false;

  const exitCodePromise = new Promise<number | null>((resolve) => {
    duplex.once('close', (exitCode?: unknown) => {
      isClosed = true;
      pendingWrites.forEach((completeWrite) => completeWrite());
      resolve(typeof exitCode === 'number' ? exitCode : null);
    });
  });
  // Every error is followed by 'close'.
  duplex.on('error', () => {});

  return {
    listen(listener) {
      duplex.on('data', (data: Buffer) => {
        if (!isDiscarding) listener.onData(data);
      });
      duplex.stderr?.on('data', (data: Buffer) => listener.onErrorData?.(data));
      duplex.once('end', () => listener.onEnd?.());
      void exitCodePromise.then((exitCode) => void listener.onClose(exitCode));
    },
    write(data) {
      if (isClosed || !duplex.writable) return Promise.resolve();
      return new Promise((resolve) => {
        const completeWrite = () => {
          pendingWrites.delete(completeWrite);
          resolve();
        };
        pendingWrites.add(completeWrite);
        duplex.write(convertToBuffer(data), completeWrite);
      });
    },
    pause() {
      if (!isDiscarding) duplex.pause();
    },
    resume() {
      duplex.resume();
    },
    end() {
      duplex.end();
    },
    close() {
      isDiscarding = true;
      // An ssh2 channel emits 'close' only after its buffered data has been read.
      duplex.resume();
      duplex.stderr?.resume();
      // Channel.destroy() would wait for window space to flush pending writes.
      if ('close' in duplex && typeof duplex.close === 'function') duplex.close();
      else duplex.destroy();
    },
  };
}
