import fs from 'node:fs';
import path from 'node:path';

import { CodedError } from '../../mobile/src/types/errors';
import type { FileHandle, FileStatus, LocalFileSystem } from '../../mobile/src/types/files';

function convertStats(stats: fs.Stats): FileStatus {
  return {
    kind: stats.isDirectory() ? 'directory' : 'file',
    size: stats.size,
    modifiedAt: stats.mtimeMs,
    mode: null,
  };
}

/** The device's files on disk under `rootDirectory`, with synchronous calls as on the phone. */
export function createNodeFileSystem(rootDirectory: string): LocalFileSystem {
  const resolvePath = (entryPath: string) => path.join(rootDirectory, entryPath);
  const getExistingPath = (entryPath: string) => {
    if (!fs.existsSync(resolvePath(entryPath)))
      throw new CodedError('notFound', `No such entry: path=${entryPath}`);
    return resolvePath(entryPath);
  };
  const getUnusedPath = (entryPath: string) => {
    if (fs.existsSync(resolvePath(entryPath)))
      throw new CodedError('alreadyExists', `Entry exists: path=${entryPath}`);
    return resolvePath(entryPath);
  };
  const wrapDescriptor = (descriptor: number): FileHandle => {
    let isClosed = false;
    return {
      async read(offset, length) {
        const data = new Uint8Array(length);
        return data.subarray(0, fs.readSync(descriptor, data, 0, length, offset));
      },
      write: async (offset, data) => void fs.writeSync(descriptor, data, 0, data.length, offset),
      async close() {
        if (!isClosed) fs.closeSync(descriptor);
        isClosed = true;
      },
    };
  };

  return {
    getUri: resolvePath,
    getRealPath: async (entryPath) => (entryPath === '.' ? '/' : entryPath),
    getStatus: async (entryPath) =>
      fs.existsSync(resolvePath(entryPath))
        ? convertStats(fs.statSync(resolvePath(entryPath)))
        : null,
    listDirectory: async (directory) =>
      fs.readdirSync(getExistingPath(directory)).map((name) => ({
        name,
        ...convertStats(fs.statSync(resolvePath(`${directory}/${name}`))),
      })),
    openFile: async (filePath, access) =>
      wrapDescriptor(fs.openSync(getExistingPath(filePath), access === 'read' ? 'r' : 'r+')),
    createFile: async (filePath) => wrapDescriptor(fs.openSync(resolvePath(filePath), 'w')),
    createDirectory: async (directory) => fs.mkdirSync(getUnusedPath(directory)),
    removeFile: async (filePath) => fs.unlinkSync(getExistingPath(filePath)),
    removeDirectory: async (directory) => fs.rmdirSync(getExistingPath(directory)),
    renameEntry: async (source, destination) =>
      fs.renameSync(getExistingPath(source), getUnusedPath(destination)),
    overwriteAtomically: async () => false,
  };
}
