import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PrivateFiles } from '../../types/keyAdapters';

/** The Files app shows the Documents directory on iOS. On Android that directory is private. */
function getKeyDirectory(): Directory {
  return Platform.OS === 'ios'
    ? new Directory(Paths.document.parentDirectory, 'Library', 'Application Support', 'keys')
    : new Directory(Paths.document, 'keys');
}

export const privateKeyFiles: PrivateFiles = {
  async readFile(name) {
    const file = new File(getKeyDirectory(), name);
    return file.exists ? file.bytes() : null;
  },
  async writeFile(name, content) {
    const file = new File(getKeyDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    await file.write(content);
  },
  async deleteFile(name) {
    const file = new File(getKeyDirectory(), name);
    if (file.exists) file.delete();
  },
};
