import pTimeout from 'p-timeout';

import { CodedError } from './errors';

/** Rejects with `timeout` unless `promise` settles in time. `operation` names it in the error. */
export function withTimeout<Value>(
  promise: Promise<Value>,
  operation: string,
  timeoutMs: number,
): Promise<Value> {
  return pTimeout(promise, {
    milliseconds: timeoutMs,
    fallback: () => {
      throw new CodedError('timeout', `${operation} timed out: timeoutMs=${timeoutMs}`);
    },
  });
}
