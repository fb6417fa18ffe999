import type { FileEntry, FileStatus, FileSystem } from '../../types/files';

export type TransferDirection = 'download' | 'upload';

export interface TransferRequest {
  direction: TransferDirection;
  /** For an upload of files that are not in the device's panel. */
  source?: FileSystem;
  sourceDirectory: string;
  entries: FileEntry[];
  destinationDirectory: string;
  /** The listing on screen, which saves a request per entry. A stale one only delays a conflict. */
  existingNames?: ReadonlySet<string>;
}

/** One file or directory of a transfer. */
export interface TransferItem {
  entry: FileEntry;
  sourceDirectory: string;
  destinationDirectory: string;
  /** Real paths of the directories above the item, to detect a symlink loop. */
  ancestorRealPaths: string[];
  /** Names in `destinationDirectory` when it was listed; undefined if it was not. */
  existingNames?: ReadonlySet<string>;
}

export type ConflictResolution = 'replace' | 'skip' | 'keepBoth';

export interface Conflict {
  name: string;
  destinationDirectory: string;
  incoming: FileStatus;
  existing: FileStatus;
}

export interface ConflictAnswer {
  resolution: ConflictResolution;
  isAppliedToAll: boolean;
}

export interface TransferProgress {
  id: number;
  direction: TransferDirection;
  title: string;
  destinationDirectory: string;
  status: 'running' | 'waiting' | 'cancelling' | 'cancelled' | 'done' | 'failed';
  fileCount: number;
  copiedFileCount: number;
  skippedCount: number;
  byteCount: number;
  copiedByteCount: number;
  bytesPerSecond: number | null;
  failures: { name: string; error: unknown }[];
}

export function isTransferActive({ status }: TransferProgress): boolean {
  return status === 'running' || status === 'waiting' || status === 'cancelling';
}
