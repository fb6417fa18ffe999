import * as SecureStore from 'expo-secure-store';

import { secureStoreKeychain } from './secureStoreKeychain';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  setItemAsync: jest.fn(),
}));

test('stores a secret for this device only, without requireAuthentication', async () => {
  await secureStoreKeychain.setItem('name', 'value');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('name', 'value', {
    keychainAccessible: 'this-device-only',
  });
});
