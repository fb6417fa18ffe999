import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFileAdapters } from './createFileAdapters';

const mockMoveFile = jest.fn();

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    create() {}
    move(destination) {
      return mockMoveFile(this.uri, destination.uri);
    }
  }
  return {
    Directory: Entry,
    File: Entry,
    Paths: { document: new Entry('file:///documents'), cache: new Entry('file:///cache') },
  };
});

beforeEach(() => {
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
