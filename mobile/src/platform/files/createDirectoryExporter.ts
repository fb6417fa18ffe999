import { Directory, File, Paths } from 'expo-file-system';

import type { DirectoryExporter, LocalFileSystem } from '../../types/files';
import { convertFileError } from './createExpoFileSystem';

async function copyEntries(uris: string[], destination: Directory): Promise<void> {
  const entries = uris.map((uri) =>
    Paths.info(uri).isDirectory ? new Directory(uri) : new File(uri),
  );
  // A copy without `overwrite` refuses an existing name, so nothing of the user's is replaced.
  for (const entry of entries) {
    await entry.copy(destination).catch((error: unknown) => {
      throw convertFileError(entry.uri, error);
    });
  }
}

/** Android's Storage Access Framework, which needs no permission. */
export function createDirectoryExporter(localFiles: LocalFileSystem): DirectoryExporter {
  return {
    async pickDirectory() {
      try {
        const destination = await Directory.pickDirectoryAsync();
        return (paths) => copyEntries(paths.map(localFiles.getUri), destination);
      } catch (error) {
        if (/cancelled by the user/.test(String(error))) return null;
        throw convertFileError('', error);
      }
    },
  };
}
