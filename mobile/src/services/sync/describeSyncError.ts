import { describeError } from '../describeError';

const SYNC_MESSAGES = {
  timeout: 'The sync server did not answer in time.',
  syncUnreachable: 'The sync server could not be reached.',
  syncRefused: 'The sync server refused the request. Check its address.',
  syncRateLimited: 'The sync server is busy.',
  syncStoreFull: 'The sync server holds no more records for this code.',
  syncCodeMissing:
    'The sync code is not on this device. Turn sync off, then join again with the code.',
};

export function describeSyncError(error: unknown): string {
  return describeError(error, SYNC_MESSAGES);
}
