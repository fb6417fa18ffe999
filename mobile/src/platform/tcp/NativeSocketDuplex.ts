import type TcpSocket from 'react-native-tcp-socket';
import { Duplex } from 'readable-stream';

type WriteCallback = (error?: Error | null) => void;

// Each pause and resume is a native call, so buffer several 16 KiB reads between them.
const HIGH_WATER_MARK = 256 * 1024;

/**
 * A Node stream over a connected react-native-tcp-socket socket. On Android, `write`, `pause`
 * and `resume` throw natively on a closed socket, so every call is guarded.
 */
export class NativeSocketDuplex extends Duplex {
  private isNativeOpen = true;
  private isReadEnded = false;
  private isCorkedUntilMicrotask = false;

  constructor(private readonly socket: TcpSocket.Socket) {
    super({ allowHalfOpen: true, highWaterMark: HIGH_WATER_MARK });
    // Otherwise the library closes natively at EOF, before its paused data can be resumed.
    socket.allowHalfOpen = true;
    socket.setNoDelay(true);
    socket.on('data', (data) => {
      if (!this.push(data) && this.isNativeOpen && !this.isReadEnded) socket.pause();
    });
    socket.on('error', (error) => {
      this.isNativeOpen = false;
      this.destroy(error);
    });
    socket.on('end', () => this.endReadSide());
    socket.on('close', () => {
      this.endReadSide();
      this.handleNativeClose();
    });
  }

  /** ssh2 makes three writes per packet; corking sends them in one native call. */
  override write(chunk: Buffer, encoding?: string | WriteCallback, callback?: WriteCallback) {
    if (!this.isCorkedUntilMicrotask) {
      this.isCorkedUntilMicrotask = true;
      this.cork();
      queueMicrotask(() => {
        this.isCorkedUntilMicrotask = false;
        this.uncork();
      });
    }
    return super.write(chunk, typeof encoding === 'function' ? encoding : callback);
  }

  override _read(): void {
    if (this.isNativeOpen && !this.isReadEnded) this.socket.resume();
  }

  override _writev(entries: { chunk: Buffer }[], callback: WriteCallback): void {
    if (!this.isNativeOpen) {
      callback();
      return;
    }
    // The library drops its pending write callbacks when the socket closes.
    const completeWrite = (error?: Error) => {
      this.off('nativeClose', completeWrite);
      callback(error);
    };
    this.once('nativeClose', completeWrite);
    this.socket.write(Buffer.concat(entries.map(({ chunk }) => chunk)), undefined, (error) => {
      if (this.isNativeOpen) completeWrite(error);
    });
  }

  /** Runs after every write callback: the native `end` does not flush on Android. */
  override _final(callback: WriteCallback): void {
    this.closeNativeSocket();
    callback();
  }

  override _destroy(error: Error | null, callback: (error: Error | null) => void): void {
    this.closeNativeSocket();
    callback(error);
  }

  private closeNativeSocket(): void {
    if (!this.isNativeOpen) return;
    this.socket.destroy();
    this.handleNativeClose();
  }

  private endReadSide(): void {
    if (this.isReadEnded) return;
    this.isReadEnded = true;
    // Synchronously delivers the data that the library queued while paused.
    if (this.isNativeOpen) this.socket.resume();
    this.socket.removeAllListeners('data');
    this.push(null);
  }

  private handleNativeClose(): void {
    if (!this.isNativeOpen) return;
    this.isNativeOpen = false;
    this.emit('nativeClose');
    this.endReadSide();
    if (this.writable) this.end();
  }
}
