import type { FileStatus } from '../../types/files';
import { filterEntries, type FilePanel, type PanelEntry } from './FilePanel';
import { getFileCategory } from './getFileCategory';
import type { ImageFile } from './ImageCache';
import { getParentPath, joinPath } from './paths';

export function isImageEntry({ name, kind }: PanelEntry): boolean {
  return kind === 'file' && getFileCategory(name) === 'image';
}

/** The images beside `path`, with it among them, as the panel orders and filters them. */
export async function listSiblingImages(
  panel: FilePanel,
  path: string,
  status: FileStatus,
  isHiddenShown: boolean,
): Promise<ImageFile[]> {
  const directory = getParentPath(path);
  const { entries, filter } = panel.store.getState();
  const siblings = panel.getListedNames(directory)
    ? filterEntries(entries, filter, isHiddenShown)
    : filterEntries(await panel.listSortedEntries(directory).catch(() => []), null, isHiddenShown);
  const images = siblings
    .filter(isImageEntry)
    .map(({ name, size, modifiedAt }) => ({ path: joinPath(directory, name), size, modifiedAt }));
  const openedImage = { path, size: status.size, modifiedAt: status.modifiedAt };
  return images.some((image) => image.path === path)
    ? images.map((image) => (image.path === path ? openedImage : image))
    : [openedImage, ...images];
}
