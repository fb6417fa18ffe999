import { useEffect, useState } from 'react';

import type { ImageFile, ImageSource } from '../services/files/ImageCache';

interface ImageResult {
  uri?: string;
  error?: unknown;
}

/** Loads an image while mounted. Both fields are absent during the load. */
export function useImageUri(
  source: ImageSource,
  { path, size, modifiedAt }: ImageFile,
): ImageResult {
  const [result, setResult] = useState<ImageResult>({});
  useEffect(() => {
    const { uri, release } = source.retainImage({ path, size, modifiedAt });
    let isCurrent = true;
    uri.then(
      (loadedUri) => isCurrent && setResult({ uri: loadedUri }),
      (error: unknown) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
      setResult({});
      release();
    };
  }, [source, path, size, modifiedAt]);
  return result;
}
