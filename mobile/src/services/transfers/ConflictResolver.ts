import PQueue from 'p-queue';

import type { FileStatus } from '../../types/files';
import { throwIfCancelled } from './copyChunks';
import type { Conflict, ConflictAnswer, ConflictResolution } from './transferTypes';

/** Resolves with null when `signal` aborts. */
export type ConflictPrompter = (
  conflict: Conflict,
  signal: AbortSignal,
) => Promise<ConflictAnswer | null>;

/** What a symlink without a target is shown as. */
export const DANGLING_LINK_STATUS: FileStatus = {
  kind: 'symlink',
  size: 0,
  modifiedAt: 0,
  mode: null,
};

const OWNER_WRITE_BIT = 0o200;

/** Only a file can replace a file, and only a directory can merge into a directory. */
export function getConflictKind({
  incoming,
  existing,
}: Conflict): 'files' | 'readOnlyFile' | 'directories' | 'mixed' {
  if (incoming.kind === 'directory' && existing.kind === 'directory') return 'directories';
  if (incoming.kind !== 'file' || existing.kind === 'directory' || existing.kind === 'other')
    return 'mixed';
  return existing.mode === null || existing.mode & OWNER_WRITE_BIT ? 'files' : 'readOnlyFile';
}

/** Asks about one conflict at a time. "Apply to all" covers later conflicts of the same kind. */
export class ConflictResolver {
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly defaultResolutions = new Map<string, ConflictResolution>();

  constructor(
    private readonly requestAnswer: ConflictPrompter,
    private readonly signal: AbortSignal,
  ) {}

  resolveConflict(conflict: Conflict): Promise<ConflictResolution> {
    return this.queue.add(async () => {
      const kind = getConflictKind(conflict);
      const defaultResolution = this.defaultResolutions.get(kind);
      if (defaultResolution) return defaultResolution;

      throwIfCancelled(this.signal);
      const answer = await this.requestAnswer(conflict, this.signal);
      throwIfCancelled(this.signal);
      if (answer?.isAppliedToAll) this.defaultResolutions.set(kind, answer.resolution);
      return answer?.resolution ?? 'skip';
    });
  }
}
