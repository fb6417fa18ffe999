import type { ErrorOverrides, ErrorTexts } from './errorText';

export const TERMINAL_ERROR_TEXTS = {
  tmuxKeyUnbound: {
    title: 'No tmux key',
    message: 'Your tmux configuration has no key for this action.',
  },
  tmuxTooOld: {
    title: 'No suitable tmux',
    message: 'Persistent shells need a working tmux 3.2 or newer on the server.',
  },
  tmuxCommandFailed: {
    title: 'Session not opened',
    message: 'tmux could not open that session. It may have just ended.',
  },
} satisfies ErrorTexts;

export const TERMINAL_ERROR_OVERRIDES = {
  requestRefused: { message: 'The server refused to open a terminal for this account.' },
} satisfies ErrorOverrides;

export const TMUX_ERROR_OVERRIDES = {
  toolNotFound: { message: 'tmux: tool not found on server.' },
} satisfies ErrorOverrides;
