import type PQueue from 'p-queue';

import type { FileAdapters, FileSystem } from '../../types/files';
import type { StagingArea } from '../files/StagingArea';
import type { RequestWindow } from './RequestWindow';

export interface CopyContext extends Pick<FileAdapters, 'createSha256'> {
  source: FileSystem;
  staging: StagingArea;
  /** Limits the open files of the device, which is one side of every copy. */
  localFileQueue: PQueue;
  requestWindow: RequestWindow;
  signal: AbortSignal;
}
