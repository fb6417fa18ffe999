import { getEntryName } from '../../mobile/src/services/files/paths';
import type { FileAdapters, PickedFile } from '../../mobile/src/types/files';
import { createPortableSha256 } from '../createPortableSha256';
import { MemoryFileSystem } from '../MemoryFileSystem';
import { BrowserImageView } from './BrowserImageView';
import { dispatchStandInEvent, subscribeToStandInEvent } from './standInEvents';

function saveInBrowser(uri: string, name = ''): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

function chooseBrowserFiles(accept = ''): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
    accept,
  });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

async function convertToJpeg(photo: File): Promise<File> {
  const bitmap = await createImageBitmap(photo);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new File([jpeg], `${photo.name.replace(/\.[^.]*$/, '')}.jpg`);
}

function createFileMover(destination: MemoryFileSystem) {
  return (file: File): PickedFile => ({
    name: file.name,
    moveTo: async (path) => destination.writeBytes(path, new Uint8Array(await file.arrayBuffer())),
  });
}

/** Dropping files on the page shares them to the app, as does `stand-in:share` with a `File[]`. */
export function createFileStandIns(): FileAdapters {
  const localFiles = new MemoryFileSystem();
  const createPickedFile = createFileMover(localFiles);
  const cacheFiles = new MemoryFileSystem();
  const sharedFiles: File[] = [];
  subscribeToStandInEvent('share', (files: File[]) => {
    sharedFiles.push(...files);
    dispatchStandInEvent('link', 'tensorside://expo-sharing');
  });
  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => {
    event.preventDefault();
    dispatchStandInEvent('share', [...(event.dataTransfer?.files ?? [])]);
  });
  return {
    localFiles,
    cacheFiles,
    async receiveSharedFiles(storeFiles) {
      if (sharedFiles.length > 0)
        await storeFiles(sharedFiles.splice(0).map(createFileMover(cacheFiles)));
    },
    createSha256: createPortableSha256,
    pickFiles: async () => (await chooseBrowserFiles()).map(createPickedFile),
    async pickPhotos({ isMetadataRemoved }) {
      const photos = await chooseBrowserFiles('image/*');
      return (isMetadataRemoved ? await Promise.all(photos.map(convertToJpeg)) : photos).map(
        createPickedFile,
      );
    },
    shareFile: async (uri) => saveInBrowser(uri),
    directoryExporter: {
      pickDirectory: async () => async (paths) =>
        paths.forEach((path) => saveInBrowser(localFiles.getUri(path), getEntryName(path))),
    },
    ImageView: BrowserImageView,
  };
}
