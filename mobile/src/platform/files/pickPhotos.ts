import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { PhotoOptions } from '../../types/files';

// A 12-megapixel photo keeps its size. One of 200 megapixels would decode to 800 MB.
const MAX_JPEG_PIXELS_PER_SIDE = 4096;
const JPEG_QUALITY = 0.9;

interface CachedPhoto {
  name: string;
  uri: string;
}

/** The picker keeps EXIF even when it compresses. The manipulator encodes only the pixels. */
async function convertToJpeg({ name, uri }: CachedPhoto): Promise<CachedPhoto> {
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: MAX_JPEG_PIXELS_PER_SIDE,
    maxHeight: MAX_JPEG_PIXELS_PER_SIDE,
  });
  try {
    const image = await context.renderAsync();
    const jpeg = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return { name: `${name.replace(/\.[^.]*$/, '')}.jpg`, uri: jpeg.uri };
  } finally {
    context.release();
    new File(uri).delete();
  }
}

/** Resolves with copies in the cache directory. */
export async function pickPhotos({ isMetadataRemoved }: PhotoOptions): Promise<CachedPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    // Together these copy the original file without decoding it.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  const photos: CachedPhoto[] = [];
  // One at a time, so that only one decoded photo is in memory.
  for (const { fileName, uri } of assets ?? []) {
    const photo = { name: fileName ?? new File(uri).name, uri };
    photos.push(isMetadataRemoved ? await convertToJpeg(photo) : photo);
  }
  return photos;
}
