import PQueue from 'p-queue';
import { v4 as createUuid } from 'uuid';

import { CodedError } from '../../types/errors';
import type { FileStatus, FileSystem, LocalFileSystem } from '../../types/files';
import { copyChunks, throwIfCancelled } from '../transfers/copyChunks';
import { RequestWindow } from '../transfers/RequestWindow';
import { runWithHandle, runWithReadHandle } from './fileOperations';
import { getEntryName, getExtension } from './paths';

const MEBIBYTE = 1024 * 1024;
/** A larger image is not previewed. */
export const MAX_IMAGE_BYTES = 25 * MEBIBYTE;
/** A thumbnail costs its whole file, so a larger image loads only when it is opened. */
export const MAX_THUMBNAIL_BYTES = 5 * MEBIBYTE;
/** What is kept of images that are no longer on screen. */
export const IMAGE_CACHE_LIMITS = { byteCount: 64 * MEBIBYTE, imageCount: 200 };
// Enough to hide the round trips of small images.
const DOWNLOAD_CONCURRENCY = 6;

export interface ImageFile extends Pick<FileStatus, 'size' | 'modifiedAt'> {
  path: string;
}

export interface ImageSource {
  /** `uri` stays readable until `release`, which also cancels a download that nobody awaits. */
  retainImage(image: ImageFile): { uri: Promise<string>; release(): void };
}

interface CachedImage {
  cachePath: string;
  size: number;
  uri: Promise<string>;
  abortController: AbortController;
  userCount: number;
  isLoaded: boolean;
}

export function createLocalImageSource(localFiles: LocalFileSystem): ImageSource {
  return {
    retainImage: ({ path }) => ({
      uri: Promise.resolve(path).then((localPath) => localFiles.getUri(localPath)),
      release: () => {},
    }),
  };
}

/** Copies of a server's images in the cache directory. The least recently shown go first. */
export class ImageCache implements ImageSource {
  /** In order of last release. */
  private readonly images = new Map<string, CachedImage>();
  private readonly queue = new PQueue({ concurrency: DOWNLOAD_CONCURRENCY });
  private readonly requestWindow = new RequestWindow();

  constructor(
    private readonly source: FileSystem,
    private readonly cache: LocalFileSystem,
  ) {}

  retainImage(file: ImageFile) {
    const key = `${file.size} ${file.modifiedAt} ${file.path}`;
    const image = this.images.get(key) ?? this.addImage(key, file);
    image.userCount += 1;
    return { uri: image.uri, release: () => this.releaseImage(key, image) };
  }

  dispose(): void {
    this.images.forEach((image, key) => this.removeImage(key, image));
  }

  private addImage(key: string, file: ImageFile): CachedImage {
    const cachePath = `/${createUuid()}${getExtension(getEntryName(file.path))}`;
    const abortController = new AbortController();
    const uri = this.queue.add(() => this.downloadImage(file, cachePath, abortController.signal));
    const image = {
      cachePath,
      size: file.size,
      uri,
      abortController,
      userCount: 0,
      isLoaded: false,
    };
    this.images.set(key, image);
    uri.then(
      () => (image.isLoaded = true),
      () => this.removeImage(key, image),
    );
    return image;
  }

  private async downloadImage(
    { path }: ImageFile,
    cachePath: string,
    signal: AbortSignal,
  ): Promise<string> {
    throwIfCancelled(signal);
    // The listing can be old: a training run overwrites its samples.
    const status = await this.source.getStatus(path);
    if (!status) throw new CodedError('notFound', `Image does not exist: path=${path}`);
    if (status.kind !== 'file' || status.size > MAX_IMAGE_BYTES)
      throw new CodedError('sourceChanged', `Image changed since its listing: path=${path}`);
    await runWithReadHandle(this.source, path, async (source) =>
      runWithHandle(await this.cache.createFile(cachePath, null), (destination) =>
        copyChunks({
          source,
          destination,
          startOffset: 0,
          endOffset: status.size,
          requestWindow: this.requestWindow,
          signal,
          onProgress: () => {},
        }),
      ),
    );
    return this.cache.getUri(cachePath);
  }

  private releaseImage(key: string, image: CachedImage): void {
    image.userCount -= 1;
    if (image.userCount > 0 || this.images.get(key) !== image) return;
    if (!image.isLoaded) return this.removeImage(key, image);
    this.images.delete(key);
    this.images.set(key, image);

    const unusedImages = [...this.images].filter(([, { userCount }]) => userCount === 0).reverse();
    let byteCount = 0;
    unusedImages.forEach(([unusedKey, unusedImage], index) => {
      byteCount += unusedImage.size;
      if (byteCount > IMAGE_CACHE_LIMITS.byteCount || index >= IMAGE_CACHE_LIMITS.imageCount)
        this.removeImage(unusedKey, unusedImage);
    });
  }

  private removeImage(key: string, image: CachedImage): void {
    if (this.images.get(key) !== image) return;
    this.images.delete(key);
    image.abortController.abort();
    // A file that stays behind is deleted at the next launch.
    const removeFile = () => this.cache.removeFile(image.cachePath).catch(() => {});
    image.uri.then(removeFile, removeFile);
  }
}
