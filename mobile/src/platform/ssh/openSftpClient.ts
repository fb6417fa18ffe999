import type { Client, FileEntryWithStats, SFTPWrapper, Stats } from 'ssh2';

import { CodedError, getErrorCode } from '../../types/errors';
import type { FileEntry, FileStatus, SftpClient } from '../../types/files';
import type { SessionChannel } from '../../types/ssh';
import { diagnoseLogin } from './diagnoseLogin';
import type { RequestTracker } from './RequestTracker';
import { SftpHandles } from './SftpHandles';
import { SftpRequestSender, type SftpError } from './SftpRequestSender';
import { convertSessionError, createSshError } from './sshErrors';

const SSH_FX_EOF = 1;
const PERMISSION_BITS = 0o7777;
// OpenSSH returns 100 entries per READDIR, so a large directory needs several in flight.
const MAX_READDIR_BATCH_SIZE = 32;
const MAX_ENTRY_COUNT = 500_000;
// One request must be answered within the timeout, also on a slow network mount.
const COPY_STEP_SIZE = 32 * 1024 * 1024;

// @types/ssh2 lacks this method.
type ExtendedSftp = SFTPWrapper & {
  ext_copy_data(
    source: Buffer,
    sourceOffset: number,
    length: number,
    destination: Buffer,
    destinationOffset: number,
    callback: (error?: Error) => void,
  ): void;
};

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
    owner: stats.uid === undefined ? undefined : { uid: stats.uid, gid: stats.gid },
  };
}

function convertEntry({ filename, longname, attrs }: FileEntryWithStats): FileEntry {
  // Version 3 has the link count only in the `ls -l` line.
  const linkCount = Number(/^\S{10,11} +(\d+) /.exec(longname)?.[1] ?? 1);
  return { name: filename, linkCount, ...convertStatus(attrs) };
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
  const sftp = await requests
    .sendRequest<SFTPWrapper>({
      description: 'SFTP subsystem request',
      send: (callback) => client.sftp(callback),
      convertError: convertOpenError,
      disposeValue: (lateSftp) => lateSftp.end(),
    })
    .catch(async (error: unknown) => {
      const isRefused = ['requestRefused', 'sftpHandshakeCorrupted'].includes(getErrorCode(error));
      throw (isRefused && (await diagnoseLogin(client, requests))) || error;
    });
  const sender = new SftpRequestSender(requests.timeoutMs, () => sftp.end());
  const closeClient = () => sender.close(createSshError('connectionLost', 'SFTP channel closed'));
  sftp.on('error', closeClient).on('end', closeClient).on('close', closeClient);
  const closePromise = new Promise<void>((resolve) => sftp.once('close', () => resolve()));

  const handles = new SftpHandles(sftp, sender);

  function readEntries(path: string, handle: Buffer): Promise<FileEntry[] | null> {
    return sender.sendRequest('readdir', path, (callback) =>
      sftp.readdir(handle, (error: SftpError | undefined, entries: FileEntryWithStats[]) => {
        if (error) callback(error.code === SSH_FX_EOF ? null : error, null);
        else callback(null, entries.map(convertEntry));
      }),
    );
  }

  async function listDirectory(path: string): Promise<FileEntry[]> {
    const { id, close } = await handles.openDirectory(path);
    const entries: FileEntry[] = [];
    try {
      for (
        let batchSize = 2;
        entries.length <= MAX_ENTRY_COUNT;
        batchSize = Math.min(batchSize * 4, MAX_READDIR_BATCH_SIZE)
      ) {
        const pages = await Promise.all(
          Array.from({ length: batchSize }, () => readEntries(path, id)),
        );
        for (const page of pages) entries.push(...(page ?? []));
        // readdir can return an entry more than once.
        if (pages.includes(null))
          return [...new Map(entries.map((entry) => [entry.name, entry])).values()];
      }
      throw new CodedError(
        'directoryTooLarge',
        `Too many entries: path=${path} maxEntryCount=${MAX_ENTRY_COUNT}`,
      );
    } finally {
      close().catch(() => {});
    }
  }

  async function copyPrefix(sourcePath: string, destinationPath: string, byteCount: number) {
    const source = await handles.openFile(sourcePath, 'r');
    const destination = await handles.openFile(destinationPath, 'r+').catch((error: Error) => {
      source.close().catch(() => {});
      throw error;
    });
    try {
      for (let offset = 0; offset < byteCount; offset += COPY_STEP_SIZE) {
        const length = Math.min(COPY_STEP_SIZE, byteCount - offset);
        const isCopied = await sender.sendExtendedRequest('copy-data', sourcePath, (callback) =>
          (sftp as ExtendedSftp).ext_copy_data(
            source.id,
            offset,
            length,
            destination.id,
            offset,
            (error) => callback(error, true),
          ),
        );
        if (!isCopied) return false;
      }
      return true;
    } finally {
      await Promise.all([source.close(), destination.close()]);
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
    copyPrefix,
    openFile: (path, access) => handles.openFile(path, access === 'read' ? 'r' : 'r+'),
    createFile: (path, mode) => handles.openFile(path, 'wx', mode === null ? {} : { mode }),
    async setAttributes(path, owner, mode) {
      // In this order, because a change of owner clears the setuid and setgid bits.
      await sender.sendRequest('chown', path, (callback) => sftp.setstat(path, owner, callback));
      await sender.sendRequest('chmod', path, (callback) => sftp.setstat(path, { mode }, callback));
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
    overwriteAtomically: async (sourcePath, destinationPath) =>
      (await sender.sendExtendedRequest<boolean>('posix-rename', sourcePath, (callback) =>
        sftp.ext_openssh_rename(sourcePath, destinationPath, (error) => callback(error, true)),
      )) ?? false,
    close: closeClient,
    waitForClose: () => closePromise,
  };
}
