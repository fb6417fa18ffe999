import type { Client, FileEntryWithStats, SFTPWrapper, Stats } from 'ssh2';

import { CodedError, getErrorCode } from '../../types/errors';
import type { FileEntry, FileHandle, FileStatus, SftpClient } from '../../types/files';
import type { SessionChannel } from '../../types/ssh';
import type { RequestTracker } from './RequestTracker';
import { SftpRequestSender, type SftpError } from './SftpRequestSender';
import { convertSessionError, createSshError } from './sshErrors';
import { convertToBuffer } from './wrapDuplex';

const SSH_FX_EOF = 1;
const PERMISSION_BITS = 0o7777;
// OpenSSH returns 100 entries per READDIR, so a large directory needs several in flight.
const MAX_READDIR_BATCH_SIZE = 32;
const MAX_ENTRY_COUNT = 500_000;

function convertStatus(stats: Stats): FileStatus {
  let kind: FileStatus['kind'] = 'other';
  if (stats.isFile()) kind = 'file';
  else if (stats.isDirectory()) kind = 'directory';
  else if (stats.isSymbolicLink()) kind = 'symlink';
  return {
    kind,
    size: stats.size ?? 0,
    modifiedAt: (stats.mtime ?? 0) * 1000,
    mode: stats.mode & PERMISSION_BITS,
  };
}

function convertOpenError(error: Error): Error {
  const isCorrupted = /packet length|packet type|Expected VERSION/i.test(error.message);
  return isCorrupted
    ? new CodedError('sftpHandshakeCorrupted', error.message)
    : convertSessionError(error);
}

export async function openSftpClient(
  client: Client,
  requests: RequestTracker,
): Promise<SftpClient & SessionChannel> {
  const sftp = await requests.sendRequest<SFTPWrapper>({
    description: 'SFTP subsystem request',
    send: (callback) => client.sftp(callback),
    convertError: convertOpenError,
    disposeValue: (lateSftp) => lateSftp.end(),
  });
  const sender = new SftpRequestSender(requests.timeoutMs, () => sftp.end());
  const closeClient = () => sender.close(createSshError('connectionLost', 'SFTP channel closed'));
  sftp.on('error', closeClient).on('end', closeClient).on('close', closeClient);
  const closePromise = new Promise<void>((resolve) => sftp.once('close', () => resolve()));

  function wrapHandle(path: string, handle: Buffer): FileHandle {
    return {
      async read(offset, length) {
        const data = new Uint8Array(length);
        const byteCount = await sender.sendRequest<number>('read', path, (callback) =>
          sftp.read(handle, convertToBuffer(data), 0, length, offset, callback),
        );
        return data.subarray(0, byteCount);
      },
      write: (offset, data) =>
        sender
          .sendRequest('write', path, (callback) =>
            sftp.write(handle, convertToBuffer(data), 0, data.length, offset, (error) =>
              callback(error),
            ),
          )
          .catch((error: Error) => {
            // ENOSPC and EDQUOT have no status code of their own in SFTP version 3.
            throw getErrorCode(error) === 'fileOperationFailed'
              ? new CodedError('diskFull', error.message)
              : error;
          }),
      close: () => sender.sendRequest('close', path, (callback) => sftp.close(handle, callback)),
    };
  }

  function readEntries(path: string, handle: Buffer): Promise<FileEntry[] | null> {
    return sender.sendRequest('readdir', path, (callback) =>
      sftp.readdir(handle, (error: SftpError | undefined, entries: FileEntryWithStats[]) => {
        if (error) callback(error.code === SSH_FX_EOF ? null : error, null);
        else
          callback(
            null,
            entries.map(({ filename, attrs }) => ({ name: filename, ...convertStatus(attrs) })),
          );
      }),
    );
  }

  async function listDirectory(path: string): Promise<FileEntry[]> {
    const handle = await sender.sendRequest<Buffer>('opendir', path, (callback) =>
      sftp.opendir(path, callback),
    );
    const entries: FileEntry[] = [];
    try {
      for (
        let batchSize = 2;
        entries.length <= MAX_ENTRY_COUNT;
        batchSize = Math.min(batchSize * 4, MAX_READDIR_BATCH_SIZE)
      ) {
        const pages = await Promise.all(
          Array.from({ length: batchSize }, () => readEntries(path, handle)),
        );
        for (const page of pages) entries.push(...(page ?? []));
        if (pages.includes(null)) return entries;
      }
      throw new CodedError(
        'directoryTooLarge',
        `Too many entries: path=${path} maxEntryCount=${MAX_ENTRY_COUNT}`,
      );
    } finally {
      wrapHandle(path, handle)
        .close()
        .catch(() => {});
    }
  }

  /** Version 3 reports an existing `path` as a general failure, so `lstat` tells the cause. */
  async function throwCreationError(path: string, error: Error): Promise<never> {
    if (getErrorCode(error) !== 'fileOperationFailed') throw error;
    await sender
      .sendRequest<Stats>('lstat', path, (callback) => sftp.lstat(path, callback))
      .catch((lstatError: Error) => {
        throw getErrorCode(lstatError) === 'notFound' ? error : lstatError;
      });
    throw new CodedError('alreadyExists', error.message);
  }

  return {
    listDirectory,
    getRealPath: (path) =>
      sender.sendRequest('realpath', path, (callback) => sftp.realpath(path, callback)),
    getStatus: (path) =>
      sender
        .sendRequest<Stats>('stat', path, (callback) => sftp.stat(path, callback))
        .then(convertStatus, (error) => {
          if (getErrorCode(error) === 'notFound') return null;
          throw error;
        }),
    async openFile(path, access) {
      const flags = access === 'read' ? 'r' : 'r+';
      return wrapHandle(
        path,
        await sender.sendRequest<Buffer>('open', path, (callback) =>
          sftp.open(path, flags, callback),
        ),
      );
    },
    async createFile(path, mode) {
      const attributes = mode === null ? {} : { mode };
      const handle = await sender.sendRequest<Buffer>('open', path, (callback) =>
        sftp.open(path, 'w', attributes, callback),
      );
      if (mode !== null) {
        // Object stores and Windows mounts have no modes to keep, and refuse this request.
        await sender
          .sendRequest('fchmod', path, (callback) => sftp.fchmod(handle, mode, callback))
          .catch(() => {});
      }
      return wrapHandle(path, handle);
    },
    createDirectory: (path) =>
      sender
        .sendRequest('mkdir', path, (callback) => sftp.mkdir(path, callback))
        .catch((error) => throwCreationError(path, error)),
    removeFile: (path) =>
      sender.sendRequest('remove', path, (callback) => sftp.unlink(path, callback)),
    removeDirectory: (path) =>
      sender.sendRequest('rmdir', path, (callback) => sftp.rmdir(path, callback)),
    renameEntry: (sourcePath, destinationPath) =>
      sender
        .sendRequest('rename', sourcePath, (callback) =>
          sftp.rename(sourcePath, destinationPath, callback),
        )
        .catch((error) => throwCreationError(destinationPath, error)),
    overwriteAtomically: (sourcePath, destinationPath) =>
      sender.sendRequest<boolean>('posix-rename', sourcePath, (callback) => {
        try {
          sftp.ext_openssh_rename(sourcePath, destinationPath, (error) => callback(error, true));
        } catch {
          // ssh2 throws when the server did not announce the extension.
          callback(null, false);
        }
      }),
    close: closeClient,
    waitForClose: () => closePromise,
  };
}
