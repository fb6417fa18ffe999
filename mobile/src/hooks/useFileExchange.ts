import type { FilePanel } from '../services/files/FilePanel';
import { storePickedFiles } from '../services/files/storePickedFiles';
import { formatCount } from '../services/formatValues';
import type { DirectoryExporter, PhotoOptions, PickedFile } from '../types/files';
import { useRuntime } from './useRuntime';

/** Moves files between the device's panel and other apps. Each action reports its own failure. */
export function useFileExchange(localPanel: FilePanel) {
  const { adapters, appLock, notices } = useRuntime();
  const reportError = (error: unknown) => notices.showError(error, { feature: 'files' });

  async function addPickedFiles(pickFiles: () => Promise<PickedFile[]>): Promise<void> {
    const directory = localPanel.getDirectory();
    await appLock
      .runWithoutLocking(pickFiles)
      .then((files) => storePickedFiles(adapters.localFiles, directory, files))
      .catch(reportError);
    await localPanel.reloadEntries();
  }

  async function exportEntries(exporter: DirectoryExporter, paths: string[]): Promise<void> {
    const saveEntries = await appLock.runWithoutLocking(exporter.pickDirectory);
    if (!saveEntries) return;
    const countText = formatCount(paths.length, 'item');
    localPanel.setSelection([]);
    notices.showNotice({ text: `Saving ${countText}…` });
    await saveEntries(paths);
    notices.showNotice({ text: `Saved ${countText} to the folder`, tone: 'success' });
  }

  const { directoryExporter } = adapters;
  return {
    addLocalFiles: () => addPickedFiles(adapters.pickFiles),
    addPhotos: (options: PhotoOptions) => addPickedFiles(() => adapters.pickPhotos(options)),
    shareLocalFile: (path: string) =>
      appLock
        .runWithoutLocking(() => adapters.shareFile(adapters.localFiles.getUri(path)))
        .catch(reportError),
    /** Null where other apps can reach the panel's directory already. */
    saveToDirectory:
      directoryExporter &&
      ((paths: string[]) => exportEntries(directoryExporter, paths).catch(reportError)),
  };
}
