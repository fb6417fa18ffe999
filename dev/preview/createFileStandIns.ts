import type { FileAdapters } from '../../mobile/src/types/files';
import { createPortableSha256 } from '../createPortableSha256';
import { MemoryFileSystem } from '../MemoryFileSystem';

function chooseBrowserFiles(): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

export function createFileStandIns(): FileAdapters {
  const localFiles = new MemoryFileSystem();
  return {
    localFiles,
    cacheFiles: new MemoryFileSystem(),
    createSha256: createPortableSha256,
    pickFiles: async () =>
      (await chooseBrowserFiles()).map((file) => ({
        name: file.name,
        moveTo: async (path) =>
          localFiles.writeBytes(path, new Uint8Array(await file.arrayBuffer())),
      })),
    shareFile: async (uri) =>
      Object.assign(document.createElement('a'), { href: uri, download: '' }).click(),
  };
}
