import * as SecureStore from 'expo-secure-store';

import type { Keychain } from '../types/adapters';

// `requireAuthentication` is not used: it loses the value when biometric enrolment changes.
// AFTER_FIRST_UNLOCK lets a connection be restored while the screen is off.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureStoreKeychain: Keychain = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
