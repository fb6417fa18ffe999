import { createHash } from 'crypto';

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileAdapters } from '../../types/files';
import { createExpoFileSystem } from './createExpoFileSystem';

export function createFileAdapters(): FileAdapters {
  // iOS shows the whole document directory in the Files app. On Android it also holds private data.
  const localFiles = createExpoFileSystem(
    Platform.OS === 'ios' ? Paths.document : new Directory(Paths.document, 'files'),
  );
  return {
    localFiles,
    cacheFiles: createExpoFileSystem(new Directory(Paths.cache, 'previews')),
    createSha256() {
      const hash = createHash('sha256');
      return { addBytes: (data) => void hash.update(data), getHexDigest: () => hash.digest('hex') };
    },
    async pickFiles() {
      const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
      return (assets ?? []).map(({ name, uri }) => ({
        name,
        moveTo: (path) => new File(uri).move(new File(localFiles.getUri(path))),
      }));
    },
    shareFile: (uri) => shareAsync(uri),
  };
}
