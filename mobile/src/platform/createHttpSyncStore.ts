import { pullResponseSchema, SYNC_PATH } from '@tensorside/shared';

import { CodedError, type ErrorCode } from '../types/errors';
import { SYNC_TIMEOUT_MS, type SyncStore } from '../types/sync';

const STATUS_ERROR_CODES: Record<number, ErrorCode> = {
  409: 'syncStoreFull',
  429: 'syncRateLimited',
};

export function createHttpSyncStore(url: string, token: string): SyncStore {
  async function sendRequest(method: string, query = '', body?: object): Promise<string> {
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), SYNC_TIMEOUT_MS);
    try {
      const response = await fetch(url + SYNC_PATH + query, {
        method,
        headers: {
          authorization: `Bearer ${token}`,
          ...(body && { 'content-type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
        credentials: 'omit',
        redirect: 'error',
        signal: abortController.signal,
      });
      if (response.ok) return await response.text();
      throw new CodedError(
        STATUS_ERROR_CODES[response.status] ??
          (response.status >= 500 ? 'syncOutage' : 'syncRefused'),
        `Sync request failed: method=${method} status=${response.status}`,
      );
    } catch (error) {
      if (error instanceof CodedError) throw error;
      throw new CodedError(
        abortController.signal.aborted ? 'timeout' : 'syncUnreachable',
        `Sync request failed: method=${method} cause=${error}`,
      );
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    push: async (records) => void (await sendRequest('POST', '', { records })),
    async pull(since) {
      const text = await sendRequest('GET', `?since=${since}`);
      try {
        return pullResponseSchema.parse(JSON.parse(text));
      } catch {
        throw new CodedError(
          'syncRefused',
          `Pull response is not a page of records: length=${text.length}`,
        );
      }
    },
    deleteRecords: async () => void (await sendRequest('DELETE')),
  };
}
