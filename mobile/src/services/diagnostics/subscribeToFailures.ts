import type { StoreApi } from 'zustand/vanilla';

import { getErrorCode, type ErrorCode } from '../../types/errors';
import type { Unsubscribe } from '../../types/subscription';
import type { TransferQueue } from '../transfers/TransferQueue';

type ErrorListener = (error: unknown) => void;

// A server need not have every tool, and `ConnectionRecorder` logs a lost connection.
const IGNORED_CODES: ErrorCode[] = ['toolNotFound', 'connectionLost'];

/** Calls `listener` when `store` starts to fail or fails with another code, not on each repeat. */
export function subscribeToFailures(
  store: Pick<StoreApi<{ error: unknown }>, 'subscribe'>,
  listener: ErrorListener,
): Unsubscribe {
  return store.subscribe(({ error }, previous) => {
    const code = getErrorCode(error);
    const isRepeated = previous.error !== null && getErrorCode(previous.error) === code;
    if (error !== null && !isRepeated && !IGNORED_CODES.includes(code)) listener(error);
  });
}

/** Calls `listener` once per error code for each transfer that ends with failed items. */
export function subscribeToTransferFailures(
  { store }: TransferQueue,
  listener: ErrorListener,
): Unsubscribe {
  return store.subscribe(({ transfers }, previous) => {
    for (const { id, status, failures } of transfers) {
      if (status !== 'failed') continue;
      if (previous.transfers.find((transfer) => transfer.id === id)?.status === 'failed') continue;
      const errorsByCode = new Map(failures.map(({ error }) => [getErrorCode(error), error]));
      for (const error of errorsByCode.values()) listener(error);
    }
  });
}
