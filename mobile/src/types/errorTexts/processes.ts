import type { ErrorTexts } from './errorText';

export const PROCESS_ERROR_TEXTS = {
  processStillRunning: {
    title: 'Process still running',
    message:
      'The process is still there after SIGKILL. It is probably stuck in a driver or on a disk.',
  },
  processChanged: {
    title: 'Process changed',
    message:
      'Not killed: process changed. It has ended, or its PID now belongs to another process.',
  },
  processNotOwned: {
    title: 'Not your process',
    message: 'Not killed: the process belongs to another user.',
  },
} satisfies ErrorTexts;
