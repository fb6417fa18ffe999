import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { TextFileExchange } from '../../types/keyAdapters';

// On Android the share sheet closes before the receiving app reads the file.
const SHARED_FILE_LIFETIME_MS = 5 * 60_000;

export function createTextFileExchange(): TextFileExchange {
  const shareDirectory = new Directory(Paths.cache, 'key-export');
  const deleteSharedFiles = () => {
    if (shareDirectory.exists) shareDirectory.delete();
  };
  // The previous process may have ended before its timer.
  deleteSharedFiles();
  let deleteTimer: ReturnType<typeof setTimeout> | undefined;

  return {
    async pickTextFile(maxBytes) {
      // Keys and ssh_config files have no extension, so no type can be filtered for.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      const cachedCopy = new File(asset.uri);
      try {
        if (cachedCopy.size > maxBytes) return { name: asset.name, text: null };
        return { name: asset.name, text: new TextDecoder().decode(await cachedCopy.bytes()) };
      } finally {
        cachedCopy.delete();
      }
    },
    async shareTextFile(name, text) {
      clearTimeout(deleteTimer);
      try {
        const file = new File(shareDirectory, name);
        file.create({ intermediates: true, overwrite: true });
        await file.write(text);
        // With text/plain, Android's receivers append ".txt" to the name.
        await shareAsync(file.uri, { mimeType: 'application/octet-stream', dialogTitle: name });
        deleteTimer = setTimeout(deleteSharedFiles, SHARED_FILE_LIFETIME_MS);
      } catch (error) {
        deleteSharedFiles();
        throw error;
      }
    },
  };
}
