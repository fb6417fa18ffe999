import type { ErrorOverrides, ErrorTexts } from './errorText';

export const SYNC_ERROR_TEXTS = {
  syncUnreachable: {
    title: 'Sync server unreachable',
    message: 'The sync server could not be reached. Check your network and its address.',
  },
  syncRefused: {
    title: 'Sync refused',
    message: 'The sync server refused the request. Check its address.',
  },
  syncOutage: {
    title: 'Sync server unavailable',
    message: 'The sync server is down for now. The app keeps trying.',
  },
  syncCopyDeleted: {
    title: 'Server’s copy deleted',
    message:
      'The sync server no longer holds your data. Its copy was deleted on another device, or lost.',
  },
  syncUnconfirmed: {
    title: 'Changes not stored yet',
    message: 'The sync server has not kept all of your changes yet. The app keeps trying.',
  },
  itemDeleted: { title: 'Already deleted', message: 'It was deleted, here or on another device.' },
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
