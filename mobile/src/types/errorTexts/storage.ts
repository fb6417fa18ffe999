import type { ErrorTexts } from './errorText';

export const STORAGE_ERROR_TEXTS = {
  storageFailed: {
    title: 'Not saved',
    message: 'Could not save on this device. Check that it has free space, then try again.',
  },
  keychainFailed: {
    title: 'Keychain unavailable',
    message: 'Could not use the keychain. Unlock the device and try again.',
  },
  recordTooLarge: {
    title: 'Too much to save',
    message:
      'This is more than the app can save on this device. Delete some items or shorten this one, then try again.',
  },
  recordUnreadable: {
    title: 'Saved data unreadable',
    message:
      'Data saved on this device could not be read. It is damaged, or comes from a newer version of the app.',
  },
} satisfies ErrorTexts;
