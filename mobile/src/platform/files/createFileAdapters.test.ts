import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  shareAsync,
} from 'expo-sharing';
import { Platform } from 'react-native';

import { createFileAdapters } from './createFileAdapters';

const mockMoveFile = jest.fn();
const mockCopyFile = jest.fn();
const mockDeleteFile = jest.fn();
const mockExcludeFromBackup = jest.fn();

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo', () => ({
  requireOptionalNativeModule: () => ({ excludeFromBackup: mockExcludeFromBackup }),
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));
jest.mock('expo-image-manipulator', () => {
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/encoded.${format}` });
  const context = { renderAsync: async () => ({ saveAsync, release() {} }), release() {} };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } };
});
jest.mock('./NativeImageView', () => ({}));
jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    static pickDirectoryAsync = jest.fn();
    create() {}
    async copy(destination, options) {
      return mockCopyFile(this.uri, destination.uri, options);
    }
    delete() {
      mockDeleteFile(this.uri);
    }
    move(destination) {
      return mockMoveFile(this.uri, destination.uri);
    }
  }
  return {
    Directory: Entry,
    File: Entry,
    Paths: {
      info: () => ({ isDirectory: false }),
      document: new Entry('file:///documents'),
      cache: new Entry('file:///cache'),
    },
  };
});

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

test.each([
  ['ios', 'file:///documents/a.txt'],
  ['android', 'file:///documents/files/a.txt'],
])('on %s stores a local file at %s', (platform, expectedUri) => {
  Platform.OS = platform;
  expect(createFileAdapters().localFiles.getUri('/a.txt')).toBe(expectedUri);
});

test('stores previews in the cache directory', () => {
  expect(createFileAdapters().cacheFiles.getUri('/a.png')).toBe('file:///cache/previews/a.png');
});

test('returns no files when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await createFileAdapters().pickFiles()).toEqual([]);
});

test('moves a picked file to the escaped URI of its destination', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'run #1', uri: 'file:///cache/7' }] });
  const [file] = await createFileAdapters().pickFiles();
  await file.moveTo(`/${file.name}`);
  expect(mockMoveFile).toHaveBeenCalledWith('file:///cache/7', 'file:///documents/run%20%231');
});

test('shares a file by its URI', async () => {
  await createFileAdapters().shareFile('file:///documents/a.txt');
  expect(shareAsync).toHaveBeenCalledWith('file:///documents/a.txt');
});

test.each([
  ['ios', [['file:///documents']]],
  ['android', []],
])('on %s excludes %j from backups', (platform, expectedCalls) => {
  Platform.OS = platform;
  createFileAdapters();
  expect(mockExcludeFromBackup.mock.calls).toEqual(expectedCalls);
});

describe('pickPhotos', () => {
  async function pickPhoto(options) {
    const assets = [{ fileName: 'IMG_1.heic', uri: 'file:///cache/7.heic' }];
    launchImageLibraryAsync.mockResolvedValue({ assets });
    const [photo] = await createFileAdapters().pickPhotos(options);
    await photo.moveTo(`/${photo.name}`);
  }

  test('returns the original file', async () => {
    await pickPhoto({ isMetadataRemoved: false });
    expect(mockMoveFile).toHaveBeenCalledWith(
      'file:///cache/7.heic',
      'file:///documents/IMG_1.heic',
    );
  });

  test('returns a newly encoded JPEG when metadata is removed', async () => {
    await pickPhoto({ isMetadataRemoved: true });
    expect(mockMoveFile).toHaveBeenCalledWith(
      'file:///cache/encoded.jpeg',
      'file:///documents/IMG_1.jpg',
    );
  });

  test('deletes the copy that has the metadata', async () => {
    await pickPhoto({ isMetadataRemoved: true });
    expect(mockDeleteFile).toHaveBeenCalledWith('file:///cache/7.heic');
  });

  test('returns no photos when the picker is cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await createFileAdapters().pickPhotos({ isMetadataRemoved: true })).toEqual([]);
  });
});

describe('directoryExporter on Android', () => {
  function pickDirectory() {
    Platform.OS = 'android';
    return createFileAdapters().directoryExporter.pickDirectory();
  }
  beforeEach(() => Directory.pickDirectoryAsync.mockResolvedValue({ uri: 'content://tree/7' }));

  test('copies into the picked directory without overwriting', async () => {
    await (
      await pickDirectory()
    )(['/a.txt']);
    expect(mockCopyFile).toHaveBeenCalledWith(
      'file:///documents/files/a.txt',
      'content://tree/7',
      undefined,
    );
  });

  test('reports an existing name', async () => {
    mockCopyFile.mockRejectedValueOnce(new Error('Destination already exists'));
    await expect((await pickDirectory())(['/a.txt'])).rejects.toMatchObject({
      code: 'alreadyExists',
    });
  });

  test('returns null when the picker is cancelled', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(
      new Error('The file picker was cancelled by the user'),
    );
    expect(await pickDirectory()).toBeNull();
  });
});

describe('receiveSharedFiles on Android', () => {
  function receiveShare(payload) {
    Platform.OS = 'android';
    getSharedPayloads.mockReturnValue([payload]);
    getResolvedSharedPayloadsAsync.mockResolvedValue([
      { contentUri: 'file:///cache/7', originalName: 'a.txt' },
    ]);
    return createFileAdapters().receiveSharedFiles(([file]) => file.moveTo(`/${file.name}`));
  }

  test('moves a file into the cache before it clears the share', async () => {
    await receiveShare({ shareType: 'text', value: 'content://documents/7' });
    expect(mockMoveFile).toHaveBeenCalledWith('file:///cache/7', 'file:///cache/previews/a.txt');
    expect(clearSharedPayloads.mock.invocationCallOrder[0]).toBeGreaterThan(
      mockMoveFile.mock.invocationCallOrder[0],
    );
  });

  test.each([
    { shareType: 'url', value: 'https://example.org' },
    { shareType: 'file', value: 'file:///data/app.tensorside/keys/1' },
  ])('does not resolve $value', async (payload) => {
    await expect(receiveShare(payload)).rejects.toMatchObject({ code: 'shareUnsupported' });
    expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
  });
});
