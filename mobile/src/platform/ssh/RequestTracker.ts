import { withTimeout } from '../../types/withTimeout';
import { createDeferred } from './deferred';
import { createSshError, type ChannelRequestError } from './sshErrors';

export interface RequestOptions<Value> {
  /** Names the request in the timeout error. */
  description: string;
  send(callback: (error: ChannelRequestError | undefined, value: Value) => void): void;
  convertError(error: ChannelRequestError): Error;
  /** Releases a value that arrives after the timeout. */
  disposeValue(value: Value): void;
}

/** Gives each request on one connection a timeout, and rejects it when the connection closes. */
export class RequestTracker {
  private readonly pendingRejections = new Set<(error: Error) => void>();
  private readonly sessionStart = createDeferred<void>();
  private hasSessionStarted = false;
  private closeError: Error | null = null;

  constructor(readonly timeoutMs: number) {}

  async sendRequest<Value>(options: RequestOptions<Value>): Promise<Value> {
    if (this.closeError) throw this.closeError;
    const reply = createDeferred<Value>();
    this.pendingRejections.add(reply.reject);
    try {
      options.send((error, value) => {
        if (error) reply.reject(options.convertError(error));
        else reply.resolve(value);
      });
    } catch (error) {
      // ssh2 throws when the socket has ended and 'close' is still to come.
      reply.reject(createSshError('connectionLost', `${options.description} failed: ${error}`));
    }

    try {
      if (!this.hasSessionStarted) await Promise.race([this.sessionStart.promise, reply.promise]);
      return await withTimeout(reply.promise, options.description, this.timeoutMs);
    } catch (error) {
      reply.promise.then(options.disposeValue, () => {});
      throw error;
    } finally {
      this.pendingRejections.delete(reply.reject);
    }
  }

  /** Call at the first reply after authentication. sshd reads nothing while PAM opens the session. */
  startTimeouts(): void {
    this.hasSessionStarted = true;
    this.sessionStart.resolve();
  }

  rejectAll(error: Error): void {
    this.closeError = error;
    this.pendingRejections.forEach((rejectRequest) => rejectRequest(error));
  }
}
