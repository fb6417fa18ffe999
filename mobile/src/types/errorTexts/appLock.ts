import type { ErrorTexts } from './errorText';

export const APP_LOCK_ERROR_TEXTS = {
  screenLockMissing: {
    title: 'Screen lock needed',
    message: 'This needs a screen lock. Set a passcode in the device settings, then try again.',
  },
  biometricsFailed: {
    title: 'Not unlocked',
    message: 'This server is protected. Confirm that it is you to connect.',
  },
} satisfies ErrorTexts;
