import { CodedError } from '../../types/errors';
import type { FileSystem } from '../../types/files';
import { DirectoryCache } from './DirectoryCache';
import { findRealPath, readRange, runWithHandle, runWithReadHandle } from './fileOperations';
import { StagedFile } from './StagedFile';
import type { StagingArea } from './StagingArea';

/** A larger file opens in the log viewer, and cannot be edited. */
export const MAX_TEXT_BYTES = 128 * 1024;

export interface TextFile {
  /** Exactly as stored. */
  content: string;
  /** Why saving could not reproduce the bytes that were not edited. Null for an editable file. */
  readOnlyReason: 'encoding' | 'lineEnds' | null;
}

function findReadOnlyReason(content: string): TextFile['readOnlyReason'] {
  if (content.includes('\uFFFD')) return 'encoding';
  return convertFromEditor(convertToEditor(content), content) === content ? null : 'lineEnds';
}

/** Returns null for a binary file, and for one above `MAX_TEXT_BYTES`. */
export async function readTextFile(fileSystem: FileSystem, path: string): Promise<TextFile | null> {
  const status = await fileSystem.getStatus(path);
  if (!status) throw new CodedError('notFound', `File does not exist: path=${path}`);
  // Opening a FIFO would block the SFTP channel.
  if (status.kind !== 'file') return null;

  const data = await runWithReadHandle(fileSystem, path, (handle) =>
    readRange(handle, 0, MAX_TEXT_BYTES + 1),
  );
  if (data.length > MAX_TEXT_BYTES || data.includes(0)) return null;
  const content = new TextDecoder('utf-8', { ignoreBOM: true }).decode(data);
  return { content, readOnlyReason: findReadOnlyReason(content) };
}

/** The editor keeps neither carriage returns nor a byte order mark. */
export function convertToEditor(content: string): string {
  return content.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
}

export function convertFromEditor(text: string, originalContent: string): string {
  const byteOrderMark = originalContent.startsWith('\uFEFF') ? '\uFEFF' : '';
  return byteOrderMark + (originalContent.includes('\r\n') ? text.replace(/\r?\n/g, '\r\n') : text);
}

/** Rejects with `permissionDenied` for a file that the account may not write. */
export async function checkWriteAccess(fileSystem: FileSystem, path: string): Promise<void> {
  await (await fileSystem.openFile(path, 'write')).close();
}

/** Unless `isForced`, rejects with `fileChanged` or `fileDeleted` when `originalContent` is gone. */
export async function saveTextFile(
  staging: StagingArea,
  path: string,
  { text, originalContent, isForced }: { text: string; originalContent: string; isForced: boolean },
): Promise<void> {
  const { fileSystem } = staging;
  const content = convertFromEditor(text, originalContent);
  // The target of a symlink is replaced, so that the link keeps working.
  const targetPath = await findRealPath(fileSystem, path);
  const status = await fileSystem.getStatus(targetPath);
  if (!status && !isForced) throw new CodedError('fileDeleted', `File was deleted: path=${path}`);
  // A rename would succeed even for a read-only file.
  if (status?.kind === 'file') await checkWriteAccess(fileSystem, targetPath);

  const stagedFile = new StagedFile(staging, targetPath, status !== null);
  try {
    await runWithHandle(await stagedFile.createFile(true), (handle) =>
      handle.write(0, new TextEncoder().encode(content)),
    );
    if (!status) return await stagedFile.commitAsNew(targetPath);

    // An earlier save that got no reply must have run, or never run, before the comparison.
    await staging.temporaryFiles.fenceLateRequests();
    // Contents are compared because SFTP timestamps have a resolution of one second.
    const expectedContent = isForced
      ? undefined
      : (await readTextFile(fileSystem, targetPath))?.content;
    if (!isForced && expectedContent !== originalContent && expectedContent !== content)
      throw new CodedError('fileChanged', `File changed after it was opened: path=${path}`);
    const directories = new DirectoryCache(fileSystem);
    await stagedFile.commitOver({ targetPath, directories, expectedContent });
  } finally {
    await stagedFile.discardFile();
  }
}
