import { useEffect, useState } from 'react';

import type { FilePanel } from '../services/files/FilePanel';
import { getFileCategory } from '../services/files/getFileCategory';
import type { ImageFile } from '../services/files/ImageCache';
import { listSiblingImages } from '../services/files/listSiblingImages';
import { MAX_TEXT_BYTES, readTextFile, type TextFile } from '../services/files/textFiles';
import { createFileLogReader } from '../services/logs/createLogReader';
import { isTextLog } from '../services/logs/isTextLog';
import { CodedError } from '../types/errors';
import type { FileStatus } from '../types/files';
import { useRuntime } from './useRuntime';

type LoadedPreview = { status: FileStatus } & (
  | { kind: 'text'; file: TextFile }
  | { kind: 'image'; images: ImageFile[] }
  | { kind: 'log' }
  | { kind: 'none' }
);
export type FilePreview = LoadedPreview | { kind: 'loading' } | { kind: 'error'; error: unknown };

async function loadPreview(
  panel: FilePanel,
  path: string,
  isHiddenShown: boolean,
): Promise<LoadedPreview> {
  const source = panel.fileSystem;
  const status = await source.getStatus(path);
  if (!status) throw new CodedError('notFound', `File does not exist: path=${path}`);
  if (status.kind !== 'file') return { kind: 'none', status };
  if (getFileCategory(path) === 'image')
    return {
      kind: 'image',
      status,
      images: await listSiblingImages(panel, path, status, isHiddenShown),
    };
  const file = status.size > MAX_TEXT_BYTES ? null : await readTextFile(source, path);
  if (file) return { kind: 'text', status, file };
  const isLog = await isTextLog(createFileLogReader(source, path), status.size);
  return { kind: isLog ? 'log' : 'none', status };
}

/** Loads the preview of `path`. The previous one stays while `reloadPreview` runs. */
export function useFilePreview(
  panel: FilePanel,
  path: string,
): { preview: FilePreview; reloadPreview(): void } {
  const { fileSettings } = useRuntime();
  const [preview, setPreview] = useState<FilePreview>({ kind: 'loading' });
  const [loadCount, setLoadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void loadPreview(panel, path, fileSettings.store.getState().isHiddenShown)
      .catch((error: unknown): FilePreview => ({ kind: 'error', error }))
      .then((result) => isCurrent && setPreview(result));
    return () => {
      isCurrent = false;
    };
  }, [fileSettings, panel, path, loadCount]);

  return { preview, reloadPreview: () => setLoadCount((count) => count + 1) };
}
