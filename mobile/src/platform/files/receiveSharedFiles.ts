import { File } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing';
import { Platform } from 'react-native';

import { CodedError } from '../../types/errors';
import type { LocalFileSystem, PickedFile } from '../../types/files';

/**
 * Resolving a link would fetch it from the internet. On Android, a `file:` URI from another app
 * could name this app's private files.
 */
function isFilePayload({ shareType, value }: SharePayload): boolean {
  return (
    shareType !== 'url' && value.startsWith(Platform.OS === 'android' ? 'content://' : 'file://')
  );
}

export async function receiveSharedFiles(
  cacheFiles: LocalFileSystem,
  storeFiles: (files: PickedFile[]) => Promise<void>,
): Promise<void> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return;
  try {
    const resolvedPayloads = payloads.every(isFilePayload)
      ? await getResolvedSharedPayloadsAsync()
      : [];
    const files = resolvedPayloads.flatMap(({ contentUri, originalName }): PickedFile[] => {
      if (!contentUri) return [];
      const file = new File(contentUri);
      return [
        {
          name: originalName ?? file.name,
          moveTo: (path) => file.move(new File(cacheFiles.getUri(path))),
        },
      ];
    });
    if (files.length < payloads.length)
      throw new CodedError('shareUnsupported', `Share has other items: fileCount=${files.length}`);
    await storeFiles(files);
  } finally {
    // Also deletes the library's copies.
    clearSharedPayloads();
  }
}
