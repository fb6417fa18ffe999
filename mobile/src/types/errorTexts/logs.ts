import type { ErrorTexts } from './errorText';

export const LOG_ERROR_TEXTS = {
  notRegularFile: {
    title: 'Not a file',
    message: 'This is a folder, a pipe or a device, so it has no text to show.',
  },
} satisfies ErrorTexts;
