import fs from 'node:fs';
import path from 'node:path';

import { utils, type Attributes, type SFTPWrapper } from 'ssh2';

const { STATUS_CODE, flagsToString } = utils.sftp;
const ERROR_STATUS_CODES: Record<string, number> = {
  ENOENT: STATUS_CODE.NO_SUCH_FILE,
  ENOTDIR: STATUS_CODE.NO_SUCH_FILE,
  EACCES: STATUS_CODE.PERMISSION_DENIED,
  EPERM: STATUS_CODE.PERMISSION_DENIED,
};
const STATUS_ONLY_REQUESTS = new Set([
  'WRITE',
  'FSETSTAT',
  'SETSTAT',
  'CLOSE',
  'MKDIR',
  'RMDIR',
  'REMOVE',
  'RENAME',
]);
const ENTRIES_PER_REPLY = 100;

function convertStats({ mode, uid, gid, size, atimeMs, mtimeMs }: fs.Stats): Attributes {
  return {
    mode,
    uid,
    gid,
    size,
    atime: Math.floor(atimeMs / 1000),
    mtime: Math.floor(mtimeMs / 1000),
  };
}

/** Serves the requests that the app sends, in order, as OpenSSH's sftp-server does. */
export function handleSftp(sftp: SFTPWrapper, homeDirectory: string): void {
  // A handle is a file descriptor; directories keep the names that are still to be sent.
  const openHandles = new Map<number, { directory: string; names: string[] } | null>();
  const resolvePath = (requestedPath: string) => path.resolve(homeDirectory, requestedPath);
  const getDescriptor = (handle: Buffer) => (openHandles.has(Number(handle)) ? Number(handle) : -1);

  /** A handler that throws is answered with the status code of its error. */
  function serveRequest<Parameters extends unknown[]>(
    name: string,
    handler: (requestId: number, ...parameters: Parameters) => void,
  ): void {
    sftp.on(name, (requestId: number, ...parameters: Parameters) => {
      try {
        handler(requestId, ...parameters);
        if (STATUS_ONLY_REQUESTS.has(name)) sftp.status(requestId, STATUS_CODE.OK);
      } catch (error) {
        sftp.status(
          requestId,
          ERROR_STATUS_CODES[(error as NodeJS.ErrnoException).code ?? ''] ?? STATUS_CODE.FAILURE,
        );
      }
    });
  }

  serveRequest('REALPATH', (id, entryPath: string) =>
    sftp.name(id, [
      { filename: fs.realpathSync(resolvePath(entryPath)), longname: '', attrs: {} as Attributes },
    ]),
  );
  serveRequest('STAT', (id, entryPath: string) =>
    sftp.attrs(id, convertStats(fs.statSync(resolvePath(entryPath)))),
  );
  serveRequest('LSTAT', (id, entryPath: string) =>
    sftp.attrs(id, convertStats(fs.lstatSync(resolvePath(entryPath)))),
  );
  serveRequest('OPEN', (id, filePath: string, flags: number, attributes: Partial<Attributes>) => {
    const descriptor = fs.openSync(
      resolvePath(filePath),
      flagsToString(flags) ?? 'r',
      attributes.mode,
    );
    openHandles.set(descriptor, null);
    return sftp.handle(id, Buffer.from(String(descriptor)));
  });
  serveRequest('OPENDIR', (id, directoryPath: string) => {
    const directory = resolvePath(directoryPath);
    const names = fs.readdirSync(directory);
    const descriptor = fs.openSync(directory, 'r');
    openHandles.set(descriptor, { directory, names });
    return sftp.handle(id, Buffer.from(String(descriptor)));
  });
  serveRequest('READDIR', (id, handle: Buffer) => {
    const listing = openHandles.get(getDescriptor(handle));
    if (!listing?.names.length) return sftp.status(id, STATUS_CODE.EOF);
    const entries = listing.names.splice(0, ENTRIES_PER_REPLY).flatMap((filename) => {
      const stats = fs.lstatSync(path.join(listing.directory, filename), { throwIfNoEntry: false });
      return stats
        ? [
            {
              filename,
              longname: `---------- ${stats.nlink} ${filename}`,
              attrs: convertStats(stats),
            },
          ]
        : [];
    });
    return sftp.name(id, entries);
  });
  serveRequest('READ', (id, handle: Buffer, offset: number, length: number) => {
    const data = Buffer.alloc(length);
    const byteCount = fs.readSync(getDescriptor(handle), data, 0, length, offset);
    return byteCount > 0
      ? sftp.data(id, data.subarray(0, byteCount))
      : sftp.status(id, STATUS_CODE.EOF);
  });
  serveRequest(
    'WRITE',
    (_id, handle: Buffer, offset: number, data: Buffer) =>
      void fs.writeSync(getDescriptor(handle), data, 0, data.length, offset),
  );
  serveRequest('FSETSTAT', (_id, handle: Buffer, { atime, mtime }: Attributes) =>
    fs.futimesSync(getDescriptor(handle), atime, mtime),
  );
  serveRequest('SETSTAT', (_id, entryPath: string, { uid, gid, mode }: Partial<Attributes>) => {
    if (uid !== undefined && gid !== undefined) fs.chownSync(resolvePath(entryPath), uid, gid);
    if (mode !== undefined) fs.chmodSync(resolvePath(entryPath), mode);
  });
  serveRequest('CLOSE', (_id, handle: Buffer) => {
    fs.closeSync(getDescriptor(handle));
    openHandles.delete(Number(handle));
  });
  serveRequest(
    'MKDIR',
    (_id, directoryPath: string) => void fs.mkdirSync(resolvePath(directoryPath)),
  );
  serveRequest('RMDIR', (_id, directoryPath: string) => fs.rmdirSync(resolvePath(directoryPath)));
  serveRequest('REMOVE', (_id, filePath: string) => fs.unlinkSync(resolvePath(filePath)));
  serveRequest('RENAME', (_id, sourcePath: string, destinationPath: string) => {
    if (fs.existsSync(resolvePath(destinationPath)))
      throw new Error('SFTP rename never overwrites');
    fs.renameSync(resolvePath(sourcePath), resolvePath(destinationPath));
  });
  sftp.on('end', () => {
    openHandles.forEach((_listing, descriptor) => fs.closeSync(descriptor));
    openHandles.clear();
    sftp.end();
  });
}
