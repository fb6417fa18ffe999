import PQueue from 'p-queue';
import type { InputAttributes, OpenMode, SFTPWrapper } from 'ssh2';

import { CodedError, getErrorCode } from '../../types/errors';
import type { FileHandle } from '../../types/files';
import type { SftpCallback, SftpRequestSender } from './SftpRequestSender';
import { convertToBuffer } from './wrapDuplex';

// OpenSSH announces its limit from 8.6. Before that, macOS allows 256 descriptors.
const DEFAULT_MAX_HANDLE_COUNT = 240;
// The announced limit ignores what the server process has inherited or opens for user lookups.
const RESERVED_HANDLE_COUNT = 12;
// A file system refuses writes slightly before its last block is used.
const FULL_DISK_FREE_BYTES = 1024 * 1024;

interface OpenHandle {
  id: Buffer;
  close(): Promise<void>;
}

type FileSystemStatus = Record<
  'f_frsize' | 'f_blocks' | 'f_bavail' | 'f_files' | 'f_favail',
  number
>;

function isFull({ f_frsize, f_blocks, f_bavail, f_files, f_favail }: FileSystemStatus): boolean {
  // A total of 0 means that the file system does not count that resource.
  return (
    (f_blocks > 0 && f_bavail * f_frsize < FULL_DISK_FREE_BYTES) || (f_files > 0 && f_favail === 0)
  );
}

/** Opens the files and directories of one SFTP channel, and waits at the server's limit. */
export class SftpHandles {
  private readonly slots: PQueue;

  constructor(
    private readonly sftp: SFTPWrapper & { maxOpenHandles?: number },
    private readonly sender: SftpRequestSender,
  ) {
    const maxHandleCount = sftp.maxOpenHandles ?? DEFAULT_MAX_HANDLE_COUNT;
    this.slots = new PQueue({ concurrency: Math.max(4, maxHandleCount - RESERVED_HANDLE_COUNT) });
  }

  /** Goes before waiting files, so that browsing stays prompt during a transfer. */
  openDirectory(path: string): Promise<OpenHandle> {
    return this.openHandle('opendir', path, 1, (callback) => this.sftp.opendir(path, callback));
  }

  async openFile(
    path: string,
    flags: OpenMode,
    attributes: InputAttributes = {},
  ): Promise<FileHandle & OpenHandle> {
    const { sftp, sender } = this;
    const { id, close } = await this.openHandle('open', path, 0, (callback) =>
      sftp.open(path, flags, attributes, callback),
    ).catch((error: Error) =>
      this.throwWriteError(path, error, flags === 'wx', 'fileOperationFailed'),
    );
    const throwWriteError = (error: Error) =>
      this.throwWriteError(path, error, flags !== 'r', 'writeFailed');

    return {
      id,
      async read(offset, length) {
        const data = new Uint8Array(length);
        const byteCount = await sender.sendRequest<number>('read', path, (callback) =>
          sftp.read(id, convertToBuffer(data), 0, length, offset, callback),
        );
        return data.subarray(0, byteCount);
      },
      write: (offset, data) =>
        sender
          .sendRequest('write', path, (callback) =>
            sftp.write(id, convertToBuffer(data), 0, data.length, offset, (error) =>
              callback(error),
            ),
          )
          .catch(throwWriteError),
      setModifiedTime: (modifiedAt) =>
        sender
          .sendRequest('futimes', path, (callback) =>
            sftp.futimes(
              id,
              Math.floor(Date.now() / 1000),
              Math.floor(modifiedAt / 1000),
              callback,
            ),
          )
          // Object stores have no times to set. A lost channel also fails the close that follows.
          .catch(() => {}),
      // NFS reports a failed write only here.
      close: () => close().catch(throwWriteError),
    };
  }

  private async openHandle(
    operation: string,
    path: string,
    priority: number,
    send: (callback: SftpCallback<Buffer>) => void,
  ): Promise<OpenHandle> {
    const releaseSlot = await new Promise<() => void>((onAcquired) => {
      void this.slots.add(() => new Promise<void>((release) => onAcquired(release)), { priority });
    });
    const id = await this.sender.sendRequest(operation, path, send).catch((error: Error) => {
      releaseSlot();
      throw error;
    });
    let closePromise: Promise<void> | undefined;
    const close = () => {
      closePromise ??= this.sender.sendRequest('close', path, (callback) =>
        this.sftp.close(id, callback),
      );
      // The server runs this close before any later open.
      releaseSlot();
      return closePromise;
    };
    return { id, close };
  }

  /** ENOSPC has no status code of its own in SFTP version 3, so the free space decides. */
  private async throwWriteError(
    path: string,
    error: Error,
    isWriting: boolean,
    defaultCode: 'writeFailed' | 'fileOperationFailed',
  ): Promise<never> {
    if (!isWriting || getErrorCode(error) !== 'fileOperationFailed') throw error;
    const directory = path.slice(0, path.lastIndexOf('/') + 1);
    const status = await this.sender
      .sendExtendedRequest<FileSystemStatus>('statvfs', directory, (callback) =>
        this.sftp.ext_openssh_statvfs(directory, callback),
      )
      .catch(() => null);
    throw new CodedError(status && isFull(status) ? 'diskFull' : defaultCode, error.message);
  }
}
