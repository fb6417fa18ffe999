import { getDocumentAsync } from 'expo-document-picker';
import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createKeyAdapters } from './createKeyAdapters';

const mockFiles = new Map<string, Uint8Array>();

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2, IRIS: 3 },
  SecurityLevel: { NONE: 0, SECRET: 1 },
  isEnrolledAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get paths() {
      return [...mockFiles.keys()].filter((path) => `${path}/`.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.paths.length > 0;
    }
    get parentDirectory() {
      return new Entry(this.uri.replace(/\/[^/]+$/, ''));
    }
    get size() {
      return mockFiles.get(this.uri).length;
    }
    create() {}
    delete() {
      if (!this.exists) throw new Error(`Path does not exist: uri=${this.uri}`);
      this.paths.forEach((path) => mockFiles.delete(path));
    }
    async write(content) {
      mockFiles.set(this.uri, Buffer.from(content));
    }
    async bytes() {
      return mockFiles.get(this.uri);
    }
  }
  return {
    File: Entry,
    Directory: Entry,
    Paths: { cache: new Entry('/app/cache'), document: new Entry('/app/Documents') },
  };
});

beforeEach(() => {
  jest.resetAllMocks();
  mockFiles.clear();
  Platform.OS = 'ios';
});

describe('keyFiles', () => {
  test('stays out of the Documents directory on iOS', async () => {
    await createKeyAdapters().keyFiles.writeFile('a', Uint8Array.of(1));
    expect([...mockFiles.keys()]).toEqual(['/app/Library/Application Support/keys/a']);
  });

  test.each(['ios', 'android'])('reads what it wrote on %s', async (platform) => {
    Platform.OS = platform;
    const { keyFiles } = createKeyAdapters();
    await keyFiles.writeFile('a', Uint8Array.of(1, 2));
    expect([...(await keyFiles.readFile('a'))]).toEqual([1, 2]);
  });

  test('reads an absent file as null', async () => {
    expect(await createKeyAdapters().keyFiles.readFile('a')).toBeNull();
  });

  test('deletes an absent file without an error', async () => {
    await expect(createKeyAdapters().keyFiles.deleteFile('a')).resolves.toBeUndefined();
  });
});

describe('textFiles', () => {
  function pickTextFile(maxBytes) {
    mockFiles.set('/app/cache/picked', Buffer.from('\uFEFFHost a'));
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ name: 'config', uri: '/app/cache/picked' }],
    });
    return createKeyAdapters().textFiles.pickTextFile(maxBytes);
  }

  test.each([
    [100, 'Host a'],
    [3, null],
  ])('with maxBytes=%i returns %p', async (maxBytes, text) => {
    expect(await pickTextFile(maxBytes)).toEqual({ name: 'config', text });
  });

  test.each([100, 3])('with maxBytes=%i deletes the cached copy', async (maxBytes) => {
    await pickTextFile(maxBytes);
    expect(mockFiles.size).toBe(0);
  });

  test('returns null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await createKeyAdapters().textFiles.pickTextFile(100)).toBeNull();
  });

  describe('a shared file', () => {
    beforeEach(async () => {
      jest.useFakeTimers();
      shareAsync.mockResolvedValue();
      await createKeyAdapters().textFiles.shareTextFile('id', 'secret');
    });
    afterEach(() => jest.useRealTimers());

    test('is still there a minute after the share sheet has closed', () => {
      jest.advanceTimersByTime(60_000);
      expect(String(mockFiles.get(shareAsync.mock.lastCall[0]))).toBe('secret');
    });

    test('is deleted after five minutes', () => {
      jest.advanceTimersByTime(300_000);
      expect(mockFiles.size).toBe(0);
    });
  });

  test('deletes the shared file when sharing fails', async () => {
    shareAsync.mockRejectedValue(new Error('Sharing failed'));
    await expect(createKeyAdapters().textFiles.shareTextFile('id', 'secret')).rejects.toThrow();
    expect(mockFiles.size).toBe(0);
  });

  test('deletes a file that an ended process left', () => {
    mockFiles.set('/app/cache/key-export/id', Buffer.from('secret'));
    createKeyAdapters();
    expect(mockFiles.size).toBe(0);
  });
});

describe('biometrics', () => {
  test.each([
    [true, [1], ['fingerprint']],
    [true, [2, 1, 3], ['fingerprint', 'face']],
    [false, [2], []],
  ])('with isEnrolled=%s and hardware %j has kinds %j', async (isEnrolled, types, expected) => {
    LocalAuthentication.isEnrolledAsync.mockResolvedValue(isEnrolled);
    LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue(types);
    expect(await createKeyAdapters().biometrics.getKinds()).toEqual(expected);
  });

  test.each([
    [0, false],
    [1, true],
  ])('with security level %i has hasScreenLock=%s', async (level, expected) => {
    LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(level);
    expect(await createKeyAdapters().biometrics.hasScreenLock()).toBe(expected);
  });

  test('allows the passcode as fallback', async () => {
    LocalAuthentication.authenticateAsync.mockImplementation(async (options) => ({
      success: !options.disableDeviceFallback,
    }));
    expect(await createKeyAdapters().biometrics.authenticate('Unlock')).toBe(true);
  });

  test('resolves false when the prompt is cancelled', async () => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({
      success: false,
      error: 'user_cancel',
    });
    expect(await createKeyAdapters().biometrics.authenticate('Unlock')).toBe(false);
  });
});

test.each([
  ['ios', true, 'enableAppSwitcherProtectionAsync'],
  ['ios', false, 'disableAppSwitcherProtectionAsync'],
  ['android', true, 'preventScreenCaptureAsync'],
  ['android', false, 'allowScreenCaptureAsync'],
])('setAppSwitcherPrivacy on %s with %s calls %s', async (platform, isEnabled, functionName) => {
  Platform.OS = platform;
  await createKeyAdapters().setAppSwitcherPrivacy(isEnabled);
  expect(ScreenCapture[functionName]).toHaveBeenCalledTimes(1);
});
