import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import { CodedError } from '../../types/errors';
import type { KeyDerivationRequest } from '../../types/keyDerivation';

export interface KeyDerivationJob {
  id: string;
  request: KeyDerivationRequest;
  /** Pass null when the page failed. */
  finish(derivedKey: number[] | null): void;
  cancel(): void;
}

/** Runs of bcrypt_pbkdf that wait for `KeyDerivationHost`, whose WebView has a JIT and its own thread. */
export class KeyDerivationQueue {
  readonly store = createStore<{ jobs: KeyDerivationJob[] }>(() => ({ jobs: [] }));

  deriveKey(request: KeyDerivationRequest, signal?: AbortSignal): Promise<number[]> {
    const id = createUuid();
    return new Promise<number[]>((resolve, reject) => {
      const cancel = () => reject(new CodedError('cancelled', 'Key derivation was cancelled'));
      const finish = (derivedKey: number[] | null) => {
        if (derivedKey) resolve(derivedKey);
        else reject(new CodedError('keyDerivationFailed', `Page failed: rounds=${request.rounds}`));
      };
      signal?.addEventListener('abort', cancel, { once: true });
      this.store.setState(({ jobs }) => ({ jobs: [...jobs, { id, request, finish, cancel }] }));
    }).finally(() =>
      this.store.setState(({ jobs }) => ({ jobs: jobs.filter((job) => job.id !== id) })),
    );
  }
}
