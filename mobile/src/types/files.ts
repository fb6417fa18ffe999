import type { ComponentType } from 'react';

export type FileErrorCode =
  | 'notFound'
  | 'permissionDenied'
  | 'alreadyExists'
  | 'diskFull'
  | 'writeFailed'
  | 'nameNotUtf8'
  | 'fileOperationFailed';

export type FileSide = 'remote' | 'local';

export interface FileOwner {
  uid: number;
  gid: number;
}

export interface FileStatus {
  kind: 'file' | 'directory' | 'symlink' | 'other';
  size: number;
  modifiedAt: number;
  /** Permission bits; null where the file system has none. */
  mode: number | null;
  /** Absent where the file system has no owners. */
  owner?: FileOwner;
}

export interface FileEntry extends FileStatus {
  name: string;
  /** The number of hard links, where the listing gives it. */
  linkCount?: number;
}

export interface FileHandle {
  /** May return fewer than `length` bytes. Returns none at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  write(offset: number, data: Uint8Array): Promise<void>;
  /** Absent on the device, whose file API cannot set times. A refusal is ignored. */
  setModifiedTime?(modifiedAt: number): Promise<void>;
  /** May be called more than once. */
  close(): Promise<void>;
}

/** Paths are absolute and use `/`. Methods reject with a `FileErrorCode`. */
export interface FileSystem {
  /** Resolves symlinks. `.` is the home directory. */
  getRealPath(path: string): Promise<string>;
  /** Follows symlinks. Null when nothing exists at `path`. */
  getStatus(path: string): Promise<FileStatus | null>;
  /** Does not follow symlinks. Names are as the file system gave them, and may be hostile. */
  listDirectory(path: string): Promise<FileEntry[]>;
  /** Opens an existing file without truncating it. */
  openFile(path: string, access: 'read' | 'write'): Promise<FileHandle>;
  /** Creates a file that does not exist yet. The umask applies to `mode`. */
  createFile(path: string, mode: number | null): Promise<FileHandle>;
  createDirectory(path: string): Promise<void>;
  /** Removes a file or a symlink. */
  removeFile(path: string): Promise<void>;
  /** Removes an empty directory. */
  removeDirectory(path: string): Promise<void>;
  /** Never overwrites: rejects with `alreadyExists`. */
  renameEntry(sourcePath: string, destinationPath: string): Promise<void>;
  /** Renames over `destinationPath` in one step. Returns false, and does nothing, if unsupported. */
  overwriteAtomically(sourcePath: string, destinationPath: string): Promise<boolean>;
}

export interface SftpFileSystem extends FileSystem {
  /** Sets `mode` only if the owner could be set. */
  setAttributes(path: string, owner: FileOwner, mode: number): Promise<void>;
  /** Copies on the server into an existing file. Returns false if the server cannot. */
  copyPrefix(sourcePath: string, destinationPath: string, byteCount: number): Promise<boolean>;
}

export interface SftpClient extends SftpFileSystem {
  close(): void;
}

export interface LocalFileSystem extends FileSystem {
  /** A URI that an `Image` or the share sheet can read. */
  getUri(path: string): string;
}

export interface PickedFile {
  name: string;
  /** Moves the copy to `path`: in `localFiles` if it was picked, in `cacheFiles` if it was shared. */
  moveTo(path: string): Promise<void>;
}

export interface PhotoOptions {
  /** Encodes each photo again as a JPEG, which has no location or other metadata. */
  isMetadataRemoved: boolean;
}

export interface DirectoryExporter {
  /**
   * Asks for a directory outside the app. Resolves with a function that copies paths of
   * `localFiles` there and never overwrites, or with null when the user cancels.
   */
  pickDirectory(): Promise<((paths: string[]) => Promise<void>) | null>;
}

/** Fills its parent, and decodes the image no larger than that. */
export interface ImageViewProps {
  uri: string;
  fit: 'cover' | 'contain';
  accessibilityLabel: string;
  onError(): void;
}

export interface IncrementalHash {
  addBytes(data: Uint8Array): void;
  getHexDigest(): string;
}

export interface FileAdapters {
  /** The user's files on the device. */
  localFiles: LocalFileSystem;
  /** Temporary files, which the OS may delete. */
  cacheFiles: LocalFileSystem;
  createSha256(): IncrementalHash;
  pickFiles(): Promise<PickedFile[]>;
  /** Shows the system's photo picker, which needs no permission. Empty when it is cancelled. */
  pickPhotos(options: PhotoOptions): Promise<PickedFile[]>;
  /** Passes the files that another app has shared to `storeFiles`, once. Does nothing without any. */
  receiveSharedFiles(storeFiles: (files: PickedFile[]) => Promise<void>): Promise<void>;
  shareFile(uri: string): Promise<void>;
  /** Null on iOS, where `localFiles` is a folder in the Files app. */
  directoryExporter: DirectoryExporter | null;
  ImageView: ComponentType<ImageViewProps>;
}
