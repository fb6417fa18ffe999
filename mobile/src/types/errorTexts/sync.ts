import type { ErrorOverrides, ErrorTexts } from './errorText';

export const SYNC_ERROR_TEXTS = {
  syncUnreachable: {
    title: 'Sync server unreachable',
    message: 'The sync server could not be reached.',
  },
  syncRefused: {
    title: 'Sync refused',
    message: 'The sync server refused the request. Check its address.',
  },
  syncRateLimited: { title: 'Sync server busy', message: 'The sync server is busy.' },
  syncStoreFull: {
    title: 'Sync server full',
    message: 'The sync server holds no more records for this code.',
  },
  syncCodeMissing: {
    title: 'Sync code missing',
    message: 'The sync code is not on this device. Turn sync off, then join again with the code.',
  },
} satisfies ErrorTexts;

export const SYNC_ERROR_OVERRIDES = {
  timeout: { message: 'The sync server did not answer in time.' },
} satisfies ErrorOverrides;
