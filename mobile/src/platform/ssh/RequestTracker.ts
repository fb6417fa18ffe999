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
  private closeError: Error | null = null;

  constructor(readonly timeoutMs: number) {}

  sendRequest<Value>(options: RequestOptions<Value>): Promise<Value> {
    if (this.closeError) return Promise.reject(this.closeError);
    return new Promise((resolve, reject) => {
      const removeRequest = () => {
        clearTimeout(timer);
        return this.pendingRejections.delete(rejectRequest);
      };
      const rejectRequest = (error: Error) => {
        removeRequest();
        reject(error);
      };
      const timer = setTimeout(() => {
        const message = `${options.description} timed out: timeoutMs=${this.timeoutMs}`;
        rejectRequest(createSshError('timeout', message));
      }, this.timeoutMs);
      this.pendingRejections.add(rejectRequest);

      try {
        options.send((error, value) => {
          if (error) rejectRequest(options.convertError(error));
          else if (removeRequest()) resolve(value);
          else options.disposeValue(value);
        });
      } catch (error) {
        // ssh2 throws when the socket has ended and 'close' is still to come.
        rejectRequest(createSshError('connectionLost', `${options.description} failed: ${error}`));
      }
    });
  }

  rejectAll(error: Error): void {
    this.closeError = error;
    this.pendingRejections.forEach((rejectRequest) => rejectRequest(error));
  }
}
