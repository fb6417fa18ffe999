import { useEffect, useState } from 'react';

import { cacheRemoteImage, MAX_IMAGE_BYTES } from '../services/files/cacheRemoteImage';
import { getFileCategory } from '../services/files/getFileCategory';
import { MAX_TEXT_BYTES, readTextFile, type TextFile } from '../services/files/textFiles';
import { createFileLogReader } from '../services/logs/createLogReader';
import { isTextLog } from '../services/logs/isTextLog';
import { CodedError } from '../types/errors';
import type { FileAdapters, FileStatus, FileSystem } from '../types/files';
import { useRuntime } from './useRuntime';

type LoadedPreview = { status: FileStatus } & (
  | { kind: 'text'; file: TextFile }
  | { kind: 'image'; uri: string }
  | { kind: 'log' }
  | { kind: 'none' }
);
export type FilePreview = LoadedPreview | { kind: 'loading' } | { kind: 'error'; error: unknown };

async function loadPreview(
  { localFiles, cacheFiles }: FileAdapters,
  source: FileSystem,
  path: string,
  signal: AbortSignal,
): Promise<LoadedPreview> {
  const status = await source.getStatus(path);
  if (!status) throw new CodedError('notFound', `File does not exist: path=${path}`);
  if (getFileCategory(path) !== 'image') {
    const file = status.size > MAX_TEXT_BYTES ? null : await readTextFile(source, path);
    if (file) return { kind: 'text', status, file };
    const isLog =
      status.kind === 'file' && (await isTextLog(createFileLogReader(source, path), status.size));
    return { kind: isLog ? 'log' : 'none', status };
  }
  if (status.kind !== 'file' || status.size > MAX_IMAGE_BYTES) return { kind: 'none', status };
  if (source === localFiles) return { kind: 'image', status, uri: localFiles.getUri(path) };

  const cachePath = await cacheRemoteImage({
    source,
    cache: cacheFiles,
    path,
    size: status.size,
    signal,
  });
  signal.addEventListener('abort', () => void cacheFiles.removeFile(cachePath).catch(() => {}));
  return { kind: 'image', status, uri: cacheFiles.getUri(cachePath) };
}

/** Loads the preview of `path`. The previous one stays while `reloadPreview` runs. */
export function useFilePreview(
  source: FileSystem,
  path: string,
): { preview: FilePreview; reloadPreview(): void } {
  const { adapters } = useRuntime();
  const [preview, setPreview] = useState<FilePreview>({ kind: 'loading' });
  const [loadCount, setLoadCount] = useState(0);

  useEffect(() => {
    const abortController = new AbortController();
    void loadPreview(adapters, source, path, abortController.signal)
      .catch((error: unknown): FilePreview => ({ kind: 'error', error }))
      .then((result) => !abortController.signal.aborted && setPreview(result));
    return () => abortController.abort();
  }, [adapters, source, path, loadCount]);

  return { preview, reloadPreview: () => setLoadCount((count) => count + 1) };
}
