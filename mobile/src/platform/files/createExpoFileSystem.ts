import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { CodedError } from '../../types/errors';
import type { FileErrorCode, FileHandle, FileStatus, LocalFileSystem } from '../../types/files';

// expo-file-system reports only the message of the underlying Java or Foundation error.
const ERROR_PATTERNS: [RegExp, FileErrorCode][] = [
  [/ENOSPC|no space|out of space|enough space/i, 'diskFull'],
  [/already exists/i, 'alreadyExists'],
  [/ENOENT|no such file|not exist|doesn.t exist/i, 'notFound'],
  [/EACCES|permission/i, 'permissionDenied'],
];

export function convertFileError(path: string, error: unknown): CodedError {
  const code = ERROR_PATTERNS.find(([pattern]) => pattern.test(String(error)))?.[1];
  return new CodedError(
    code ?? 'fileOperationFailed',
    `Local file operation failed: path=${path} cause=${error}`,
  );
}

async function runOperation<Result>(path: string, operation: () => Result): Promise<Result> {
  try {
    return operation();
  } catch (error) {
    throw convertFileError(path, error);
  }
}

/** Calls are synchronous so that each seek stays with its read or write; a chunk is 32 KiB. */
function openHandle(path: string, file: File, mode: FileMode): FileHandle {
  const handle = file.open(mode);
  let closePromise: Promise<void> | undefined;
  return {
    read: (offset, length) =>
      runOperation(path, () => {
        handle.offset = offset;
        return handle.readBytesSync(length);
      }),
    write: (offset, data) =>
      runOperation(path, () => {
        handle.offset = offset;
        // A copy, because native code accepts only a plain Uint8Array and `data` may be a Buffer.
        handle.writeBytesSync(new Uint8Array(data));
      }),
    close: () => (closePromise ??= runOperation(path, () => handle.close())),
  };
}

function readStatus(entry: File | Directory): FileStatus {
  // Directory.size and Directory.info() walk the whole tree.
  return entry instanceof File
    ? { kind: 'file', size: entry.size, modifiedAt: entry.lastModified ?? 0, mode: null }
    : { kind: 'directory', size: 0, modifiedAt: 0, mode: null };
}

/** A file system whose `/` is `rootDirectory`. */
export function createExpoFileSystem(rootDirectory: Directory): LocalFileSystem {
  rootDirectory.create({ intermediates: true, idempotent: true });
  const rootUri = rootDirectory.uri.replace(/\/$/, '');
  // Paths.join leaves characters such as `[` and `|` unescaped, which java.net.URI rejects.
  const getUri = (path: string) => rootUri + path.split('/').map(encodeURIComponent).join('/');

  function findEntry(path: string): File | Directory | null {
    const { exists, isDirectory } = Paths.info(getUri(path));
    if (!exists) return null;
    return isDirectory ? new Directory(getUri(path)) : new File(getUri(path));
  }

  function getEntry(path: string): File | Directory {
    const entry = findEntry(path);
    if (!entry) throw new Error('The path does not exist');
    return entry;
  }

  function assertAbsent(path: string): void {
    if (findEntry(path)) throw new Error('The path already exists');
  }

  return {
    getUri,
    getRealPath: async (path) => (path === '.' ? '/' : path),
    getStatus: (path) =>
      runOperation(path, () => {
        const entry = findEntry(path);
        return entry && readStatus(entry);
      }),
    listDirectory: (path) =>
      runOperation(path, () =>
        new Directory(getEntry(path).uri)
          .list()
          .map((entry) => ({ name: entry.name, ...readStatus(entry) })),
      ),
    openFile: (path, access) =>
      runOperation(path, () =>
        openHandle(
          path,
          new File(getEntry(path).uri),
          access === 'read' ? FileMode.ReadOnly : FileMode.ReadWrite,
        ),
      ),
    createFile: (path) =>
      runOperation(path, () => {
        const file = new File(getUri(path));
        file.create();
        return openHandle(path, file, FileMode.ReadWrite);
      }),
    createDirectory: (path) =>
      runOperation(path, () => {
        assertAbsent(path);
        new Directory(getUri(path)).create();
      }),
    removeFile: (path) => runOperation(path, () => getEntry(path).delete()),
    removeDirectory: (path) => runOperation(path, () => getEntry(path).delete()),
    renameEntry: (sourcePath, destinationPath) =>
      runOperation(sourcePath, () => {
        assertAbsent(destinationPath);
        const entry = getEntry(sourcePath);
        const destinationUri = getUri(destinationPath);
        entry.moveSync(
          entry instanceof File ? new File(destinationUri) : new Directory(destinationUri),
        );
      }),
    // An overwriting move deletes the old file first.
    overwriteAtomically: async () => false,
  };
}
