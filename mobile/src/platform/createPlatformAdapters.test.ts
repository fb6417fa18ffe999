import Constants from 'expo-constants';

import { createPlatformAdapters } from './createPlatformAdapters';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('./createDeviceEvents', () => ({ createDeviceEvents: () => ({}) }));
jest.mock('./files/createFileAdapters', () => ({ createFileAdapters: () => ({}) }));
jest.mock('./getHourCycle', () => ({}));
jest.mock('./keys/createKeyAdapters', () => ({ createKeyAdapters: () => ({}) }));
jest.mock('./NativeHtmlView', () => ({}));
jest.mock('./secureStoreKeychain', () => ({}));
jest.mock('./system/createSystemAdapters', () => ({ createSystemAdapters: () => ({}) }));
jest.mock('./tcp/openNativeSocket', () => ({
  openNativeSocket: () => Promise.reject(new Error('Connection refused')),
}));
jest.mock('./forwards/createForwardAdapters', () => ({ createForwardAdapters: () => ({}) }));

test('reads the build settings from the app config', () => {
  const extra = { syncUrl: 'https://sync.example.org', desktopUrl: 'https://example.org' };
  Constants.expoConfig = { version: '1.2.3', extra };
  expect(createPlatformAdapters().buildSettings).toEqual({ version: '1.2.3', ...extra });
});

test('has no sync address when the app config names none', () => {
  Constants.expoConfig = { version: '1.2.3' };
  expect(createPlatformAdapters().buildSettings.syncUrl).toBeUndefined();
});

test('connects SSH through the native socket', async () => {
  const connection = await createPlatformAdapters().sshTransport.createConnection(
    { host: 'gpu.example', port: 22, username: 'ml' },
    { onClose() {} },
  );
  await expect(connection.readHostKey()).rejects.toMatchObject({ code: 'connectionRefused' });
});
