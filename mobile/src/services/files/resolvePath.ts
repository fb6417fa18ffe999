import { CodedError } from '../../types/errors';
import type { FileSystem } from '../../types/files';

/** Finds what `text` names. It is absolute, starts with `~`, or is relative to `baseDirectory`. */
export async function resolvePath(
  fileSystem: FileSystem,
  text: string,
  baseDirectory = '~',
): Promise<{ path: string; isDirectory: boolean }> {
  const anchoredPath = /^(\/|~(\/|$))/.test(text)
    ? text
    : `${baseDirectory.replace(/\/$/, '')}/${text}`;
  // SFTP resolves `.` to the home directory.
  const path = await fileSystem.getRealPath(anchoredPath.replace(/^~(?=\/|$)/, '.'));
  const status = await fileSystem.getStatus(path);
  if (!status) throw new CodedError('notFound', `Path does not exist: path=${path}`);
  return { path, isDirectory: status.kind === 'directory' };
}
