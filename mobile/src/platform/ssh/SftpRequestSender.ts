import { CodedError } from '../../types/errors';
import type { FileErrorCode } from '../../types/files';
import { createSshError } from './sshErrors';

export type SftpError = Error & { code?: number | string };
export type SftpCallback<Value> = (error: SftpError | null | undefined, value?: Value) => void;

// SSH_FX_NO_SUCH_FILE and SSH_FX_PERMISSION_DENIED. Version 3 reports the rest as SSH_FX_FAILURE.
const ERROR_CODES: Record<number, FileErrorCode> = { 2: 'notFound', 3: 'permissionDenied' };

// These report a missing path as a normal result, also for a name that is about to be created.
const LOOKUP_OPERATIONS = new Set(['stat', 'lstat', 'realpath']);

function getFileErrorCode(statusCode: number, operation: string, path: string): FileErrorCode {
  const code = ERROR_CODES[statusCode] ?? 'fileOperationFailed';
  // ssh2 decodes an invalid byte as U+FFFD, so the name that is sent back matches nothing.
  const isUndecodable = /\uFFFD[^/]*$/.test(path) && !LOOKUP_OPERATIONS.has(operation);
  return code === 'notFound' && isUndecodable ? 'nameNotUtf8' : code;
}

/**
 * Sends requests on one SFTP channel. The timeout is the time without any reply, because a
 * pipelined request waits behind all earlier ones.
 */
export class SftpRequestSender {
  private readonly pendingRejections = new Set<(error: Error) => void>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastActivityTime = 0;
  private closeError: Error | null = null;

  constructor(
    private readonly timeoutMs: number,
    private readonly closeChannel: () => void,
  ) {}

  sendRequest<Value = void>(
    operation: string,
    path: string,
    send: (callback: SftpCallback<Value>) => void,
  ): Promise<Value> {
    if (this.closeError) return Promise.reject(this.closeError);
    if (this.pendingRejections.size === 0) this.lastActivityTime = Date.now();
    this.timer ??= setTimeout(() => this.checkActivity(), this.timeoutMs);

    return new Promise((resolve, reject) => {
      this.pendingRejections.add(reject);
      send((error, value) => {
        this.pendingRejections.delete(reject);
        this.lastActivityTime = Date.now();
        if (!error) return resolve(value as Value);
        const message = `SFTP ${operation} failed: path=${path} cause=${error.message}`;
        // Only a status reply from the server has a numeric code.
        if (typeof error.code !== 'number')
          return reject(createSshError('connectionLost', message));
        reject(new CodedError(getFileErrorCode(error.code, operation, path), message));
      });
    });
  }

  /** Resolves with null when the server did not announce the extension, for which ssh2 throws. */
  sendExtendedRequest<Value>(
    operation: string,
    path: string,
    send: (callback: SftpCallback<Value | null>) => void,
  ): Promise<Value | null> {
    return this.sendRequest<Value | null>(operation, path, (callback) => {
      try {
        send(callback);
      } catch {
        callback(null, null);
      }
    });
  }

  close(error: Error): void {
    if (this.closeError) return;
    this.closeError = error;
    clearTimeout(this.timer);
    this.pendingRejections.forEach((reject) => reject(error));
    this.pendingRejections.clear();
    this.closeChannel();
  }

  private checkActivity(): void {
    this.timer = undefined;
    if (this.pendingRejections.size === 0) return;
    const remainingMs = this.lastActivityTime + this.timeoutMs - Date.now();
    if (remainingMs > 0) this.timer = setTimeout(() => this.checkActivity(), remainingMs);
    else
      this.close(createSshError('timeout', `SFTP request timed out: timeoutMs=${this.timeoutMs}`));
  }
}
