import { createHash } from 'crypto';

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileAdapters, PickedFile } from '../../types/files';
import { runOptionalFeature } from '../system/runOptionalFeature';
import { findSystemModule } from '../system/systemModule';
import { createDirectoryExporter } from './createDirectoryExporter';
import { createExpoFileSystem } from './createExpoFileSystem';
import { NativeImageView } from './NativeImageView';
import { pickPhotos } from './pickPhotos';
import { receiveSharedFiles } from './receiveSharedFiles';

export function createFileAdapters(): FileAdapters {
  // iOS shows the whole document directory in the Files app. On Android it also holds private data.
  const localFiles = createExpoFileSystem(
    Platform.OS === 'ios' ? Paths.document : new Directory(Paths.document, 'files'),
  );
  const cacheFiles = createExpoFileSystem(new Directory(Paths.cache, 'previews'));
  // Downloads must not reach iCloud. On Android the manifest turns backups off.
  if (Platform.OS === 'ios')
    void runOptionalFeature('backupExclusion', () =>
      findSystemModule()?.excludeFromBackup(Paths.document.uri),
    );

  const createPickedFile = ({ name, uri }: { name: string; uri: string }): PickedFile => ({
    name,
    moveTo: (path) => new File(uri).move(new File(localFiles.getUri(path))),
  });

  return {
    localFiles,
    cacheFiles,
    createSha256() {
      const hash = createHash('sha256');
      return { addBytes: (data) => void hash.update(data), getHexDigest: () => hash.digest('hex') };
    },
    async pickFiles() {
      const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
      return (assets ?? []).map(createPickedFile);
    },
    pickPhotos: async (options) => (await pickPhotos(options)).map(createPickedFile),
    receiveSharedFiles: (storeFiles) => receiveSharedFiles(cacheFiles, storeFiles),
    shareFile: (uri) => shareAsync(uri),
    directoryExporter: Platform.OS === 'android' ? createDirectoryExporter(localFiles) : null,
    ImageView: NativeImageView,
  };
}
