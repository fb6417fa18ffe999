import type { ErrorTexts } from './errorText';

export const SSH_CONFIG_ERROR_TEXTS = {
  configTooLarge: {
    title: 'File too large',
    message: 'This is larger than 1 MiB, so it is probably not an ssh_config file. Choose another.',
  },
  notPlainText: {
    title: 'Not a text file',
    message:
      'This is not a plain text file. If it is your ssh_config, save it as UTF-8 and try again.',
  },
} satisfies ErrorTexts;
