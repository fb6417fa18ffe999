import type { ErrorTexts } from './errorText';

export const COMMON_ERROR_TEXTS = {
  unknown: {
    title: 'Something went wrong',
    message: ({ cause }) => `Something went wrong: ${cause}`,
  },
  cancelled: { title: 'Cancelled', message: 'It was cancelled.' },
  timeout: { title: 'No answer in time', message: 'The server did not answer in time.' },
  connectionLost: { title: 'Not connected', message: 'The server is not connected.' },
  sessionLimit: {
    title: 'No session left',
    message:
      'The server allows no more sessions on this connection (MaxSessions). Close a terminal pane and try again.',
  },
  forwardingProhibited: {
    title: 'Forwarding not allowed',
    message: 'The server does not allow port forwarding (AllowTcpForwarding).',
  },
  targetRefused: {
    title: 'Not answering',
    message: 'Nothing accepted the connection at that address on the server.',
  },
  requestRefused: { title: 'Request refused', message: 'The server refused the request.' },
  outputLimit: {
    title: 'Too much output',
    message: 'The server sent more output than the app can read.',
  },
} satisfies ErrorTexts;
