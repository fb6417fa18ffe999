import type { ErrorTexts } from './errorText';

export const SYSTEM_ERROR_TEXTS = {
  linkNotMatched: {
    title: 'Link not opened',
    message: 'That link does not match one of your saved servers.',
  },
  windowNotOpened: {
    title: 'Window not opened',
    message: 'This device could not open another window.',
  },
} satisfies ErrorTexts;
