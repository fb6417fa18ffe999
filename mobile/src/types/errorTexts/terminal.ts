import type { ErrorOverrides, ErrorTexts } from './errorText';

export const TERMINAL_ERROR_TEXTS = {
  tmuxKeyUnbound: {
    title: 'No tmux key',
    message: 'Your tmux configuration has no key for this action.',
  },
  notInTmux: {
    title: 'Not in tmux',
    message: 'This pane is not in tmux, so nothing was sent.',
  },
  tmuxHistoryUnread: {
    title: 'No history',
    message: 'tmux did not return this pane’s history. Try again.',
  },
  noOpenPane: {
    title: 'No terminal',
    message: 'Nothing was sent. Open a terminal first.',
  },
  shellNotReady: {
    title: 'Shell not ready',
    message: 'Nothing was sent, because the shell is not connected.',
  },
  inputHeld: {
    title: 'Typing is paused',
    message: 'Nothing was sent. Answer the message under the terminal first.',
  },
  commandUnfinished: {
    title: 'Unfinished command',
    message: 'The snippet was not run. Finish the command that you began, or cancel it with ^C.',
  },
  printedPathNotFound: {
    title: 'No such file',
    message: 'That path is not on this server, or not in this shell’s current folder.',
  },
  attachmentFailed: {
    title: 'Not attached',
    message: 'The server could not store the file in ~/.cache/tensorside/attachments.',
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
